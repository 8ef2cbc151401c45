from typing import Literal

from fastapi import APIRouter

from kalitka.schemas import ApiModel

router = APIRouter(tags=["monitoring"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    """Answer without a database query: every phone polls this route as its reachability probe."""
    return HealthResponse()
