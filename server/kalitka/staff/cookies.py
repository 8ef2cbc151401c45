"""The staff pages' one cookie, and the CSRF token that is derived from it.

Before sign-in the cookie holds a random value with no session, which protects the sign-in form too.
"""

import hashlib
import hmac
from typing import Annotated

from fastapi import Cookie, Request, Response

from kalitka.config import ApiSettings
from kalitka.context import Context
from kalitka.errors import ForbiddenError

COOKIE_NAME = "kalitka_staff"
STAFF_PATH = "/staff"

CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME)]


def set_token_cookie(response: Response, token: str, settings: ApiSettings) -> None:
    is_https = settings.public_url.startswith("https://")
    response.set_cookie(COOKIE_NAME, token, path=STAFF_PATH, httponly=True, samesite="lax", secure=is_https)


def derive_csrf_token(cookie_token: str, settings: ApiSettings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"staff-csrf:{cookie_token}".encode(), hashlib.sha256).hexdigest()


async def verify_csrf_token(request: Request, context: Context, cookie_token: CookieToken = "") -> None:
    if request.method == "GET":
        return
    submitted_token = str((await request.form()).get("csrfToken"))
    expected_token = derive_csrf_token(cookie_token, context.settings)
    if not cookie_token or not hmac.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise ForbiddenError("csrfToken does not match the cookie")
