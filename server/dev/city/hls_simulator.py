"""A live HLS origin with MPEG-TS segments. Each stream's loop is encoded when it is first requested."""

import asyncio
from concurrent.futures import Future, ThreadPoolExecutor
from fractions import Fraction
from functools import cache
from io import BytesIO
from typing import Annotated

import av
from fastapi import APIRouter, Depends, Path, Response

from dev.city.scenes import CHANNEL_ARTWORKS, SCENES
from dev.video.loops import LoopFormat, VideoLoop, encode_loop
from kalitka.context import Context
from kalitka.errors import NotFoundError
from kalitka.media.responses import PlaylistResponse

SEGMENT_SECONDS = 2
PLAYLIST_SEGMENT_COUNT = 6
LOOP_FORMAT = LoopFormat(keyframe_interval_seconds=SEGMENT_SECONDS, duration_seconds=6, rate_control="crf=24")

router = APIRouter(prefix="/streams/{name}")
encoder_executor = ThreadPoolExecutor(max_workers=2)


@cache
def start_encoding(name: str) -> Future[VideoLoop]:
    return encoder_executor.submit(encode_loop, SCENES[name], LOOP_FORMAT)


async def load_video(name: str) -> VideoLoop:
    if name not in SCENES:
        raise NotFoundError(f"no sample stream has name={name!r}")
    return await asyncio.shield(asyncio.wrap_future(start_encoding(name)))


@router.get("/live.m3u8", dependencies=[Depends(load_video)])
async def get_playlist(context: Context) -> PlaylistResponse:
    end_number = int(context.clock.now().timestamp()) // SEGMENT_SECONDS
    sequence_numbers = range(end_number - PLAYLIST_SEGMENT_COUNT, end_number)
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        f"#EXT-X-TARGETDURATION:{SEGMENT_SECONDS}",
        f"#EXT-X-MEDIA-SEQUENCE:{sequence_numbers[0]}",
        *(f"#EXTINF:{SEGMENT_SECONDS:.3f},\n{number}.ts" for number in sequence_numbers),
    ]
    return PlaylistResponse("\n".join(lines) + "\n", headers={"Cache-Control": "no-store"})


@router.get("/{sequence_number}.ts")
def get_segment(
    sequence_number: Annotated[int, Path(ge=0, lt=2**32)], video: Annotated[VideoLoop, Depends(load_video)]
) -> Response:
    frame_count = SEGMENT_SECONDS * video.frame_rate
    output = BytesIO()
    with (
        av.open(BytesIO(video.frames[0].data), "r", format="h264") as source,
        av.open(output, "w", format="mpegts") as container,
    ):
        stream = container.add_stream_from_template(source.streams.video[0], opaque=True)
        for index in range(sequence_number * frame_count, (sequence_number + 1) * frame_count):
            frame = video.frames[index % len(video.frames)]
            packet = av.Packet(frame.data)
            packet.stream, packet.is_keyframe = stream, frame.is_keyframe
            packet.time_base, packet.pts, packet.dts = Fraction(1, video.frame_rate), index, index
            container.mux_one(packet)
    return Response(output.getvalue(), media_type="video/mp2t")


@router.get("/logo.png")
def get_logo(name: str) -> Response:
    if name not in CHANNEL_ARTWORKS:
        raise NotFoundError(f"no sample channel has name={name!r}")
    output = BytesIO()
    CHANNEL_ARTWORKS[name].draw_logo().save(output, "PNG")
    return Response(output.getvalue(), media_type="image/png")
