"""Replaces overlapping rules that have the same days with one rule."""

from collections.abc import Sequence
from itertools import combinations, product

from kalitka.internet.models import ScheduleRule
from kalitka.internet.weekly_blocks import build_weekly_blocks


def merge_rule_pair(first: ScheduleRule, second: ScheduleRule) -> ScheduleRule | None:
    """Return the one rule that blocks exactly the minutes of both, if there is one. It keeps the id of `first`."""
    if not (first.enabled and second.enabled and first.days == second.days):
        return None
    expected_blocks = build_weekly_blocks([first, second])
    for start, end in product((first.start, second.start), (first.end, second.end)):
        candidate = ScheduleRule(id=first.id, days=first.days, start=start, end=end, enabled=True)
        if start != end and build_weekly_blocks([candidate]) == expected_blocks:
            return candidate
    return None


def merge_rules(rules: Sequence[ScheduleRule]) -> list[ScheduleRule]:
    for first, second in combinations(rules, 2):
        if merged_rule := merge_rule_pair(first, second):
            return merge_rules([merged_rule if rule is first else rule for rule in rules if rule is not second])
    return list(rules)
