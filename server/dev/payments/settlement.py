"""The state and rules of a simulated city settlement system."""

from decimal import Decimal

from pydantic import BaseModel

ACCEPTED_RESULT = 0
SUPPLIER_REFUSAL_RESULT = 7
INACTIVE_ACCOUNT_RESULT = 79
# Passes `check` and is refused at `pay`, which shows the automatic refund.
REFUSED_AMOUNT = Decimal("13.13")


class SettlementRecord(BaseModel):
    account: str
    amount: Decimal
    result: int


class SettlementSimulator(BaseModel):
    records_by_transaction_id: dict[str, SettlementRecord] = {}
    inactive_accounts: set[str] = set()

    def check_account(self, account: str) -> int:
        return INACTIVE_ACCOUNT_RESULT if account in self.inactive_accounts else ACCEPTED_RESULT

    def pay_account(self, transaction_id: str, account: str, amount: Decimal) -> int:
        result = SUPPLIER_REFUSAL_RESULT if amount == REFUSED_AMOUNT else self.check_account(account)
        record = SettlementRecord(account=account, amount=amount, result=result)
        return self.records_by_transaction_id.setdefault(transaction_id, record).result

    def get_credited_amount(self, account: str) -> Decimal:
        records = self.records_by_transaction_id.values()
        amounts = [record.amount for record in records if (record.account, record.result) == (account, ACCEPTED_RESULT)]
        return sum(amounts, Decimal(0))
