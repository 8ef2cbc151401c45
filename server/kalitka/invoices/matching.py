"""Finds the open contract of a registry row that is not linked yet."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account, Address, City
from kalitka.invoices.registry import RegistryRow

FETCH_BATCH_SIZE = 2000
TOKEN_PATTERN = re.compile(r"\d+|[^\W\d_]+")
# Dropped only before a name or number, because "12 Д" is a building of its own.
PREFIX_MARKERS = {"г", "город", "д", "дом", "кв", "квартира", "flat", "apt"}
STREET_MARKERS = {"ул", "улица", "st", "street"}


@lru_cache(maxsize=10_000)
def normalize_address_part(part: str) -> str:
    tokens = [
        token for token in TOKEN_PATTERN.findall(part.casefold().replace("ё", "е")) if token not in STREET_MARKERS
    ]
    return " ".join(tokens[1:] if len(tokens) > 1 and tokens[0] in PREFIX_MARKERS else tokens)


def build_address_key(parts: Iterable[str]) -> str:
    """Join town, street, building and flat, so that `ул. Липовая,д. 12А` equals `ЛИПОВАЯ УЛ,12 а`."""
    return ",".join(map(normalize_address_part, parts)).rstrip(",")


class AccountIndex:
    def __init__(self) -> None:
        self._ids_by_contract_key: dict[str, set[UUID]] = defaultdict(set)
        self._ids_by_address_key: dict[str, set[UUID]] = defaultdict(set)

    def add_address(self, account_id: UUID, contract_key: str, *address_parts: str) -> None:
        self._ids_by_contract_key[contract_key].add(account_id)
        self._ids_by_address_key[build_address_key(address_parts)].add(account_id)

    def find_account_ids(self, row: RegistryRow) -> set[UUID]:
        if row.contract:
            return self._ids_by_contract_key.get(normalize_contract_no(row.contract), set())
        return self._ids_by_address_key.get(build_address_key(row.address.split(",")), set())


async def load_account_index(session: AsyncSession) -> AccountIndex:
    result = await session.stream(
        select(Account.id, Account.contract_key, City.name, Address.street, Address.building, Address.flat)
        .select_from(Address)
        .join(Address.account)
        .join(Address.city)
        .where(Account.closed_at.is_(None))
        .execution_options(yield_per=FETCH_BATCH_SIZE)
    )
    index = AccountIndex()
    async for rows in result.partitions():
        for row in rows:
            index.add_address(*row)
    return index
