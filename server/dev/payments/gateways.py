import httpx
from pydantic import SecretStr

from dev.environment import DevEnvironment
from dev.payments.simulators import PASSWORD, USERNAME
from kalitka.gateways.payments import PaymentGateways
from kalitka.gateways.rbs import RbsBankGateway, RbsSettings
from kalitka.gateways.settlement import OsmpSettings, OsmpSettlementGateway


def connect_to_simulators(base_url: str, client: httpx.AsyncClient) -> PaymentGateways:
    """Build the production adapters for the simulators under `base_url`."""
    password = SecretStr(PASSWORD)
    bank_settings = RbsSettings(url=f"{base_url}/bank/payment/rest", username=USERNAME, password=password)
    settlement_settings = OsmpSettings(url=f"{base_url}/settlement", username=USERNAME, password=password)
    return PaymentGateways(RbsBankGateway(bank_settings, client), OsmpSettlementGateway(settlement_settings, client))


def create_dev_payment_gateways(environment: DevEnvironment) -> PaymentGateways:
    return connect_to_simulators(f"{environment.api_url}/simulators", httpx.AsyncClient(timeout=None, trust_env=False))
