import pytest

from tests.support.staff import StaffBrowser, add_agent


@pytest.fixture
async def browser(context, anonymous_client):
    await add_agent(context)
    return StaffBrowser(anonymous_client)


@pytest.fixture
async def agent(browser):
    await browser.sign_in()
    return browser
