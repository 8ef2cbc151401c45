from dataclasses import dataclass

from kalitka.commands import load_settings
from kalitka.gateways.door_relay import DoorRelay, HttpDoorRelay
from kalitka.gateways.sms import KannelSettings, KannelSmsGateway, SmsGateway


@dataclass(frozen=True)
class Gateways:
    """The outside systems that the API calls."""

    sms: SmsGateway
    door_relay: DoorRelay


def create_gateways() -> Gateways:
    """Build the production adapters from environment variables."""
    return Gateways(sms=KannelSmsGateway(load_settings(KannelSettings)), door_relay=HttpDoorRelay())
