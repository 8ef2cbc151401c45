import asyncio
from io import BytesIO

import pytest
from fastapi import FastAPI
from PIL import Image
from sqlalchemy import delete, select

from dev.city import hls_simulator
from kalitka.auth.models import DeviceSession
from kalitka.backoffice.imports.job import InvalidFileError
from kalitka.city import hls_probes
from kalitka.city.hls_probes import run_requested_probes
from kalitka.city.models import CityCamera
from kalitka.context import AppContext
from kalitka.errors import add_error_handlers
from kalitka.media.models import Camera
from tests.faults.proxy import FaultProxy, NetworkFault
from tests.support.fakes import FakeClock
from tests.support.panels import MEDIA_NODE_NAME
from tests.support.servers import serve_on_loopback, wait_until

HEADER = "city,district,title,url,media_node\n"
# Only stored, never probed.
HLS_URL = "https://cameras.example/1.m3u8"


@pytest.fixture
def import_camera(import_text, client):
    async def import_camera(url):
        await import_text("cameras", f"{HEADER}Northport,Central,Market Square,{url},{MEDIA_NODE_NAME}")
        return (await client.get("/cameras")).json()[0]

    return import_camera


@pytest.fixture
def get_preview(client):
    async def get_preview(city_camera):
        return (await client.get(f"/cameras/{city_camera['id']}/preview")).json()

    return get_preview


@pytest.fixture
def get_probed_preview(get_preview, context):
    async def get_probed_preview(city_camera):
        await get_preview(city_camera)
        await run_requested_probes(context)
        return await get_preview(city_camera)

    return get_probed_preview


@pytest.fixture
def origin_clock():
    return FakeClock()


@pytest.fixture
async def origin_url(context, origin_clock):
    origin = FastAPI()
    origin.state.context = AppContext(context.settings, context.gateways, origin_clock, context.create_session)
    origin.include_router(hls_simulator.router)
    add_error_handlers(origin)
    async with serve_on_loopback(origin) as url:
        yield url


@pytest.fixture
async def hls_camera(import_camera, origin_url):
    return await import_camera(f"{origin_url}/streams/market-square/live.m3u8")


@pytest.fixture
async def rtsp_camera(import_camera, panel):
    return await import_camera(panel.camera.rtsp_url)


async def test_cameras_are_listed_by_district_and_title(import_text, client):
    rows = [f"Northport,{names},{HLS_URL},\n" for names in ("Riverside,A", "Central,C", "Central,B")]

    await import_text("cameras", HEADER + "".join(rows))

    assert [item["title"] for item in (await client.get("/cameras")).json()] == ["B", "C", "A"]


async def test_camera_of_another_city_returns_404(import_text, client, other_city, execute_statement):
    await import_text("cameras", f"{HEADER}Southport,Central,Pier,{HLS_URL},")
    camera_id = (await execute_statement(select(CityCamera.id))).scalar_one()

    assert (await client.get(f"/cameras/{camera_id}/preview")).status_code == 404


async def test_hls_camera_state_is_unknown_before_its_first_probe(hls_camera, get_preview):
    assert await get_preview(hls_camera) == {"online": None, "thumbnailUrl": None, "refreshing": True}


async def test_hls_camera_gets_a_thumbnail_from_its_stream(hls_camera, get_probed_preview, anonymous_client):
    preview = await get_probed_preview(hls_camera)

    response = await anonymous_client.get(preview["thumbnailUrl"])
    assert Image.open(BytesIO(response.content)).size == (480, 270)


async def test_recent_probe_is_not_repeated(hls_camera, get_probed_preview, get_preview, clock):
    await get_probed_preview(hls_camera)

    clock.advance(seconds=29)

    assert (await get_preview(hls_camera))["refreshing"] is False


