"""Gives one account a row of every kind that a route can name, and signs in every caller."""

import secrets

from sqlalchemy import select

from dev.billing.seed import add_tariffs
from dev.flats import CITY_NAME, create_flat, generate_logins
from dev.home_network.equipment import add_line, add_sockets
from dev.payments.seed import add_invoices, add_suppliers
from kalitka.accounts.service import add_member, get_or_create_user
from kalitka.auth.models import DeviceSession
from kalitka.auth.sessions import create_session_token
from kalitka.backoffice.models import OperatorKey
from kalitka.calls.lifecycle import start_call
from kalitka.city.models import CityCamera, HlsProbe, ParkingZone
from kalitka.household.invitations import create_invitation
from kalitka.media.models import Camera
from kalitka.payments.models import PaymentItem, PostingState
from kalitka.tokens import hash_random_token
from tests.contract.provider import Caller
from tests.payments.driver import HEATING, PaymentDriver
from tests.support.helpdesk import encode_image, list_messages, place_order, start_handed_over_chat, upload_photo
from tests.support.panels import MEDIA_NODE_NAME, add_panel
from tests.support.staff import StaffBrowser, add_agent

REMOVED_MEMBER_PHONE = "+79125550160"
INVITED_PHONE = "+79125550161"


async def arrange_provider(provider, simulators, bank_transport):
    context, holder = provider.context, provider.clients[Caller.HOLDER]
    async with context.create_session.begin() as session:
        panel = await add_panel(session, "entrance", "Entrance 2")
        await add_tariffs(session)
        await add_suppliers(session)
        flat, neighbour_flat, inviting_flat = [await add_equipped_flat(session, context.clock.now()) for _ in range(3)]
        await sign_in_residents(provider, session, flat, neighbour_flat)
        await add_city_services(provider, session, flat.address.city_id)
        call = await start_call(session, context.settings, flat.intercoms[0], context.clock.now())
        invitation = await create_invitation(
            session, inviting_flat.account.id, inviting_flat.holder.id, flat.holder.phone, context.clock.now()
        )
    provider.holder_phone = flat.holder.phone
    provider.ids |= {
        "account_id": str(flat.account.id),
        "address_id": str(flat.address.id),
        "call_id": str(call.id),
        "contract_no": flat.logins.contract_no,
        "device_id": str(provider.devices[Caller.HOLDER].id),
        "intercom_id": str(flat.intercoms[0].id),
        "panel_camera_id": str(panel.camera_id),
        "panel_id": panel.id,
        "received_invitation_id": str(invitation.id),
        "user_id": str(flat.member.id),
    }
    await sign_in_non_residents(provider)
    await add_household_rows(provider)
    await add_support_rows(provider, flat)
    await add_payment_rows(provider, PaymentDriver(holder, context, simulators, bank_transport))
    (await holder.delete(f"/household/members/{provider.devices[Caller.REMOVED_MEMBER].user_id}")).raise_for_status()


async def add_equipped_flat(session, now):
    flat = await create_flat(session, await generate_logins(session), now)
    add_line(session, flat)
    add_sockets(session, flat, now)
    await add_invoices(session, flat, now)
    return flat


async def sign_in_residents(provider, session, flat, neighbour_flat):
    now = provider.context.clock.now()
    removed_member = await get_or_create_user(session, REMOVED_MEMBER_PHONE, now)
    await add_member(session, flat.account.id, removed_member.id, now, restricted_billing=False)
    users = {
        Caller.HOLDER: flat.holder,
        Caller.MEMBER: flat.member,
        Caller.RESTRICTED_MEMBER: flat.restricted_member,
        Caller.REMOVED_MEMBER: removed_member,
        Caller.NEIGHBOUR: neighbour_flat.holder,
    }
    for caller, user in users.items():
        token = await create_session_token(session, provider.context, user, "Test phone")
        provider.clients[caller].headers["Authorization"] = f"Bearer {token}"
        provider.devices[caller] = await session.scalar(select(DeviceSession).filter_by(user_id=user.id))
        # A selection alone must grant nothing.
        provider.devices[caller].selected_account_id = flat.account.id


async def sign_in_non_residents(provider):
    context, key = provider.context, secrets.token_urlsafe()
    async with context.create_session.begin() as session:
        session.add(OperatorKey(name="test", key_hash=hash_random_token(key), created_at=context.clock.now()))
    provider.clients[Caller.OPERATOR].headers["Authorization"] = f"Bearer {key}"
    radius_password = context.gateways.home_network.radius.settings.rest_password
    provider.clients[Caller.RADIUS_SERVER].auth = ("freeradius", radius_password.get_secret_value())

    await add_agent(context)
    browser = StaffBrowser(provider.clients[Caller.AGENT])
    await browser.sign_in()
    provider.csrf_token = await browser.get_csrf_token()


async def add_city_services(provider, session, city_id):
    source = Camera(media_node_name=MEDIA_NODE_NAME, rtsp_url="rtsp://127.0.0.1/street", archive_days=0)
    camera = CityCamera(city_id=city_id, district="Central", title="Market Square", rtsp_camera=source)
    polygon = [[60.0, 24.0], [60.0, 24.1], [60.1, 24.1]]
    session.add_all([camera, ParkingZone(city_id=city_id, code="101", name="Market", capacity=20, polygon=polygon)])
    await session.flush()
    session.add(HlsProbe(camera_id=camera.id, thumbnail=encode_image()))
    provider.ids |= {"camera_id": str(camera.id), "city_id": str(city_id)}


async def post_json(client, path, body=None):
    return (await client.post(path, json=body)).raise_for_status().json()


async def add_household_rows(provider):
    holder, door_path = provider.clients[Caller.HOLDER], f"/intercoms/{provider.ids['intercom_id']}"
    created_pass = await post_json(holder, f"{door_path}/guest-passes", {"durationMinutes": 60, "isSingleUse": False})
    provider.ids |= {
        "guest_token": created_pass["url"].rpartition("/")[2],
        "invitation_id": (await post_json(holder, "/household/invitations", {"phone": INVITED_PHONE}))["id"],
        "pass_id": created_pass["guestPass"]["id"],
        "socket_id": (await holder.get("/sockets")).json()[0]["id"],
        "test_call_id": (await post_json(holder, f"{door_path}/test-call"))["id"],
    }


async def add_support_rows(provider, flat):
    holder, operator = provider.clients[Caller.HOLDER], provider.clients[Caller.OPERATOR]
    photo_id = (await upload_photo(holder)).json()["id"]
    thread_id = await start_handed_over_chat(holder, "What is my balance?")
    provider.ids |= {
        "message_id": (await list_messages(holder))[1]["id"],
        "order_id": (await place_order(provider.context, holder, flat, photoIds=[photo_id]))["id"],
        "outage_id": (await post_json(operator, "/operator/outages", {"city": CITY_NAME, "text": "Repair"}))["id"],
        "photo_id": photo_id,
        "thread_id": thread_id,
        "unattached_photo_id": (await upload_photo(holder)).json()["id"],
    }


async def add_payment_rows(provider, driver):
    payment = await driver.complete_payment(save="on")
    async with provider.context.create_session.begin() as session:
        transfer = await session.scalar(select(PaymentItem).filter_by(payment_id=payment["id"]))
        transfer.posting_state, transfer.pay_sent_at = PostingState.UNKNOWN, provider.context.clock.now()
    provider.ids |= {
        "card_id": (await driver.get_json("/cards"))[0]["id"],
        "invoice_id": (await driver.get_invoice(HEATING))["id"],
        "payment_id": payment["id"],
        "transaction_id": transfer.transaction_id,
    }
