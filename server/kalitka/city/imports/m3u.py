"""Parses extended M3U channel lists."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field

from kalitka.backoffice.imports.job import InvalidFileError

DURATION_PATTERN = re.compile(r"\s*(?:-?[\d.]+)?")
# An unquoted value after a comma is part of the name ("E=mc2"), unless its key is a hyphenated one such as tvg-id.
ATTRIBUTE_PATTERN = re.compile(
    r"""(?: \s*,(?=\s*(?:\w+-[\w-]+=|\w+=")) )? \s*
        (?P<key>[\w-]+) = (?: "(?P<double>[^"]*)" | '(?P<single>[^']*)' | (?P<unquoted>[^,]*?)(?=\s[\w-]+=|,|$) )""",
    re.VERBOSE,
)
STREAM_TAGS = ("#EXT-X-TARGETDURATION", "#EXT-X-STREAM-INF")


@dataclass
class PlaylistEntry:
    line_number: int
    name: str = ""
    attributes: Mapping[str, str] = field(default_factory=dict)
    group: str = ""
    url: str = ""


def parse_playlist(text: str) -> Iterator[PlaylistEntry]:
    """Yield every entry in file order, including those that lack a name or a URL."""
    entry: PlaylistEntry | None = None
    section_group = ""
    for line_number, raw_line in enumerate(text.splitlines(), start=1):
        line = raw_line.strip()
        tag, _, value = line.partition(":")
        tag = tag.upper()
        if tag in STREAM_TAGS:
            raise InvalidFileError(f"line {line_number}: {tag} belongs to one HLS stream, not to a channel list")
        if "\x00" in line:
            raise InvalidFileError(f"line {line_number}: contains U+0000, which PostgreSQL cannot store")
        if tag == "#EXTINF":
            if entry:
                yield entry
            entry = parse_extinf(line_number, value)
            section_group = "" if entry.group else section_group
        elif tag == "#EXTGRP" and entry:
            entry.group = entry.group or value.strip()
        elif tag == "#EXTGRP":
            section_group = value.strip()
        elif line and not line.startswith("#"):
            entry = entry or PlaylistEntry(line_number)
            entry.url, entry.group = line, entry.group or section_group
            yield entry
            entry = None
    if entry:
        yield entry


def parse_extinf(line_number: int, value: str) -> PlaylistEntry:
    """Parse `-1 key="value" key=value,Name`. Names and quoted values may hold commas."""
    remainder = DURATION_PATTERN.sub("", value, count=1)
    attributes = {}
    while match := ATTRIBUTE_PATTERN.match(remainder):
        attributes[match["key"].lower()] = (match["double"] or match["single"] or match["unquoted"] or "").strip()
        remainder = remainder[match.end() :]
    name = " ".join(remainder.split(",", maxsplit=1)[-1].split()) or attributes.get("tvg-name", "")
    return PlaylistEntry(line_number, name, attributes, attributes.get("group-title", ""))
