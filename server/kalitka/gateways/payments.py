import os
from dataclasses import dataclass

from kalitka.commands import load_settings
from kalitka.gateways.bank import BankGateway
from kalitka.gateways.rbs import RbsBankGateway, RbsSettings
from kalitka.gateways.settlement import OsmpSettings, OsmpSettlementGateway, SettlementGateway


@dataclass(frozen=True)
class PaymentGateways:
    bank: BankGateway
    # Without it, only the provider's own balance can be paid.
    settlement: SettlementGateway | None


def create_settlement_gateway() -> SettlementGateway | None:
    if not os.environ.get("KALITKA_SETTLEMENT_URL"):
        return None
    settings = load_settings(OsmpSettings)
    return OsmpSettlementGateway(settings, settings.create_http_client())


def create_payment_gateways() -> PaymentGateways | None:
    if not os.environ.get("KALITKA_BANK_URL"):
        return None
    settings = load_settings(RbsSettings)
    return PaymentGateways(RbsBankGateway(settings, settings.create_http_client()), create_settlement_gateway())
