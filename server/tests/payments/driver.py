import httpx

from dev.payments.cards import TEST_CARDS
from kalitka.payments.jobs import WORK_QUEUES

POWER = "City Power"
HEATING = "District Heating"
TOP_UP = None


class FaultyTransport(httpx.ASGITransport):
    """Loses the requests, or only the replies, whose URL contains one of the given strings."""

    def __init__(self, app):
        super().__init__(app)
        self.lost_requests = set()
        self.lost_replies = set()

    async def handle_async_request(self, request):
        if any(marker in str(request.url) for marker in self.lost_requests):
            raise httpx.ConnectError("request lost")
        response = await super().handle_async_request(request)
        if any(marker in str(request.url) for marker in self.lost_replies):
            raise httpx.ReadTimeout("reply lost")
        return response


class PaymentDriver:
    """Acts as a resident, on the API and on the bank's page. `amounts` maps a supplier, or `TOP_UP`, to its amount."""

    def __init__(self, client, context, simulators, transport):
        self.client = client
        self.context = context
        self.bank = simulators.bank
        self.bank_page = httpx.AsyncClient(transport=transport)

    async def get_json(self, path):
        return (await self.client.get(path)).raise_for_status().json()

    async def get_invoice(self, supplier=POWER):
        return next(invoice for invoice in await self.get_json("/invoices") if invoice["supplier"] == supplier)

    async def get_payment(self, payment):
        return await self.get_json(f"/payments/{payment['id']}")

    async def get_balance(self):
        return (await self.get_json("/home"))["account"]["balance"]

    def get_order(self, payment):
        order_number = payment["id"].replace("-", "")
        return next(order for order in self.bank.orders.values() if order.order_number == order_number)

    async def request_payment(self, amounts=None, headers=None, **fields):
        items = [
            {"invoiceId": supplier and (await self.get_invoice(supplier))["id"], "amount": amount}
            for supplier, amount in (amounts or {POWER: "1200.00"}).items()
        ]
        return await self.client.post("/payments", json={"items": items, **fields}, headers=headers)

    async def start_payment(self, amounts=None, **options):
        return (await self.request_payment(amounts, **options)).raise_for_status().json()

    async def enter_card(self, payment, card="mir", **fields):
        await self.bank_page.post(payment["paymentUrl"], data={"number": TEST_CARDS[card], **fields})

    async def send_callback(self, payment):
        return await self.client.get("/bank/callback", params={"orderNumber": self.get_order(payment).order_number})

    async def complete_payment(self, amounts=None, card="mir", **fields):
        payment = await self.start_payment(amounts)
        await self.enter_card(payment, card, **fields)
        await self.send_callback(payment)
        return await self.get_payment(payment)

    async def refund_at_bank(self, payment, kopecks):
        self.bank.refund_order(self.get_order(payment), kopecks)
        await self.send_callback(payment)

    async def run_jobs(self, **elapsed_time):
        self.context.clock.advance(**elapsed_time)
        for queue in WORK_QUEUES:
            await queue.process_due_rows(self.context)
