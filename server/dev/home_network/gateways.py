from dev.environment import DevEnvironment
from kalitka.gateways.home_network import HomeNetworkGateways


def create_dev_home_network_gateways(environment: DevEnvironment) -> HomeNetworkGateways:
    return HomeNetworkGateways()
