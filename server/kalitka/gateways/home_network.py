import os
from dataclasses import dataclass

from kalitka.commands import load_settings
from kalitka.gateways.acs import AcsGateway, GenieAcsGateway, GenieAcsSettings
from kalitka.gateways.radius import PyradGateway, RadiusGateway, RadiusSettings
from kalitka.gateways.sockets import MqttSettings, SocketGateway, TasmotaGateway


@dataclass(frozen=True)
class HomeNetworkGateways:
    radius: RadiusGateway | None = None
    acs: AcsGateway | None = None
    sockets: SocketGateway | None = None


def create_home_network_gateways() -> HomeNetworkGateways:
    return HomeNetworkGateways(
        radius=PyradGateway(load_settings(RadiusSettings)) if os.environ.get("KALITKA_RADIUS_SECRET") else None,
        acs=GenieAcsGateway(load_settings(GenieAcsSettings)) if os.environ.get("KALITKA_ACS_URL") else None,
        sockets=TasmotaGateway(load_settings(MqttSettings)) if os.environ.get("KALITKA_MQTT_HOST") else None,
    )
