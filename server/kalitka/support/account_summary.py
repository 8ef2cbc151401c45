"""What an agent sees beside a conversation."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.accounts.schemas import AccountResponse, AddressResponse
from kalitka.accounts.service import list_addresses
from kalitka.context import AppContext
from kalitka.internet.models import BlockReason
from kalitka.internet.outages import find_account_outage
from kalitka.internet.state import get_internet_state
from kalitka.invoices.service import list_unpaid_invoices
from kalitka.localization import Language
from kalitka.payments.models import PaymentStatus
from kalitka.payments.queries import find_last_payment
from kalitka.schemas import ApiModel, Money
from kalitka.support.orders.queries import list_open_orders
from kalitka.support.orders.responses import build_operator_response
from kalitka.support.orders.schemas import OperatorOrderResponse


class LastPaymentResponse(ApiModel):
    amount: Money
    status: PaymentStatus
    created_at: datetime


class AccountSummaryResponse(ApiModel):
    account: AccountResponse
    holder_name: str
    addresses: list[AddressResponse]
    block_reason: BlockReason
    outage_text: str | None
    unpaid_invoice_amount: Money
    last_payment: LastPaymentResponse | None
    open_orders: list[OperatorOrderResponse]


async def summarize_account(
    session: AsyncSession, context: AppContext, account_id: UUID, language: Language
) -> AccountSummaryResponse:
    account = await session.get_one(Account, account_id)
    outage = await find_account_outage(session, account_id)
    invoices = await list_unpaid_invoices(session, account_id)
    payment = await find_last_payment(session, account_id)
    return AccountSummaryResponse(
        account=AccountResponse.model_validate(account),
        holder_name=account.holder_name,
        addresses=[AddressResponse.from_address(address) for address in await list_addresses(session, [account_id])],
        block_reason=(await get_internet_state(session, account_id, context.clock.now())).reason,
        outage_text=outage.text if outage else None,
        unpaid_invoice_amount=sum((invoice.unpaid for invoice in invoices), Decimal(0)),
        last_payment=LastPaymentResponse.model_validate(payment) if payment else None,
        open_orders=[build_operator_response(order, language) for order in await list_open_orders(session, account_id)],
    )
