"""A valid request for every route, which names the holder's rows wherever the route takes an id."""

import json
import re
from urllib.parse import quote, urlencode

from pydantic import SecretStr

from dev.flats import CITY_NAME, STREET
from kalitka.calls.publishing import RoomToken
from kalitka.city.cameras import CityCamerasToken
from kalitka.media.urls import MediaToken
from kalitka.payments.urls import ReceiptToken
from kalitka.support.orders.photos import PhotoToken
from tests.contract.provider import Caller
from tests.support.helpdesk import encode_image
from tests.support.panels import MEDIA_NODE_NAME

FOREIGN_SECRET_KEY = SecretStr("a-secret-key-of-another-installation")
NOW = "2027-01-09T12:00:00Z"
LATER = "2027-01-09T18:00:00Z"
NOW_EPOCH_MS = 1_799_496_000_000
UNUSED_ID = "00000000-0000-4000-8000-000000000000"
PHONE = "+79125550170"
EMAIL = "anna@example.com"
PHOTO = encode_image()
BUILDING = {"city": CITY_NAME, "street": STREET, "building": "12"}
FOOTAGE_RANGE = {"start": NOW_EPOCH_MS - 1000, "end": NOW_EPOCH_MS}
STATEMENT_LINE = {"amount": "100.00", "externalId": "line-1", "note": "Cash desk"}
PATH_PARAMETERS = {
    "city_name": CITY_NAME,
    "code": "tv",
    "file_name": "base.css",
    "name": "east",
    "number": "1001999",
    "part_index": 0,
    "range_id": UNUSED_ID,
    "sequence_number": 0,
    "service_id": "tv",
    "started_at": NOW_EPOCH_MS,
    "status": "scheduled",
    "supplier_code": "1001",
    "tariff_id": "tv-plus",
}


def sign_token(provider, caller, token_type, **claims):
    """Sign the holder's rows over to a resident's own device. Other callers can only sign with a key of their own."""
    device = provider.devices.get(caller, provider.devices[Caller.HOLDER])
    secret_key = provider.context.settings.secret_key if caller in provider.devices else FOREIGN_SECRET_KEY
    return token_type(device_id=device.id, user_id=device.user_id, **claims).sign(secret_key)


def build_token(provider, caller, path):
    ids = provider.ids
    match path.split("/")[1]:
        case "cameras":
            return sign_token(provider, caller, CityCamerasToken, city_id=ids["city_id"])
        case "guest":
            return ids["guest_token"]
        case "media":
            return sign_token(
                provider, caller, MediaToken, camera_id=ids["panel_camera_id"], intercom_id=ids["intercom_id"]
            )
        case "order-photos":
            return sign_token(provider, caller, PhotoToken, photo_id=ids["photo_id"])
        case "receipts":
            return sign_token(provider, caller, ReceiptToken, payment_id=ids["payment_id"], language="en")
        case "rooms":
            return sign_token(provider, caller, RoomToken, call_id=ids["test_call_id"])


