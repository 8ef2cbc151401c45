from sqlalchemy import select

from kalitka.context import AppContext
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.internet.models import InternetControl

TRANSITION_BATCH_SIZE = 1000


async def apply_schedule_transitions(context: AppContext) -> None:
    """Enforce the present state of each account whose transition is due, however long ago it was."""
    while True:
        now = context.clock.now()
        async with context.create_session.begin() as session:
            due_query = select(InternetControl.account_id).where(InternetControl.next_transition_at <= now)
            account_ids = (await session.scalars(due_query.limit(TRANSITION_BATCH_SIZE))).all()
            if not account_ids:
                return
            await enforce_internet_state(session, account_ids, now)
