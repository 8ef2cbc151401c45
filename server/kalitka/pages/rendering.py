"""Server-rendered pages in the app's design. A template extends `base.html`, and its output is escaped."""

from importlib.resources import files
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from kalitka.errors import NotFoundError

STATIC_DIRECTORY = Path(str(files("kalitka.pages") / "static"))
STATIC_PATHS_BY_NAME = {path.name: path for path in STATIC_DIRECTORY.iterdir()}
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

static_router = APIRouter(include_in_schema=False)


class PageRenderer:
    """Renders the templates in the `templates` directory of `package_name`."""

    def __init__(self, package_name: str) -> None:
        loader = ChoiceLoader([PackageLoader(package_name), PackageLoader("kalitka.pages")])
        self.environment = Environment(loader=loader, autoescape=True, undefined=StrictUndefined)

    def render_page(self, template_name: str, status_code: int = 200, **variables: object) -> HTMLResponse:
        return HTMLResponse(self.environment.get_template(template_name).render(variables), status_code, PAGE_HEADERS)


@static_router.get("/static/{file_name}")
async def get_static_file(file_name: str) -> FileResponse:
    if file_name not in STATIC_PATHS_BY_NAME:
        raise NotFoundError(f"file_name={file_name!r} not found")
    return FileResponse(STATIC_PATHS_BY_NAME[file_name], headers={"Cache-Control": "max-age=86400"})
