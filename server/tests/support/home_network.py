from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

# The Monday of the week in which `FakeClock` starts, on Saturday at 15:00.
WEEK_START = datetime(2027, 1, 4, tzinfo=ZoneInfo("Europe/Moscow"))
SATURDAY, SUNDAY, NEXT_MONDAY = 6, 7, 8


def get_local_time(day, hour, minute=0):
    return (WEEK_START + timedelta(days=day - 1, hours=hour, minutes=minute)).astimezone(UTC)


def build_rule(start="21:00", end="23:00", days=(SATURDAY,), **fields):
    return {"days": list(days), "start": start, "end": end, "enabled": True, **fields}


async def save_rules(client, *rules):
    return (await client.put("/schedule", json={"rules": rules})).raise_for_status().json()


async def get_json(client, path):
    return (await client.get(path)).raise_for_status().json()
