"""Replaces one value at a time in each route's valid sample, which random requests rarely get as far as."""

import re
from datetime import datetime
from uuid import uuid4

import pytest

from kalitka.pagination import encode_cursor
from tests.contract.policy import get_default_caller
from tests.contract.provider import Caller
from tests.contract.routes import HTTP_ROUTES
from tests.contract.samples import build_sample, send_sample

EXTREME_INTEGERS = [-1, 2**31, 10**30]
# The first pattern that matches a sample's text selects its replacements.
EXTREME_TEXTS_BY_PATTERN = {
    r"[0-9a-f-]{36}": ["\x00"],
    r"\d{4}-\d\d-\d\dT.*Z": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "9999-12-31T23:59:59Z"],
    r"\d{4}-\d\d-\d\dT.*": ["0001-01-01T00:00", "9999-12-31T23:59"],
    r"\d{4}-\d\d-\d\d": ["0001-01-01", "9999-12-31"],
    r"\d{4}-\d\d": ["0000-01", "2000-01", "2999-12", "9999-12"],
    r"\d+\.\d\d": ["NaN", "1e999999999", "9999999999.99", "-9999999999.99"],
    r".*": ["{text}\x00", "{text}\ud800", "9" * 5000],
}


def list_replacements(value):
    if type(value) is int:
        return EXTREME_INTEGERS
    if isinstance(value, str):
        texts = next(texts for pattern, texts in EXTREME_TEXTS_BY_PATTERN.items() if re.fullmatch(pattern, value))
        return [text.format(text=value) for text in texts]
    return []


def iterate_variants(value):
    """Yield copies of a JSON value, each with one leaf replaced."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in iterate_variants(item))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in iterate_variants(value[0]))
    else:
        yield from list_replacements(value)


@pytest.mark.parametrize("route", HTTP_ROUTES)
async def test_extreme_value_causes_no_server_error(provider, route):
    caller = get_default_caller(route)

    for variant in iterate_variants(build_sample(provider, caller, route)):
        assert (await send_sample(provider, caller, route, variant)).status_code != 500, variant


async def test_cursor_with_an_extreme_time_returns_422(provider):
    cursor = encode_cursor(datetime.fromisoformat("0001-01-01T00:00:00+23:59"), uuid4())

    response = await provider.send_request(Caller.HOLDER, "GET", "/events", params={"cursor": cursor})

    assert response.status_code == 422
