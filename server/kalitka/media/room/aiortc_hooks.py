"""The only code that relies on aiortc's internals, for three things that it has no public option for.

aiortc is pinned for this reason, and each hook has a test that fails if an upgrade breaks it.
"""

import asyncio
import time
from collections.abc import Callable, Sequence

import aioice.ice
from aiortc import RTCDtlsTransport, RTCRtpReceiver
from aiortc.rtp import RtpPacket

PACING_BYTES_PER_SECOND = 1_000_000
MAX_BURST_SECONDS = 0.005
# Audio and RTCP packets are smaller than this, and are never delayed.
MIN_PACED_PACKET_BYTES = 500


def set_ice_host_addresses(addresses: Sequence[str]) -> None:
    """Gather candidates on `addresses`, process-wide. By default aioice uses every address but loopback."""
    aioice.ice.get_host_addresses = lambda use_ipv4, use_ipv6: list(addresses)


def intercept_rtp_packets(receiver: RTCRtpReceiver, on_packet: Callable[[RtpPacket], None]) -> None:
    """Deliver packets still encoded. By default aiortc decodes them, in one thread per receiver."""

    async def handle_rtp_packet(packet: RtpPacket, arrival_time_ms: int) -> None:
        on_packet(packet)

    receiver._handle_rtp_packet = handle_rtp_packet  # type: ignore[method-assign]


def pace_video_packets(transport: RTCDtlsTransport) -> None:
    """Spread a keyframe's packets over time. Sent in one burst, they overflow a mobile link's buffer."""
    send_unpaced = transport._send_rtp
    next_send_time = 0.0

    async def send_paced(data: bytes) -> None:
        nonlocal next_send_time
        if len(data) >= MIN_PACED_PACKET_BYTES:
            now = time.monotonic()
            next_send_time = max(next_send_time, now) + len(data) / PACING_BYTES_PER_SECOND
            if next_send_time - now > MAX_BURST_SECONDS:
                await asyncio.sleep(next_send_time - now)
        await send_unpaced(data)

    transport._send_rtp = send_paced  # type: ignore[method-assign]
