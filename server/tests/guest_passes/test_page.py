import pytest
from sqlalchemy import update

from kalitka.guest_passes.page import PageState, render_message_page
from kalitka.guest_passes.page_texts import PAGE_TEXTS
from kalitka.intercoms.models import Panel
from kalitka.localization import Language


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("state", PageState)
def test_each_state_renders_in_each_language(state, language):
    assert PAGE_TEXTS[language][f"{state}_message"] in render_message_page(state, language).body.decode()


@pytest.mark.parametrize(("duration_minutes", "expected_text"), [(60, "16:00 today"), (600, "01:00 tomorrow")])
async def test_expiry_is_in_the_buildings_time_zone(create_pass, anonymous_client, duration_minutes, expected_text):
    url = (await create_pass(durationMinutes=duration_minutes)).json()["url"]

    assert expected_text in (await anonymous_client.get(url)).text


async def test_page_follows_the_browsers_language(single_use_url, anonymous_client):
    response = await anonymous_client.get(single_use_url, headers={"Accept-Language": "ru-RU,ru;q=0.9"})

    assert "Ваш гостевой пропуск" in response.text


@pytest.mark.parametrize("private_text", ["Courier", "Sokolova"])
async def test_page_names_no_person(single_use_url, anonymous_client, private_text):
    assert private_text not in (await anonymous_client.get(single_use_url)).text


async def test_panel_name_is_escaped(single_use_url, anonymous_client, execute_statement):
    await execute_statement(update(Panel).values(name="<b>Gate</b>"))

    assert "&lt;b&gt;Gate" in (await anonymous_client.get(single_use_url)).text


async def test_opening_redirects_to_a_confirmation(single_use_url, anonymous_client):
    assert "Door open" in (await anonymous_client.post(single_use_url, follow_redirects=True)).text


async def test_confirmation_is_not_shown_after_30_seconds(single_use_url, anonymous_client, clock):
    confirmation_url = (await anonymous_client.post(single_use_url, follow_redirects=True)).url

    clock.advance(seconds=30)

    assert "This pass has been used" in (await anonymous_client.get(confirmation_url)).text


async def test_client_address_is_limited_to_60_requests_a_minute(anonymous_client):
    status_codes = [(await anonymous_client.get("/guest/unknown")).status_code for _ in range(61)]

    assert status_codes[-2:] == [404, 429]