async def test_thumbnail_is_renewed_after_30_seconds(hls_camera, get_probed_preview, clock, origin_clock):
    first_preview = await get_probed_preview(hls_camera)

    clock.advance(seconds=30)
    origin_clock.advance(seconds=30)

    assert (await get_probed_preview(hls_camera))["thumbnailUrl"] != first_preview["thumbnailUrl"]


async def test_hls_camera_with_a_frozen_playlist_is_offline(hls_camera, get_probed_preview, clock):
    await get_probed_preview(hls_camera)

    clock.advance(seconds=30)

    assert (await get_probed_preview(hls_camera))["online"] is False


async def test_hls_camera_without_a_playlist_is_offline(import_camera, origin_url, get_probed_preview):
    city_camera = await import_camera(f"{origin_url}/streams/missing/live.m3u8")

    assert (await get_probed_preview(city_camera))["online"] is False


async def test_slow_hls_camera_does_not_delay_the_probe_of_another(
    import_text, client, context, origin_url, get_preview, monkeypatch
):
    async def is_online():
        return (await get_preview(working_camera))["online"]

    monkeypatch.setattr(hls_probes, "PROBE_TIMEOUT_SECONDS", 3600)
    async with FaultProxy(upstream_port=None).listen() as slow_origin:
        slow_origin.set_fault(NetworkFault.SLOW)
        slow_row = f"Northport,Central,A,{slow_origin.url}/live.m3u8,"
        working_row = f"Northport,Central,B,{origin_url}/streams/market-square/live.m3u8,"
        await import_text("cameras", f"{HEADER}{slow_row}\n{working_row}")
        slow_camera, working_camera = (await client.get("/cameras")).json()
        await get_preview(slow_camera)
        probes = asyncio.create_task(run_requested_probes(context))
        await wait_until(lambda: slow_origin.faulty_connection_count)

        assert await wait_until(is_online)
    await probes


async def test_rtsp_camera_plays_from_its_media_node(rtsp_camera, camera, media_client, anonymous_client, get_preview):
    async def is_online():
        return (await get_preview(rtsp_camera))["online"]

    await wait_until(is_online)

    variant_url = (await anonymous_client.get(rtsp_camera["streamUrl"])).text.splitlines()[-1]

    assert "#EXTINF" in (await media_client.get(variant_url)).text


async def test_rtsp_camera_is_offline_until_its_node_receives_video(rtsp_camera, get_preview):
    assert (await get_preview(rtsp_camera))["online"] is False


async def test_stream_url_stops_working_at_sign_out(rtsp_camera, anonymous_client, execute_statement):
    await execute_statement(delete(DeviceSession))

    assert (await anonymous_client.get(rtsp_camera["streamUrl"])).status_code == 403


async def test_import_keeps_the_id_of_a_camera_whose_source_changes(rtsp_camera, import_camera):
    assert (await import_camera(HLS_URL))["id"] == rtsp_camera["id"]


@pytest.mark.parametrize("title", ["Market Square", "Another camera"])
async def test_import_deletes_an_unused_rtsp_source(rtsp_camera, import_text, execute_statement, panel, title):
    await import_text("cameras", f"{HEADER}Northport,Central,{title},{HLS_URL},")

    assert (await execute_statement(select(Camera.id))).scalars().all() == [panel.camera_id]


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ("Northport,Central,Pier,rtsp://cameras.example/1,", "row 2, column media_node"),
        ("Northport,Central,Pier,file:///video.m3u8,", "row 2, column url: expected"),
        ("Northport,Central,Pier,https://admin:secret@cameras.example/1,", "row 2, column url: an HLS address is sent"),
        (f"Nowhere,Central,Pier,{HLS_URL},", "no city has this name"),
        (f"Northport,Central,Pier,{HLS_URL},\n" * 2, "row 3: row 2 has the same district and title"),
        ("", "no rows"),
    ],
)
async def test_invalid_file_is_refused(import_text, rows, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        await import_text("cameras", HEADER + rows)
