"""The sample catalogue, the test agent and the sample flat's orders."""

import json
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import PROJECT_DIRECTORY
from dev.feature import DevContext, DevFeature
from dev.flats import Flat
from kalitka.localization import Language
from kalitka.staff.logins import create_staff_member
from kalitka.staff.models import StaffMember
from kalitka.support.orders.models import OrderIcon, OrderStatus, OrderType, ServiceOrder

AGENT_LOGIN_PATH = PROJECT_DIRECTORY / "dev" / "agent-login.json"
ORDER_TYPES = [
    ("router_setup", "Router set-up", "Настройка роутера", OrderIcon.ROUTER),
    ("intercom_repair", "Intercom repair", "Ремонт домофона", OrderIcon.INTERCOM),
    ("tv_setup", "TV set-up", "Настройка ТВ", OrderIcon.TV),
    ("plumber", "Plumber", "Сантехник", OrderIcon.PLUMBING),
    ("electrician", "Electrician", "Электрик", OrderIcon.ELECTRICAL),
    ("handyman", "Handyman", "Мастер на час", OrderIcon.TOOLS),
]
# Type, status, days from today to the visit, and comment.
SAMPLE_ORDERS = [
    ("electrician", OrderStatus.DONE, -26, "The hallway socket sparks."),
    ("router_setup", OrderStatus.SCHEDULED, 3, "Wi-Fi is weak in the bedroom."),
    ("plumber", OrderStatus.NEW, 6, "The kitchen tap drips."),
]
SAMPLE_LEAD_TIME = timedelta(days=7)


async def seed_catalogue_and_agent(session: AsyncSession, _context: DevContext) -> None:
    for position, (code, name_en, name_ru, icon) in enumerate(ORDER_TYPES):
        await session.merge(
            OrderType(code=code, name_en=name_en, name_ru=name_ru, icon=icon, position=position, is_active=True)
        )
    agent = json.loads(AGENT_LOGIN_PATH.read_text())
    if not await session.get(StaffMember, agent["login"]):
        await create_staff_member(session, agent["login"], agent["name"], agent["password"])


async def seed_orders(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    for type_code, status, day_offset, comment in SAMPLE_ORDERS:
        visit_at = context.app.clock.now() + timedelta(days=day_offset)
        order = ServiceOrder(
            account_id=flat.account.id,
            user_id=flat.holder.id,
            type_code=type_code,
            preferred_date=visit_at.date(),
            scheduled_date=None if status is OrderStatus.NEW else visit_at.date(),
            comment=comment,
            status=status,
            language=Language.ENGLISH,
            created_at=visit_at - SAMPLE_LEAD_TIME,
        )
        order.copy_address(flat.address)
        session.add(order)


support_dev_feature = DevFeature(seed_city=seed_catalogue_and_agent, seed_history=seed_orders)
