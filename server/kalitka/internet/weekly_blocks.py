"""Schedule arithmetic: merges rules into weekly blocks, and locates those blocks in time."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from kalitka.internet.models import ScheduleRule

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
# Last week's final block may still run, and a daylight saving change may skip next week's only block.
SEARCHED_WEEK_OFFSETS = (-1, 0, 1, 2)


class WeeklyBlock(NamedTuple):
    """Minutes after Monday 00:00, end excluded. A block that runs past Sunday ends above `MINUTES_PER_WEEK`."""

    start_minute: int
    end_minute: int


class BlockOccurrence(NamedTuple):
    starts_at: datetime
    ends_at: datetime


WHOLE_WEEK = WeeklyBlock(0, MINUTES_PER_WEEK)


def count_minutes_between(start: time, end: time) -> int:
    """Count forward from `start`, past midnight if `end` is earlier."""
    return ((end.hour - start.hour) * 60 + end.minute - start.minute) % MINUTES_PER_DAY


def list_rule_blocks(rule: ScheduleRule) -> list[WeeklyBlock]:
    start_minutes = [(day - 1) * MINUTES_PER_DAY + count_minutes_between(time.min, rule.start) for day in rule.days]
    return [WeeklyBlock(minute, minute + count_minutes_between(rule.start, rule.end)) for minute in start_minutes]


def build_weekly_blocks(rules: Iterable[ScheduleRule]) -> list[WeeklyBlock]:
    """Merge the enabled rules into sorted blocks that neither overlap nor touch."""
    blocks: list[WeeklyBlock] = []
    for block in sorted(block for rule in rules if rule.enabled for block in list_rule_blocks(rule)):
        if blocks and block.start_minute <= blocks[-1].end_minute:
            blocks[-1] = extend_block(blocks[-1], block.end_minute)
        else:
            blocks.append(block)
    while len(blocks) > 1 and blocks[0].start_minute + MINUTES_PER_WEEK <= blocks[-1].end_minute:
        monday_block = blocks.pop(0)
        blocks[-1] = extend_block(blocks[-1], monday_block.end_minute + MINUTES_PER_WEEK)
    if blocks and blocks[0].end_minute - blocks[0].start_minute >= MINUTES_PER_WEEK:
        return [WHOLE_WEEK]
    return blocks


def extend_block(block: WeeklyBlock, end_minute: int) -> WeeklyBlock:
    return WeeklyBlock(block.start_minute, max(block.end_minute, end_minute))


def find_next_occurrence(blocks: Sequence[WeeklyBlock], time_zone: ZoneInfo, now: datetime) -> BlockOccurrence | None:
    """Return the occurrence in progress at `now`, or else the next one, in UTC."""
    today = now.astimezone(time_zone).date()
    week_start = datetime.combine(today - timedelta(days=today.weekday()), time.min, time_zone)
    for week_offset in SEARCHED_WEEK_OFFSETS:
        for block in blocks:
            # Addition moves the wall-clock time, so 21:00 stays 21:00 across a daylight saving change.
            ends_at = (week_start + timedelta(weeks=week_offset, minutes=block.end_minute)).astimezone(UTC)
            if ends_at <= now:
                continue
            starts_at = (week_start + timedelta(weeks=week_offset, minutes=block.start_minute)).astimezone(UTC)
            if starts_at < ends_at:
                return BlockOccurrence(starts_at, ends_at)
    return None
