"""Random sequences of payments, declines, callbacks, refunds, imports and lost messages.

The expected amounts come from the two simulators, which are the bank's and the supplier's own ledgers.
"""

import asyncio
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete, func, select

from dev.payments.bank_router import get_refundable_amount
from dev.payments.settlement import ACCEPTED_RESULT, REFUSED_AMOUNT
from kalitka.billing.models import StatementLine
from kalitka.payments.models import Payment
from tests.payments.driver import POWER, TOP_UP, PaymentDriver

PAY_COMMAND = "command=pay"
OPERATIONS = ["register.do", "getOrderStatus", "decline.do", "refund.do", "command=check", PAY_COMMAND]
AMOUNTS = st.just(REFUSED_AMOUNT) | st.decimals(Decimal("0.01"), 3000, places=2)
CARDS = st.sampled_from(["mir", "visa", "slowConfirmation", "declined", "threeDSecure", None])
LOST_OPERATIONS = st.sets(st.sampled_from(OPERATIONS), max_size=1)
MACHINE_SETTINGS = settings(
    max_examples=25, stateful_step_count=15, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, run, driver, transport, settlement, operator_client):
        super().__init__()
        self.run, self.driver, self.transport = run, driver, transport
        self.settlement, self.operator_client = settlement, operator_client
        self.clock = driver.context.clock
        self.invoice = run(driver.get_invoice())
        self.charged_amount = Decimal(self.invoice["amount"])
        self.period = self.invoice["period"]
        self.payments = []
        self.registries = []

    def get_credited_amount(self):
        return self.settlement.get_credited_amount(self.invoice["utilityAccountNo"])

    def get_amount_held_by_bank(self):
        return Decimal(sum(get_refundable_amount(self.driver.get_order(payment)) for payment in self.payments)) / 100

    def list_confirmed_items(self):
        started_ids = {payment["id"] for payment in self.payments}
        payments = self.run(self.driver.get_json("/payments"))["items"]
        confirmed_payments = [
            payment for payment in payments if payment["confirmedAt"] and payment["id"] in started_ids
        ]
        return [item for payment in confirmed_payments for item in payment["items"]]

    def drain_queues(self):
        self.transport.lost_requests, self.transport.lost_replies = set(), set()
        for payment in self.payments:
            self.run(self.driver.send_callback(payment))
        self.run(self.driver.run_jobs(minutes=31))
        self.resolve_transfers()
        self.run(self.driver.run_jobs(minutes=31))

    def resolve_transfers(self):
        """Act as the operator, who looks each unresolved transfer up in the settlement system."""
        for transfer in self.run(self.operator_client.get("/operator/payments/unresolved")).json()["transfers"]:
            record = self.settlement.records_by_transaction_id.get(transfer["transactionId"])
            body = {"state": "posted" if record and record.result == ACCEPTED_RESULT else "refused"}
            path = f"/operator/transfers/{transfer['transactionId']}"
            self.run(self.operator_client.put(path, json=body)).raise_for_status()

    @initialize(invoice_amount=AMOUNTS, top_up_amount=AMOUNTS)
    def start_first_payment(self, invoice_amount, top_up_amount):
        """Without it, most sequences would move no money."""
        self.start_payment({POWER: str(invoice_amount), TOP_UP: str(top_up_amount)}, "mir")

    @rule(amounts=st.dictionaries(st.sampled_from([POWER, TOP_UP]), AMOUNTS.map(str), min_size=1), card=CARDS)
    def start_payment(self, amounts, card):
        response = self.run(self.driver.request_payment(amounts))
        assert response.status_code in (201, 409, 502)
        if response.is_success:
            self.payments.append(response.json())
        if response.is_success and card:
            self.run(self.driver.enter_card(response.json(), card))

    @rule(data=st.data())
    def cancel_payment(self, data):
        self.run(self.driver.client.post(f"/payments/{data.draw(st.sampled_from(self.payments))['id']}/cancel"))

    @rule(minutes=st.sampled_from([1, 16]))
    def race_callbacks_with_jobs(self, minutes):
        async def run_concurrently():
            callbacks = [self.driver.send_callback(payment) for payment in self.payments[-2:] * 2]
            await asyncio.gather(self.driver.run_jobs(minutes=minutes), self.driver.run_jobs(), *callbacks)

        self.run(run_concurrently())

    @rule()
    def send_callback(self):
        self.run(self.driver.send_callback(self.payments[-1]))

    @rule(data=st.data(), percentage=st.sampled_from([100, 40]))
    def refund_at_bank(self, data, percentage):
        order = self.driver.get_order(data.draw(st.sampled_from(self.payments)))
        if kopecks := get_refundable_amount(order) * percentage // 100:
            self.driver.bank.refund_order(order, kopecks)

    @rule(lost_requests=LOST_OPERATIONS, lost_replies=LOST_OPERATIONS)
    def set_network_faults(self, lost_requests, lost_replies):
        self.transport.lost_requests, self.transport.lost_replies = lost_requests, lost_replies

    @rule(new_charge=st.none() | AMOUNTS)
    def export_registry(self, new_charge):
        # While a `pay` reply is missing, nobody can tell whether a registry includes that transfer.
        if any(item["postingState"] in ("queued", "unknown") for item in self.list_confirmed_items()):
            self.drain_queues()
        if new_charge:
            self.charged_amount += new_charge
            self.period = "2027-01"
        row = f";;{self.invoice['utilityAccountNo']};{self.charged_amount - self.get_credited_amount()}"
        self.registries.append((row, {"supplier": "1001", "period": self.period, "asOf": self.clock.now().isoformat()}))
        self.clock.advance(seconds=1)

    @precondition(lambda machine: machine.registries)
    @rule(data=st.data())
    def import_registry(self, data):
        self.upload_registry(*data.draw(st.sampled_from(self.registries)))

    def upload_registry(self, row, options):
        self.run(self.operator_client.post("/operator/invoices/import", params=options, content=row)).raise_for_status()

    @invariant()
    def assert_balance_equals_lines_and_top_ups(self):
        async def sum_statement_lines():
            is_own_line = StatementLine.account_id == self.invoice["accountId"]
            async with self.driver.context.create_session() as session:
                return await session.scalar(select(func.sum(StatementLine.amount)).where(is_own_line)) or 0

        top_ups = [item for item in self.list_confirmed_items() if not item["invoiceId"]]
        assert (
            Decimal(self.run(self.driver.get_balance())) == self.run(sum_statement_lines()) == sum_net_amounts(top_ups)
        )

    def teardown(self):
        self.drain_queues()
        if self.registries:
            self.upload_registry(*self.registries[-1])
        self.assert_ledgers_match()
        self.export_registry(None)
        self.upload_registry(*self.registries[-1])
        self.assert_ledgers_match()

    def assert_ledgers_match(self):
        items, invoice = self.list_confirmed_items(), self.run(self.driver.get_invoice())
        transfers = [item for item in items if item["invoiceId"]]
        supplier_balance = self.charged_amount - self.get_credited_amount()
        # A refund in the bank's console cannot recall money that the supplier already holds.
        unrecalled_amount = sum(
            Decimal(item["refundedAmount"]) for item in transfers if item["postingState"] == "posted"
        )
        assert invoice["pendingPaymentId"] is None
        assert sum_net_amounts(items) == self.get_amount_held_by_bank()
        assert 0 <= self.get_credited_amount() - sum_net_amounts(transfers) <= unrecalled_amount
        assert 0 <= Decimal(invoice["amount"]) - Decimal(invoice["paid"]) - supplier_balance <= unrecalled_amount


def sum_net_amounts(items):
    return sum(Decimal(item["amount"]) - Decimal(item["refundedAmount"]) for item in items)


@pytest.mark.timeout(600)
async def test_no_sequence_loses_or_doubles_money(
    context, create_flat, sign_in, simulators, transport, operator_client, execute_statement
):
    loop = asyncio.get_running_loop()

    def run(coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, loop).result()

    def create_machine():
        run(execute_statement(delete(Payment)))
        driver = PaymentDriver(run(sign_in(run(create_flat()).holder)), context, simulators, transport)
        return LedgerMachine(run, driver, transport, simulators.settlement, operator_client)

    # Hypothesis is synchronous, so it runs in a thread and hands each step to this event loop.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
