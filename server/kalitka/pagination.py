"""Keyset pagination, newest first, over a timestamp column and an id column."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kalitka.errors import ValidationFailedError
from kalitka.schemas import ItemT, Page, check_year

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = 50

    def restrict_query(
        self, query: SelectT, time_column: InstrumentedAttribute[datetime], id_column: InstrumentedAttribute[UUID]
    ) -> SelectT:
        """Select one row more than `limit`, which tells `build_page` that another page exists."""
        if self.cursor:
            query = query.where(tuple_(time_column, id_column) < decode_cursor(self.cursor))
        return query.order_by(time_column.desc(), id_column.desc()).limit(self.limit + 1)

    def build_page(self, items: Sequence[ItemT], get_key: Callable[[ItemT], tuple[datetime, UUID]]) -> Page[ItemT]:
        page_items = list(items[: self.limit])
        next_cursor = encode_cursor(*get_key(page_items[-1])) if len(items) > self.limit else None
        return Page(items=page_items, next_cursor=next_cursor)


def encode_cursor(time: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(f"{time.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        time, row_id = urlsafe_b64decode(cursor).decode().split(" ")
        return check_year(datetime.fromisoformat(time)), UUID(row_id)
    except ValueError as error:
        raise ValidationFailedError(f"cursor={cursor!r} is not a nextCursor value") from error


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None, limit: Annotated[int, Query(ge=1, le=500)] = 50
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]
