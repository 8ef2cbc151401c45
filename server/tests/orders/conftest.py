import pytest

from tests.support.helpdesk import add_plumber_type, build_order_body


@pytest.fixture
async def post_order(context, client, flat):
    await add_plumber_type(context)
    return lambda headers=None, **fields: client.post("/orders", json=build_order_body(flat, **fields), headers=headers)
