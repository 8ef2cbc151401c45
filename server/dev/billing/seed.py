from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.feature import DevContext
from dev.flats import ACTIVE_SERVICES, CITY_TIME_ZONE, Flat
from kalitka.billing.fees import build_fee_entry
from kalitka.billing.ledger import LedgerEntry, credit_top_up, post_entries
from kalitka.billing.models import Tariff
from kalitka.billing.periods import add_months, get_month
from kalitka.billing.subscriptions import ServiceCode

# In the order of the table's columns.
TARIFF_ROWS = [
    ("internet-100", ServiceCode.INTERNET, "Internet 100", "Интернет 100", Decimal(550), False),
    ("internet-500", ServiceCode.INTERNET, "Internet 500", "Интернет 500", Decimal(750), True),
    ("tv", ServiceCode.TV, "Home TV", "Домашнее ТВ", Decimal(200), True),
    ("intercom", ServiceCode.INTERCOM, "Smart intercom", "Умный домофон", Decimal(140), True),
    ("socket", ServiceCode.SOCKET, "Smart sockets", "Умные розетки", Decimal(90), True),
    ("parking", ServiceCode.PARKING, "Smart parking", "Умная парковка", Decimal(0), True),
]
CURRENT_TARIFF_IDS = [id_ for id_, code, *_, is_default in TARIFF_ROWS if is_default and code in ACTIVE_SERVICES]
# One item for each paid month, oldest first.
PAST_TARIFF_IDS = [
    *[["internet-100", "intercom"]] * 5,
    ["internet-500", "intercom"],
    ["internet-500", "intercom", "tv"],
    ["internet-500", "intercom", "tv", "socket"],
]
TOP_UP_DAY = 20
CARD_LABEL = "MIR •••• 0004"


async def add_tariffs(session: AsyncSession) -> None:
    await session.execute(insert(Tariff).values(TARIFF_ROWS).on_conflict_do_nothing())


def build_fee_entries(account_id: UUID, tariff_ids: list[str], month: date) -> list[LedgerEntry]:
    return [
        build_fee_entry(account_id, Tariff(id=tariff_id, code=code), fee, month)
        for tariff_id, code, _, _, fee, _ in TARIFF_ROWS
        if tariff_id in tariff_ids
    ]


async def add_statement(session: AsyncSession, account_id: UUID, now: datetime) -> None:
    """Post past months, each paid in full, and the unpaid fees of the current month."""
    current_month = get_month(now.astimezone(ZoneInfo(CITY_TIME_ZONE)).date())
    for month_offset, tariff_ids in enumerate(PAST_TARIFF_IDS, start=-len(PAST_TARIFF_IDS)):
        month = add_months(current_month, month_offset)
        charged_at = datetime.combine(month, time(), UTC)
        fees = build_fee_entries(account_id, tariff_ids, month)
        await post_entries(session, fees, charged_at)
        total = -sum((fee.amount for fee in fees), Decimal(0))
        await credit_top_up(session, account_id, total, str(month), CARD_LABEL, charged_at.replace(day=TOP_UP_DAY))
    # Posted as of tomorrow, so that the due date is in the future even when today is the due day.
    current_fees = build_fee_entries(account_id, CURRENT_TARIFF_IDS, current_month)
    await post_entries(session, current_fees, now + timedelta(days=1))


async def seed_tariffs(session: AsyncSession, _context: DevContext) -> None:
    await add_tariffs(session)


async def seed_statement(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    await add_statement(session, flat.account.id, context.app.clock.now())