def build_resident_samples(ids, token):
    order = {"type": "plumber", "addressId": ids["address_id"], "preferredDate": "2027-01-12", "comment": "Tap"}
    guest_pass = {"durationMinutes": 60, "guestName": "Olga", "isSingleUse": True}
    rule = {"days": [1], "start": "21:00", "end": "23:00"}
    received_invitation = {"invitation_id": ids["received_invitation_id"]}
    return {
        "POST /auth/code": {"json": {"login": PHONE}},
        "POST /auth/verify": {"json": {"login": PHONE, "code": "000000", "deviceName": "Phone"}},
        "GET /bank/callback": {"query": {"orderNumber": ids["payment_id"]}},
        "POST /bank/callback": {"json": {"orderNumber": ids["payment_id"]}},
        "GET /cameras/{camera_id}/live.m3u8": {"query": {"token": token}},
        "GET /cameras/{camera_id}/thumbnail.jpg": {"query": {"token": token}},
        "GET /chat/messages": {"query": {"cursor": 10, "limit": 5}},
        "POST /chat/messages": {"json": {"text": "What is my balance?"}},
        "PUT /chat/read": {"json": {"sequence": 1}},
        "POST /contracts/code": {"json": {"contractNo": ids["contract_no"]}},
        "POST /contracts/join": {"json": {"contractNo": ids["contract_no"], "code": "000000"}},
        "GET /events": {"query": {"intercomId": ids["intercom_id"], "since": NOW, "until": LATER, "limit": 5}},
        "POST /household/invitations": {"json": {"phone": PHONE}},
        "PATCH /household/members/{user_id}": {"json": {"restrictedBilling": False}},
        "GET /intercoms/{intercom_id}/archive": {"query": {"date": "2027-01-09"}},
        "GET /intercoms/{intercom_id}/archive/playback": {"query": {"at": NOW}},
        "POST /intercoms/{intercom_id}/guest-passes": {"json": guest_pass},
        "POST /intercoms/{intercom_id}/open": {"json": {"expiresAt": LATER}},
        "POST /invitations/{invitation_id}/accept": {"path": received_invitation},
        "POST /invitations/{invitation_id}/decline": {"path": received_invitation},
        "PATCH /me": {"json": {"name": "Anna", "email": EMAIL}},
        "PUT /me/account": {"json": {"accountId": ids["account_id"]}},
        "PATCH /me/notifications": {"json": {"notifyCalls": True}},
        "GET /media/{token}/archive.m3u8": {"query": FOOTAGE_RANGE},
        "GET /media/{token}/clip.mp4": {"query": FOOTAGE_RANGE},
        "GET /media/{token}/event.jpg": {"query": {"at": NOW_EPOCH_MS}},
        "GET /media/{token}/thumbnail.jpg": {"query": {"at": NOW_EPOCH_MS}},
        "POST /order-photos": {"files": {"file": PHOTO}},
        "POST /orders": {"json": order},
        "POST /payments": {"json": {"items": [{"invoiceId": ids["invoice_id"], "amount": "100.00"}]}},
        "POST /payments/{payment_id}/email": {"json": {"email": EMAIL}},
        "GET /radius/profile": {"query": {"username": "flat-100"}},
        # The offer is read after the token is checked. A valid one would open sockets.
        "POST /rooms/join": {"json": {"roomToken": token, "sdp": "v=0"}},
        "PUT /schedule": {"json": {"revision": 0, "rules": [rule]}},
        "PUT /services/{service_id}": {"json": {"state": "active", "expectedMonthlyFee": "200.00"}},
        "PATCH /sockets/{socket_id}": {"json": {"name": "Lamp"}},
        "POST /sockets/{socket_id}": {"json": {"powered": False}},
        "GET /statement": {"query": {"cursor": "2026-12"}},
        "POST /statement/email": {"json": {"email": EMAIL, "month": "2026-12"}},
    }


