"""Each vendor's request that pulses the door relay, and the test of its response body."""

import re
from collections.abc import Callable
from dataclasses import dataclass

import httpx

from kalitka.intercoms.models import Panel, PanelVendor

AKUVOX_RELOCK_SECONDS = 3


@dataclass(frozen=True)
class RelayProfile:
    build_request: Callable[[Panel], httpx.Request]
    # Applied to a 2xx response: several vendors report a failure with HTTP 200.
    is_success_body: Callable[[httpx.Response], bool]


def build_beward_request(panel: Panel) -> httpx.Request:
    action = "maindoor" if panel.relay_number == 1 else "altdoor"
    return httpx.Request("GET", f"{panel.relay_url}/cgi-bin/intercom_cgi", params={"action": action})


def is_beward_success(response: httpx.Response) -> bool:
    return response.text.strip().upper() in ("", "OK")


def build_hikvision_request(panel: Panel) -> httpx.Request:
    return httpx.Request(
        "PUT",
        f"{panel.relay_url}/ISAPI/AccessControl/RemoteControl/door/{panel.relay_number}",
        headers={"Content-Type": "application/xml"},
        content="<RemoteControlDoor><cmd>open</cmd></RemoteControlDoor>",
    )


def is_hikvision_success(response: httpx.Response) -> bool:
    return re.search(r"<statusCode>\s*[01]\s*</statusCode>", response.text) is not None


def build_dahua_request(panel: Panel) -> httpx.Request:
    query = {"action": "openDoor", "channel": str(panel.relay_number), "UserID": "101", "Type": "Remote"}
    return httpx.Request("GET", f"{panel.relay_url}/cgi-bin/accessControl.cgi", params=query)


def is_dahua_success(response: httpx.Response) -> bool:
    return response.text.strip() == "OK"


def build_akuvox_request(panel: Panel) -> httpx.Request:
    relay = {"num": panel.relay_number, "mode": 0, "level": 0, "delay": AKUVOX_RELOCK_SECONDS}
    body = {"target": "relay", "action": "trig", "data": relay}
    return httpx.Request("POST", f"{panel.relay_url}/api/relay/trig", json=body)


def is_akuvox_success(response: httpx.Response) -> bool:
    return_code = parse_json_object(response).get("retcode")
    return isinstance(return_code, int) and return_code >= 0 and "unsupport" not in response.text.lower()


def build_sokol_request(panel: Panel) -> httpx.Request:
    return httpx.Request("PUT", f"{panel.relay_url}/relay/{panel.relay_number}/open")


def is_sokol_success(response: httpx.Response) -> bool:
    # The relay route has no documented body; an HTML page comes from something other than that route.
    return "<html" not in response.text.lower()


def build_2n_request(panel: Panel) -> httpx.Request:
    query = {"switch": str(panel.relay_number), "action": "on"}
    return httpx.Request("GET", f"{panel.relay_url}/api/switch/ctrl", params=query)


def is_2n_success(response: httpx.Response) -> bool:
    return parse_json_object(response).get("success") is True


def parse_json_object(response: httpx.Response) -> dict[str, object]:
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}


RELAY_PROFILES = {
    PanelVendor.BEWARD: RelayProfile(build_beward_request, is_beward_success),
    PanelVendor.HIKVISION: RelayProfile(build_hikvision_request, is_hikvision_success),
    PanelVendor.DAHUA: RelayProfile(build_dahua_request, is_dahua_success),
    PanelVendor.AKUVOX: RelayProfile(build_akuvox_request, is_akuvox_success),
    PanelVendor.SOKOL: RelayProfile(build_sokol_request, is_sokol_success),
    PanelVendor.TWO_N: RelayProfile(build_2n_request, is_2n_success),
}
