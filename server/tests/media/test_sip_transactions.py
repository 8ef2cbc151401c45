from unittest.mock import ANY, Mock

import pytest

from kalitka.media.sip.transactions import SipTransport
from tests.media.scripted_panel import PANEL_ADDRESS
from tests.support.servers import wait_until


def build_request(method, via="127.0.0.1:5062"):
    return (
        f"{method} sip:48@127.0.0.1 SIP/2.0\r\nVia: SIP/2.0/UDP {via};branch=z9hG4bK1\r\n"
        f"From: <sip:panel@127.0.0.1>;tag=1\r\nTo: <sip:48@127.0.0.1>\r\nCall-ID: 1\r\nCSeq: 1 {method}\r\n\r\n"
    ).encode()


@pytest.fixture
def transactions():
    return []


@pytest.fixture
def sent_status_codes():
    return []


@pytest.fixture
def send_datagram(sent_status_codes):
    return Mock(side_effect=lambda data, _address: sent_status_codes.append(int(data.split()[1])))


@pytest.fixture
async def transport(transactions, send_datagram):
    transport = SipTransport(transactions.append)
    transport.connection_made(Mock(is_closing=lambda: False, sendto=send_datagram))
    return transport


@pytest.fixture
def ringing_invite(transport, transactions):
    transport.datagram_received(build_request("INVITE"), PANEL_ADDRESS)
    transactions[0].send_response(180)
    return transactions[0]


async def test_duplicate_invite_starts_no_second_call(transport, ringing_invite, transactions):
    transport.datagram_received(build_request("INVITE"), PANEL_ADDRESS)

    assert transactions == [ringing_invite]


async def test_duplicate_invite_gets_the_same_response(transport, ringing_invite, sent_status_codes):
    transport.datagram_received(build_request("INVITE"), PANEL_ADDRESS)

    assert sent_status_codes == [180, 180]


async def test_unacknowledged_final_response_is_retransmitted(ringing_invite, sent_status_codes):
    ringing_invite.send_response(486)

    assert await wait_until(lambda: sent_status_codes.count(486) >= 2)


async def test_cancel_terminates_the_invite(transport, ringing_invite, sent_status_codes):
    transport.datagram_received(build_request("CANCEL"), PANEL_ADDRESS)

    assert sent_status_codes == [180, 200, 487]


async def test_cancel_from_another_host_gets_481(transport, ringing_invite, sent_status_codes):
    transport.datagram_received(build_request("CANCEL"), ("127.0.0.2", 5062))

    assert sent_status_codes == [180, 481]


@pytest.mark.parametrize(
    ("via", "expected_port"),
    [
        pytest.param("127.0.0.1:5064", 5064, id="listens on another port"),
        pytest.param("127.0.0.1", 5060, id="listens on the default port"),
        pytest.param("127.0.0.1:5064;rport", 5062, id="asks for its source port"),
        pytest.param("127.0.0.2:5064", 5062, id="behind NAT"),
    ],
)
async def test_response_goes_to_the_port_on_which_the_panel_listens(transport, send_datagram, via, expected_port):
    transport.datagram_received(build_request("CANCEL", via), PANEL_ADDRESS)

    send_datagram.assert_called_once_with(ANY, ("127.0.0.1", expected_port))


@pytest.mark.parametrize(
    "datagram",
    [
        pytest.param(b"\r\n\r\n", id="keep-alive"),
        pytest.param(build_request("INVITE", via="127.0.0.1:65536"), id="port out of range"),
        pytest.param(build_request("INVITE", via="a," * 3000), id="thousands of header values"),
    ],
)
async def test_unusable_datagram_starts_no_transaction(transport, transactions, datagram):
    transport.datagram_received(datagram, PANEL_ADDRESS)

    assert transactions == []
