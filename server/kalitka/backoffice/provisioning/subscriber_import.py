"""`kalitka import subscribers`: one row for each address of a contract."""

import re
from collections import Counter
from collections.abc import AsyncIterator
from dataclasses import replace
from decimal import Decimal
from functools import lru_cache, partial
from typing import Annotated

from pydantic import Field, PlainValidator, ValidationInfo, field_validator
from sqlalchemy import sql
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import normalize_contract_no, normalize_phone
from kalitka.accounts.models import City
from kalitka.backoffice.imports.command import DryRunOption, EncodingOption, FileArgument, run_import_command
from kalitka.backoffice.imports.fields import DateCell, MoneyCell
from kalitka.backoffice.imports.job import ImportJob
from kalitka.backoffice.imports.table import read_raw_rows, read_table
from kalitka.backoffice.provisioning.accounts import (
    AccountDraft,
    SaveResult,
    get_start_time,
    list_internet_tariff_ids,
    save_accounts,
)
from kalitka.backoffice.provisioning.city_columns import BuildingRow, CityResolver
from kalitka.backoffice.provisioning.door_summary import (
    AllowUnlinkOption,
    record_door_changes,
    warn_about_contracts_without_door,
)
from kalitka.backoffice.provisioning.fields import AddressNumber, ContractNo, Name
from kalitka.backoffice.provisioning.locations import CACHE_SIZE, FlatLocation
from kalitka.backoffice.provisioning.schemas import MIN_START_DATE
from kalitka.billing.subscriptions import ServiceCode
from kalitka.clock import Clock, SystemClock
from kalitka.commands import load_settings
from kalitka.config import ApiSettings, DatabaseSettings, PhoneRegion
from kalitka.errors import AppError

BATCH_SIZE = 1000
# Autovacuum cannot see uncommitted rows. With the statistics and cached plans of the empty tables, PostgreSQL
# would scan whole tables for each batch.
ANALYZE_AFTER_BATCH_COUNTS = (2, 8, 32)
ANALYZE_STATEMENT = sql.text(
    "ANALYZE accounts, addresses, occupancies, intercoms, subscriptions, statement_lines, panel_flats"
)

SERVICE_CODES_BY_NAME = {code.value: code for code in ServiceCode} | {
    "интернет": ServiceCode.INTERNET,
    "тв": ServiceCode.TV,
    "телевидение": ServiceCode.TV,
    "домофон": ServiceCode.INTERCOM,
    "sockets": ServiceCode.SOCKET,
    "розетка": ServiceCode.SOCKET,
    "розетки": ServiceCode.SOCKET,
    "парковка": ServiceCode.PARKING,
}


class SubscriberImportSettings(DatabaseSettings):
    phone_regions: list[PhoneRegion] = Field(default=ApiSettings.model_fields["phone_regions"].default, min_length=1)


@lru_cache(CACHE_SIZE)
def parse_services(text: str) -> frozenset[ServiceCode]:
    names = re.findall(r"\w+", text.casefold().replace("-", ""))
    if not SERVICE_CODES_BY_NAME.keys() >= set(names):
        raise ValueError(f"expected any of {', '.join(ServiceCode)}, or - for none")
    return frozenset(SERVICE_CODES_BY_NAME[name] for name in names)


class SubscriberRow(BuildingRow):
    column_titles = {
        **BuildingRow.column_titles,
        "contract_no": ["contract", "contract number", "договор", "№ договора", "номер договора"],
        "holder_phone": ["phone", "телефон", "номер телефона", "мобильный телефон"],
        "holder_name": ["name", "ФИО", "имя", "абонент"],
        "flat": ["apartment", "квартира", "кв"],
        "start_date": ["дата договора", "дата начала", "дата подключения"],
        "services": ["услуги"],
        "internet_tariff": ["тариф интернета"],
        "opening_balance": ["balance", "баланс", "начальный баланс"],
    }

    contract_no: ContractNo
    holder_phone: str
    holder_name: Name | None = None
    flat: AddressNumber = ""
    start_date: Annotated[DateCell, Field(ge=MIN_START_DATE)] | None = None
    services: Annotated[frozenset[ServiceCode], PlainValidator(parse_services)]
    internet_tariff: str | None = None
    opening_balance: MoneyCell = Decimal(0)

    @field_validator("holder_phone")
    @classmethod
    def normalize_holder_phone(cls, text: str, info: ValidationInfo[dict[str, list[str]]]) -> str:
        regions = info.context["phone_regions"]
        try:
            return normalize_phone(text, regions)
        except AppError as error:
            raise ValueError(f"expected one phone number of regions={regions}") from error

    @field_validator("internet_tariff")
    @classmethod
    def require_known_tariff(cls, tariff_id: str, info: ValidationInfo[dict[str, list[str]]]) -> str:
        if tariff_id not in info.context["tariff_ids"]:
            raise ValueError(f"expected one of tariff_ids={info.context['tariff_ids']}")
        return tariff_id


