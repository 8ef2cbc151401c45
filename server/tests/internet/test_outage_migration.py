import asyncio
from uuid import uuid4

import asyncpg
from alembic import command

from kalitka.database import create_alembic_config

PREVIOUS_REVISION = "0010"
CITY_ID = uuid4()
ROWS_SCRIPT = f"""
INSERT INTO cities (id, name, time_zone, parking_enabled) VALUES ('{CITY_ID}', 'Northport', 'UTC', false);
INSERT INTO accounts (id, contract_no, contract_key, holder_phone, holder_name, balance, has_overdue_debt, started_at)
VALUES (gen_random_uuid(), '1', '1', '+79120000001', 'Anna', 0, false, now());
INSERT INTO addresses (id, account_id, city_id, street, building, flat)
SELECT gen_random_uuid(), id, '{CITY_ID}', 'Linden St', '12', '48' FROM accounts;
INSERT INTO occupancies (address_id, flat_key) SELECT id, '{CITY_ID.hex}/street-key/12/48' FROM addresses;
INSERT INTO outages (id, city_id, street, building, text, started_at) VALUES
    (gen_random_uuid(), '{CITY_ID}', 'linden st', '12', 'building', now()),
    (gen_random_uuid(), '{CITY_ID}', 'Linden St', '1', 'vacated building', now()),
    (gen_random_uuid(), '{CITY_ID}', NULL, NULL, 'city', now());
"""


async def test_existing_outages_keep_their_coverage(empty_database_url):
    config = create_alembic_config(empty_database_url)
    await asyncio.to_thread(command.upgrade, config, PREVIOUS_REVISION)
    connection = await asyncpg.connect(empty_database_url)
    await connection.execute(ROWS_SCRIPT)

    await asyncio.to_thread(command.upgrade, config, "+1")

    prefixes_by_text = dict(await connection.fetch("SELECT text, flat_key_prefix FROM outages"))
    await connection.close()
    assert prefixes_by_text == {
        "building": f"{CITY_ID.hex}/street-key/12/",
        "vacated building": f"{CITY_ID.hex}/linden st/1/",
        "city": CITY_ID.hex,
    }
