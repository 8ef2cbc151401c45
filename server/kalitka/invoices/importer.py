"""Stores a registry's balances as the current invoices of one supplier."""

import asyncio
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.backoffice.imports.job import ImportJob, InvalidFileError
from kalitka.backoffice.imports.table import split_into_batches
from kalitka.database import acquire_transaction_lock
from kalitka.invoices.matching import AccountIndex, load_account_index
from kalitka.invoices.models import Invoice, Supplier, SupplierKind, UtilityAccount
from kalitka.invoices.registry import RegistryRow, parse_registry
from kalitka.invoices.schemas import RegistryOptions
from kalitka.invoices.service import IS_TRANSFERRED, UPSERT_UTILITY_ACCOUNT
from kalitka.payments.events import PaymentsChangedEvent
from kalitka.payments.models import PaymentItem
from kalitka.realtime.publisher import publish_to_accounts

BATCH_SIZE = 1000
MAX_WARNING_COUNT = 50
# Some suppliers bill a month ahead.
MAX_PERIOD_LEAD = timedelta(days=31)

NEW_INVOICE = insert(Invoice).excluded
UPSERT_INVOICE = insert(Invoice).on_conflict_do_update(
    index_elements=[Invoice.utility_account_id, Invoice.period],
    set_={
        "amount": NEW_INVOICE.amount,
        "as_of": NEW_INVOICE.as_of,
        "due_date": func.coalesce(NEW_INVOICE.due_date, Invoice.due_date),
    },
)


class Link(NamedTuple):
    """A utility account, with the period and cut-off time of its current invoice."""

    utility_account_id: UUID
    account_id: UUID
    is_contract_open: bool = True
    period: str | None = None
    as_of: datetime | None = None


@dataclass(frozen=True)
class RegistryImporter:
    options: RegistryOptions
    now: datetime

    async def __call__(self, session: AsyncSession, job: ImportJob) -> None:
        self._validate_dates()
        # In a thread, because the operator API shares its event loop with door requests.
        registry = await asyncio.to_thread(parse_registry, job, self.options.columns)
        supplier_code = await self._save_supplier(session, registry.supplier_code)
        links = await load_links(session, supplier_code)
        reject_lost_leading_zeros(job, registry.rows, links)
        account_index = await load_account_index(session)

        for batch_index, rows in enumerate(split_into_batches(registry.rows, BATCH_SIZE)):
            job.report_progress(batch_index * BATCH_SIZE / len(registry.rows))
            await link_rows(session, job, supplier_code, rows, links, account_index)
            await self._save_invoices(session, job, [(row, links[row.account]) for row in rows if row.account in links])
        await warn_about_uncertain_transfers(session, job, supplier_code, self.options.as_of)

    def _validate_dates(self) -> None:
        period, as_of = self.options.period, self.options.as_of
        if as_of > self.now:
            raise InvalidFileError(f"as_of={as_of} is in the future, which would hide later payments")
        # A mistyped period would block later imports, and a mistyped as_of would subtract old payments again.
        if period > (as_of + MAX_PERIOD_LEAD).date().isoformat():
            raise InvalidFileError(f"period={period} starts over {MAX_PERIOD_LEAD.days} days after as_of={as_of}")

    async def _save_supplier(self, session: AsyncSession, file_code: str | None) -> str:
        options = self.options
        code = options.supplier or file_code
        if not code:
            raise InvalidFileError("file has no #SERVICE line; give the supplier's code with the supplier option")
        if file_code and file_code != code:
            raise InvalidFileError(f"file has #SERVICE {file_code!r} but supplier={code!r}")
        await acquire_transaction_lock(session, f"import-invoices:{code}")
        supplier = await session.get(Supplier, code) or Supplier(code=code, kind=SupplierKind.OTHER)
        supplier.name = options.supplier_name or supplier.name
        supplier.kind = options.supplier_kind or supplier.kind
        if not supplier.name:
            raise InvalidFileError(f"supplier={code!r} is new; give its name with the supplier name option")
        session.add(supplier)
        await session.flush()
        return code

    def _is_outdated(self, link: Link) -> bool:
        return link.period is not None and (self.options.period, self.options.as_of) < (link.period, link.as_of)

    async def _save_invoices(
        self, session: AsyncSession, job: ImportJob, linked_rows: Sequence[tuple[RegistryRow, Link]]
    ) -> None:
        period = self.options.period
        shared_values = {"period": period, "as_of": self.options.as_of, "due_date": self.options.due_date}
        values, account_ids = [], set()
        for row, link in linked_rows:
            if self._is_outdated(link):
                job.counts["rows older than the current invoice"] += 1
                continue
            job.counts["invoices updated" if link.period == period else "invoices created"] += 1
            values.append({"utility_account_id": link.utility_account_id, "amount": row.amount, **shared_values})
            account_ids.add(link.account_id)
        if not values:
            return
        await session.execute(
            update(Invoice)
            .where(Invoice.utility_account_id.in_([value["utility_account_id"] for value in values]))
            .where(Invoice.is_current, Invoice.period != period)
            .values(is_current=False),
            execution_options={"synchronize_session": False},
        )
        await session.execute(UPSERT_INVOICE, values)
        await publish_to_accounts(session, account_ids, PaymentsChangedEvent())


