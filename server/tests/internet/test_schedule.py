from datetime import datetime

import pytest
from sqlalchemy import update

from dev.home_network.equipment import add_line
from kalitka.accounts.models import City
from tests.support.home_network import NEXT_MONDAY, SATURDAY, SUNDAY, build_rule, get_json, get_local_time, save_rules

pytestmark = pytest.mark.usefixtures("line")


async def test_saved_rules_are_listed_in_their_order(client):
    await save_rules(client, build_rule(days=[6, 5]), build_rule("14:00", "16:00", enabled=False))

    rules = (await get_json(client, "/schedule"))["rules"]

    assert [(rule["days"], rule["start"], rule["end"], rule["enabled"]) for rule in rules] == [
        ([5, 6], "21:00", "23:00", True),
        ([6], "14:00", "16:00", False),
    ]


@pytest.mark.parametrize(
    "rules",
    [
        [build_rule("21:00", "21:00")],
        [build_rule("21:00", "24:00")],
        [build_rule("21:00:30")],
        [build_rule("21:00+03:00")],
        [build_rule(days=[])],
        [build_rule(days=[0])],
        [build_rule(days=[8])],
        [build_rule()] * 21,
    ],
)
async def test_invalid_rules_leave_the_schedule_unchanged(client, rules):
    expected_schedule = await save_rules(client, build_rule())

    response = await client.put("/schedule", json={"rules": rules})

    assert response.status_code == 422
    assert await get_json(client, "/schedule") == expected_schedule


async def test_overlapping_rules_with_the_same_days_become_one_rule(client):
    schedule = await save_rules(client, build_rule("21:00", "23:00"), build_rule("22:00", "07:00"))

    assert [(rule["start"], rule["end"]) for rule in schedule["rules"]] == [("21:00", "07:00")]


async def test_overlapping_rules_with_different_days_become_one_block(client):
    schedule = await save_rules(client, build_rule("22:00", "02:00", days=[1]), build_rule("01:00", "03:00", days=[2]))

    assert len(schedule["rules"]) == 2
    assert schedule["blocks"] == [{"startMinute": 22 * 60, "endMinute": 27 * 60}]


async def test_rule_keeps_its_id_when_edited(client):
    (rule,) = (await save_rules(client, build_rule()))["rules"]

    schedule = await save_rules(client, rule | {"enabled": False})

    assert schedule["rules"] == [rule | {"enabled": False}]


async def test_rule_id_of_another_account_does_not_change_that_rule(client, context, create_flat, sign_in):
    expected_schedule = await save_rules(client, build_rule())
    neighbour = await create_flat()
    async with context.create_session.begin() as session:
        add_line(session, neighbour)

    await save_rules(await sign_in(neighbour.holder), expected_schedule["rules"][0] | {"enabled": False})

    assert await get_json(client, "/schedule") == expected_schedule


async def test_save_from_an_outdated_revision_is_refused(client, member_client):
    revision = (await get_json(client, "/schedule"))["revision"]
    await save_rules(member_client, build_rule())

    response = await client.put("/schedule", json={"rules": [], "revision": revision})

    assert response.json()["code"] == "schedule_changed"


async def test_rules_follow_the_time_zone_of_the_address(client, execute_statement):
    await execute_statement(update(City).values(time_zone="Asia/Vladivostok"))

    await save_rules(client, build_rule("21:00", "23:00"))

    assert (await get_json(client, "/internet"))["reason"] == "schedule"


async def test_sunday_night_rule_blocks_monday_morning(client, clock):
    await save_rules(client, build_rule("23:00", "07:00", days=[SUNDAY]))

    clock.time = get_local_time(NEXT_MONDAY, 6, 59)

    assert (await get_json(client, "/internet"))["blocked"]


async def test_override_lasts_to_the_end_of_the_merged_block(client, clock):
    await save_rules(client, build_rule("21:00", "01:00"), build_rule("00:30", "07:00", days=[SUNDAY]))
    clock.time = get_local_time(SATURDAY, 21)

    state = (await client.post("/internet/override")).json()

    assert not state["blocked"]
    assert datetime.fromisoformat(state["overrideUntil"]) == get_local_time(SUNDAY, 7)


async def test_next_block_applies_after_an_override(client, clock):
    await save_rules(client, build_rule("14:00", "16:00"), build_rule("21:00", "23:00"))
    await client.post("/internet/override")

    clock.time = get_local_time(SATURDAY, 21)

    assert (await get_json(client, "/internet"))["reason"] == "schedule"


async def test_override_ends_with_the_rule_that_it_overrode(client, clock):
    await save_rules(client, build_rule("14:00", "23:00"))
    await client.post("/internet/override")
    await save_rules(client, build_rule("18:00", "19:00"))

    clock.time = get_local_time(SATURDAY, 18)

    assert (await get_json(client, "/internet"))["reason"] == "schedule"


async def test_manual_block_outlasts_a_scheduled_block(client, clock):
    await save_rules(client, build_rule("21:00", "23:00"))
    await client.post("/internet/block")

    clock.time = get_local_time(SUNDAY, 12)

    assert (await get_json(client, "/internet"))["reason"] == "manual"


async def test_override_ends_a_manual_block(client):
    await client.post("/internet/block")

    state = (await client.post("/internet/override")).json()

    assert (state["reason"], state["overrideUntil"]) == ("none", None)


async def test_debt_block_cannot_be_overridden(client, update_account):
    await update_account(has_overdue_debt=True)

    response = await client.post("/internet/override")

    assert response.json()["code"] == "debt_block"
    assert (await get_json(client, "/internet"))["reason"] == "debt"


@pytest.mark.parametrize(
    ("method", "path"), [("PUT", "/schedule"), ("POST", "/internet/override"), ("POST", "/internet/block")]
)
async def test_restricted_member_changes_nothing(restricted_client, method, path):
    response = await restricted_client.request(method, path, json={"rules": []})

    assert response.json()["code"] == "restricted_member"


async def test_restricted_member_reads_the_schedule(client, restricted_client):
    expected_schedule = await save_rules(client, build_rule())

    assert await get_json(restricted_client, "/schedule") == expected_schedule
