"""Every HTTP route of the API and the media node, as "METHOD /path"."""

import json
from pathlib import Path

from fastapi.routing import iter_route_contexts

from kalitka.features import FEATURES

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

DOCUMENTED_ROUTES = [
    f"{method.upper()} {path}" for path, operations in OPENAPI_DOCUMENT["paths"].items() for method in operations
]


def list_routes(router):
    return {
        f"{method} {route.path_format}"
        for route in iter_route_contexts(router.routes)
        for method in route.methods or ["WEBSOCKET"]
    }


WEBSOCKET_ROUTE = "WEBSOCKET /ws"
PUBLIC_ROUTES = {route for feature in FEATURES for router in feature.public_routers for route in list_routes(router)}
# The document omits the staff pages, the guest page and the static files.
HTTP_ROUTES = sorted({*DOCUMENTED_ROUTES, *PUBLIC_ROUTES} - {WEBSOCKET_ROUTE})
