"""The guest's page. Only a POST opens the door, because messengers load links to preview them."""

from datetime import datetime, timedelta

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import ClientAddress, Context, DbSession
from kalitka.errors import NotFoundError, RateLimitedError
from kalitka.guest_passes.models import GuestPassStatus
from kalitka.guest_passes.opening import open_door_with_pass, resolve_token
from kalitka.guest_passes.page import PageState, render_message_page, render_pass_page
from kalitka.intercoms.door import DOOR_ERRORS
from kalitka.localization import RequestLanguage
from kalitka.pages.rendering import PAGE_HEADERS
from kalitka.rate_limits import enforce_rate_limit

PAGE_PATH = "/guest/{token}"
RATE_LIMIT_WINDOW = timedelta(minutes=1)
REQUEST_LIMIT_PER_ADDRESS = 60
OPEN_LIMIT_PER_PASS = 6
OPENED_DISPLAY_DURATION = timedelta(seconds=30)

page_router = APIRouter(include_in_schema=False)


async def enforce_address_limit(session: AsyncSession, client_address: str, now: datetime) -> None:
    await enforce_rate_limit(session, f"guest-page:{client_address}", REQUEST_LIMIT_PER_ADDRESS, RATE_LIMIT_WINDOW, now)


@page_router.api_route(PAGE_PATH, methods=["GET", "HEAD"])
async def show_guest_page(
    token: str,
    language: RequestLanguage,
    client_address: ClientAddress,
    session: DbSession,
    context: Context,
    result: str = "",
) -> Response:
    now = context.clock.now()
    try:
        await enforce_address_limit(session, client_address, now)
        guest_pass, intercom = await resolve_token(session, token)
    except RateLimitedError:
        return render_message_page(PageState.RATE_LIMITED, language)
    except NotFoundError:
        return render_message_page(PageState.INVALID, language)
    # The address stays in the browser's history, so `result` alone does not mean that the door is open now.
    is_recently_used = guest_pass.last_used_at and now - guest_pass.last_used_at < OPENED_DISPLAY_DURATION
    is_door_open = result == PageState.OPENED and is_recently_used
    state = PageState.OPENED if is_door_open else PageState(guest_pass.get_status(now))
    return render_pass_page(state, language, guest_pass, intercom, now)


@page_router.post(PAGE_PATH)
async def open_door_for_guest(
    token: str, language: RequestLanguage, client_address: ClientAddress, session: DbSession, context: Context
) -> Response:
    now = context.clock.now()
    try:
        await enforce_address_limit(session, client_address, now)
        guest_pass, intercom = await resolve_token(session, token)
        await enforce_rate_limit(session, f"guest-open:{guest_pass.id}", OPEN_LIMIT_PER_PASS, RATE_LIMIT_WINDOW, now)
    except RateLimitedError:
        return render_message_page(PageState.RATE_LIMITED, language)
    except NotFoundError:
        return render_message_page(PageState.INVALID, language)
    if (status := guest_pass.get_status(now)) is not GuestPassStatus.ACTIVE:
        return render_pass_page(PageState(status), language, guest_pass, intercom, now)
    try:
        await open_door_with_pass(session, context, guest_pass, intercom)
    except DOOR_ERRORS:
        return render_pass_page(PageState.PANEL_ERROR, language, guest_pass, intercom, now)
    # After the redirect, reloading the page does not repeat the POST.
    return RedirectResponse(f"?result={PageState.OPENED}", status_code=303, headers=PAGE_HEADERS)
