import pytest


@pytest.fixture
def create_pass(client, intercom):
    def create_pass(creator_client=client, **fields):
        body = {"guestName": "Courier", "isSingleUse": True, "durationMinutes": 60} | fields
        return creator_client.post(f"/intercoms/{intercom.id}/guest-passes", json=body)

    return create_pass


@pytest.fixture
async def single_use_url(create_pass):
    return (await create_pass()).json()["url"]


@pytest.fixture
async def reusable_url(create_pass):
    return (await create_pass(isSingleUse=False)).json()["url"]
