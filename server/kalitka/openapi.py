"""Builds the OpenAPI document from which the app's types are generated."""

from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from kalitka.app import include_feature_routers
from kalitka.errors import AppError, ErrorResponse
from kalitka.media.app import include_media_routers
from kalitka.realtime.events import RealtimeEvent

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes of both processes, every `/ws` event and every error code."""
    app = FastAPI(
        title="Kalitka",
        version=version("kalitka"),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    include_feature_routers(app)
    include_media_routers(app)
    document = app.openapi()
    schemas = document["components"]["schemas"]

    event_types = sorted(RealtimeEvent.__subclasses__(), key=lambda event_type: event_type.__name__)
    event_references, event_schemas = models_json_schema(
        [(event_type, "serialization") for event_type in event_types], ref_template=REFERENCE_TEMPLATE
    )
    schemas.update(event_schemas["$defs"] | schemas)
    schemas["RealtimeEvent"] = {"oneOf": list(event_references.values())}

    schemas["ErrorCode"] = {"type": "string", "enum": sorted(error.code for error in AppError.__subclasses__())}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": REFERENCE_TEMPLATE.format(model="ErrorCode")}
    return document
