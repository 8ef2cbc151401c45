from datetime import time

from sqlalchemy.ext.asyncio import AsyncSession

from dev.feature import DevContext, DevFeature
from dev.flats import Flat
from dev.home_network.equipment import add_line, add_sockets
from dev.home_network.line_fault import watch_line_fault
from dev.home_network.router import control_router
from kalitka.internet.schedule import replace_rules
from kalitka.internet.schemas import ScheduleRequest, ScheduleRuleRequest

SAMPLE_RULES = [
    ScheduleRuleRequest(days=[5, 6], start=time(21), end=time(23)),
    ScheduleRuleRequest(days=[1, 2, 3, 4, 7], start=time(23, 30), end=time(7)),
    ScheduleRuleRequest(days=[3], start=time(14), end=time(16), enabled=False),
]


async def seed_equipment(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    add_line(session, flat)
    add_sockets(session, flat, context.app.clock.now())


async def seed_rules(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    await replace_rules(session, flat.account.id, ScheduleRequest(rules=SAMPLE_RULES), context.app.clock.now())


home_network_dev_feature = DevFeature(
    seed_flat=seed_equipment,
    seed_history=seed_rules,
    control_routers=[control_router],
    background_tasks=[watch_line_fault],
)
