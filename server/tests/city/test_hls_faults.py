"""An HLS origin that serves a valid playlist and a faulty segment."""

import asyncio
import random
from io import BytesIO

import av
import pytest
from fastapi import FastAPI, Response
from fastapi.responses import StreamingResponse

from kalitka.city.hls_probes import capture_frame
from tests.support.servers import serve_on_loopback

PLAYLIST = "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n0.ts\n"
# Several times the shortened probe timeout, and less than the duration of `stream_silence`.
TEST_TIMEOUT_SECONDS = 10
SAMPLE_RATE = 8000
SAMPLES_PER_FRAME = 1024


@pytest.fixture(autouse=True)
def shorten_probe_timeout(monkeypatch):
    monkeypatch.setattr("kalitka.city.hls_probes.PROBE_TIMEOUT_SECONDS", 1)


def encode_silence(frame_count):
    output = BytesIO()
    # The multiplexer pads to `muxrate`, so that a reader's buffer holds few packets.
    with av.open(output, "w", format="mpegts", container_options={"muxrate": "500000"}) as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        for index in range(frame_count):
            frame = av.AudioFrame(format="fltp", layout="mono", samples=SAMPLES_PER_FRAME)
            frame.sample_rate, frame.pts = SAMPLE_RATE, index * SAMPLES_PER_FRAME
            frame.planes[0].update(bytes(frame.planes[0].buffer_size))
            container.mux(stream.encode(frame))
    return output.getvalue()


async def stream_silence():
    """Send audio packets for 20 s, each within the timeout of one read."""
    segment = BytesIO(encode_silence(frame_count=400))
    while chunk := segment.read(16_000):
        yield chunk
        await asyncio.sleep(0.1)


@pytest.mark.parametrize(
    "get_segment",
    [
        lambda: Response(status_code=404),
        lambda: Response(random.Random(0).randbytes(200_000)),
        lambda: StreamingResponse(stream_silence()),
    ],
    ids=["missing", "random bytes", "slow and without video"],
)
async def test_capture_of_a_faulty_segment_ends_without_a_frame(get_segment):
    origin = FastAPI()
    origin.get("/live.m3u8")(lambda: Response(PLAYLIST))
    origin.get("/0.ts")(get_segment)

    async with serve_on_loopback(origin) as url, asyncio.timeout(TEST_TIMEOUT_SECONDS):
        assert await asyncio.to_thread(capture_frame, f"{url}/live.m3u8") is None
