from collections.abc import Iterable

from kalitka.backoffice.imports.job import ImportJob


def warn_about_cleartext_streams(job: ImportJob, stream_urls: Iterable[str]) -> None:
    if stream_count := sum(url.lower().startswith("http://") for url in stream_urls):
        job.warnings.append(f"stream_count={stream_count} use http://; release builds of the app play only https://")
