"""Configures MediaMTX, the independent server of the interoperability tests and the benchmarks."""

import json
from pathlib import Path
from typing import Any

# By default it serves every protocol on all interfaces. A caller enables what it needs, on loopback.
DISABLED_SERVERS = {"rtsp": False, "rtmp": False, "hls": False, "webrtc": False, "srt": False}


def write_mediamtx_config(directory: Path, **settings: Any) -> Path:
    path = directory / "mediamtx.yml"
    # JSON is valid YAML.
    path.write_text(json.dumps({"logLevel": "error", "rtspTransports": ["tcp"]} | DISABLED_SERVERS | settings))
    return path
