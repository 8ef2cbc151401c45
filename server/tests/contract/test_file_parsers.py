"""A damaged file gives rows, row errors or `InvalidFileError`. Any other exception fails the test."""

from contextlib import suppress

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from dev.city.feature import SAMPLE_DIRECTORY
from kalitka.backoffice.imports.job import ImportJob, InvalidFileError
from kalitka.backoffice.imports.table import read_table
from kalitka.backoffice.imports.text import decode_text, read_text_file
from kalitka.backoffice.provisioning.panel_import import PanelRow
from kalitka.backoffice.provisioning.subscriber_import import SubscriberRow
from kalitka.city.imports.cameras import CameraRow
from kalitka.city.imports.hotspots import HotspotRow
from kalitka.city.imports.m3u import parse_playlist
from kalitka.city.imports.zones import MAX_LATITUDE, read_features
from kalitka.internet.line_import import LineRow
from kalitka.invoices.registry import DEFAULT_COLUMNS, parse_registry
from tests.contract.fuzzing import build_fuzz_settings, limit_memory, mutate_text

ROW_TYPES_BY_FILE_NAME = {
    "cameras.csv": CameraRow,
    "hotspots.csv": HotspotRow,
    "lines.csv": LineRow,
    "panels.csv": PanelRow,
    "subscribers.csv": SubscriberRow,
}
ZONE_FILE = (
    '{"features":[{"properties":{"city":"Northport","code":"101","name":"Market","capacity":20},'
    '"geometry":{"type":"Polygon","coordinates":[[[24,60],[25,60],[25,61],[24,60]]]}}]}'
)

fuzz_settings = build_fuzz_settings(example_count=50)


def mutate_sample_file(file_name):
    return mutate_text(read_text_file(SAMPLE_DIRECTORY / file_name))


def is_storable(value):
    """PostgreSQL takes neither U+0000 nor a lone surrogate."""
    return not any(character == "\x00" or "\ud800" <= character <= "\udfff" for character in str(value))


@fuzz_settings
@given(prefix=st.sampled_from([b"", b"\xef\xbb\xbf", b"\xff\xfe", b"\xfe\xff"]), content=st.binary(max_size=200))
def test_bytes_decode_to_valid_unicode_or_are_refused(prefix, content):
    with limit_memory(), suppress(InvalidFileError):
        assert is_storable(decode_text(prefix + content).replace("\x00", ""))


@pytest.mark.parametrize(
    ("row_type", "texts"),
    [pytest.param(row_type, mutate_sample_file(name), id=name) for name, row_type in ROW_TYPES_BY_FILE_NAME.items()],
)
@fuzz_settings
@given(data=st.data())
def test_damaged_table_gives_storable_rows_or_is_refused(row_type, texts, data):
    text = data.draw(texts)

    with limit_memory(), suppress(InvalidFileError):
        rows = read_table(ImportJob(text), row_type, context={"phone_regions": ["RU"]})

        assert all(is_storable(value) for row in rows for _, value in row)


@fuzz_settings
@given(text=mutate_sample_file("registry.txt"))
def test_damaged_registry_gives_whole_kopecks_or_is_refused(text):
    with limit_memory(), suppress(InvalidFileError):
        registry = parse_registry(ImportJob(text), DEFAULT_COLUMNS)

        assert all(row.amount == round(row.amount, 2) for row in registry.rows)


@fuzz_settings
@given(text=mutate_sample_file("channels.m3u"))
def test_damaged_playlist_gives_storable_entries_or_is_refused(text):
    with limit_memory(), suppress(InvalidFileError):
        assert all(is_storable(entry.name + entry.group + entry.url) for entry in parse_playlist(text))


def test_playlist_with_a_megabyte_of_padding_is_parsed():
    """A pattern that rescans the padding from each of its spaces would not finish."""
    [entry] = parse_playlist(f"#EXTINF:-1 tvg-id=city{' ' * 1024**2}one,City One\nhttps://127.0.0.1/live.m3u8")

    assert entry.name == "City One"


@fuzz_settings
@given(text=mutate_text(ZONE_FILE))
@example(text="[" * 100_000)
@example(text="9" * 5000)
def test_damaged_geojson_gives_vertices_on_the_map_or_is_refused(text):
    with limit_memory(), suppress(InvalidFileError):
        vertices = [vertex for _, zone in read_features(ImportJob(text)) for vertex in zone.geometry.get_vertices()]

        assert all(abs(latitude) <= MAX_LATITUDE and abs(longitude) <= 180 for latitude, longitude in vertices)
