from dataclasses import dataclass, field

from kalitka.commands import load_settings
from kalitka.gateways.door_relay import DoorRelay, HttpDoorRelay
from kalitka.gateways.home_network import HomeNetworkGateways, create_home_network_gateways
from kalitka.gateways.mail import MailGateway, create_mail_gateway
from kalitka.gateways.payments import PaymentGateways, create_payment_gateways
from kalitka.gateways.sms import KannelSettings, KannelSmsGateway, SmsGateway


@dataclass(frozen=True)
class Gateways:
    """The outside systems that the API calls. One that is None is not configured, and its feature is hidden."""

    sms: SmsGateway
    door_relay: DoorRelay
    mail: MailGateway | None = None
    payments: PaymentGateways | None = None
    home_network: HomeNetworkGateways = field(default_factory=HomeNetworkGateways)


def create_gateways() -> Gateways:
    """Build the production adapters from environment variables."""
    return Gateways(
        sms=KannelSmsGateway(load_settings(KannelSettings)),
        door_relay=HttpDoorRelay(),
        mail=create_mail_gateway(),
        payments=create_payment_gateways(),
        home_network=create_home_network_gateways(),
    )
