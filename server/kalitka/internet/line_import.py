"""`kalitka import lines`."""

import re
from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.imports.command import DryRunOption, EncodingOption, FileArgument, run_import_command
from kalitka.backoffice.imports.fields import parse_decimal
from kalitka.backoffice.imports.job import ImportJob
from kalitka.backoffice.imports.table import TableRow, read_table, split_into_batches
from kalitka.backoffice.lookups import find_open_account_ids
from kalitka.clock import SystemClock
from kalitka.internet.lines import LineFields, SpeedMbps, find_username_owners, save_lines

BATCH_SIZE = 2000
SPEED_UNIT_PATTERN = re.compile(r"\s*(mbps|mbit/s|мбит/с)$", re.IGNORECASE)
AMBIGUOUS_SPEED_PATTERN = re.compile(r"\d{1,3}[.,]\d{3}")


def parse_speed_mbps(text: str) -> Decimal:
    number_text = SPEED_UNIT_PATTERN.sub("", text)
    if AMBIGUOUS_SPEED_PATTERN.fullmatch(number_text):
        raise ValueError("the separator could mark thousands or decimals; write the speed without it")
    return parse_decimal(number_text)


class LineRow(TableRow, LineFields):
    column_titles = {
        "contract_no": ("contract", "contract number", "договор", "номер договора"),
        "radius_username": ("username", "login", "логин"),
        "nas_address": ("nas", "nas ip address", "адрес nas"),
        "acs_device_id": ("device id", "устройство"),
        "tier_mbps": ("speed", "speed tier", "скорость"),
    }

    contract_no: str
    tier_mbps: Annotated[SpeedMbps, BeforeValidator(parse_speed_mbps)]


async def import_lines(session: AsyncSession, job: ImportJob) -> None:
    imported_account_ids: set[UUID] = set()
    for rows in split_into_batches(read_table(job, LineRow), BATCH_SIZE):
        rows_by_account_id = await match_rows_to_accounts(session, job, rows, imported_account_ids)
        saved_count = await save_lines(session, rows_by_account_id, SystemClock().now())
        job.counts["lines saved"] += saved_count
        job.counts["lines unchanged"] += len(rows_by_account_id) - saved_count


async def match_rows_to_accounts(
    session: AsyncSession, job: ImportJob, rows: Sequence[LineRow], imported_account_ids: set[UUID]
) -> dict[UUID, LineRow]:
    """Return the rows that conflict with no other line, adding their accounts to `imported_account_ids`."""
    account_ids = await find_open_account_ids(session, [row.contract_no for row in rows])
    username_owners = await find_username_owners(session, [row.radius_username for row in rows])
    rows_by_account_id = {}
    for row in rows:
        account_id = account_ids.get(row.contract_no)
        if account_id is None:
            job.add_cell_error(row.row_number, "contract_no", row.contract_no, "no open contract has this number")
        elif account_id in imported_account_ids:
            job.add_cell_error(row.row_number, "contract_no", row.contract_no, "an earlier row has this contract")
        elif username_owners.setdefault(row.radius_username, account_id) != account_id:
            job.add_cell_error(row.row_number, "radius_username", row.radius_username, "belongs to another contract")
        else:
            imported_account_ids.add(account_id)
            rows_by_account_id[account_id] = row
    return rows_by_account_id


def run_line_import(path: FileArgument, dry_run: DryRunOption = False, encoding: EncodingOption = None) -> None:
    """Create or update lines from a table of contract_no, radius_username, nas_address, acs_device_id, tier_mbps."""
    run_import_command("lines", import_lines, path, dry_run=dry_run, encoding=encoding)
