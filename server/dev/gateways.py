from dev.environment import DevEnvironment
from dev.fake_sms import FakeSmsGateway
from kalitka.gateways.door_relay import HttpDoorRelay
from kalitka.gateways.registry import Gateways


def create_dev_gateways(environment: DevEnvironment) -> Gateways:
    return Gateways(sms=FakeSmsGateway(), door_relay=HttpDoorRelay())
