from kalitka.billing.subscriptions import ServiceCode
from kalitka.city.models import WifiNetwork
from kalitka.internet.models import BlockReason
from kalitka.internet.network_status import diagnose_network
from kalitka.internet.outages import find_account_outage
from kalitka.internet.schemas import NetworkDiagnosis
from kalitka.internet.state import InternetState, get_internet_state
from kalitka.support.bot.inquiry import Answer, Inquiry
from kalitka.support.bot.money_answers import get_top_up_link
from kalitka.support.chat.models import ChatLink

FAULT_DIAGNOSES = (NetworkDiagnosis.LINE_DOWN, NetworkDiagnosis.ROUTER_OFFLINE)


def get_network_status_link(inquiry: Inquiry) -> ChatLink | None:
    return ChatLink.NETWORK_STATUS if inquiry.is_network_status_enabled else None


def explain_block(inquiry: Inquiry, state: InternetState) -> Answer:
    text = inquiry.translate_text(f"internet.{state.reason}", amount=inquiry.account.due_amount)
    if state.reason is BlockReason.NO_SERVICE:
        return Answer(text, ChatLink.SERVICES)
    if state.reason is BlockReason.DEBT:
        return Answer(text, get_top_up_link(inquiry))
    if inquiry.is_schedule_enabled:
        direction_key = "internet.ask_holder" if inquiry.membership.restricted_billing else "internet.turn_on"
        text += " " + inquiry.translate_text(direction_key)
    if state.reason is BlockReason.SCHEDULE and state.next_transition_at:
        text += " " + inquiry.translate_text("internet.schedule_end", time=state.next_transition_at)
    return Answer(text, ChatLink.INTERNET_SCHEDULE if inquiry.is_schedule_enabled else None)


async def diagnose_internet(inquiry: Inquiry) -> Answer:
    state = await get_internet_state(inquiry.session, inquiry.account.id, inquiry.now)
    if state.blocked:
        return explain_block(inquiry, state)
    if outage := await find_account_outage(inquiry.session, inquiry.account.id):
        text = inquiry.translate_text("internet.outage", text=outage.text)
        if outage.eta_at and outage.eta_at > inquiry.now:
            text += "\n" + inquiry.translate_text("internet.outage_eta", time=outage.eta_at)
        return Answer(text, get_network_status_link(inquiry))
    if not (inquiry.line and inquiry.is_network_status_enabled):
        return Answer(inquiry.translate_text("internet.no_diagnosis"))
    diagnosis = diagnose_network(inquiry.line, has_outage=False, is_blocked=False)
    key = f"internet.{diagnosis}" if diagnosis in FAULT_DIAGNOSES else "internet.no_fault"
    return Answer(inquiry.translate_text(key), ChatLink.NETWORK_STATUS)


async def explain_schedule(inquiry: Inquiry) -> Answer:
    state = await get_internet_state(inquiry.session, inquiry.account.id, inquiry.now)
    if state.blocked:
        return explain_block(inquiry, state)
    if not inquiry.is_schedule_enabled:
        return Answer(inquiry.translate_text("internet.no_schedule"))
    text = inquiry.translate_text("internet.how_to_schedule")
    if state.next_transition_at:
        text += " " + inquiry.translate_text("internet.next_pause", time=state.next_transition_at)
    return Answer(text, ChatLink.INTERNET_SCHEDULE)


async def explain_wifi(inquiry: Inquiry) -> Answer:
    if not await inquiry.has_service(ServiceCode.INTERNET):
        return Answer(inquiry.translate_text("internet.wifi_no_service"), ChatLink.SERVICES)
    network = await inquiry.session.get(WifiNetwork, inquiry.city.id) if inquiry.city else None
    if network is None:
        return Answer(inquiry.translate_text("internet.no_city_wifi"), get_network_status_link(inquiry))
    # The password stays out of the chat, whose history the phone caches unencrypted.
    return Answer(inquiry.translate_text("internet.wifi", ssid=network.ssid), ChatLink.CITY_WIFI)
