import asyncio

import pytest
from sqlalchemy import select

from kalitka.guest_passes.models import GuestPass
from kalitka.guest_passes.service import delete_old_passes
from kalitka.rate_limits import RateLimitCounter


@pytest.fixture
def list_statuses(client, intercom):
    async def list_statuses(viewer_client=client):
        return [item["status"] for item in (await viewer_client.get(f"/intercoms/{intercom.id}/guest-passes")).json()]

    return list_statuses


@pytest.fixture
async def member_pass(create_pass, member_client):
    return (await create_pass(member_client)).json()


@pytest.mark.parametrize(("duration_minutes", "expected_status_code"), [(0, 422), (1440, 201), (1441, 422)])
async def test_duration_is_at_most_24_hours(create_pass, duration_minutes, expected_status_code):
    assert (await create_pass(durationMinutes=duration_minutes)).status_code == expected_status_code


async def test_door_of_another_account_returns_404(create_pass, neighbour_client):
    assert (await create_pass(neighbour_client)).status_code == 404


@pytest.mark.parametrize("model", [GuestPass, RateLimitCounter])
async def test_token_is_not_stored(single_use_url, anonymous_client, execute_statement, model):
    await anonymous_client.post(single_use_url)

    rows = (await execute_statement(select(model.__table__))).all()

    assert single_use_url.rsplit("/", 1)[1] not in str([tuple(row) for row in rows])


async def test_list_puts_active_passes_before_inactive_ones(create_pass, anonymous_client, list_statuses, clock):
    await create_pass(durationMinutes=120)
    await create_pass()
    clock.advance(hours=1)
    await anonymous_client.post((await create_pass()).json()["url"])

    assert await list_statuses() == ["active", "used", "expired"]


async def test_holder_sees_a_members_pass(member_pass, list_statuses):
    assert await list_statuses() == ["active"]


async def test_member_does_not_see_another_members_pass(member_pass, list_statuses, restricted_client):
    assert await list_statuses(restricted_client) == []


async def test_creator_revokes_a_pass(member_pass, member_client, anonymous_client):
    await member_client.delete(f"/guest-passes/{member_pass['guestPass']['id']}")

    assert (await anonymous_client.post(member_pass["url"])).status_code == 404


async def test_holder_revokes_a_members_pass(member_pass, client):
    assert (await client.delete(f"/guest-passes/{member_pass['guestPass']['id']}")).status_code == 204


async def test_member_cannot_revoke_another_members_pass(member_pass, restricted_client):
    assert (await restricted_client.delete(f"/guest-passes/{member_pass['guestPass']['id']}")).status_code == 404


async def test_another_holder_cannot_revoke_a_pass(member_pass, neighbour_client):
    assert (await neighbour_client.delete(f"/guest-passes/{member_pass['guestPass']['id']}")).status_code == 404


async def test_parallel_requests_create_at_most_10_active_passes(create_pass, list_statuses):
    await asyncio.gather(*(create_pass() for _ in range(12)))

    assert len(await list_statuses()) == 10


async def test_user_creates_at_most_50_passes_a_day(create_pass, clock):
    for _ in range(50):
        await create_pass(durationMinutes=1)
        clock.advance(minutes=1)

    assert (await create_pass()).json()["code"] == "rate_limited"


async def test_job_deletes_passes_7_days_after_expiry(create_pass, list_statuses, context, clock):
    await create_pass(durationMinutes=1)
    await create_pass(durationMinutes=120)
    clock.advance(days=7, hours=1)

    await delete_old_passes(context)

    assert await list_statuses() == ["expired"]
