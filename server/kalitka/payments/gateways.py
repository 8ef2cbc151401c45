from kalitka.context import AppContext
from kalitka.errors import FeatureUnavailableError
from kalitka.gateways.bank import BankGateway
from kalitka.gateways.settlement import SettlementGateway


def get_bank(context: AppContext) -> BankGateway:
    if context.gateways.payments is None:
        raise FeatureUnavailableError("KALITKA_BANK_URL is not set")
    return context.gateways.payments.bank


def get_settlement(context: AppContext) -> SettlementGateway:
    if context.gateways.payments is None or context.gateways.payments.settlement is None:
        raise FeatureUnavailableError("KALITKA_SETTLEMENT_URL is not set")
    return context.gateways.payments.settlement
