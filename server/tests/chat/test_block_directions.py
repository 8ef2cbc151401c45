from dataclasses import replace

import pytest
from sqlalchemy import insert

from dev.home_network.equipment import add_line
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.internet.models import InternetControl


@pytest.fixture
def gateways(gateways):
    return replace(gateways, home_network=HomeNetworkGateways(radius=object()))


@pytest.fixture(autouse=True)
async def manual_block(context, flat, execute_statement):
    async with context.create_session.begin() as session:
        add_line(session, flat)
    await execute_statement(insert(InternetControl).values(account_id=flat.account.id, is_manually_blocked=True))


async def test_holder_is_directed_to_the_turn_on_button(send_text):
    answer = await send_text("no internet")

    assert "tap “Turn on now”" in answer["text"]


async def test_restricted_member_is_directed_to_the_holder(send_text, restricted_client):
    answer = await send_text("no internet", sender=restricted_client)

    assert answer["text"].endswith("ask the contract holder.")
