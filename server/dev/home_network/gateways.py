from dev.environment import DevEnvironment
from dev.home_network.fakes import FakeAcsGateway, FakeRadiusGateway, FakeSocketGateway
from kalitka.gateways.home_network import HomeNetworkGateways


def create_dev_home_network_gateways(environment: DevEnvironment) -> HomeNetworkGateways:
    # The delays are long enough for the app's pending states to be seen.
    return HomeNetworkGateways(
        radius=FakeRadiusGateway(),
        acs=FakeAcsGateway(environment.faults, response_delay_seconds=1.5),
        sockets=FakeSocketGateway(environment.faults, response_delay_seconds=0.5),
    )
