from dataclasses import dataclass


@dataclass(frozen=True)
class HomeNetworkGateways: ...


def create_home_network_gateways() -> HomeNetworkGateways:
    return HomeNetworkGateways()
