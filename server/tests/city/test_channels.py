import pytest

from kalitka.backoffice.imports.job import InvalidFileError
from kalitka.city.imports.m3u import parse_playlist


def build_entry(name, attributes="", url=None):
    return f"#EXTINF:-1 {attributes},{name}\n{url or f'https://tv.example/{name}.m3u8'}\n"


async def list_channel_values(client, field):
    return [channel[field] for channel in (await client.get("/channels")).json()]


@pytest.mark.parametrize(
    ("extinf", "expected_name", "expected_group"),
    [
        ("-1,Первый канал", "Первый канал", ""),
        ('0 group-title="News, local",City One, HD', "City One, HD", "News, local"),
        ("-1 tvg-id=one group-title=Local news,City One", "City One", "Local news"),
        ("-1 group-title=Local news tvg-id=one,City One", "City One", "Local news"),
        ('-1, tvg-id="one", group-title="News",City One', "City One", "News"),
        ("-1 GROUP-TITLE='Kids' , Children's  Hour ", "Children's Hour", "Kids"),
        ('-1,Канал "Север"', 'Канал "Север"', ""),
        ("-1,E=mc2", "E=mc2", ""),
        ("-1,2x2", "2x2", ""),
        ('-1 tvg-name="City One",', "City One", ""),
    ],
)
def test_extinf_spelling_gives_name_and_group(extinf, expected_name, expected_group):
    [entry] = parse_playlist(f"#EXTM3U\r\n\r\n#EXTINF:{extinf}\r\n#EXTVLCOPT:network-caching=1\r\nhttp://tv.example/1")

    assert (entry.name, entry.group) == (expected_name, expected_group)


def test_extgrp_above_entries_applies_to_all_of_them():
    entries = parse_playlist("#EXTGRP:Sport\n" + build_entry("A") + build_entry("B"))

    assert [entry.group for entry in entries] == ["Sport", "Sport"]


def test_extgrp_inside_an_entry_applies_to_it_alone():
    entries = parse_playlist("#EXTINF:0,A\n#EXTGRP:Sport\nhttps://tv.example/a\n" + build_entry("B"))

    assert [entry.group for entry in entries] == ["Sport", ""]


async def test_channels_are_listed_by_channel_number(import_text, client):
    await import_text("channels", build_entry("B", "tvg-chno=10") + build_entry("C") + build_entry("A", "tvg-chno=9"))

    assert await list_channel_values(client, "name") == ["A", "B", "C"]


@pytest.mark.parametrize(
    ("entry", "expected_reason"),
    [
        (build_entry("B", url="udp://@239.1.1.1:1234"), "its address is not an HLS stream"),
        (build_entry("B", url="http://tv.example:4022/udp/239.1.1.1:1234"), "its address is not an HLS stream"),
        (build_entry("B", url="https://tv.example/b.mpd?token=1"), "its address is not an HLS stream"),
        (build_entry("B", url="https://tv.example/A.m3u8"), "line 1 has the same address"),
        ("#EXTINF:-1,B", "it has no address"),
    ],
)
async def test_import_reports_a_skipped_entry(import_text, entry, expected_reason):
    summary = await import_text("channels", build_entry("A") + entry)

    assert summary.warnings == [f"line 3, channel 'B': skipped because {expected_reason}"]


async def test_request_headers_are_cut_from_the_address(import_text, client):
    await import_text("channels", build_entry("A", url="https://tv.example/a.m3u8|User-Agent=VLC"))

    assert await list_channel_values(client, "streamUrl") == ["https://tv.example/a.m3u8"]


async def test_import_warns_about_a_cleartext_stream(import_text):
    summary = await import_text("channels", build_entry("A", url="http://tv.example/a.m3u8"))

    assert summary.warnings == ["stream_count=1 use http://; release builds of the app load only https://"]


async def test_import_warns_about_a_cleartext_logo(import_text):
    summary = await import_text("channels", build_entry("A", 'tvg-logo="http://tv.example/a.png"'))

    assert summary.warnings == ["logo_count=1 use http://; release builds of the app load only https://"]


async def test_relative_logo_is_dropped(import_text, client):
    await import_text("channels", build_entry("A", 'tvg-logo="a.png"'))

    assert await list_channel_values(client, "logoUrl") == [None]


async def test_import_removes_unlisted_channels(import_text, client):
    await import_text("channels", build_entry("A"))

    await import_text("channels", build_entry("B"))

    assert await list_channel_values(client, "name") == ["B"]


async def test_repeated_import_keeps_channel_ids(import_text, client):
    await import_text("channels", build_entry("A"))
    expected_ids = await list_channel_values(client, "id")

    await import_text("channels", build_entry("A"))

    assert await list_channel_values(client, "id") == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [("#EXTM3U\n#EXT-X-TARGETDURATION:6\n", "belongs to one HLS stream"), ("#EXTM3U\n", "has no HLS channel")],
)
async def test_file_without_channels_is_refused(import_text, text, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        await import_text("channels", text)
