"""Reads delimited text, as spreadsheets and billing systems save it, into validated rows."""

import csv
import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import islice
from typing import Any, ClassVar, NamedTuple, TypeVar

from pydantic import BaseModel, ValidationError

from kalitka.backoffice.imports.job import ImportJob, InvalidFileError

DELIMITERS = (";", "\t", "|", ",")
TOTAL_ROW_TITLES = ("total", "итого", "всего")
MAX_ROWS_BEFORE_HEADER = 20
PROGRESS_INTERVAL_ROWS = 500
LINE_PATTERN = re.compile(r"[^\r\n]*(?:\r\n|\r|\n)|[^\r\n]+")


class TableRow(BaseModel):
    """One row of a table. Each further field is a column; a field with a default is an optional column."""

    # Other header titles of a field. Titles match regardless of case, spaces and punctuation.
    column_titles: ClassVar[Mapping[str, Sequence[str]]] = {}
    # Fields whose values stay out of error messages.
    secret_columns: ClassVar[frozenset[str]] = frozenset()

    # As a spreadsheet numbers it, from 1.
    row_number: int


RowT = TypeVar("RowT", bound=TableRow)
ItemT = TypeVar("ItemT")


class TableLayout(NamedTuple):
    delimiter: str
    # The field of each column, or None for a column that is ignored.
    fields: Sequence[str | None]
    header_row_number: int = 0
    header_cells: Sequence[str] = ()


def read_table(
    job: ImportJob,
    row_type: type[RowT],
    *,
    fields: Sequence[str | None] | None = None,
    delimiters: Sequence[str] = DELIMITERS,
    context: Mapping[str, Any] | None = None,
) -> Iterator[RowT]:
    """Yield the valid rows of `job.text`, and add an error to `job` for each invalid cell.

    `fields` gives the column order of a file that has no header row. Validators receive `context`.
    Empty rows, totals rows and `#` comment lines are skipped, and an empty cell takes its field's default.
    """
    for row_number, values in read_raw_rows(job, row_type, fields, delimiters):
        if row := validate_row(job, row_type, row_number, values, context):
            yield row


def read_raw_rows(
    job: ImportJob,
    row_type: type[TableRow],
    fields: Sequence[str | None] | None = None,
    delimiters: Sequence[str] = DELIMITERS,
) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield each data row's number, and the text of its non-empty cells by field."""
    if fields is None:
        layout = find_header(job, row_type, delimiters)
    else:
        layout = TableLayout(find_delimiter(job.text, len(fields), delimiters), fields)
    line_count = job.text.count("\n") + 1
    for row_number, cells in split_rows(job.text, layout.delimiter, len(layout.fields)):
        if row_number % PROGRESS_INTERVAL_ROWS == 0:
            job.report_progress(row_number / line_count)
        if row_number <= layout.header_row_number or not is_data_row(cells, layout):
            continue
        if reason := find_row_defect(cells, layout, row_type):
            job.add_row_error(row_number, reason)
        else:
            yield row_number, {field: cell for field, cell in zip(layout.fields, cells, strict=False) if field and cell}


def split_into_batches(items: Iterable[ItemT], batch_size: int) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch


def split_rows(text: str, delimiter: str, column_count: int | None = None) -> Iterator[tuple[int, list[str]]]:
    """Yield the number and cells of each row that is not empty, with each cell's whitespace collapsed."""
    reader = csv.reader((line[0] for line in LINE_PATTERN.finditer(text)), delimiter=delimiter, skipinitialspace=True)
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            if column_count and any("\n" in cell and cell.count(delimiter) >= column_count - 1 for cell in raw_cells):
                raise InvalidFileError(f"row {row_number}: an unclosed quote joins the rows below it into one cell")
            cells = [" ".join(cell.split()) for cell in raw_cells]
            if any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise InvalidFileError(f"line {reader.line_num}: {error}; look for an unclosed quote above it") from error


def is_data_row(cells: Sequence[str], layout: TableLayout) -> bool:
    if not layout.header_cells:
        return not cells[0].startswith("#")
    # Below a header row, a row with several values is data even if its first value starts with "#".
    is_comment = cells[0].startswith("#") and not any(cells[1:])
    is_total = next(filter(None, cells)).casefold().rstrip(":") in TOTAL_ROW_TITLES
    return not (is_comment or is_total or cells == layout.header_cells)


def find_row_defect(cells: Sequence[str], layout: TableLayout, row_type: type[TableRow]) -> str | None:
    if any("\x00" in cell for cell in cells):
        return "contains U+0000, which PostgreSQL cannot store"
    if layout.header_cells and any(cells[len(layout.fields) :]):
        return f"has more cells than the header; quote values that contain {layout.delimiter!r}"
    # A missing cell could shift a password into a column whose errors quote their values.
    if row_type.secret_columns and any(layout.header_cells[len(cells) :]):
        return "has fewer cells than the header"
    return None


def normalize_title(title: str) -> str:
    return "".join(character for character in title.casefold().replace("ё", "е") if character.isalnum())


def find_header(job: ImportJob, row_type: type[TableRow], delimiters: Sequence[str]) -> TableLayout:
    """Find the delimiter and the row that name the most columns of `row_type`."""
    field_infos = {name: info for name, info in row_type.model_fields.items() if name != "row_number"}
    fields_by_title = {
        normalize_title(title): name for name in field_infos for title in (name, *row_type.column_titles.get(name, ()))
    }
    candidates = [
        TableLayout(delimiter, [fields_by_title.get(normalize_title(cell)) for cell in cells], row_number, cells)
        for delimiter in delimiters
        for row_number, cells in islice(
            split_rows(job.text[: csv.field_size_limit()], delimiter), MAX_ROWS_BEFORE_HEADER
        )
    ]
    if not candidates:
        raise InvalidFileError("file is empty")
    layout = max(candidates, key=lambda candidate: len(set(candidate.fields) - {None}))

    missing_fields = [name for name, info in field_infos.items() if info.is_required() and name not in layout.fields]
    if missing_fields:
        raise InvalidFileError(f"header row lacks the required columns: {', '.join(missing_fields)}")
    for field, title in zip(layout.fields, layout.header_cells, strict=True):
        if field and layout.fields.count(field) > 1:
            raise InvalidFileError(f"row {layout.header_row_number}: header has column {field} more than once")
        if title and not field:
            job.warnings.append(f"column {title!r} is unknown and was ignored")
    return layout


def find_delimiter(text: str, column_count: int, delimiters: Sequence[str]) -> str:
    """Return the first of `delimiters` that splits the first data line into the most of its columns."""
    lines = (match[0].strip() for match in LINE_PATTERN.finditer(text))
    first_line = next((line for line in lines if line and not line.startswith("#")), "")
    return max(delimiters, key=lambda delimiter: min(first_line.count(delimiter), column_count - 1))


def validate_row(
    job: ImportJob, row_type: type[RowT], row_number: int, values: Mapping[str, str], context: Mapping[str, Any] | None
) -> RowT | None:
    try:
        return row_type.model_validate(
            {**values, "row_number": row_number}, context=context, by_alias=False, by_name=True
        )
    except ValidationError as error:
        issues = error.errors()
    for issue in issues:
        reason = "a value is required" if issue["type"] == "missing" else issue["msg"].removeprefix("Value error, ")
        if issue["loc"]:
            column = str(issue["loc"][0])
            value = None if column in row_type.secret_columns else values.get(column)
            job.add_cell_error(row_number, column, value, reason)
        else:
            job.add_row_error(row_number, reason)
    return None
