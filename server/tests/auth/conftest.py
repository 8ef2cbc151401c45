import re

import pytest


@pytest.fixture
def get_last_code(gateways):
    return lambda: re.search(r"\d{6}", gateways.sms.messages[-1].text).group()


@pytest.fixture
def get_wrong_code(get_last_code):
    return lambda: f"{(int(get_last_code()) + 1) % 10**6:06d}"
