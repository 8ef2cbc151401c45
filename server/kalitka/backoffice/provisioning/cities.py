from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Address, City
from kalitka.backoffice.lookups import load_cities_by_name, normalize_name
from kalitka.backoffice.provisioning.lock import acquire_provisioning_lock
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.internet.models import InternetControl


async def save_city(
    session: AsyncSession, name: str, time_zone: str, now: datetime, *, parking_enabled: bool | None = None
) -> City:
    """Create or update a city. `parking_enabled=None` keeps the stored value. The caller commits."""
    await acquire_provisioning_lock(session)
    city = (await load_cities_by_name(session)).get(normalize_name(name)) or City(name=name, time_zone=time_zone)
    session.add(city)
    if parking_enabled is not None:
        city.parking_enabled = parking_enabled
    if city.time_zone != time_zone:
        city.time_zone = time_zone
        await recompute_internet_schedules(session, city, now)
    await session.flush()
    return city


async def recompute_internet_schedules(session: AsyncSession, city: City, now: datetime) -> None:
    account_ids = await session.scalars(
        select(InternetControl.account_id)
        .join(Address, Address.account_id == InternetControl.account_id)
        .where(Address.city_id == city.id, InternetControl.next_transition_at.is_not(None))
    )
    await enforce_internet_state(session, set(account_ids), now)
