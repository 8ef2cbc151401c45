from dev.environment import DevEnvironment
from kalitka.gateways.payments import PaymentGateways


def create_dev_payment_gateways(environment: DevEnvironment) -> PaymentGateways | None:
    return None
