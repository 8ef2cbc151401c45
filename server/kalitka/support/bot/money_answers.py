from kalitka.invoices.service import list_unpaid_invoices
from kalitka.payments.queries import find_last_payment
from kalitka.support.bot.inquiry import Answer, Inquiry, format_bullet_list
from kalitka.support.chat.models import ChatLink


def get_top_up_link(inquiry: Inquiry) -> ChatLink:
    can_pay = inquiry.are_payments_enabled and not inquiry.membership.restricted_billing
    return ChatLink.TOP_UP if can_pay else ChatLink.STATEMENT


async def describe_balance(inquiry: Inquiry) -> Answer:
    account = inquiry.account
    if not account.due_amount:
        return Answer(inquiry.translate_text("money.balance", balance=account.balance), ChatLink.STATEMENT)
    if account.has_overdue_debt:
        key = "money.balance_overdue"
    else:
        key = "money.balance_due" if account.due_date else "money.balance_negative"
    text = inquiry.translate_text(key, balance=account.balance, amount=account.due_amount, date=account.due_date)
    return Answer(text, get_top_up_link(inquiry))


async def describe_unpaid_bills(inquiry: Inquiry) -> Answer:
    invoices = await list_unpaid_invoices(inquiry.session, inquiry.account.id)
    if not invoices:
        # "My bill" also means the provider's own fee.
        if inquiry.account.due_amount:
            return await describe_balance(inquiry)
        return Answer(inquiry.translate_text("money.no_bills"), ChatLink.BILLS)
    lines = format_bullet_list(f"{invoice.supplier}: {inquiry.format_value(invoice.unpaid)}" for invoice in invoices)
    sentences = [inquiry.translate_text("money.bills", total=sum(item.unpaid for item in invoices), lines=lines)]
    if inquiry.account.due_amount:
        sentences.append((await describe_balance(inquiry)).text)
    return Answer("\n\n".join(sentences), ChatLink.BILLS)


async def describe_last_payment(inquiry: Inquiry) -> Answer:
    payment = await find_last_payment(inquiry.session, inquiry.account.id)
    if payment is None:
        return Answer(inquiry.translate_text("money.no_payments"), ChatLink.STATEMENT)
    payment_date = payment.created_at.astimezone(inquiry.time_zone).date()
    text = inquiry.translate_text(f"money.payment_{payment.status}", amount=payment.amount, date=payment_date)
    return Answer(text, ChatLink.PAYMENT_HISTORY)


async def explain_paying(inquiry: Inquiry) -> Answer:
    if not inquiry.are_payments_enabled:
        return Answer(inquiry.translate_text("money.payments_unavailable"), ChatLink.STATEMENT)
    key = "money.restricted" if inquiry.membership.restricted_billing else "money.how_to_pay"
    return Answer(inquiry.translate_text(key), ChatLink.BILLS)


async def explain_services(inquiry: Inquiry) -> Answer:
    return Answer(inquiry.translate_text("money.services"), ChatLink.SERVICES)
