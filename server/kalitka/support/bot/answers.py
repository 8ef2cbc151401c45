"""Answers an intent from the state of the resident's selected account."""

from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.service import list_addresses
from kalitka.auth.sessions import Resident
from kalitka.context import AppContext
from kalitka.internet.models import Line
from kalitka.localization import Language
from kalitka.support.bot import home_answers, intercom_answers, internet_answers, money_answers
from kalitka.support.bot.classifier import Intent
from kalitka.support.bot.inquiry import Answer, Inquiry
from kalitka.support.chat.models import ChatLink
from kalitka.support.wording import translate_text

SMALL_TALK_INTENTS = (Intent.GREETING, Intent.THANKS)
ANSWER_FUNCTIONS: dict[Intent, Callable[[Inquiry], Awaitable[Answer]]] = {
    Intent.BALANCE: money_answers.describe_balance,
    Intent.UNPAID_BILLS: money_answers.describe_unpaid_bills,
    Intent.LAST_PAYMENT: money_answers.describe_last_payment,
    Intent.MAKE_PAYMENT: money_answers.explain_paying,
    Intent.SERVICES: money_answers.explain_services,
    Intent.INTERNET_DOWN: internet_answers.diagnose_internet,
    Intent.INTERNET_SCHEDULE: internet_answers.explain_schedule,
    Intent.WIFI: internet_answers.explain_wifi,
    Intent.INTERCOM_NOT_RINGING: intercom_answers.diagnose_calls,
    Intent.OPEN_DOOR: intercom_answers.explain_opening,
    Intent.ARCHIVE: intercom_answers.describe_archive,
    Intent.HOUSEHOLD: home_answers.describe_household,
    Intent.ORDER_STATUS: home_answers.describe_orders,
    Intent.NEW_ORDER: home_answers.explain_ordering,
}


async def compose_answer(
    session: AsyncSession, context: AppContext, resident: Resident, language: Language, intent: Intent
) -> Answer:
    if intent in SMALL_TALK_INTENTS:
        return Answer(translate_text(f"general.{intent}", language))
    if resident.account is None or resident.membership is None:
        return Answer(translate_text("general.no_contract", language), ChatLink.ADD_CONTRACT)
    addresses = await list_addresses(session, [resident.account.id])
    line = await session.get(Line, resident.account.id)
    home_network = context.gateways.home_network
    inquiry = Inquiry(
        session=session,
        account=resident.account,
        membership=resident.membership,
        device=resident.device,
        language=language,
        city=addresses[0].city if addresses else None,
        line=line,
        now=context.clock.now(),
        are_payments_enabled=context.gateways.payments is not None,
        is_schedule_enabled=line is not None and home_network.radius is not None,
        is_network_status_enabled=line is not None and home_network.acs is not None,
    )
    return await ANSWER_FUNCTIONS[intent](inquiry)
