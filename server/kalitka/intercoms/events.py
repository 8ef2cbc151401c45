"""Lists the calls and door openings of a resident's doors."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import User
from kalitka.calls.models import Call
from kalitka.intercoms.models import IntercomEvent, IntercomEventType
from kalitka.intercoms.responses import IntercomPresenter
from kalitka.intercoms.schemas import EventFilter, IntercomEventResponse
from kalitka.pagination import PageRequest
from kalitka.schemas import Page

FILTER_CONDITIONS: dict[EventFilter, ColumnElement[bool]] = {
    EventFilter.ALL: true(),
    EventFilter.CALLS: IntercomEvent.call_id.is_not(None),
    EventFilter.MISSED: IntercomEvent.type == IntercomEventType.MISSED,
    EventFilter.OPENINGS: IntercomEvent.type.in_([IntercomEventType.OPENED, IntercomEventType.UNCONFIRMED]),
}


async def list_events(
    session: AsyncSession, presenters: Sequence[IntercomPresenter], page: PageRequest, *conditions: ColumnElement[bool]
) -> Page[IntercomEventResponse]:
    presenters_by_id = {presenter.intercom.id: presenter for presenter in presenters}
    query = (
        select(IntercomEvent, User.name, Call)
        .outerjoin(User, User.id == IntercomEvent.user_id)
        .outerjoin(Call, Call.id == IntercomEvent.call_id)
        .where(IntercomEvent.intercom_id.in_(presenters_by_id), *conditions)
    )
    rows = await session.execute(page.restrict_query(query, IntercomEvent.at, IntercomEvent.id))
    events = [
        presenters_by_id[event.intercom_id].build_event_response(event, user_name, call)
        for event, user_name, call in rows
    ]
    return page.build_page(events, lambda event: (event.at, event.id))
