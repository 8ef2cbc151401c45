"""An authenticated panel sends intact and damaged requests in any order, while residents answer and hang up."""

import logging

from hypothesis import given
from hypothesis import strategies as st

from kalitka.media.sip.dialog import PanelDialog
from tests.contract.fuzzing import build_fuzz_settings, limit_memory, mutate_text
from tests.media.scripted_panel import OFFER, build_request, connect_scripted_panel

INVITE = build_request("INVITE", OFFER)
HEADERS_BEFORE_OFFER = [
    build_request("INVITE"),
    *(build_request(method, is_in_dialog=True) for method in ("INVITE", "UPDATE")),
]
REQUESTS_WITHOUT_BODY = [
    *map(build_request, ("REGISTER", "CANCEL", "OPTIONS", "INVITE")),
    *(build_request(method, is_in_dialog=True) for method in ("ACK", "BYE", "INFO", "INVITE")),
]


def choose_intact_or_damaged_text(texts):
    return st.sampled_from(texts).flatmap(lambda text: st.just(text) | mutate_text(text))


# A step is the text of a request, or the method of `PanelDialog` that a resident's action leads to.
steps = st.one_of(
    st.tuples(choose_intact_or_damaged_text(HEADERS_BEFORE_OFFER), choose_intact_or_damaged_text([OFFER])).map("".join),
    choose_intact_or_damaged_text(REQUESTS_WITHOUT_BODY),
    st.sampled_from([PanelDialog.answer_call, PanelDialog.end_call]),
)


async def run_step(panel, step):
    if isinstance(step, str):
        await panel.send_request(step)
    elif panel.dialogs:
        step(panel.dialogs[-1])


@build_fuzz_settings(example_count=40)
@given(
    first_steps=st.sampled_from([[INVITE, PanelDialog.answer_call], [INVITE], []]),
    later_steps=st.lists(steps, min_size=4, max_size=12),
)
async def test_node_takes_a_normal_call_after_any_sequence(node, intercom, caplog, first_steps, later_steps):
    caplog.clear()
    async with connect_scripted_panel(node, intercom) as panel:
        with limit_memory():
            for step in first_steps + later_steps:
                await run_step(panel, step)

        invite_response = await panel.start_answered_call()
        bye_response = await panel.send_request(build_request("BYE", is_in_dialog=True))

    assert (invite_response.status_code, bye_response.status_code) == (200, 200)
    assert all(transaction.is_completed for transaction in panel.transactions)
    assert [record for record in caplog.records if record.levelno >= logging.ERROR] == []
