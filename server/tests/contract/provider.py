"""Both applications in this process, with a client for each kind of caller."""

from enum import StrEnum

import httpx

BASE_URL = "http://127.0.0.1"
MEDIA_PATH_PREFIXES = ("/media/", "/rooms/")


class Caller(StrEnum):
    ANONYMOUS = "anonymous"
    HOLDER = "holder"
    MEMBER = "member"
    RESTRICTED_MEMBER = "restricted member"
    REMOVED_MEMBER = "removed member"
    # The holder of another account, behind the same door.
    NEIGHBOUR = "neighbour"
    OPERATOR = "operator"
    AGENT = "agent"
    RADIUS_SERVER = "RADIUS server"


class Provider:
    def __init__(self, api_app, media_app):
        self.api_app = api_app
        self.media_app = media_app
        self.context = api_app.state.context
        transport = httpx.ASGITransport(self._dispatch_request)
        self.clients = {caller: httpx.AsyncClient(transport=transport, base_url=BASE_URL) for caller in Caller}
        # `arrange_provider` fills the rest. `ids` has the holder's rows by the name of their path parameter.
        self.ids = {}
        self.devices = {}
        self.holder_phone = None
        self.csrf_token = None

    def bind_connection(self, connection):
        """Make every session use `connection`, where its commit only releases a savepoint."""
        self._connection = connection
        for context in (self.context, self.media_app.state.node.context):
            context.create_session.configure(bind=connection, join_transaction_mode="create_savepoint")

    async def send_request(self, caller, method, url, **options):
        """Send a request and roll back its changes. An exception that would give a 500 is raised."""
        transaction = await self._connection.begin()
        try:
            return await self.clients[caller].request(method, url, **options)
        finally:
            await transaction.rollback()

    async def _dispatch_request(self, scope, receive, send):
        app = self.media_app if scope["path"].startswith(MEDIA_PATH_PREFIXES) else self.api_app
        await app(scope, receive, send)
