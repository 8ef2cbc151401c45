"""Who may call each route. A route that is not listed here admits only its default caller."""

from tests.contract.provider import Caller

EVERYONE = frozenset(Caller)
UNRESTRICTED_HOUSEHOLD = frozenset({Caller.HOLDER, Caller.MEMBER})
HOUSEHOLD = UNRESTRICTED_HOUSEHOLD | {Caller.RESTRICTED_MEMBER}
# The routes of the next four groups act on the caller's own user, account or city.
ANY_HOLDER = frozenset({Caller.HOLDER, Caller.NEIGHBOUR})
ANY_UNRESTRICTED_RESIDENT = UNRESTRICTED_HOUSEHOLD | {Caller.NEIGHBOUR}
ANY_RESIDENT = HOUSEHOLD | {Caller.NEIGHBOUR}
ANY_USER = ANY_RESIDENT | {Caller.REMOVED_MEMBER}

ROUTES_BY_CALLERS = {
    EVERYONE: [
        "POST /auth/code",
        "POST /auth/verify",
        "GET /bank/callback",
        "POST /bank/callback",
        "GET /bank/return/{payment_id}",
        "GET /guest/{token}",
        "HEAD /guest/{token}",
        "POST /guest/{token}",
        "GET /health",
        "GET /staff/assets/{file_name}",
        "GET /staff/sign-in",
        "GET /static/{file_name}",
    ],
    ANY_USER: [
        "GET /addresses",
        "POST /auth/sign-out",
        "GET /calls/current",
        "GET /cards",
        "GET /channels",
        "GET /chat",
        "POST /chat/handover",
        "GET /chat/messages",
        "POST /chat/messages",
        "PUT /chat/read",
        "POST /contracts/code",
        "POST /contracts/join",
        "GET /events",
        "GET /home",
        "GET /intercoms",
        "GET /invitations",
        "GET /invoices",
        "DELETE /me",
        "GET /me",
        "PATCH /me",
        "GET /me/devices",
        "GET /me/notifications",
        "PATCH /me/notifications",
        "GET /order-types",
        "GET /orders",
        "GET /payments",
    ],
    ANY_RESIDENT: [
        "GET /cameras",
        "GET /cameras/{camera_id}/live.m3u8",
        "GET /cameras/{camera_id}/preview",
        "GET /cameras/{camera_id}/thumbnail.jpg",
        "GET /household",
        "GET /internet",
        "GET /network",
        "POST /network/check",
        "POST /order-photos",
        "GET /parking/counts",
        "GET /parking/zones",
        "GET /schedule",
        "GET /services",
        "GET /sockets",
        "POST /sockets/power-off",
        "GET /statement",
        "POST /statement/email",
        "GET /wifi/hotspots",
        "GET /wifi/network",
    ],
    ANY_UNRESTRICTED_RESIDENT: [
        "POST /internet/block",
        "POST /internet/override",
        "PUT /schedule",
        "PUT /services/{service_id}",
    ],
    ANY_HOLDER: ["POST /household/invitations"],
    HOUSEHOLD: [
        "POST /calls/{call_id}/answer",
        "POST /calls/{call_id}/decline",
        "POST /calls/{call_id}/end",
        "GET /intercoms/{intercom_id}/archive",
        "GET /intercoms/{intercom_id}/archive/playback",
        "GET /intercoms/{intercom_id}/guest-passes",
        "POST /intercoms/{intercom_id}/guest-passes",
        "POST /intercoms/{intercom_id}/open",
        "POST /intercoms/{intercom_id}/test-call",
        "PUT /me/account",
        "DELETE /me/contracts/{account_id}",
        "GET /media/{token}/archive.m3u8",
        "GET /media/{token}/clip.mp4",
        "GET /media/{token}/event.jpg",
        "GET /media/{token}/live.m3u8",
        "GET /media/{token}/live/init/{range_id}.mp4",
        "GET /media/{token}/live/parts/{sequence_number}/{part_index}.mp4",
        "GET /media/{token}/live/segments/{sequence_number}.mp4",
        "GET /media/{token}/recordings/{started_at}.mp4",
        "GET /media/{token}/snapshot.jpg",
        "GET /media/{token}/thumbnail.jpg",
        "GET /order-photos/{token}",
        "POST /orders",
        "GET /orders/{order_id}",
        "POST /orders/{order_id}/cancel",
        "GET /payments/{payment_id}",
        "POST /payments/{payment_id}/check",
        "POST /payments/{payment_id}/email",
        "GET /receipts/{token}",
        "POST /rooms/join",
        "PATCH /sockets/{socket_id}",
        "POST /sockets/{socket_id}",
    ],
    UNRESTRICTED_HOUSEHOLD: ["POST /payments"],
}
CALLERS_BY_ROUTE = {route: callers for callers, routes in ROUTES_BY_CALLERS.items() for route in routes}
DEFAULT_CALLER_BY_PATH_PREFIX = {"operator": Caller.OPERATOR, "radius": Caller.RADIUS_SERVER, "staff": Caller.AGENT}


def get_default_caller(route):
    return DEFAULT_CALLER_BY_PATH_PREFIX.get(route.split("/")[1], Caller.HOLDER)


def get_allowed_callers(route):
    return CALLERS_BY_ROUTE.get(route, {get_default_caller(route)})
