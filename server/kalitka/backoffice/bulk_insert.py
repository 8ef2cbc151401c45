from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.database import Base


async def insert_rows(session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows` in one statement with one array for each column, which is faster than `executemany`.

    A column default is evaluated once for all rows, so each row must have its own primary key.
    """
    if not rows:
        return
    columns = [model.__table__.c[name] for name in rows[0]]
    arrays = [literal([row[column.name] for row in rows], ARRAY(column.type, dimensions=1)) for column in columns]
    await session.execute(insert(model).from_select(list(rows[0]), select(*map(func.unnest, arrays))))
