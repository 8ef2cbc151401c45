from datetime import timedelta
from io import BytesIO
from urllib.parse import urljoin

import pytest
from PIL import Image
from sqlalchemy import delete, update

from kalitka.accounts.models import Account, Membership
from kalitka.archive.router import REWIND_MARGIN
from kalitka.clock import to_epoch_ms
from tests.support.media import count_video_frames, get_test_video


@pytest.fixture
def footage_start(clock):
    """15:00 in Moscow on 2027-01-06."""
    return clock.now() - timedelta(days=3)


@pytest.fixture
async def footage(record_footage, footage_start):
    """4 s of footage, a gap of 56 s, and another 4 s."""
    await record_footage(footage_start, 4)
    await record_footage(footage_start + timedelta(minutes=1), 4)


@pytest.fixture
def get_day(client, intercom):
    return lambda date="2027-01-06": client.get(f"/intercoms/{intercom.id}/archive", params={"date": date})


@pytest.fixture
def get_playback(client, intercom):
    return lambda at: client.get(f"/intercoms/{intercom.id}/archive/playback", params={"at": at.isoformat()})


@pytest.fixture
async def playlist_url(footage, get_playback, footage_start):
    return (await get_playback(footage_start)).json()["playlistUrl"]


@pytest.fixture
def export_clip(get_day, media_client, footage_start):
    async def export_clip(duration_seconds):
        start = to_epoch_ms(footage_start)
        period = {"start": start, "end": start + duration_seconds * 1000}
        return await media_client.get((await get_day()).json()["clipUrl"], params=period)

    return export_clip


async def test_day_lists_ranges_around_a_gap(footage, get_day):
    assert (await get_day()).json()["ranges"] == [
        {"start": "2027-01-06T12:00:00Z", "end": "2027-01-06T12:00:04Z"},
        {"start": "2027-01-06T12:01:00Z", "end": "2027-01-06T12:01:04Z"},
    ]


async def test_day_ends_at_midnight_in_the_buildings_time_zone(record_footage, footage_start, get_day):
    await record_footage(footage_start.replace(hour=20, minute=59, second=58), 4)

    assert (await get_day()).json()["ranges"][0]["end"] == "2027-01-06T21:00:00Z"


@pytest.mark.parametrize(("date", "expected_status"), [("2027-01-01", 422), ("2027-01-02", 200), ("2027-01-10", 422)])
async def test_dates_are_limited_to_the_last_seven_days(get_day, date, expected_status):
    assert (await get_day(date)).status_code == expected_status


async def test_playlist_marks_the_gap_as_a_discontinuity(playlist_url, media_client):
    lines = (await media_client.get(playlist_url)).text.splitlines()

    index = lines.index("#EXT-X-DISCONTINUITY")
    assert lines[index + 1].startswith("#EXT-X-MAP:")
    assert lines[index + 2] == "#EXT-X-PROGRAM-DATE-TIME:2027-01-06T12:01:00.000+00:00"


async def test_playlist_has_no_discontinuity_between_files_of_one_range(
    record_footage, footage_start, get_playback, media_client
):
    await record_footage(footage_start, 62)

    playlist = (await media_client.get((await get_playback(footage_start)).json()["playlistUrl"])).text

    assert (playlist.count("#EXT-X-PROGRAM-DATE-TIME"), playlist.count("#EXT-X-DISCONTINUITY")) == (2, 0)


async def test_playlist_byte_ranges_select_a_decodable_segment(playlist_url, media_client):
    lines = (await media_client.get(playlist_url)).text.splitlines()
    index = next(index for index, line in enumerate(lines) if line.startswith("#EXT-X-BYTERANGE"))
    size, offset = map(int, lines[index].partition(":")[2].split("@"))

    response = await media_client.get(
        urljoin(playlist_url, lines[index + 1]), headers={"Range": f"bytes=0-{offset + size - 1}"}
    )

    assert count_video_frames(response.content) == 10


