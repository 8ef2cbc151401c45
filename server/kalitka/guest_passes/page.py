"""Renders the states of the guest's page. It names the building and the door, but no flat and no person."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from fastapi.responses import HTMLResponse

from kalitka.guest_passes.models import GuestPass, GuestPassStatus
from kalitka.guest_passes.page_texts import PAGE_TEXTS
from kalitka.intercoms.models import Intercom
from kalitka.localization import Language
from kalitka.pages.rendering import PageRenderer


class PageState(StrEnum):
    """Includes every value of `GuestPassStatus`."""

    ACTIVE = "active"
    USED = "used"
    EXPIRED = "expired"
    OPENED = "opened"
    PANEL_ERROR = "panel_error"
    INVALID = "invalid"
    RATE_LIMITED = "rate_limited"


@dataclass(frozen=True)
class StateAppearance:
    status_code: int
    tone: str
    icon: str


APPEARANCE_BY_STATE = {
    PageState.ACTIVE: StateAppearance(200, "primary", "door"),
    PageState.USED: StateAppearance(410, "neutral", "check"),
    PageState.EXPIRED: StateAppearance(410, "neutral", "clock"),
    PageState.OPENED: StateAppearance(200, "success", "check"),
    PageState.PANEL_ERROR: StateAppearance(503, "error", "alert"),
    PageState.INVALID: StateAppearance(404, "neutral", "lock"),
    PageState.RATE_LIMITED: StateAppearance(429, "warning", "clock"),
}


@dataclass(frozen=True)
class PassDetails:
    panel_name: str
    building: str
    validity: str
    can_open: bool


renderer = PageRenderer("kalitka.guest_passes")


def render_message_page(state: PageState, language: Language, details: PassDetails | None = None) -> HTMLResponse:
    appearance = APPEARANCE_BY_STATE[state]
    return renderer.render_page(
        "guest_pass.html",
        appearance.status_code,
        language=language,
        texts=PAGE_TEXTS[language],
        state=state,
        appearance=appearance,
        details=details,
    )


def render_pass_page(
    state: PageState, language: Language, guest_pass: GuestPass, intercom: Intercom, now: datetime
) -> HTMLResponse:
    texts, address = PAGE_TEXTS[language], intercom.address
    time_zone = ZoneInfo(address.city.time_zone)
    expires_at = guest_pass.expires_at.astimezone(time_zone)
    day = texts["today" if expires_at.date() == now.astimezone(time_zone).date() else "tomorrow"]
    validity = texts["single_use_validity" if guest_pass.is_single_use else "reusable_validity"]
    details = PassDetails(
        panel_name=intercom.panel.name,
        building=texts["building"].format(street=address.street, building=address.building),
        validity=validity.format(time=f"{expires_at:%H:%M}", day=day),
        can_open=guest_pass.get_status(now) is GuestPassStatus.ACTIVE,
    )
    return render_message_page(state, language, details)
