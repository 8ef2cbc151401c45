from sqlalchemy import select, update

from kalitka.calls.lifecycle import finish_calls
from kalitka.calls.models import Call
from kalitka.calls.service import expire_calls
from kalitka.intercoms.models import Intercom, Panel
from kalitka.media.app import create_media_app
from kalitka.media.room import registry
from kalitka.media.sip.authentication import MAX_FAILURE_COUNT
from kalitka.tasks import TaskSet
from tests.support.panels import SIP_PASSWORD
from tests.support.servers import wait_until


async def wait_for_final_state(execute_statement):
    async def find_final_state():
        return (await execute_statement(select(Call.state).where(Call.ended_at.is_not(None)))).scalar()

    return await wait_until(find_final_state)


async def test_registration_is_stored(sip_panel, execute_statement, clock):
    await sip_panel.register()

    assert (await execute_statement(select(Panel.sip_registered_until))).scalar_one() > clock.now()


async def test_wrong_password_gets_403(sip_panel, flat):
    sip_panel.password = "wrong"

    assert await sip_panel.place_call(flat.logins.flat_number) == 403


async def test_unknown_user_is_logged(sip_panel, caplog):
    sip_panel.username = "8001"

    await sip_panel.register()

    assert "username='8001'" in caplog.text


async def test_repeated_wrong_passwords_block_the_host(sip_panel):
    sip_panel.password = "wrong"
    for _ in range(MAX_FAILURE_COUNT):
        await sip_panel.register()
    sip_panel.password = SIP_PASSWORD

    assert await sip_panel.register() == 403


async def test_unknown_flat_gets_404(sip_panel):
    assert await sip_panel.place_call("999") == 404


async def test_dialled_number_is_percent_decoded(sip_panel, flat, execute_statement):
    await execute_statement(update(Intercom).values(dial_number="2#48"))

    async with TaskSet() as tasks:
        tasks.start_task(sip_panel.place_call("2%2348"))

        assert await wait_until(lambda: sip_panel.call_state == "ringing")


async def test_opening_without_answering_ends_the_sip_call(sip_call, client, intercom):
    await client.post(f"/intercoms/{intercom.id}/open")

    assert await sip_call.result == 486


async def test_ending_an_answered_call_sends_bye(sip_call, sip_panel, client):
    await client.post(f"/calls/{sip_call.id}/answer")
    await wait_until(lambda: sip_panel.call_state == "active")

    await client.post(f"/calls/{sip_call.id}/end")

    assert await sip_call.result == 200


async def test_deadline_releases_the_panel(sip_call, context, clock):
    clock.advance(seconds=60)

    await expire_calls(context)

    assert await sip_call.result == 480


async def test_cancel_by_the_visitor_is_a_missed_call(sip_call, sip_panel, execute_statement):
    sip_panel.hang_up()

    assert await wait_for_final_state(execute_statement) == "missed"


async def test_cancel_is_stored_after_a_database_failure(sip_call, sip_panel, execute_statement, monkeypatch):
    async def fail_once(*_arguments):
        monkeypatch.setattr(registry, "finish_calls", finish_calls)
        raise ConnectionRefusedError

    monkeypatch.setattr(registry, "finish_calls", fail_once)

    sip_panel.hang_up()

    assert await wait_for_final_state(execute_statement) == "missed"


async def test_bye_from_the_visitor_ends_an_answered_call(sip_call, sip_panel, client, execute_statement):
    await client.post(f"/calls/{sip_call.id}/answer")
    await wait_until(lambda: sip_panel.call_state == "active")

    sip_panel.hang_up()

    assert await wait_for_final_state(execute_statement) == "ended"


async def test_starting_node_finishes_the_calls_of_its_previous_process(ring_flat, media_settings, clock, client):
    await ring_flat()
    app = create_media_app(media_settings, clock)

    async with app.router.lifespan_context(app):
        assert (await client.get("/calls/current")).json() is None