def run_subscriber_import(
    file: FileArgument,
    dry_run: DryRunOption = False,
    allow_unlink: AllowUnlinkOption = False,
    encoding: EncodingOption = None,
) -> None:
    """Create and update contracts, with their addresses, services and opening balances, from a CSV file."""
    regions = load_settings(SubscriberImportSettings).phone_regions
    importer = partial(import_subscribers, phone_regions=regions, clock=SystemClock(), allow_unlink=allow_unlink)
    run_import_command("subscribers", importer, file, dry_run=dry_run, encoding=encoding)


async def import_subscribers(
    session: AsyncSession, job: ImportJob, *, phone_regions: list[str], clock: Clock, allow_unlink: bool = False
) -> None:
    context = {"phone_regions": phone_regions, "tariff_ids": await list_internet_tariff_ids(session)}
    batch_count = 0
    async for batch in read_draft_batches(job, context, CityResolver(session, job, clock)):
        # After an error, the rest of the file is read only to report further errors.
        if not job.errors:
            record_save_result(job, await save_accounts(session, batch, clock.now()), allow_unlink=allow_unlink)
            batch_count += 1
            if batch_count in ANALYZE_AFTER_BATCH_COUNTS:
                await session.execute(ANALYZE_STATEMENT)
    await warn_about_contracts_without_door(session, job)


async def read_draft_batches(
    job: ImportJob, context: dict[str, list[str]], cities: CityResolver
) -> AsyncIterator[list[AccountDraft]]:
    """Yield contracts as soon as their last rows are read, so that memory holds only one batch of them."""
    unread_row_counts = Counter(
        normalize_contract_no(values.get("contract_no", ""))
        for _, values in read_raw_rows(ImportJob(job.text), SubscriberRow)
    )
    drafts: dict[str, AccountDraft] = {}
    batch = []
    for row in read_table(job, SubscriberRow, context=context):
        city = await cities.find_city(row)
        if city is None:
            continue
        key, draft = normalize_contract_no(row.contract_no), build_draft(row, city)
        drafts[key] = merge_drafts(job, row, drafts[key], draft) if key in drafts else draft
        unread_row_counts[key] -= 1
        if unread_row_counts[key] == 0:
            batch.append(drafts.pop(key))
        if len(batch) == BATCH_SIZE:
            yield batch
            batch = []
    yield batch


def record_save_result(job: ImportJob, result: SaveResult, *, allow_unlink: bool) -> None:
    job.counts["contracts created"] += result.created_count
    job.counts["contracts updated"] += result.updated_count
    job.counts["contracts unchanged"] += result.unchanged_count
    job.counts["contracts skipped"] += len(result.skip_reasons)
    job.warnings += [f"skipped: {reason}" for reason in result.skip_reasons]
    job.warnings += [
        f"contract_no={contract_no!r} has a new holder_phone, which ends the previous holder's access"
        for contract_no in result.new_holder_contract_nos
    ]
    record_door_changes(job, result.doors, allow_unlink=allow_unlink)


def build_draft(row: SubscriberRow, city: City) -> AccountDraft:
    return AccountDraft(
        contract_no=row.contract_no,
        holder_phone=row.holder_phone,
        holder_name=row.holder_name,
        started_at=get_start_time(row.start_date, city),
        locations=(FlatLocation(city.id, row.street, row.building, row.flat),),
        services=row.services,
        internet_tariff_id=row.internet_tariff,
        opening_balance=row.opening_balance,
    )


def merge_drafts(job: ImportJob, row: SubscriberRow, first: AccountDraft, later: AccountDraft) -> AccountDraft:
    """Add the address and services of a contract's later row, whose other cells repeat the first or are empty."""
    first_values = {
        "holder_phone": first.holder_phone,
        "holder_name": first.holder_name,
        "start_date": first.started_at and first.started_at.date(),
        "internet_tariff": first.internet_tariff_id,
        "opening_balance": first.opening_balance,
    }
    for column, first_value in first_values.items():
        if (value := getattr(row, column)) and value != first_value:
            job.add_cell_error(
                row.row_number, column, value, f"differs from the first row of contract {first.contract_no}"
            )
    return replace(first, locations=(*first.locations, *later.locations), services=first.services | later.services)
