from dev.billing.gateways import create_dev_mail_gateway
from dev.environment import DevEnvironment
from dev.fake_sms import FakeSmsGateway
from dev.home_network.gateways import create_dev_home_network_gateways
from dev.payments.gateways import create_dev_payment_gateways
from kalitka.gateways.door_relay import HttpDoorRelay
from kalitka.gateways.registry import Gateways


def create_dev_gateways(environment: DevEnvironment) -> Gateways:
    return Gateways(
        sms=FakeSmsGateway(),
        door_relay=HttpDoorRelay(),
        home_network=create_dev_home_network_gateways(environment),
        payments=create_dev_payment_gateways(environment),
        mail=create_dev_mail_gateway(environment),
    )
