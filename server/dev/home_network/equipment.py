"""Provisions a flat's line and sockets, for the development stack and for tests."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import LOOPBACK_ADDRESS
from dev.flats import Flat
from kalitka.internet.models import Line, RouterState
from kalitka.sockets.models import SmartSocket

# Name, power state, and time since the last change.
SAMPLE_SOCKETS = (
    ("Iron", True, timedelta(minutes=39)),
    ("Heater", True, timedelta(hours=2, minutes=14)),
    ("Kettle", False, timedelta(hours=9, minutes=32)),
)


def add_line(session: AsyncSession, flat: Flat) -> Line:
    line = Line(
        account_id=flat.account.id,
        radius_username=f"flat-{flat.logins.flat_number}",
        nas_address=LOOPBACK_ADDRESS,
        acs_device_id=f"202BC1-Router-{flat.logins.flat_number}",
        tier_mbps=500,
        router_state=RouterState.ONLINE,
    )
    session.add(line)
    return line


def add_sockets(session: AsyncSession, flat: Flat, now: datetime) -> list[SmartSocket]:
    sockets = [
        SmartSocket(
            account_id=flat.account.id,
            topic=f"flat-{flat.logins.flat_number}-socket-{number}",
            name=name,
            is_online=True,
            powered=powered,
            last_changed_at=now - age,
        )
        for number, (name, powered, age) in enumerate(SAMPLE_SOCKETS, start=1)
    ]
    session.add_all(sockets)
    return sockets
