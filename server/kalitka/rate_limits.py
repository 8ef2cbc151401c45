"""Fixed-window rate limits that all API processes share."""

import math
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.context import AppContext
from kalitka.database import Base
from kalitka.errors import RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


async def enforce_rate_limit(session: AsyncSession, key: str, limit: int, window: timedelta, now: datetime) -> None:
    """Count one request for `key` and commit, so that a later rollback does not undo the count."""
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    await session.commit()
    if request_count > limit:
        raise RateLimitedError(
            f"more than limit={limit} requests in window_seconds={window.total_seconds():.0f}",
            {"retryAfterSeconds": math.ceil((expires_at - now).total_seconds())},
        )


async def delete_expired_counters(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= context.clock.now()))
