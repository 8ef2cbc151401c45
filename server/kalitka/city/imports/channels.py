import re
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.imports.job import ImportJob, InvalidFileError
from kalitka.city.imports.cleartext import warn_about_cleartext_urls
from kalitka.city.imports.m3u import PlaylistEntry, parse_playlist
from kalitka.city.models import Channel

HTTP_URL_PATTERN = re.compile(r"https?://[^\s/]+.*", re.IGNORECASE)
# Other container formats, and multicast that a udpxy proxy relays over HTTP.
NON_HLS_URL_PATTERN = re.compile(r"[^?]*(\.(ts|mpd|mp4|mkv|flv|mp3|aac)(\?|$)|/(udp|rtp)/[\d.]+:\d+)", re.IGNORECASE)


async def import_channels(session: AsyncSession, job: ImportJob) -> None:
    """Replace the TV channels with those of an extended M3U playlist."""
    entries = read_playable_entries(job)
    if not entries:
        raise InvalidFileError("\n".join([*job.warnings[:10], "file has no HLS channel; nothing was imported"]))
    warn_about_cleartext_urls(job, "stream", (entry.url for entry in entries))
    warn_about_cleartext_urls(job, "logo", (entry.attributes.get("tvg-logo", "") for entry in entries))
    await session.execute(delete(Channel))
    session.add_all(
        Channel(
            # Derived from the address, so that an import does not interrupt those who are watching.
            id=uuid5(NAMESPACE_URL, entry.url),
            name=entry.name,
            category=entry.group.split(";")[0].strip() or None,
            logo_url=read_logo_url(job, entry),
            stream_url=entry.url,
            order=order,
        )
        for order, entry in enumerate(sort_by_channel_number(entries), start=1)
    )
    job.counts["channels imported"] = len(entries)


def read_playable_entries(job: ImportJob) -> list[PlaylistEntry]:
    entries_by_url: dict[str, PlaylistEntry] = {}
    for entry in parse_playlist(job.text):
        url, _, request_headers = entry.url.partition("|")
        entry.url = url.strip().replace(" ", "%20")
        if reason := find_skip_reason(entry, entries_by_url.get(entry.url)):
            add_entry_warning(job, entry, f"skipped because {reason}")
            job.counts["channels skipped"] += 1
            continue
        if request_headers:
            add_entry_warning(job, entry, "the request headers after '|' were dropped; the app sends none")
        entries_by_url[entry.url] = entry
    return list(entries_by_url.values())


def find_skip_reason(entry: PlaylistEntry, duplicate: PlaylistEntry | None) -> str | None:
    if not entry.url:
        return "it has no address"
    if not HTTP_URL_PATTERN.fullmatch(entry.url) or NON_HLS_URL_PATTERN.match(entry.url):
        return "its address is not an HLS stream"
    if not entry.name:
        return "it has no name"
    return f"line {duplicate.line_number} has the same address" if duplicate else None


def read_logo_url(job: ImportJob, entry: PlaylistEntry) -> str | None:
    logo_url = entry.attributes.get("tvg-logo", "")
    if HTTP_URL_PATTERN.fullmatch(logo_url):
        return logo_url.replace(" ", "%20")
    if logo_url:
        add_entry_warning(job, entry, f"tvg-logo={logo_url[:100]!r} was dropped because it is not a full address")
    return None


def sort_by_channel_number(entries: list[PlaylistEntry]) -> list[PlaylistEntry]:
    """Sort by `tvg-chno`. An entry without one stays after the entry above it."""
    number_by_url, channel_number = {}, 0
    for entry in entries:
        number_text = entry.attributes.get("tvg-chno", "")
        channel_number = int(number_text) if number_text.isdecimal() else channel_number
        number_by_url[entry.url] = channel_number
    return sorted(entries, key=lambda entry: number_by_url[entry.url])


def add_entry_warning(job: ImportJob, entry: PlaylistEntry, message: str) -> None:
    job.warnings.append(f"line {entry.line_number}, channel {entry.name!r}: {message}")
