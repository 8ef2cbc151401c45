from fastapi import APIRouter

from kalitka.auth.dependencies import CurrentResident
from kalitka.context import DbSession
from kalitka.invoices import service
from kalitka.invoices.schemas import InvoiceResponse

router = APIRouter(tags=["invoices"])


@router.get("/invoices")
async def list_invoices(resident: CurrentResident, session: DbSession) -> list[InvoiceResponse]:
    """List the current invoice of each of the account's utility accounts, by supplier name."""
    return await service.list_invoices(session, resident.account.id) if resident.account else []
