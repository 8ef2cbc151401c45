"""Finds accounts and cities by the names that the operator's requests and files use."""

import re
import unicodedata
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account, City
from kalitka.accounts.service import find_open_account
from kalitka.database import matches_any
from kalitka.errors import NotFoundError


async def get_open_account(session: AsyncSession, contract_no: str) -> Account:
    account = await find_open_account(session, contract_no)
    if account is None:
        raise NotFoundError(f"no open contract has contract_no={contract_no!r}")
    return account


async def find_open_account_ids(session: AsyncSession, contract_nos: Iterable[str]) -> dict[str, UUID]:
    """Map each of `contract_nos`, as written, to its account id. Unknown and closed contracts are left out."""
    keys = {contract_no: normalize_contract_no(contract_no) for contract_no in contract_nos}
    result = await session.execute(
        select(Account.contract_key, Account.id).where(
            matches_any(Account.contract_key, keys.values()), Account.closed_at.is_(None)
        )
    )
    ids_by_key = {row.contract_key: row.id for row in result}
    return {contract_no: ids_by_key[key] for contract_no, key in keys.items() if key in ids_by_key}


def normalize_name(name: str) -> str:
    """Drop case, punctuation and the difference between `ё` and `е`."""
    return " ".join(re.findall(r"\w+", unicodedata.normalize("NFKC", name).casefold().replace("ё", "е")))


async def load_cities_by_name(session: AsyncSession) -> dict[str, City]:
    """Return all cities, keyed by `normalize_name`."""
    return {normalize_name(city.name): city for city in await session.scalars(select(City))}


async def get_city(session: AsyncSession, name: str) -> City:
    city = (await load_cities_by_name(session)).get(normalize_name(name))
    if city is None:
        raise NotFoundError(f"city={name!r} not found")
    return city
