"""Staff logins, their passwords and their sessions. The caller commits."""

import asyncio
import re
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.staff.models import StaffMember, StaffSession
from kalitka.support.chat.schemas import MAX_AGENT_NAME_LENGTH
from kalitka.tokens import hash_random_token

LOGIN_PATTERN = re.compile(r"[a-z0-9][a-z0-9._@-]{0,63}")
MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200
SESSION_LIFETIME = timedelta(hours=12)

password_hasher = CryptContext(schemes=["argon2"])
# Anyone can submit the sign-in form, so its checks stay out of the default executor, which door requests need.
verification_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="staff-password")


def normalize_login(login: str) -> str:
    return login.strip().lower()


async def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ValidationFailedError(f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters")
    return await asyncio.to_thread(password_hasher.hash, password)


async def create_staff_member(session: AsyncSession, login: str, name: str, password: str) -> StaffMember:
    login, name = normalize_login(login), name.strip()
    if not LOGIN_PATTERN.fullmatch(login):
        raise ValidationFailedError(f"login={login!r} must be 1 to 64 Latin letters, digits or . _ @ -")
    if not 1 <= len(name) <= MAX_AGENT_NAME_LENGTH:
        raise ValidationFailedError(f"name={name!r} must have 1 to {MAX_AGENT_NAME_LENGTH} characters")
    if await session.get(StaffMember, login):
        raise ValidationFailedError(f"login={login!r} already exists")
    member = StaffMember(login=login, name=name, password_hash=await hash_password(password))
    session.add(member)
    return member


async def get_staff_member(session: AsyncSession, login: str) -> StaffMember:
    member = await session.get(StaffMember, normalize_login(login))
    if member is None:
        raise NotFoundError(f"login={login!r} not found")
    return member


async def replace_password(session: AsyncSession, member: StaffMember, password: str) -> None:
    member.password_hash = await hash_password(password)
    await session.execute(delete(StaffSession).where(StaffSession.login == member.login))


async def verify_credentials(session: AsyncSession, login: str, password: str) -> StaffMember | None:
    member = await session.get(StaffMember, login) if LOGIN_PATTERN.fullmatch(login) else None
    # Ends the transaction, so that a queued check holds no database connection.
    await session.commit()
    # Without a hash, passlib verifies a dummy one, so the response time does not reveal which logins exist.
    is_valid = await asyncio.get_running_loop().run_in_executor(
        verification_executor, password_hasher.verify, password, member.password_hash if member else None
    )
    return member if is_valid else None


def create_staff_session(session: AsyncSession, member: StaffMember, now: datetime) -> str:
    token = secrets.token_urlsafe()
    session.add(
        StaffSession(token_hash=hash_random_token(token), login=member.login, expires_at=now + SESSION_LIFETIME)
    )
    return token


async def find_session_member(session: AsyncSession, token: str, now: datetime) -> StaffMember | None:
    return await session.scalar(
        select(StaffMember)
        .join(StaffSession)
        .where(StaffSession.token_hash == hash_random_token(token), StaffSession.expires_at > now)
    )


async def delete_staff_session(session: AsyncSession, token: str) -> None:
    await session.execute(delete(StaffSession).where(StaffSession.token_hash == hash_random_token(token)))


async def delete_expired_staff_sessions(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        await session.execute(delete(StaffSession).where(StaffSession.expires_at <= context.clock.now()))
