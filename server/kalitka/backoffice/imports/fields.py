"""Field types for the numbers and dates in table cells."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator, Field

MINUS_SIGNS = str.maketrans("−–", "--")
CURRENCY_PATTERN = re.compile(r"₽|руб\.?|р\.|rub", re.IGNORECASE)
NUMBER_PATTERN = re.compile(
    r"""(?P<integer> [+-]? (?: \d+ | \d{1,3} (?P<group_separator>[ .,]) \d{3} (?: (?P=group_separator) \d{3} )* ) )
        (?: (?!(?P=group_separator)) [.,] (?P<fraction>\d+) )?""",
    re.VERBOSE | re.ASCII,
)
AMBIGUOUS_MONEY_PATTERN = re.compile(r"[+-]?[1-9]\d{0,2}[.,]\d{3}")
TIME_SUFFIX = r"(?:[ T]\d{1,2}:\d{2}(?::\d{2})?)?"
DATE_PATTERNS = (
    re.compile(r"(?P<year>\d{4})[-/.](?P<month>\d{1,2})[-/.](?P<day>\d{1,2})" + TIME_SUFFIX),
    re.compile(r"(?P<day>\d{1,2})\.(?P<month>\d{1,2})\.(?P<year>\d{4})" + TIME_SUFFIX),
)


def normalize_number_text(text: str) -> str:
    return " ".join(text.translate(MINUS_SIGNS).split())


def parse_decimal(text: str) -> Decimal:
    """Parse a number such as `1 234,5` or `1,234.5`. A single comma or point is the decimal separator."""
    match = NUMBER_PATTERN.fullmatch(normalize_number_text(text))
    if match is None:
        raise ValueError("expected a number such as 1234.56 or 1 234,56")
    integer = re.sub(r"[ .,]", "", match["integer"])
    return Decimal(f"{integer}.{match['fraction'] or ''}")


def parse_money(text: str) -> Decimal:
    """Parse an amount in roubles, with or without its currency sign."""
    number_text = normalize_number_text(CURRENCY_PATTERN.sub("", text))
    if AMBIGUOUS_MONEY_PATTERN.fullmatch(number_text):
        raise ValueError("the separator could mark thousands or decimals; write two decimal places")
    amount = parse_decimal(number_text)
    if amount * 100 != int(amount * 100):
        raise ValueError("expected at most two decimal places")
    return amount


def parse_date(text: str) -> date:
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            return date(int(match["year"]), int(match["month"]), int(match["day"]))
    raise ValueError("expected a date as YYYY-MM-DD or DD.MM.YYYY")


DecimalCell = Annotated[Decimal, BeforeValidator(parse_decimal)]
FloatCell = Annotated[float, BeforeValidator(parse_decimal)]
MoneyCell = Annotated[Decimal, Field(max_digits=12, decimal_places=2), BeforeValidator(parse_money)]
DateCell = Annotated[date, BeforeValidator(parse_date)]
