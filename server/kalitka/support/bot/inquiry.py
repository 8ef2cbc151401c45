"""What the functions that answer a resident take and return. They only read."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, City, Membership
from kalitka.auth.models import DeviceSession
from kalitka.billing.subscriptions import ServiceCode, has_service
from kalitka.documents.formatting import format_date, format_date_time, format_money
from kalitka.internet.models import Line
from kalitka.localization import Language
from kalitka.support.chat.models import ChatLink
from kalitka.support.wording import translate_text


@dataclass(frozen=True)
class Answer:
    text: str
    link: ChatLink | None = None
    link_subject_id: UUID | None = None


@dataclass(frozen=True)
class Inquiry:
    """Holds no gateways, so an answer cannot reach a door relay or the bank."""

    session: AsyncSession
    account: Account
    membership: Membership
    device: DeviceSession
    language: Language
    city: City | None
    line: Line | None
    now: datetime
    are_payments_enabled: bool
    is_schedule_enabled: bool
    is_network_status_enabled: bool

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.city.time_zone if self.city else "UTC")

    def translate_text(self, key: str, **values: object) -> str:
        return translate_text(key, self.language, **{name: self.format_value(value) for name, value in values.items()})

    def format_value(self, value: object) -> str:
        """Format amounts, dates and times as the app does. A time of today has no date."""
        if isinstance(value, Decimal):
            return format_money(value, self.language)
        if isinstance(value, datetime):
            local_time = value.astimezone(self.time_zone)
            is_today = local_time.date() == self.now.astimezone(self.time_zone).date()
            return f"{local_time:%H:%M}" if is_today else format_date_time(local_time, self.language)
        return format_date(value, self.language) if isinstance(value, date) else str(value)

    async def has_service(self, code: ServiceCode) -> bool:
        return bool(await self.session.scalar(select(has_service(self.account.id, code))))


def format_bullet_list(lines: Iterable[str]) -> str:
    return "\n".join(f"• {line}" for line in lines)
