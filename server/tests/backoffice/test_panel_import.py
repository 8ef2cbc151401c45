import pytest

from kalitka.backoffice.imports.job import InvalidFileError


async def test_panel_imported_after_subscriber_links_their_doors(
    import_subscribers, subscribers_csv, import_panels, panels_csv, list_doors
):
    await import_subscribers(subscribers_csv)

    await import_panels(panels_csv)

    assert await list_doors("4812-0006") == [("harbour-7-2", "55"), ("harbour-gate", "7#55"), ("harbour-gate", "9#3")]


async def test_repeated_import_keeps_doors(imported_samples, import_panels, panels_csv):
    summary = await import_panels(panels_csv)

    assert summary.counts == {"panels created": 0, "panels updated": 3, "doors linked": 0, "doors unlinked": 0}


async def test_refuses_to_unlink_doors_by_default(imported_samples, import_panels, panels_csv):
    with pytest.raises(InvalidFileError, match="would unlink dial_number=72 of panel_id=harbour-7-2"):
        await import_panels(panels_csv.replace("37-72", "37-71"))


async def test_unlinks_doors_when_allowed(imported_samples, import_panels, panels_csv, list_doors):
    await import_panels(panels_csv.replace("37-72", "37-71"), allow_unlink=True)

    assert await list_doors("4812-0005") == [("harbour-gate", "7#72")]


@pytest.mark.parametrize(
    ("original", "replacement", "expected_message"),
    [
        ("hikvision", "acme", "row 3, column vendor, value 'acme'"),
        ("http://127.0.0.1:8001", "", "row 2, column media_node, value 'media-1': unknown node; give media_url"),
        ("9#", "7#", "row 5, column flats, value '1-24': .* dial_number=7#1"),
        ("37-72", "янв.72", "row 3, column flats, value 'янв.72'"),
    ],
)
async def test_error_names_cause(import_panels, panels_csv, original, replacement, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        await import_panels(panels_csv.replace(original, replacement))


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        pytest.param("rtsp://", "", id="malformed URL"),
        pytest.param("sip-secret-3", "other-secret", id="rows of one panel differ"),
        pytest.param("basic,admin,", "", id="password shifted into another column"),
        pytest.param("media_url,rtsp_url", "rtsp_url,media_url", id="URL in another column"),
    ],
)
async def test_error_contains_no_password(import_panels, panels_csv, original, replacement):
    with pytest.raises(InvalidFileError) as error_info:
        await import_panels(panels_csv.replace(original, replacement, 1))

    assert "secret" not in str(error_info.value)
