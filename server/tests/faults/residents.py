"""What a resident does in several of the fault tests."""

from tests.support.home_network import get_json
from tests.support.servers import wait_until

INVOICE_AMOUNT = "1200.00"


async def wait_for_json(client, path, is_expected=bool):
    async def has_expected_body():
        return is_expected(await get_json(client, path))

    await wait_until(has_expected_body)


async def request_top_up(client):
    return await client.post("/payments", json={"items": [{"amount": "500.00"}]})


async def request_invoice_payment(client):
    invoice = next(invoice for invoice in await get_json(client, "/invoices") if invoice["unpaid"] == INVOICE_AMOUNT)
    return await client.post("/payments", json={"items": [{"invoiceId": invoice["id"], "amount": INVOICE_AMOUNT}]})


async def answer_call(client, sip_panel):
    await wait_for_json(client, "/calls/current")
    call = await get_json(client, "/calls/current")
    (await client.post(f"/calls/{call['id']}/answer")).raise_for_status()
    await wait_until(lambda: sip_panel.call_state == "active")
