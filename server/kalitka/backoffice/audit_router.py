from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from kalitka.backoffice.models import AuditEntry
from kalitka.context import DbSession
from kalitka.pagination import RequestedPage
from kalitka.schemas import ApiModel, Page

router = APIRouter(tags=["operator"])


class AuditEntryResponse(ApiModel):
    id: UUID
    at: datetime
    actor: str
    action: str


@router.get("/audit")
async def list_audit_entries(page: RequestedPage, session: DbSession) -> Page[AuditEntryResponse]:
    """List the changes that keys, commands and staff have made, newest first."""
    entries = await session.scalars(page.restrict_query(select(AuditEntry), AuditEntry.at, AuditEntry.id))
    return page.build_page(
        [AuditEntryResponse.model_validate(entry) for entry in entries], lambda item: (item.at, item.id)
    )
