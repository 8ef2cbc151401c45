import re
from io import BytesIO
from urllib.parse import urljoin

import av
import pytest
from PIL import Image
from sqlalchemy import delete

from kalitka.accounts.models import Membership
from tests.support.servers import wait_until


@pytest.fixture
async def door(client):
    return (await client.get("/intercoms")).json()[0]


@pytest.fixture
async def playlist(camera_stream, door, media_client):
    return (await media_client.get(door["liveUrl"])).text


async def test_segment_decodes_without_low_latency_support(playlist, door, media_client):
    init_uri = re.search(r'#EXT-X-MAP:URI="(.+)"', playlist).group(1)
    segment_uri = re.search(r"#EXTINF:.+\n(.+)", playlist).group(1)

    responses = [await media_client.get(urljoin(door["liveUrl"], uri)) for uri in (init_uri, segment_uri)]

    with av.open(BytesIO(b"".join(response.content for response in responses))) as container:
        assert len(list(container.decode(video=0))) == 10


async def test_preload_hint_blocks_until_its_part_exists(playlist, door, media_client):
    hinted_uri = re.search(r'#EXT-X-PRELOAD-HINT:TYPE=PART,URI="(.+)"', playlist).group(1)

    response = await media_client.get(urljoin(door["liveUrl"], hinted_uri))

    assert response.content[4:8] == b"moof"


async def test_blocking_reload_returns_a_playlist_with_the_requested_part(camera_stream, door, media_client):
    sequence_number = camera_stream.live_buffer.get_next_position()[0] + 1

    response = await media_client.get(door["liveUrl"], params={"_HLS_msn": sequence_number, "_HLS_part": 0})

    assert f'URI="live/parts/{sequence_number}/0.mp4",INDEPENDENT=YES' in response.text


async def test_hold_back_is_at_least_three_part_targets(playlist):
    hold_back = float(re.search(r"PART-HOLD-BACK=([\d.]+)", playlist).group(1))
    part_target = float(re.search(r"PART-TARGET=([\d.]+)", playlist).group(1))

    assert hold_back >= 3 * part_target


async def test_parts_are_refused_one_second_after_the_membership_ends(
    playlist, door, media_client, execute_statement, clock
):
    part_url = urljoin(door["liveUrl"], re.search(r'#EXT-X-PART:.+URI="(.+)"', playlist).group(1))
    (await media_client.get(part_url)).raise_for_status()

    await execute_statement(delete(Membership))
    clock.advance(seconds=1)

    assert (await media_client.get(part_url)).status_code == 403


async def test_playlist_is_refused_as_soon_as_the_membership_ends(playlist, door, media_client, execute_statement):
    await execute_statement(delete(Membership))

    assert (await media_client.get(door["liveUrl"])).status_code == 403


async def test_offline_camera_returns_its_error_code(door, media_client):
    assert (await media_client.get(door["liveUrl"])).json()["code"] == "camera_offline"


async def test_snapshot_is_a_jpeg_of_the_camera(camera_stream, door, media_client):
    response = await media_client.get(door["snapshotUrl"])

    assert Image.open(BytesIO(response.content), formats=["JPEG"]).size == (320, 180)


async def test_opening_stores_a_snapshot(camera_stream, client, intercom, node, panel, clock):
    await client.post(f"/intercoms/{intercom.id}/open")

    assert await wait_until(node.context.storage.get_snapshot_path(panel.camera_id, clock.now()).exists)
