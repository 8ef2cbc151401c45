"""Notifications to the media nodes. Each node ignores calls and cameras that it does not hold."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

MEDIA_CHANNEL = "media_requests"


class SyncCallRequest(BaseModel):
    call_id: UUID


class StoreSnapshotRequest(BaseModel):
    camera_id: UUID
    at: datetime


MediaRequest = SyncCallRequest | StoreSnapshotRequest
media_request_adapter: TypeAdapter[MediaRequest] = TypeAdapter(MediaRequest)


async def notify_media_nodes(session: AsyncSession, request: MediaRequest) -> None:
    await session.execute(select(func.pg_notify(MEDIA_CHANNEL, request.model_dump_json())))
