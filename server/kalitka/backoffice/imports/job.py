"""The state of one import, and the function that runs an importer on a file's text."""

from collections import Counter
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.errors import ValidationFailedError
from kalitka.schemas import ApiModel

MAX_ERROR_COUNT = 50
MAX_QUOTED_VALUE_LENGTH = 100


class InvalidFileError(ValidationFailedError):
    """The file cannot be imported. The message has one line for each cause."""


class ImportSummary(ApiModel):
    counts: dict[str, int]
    warnings: list[str]


def redact_url(text: str) -> str:
    """Cut `text` after its scheme if it may hold a password: it has a login or a query, or is an RTSP URL."""
    scheme, separator, remainder = text.partition("://")
    may_hold_password = scheme.lower().startswith("rtsp") or "@" in remainder or "?" in remainder
    return f"{scheme}://…" if separator and may_hold_password else text


@dataclass
class ImportJob:
    text: str
    # Receives the completed fraction of the import, from 0 to 1.
    report_progress: Callable[[float], None] = lambda _fraction: None
    # The lines of the summary, such as "cameras created".
    counts: Counter[str] = field(default_factory=Counter)
    warnings: list[str] = field(default_factory=list)
    errors: list[tuple[int, str]] = field(default_factory=list)

    def add_cell_error(self, row_number: int, column: str, value: object, reason: str) -> None:
        """Record an invalid cell. Pass `value=None` for a cell that is empty or secret."""
        value_text = "" if value is None else f", value {redact_url(str(value))[:MAX_QUOTED_VALUE_LENGTH]!r}"
        self.add_error(row_number, f"row {row_number}, column {column}{value_text}: {reason}")

    def add_row_error(self, row_number: int, reason: str) -> None:
        self.add_error(row_number, f"row {row_number}: {reason}")

    def add_error(self, row_number: int, message: str) -> None:
        """Record an error. The import continues, to report more of them, until it has `MAX_ERROR_COUNT`."""
        self.errors.append((row_number, message))
        if len(self.errors) >= MAX_ERROR_COUNT:
            self.raise_errors()

    def raise_errors(self) -> None:
        if self.errors:
            messages = [message for _, message in sorted(self.errors)]
            conclusion = f"nothing was imported; stopped with error_count={len(messages)}"
            raise InvalidFileError("\n".join([*messages, conclusion]), {"errors": messages})


# An importer writes through the session without committing.
Importer = Callable[[AsyncSession, ImportJob], Awaitable[None]]


async def run_importer(session: AsyncSession, importer: Importer, job: ImportJob) -> ImportSummary:
    """Run `importer` and raise `InvalidFileError` if it recorded errors. The caller commits, except in a dry run."""
    await importer(session, job)
    job.raise_errors()
    await session.flush()
    return ImportSummary(counts=job.counts, warnings=job.warnings)
