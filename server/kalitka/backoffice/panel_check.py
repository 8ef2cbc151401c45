"""`kalitka check-panel`: diagnoses a panel without opening its door."""

from datetime import datetime, timedelta
from typing import Annotated, NamedTuple

import httpx
import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.archive.models import Recording
from kalitka.backoffice.provisioning.panels import get_panel
from kalitka.clock import SystemClock
from kalitka.commands import run_in_session
from kalitka.gateways.door_relay import create_relay_auth
from kalitka.intercoms.models import Panel, PanelVendor
from kalitka.media.models import Camera, CameraStatus

RELAY_TIMEOUT_SECONDS = 5
MAX_KEYFRAME_INTERVAL_SECONDS = 2
MAX_RECORDING_LAG = timedelta(minutes=1)

# Read-only routes of the same HTTP API that opens the door.
STATUS_PATHS = {
    PanelVendor.BEWARD: "/cgi-bin/systeminfo_cgi?action=get",
    PanelVendor.HIKVISION: "/ISAPI/System/deviceInfo",
    PanelVendor.DAHUA: "/cgi-bin/magicBox.cgi?action=getDeviceType",
    PanelVendor.AKUVOX: "/api/system/info",
    PanelVendor.SOKOL: "/system/info",
    PanelVendor.TWO_N: "/api/switch/status",
}


class CheckResult(NamedTuple):
    is_passed: bool
    detail: str


def check_panel(panel_id: Annotated[str, typer.Argument(metavar="ID")]) -> None:
    """Report a panel's SIP registration, relay, video and last recording. The door is not opened."""
    results = run_in_session(lambda session: run_panel_checks(session, panel_id, SystemClock().now()))
    for name, result in results.items():
        typer.echo(f"{'ok' if result.is_passed else 'FAIL':<6}{name:<19}{result.detail}")
    if not all(result.is_passed for result in results.values()):
        raise SystemExit(1)


async def run_panel_checks(session: AsyncSession, panel_id: str, now: datetime) -> dict[str, CheckResult]:
    panel = await get_panel(session, panel_id)
    recorded_until = await session.scalar(
        select(Recording.ended_at)
        .where(Recording.camera_id == panel.camera_id)
        .order_by(Recording.started_at.desc())
        .limit(1)
    )
    await session.commit()
    return {
        "SIP registration": check_registration(panel, now),
        "Relay": await check_relay(panel),
        "Codec": check_codec(panel.camera),
        "Keyframe interval": check_keyframe_interval(panel.camera),
        "Last recording": check_recording(panel.camera, recorded_until, now),
    }


def format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%d %H:%M:%S %Z}"


def check_registration(panel: Panel, now: datetime) -> CheckResult:
    advice = f"register SIP user {panel.id} with media node {panel.camera.media_node_name}"
    if panel.sip_registered_until is None:
        return CheckResult(False, f"never registered; {advice}")
    if panel.sip_registered_until <= now:
        return CheckResult(False, f"expired at {format_time(panel.sip_registered_until)}; {advice}")
    return CheckResult(True, f"valid until {format_time(panel.sip_registered_until)}")


async def check_relay(panel: Panel) -> CheckResult:
    try:
        async with httpx.AsyncClient(timeout=RELAY_TIMEOUT_SECONDS, trust_env=False) as client:
            response = await client.get(panel.relay_url + STATUS_PATHS[panel.vendor], auth=create_relay_auth(panel))
    except httpx.HTTPError as error:
        return CheckResult(False, f"{panel.relay_url} is unreachable ({type(error).__name__})")
    answer = f"{panel.relay_url} answered HTTP {response.status_code}"
    if response.status_code in (httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN):
        return CheckResult(False, f"{answer}; check relay_auth, relay_username and relay_password")
    if response.is_success:
        return CheckResult(True, answer)
    return CheckResult(not response.is_server_error, f"{answer} to the status request, so the login is not verified")


def check_codec(camera: Camera) -> CheckResult:
    if camera.status is CameraStatus.OFFLINE:
        return CheckResult(False, f"no video; check rtsp_url, and that media node {camera.media_node_name} is running")
    if camera.status is CameraStatus.UNSUPPORTED_CODEC:
        codec_name = "H.265" if camera.codec_name == "hevc" else camera.codec_name
        return CheckResult(False, f"{codec_name} is not supported; set the stream to H.264")
    if camera.has_b_frames:
        return CheckResult(False, "H.264 with B-frames, which break call video; turn them off or choose Baseline")
    return CheckResult(True, "H.264 without B-frames")


def check_keyframe_interval(camera: Camera) -> CheckResult:
    seconds = camera.keyframe_interval_seconds
    if seconds is None or camera.status is not CameraStatus.ONLINE:
        return CheckResult(False, "not measured; this needs two keyframes of H.264 video")
    if seconds > MAX_KEYFRAME_INTERVAL_SECONDS:
        return CheckResult(False, f"{seconds:g} s, which delays live video; set it to 1 s")
    return CheckResult(True, f"{seconds:g} s")


def check_recording(camera: Camera, recorded_until: datetime | None, now: datetime) -> CheckResult:
    if camera.archive_days == 0:
        return CheckResult(True, "recording is off, because archive_days=0")
    if recorded_until is None:
        return CheckResult(False, "none")
    if now - recorded_until > MAX_RECORDING_LAG:
        return CheckResult(
            False, f"stopped at {format_time(recorded_until)}; check media node {camera.media_node_name}"
        )
    return CheckResult(True, format_time(recorded_until))
