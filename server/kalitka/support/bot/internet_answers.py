from kalitka.billing.subscriptions import ServiceCode
from kalitka.internet.models import BlockReason, Line, LineState
from kalitka.internet.outages import find_account_outage
from kalitka.internet.state import InternetState, get_internet_state
from kalitka.support.bot.inquiry import Answer, Inquiry
from kalitka.support.bot.money_answers import get_top_up_link
from kalitka.support.chat.models import ChatLink


def explain_block(inquiry: Inquiry, state: InternetState) -> Answer:
    text = inquiry.translate_text(f"internet.{state.reason}", amount=inquiry.account.due_amount)
    if state.reason is BlockReason.NO_SERVICE:
        return Answer(text, ChatLink.SERVICES)
    if state.reason is BlockReason.DEBT:
        return Answer(text, get_top_up_link(inquiry))
    if state.reason is BlockReason.SCHEDULE and state.next_transition_at:
        text += " " + inquiry.translate_text("internet.schedule_end", time=state.next_transition_at)
    return Answer(text, ChatLink.INTERNET_SCHEDULE)


async def diagnose_internet(inquiry: Inquiry) -> Answer:
    state = await get_internet_state(inquiry.session, inquiry.account.id, inquiry.now)
    if state.blocked:
        return explain_block(inquiry, state)
    if outage := await find_account_outage(inquiry.session, inquiry.account.id):
        text = inquiry.translate_text("internet.outage", text=outage.text)
        if outage.eta_at and outage.eta_at > inquiry.now:
            text += "\n" + inquiry.translate_text("internet.outage_eta", time=outage.eta_at)
        return Answer(text, ChatLink.NETWORK_STATUS)
    line = await inquiry.session.get(Line, inquiry.account.id)
    key = "internet.line_down" if line and line.reported_state is LineState.DOWN else "internet.no_fault"
    return Answer(inquiry.translate_text(key), ChatLink.NETWORK_STATUS)


async def explain_schedule(inquiry: Inquiry) -> Answer:
    state = await get_internet_state(inquiry.session, inquiry.account.id, inquiry.now)
    if state.blocked:
        return explain_block(inquiry, state)
    text = inquiry.translate_text("internet.how_to_schedule")
    if state.next_transition_at:
        text += " " + inquiry.translate_text("internet.next_pause", time=state.next_transition_at)
    return Answer(text, ChatLink.INTERNET_SCHEDULE)


async def explain_wifi(inquiry: Inquiry) -> Answer:
    if await inquiry.has_service(ServiceCode.INTERNET):
        return Answer(inquiry.translate_text("internet.wifi"), ChatLink.CITY_WIFI)
    return Answer(inquiry.translate_text("internet.wifi_no_service"), ChatLink.SERVICES)
