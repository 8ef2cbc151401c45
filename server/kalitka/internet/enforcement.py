"""Stores each account's current internet state, and queues the RADIUS Disconnect that applies it."""

from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Text, Uuid, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.database import matches_any
from kalitka.internet.events import InternetChangedEvent
from kalitka.internet.models import InternetControl, Line, PendingDisconnect
from kalitka.internet.state import InternetState, StateInputs, compute_internet_state, select_state_inputs
from kalitka.realtime.publisher import publish_to_accounts


async def lock_controls(session: AsyncSession, account_ids: Collection[UUID]) -> None:
    """Lock the accounts' controls until the transaction ends, creating those that do not exist."""
    await session.execute(
        insert(InternetControl)
        .from_select(
            ["account_id"], select(Account.id).where(matches_any(Account.id, account_ids)).order_by(Account.id)
        )
        .on_conflict_do_nothing()
    )
    await session.execute(
        select(InternetControl.account_id)
        .where(matches_any(InternetControl.account_id, account_ids))
        .order_by(InternetControl.account_id)
        .with_for_update()
    )


async def enforce_internet_state(
    session: AsyncSession, account_ids: Collection[UUID], now: datetime
) -> dict[UUID, InternetState]:
    """Recompute, enforce and return the state of `account_ids`.

    Call it in the transaction that changes their debt, services, addresses or contract. The caller commits.
    """
    await lock_controls(session, account_ids)
    # A separate statement, so that it sees whatever was committed while the locks were awaited.
    rows = await session.execute(
        select_state_inputs().where(matches_any(Account.id, account_ids)).execution_options(populate_existing=True)
    )
    states, changed_states, toggled_account_ids = {}, {}, []
    for row in rows:
        control = row.InternetControl
        enforced_state = InternetState(control.enforced_reason, control.override_until, control.next_transition_at)
        state = states[control.account_id] = compute_internet_state(StateInputs.from_row(row), now)
        if state != enforced_state:
            changed_states[control.account_id] = state
        if state.blocked != enforced_state.blocked:
            toggled_account_ids.append(control.account_id)
    if changed_states:
        await store_states(session, changed_states)
        await queue_disconnects(session, toggled_account_ids, now)
        await publish_to_accounts(session, changed_states, InternetChangedEvent())
    return states


async def store_states(session: AsyncSession, states: Mapping[UUID, InternetState]) -> None:
    """Write all rows with one statement, since thousands of blocks start in the same minute."""
    time_array = ARRAY(DateTime(timezone=True))
    rows = func.unnest(
        literal(list(states), ARRAY(Uuid)),
        literal([state.reason for state in states.values()], ARRAY(Text)),
        literal([state.override_until for state in states.values()], time_array),
        literal([state.next_transition_at for state in states.values()], time_array),
    )
    columns = rows.table_valued("account_id", "reason", "override_until", "next_transition_at").render_derived().c
    await session.execute(
        update(InternetControl)
        .where(InternetControl.account_id == columns.account_id)
        .values(
            enforced_reason=columns.reason,
            override_until=columns.override_until,
            next_transition_at=columns.next_transition_at,
        )
        .execution_options(synchronize_session=False)
    )


async def queue_disconnects(session: AsyncSession, account_ids: Collection[UUID], now: datetime) -> None:
    """Queue a Disconnect for each account that has a line, replacing one that is still queued."""
    requests = select(func.gen_random_uuid(), Line.account_id, literal(now)).where(
        matches_any(Line.account_id, account_ids)
    )
    await session.execute(
        insert(PendingDisconnect)
        .from_select(["id", "account_id", "due_at"], requests.order_by(Line.account_id))
        .on_conflict_do_update(
            index_elements=[PendingDisconnect.account_id],
            set_={"id": func.gen_random_uuid(), "due_at": now, "attempt_count": 0},
        )
    )
