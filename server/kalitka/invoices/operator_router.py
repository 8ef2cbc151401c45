import asyncio
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request

from kalitka.backoffice.imports.job import ImportJob, ImportSummary, run_importer
from kalitka.backoffice.imports.text import decode_text
from kalitka.backoffice.lookups import get_open_account
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError
from kalitka.invoices.importer import RegistryImporter
from kalitka.invoices.models import Supplier
from kalitka.invoices.registry import IDENTIFIER_PATTERN
from kalitka.invoices.schemas import LinkUtilityAccountRequest, RegistryUploadOptions
from kalitka.invoices.service import UPSERT_UTILITY_ACCOUNT
from kalitka.payments.events import PaymentsChangedEvent
from kalitka.realtime.publisher import publish_to_accounts

MAX_REGISTRY_BYTES = 32 * 1024**2
FILE_BODY = {"required": True, "content": {"application/octet-stream": {"schema": {"type": "string"}}}}

operator_router = APIRouter(tags=["operator"])


@operator_router.post("/invoices/import", openapi_extra={"requestBody": FILE_BODY})
async def import_registry(
    options: Annotated[RegistryUploadOptions, Query()], request: Request, session: DbSession, context: Context
) -> ImportSummary:
    """Load one supplier's debt registry, sent as the request body. Like `kalitka import invoices`."""
    text = await asyncio.to_thread(decode_text, await request.body(), options.encoding)
    summary = await run_importer(session, RegistryImporter(options, context.clock.now()), ImportJob(text))
    if not options.dry_run:
        await session.commit()
    return summary


@operator_router.put("/suppliers/{supplier_code}/accounts/{number:path}", status_code=204)
async def link_utility_account(
    supplier_code: Annotated[str, Path(pattern=IDENTIFIER_PATTERN)],
    number: Annotated[str, Path(pattern=IDENTIFIER_PATTERN)],
    body: LinkUtilityAccountRequest,
    session: DbSession,
) -> None:
    """Link a utility account to a contract, where its address in the registry matches none or several."""
    if await session.get(Supplier, supplier_code) is None:
        raise NotFoundError(f"supplier_code={supplier_code!r} not found")
    account = await get_open_account(session, body.contract_no)
    await session.execute(
        UPSERT_UTILITY_ACCOUNT.values(supplier_code=supplier_code, number=number, account_id=account.id)
    )
    await publish_to_accounts(session, [account.id], PaymentsChangedEvent())
    await session.commit()