async def load_links(session: AsyncSession, supplier_code: str) -> dict[str, Link]:
    """Return the supplier's links by utility account number."""
    result = await session.stream(
        select(
            UtilityAccount.number,
            UtilityAccount.id,
            Account.id,
            Account.closed_at.is_(None),
            Invoice.period,
            Invoice.as_of,
        )
        .join_from(UtilityAccount, Account)
        .outerjoin(Invoice, (Invoice.utility_account_id == UtilityAccount.id) & Invoice.is_current)
        .where(UtilityAccount.supplier_code == supplier_code)
        .execution_options(yield_per=BATCH_SIZE)
    )
    return {row[0]: Link(*row[1:]) async for rows in result.partitions() for row in rows}


def reject_lost_leading_zeros(job: ImportJob, rows: Sequence[RegistryRow], known_numbers: Collection[str]) -> None:
    """A spreadsheet turns 00123 into 123, which would become a second account with the same debt."""
    absent_numbers = set(known_numbers) - {row.account for row in rows}
    absent_by_stripped_number = {number.lstrip("0"): number for number in absent_numbers}
    for row in rows:
        if row.account not in known_numbers and (number := absent_by_stripped_number.get(row.account.lstrip("0"))):
            job.add_cell_error(row.row_number, "account", row.account, f"differs from {number} only by leading zeros")
    job.raise_errors()


async def link_rows(
    session: AsyncSession,
    job: ImportJob,
    supplier_code: str,
    rows: Sequence[RegistryRow],
    links: dict[str, Link],
    account_index: AccountIndex,
) -> None:
    """Link each row that is new, or whose contract has closed, to its one open contract, and add it to `links`."""
    values = []
    for row in rows:
        link = links.get(row.account)
        if link and link.is_contract_open:
            continue
        match list(account_index.find_account_ids(row)):
            case []:
                job.counts["rows without a subscriber"] += 1
            case [account_id]:
                link = link._replace(account_id=account_id) if link else Link(uuid4(), account_id)
                links[row.account] = link
                key_values = {"id": link.utility_account_id, "supplier_code": supplier_code, "number": row.account}
                values.append({**key_values, "account_id": account_id})
            case _:
                job.counts["rows with several contracts"] += 1
                if len(job.warnings) < MAX_WARNING_COUNT:
                    job.warnings.append(f"row {row.row_number}: account {row.account} matches several contracts")
    if values:
        job.counts["utility accounts linked"] += len(values)
        await session.execute(UPSERT_UTILITY_ACCOUNT, values)


async def warn_about_uncertain_transfers(
    session: AsyncSession, job: ImportJob, supplier_code: str, as_of: datetime
) -> None:
    """Only the supplier knows whether its file includes a transfer that was sent but unconfirmed at `as_of`."""
    rows = await session.execute(
        select(UtilityAccount.number, PaymentItem.transaction_id)
        .join(PaymentItem, PaymentItem.utility_account_id == UtilityAccount.id)
        .where(
            UtilityAccount.supplier_code == supplier_code,
            IS_TRANSFERRED,
            PaymentItem.pay_sent_at <= as_of,
            PaymentItem.posted_at.is_(None) | (PaymentItem.posted_at > as_of),
            PaymentItem.refunded_amount < PaymentItem.amount,
        )
        .limit(MAX_WARNING_COUNT)
    )
    job.warnings += [
        f"account {number}: transaction_id={transaction_id} was unconfirmed at as_of and is subtracted; "
        "if the file already includes it, import a newer file"
        for number, transaction_id in rows
    ]
