from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kalitka.auth.dependencies import CurrentAccount
from kalitka.backoffice.lookups import get_city
from kalitka.billing.subscriptions import ServiceCode, require_service
from kalitka.city.dependencies import AccountCity
from kalitka.city.json_rows import render_rows_as_json
from kalitka.city.models import Hotspot, WifiNetwork
from kalitka.city.schemas import HotspotResponse, WifiNetworkRequest, WifiNetworkResponse
from kalitka.context import DbSession

router = APIRouter(tags=["city"])
operator_router = APIRouter(tags=["operator"])


@router.get("/wifi/network")
async def get_wifi_network(
    account: CurrentAccount, city: AccountCity, session: DbSession
) -> WifiNetworkResponse | None:
    """Return the credentials of the city's network, or null if the operator has set none."""
    await require_service(session, account.id, ServiceCode.INTERNET)
    network = await session.get(WifiNetwork, city.id)
    return WifiNetworkResponse.model_validate(network) if network else None


@router.get("/wifi/hotspots", response_model=list[HotspotResponse])
async def list_hotspots(city: AccountCity, session: DbSession) -> Response:
    """List all of the city's hotspots, so that the phone sorts them without sending its location."""
    query = select(Hotspot.id, Hotspot.name, Hotspot.ssid, Hotspot.lat, Hotspot.lon).where(Hotspot.city_id == city.id)
    return await render_rows_as_json(session, query.order_by(Hotspot.name))


@operator_router.put("/cities/{city_name}/wifi", status_code=204)
async def set_wifi_network(city_name: str, body: WifiNetworkRequest, session: DbSession) -> None:
    city = await get_city(session, city_name)
    credentials = {"ssid": body.ssid, "password": body.password}
    await session.execute(
        insert(WifiNetwork)
        .values(city_id=city.id, **credentials)
        .on_conflict_do_update(index_elements=[WifiNetwork.city_id], set_=credentials)
    )
    await session.commit()
