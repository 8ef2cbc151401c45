"""A door panel: a SIP client, an RTSP camera and a relay."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from functools import cached_property

from dev.environment import DevEnvironment, Fault
from dev.panels.sip_client import SipClientSimulator
from dev.video.camera_simulator import CameraSimulator
from dev.video.loops import LoopFormat, VideoLoop, encode_loop
from dev.video.scenes import Scene, add_visitor, draw_courtyard, draw_street
from kalitka.tasks import TaskSet

PANEL_USERNAME = "admin"
PANEL_PASSWORD = "simulator"
REGISTRATION_INTERVAL_SECONDS = 600
# The visitor is in the picture this long before pressing the button.
VISITOR_ARRIVAL_SECONDS = 0.4


@dataclass(frozen=True)
class PanelDefinition:
    id: str
    name: str
    base_rtsp_port: int
    scene: Scene

    @cached_property
    def idle_video(self) -> VideoLoop:
        return encode_loop(self.scene, LoopFormat())

    @cached_property
    def visitor_video(self) -> VideoLoop:
        return encode_loop(add_visitor(self.scene), LoopFormat(duration_seconds=3))


PANEL_DEFINITIONS = [
    PanelDefinition("entrance-2", "Entrance 2", 8554, draw_courtyard),
    PanelDefinition("yard-gate", "Yard gate", 8555, draw_street),
]


class PanelSimulator:
    def __init__(self, definition: PanelDefinition, environment: DevEnvironment) -> None:
        self.definition = definition
        self.relay_pulse_count = 0
        self.sip = SipClientSimulator(
            definition.id, PANEL_PASSWORD, (environment.settings.host, environment.get_port(5070))
        )
        self._camera = CameraSimulator(definition.idle_video, lambda: Fault.CAMERA_OFFLINE in environment.faults)
        self._rtsp_port = environment.get_port(definition.base_rtsp_port)
        self._tasks = TaskSet()
        self._call_task: asyncio.Task[object] | None = None

    async def run(self) -> None:
        async with self.sip.open_sockets(), self._tasks:
            self._tasks.start_task(self._camera.serve(self._rtsp_port))
            while True:
                # The media node starts after the panels.
                with suppress(TimeoutError):
                    await self.sip.register()
                    await asyncio.sleep(REGISTRATION_INTERVAL_SECONDS)

    async def start_call(self, flat_number: str) -> None:
        await self.end_call()
        self._camera.video = self.definition.visitor_video
        await asyncio.sleep(VISITOR_ARRIVAL_SECONDS)
        self._call_task = self._tasks.start_task(self._run_call(flat_number))

    async def end_call(self) -> None:
        if self._call_task:
            self.sip.hang_up()
            # The timeout cancels a call whose media node has stopped.
            with suppress(TimeoutError):
                await asyncio.wait_for(self._call_task, timeout=2)
            self._call_task = None

    async def _run_call(self, flat_number: str) -> None:
        try:
            await self.sip.place_call(flat_number)
        finally:
            self._camera.video = self.definition.idle_video


def create_panel_simulators(environment: DevEnvironment) -> dict[str, PanelSimulator]:
    return {definition.id: PanelSimulator(definition, environment) for definition in PANEL_DEFINITIONS}
