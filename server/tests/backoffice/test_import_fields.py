from datetime import date
from decimal import Decimal

import pytest

from kalitka.backoffice.imports.fields import parse_date, parse_decimal, parse_money


@pytest.mark.parametrize(
    "text", ["-1234.5", "-1234,50", "-1 234,50", "−1\u00a0234,50 ₽", "-1,234.50", "-1.234,50", "-1234,5000 руб."]
)
def test_parse_money_reads_common_notations(text):
    assert parse_money(text) == Decimal("-1234.50")


@pytest.mark.parametrize("text", ["1,200", "1.200"])
def test_parse_money_rejects_ambiguous_separator(text):
    with pytest.raises(ValueError, match="thousands or decimals"):
        parse_money(text)


def test_parse_money_rejects_fraction_of_kopeck():
    with pytest.raises(ValueError, match="two decimal places"):
        parse_money("1200.005")


def test_parse_decimal_reads_single_comma_as_decimal_separator():
    assert parse_decimal("60,169") == Decimal("60.169")


@pytest.mark.parametrize("text", ["", "NaN", "1e5", "12 34", "1,234,56", "1.2.3"])
def test_parse_decimal_rejects_malformed_number(text):
    with pytest.raises(ValueError, match="expected a number"):
        parse_decimal(text)


@pytest.mark.parametrize("text", ["2024-02-01", "01.02.2024", "1.2.2024", "01.02.2024 0:00", "2024-02-01 00:00:00"])
def test_parse_date_reads_iso_and_russian_notations(text):
    assert parse_date(text) == date(2024, 2, 1)


def test_parse_date_rejects_ambiguous_day_and_month():
    with pytest.raises(ValueError, match="YYYY-MM-DD"):
        parse_date("01/02/2024")
