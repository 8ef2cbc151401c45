"""Provisions lines, for the operator's API and for `kalitka import lines`."""

from collections.abc import Collection, Mapping
from datetime import datetime
from ipaddress import ip_address
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.database import matches_any
from kalitka.internet.enforcement import enforce_internet_state, queue_disconnects
from kalitka.internet.events import NetworkChangedEvent
from kalitka.internet.models import Line, RouterState
from kalitka.realtime.publisher import publish_to_accounts

SpeedMbps = Annotated[int, Field(gt=0, le=100_000)]


def require_visible_characters(username: str) -> str:
    # A user name with a stray character would match no login, so its line would never be blocked.
    if " " in username or not username.isprintable():
        raise ValueError("must not contain spaces or invisible characters")
    return username


class LineFields(BaseModel):
    radius_username: Annotated[str, Field(min_length=1, max_length=63), AfterValidator(require_visible_characters)]
    nas_address: Annotated[str, AfterValidator(lambda text: str(ip_address(text)))]
    acs_device_id: str | None = Field(default=None, min_length=1, max_length=128)
    tier_mbps: SpeedMbps


async def find_username_owners(session: AsyncSession, usernames: Collection[str]) -> dict[str, UUID]:
    """Map each of `usernames` that a line has to the id of its account."""
    rows = await session.execute(
        select(Line.radius_username, Line.account_id).where(Line.radius_username.in_(usernames))
    )
    return {row.radius_username: row.account_id for row in rows}


async def save_lines(session: AsyncSession, fields_by_account_id: Mapping[UUID, LineFields], now: datetime) -> int:
    """Create or update the accounts' lines, and return how many differed from what was stored. The caller commits."""
    stored_lines = await session.scalars(select(Line).where(matches_any(Line.account_id, fields_by_account_id)))
    lines_by_account_id = {line.account_id: line for line in stored_lines}
    changed_ids = []
    for account_id, fields in fields_by_account_id.items():
        line = lines_by_account_id.get(account_id) or Line(account_id=account_id, router_state=RouterState.UNMONITORED)
        if apply_line_fields(line, fields):
            session.add(line)
            changed_ids.append(account_id)
    states = await enforce_internet_state(session, changed_ids, now)
    # A session that began before its line was known has no blocked profile.
    await queue_disconnects(session, [account_id for account_id in changed_ids if states[account_id].blocked], now)
    await publish_to_accounts(session, changed_ids, NetworkChangedEvent())
    return len(changed_ids)


def apply_line_fields(line: Line, fields: LineFields) -> bool:
    """Copy the fields that were given to `line`, and tell whether any differed."""
    given_names = fields.model_fields_set & LineFields.model_fields.keys()
    changed_names = [name for name in given_names if getattr(line, name) != getattr(fields, name)]
    for name in changed_names:
        setattr(line, name, getattr(fields, name))
    if "acs_device_id" in changed_names:
        line.router_state = RouterState.UNKNOWN if fields.acs_device_id else RouterState.UNMONITORED
    return bool(changed_names)
