from datetime import timedelta

from fastapi import APIRouter

from kalitka.auth.dependencies import CurrentAccount, UnrestrictedAccount
from kalitka.billing import services
from kalitka.billing.periods import parse_month
from kalitka.billing.schemas import ChangeServiceRequest, EmailStatementRequest, ServiceResponse, StatementResponse
from kalitka.billing.statement import get_account_date, load_statement
from kalitka.billing.statement_mail import StatementPresenter
from kalitka.billing.statement_pages import RequestedStatementPage
from kalitka.billing.subscriptions import ServiceCode
from kalitka.context import Context, DbSession
from kalitka.errors import FeatureUnavailableError, ValidationFailedError
from kalitka.localization import RequestLanguage
from kalitka.rate_limits import enforce_rate_limit

HOURLY_EMAILS_PER_ACCOUNT = 12

router = APIRouter(tags=["billing"])


@router.get("/statement")
async def get_statement(account: CurrentAccount, page: RequestedStatementPage) -> StatementResponse:
    """Return the six months that end with the month in `cursor`, or with the current month."""
    return await page.load_page(account.id)


@router.post("/statement/email", status_code=204)
async def email_statement(
    body: EmailStatementRequest,
    account: CurrentAccount,
    session: DbSession,
    context: Context,
    language: RequestLanguage,
) -> None:
    """Send one month as a PDF, and answer once the mail relay has accepted it."""
    if context.gateways.mail is None:
        raise FeatureUnavailableError("KALITKA_SMTP_HOST is not set")
    now = context.clock.now()
    month = parse_month(body.month)
    today = await get_account_date(session, account.id, now)
    if month > today:
        raise ValidationFailedError(f"month={body.month} is in the future")
    statement = await load_statement(session, account.id, month, month_count=1)
    # Commits, so that no transaction stays open during the call to the relay.
    await enforce_rate_limit(
        session, f"statement-email:{account.id}", HOURLY_EMAILS_PER_ACCOUNT, timedelta(hours=1), now
    )
    presenter = StatementPresenter(statement.months[0], body.service, account.contract_no, today, language)
    await context.gateways.mail.send_mail(await presenter.build_mail(body.email))


@router.get("/services")
async def list_services(
    account: CurrentAccount, session: DbSession, context: Context, language: RequestLanguage
) -> list[ServiceResponse]:
    account_services = await services.list_services(session, account.id, context.clock.now())
    return [ServiceResponse.from_service(service, language) for service in account_services]


@router.put("/services/{service_id}")
async def change_service(
    service_id: ServiceCode,
    body: ChangeServiceRequest,
    account: UnrestrictedAccount,
    session: DbSession,
    context: Context,
    language: RequestLanguage,
) -> ServiceResponse:
    """Connect or disconnect. The service stays pending until a `billing_changed` event confirms it."""
    now = context.clock.now()
    await services.request_service_state(session, account.id, service_id, body.state, now, body.expected_monthly_fee)
    service = await services.get_service(session, account.id, service_id, now)
    await session.commit()
    return ServiceResponse.from_service(service, language)
