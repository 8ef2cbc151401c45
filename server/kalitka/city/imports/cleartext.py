from collections.abc import Iterable

from kalitka.backoffice.imports.job import ImportJob


def warn_about_cleartext_urls(job: ImportJob, kind: str, urls: Iterable[str]) -> None:
    if url_count := sum(url.lower().startswith("http://") for url in urls):
        job.warnings.append(f"{kind}_count={url_count} use http://; release builds of the app load only https://")
