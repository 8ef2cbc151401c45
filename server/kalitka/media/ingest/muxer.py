"""Writes fMP4 fragments, one short-lived container each, so that a fragment is complete as soon as it ends."""

from collections.abc import Sequence
from io import BytesIO

import av

from kalitka.media.ingest.audio import SAMPLE_RATE
from kalitka.media.video import TICKS_PER_SECOND, AvPacket, EncodedFrame

FRAGMENT_OPTIONS = {
    "movflags": "frag_custom+empty_moov+default_base_moof+frag_discont+skip_trailer",
    # Without these two, every new container restarts its timestamps at 0.
    "avoid_negative_ts": "disabled",
    "use_editlist": "0",
    "video_track_timescale": str(TICKS_PER_SECOND),
}
AAC_OPTIONS = {"aac_coder": "fast", "b": "24000"}


class FragmentMuxer:
    """Muxes the frames that share the parameter sets of `keyframe`."""

    def __init__(self, keyframe: EncodedFrame) -> None:
        # These two containers only hold the codec parameters that each fragment's container copies.
        self._video_container = av.open(BytesIO(keyframe.data), "r", format="h264")
        self._audio_container = av.open(BytesIO(), "w", format="mp4")
        self._audio_template = self._audio_container.add_stream("aac", SAMPLE_RATE, AAC_OPTIONS, layout="mono")
        self._audio_container.start_encoding()
        self.audio_codec = self._audio_template.codec_context
        self._fragment_count = 0

    def mux_fragment(self, video_packets: Sequence[AvPacket], audio_packets: Sequence[AvPacket]) -> tuple[bytes, bytes]:
        """Return the initialization section and the fragment."""
        self._fragment_count += 1
        options = FRAGMENT_OPTIONS | {"fragment_index": str(self._fragment_count)}
        output = BytesIO()
        with av.open(output, "w", format="mp4", container_options=options) as container:
            video_stream = container.add_stream_from_template(self._video_container.streams.video[0], opaque=True)
            audio_stream = container.add_stream_from_template(self._audio_template, opaque=True)
            for stream, packets in ((video_stream, video_packets), (audio_stream, audio_packets)):
                for packet in packets:
                    packet.stream = stream
                    container.mux_one(packet)
        return split_init_section(output.getvalue())

    def close(self) -> None:
        self._video_container.close()
        self._audio_container.close()


def split_init_section(data: bytes) -> tuple[bytes, bytes]:
    """Split an MP4 file at its first `moof` box. A box starts with its 4-byte size and 4-byte type."""
    offset = 0
    while offset < len(data) and data[offset + 4 : offset + 8] != b"moof":
        offset += int.from_bytes(data[offset : offset + 4])
    return data[:offset], data[offset:]
