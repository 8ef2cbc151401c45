from datetime import datetime

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.schemas import AccountResponse
from kalitka.backoffice.lookups import get_open_account
from kalitka.billing import services, tariffs
from kalitka.billing.ledger import LedgerEntry, post_entries
from kalitka.billing.models import LineType, StatementLine, Tariff
from kalitka.billing.schemas import (
    AdjustmentRequest,
    AssignServiceRequest,
    ExternalPaymentRequest,
    ServiceResponse,
    StatementResponse,
    TariffId,
    TariffRequest,
    TariffResponse,
)
from kalitka.billing.statement_pages import RequestedStatementPage
from kalitka.billing.subscriptions import ServiceCode
from kalitka.context import Context, DbSession
from kalitka.errors import ValidationFailedError
from kalitka.localization import RequestLanguage

operator_router = APIRouter(tags=["operator"])


@operator_router.get("/tariffs")
async def list_tariffs(session: DbSession) -> list[TariffResponse]:
    all_tariffs = await session.scalars(select(Tariff).order_by(Tariff.code, Tariff.id))
    return [TariffResponse.model_validate(tariff) for tariff in all_tariffs]


@operator_router.put("/tariffs/{tariff_id}")
async def save_tariff(tariff_id: TariffId, body: TariffRequest, session: DbSession) -> TariffResponse:
    """Create or replace a tariff. A new fee applies from each account's next charge."""
    tariff = Tariff(id=tariff_id, **dict(body))
    await tariffs.save_tariff(session, tariff)
    await session.commit()
    return TariffResponse.model_validate(tariff)


@operator_router.get("/accounts/{contract_no}/services")
async def list_account_services(
    contract_no: str, session: DbSession, context: Context, language: RequestLanguage
) -> list[ServiceResponse]:
    account = await get_open_account(session, contract_no)
    account_services = await services.list_services(session, account.id, context.clock.now())
    return [ServiceResponse.from_service(service, language) for service in account_services]


@operator_router.put("/accounts/{contract_no}/services/{code}", status_code=204)
async def assign_account_service(
    contract_no: str, code: ServiceCode, body: AssignServiceRequest, session: DbSession, context: Context
) -> None:
    """Connect or disconnect a service as a resident would, and optionally assign its tariff."""
    account = await get_open_account(session, contract_no)
    now = context.clock.now()
    if body.tariff_id:
        await services.assign_tariff(session, account.id, code, body.tariff_id, now)
    await services.request_service_state(session, account.id, code, body.state, now)
    await session.commit()


@operator_router.get("/accounts/{contract_no}/statement")
async def get_account_statement(
    contract_no: str, session: DbSession, page: RequestedStatementPage
) -> StatementResponse:
    account = await get_open_account(session, contract_no)
    return await page.load_page(account.id)


@operator_router.post("/accounts/{contract_no}/payments")
async def record_external_payment(
    contract_no: str, body: ExternalPaymentRequest, session: DbSession, context: Context
) -> AccountResponse:
    """Credit a payment that was made outside the app, lifting a debt block that it pays off."""
    return await post_operator_line(session, contract_no, LineType.EXTERNAL_PAYMENT, body, context.clock.now())


@operator_router.post("/accounts/{contract_no}/adjustments")
async def record_adjustment(
    contract_no: str, body: AdjustmentRequest, session: DbSession, context: Context
) -> AccountResponse:
    """Post a one-off charge or credit, which is also how a wrong line is corrected."""
    return await post_operator_line(session, contract_no, LineType.ADJUSTMENT, body, context.clock.now())


async def post_operator_line(
    session: AsyncSession, contract_no: str, line_type: LineType, body: AdjustmentRequest, now: datetime
) -> AccountResponse:
    account = await get_open_account(session, contract_no)
    await post_entries(session, [LedgerEntry(account.id, line_type, body.external_id, body.amount, body.note)], now)
    line = await session.get(StatementLine, (account.id, line_type, body.external_id))
    if line and line.amount != body.amount:
        raise ValidationFailedError(f"external_id={body.external_id!r} is already posted with amount={line.amount}")
    await session.refresh(account)
    await session.commit()
    return AccountResponse.model_validate(account)
