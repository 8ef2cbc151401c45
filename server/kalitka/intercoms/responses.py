"""Builds the responses that hold media addresses, which are signed for one device."""

from uuid import UUID

from kalitka.accounts.schemas import AddressResponse
from kalitka.archive.window import get_archive_start
from kalitka.calls.models import Call
from kalitka.context import AppContext
from kalitka.intercoms.models import Intercom, IntercomEvent
from kalitka.intercoms.schemas import EventCallResponse, IntercomEventResponse, IntercomResponse
from kalitka.media.models import CameraStatus
from kalitka.media.urls import MediaUrls


class IntercomPresenter:
    def __init__(self, context: AppContext, intercom: Intercom, device_id: UUID) -> None:
        now = context.clock.now()
        self.intercom = intercom
        self.urls = MediaUrls(intercom.panel.camera, device_id, intercom.id, context.settings.secret_key, now)
        self.archive_start = get_archive_start(intercom, now)

    def build_intercom_response(self) -> IntercomResponse:
        panel = self.intercom.panel
        return IntercomResponse(
            id=self.intercom.id,
            address_id=self.intercom.address_id,
            address=AddressResponse.from_address(self.intercom.address),
            panel_name=panel.name,
            camera_online=panel.camera.status is CameraStatus.ONLINE,
            live_url=self.urls.live_url,
            snapshot_url=self.urls.snapshot_url,
            archive_days=panel.camera.archive_days,
            archive_starts_at=self.archive_start,
        )

    def build_event_response(
        self, event: IntercomEvent, user_name: str | None, call: Call | None
    ) -> IntercomEventResponse:
        snapshot_at = call.started_at if call else event.at
        has_snapshot = snapshot_at >= self.archive_start
        return IntercomEventResponse(
            id=event.id,
            intercom_id=event.intercom_id,
            panel_name=self.intercom.panel.name,
            time_zone=self.intercom.address.city.time_zone,
            type=event.type,
            at=event.at,
            user_id=event.user_id,
            user_name=user_name,
            guest_name=event.guest_name,
            snapshot_url=self.urls.get_event_snapshot_url(snapshot_at) if has_snapshot else None,
            call=EventCallResponse.model_validate(call) if call else None,
        )
