"""Parses a settlement system's debt registry."""

import re
from dataclasses import dataclass
from decimal import Decimal

from pydantic import field_validator

from kalitka.backoffice.imports.fields import MoneyCell, parse_money
from kalitka.backoffice.imports.job import ImportJob, InvalidFileError
from kalitka.backoffice.imports.table import TableRow, read_table

DEFAULT_COLUMNS = "name,address,account,amount"
# Given in place of the column list for a file that names its columns in a header row.
HEADER_COLUMNS = "header"
# No comma: it separates the parts of an address, and often the kopecks.
DELIMITERS = (";", "|", "\t")
# A spreadsheet may quote a directive and pad its line with delimiters.
DIRECTIVE_PATTERN = re.compile(r'\s*"?#\s*(FILESUM|SERVICE)\b[\s;|="]*([^;|\t"]*)', re.IGNORECASE)
IDENTIFIER_PATTERN = r"^[\w/-]{1,50}$"


class RegistryRow(TableRow):
    column_titles = {
        "account": ["account number", "лицевой счёт", "лс"],
        "amount": ["balance", "debt", "сумма", "задолженность", "сальдо"],
        "address": ["адрес"],
        "contract": ["contract no", "договор"],
    }

    account: str
    amount: MoneyCell
    address: str = ""
    contract: str = ""

    @field_validator("account")
    @classmethod
    def validate_account_number(cls, text: str) -> str:
        number = text.replace(" ", "")
        if not re.fullmatch(IDENTIFIER_PATTERN, number):
            raise ValueError("expected up to 50 letters, digits, '-' or '/'; format a spreadsheet's column as text")
        return number


@dataclass(frozen=True)
class Registry:
    supplier_code: str | None
    rows: list[RegistryRow]


def parse_registry(job: ImportJob, columns: str) -> Registry:
    """Return the rows of a file that is valid as a whole, or raise `InvalidFileError`."""
    if not any(delimiter in job.text for delimiter in DELIMITERS):
        raise InvalidFileError("file has no rows with cells separated by ';', '|' or a tab")
    rows_by_account: dict[str, RegistryRow] = {}
    for row in read_table(job, RegistryRow, fields=parse_columns(columns), delimiters=DELIMITERS):
        first_row = rows_by_account.setdefault(row.account, row)
        if first_row is not row:
            job.add_cell_error(row.row_number, "account", row.account, f"already in row {first_row.row_number}")
    job.raise_errors()
    rows = list(rows_by_account.values())
    if not rows:
        raise InvalidFileError("file has no rows")

    directives = read_directives(job.text)
    if "FILESUM" in directives:
        verify_file_sum(directives["FILESUM"], sum((row.amount for row in rows), Decimal(0)))
    return Registry(directives.get("SERVICE"), rows)


def parse_columns(columns: str) -> list[str | None] | None:
    if columns == HEADER_COLUMNS:
        return None
    names = [name.strip() for name in columns.split(",")]
    if names.count("account") != 1 or names.count("amount") != 1:
        raise InvalidFileError(f"columns={columns!r} must name account and amount once each")
    return [name if name in RegistryRow.column_titles else None for name in names]


def read_directives(text: str) -> dict[str, str]:
    directives: dict[str, str] = {}
    for match in filter(None, map(DIRECTIVE_PATTERN.match, text.splitlines())):
        name, value = match[1].upper(), match[2].strip()
        if directives.setdefault(name, value) != value:
            raise InvalidFileError(f"#{name} appears twice with different values; import each registry separately")
    return directives


def verify_file_sum(declared_text: str, row_total: Decimal) -> None:
    try:
        declared_total = parse_money(declared_text)
    except ValueError as error:
        raise InvalidFileError(f"#FILESUM {declared_text!r}: {error}") from error
    if declared_total != row_total:
        raise InvalidFileError(f"#FILESUM is {declared_total:.2f} but the rows add up to {row_total:.2f}")
