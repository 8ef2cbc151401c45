from dataclasses import dataclass


@dataclass(frozen=True)
class PaymentGateways: ...


def create_payment_gateways() -> PaymentGateways | None:
    return None
