import secrets
from datetime import timedelta
from importlib.resources import files
from typing import Annotated, Literal

from fastapi import Form, Request, Response
from fastapi.responses import FileResponse

from kalitka.context import ClientAddress, Context, DbSession
from kalitka.errors import RateLimitedError
from kalitka.rate_limits import enforce_rate_limit
from kalitka.staff import logins
from kalitka.staff.cookies import CookieToken, derive_csrf_token, set_token_cookie
from kalitka.staff.dependencies import audit_staff_request, create_page_router
from kalitka.staff.rendering import redirect_to_page, render_staff_page
from kalitka.tokens import hash_random_token

ATTEMPT_WINDOW = timedelta(minutes=15)
ATTEMPTS_PER_LOGIN = 10
ATTEMPTS_PER_CLIENT_ADDRESS = 100

CredentialField = Annotated[str, Form(max_length=logins.MAX_PASSWORD_LENGTH)]

router = create_page_router(requires_sign_in=False)


@router.get("/assets/{file_name}")
async def get_asset(file_name: Literal["staff.css", "staff.js"]) -> FileResponse:
    return FileResponse(str(files("kalitka.staff") / "static" / file_name), headers={"Cache-Control": "max-age=300"})


@router.get("/sign-in")
async def show_sign_in_form(request: Request, context: Context, cookie_token: CookieToken = "") -> Response:
    token = cookie_token or secrets.token_urlsafe()
    response = await render_staff_page(request, "sign_in.html", csrf_token=derive_csrf_token(token, context.settings))
    set_token_cookie(response, token, context.settings)
    return response


@router.post("/sign-in")
async def sign_in(
    request: Request,
    session: DbSession,
    context: Context,
    client_address: ClientAddress,
    login: CredentialField = "",
    password: CredentialField = "",
) -> Response:
    now, login = context.clock.now(), logins.normalize_login(login)
    # The login is hashed because people type their password into that field by mistake.
    limits = {
        f"staff-address:{client_address}": ATTEMPTS_PER_CLIENT_ADDRESS,
        f"staff-login:{hash_random_token(login)}": ATTEMPTS_PER_LOGIN,
    }
    try:
        for key, limit in limits.items():
            await enforce_rate_limit(session, key, limit, ATTEMPT_WINDOW, now)
    except RateLimitedError:
        return await render_staff_page(request, "sign_in.html", 429, error="too_many_attempts")
    member = await logins.verify_credentials(session, login, password)
    if member is None:
        return await render_staff_page(request, "sign_in.html", 400, error="wrong_credentials")
    response = redirect_to_page("/chats")
    set_token_cookie(response, logins.create_staff_session(session, member, now), context.settings)
    await audit_staff_request(request, member, session, context)
    await session.commit()
    return response


@router.post("/sign-out")
async def sign_out(session: DbSession, cookie_token: CookieToken) -> Response:
    await logins.delete_staff_session(session, cookie_token)
    await session.commit()
    return redirect_to_page("/sign-in")
