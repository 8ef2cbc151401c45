import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.feature import DevContext
from dev.flats import Flat
from dev.payments.bank import Binding, Card
from dev.payments.cards import TEST_CARDS
from dev.payments.simulators import get_simulators, save_simulators
from kalitka.billing.periods import add_months, get_month
from kalitka.invoices.models import Invoice, Supplier, SupplierKind, UtilityAccount
from kalitka.payments.checkout import TRANSACTION_IDS
from kalitka.payments.models import CardBrand, Payment, PaymentItem, PaymentStatus, PostingState, SavedCard

CARD_MASK = "•••• 0004"
DUE_DAY = 25
REGISTRY_AGE = timedelta(days=7)


@dataclass(frozen=True)
class SampleInvoice:
    supplier_code: str
    supplier_name: str
    supplier_kind: SupplierKind
    amount: Decimal
    paid: Decimal


SAMPLE_INVOICES = [
    SampleInvoice("1001", "City Power", SupplierKind.ELECTRICITY, Decimal("1200.00"), Decimal(0)),
    SampleInvoice("1002", "District Heating", SupplierKind.HEATING, Decimal("2440.50"), Decimal("1000.00")),
    SampleInvoice("1003", "Waterworks", SupplierKind.WATER, Decimal("684.20"), Decimal("684.20")),
]


async def add_suppliers(session: AsyncSession) -> None:
    for sample in SAMPLE_INVOICES:
        await session.merge(Supplier(code=sample.supplier_code, name=sample.supplier_name, kind=sample.supplier_kind))
    await session.flush()


def build_posted_payment(flat: Flat, invoice: Invoice, amount: Decimal, paid_at: datetime) -> Payment:
    item = PaymentItem(
        invoice=invoice,
        utility_account_id=invoice.utility_account_id,
        amount=amount,
        transaction_id=secrets.choice(TRANSACTION_IDS),
        posting_state=PostingState.POSTED,
        pay_sent_at=paid_at,
        posted_at=paid_at,
    )
    return Payment(
        account_id=flat.account.id,
        user_id=flat.holder.id,
        items=[item],
        amount=amount,
        status=PaymentStatus.SUCCEEDED,
        card_mask=CARD_MASK,
        card_brand=CardBrand.MIR,
        bank_order_id=str(uuid4()),
        created_at=paid_at,
        confirmed_at=paid_at,
    )


async def add_invoices(session: AsyncSession, flat: Flat, now: datetime) -> None:
    """Add last month's invoices: one unpaid, one partly paid and one paid."""
    month = get_month(now.date())
    due_date = add_months(month, 1 if now.day >= DUE_DAY else 0).replace(day=DUE_DAY)
    for index, sample in enumerate(SAMPLE_INVOICES):
        number = f"{sample.supplier_code}{flat.logins.flat_number:0>6}"
        invoice = Invoice(
            utility_account=UtilityAccount(
                supplier_code=sample.supplier_code, number=number, account_id=flat.account.id
            ),
            period=f"{add_months(month, -1):%Y-%m}",
            amount=sample.amount,
            as_of=now - REGISTRY_AGE,
            due_date=due_date,
        )
        session.add(invoice)
        await session.flush()
        if sample.paid:
            session.add(build_posted_payment(flat, invoice, sample.paid, now - index * timedelta(days=2, minutes=97)))


async def seed_suppliers(session: AsyncSession, _context: DevContext) -> None:
    await add_suppliers(session)


async def seed_invoices(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    await add_invoices(session, flat, context.app.clock.now())


async def seed_saved_card(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    binding = Binding(client_id=str(flat.holder.id), card=Card.from_number(TEST_CARDS["mir"]))
    session.add(
        SavedCard(
            user_id=flat.holder.id,
            binding_id=get_simulators(context.environment).bank.bind_card(binding),
            card_mask=CARD_MASK,
            card_brand=CardBrand.MIR,
            last_used_at=context.app.clock.now(),
        )
    )
    save_simulators(context.environment)