def build_operator_samples(ids):
    account = {
        "addresses": [BUILDING | {"flat": "100"}],
        "holderName": "Anna",
        "holderPhone": PHONE,
        "internetTariff": "internet-500",
        "openingBalance": "0.00",
        "services": ["internet"],
        "startDate": "2026-01-09",
    }
    line = {"acsDeviceId": "router-1", "nasAddress": "127.0.0.1", "radiusUsername": "anna", "tierMbps": 100}
    panel = {
        "archiveDays": 7,
        "mediaNode": MEDIA_NODE_NAME,
        "name": "Entrance 2",
        "relayAuth": "basic",
        "relayNumber": 1,
        "relayPassword": "relay-password",
        "relayUrl": "http://127.0.0.1",
        "relayUsername": "admin",
        "rtspUrl": "rtsp://127.0.0.1/stream",
        "sipPassword": "sip-password",
        "vendor": "beward",
    }
    registry_options = {
        "asOf": NOW,
        "columns": "account,amount",
        "dueDate": "2027-01-25",
        "encoding": "utf_8",
        "period": "2027-01",
        "supplier": "1001",
        "supplierName": "City Power",
    }
    names = {"nameEn": "Home TV", "nameRu": "Домашнее ТВ"}
    return {
        "PUT /operator/accounts/{contract_no}": {"json": account},
        "POST /operator/accounts/{contract_no}/adjustments": {"json": STATEMENT_LINE},
        "PUT /operator/accounts/{contract_no}/line": {"json": line},
        "PUT /operator/accounts/{contract_no}/line/state": {"json": {"state": "down"}},
        "POST /operator/accounts/{contract_no}/payments": {"json": STATEMENT_LINE},
        "PUT /operator/accounts/{contract_no}/services/{code}": {"json": {"state": "active", "tariffId": "tv"}},
        "POST /operator/accounts/{contract_no}/sockets": {"json": {"name": "Lamp", "topic": "lamp"}},
        "POST /operator/chats/{thread_id}/messages": {"json": {"agentName": "Olga", "text": "Hello"}},
        "PUT /operator/cities/{city_name}/wifi": {"json": {"ssid": "City_Free", "password": "linden-4810"}},
        "PUT /operator/cities/{name}": {"json": {"timeZone": "Europe/Moscow"}},
        "POST /operator/invoices/import": {"query": registry_options, "content": b"1001000100;100.00"},
        "PUT /operator/media-nodes/{name}": {"json": {"publicUrl": "http://127.0.0.1"}},
        "PUT /operator/order-types/{code}": {"json": names | {"position": 1}},
        "PUT /operator/orders/{order_id}/status": {"json": {"status": "scheduled", "scheduledDate": "2027-01-12"}},
        "POST /operator/outages": {"json": BUILDING | {"etaAt": LATER, "text": "Repair"}},
        "PUT /operator/outages/{outage_id}": {"json": {"etaAt": LATER, "text": "Repair"}},
        "GET /operator/panels": {"query": {"cursor": "a"}},
        "PUT /operator/panels/{panel_id}": {"json": panel},
        "PUT /operator/panels/{panel_id}/flats": {"json": {"buildings": [BUILDING | {"flats": "100-102"}]}},
        "POST /operator/parking/readings": {"json": {"city": CITY_NAME, "zone": "101", "free": 5, "measuredAt": NOW}},
        "PUT /operator/suppliers/{supplier_code}/accounts/{number}": {"json": {"contractNo": ids["contract_no"]}},
        "PUT /operator/tariffs/{tariff_id}": {"json": names | {"code": "tv", "isDefault": False, "monthlyFee": "1.00"}},
        "PUT /operator/transfers/{transaction_id}": {"json": {"state": "posted", "postedAt": NOW}},
    }


def build_staff_samples(csrf_token):
    form = {"csrfToken": csrf_token}
    outage_form = form | {"text": "Repair", "eta": "2027-01-09T21:00"}
    return {
        "GET /staff/assets/{file_name}": {"path": {"file_name": "staff.css"}},
        "POST /staff/chats/{thread_id}/close": {"form": form | {"sequence": 3}},
        "POST /staff/chats/{thread_id}/reply": {"form": form | {"text": "Hello", "idempotencyKey": UNUSED_ID}},
        "POST /staff/orders/{order_id}/status/{status}": {"form": form | {"scheduledDate": "2027-01-12"}},
        "POST /staff/outages": {"form": outage_form | BUILDING},
        "POST /staff/outages/{outage_id}": {"form": outage_form},
        "POST /staff/outages/{outage_id}/resolve": {"form": form},
        "POST /staff/sign-in": {"form": form},
        "POST /staff/sign-out": {"form": form},
    }


def build_sample(provider, caller, route):
    """Return the request's parts under the keys `path`, `query`, `json`, `form`, `files` and `content`."""
    ids, token = provider.ids, build_token(provider, caller, route)
    samples = (
        build_resident_samples(ids, token) | build_operator_samples(ids) | build_staff_samples(provider.csrf_token)
    )
    values = PATH_PARAMETERS | ids | {"token": token}
    return {"path": {name: values[name] for name in re.findall(r"\{(\w+)\}", route)}} | samples.get(route, {})


async def send_sample(provider, caller, route, sample):
    """Encode the sample here, because httpx refuses lone surrogates."""
    method, path = route.split()
    path = path.format_map({name: quote(str(value), errors="surrogatepass") for name, value in sample["path"].items()})
    url = f"{path}?{urlencode(sample.get('query', {}), errors='surrogatepass')}"
    content, headers = sample.get("content"), {}
    if "json" in sample:
        content, headers = json.dumps(sample["json"]), {"Content-Type": "application/json"}
    elif "form" in sample:
        content = urlencode(sample["form"], errors="surrogatepass")
        headers = {"Content-Type": "application/x-www-form-urlencoded"}
    return await provider.send_request(caller, method, url, content=content, files=sample.get("files"), headers=headers)