async def test_spans_map_positions_to_wall_clock_time_across_a_gap(footage, get_playback, footage_start):
    spans = (await get_playback(footage_start)).json()["spans"]

    assert spans[1] == {"positionSeconds": 4, "startedAt": "2027-01-06T12:01:00Z", "durationSeconds": 4}


async def test_playback_inside_a_gap_starts_at_the_next_footage(footage, get_playback, footage_start):
    playback = (await get_playback(footage_start + timedelta(seconds=30))).json()

    assert playback["startsAt"] == "2027-01-06T12:01:00Z"


async def test_playlist_and_spans_have_the_same_duration_when_they_start_inside_a_file(
    footage, record_footage, get_playback, footage_start, media_client
):
    at = footage_start + REWIND_MARGIN + timedelta(seconds=1)
    await record_footage(at, 2)

    playback = (await get_playback(at)).json()
    playlist = (await media_client.get(playback["playlistUrl"])).text

    assert [span["durationSeconds"] for span in playback["spans"]] == [3, 4, 2]
    assert playlist.count("#EXTINF:1.00000") == 9


async def test_playback_skips_a_file_that_is_about_to_expire(record_footage, get_playback, clock):
    window_start = clock.now() - timedelta(days=7)
    await record_footage(window_start + timedelta(seconds=1), 4)
    await record_footage(window_start + timedelta(minutes=3), 4)

    assert (await get_playback(window_start)).json()["startsAt"] == "2027-01-02T12:03:00Z"


async def test_playback_after_the_last_footage_returns_no_footage(footage, get_playback, clock):
    assert (await get_playback(clock.now())).json()["code"] == "no_footage"


async def test_thumbnail_is_a_jpeg_of_the_footage(footage, get_day, media_client, footage_start):
    response = await media_client.get(
        (await get_day()).json()["thumbnailUrl"], params={"at": to_epoch_ms(footage_start)}
    )

    assert Image.open(BytesIO(response.content), formats=["JPEG"]).size == (320, 180)


async def test_clip_joins_the_footage_around_a_gap(footage, export_clip):
    assert count_video_frames((await export_clip(120)).content) == 80


async def test_clip_ends_with_the_segment_that_holds_its_end(footage, export_clip):
    assert count_video_frames((await export_clip(2)).content) == 20


async def test_clip_ends_at_a_resolution_change(record_footage, footage_start, export_clip):
    await record_footage(footage_start, 4)
    await record_footage(footage_start + timedelta(seconds=4), 4, get_test_video(640, 360))

    assert count_video_frames((await export_clip(8)).content) == 40


async def test_clip_over_five_minutes_is_refused(footage, export_clip):
    assert (await export_clip(301)).status_code == 422


async def test_new_tenant_sees_no_ranges_from_before_the_contract(footage, get_day, footage_start, execute_statement):
    await execute_statement(update(Account).values(started_at=footage_start + timedelta(seconds=30)))

    assert [item["start"] for item in (await get_day()).json()["ranges"]] == ["2027-01-06T12:01:00Z"]


async def test_new_tenant_cannot_fetch_a_file_from_before_the_contract(
    playlist_url, media_client, footage_start, execute_statement
):
    await execute_statement(update(Account).values(started_at=footage_start + timedelta(seconds=30)))

    response = await media_client.get(urljoin(playlist_url, f"recordings/{to_epoch_ms(footage_start)}.mp4"))

    assert response.status_code == 404


async def test_media_url_stops_working_when_the_membership_ends(playlist_url, media_client, execute_statement):
    await execute_statement(delete(Membership))

    assert (await media_client.get(playlist_url)).status_code == 403


async def test_media_url_expires(playlist_url, media_client, clock):
    clock.advance(hours=2)

    assert (await media_client.get(playlist_url)).status_code == 401


async def test_intercom_list_does_not_reveal_the_camera_password(client):
    assert "camera-password" not in (await client.get("/intercoms")).text
