from datetime import datetime

from fastapi import APIRouter
from fastapi.responses import PlainTextResponse
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.archive.models import Recording
from kalitka.context import Context, DbSession
from kalitka.intercoms.models import Panel
from kalitka.media.models import Camera, CameraStatus
from kalitka.monitoring.metrics import PANELS, PENDING_PAYMENTS, RECORDER_LAG_SECONDS
from kalitka.payments.models import Payment, PaymentStatus

router = APIRouter(tags=["monitoring"])


@router.get("/metrics", response_class=PlainTextResponse)
async def get_metrics(session: DbSession, context: Context) -> PlainTextResponse:
    now = context.clock.now()
    await update_panel_gauge(session, now)
    await update_recorder_lag_gauge(session, now)
    PENDING_PAYMENTS.set(await session.scalar(select(func.count()).where(Payment.status == PaymentStatus.PENDING)) or 0)
    return PlainTextResponse(generate_latest(), media_type=CONTENT_TYPE_LATEST)


async def update_panel_gauge(session: AsyncSession, now: datetime) -> None:
    result = await session.execute(select(func.count(Panel.id), func.count().filter(Panel.sip_registered_until > now)))
    panel_count, registered_count = result.one()
    PANELS.labels("true").set(registered_count)
    PANELS.labels("false").set(panel_count - registered_count)


async def update_recorder_lag_gauge(session: AsyncSession, now: datetime) -> None:
    recorded_until = (
        select(Recording.ended_at)
        .where(Recording.camera_id == Camera.id)
        .order_by(Recording.started_at.desc())
        .limit(1)
    )
    rows = await session.execute(
        select(Camera.media_node_name, func.min(recorded_until.scalar_subquery()))
        .where(Camera.status == CameraStatus.ONLINE, Camera.archive_days > 0)
        .group_by(Camera.media_node_name)
    )
    RECORDER_LAG_SECONDS.clear()
    for node_name, oldest_time in rows:
        if oldest_time:
            RECORDER_LAG_SECONDS.labels(node_name).set((now - oldest_time).total_seconds())
