"""A confirmed payment's receipt, as a PDF and by email."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from kalitka.accounts.models import User
from kalitka.accounts.service import list_addresses
from kalitka.billing.periods import parse_month
from kalitka.context import AppContext
from kalitka.documents.formatting import format_date_time, format_money, format_month
from kalitka.documents.pdf import Document, DocumentRow, DocumentSection, render_pdf
from kalitka.errors import FeatureUnavailableError, NotFoundError
from kalitka.gateways.mail import Mail, MailRecipientRefusedError, PdfAttachment
from kalitka.localization import Language
from kalitka.payments.models import Payment, PaymentItem
from kalitka.payments.queries import get_payment, lock_payment

EMAIL_RETRY_PERIOD = timedelta(days=3)


@dataclass(frozen=True)
class ReceiptTexts:
    title: str
    top_up: str
    utility_account: str
    total: str
    refunds: str
    details: str
    card: str
    contract: str
    bank_order: str


TEXTS = {
    Language.ENGLISH: ReceiptTexts(
        title="Receipt № {receipt_no}",
        top_up="Balance top-up",
        utility_account="account",
        total="Total paid",
        refunds="Returned to the card",
        details="Details",
        card="Card",
        contract="Contract",
        bank_order="Bank order",
    ),
    Language.RUSSIAN: ReceiptTexts(
        title="Квитанция № {receipt_no}",
        top_up="Пополнение баланса",
        utility_account="лицевой счёт",
        total="Итого оплачено",
        refunds="Возвращено на карту",
        details="Сведения о платеже",
        card="Карта",
        contract="Договор",
        bank_order="Заказ в банке",
    ),
}


def describe_item(item: PaymentItem, language: Language) -> tuple[str, str | None]:
    """Return the label and the caption of an item's row."""
    if item.invoice is None:
        return TEXTS[language].top_up, None
    utility_account = item.invoice.utility_account
    month = format_month(parse_month(item.invoice.period), language)
    return utility_account.supplier.name, f"{month}, {TEXTS[language].utility_account} {utility_account.number}"


def build_item_sections(payment: Payment, language: Language) -> list[DocumentSection]:
    paid_rows, refunded_rows = [], []
    for item in payment.items:
        label, caption = describe_item(item, language)
        paid_rows.append(DocumentRow(label, format_money(item.amount, language), caption))
        if item.refunded_amount:
            refunded_rows.append(DocumentRow(label, format_money(item.refunded_amount, language), caption))
    total_row = DocumentRow(TEXTS[language].total, format_money(payment.amount, language), is_total=True)
    sections = [DocumentSection([*paid_rows, total_row]), DocumentSection(refunded_rows, TEXTS[language].refunds)]
    return [section for section in sections if section.rows]


async def build_receipt(context: AppContext, payment: Payment, language: Language) -> Document:
    if payment.confirmed_at is None:
        raise NotFoundError(f"payment_id={payment.id} has status={payment.status} and no receipt")
    async with context.create_session() as session:
        addresses = await list_addresses(session, [payment.account_id])
    texts = TEXTS[language]
    local_time = payment.confirmed_at.astimezone(ZoneInfo(addresses[0].city.time_zone if addresses else "UTC"))
    detail_rows = [
        DocumentRow(texts.card, payment.card_label, f"{texts.bank_order} {payment.bank_order_id}"),
        DocumentRow(texts.contract, payment.account.contract_no),
    ]
    return Document(
        title=texts.title.format(receipt_no=payment.receipt_no),
        subtitle=format_date_time(local_time, language),
        sections=[*build_item_sections(payment, language), DocumentSection(detail_rows, texts.details)],
    )


def get_receipt_file_name(payment: Payment) -> str:
    return f"receipt-{payment.receipt_no}.pdf"


def format_as_text(document: Document) -> str:
    lines = [document.title, document.subtitle]
    for section in document.sections:
        lines += ["", section.heading] if section.heading else [""]
        lines += [f"{row.label}: {row.value}" for row in section.rows]
    return "\n".join(lines)


async def email_receipt(context: AppContext, payment: Payment, recipient: str, language: Language) -> None:
    if context.gateways.mail is None:
        raise FeatureUnavailableError("KALITKA_SMTP_HOST is not set")
    receipt = await build_receipt(context, payment, language)
    attachment = PdfAttachment(get_receipt_file_name(payment), await render_pdf(receipt))
    await context.gateways.mail.send_mail(Mail(recipient, receipt.title, format_as_text(receipt), [attachment]))


async def email_receipt_to_payer(context: AppContext, payment_id: UUID) -> None:
    async with context.create_session() as session:
        payment = await get_payment(session, payment_id)
        payer = await session.get(User, payment.user_id) if payment.user_id else None
    is_recent = payment.confirmed_at is not None and context.clock.now() < payment.confirmed_at + EMAIL_RETRY_PERIOD
    if is_recent and payer and payer.email and context.gateways.mail:
        with suppress(MailRecipientRefusedError):
            await email_receipt(context, payment, payer.email, payment.language)
    async with context.create_session.begin() as session:
        (await lock_payment(session, payment_id)).receipt_email_due_at = None
