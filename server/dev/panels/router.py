import asyncio
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request
from fastapi.responses import PlainTextResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import Field

from dev.environment import Environment, Fault
from dev.panels.simulator import PANEL_PASSWORD, PANEL_USERNAME, PanelSimulator
from dev.panels.sip_client import PanelCallState
from kalitka.errors import NotFoundError
from kalitka.schemas import ApiModel, ApiRequest

UNRESPONSIVE_SECONDS = 6

control_router = APIRouter()
relay_router = APIRouter()


class PanelStatus(ApiModel):
    id: str
    name: str
    relay_pulse_count: int
    call_state: PanelCallState
    received_tone_hz: int


class RingRequest(ApiRequest):
    flat_number: str = Field(coerce_numbers_to_str=True)


async def get_panel(panel_id: str, request: Request) -> PanelSimulator:
    panels: dict[str, PanelSimulator] = request.app.state.panel_simulators
    if panel_id not in panels:
        raise NotFoundError(f"panel_id={panel_id} is not one of {list(panels)}")
    return panels[panel_id]


SimulatedPanel = Annotated[PanelSimulator, Depends(get_panel)]


@control_router.get("/panels")
async def list_panels(request: Request) -> list[PanelStatus]:
    panels: dict[str, PanelSimulator] = request.app.state.panel_simulators
    return [
        PanelStatus(
            id=panel.definition.id,
            name=panel.definition.name,
            relay_pulse_count=panel.relay_pulse_count,
            call_state=panel.sip.call_state,
            received_tone_hz=panel.sip.received_tone_hz,
        )
        for panel in panels.values()
    ]


@control_router.post("/panels/{panel_id}/ring", status_code=204)
async def ring_flat(body: RingRequest, panel: SimulatedPanel) -> None:
    await panel.start_call(body.flat_number)


@control_router.post("/panels/{panel_id}/cancel", status_code=204)
async def cancel_call(panel: SimulatedPanel) -> None:
    await panel.end_call()


@relay_router.get("/panels/{panel_id}/cgi-bin/intercom_cgi")
async def pulse_beward_relay(
    action: Literal["maindoor", "altdoor"],
    credentials: Annotated[HTTPBasicCredentials | None, Depends(HTTPBasic(auto_error=False))],
    panel: SimulatedPanel,
    environment: Environment,
) -> PlainTextResponse:
    if credentials != HTTPBasicCredentials(username=PANEL_USERNAME, password=PANEL_PASSWORD):
        return PlainTextResponse("Unauthorized", 401)
    if Fault.PANEL_TIMEOUT in environment.faults:
        await asyncio.sleep(UNRESPONSIVE_SECONDS)
        return PlainTextResponse("Busy", 503)
    panel.relay_pulse_count += 1
    return PlainTextResponse("OK")
