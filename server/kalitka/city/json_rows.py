from typing import Any

from fastapi import Response
from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def render_rows_as_json(session: AsyncSession, query: Select[*tuple[Any, ...]]) -> Response:
    """Respond with the rows of `query`, in its order, as objects with camelCase keys.

    PostgreSQL writes the JSON, because a model for each of thousands of rows would block the event loop.
    """
    rows = query.with_only_columns(
        *(column.label(to_camel(name)) for name, column in query.selected_columns.items())
    ).subquery()
    row_array = func.array(select(rows.table_valued()).scalar_subquery())
    content = await session.scalar(select(cast(func.array_to_json(row_array), Text)))
    return Response(content, media_type="application/json")
