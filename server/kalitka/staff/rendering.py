"""Renders the staff pages in the browser's language."""

from collections.abc import Awaitable, Callable, Coroutine
from functools import partial
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute

from kalitka.context import get_context
from kalitka.documents.formatting import format_date, format_money
from kalitka.errors import AppError, ForbiddenError, NotFoundError, UnauthenticatedError
from kalitka.localization import get_request_language
from kalitka.pages.rendering import PageRenderer
from kalitka.staff.cookies import COOKIE_NAME, STAFF_PATH, derive_csrf_token
from kalitka.support.wording import TextCatalogue

ERROR_NAMES: dict[type[AppError], str] = {ForbiddenError: "stale_form", NotFoundError: "not_found"}

renderer = PageRenderer("kalitka.staff")
catalogue = TextCatalogue("kalitka.staff")


async def render_staff_page(
    request: Request, template_name: str, status_code: int = 200, **variables: object
) -> HTMLResponse:
    """A refused form is rendered again with `error`, a name in `[errors]`, and with its `submitted` values."""
    context = await get_context(request)
    language = await get_request_language(request)
    defaults = {
        "language": language,
        "t": partial(catalogue.translate_text, language=language),
        "format_date": partial(format_date, language=language),
        "format_money": partial(format_money, language=language),
        "csrf_token": derive_csrf_token(request.cookies.get(COOKIE_NAME, ""), context.settings),
        "member": getattr(request.state, "staff_member", None),
        "submitted": await request.form(),
        "error": None,
    }
    return renderer.render_page(template_name, status_code, **defaults | variables)


def redirect_to_page(path: str) -> RedirectResponse:
    return RedirectResponse(STAFF_PATH + path, status_code=303)


class PageRoute(APIRoute):
    """Answers an error with a page, where the API would answer with JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return partial(handle_page_request, super().get_route_handler())


async def handle_page_request(handler: Callable[[Request], Awaitable[Response]], request: Request) -> Response:
    try:
        return await handler(request)
    except UnauthenticatedError:
        return redirect_to_page("/sign-in")
    except AppError as error:
        error_name = ERROR_NAMES.get(type(error), "invalid_request")
        return await render_staff_page(request, "error.html", error.status_code, error=error_name)
    except RequestValidationError:
        return await render_staff_page(request, "error.html", 422, error="invalid_request")
