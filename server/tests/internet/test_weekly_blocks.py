"""Compares the schedule arithmetic with a model that marks each minute of the week."""

from datetime import UTC, datetime, time, timedelta
from itertools import combinations
from zoneinfo import ZoneInfo

from hypothesis import example, given, settings
from hypothesis import strategies as st

from kalitka.internet.models import ScheduleRule
from kalitka.internet.rule_merging import merge_rules
from kalitka.internet.state import compute_schedule_state
from kalitka.internet.weekly_blocks import MINUTES_PER_DAY, MINUTES_PER_WEEK, build_weekly_blocks, find_next_occurrence
from tests.support.home_network import WEEK_START

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]
BERLIN = ZoneInfo("Europe/Berlin")

property_test = settings(deadline=None, database=None, max_examples=300)
# A few fixed values make touching rules and equal days likely.
minutes_of_day = st.sampled_from([0, 360, 720, 1080]) | st.integers(0, MINUTES_PER_DAY - 1)
times = minutes_of_day.map(lambda minute: time(*divmod(minute, 60)))
days = st.sampled_from([EVERY_DAY, [1, 7]]) | st.sets(st.integers(1, 7), min_size=1).map(sorted)
rules = st.builds(ScheduleRule, days=days, start=times, end=times, enabled=st.sampled_from([True, True, False]))
rule_lists = st.lists(rules.filter(lambda rule: rule.start != rule.end), max_size=6)
minutes_of_week = st.builds(lambda day, minute: day * MINUTES_PER_DAY + minute, st.integers(0, 6), minutes_of_day)


def create_rule(days, start, end):
    return ScheduleRule(days=days, start=start, end=end, enabled=True)


WHOLE_WEEK_RULES = [create_rule(EVERY_DAY, time(6), time(18)), create_rule(EVERY_DAY, time(18), time(6))]


def mark_blocked_minutes(rules):
    blocked_minutes = set()
    for rule in rules:
        for day in rule.days if rule.enabled else []:
            start_minute = (day - 1) * MINUTES_PER_DAY + rule.start.hour * 60 + rule.start.minute
            end_day = day if rule.end > rule.start else day + 1
            end_minute = (end_day - 1) * MINUTES_PER_DAY + rule.end.hour * 60 + rule.end.minute
            blocked_minutes.update(range(start_minute, end_minute))
    return {minute % MINUTES_PER_WEEK for minute in blocked_minutes}


def find_next_change(blocked_minutes, minute):
    for later_minute in range(minute, minute + MINUTES_PER_WEEK):
        if (later_minute % MINUTES_PER_WEEK in blocked_minutes) != (minute % MINUTES_PER_WEEK in blocked_minutes):
            return later_minute
    return None


def get_instant(minute):
    return None if minute is None else WEEK_START + timedelta(minutes=minute)


def compute_state(rules, minute, override_until=None):
    return compute_schedule_state(build_weekly_blocks(rules), WEEK_START.tzinfo, override_until, get_instant(minute))


@property_test
@given(rule_lists)
@example(WHOLE_WEEK_RULES)
def test_blocks_cover_each_marked_minute_once(rules):
    covered_minutes = [minute % MINUTES_PER_WEEK for block in build_weekly_blocks(rules) for minute in range(*block)]

    assert sorted(covered_minutes) == sorted(mark_blocked_minutes(rules))


@property_test
@given(rule_lists, minutes_of_week)
@example(WHOLE_WEEK_RULES, 0)
def test_state_and_next_transition_match_the_model(rules, minute):
    blocked_minutes = mark_blocked_minutes(rules)

    state = compute_state(rules, minute)

    assert state.blocked == (minute in blocked_minutes)
    assert state.next_transition_at == get_instant(find_next_change(blocked_minutes, minute))


@property_test
@given(rule_lists.filter(lambda rules: 0 < len(mark_blocked_minutes(rules)) < MINUTES_PER_WEEK), st.data())
def test_override_lasts_until_the_next_marked_block(rules, data):
    blocked_minutes = mark_blocked_minutes(rules)
    minute = data.draw(st.sampled_from(sorted(blocked_minutes)))
    end_minute = find_next_change(blocked_minutes, minute)

    state = compute_state(rules, minute, override_until=get_instant(end_minute))

    assert not state.blocked
    assert state.next_transition_at == get_instant(find_next_change(blocked_minutes, end_minute))


@property_test
@given(rule_lists)
@example(WHOLE_WEEK_RULES)
def test_merging_rules_keeps_the_marked_minutes(rules):
    assert mark_blocked_minutes(merge_rules(rules)) == mark_blocked_minutes(rules)


@property_test
@given(rule_lists)
def test_merged_rules_with_the_same_days_overlap_only_if_one_rule_cannot_hold_them(rules):
    for first, second in combinations([rule for rule in merge_rules(rules) if rule.enabled], 2):
        first_minutes = mark_blocked_minutes([create_rule([1], first.start, first.end)])
        second_minutes = mark_blocked_minutes([create_rule([1], second.start, second.end)])
        if first.days == second.days and first_minutes & second_minutes:
            assert len(first_minutes | second_minutes) >= MINUTES_PER_DAY


def test_block_keeps_its_wall_clock_times_across_a_daylight_saving_change():
    blocks = build_weekly_blocks([create_rule([6], time(23), time(7))])

    occurrence = find_next_occurrence(blocks, BERLIN, datetime(2027, 3, 27, 12, tzinfo=UTC))

    assert occurrence == (datetime(2027, 3, 27, 22, tzinfo=UTC), datetime(2027, 3, 28, 5, tzinfo=UTC))


def test_block_that_daylight_saving_skips_applies_the_following_week():
    blocks = build_weekly_blocks([create_rule([7], time(2), time(3))])

    occurrence = find_next_occurrence(blocks, BERLIN, datetime(2027, 3, 21, 12, tzinfo=UTC))

    assert occurrence.starts_at == datetime(2027, 4, 4, 0, tzinfo=UTC)
