"""Issues and checks one-time SMS codes."""

import asyncio
import math
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.auth.models import VerificationCode, VerificationFailure
from kalitka.context import AppContext
from kalitka.database import acquire_transaction_lock
from kalitka.errors import AppError
from kalitka.rate_limits import enforce_rate_limit

CODE_LIFETIME = timedelta(minutes=5)
LOCK_DURATION = timedelta(minutes=15)
SEND_LIMIT_WINDOW = timedelta(hours=1)
MAX_FAILURE_COUNT = 5

code_hasher = pbkdf2_sha256.using(rounds=29_000)


class WrongCodeError(AppError):
    status_code = 400
    code = "wrong_code"


class CodeExpiredError(AppError):
    status_code = 400
    code = "code_expired"


class VerificationLockedError(AppError):
    status_code = 423
    code = "verification_locked"


@dataclass(frozen=True)
class CodeTarget:
    # The key of the send limit and the failure counter: the phone, or the number of an unknown contract.
    destination: str
    # What the code is valid for.
    scope: str
    # None for an unknown contract, whose code is stored and counted like any other but never sent.
    phone: str | None


async def issue_code(session: AsyncSession, context: AppContext, target: CodeTarget, client_address: str) -> str:
    """Store and return a new code, which replaces the earlier one of the same scope."""
    now, settings = context.clock.now(), context.settings
    raise_if_locked(await session.get(VerificationFailure, target.destination), now)
    await enforce_rate_limit(
        session, f"code-address:{client_address}", settings.hourly_codes_per_client_address, SEND_LIMIT_WINDOW, now
    )
    await enforce_rate_limit(
        session, f"code-phone:{target.destination}", settings.hourly_codes_per_phone, SEND_LIMIT_WINDOW, now
    )
    code = f"{secrets.randbelow(10**6):06d}"
    code_hash = await asyncio.to_thread(code_hasher.hash, code)
    await acquire_transaction_lock(session, f"verification:{target.destination}")
    await session.merge(
        VerificationCode(
            destination=target.destination, scope=target.scope, code_hash=code_hash, expires_at=now + CODE_LIFETIME
        )
    )
    await session.commit()
    return code


async def consume_code(session: AsyncSession, target: CodeTarget, code: str, now: datetime) -> str:
    """Delete a matching code and return the phone that it proves. The caller commits."""
    # The lock makes parallel guesses count one after another.
    await acquire_transaction_lock(session, f"verification:{target.destination}")
    failure = await session.get(VerificationFailure, target.destination)
    raise_if_locked(failure, now)
    stored_code = await session.get(VerificationCode, (target.destination, target.scope))
    if stored_code is None or stored_code.expires_at <= now:
        raise CodeExpiredError("no unexpired code exists for this login and purpose")

    if await asyncio.to_thread(code_hasher.verify, code, stored_code.code_hash) and target.phone:
        await session.delete(stored_code)
        if failure:
            await session.delete(failure)
        return target.phone

    failure_count = failure.failure_count + 1 if failure and failure.expires_at > now else 1
    failure = await session.merge(
        VerificationFailure(destination=target.destination, failure_count=failure_count, expires_at=now + LOCK_DURATION)
    )
    await session.commit()
    raise_if_locked(failure, now)
    raise WrongCodeError("code does not match", {"attemptsLeft": MAX_FAILURE_COUNT - failure_count})


def raise_if_locked(failure: VerificationFailure | None, now: datetime) -> None:
    if failure and failure.failure_count >= MAX_FAILURE_COUNT and failure.expires_at > now:
        raise VerificationLockedError(
            f"locked after failure_count={failure.failure_count} wrong codes",
            {"retryAfterSeconds": math.ceil((failure.expires_at - now).total_seconds())},
        )
