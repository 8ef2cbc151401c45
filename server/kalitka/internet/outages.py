"""Outages, which the operator's API and the staff pages post. The caller commits."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator
from sqlalchemy import Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kalitka.accounts.models import Address, City
from kalitka.backoffice.provisioning.locations import FlatLocation, normalize_address_number
from kalitka.backoffice.provisioning.models import Occupancy
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.internet.events import NetworkChangedEvent
from kalitka.internet.models import Outage
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.schemas import ApiRequest, Timestamp

MAX_OUTAGE_TEXT_LENGTH = 300

OptionalAddressPart = Annotated[str | None, Field(max_length=200), AfterValidator(lambda text: text or None)]


class OutageNotice(ApiRequest):
    text: str = Field(min_length=1, max_length=MAX_OUTAGE_TEXT_LENGTH, description="Residents read it unchanged.")
    eta_at: Timestamp | None = None


class OutageDraft(OutageNotice):
    """Without `street` and `building`, the outage covers the whole city."""

    street: OptionalAddressPart = None
    building: OptionalAddressPart = None

    @model_validator(mode="after")
    def require_complete_address(self) -> Self:
        if (self.street is None) != (self.building is None):
            raise ValueError("street and building must be given together")
        return self


def build_flat_key_prefix(city: City, draft: OutageDraft) -> str:
    if draft.street and draft.building:
        return FlatLocation(city.id, draft.street, normalize_address_number(draft.building), flat="").key
    return city.id.hex


async def create_outage(session: AsyncSession, city: City, draft: OutageDraft, now: datetime) -> Outage:
    """Raise `NotFoundError` for a building with no address, so that a misspelled outage does not go unseen."""
    require_future_eta(draft.eta_at, now)
    flat_key_prefix = build_flat_key_prefix(city, draft)
    if draft.street and not await list_covered_account_ids(session, flat_key_prefix):
        raise NotFoundError(
            f"city={city.name!r} has no address with street={draft.street!r}, building={draft.building!r}"
        )
    outage = Outage(
        city=city,
        street=draft.street,
        building=draft.building,
        flat_key_prefix=flat_key_prefix,
        text=draft.text,
        eta_at=draft.eta_at,
        started_at=now,
    )
    session.add(outage)
    await session.flush()
    await notify_covered_accounts(session, outage)
    return outage


async def update_outage(session: AsyncSession, outage_id: UUID, notice: OutageNotice, now: datetime) -> Outage:
    outage = await get_open_outage(session, outage_id)
    if notice.eta_at != outage.eta_at:
        require_future_eta(notice.eta_at, now)
    outage.text, outage.eta_at = notice.text, notice.eta_at
    await notify_covered_accounts(session, outage)
    return outage


async def resolve_outage(session: AsyncSession, outage_id: UUID, now: datetime) -> None:
    outage = await get_open_outage(session, outage_id)
    outage.resolved_at = now
    await notify_covered_accounts(session, outage)


async def list_open_outages(session: AsyncSession) -> Sequence[Outage]:
    """List unresolved outages with their cities, newest first."""
    return (await session.scalars(select_open_outages().options(joinedload(Outage.city)))).all()


async def get_open_outage(session: AsyncSession, outage_id: UUID) -> Outage:
    outage = await session.scalar(select_open_outages().options(joinedload(Outage.city)).where(Outage.id == outage_id))
    if outage is None:
        raise NotFoundError(f"outage_id={outage_id} is unknown or resolved")
    return outage


async def find_account_outage(session: AsyncSession, account_id: UUID) -> Outage | None:
    return await session.scalar(select_account_outages(account_id).limit(1))


def select_open_outages() -> Select[Outage]:
    return select(Outage).where(Outage.resolved_at.is_(None)).order_by(Outage.started_at.desc())


def select_account_outages(account_id: UUID | SQLColumnExpression[UUID]) -> Select[Outage]:
    """Select the open outages at the account's addresses: a building's before a city's, then newest first."""
    return (
        select(Outage)
        .join(Occupancy, func.starts_with(Occupancy.flat_key, Outage.flat_key_prefix))
        .join(Address, Address.id == Occupancy.address_id)
        .where(Address.account_id == account_id, Outage.resolved_at.is_(None))
        .order_by(Outage.street.is_(None), Outage.started_at.desc())
    )


def require_future_eta(eta_at: datetime | None, now: datetime) -> None:
    if eta_at and eta_at <= now:
        raise ValidationFailedError(f"etaAt={eta_at.isoformat()} is in the past")


async def list_covered_account_ids(session: AsyncSession, flat_key_prefix: str) -> Sequence[UUID]:
    # PostgreSQL uses the index only for a prefix that is a value, not a column of a joined table.
    query = select(Address.account_id).join(Occupancy).where(func.starts_with(Occupancy.flat_key, flat_key_prefix))
    return (await session.scalars(query)).all()


async def notify_covered_accounts(session: AsyncSession, outage: Outage) -> None:
    account_ids = await list_covered_account_ids(session, outage.flat_key_prefix)
    await publish_to_accounts(session, account_ids, NetworkChangedEvent())
