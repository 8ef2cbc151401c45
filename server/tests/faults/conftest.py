"""Points the common fixtures at real processes. The tests share the cluster and its database; each has its own flat."""

import asyncio
import secrets
from contextlib import AsyncExitStack, suppress
from uuid import UUID

import httpx
import pytest
from sqlalchemy import select, update

from dev.home_network.equipment import add_line, add_sockets
from dev.panels.sip_client import SipClientSimulator
from dev.payments.seed import add_invoices, add_suppliers
from kalitka.clock import SystemClock
from kalitka.config import ApiSettings
from kalitka.context import AppContext
from kalitka.database import create_session_factory
from kalitka.media.models import MediaNode
from kalitka.media.room.aiortc_hooks import set_ice_host_addresses
from kalitka.payments.models import PaymentItem, PostingState
from kalitka.tasks import TaskSet
from tests.faults.cluster import Cluster
from tests.faults.database import DatabaseFaults
from tests.faults.outside_systems import build_gateway_variables, run_outside_systems
from tests.faults.residents import answer_call
from tests.support.panels import SIP_PASSWORD, add_panel
from tests.support.servers import wait_until

REQUEST_TIMEOUT_SECONDS = 60
# One panel for each media node, in the order of `flat.intercoms`.
PANEL_IDS = ["entrance", "gate"]


@pytest.fixture(scope="session")
def context(database_url, engine, tmp_path_factory):
    settings = ApiSettings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        public_url="http://127.0.0.1",
        upload_directory=tmp_path_factory.mktemp("uploads"),
    )
    return AppContext(settings, gateways=None, clock=SystemClock(), create_session=create_session_factory(engine))


@pytest.fixture(scope="session")
async def outside(tmp_path_factory):
    async with run_outside_systems(tmp_path_factory.mktemp("outside")) as outside:
        yield outside


@pytest.fixture(scope="session")
async def cluster(context, outside, tmp_path_factory):
    settings = context.settings
    variables = build_gateway_variables(outside.proxies, outside.nas.port) | {
        "DATABASE_URL": settings.database_url,
        "KALITKA_SECRET_KEY": settings.secret_key.get_secret_value(),
        "KALITKA_PUBLIC_URL": settings.public_url,
        "KALITKA_UPLOAD_DIRECTORY": str(settings.upload_directory),
        # Without a bytecode cache, each restart would compile every library again.
        "PYTHONDONTWRITEBYTECODE": "",
        "PYTHONPYCACHEPREFIX": str(tmp_path_factory.mktemp("bytecode")),
    }
    cluster = Cluster(tmp_path_factory.mktemp("cluster"), variables, outside.proxies["broker"].port)
    yield cluster
    await cluster.kill_all()


@pytest.fixture(scope="session")
async def panel(context, cluster, outside):
    """The entrance, whose relay and camera are behind proxies. The gate reaches the same simulators directly."""
    proxy_ports = {name: proxy.port for name, proxy in outside.proxies.items()}
    panels = []
    async with context.create_session.begin() as session:
        for panel_id, node, ports in zip(PANEL_IDS, cluster.nodes, [proxy_ports, outside.direct_ports], strict=True):
            session.add(MediaNode(name=node.name, public_url=node.url))
            panel = await add_panel(session, panel_id, panel_id.title())
            panel.relay_url = f"http://127.0.0.1:{ports['relay']}"
            panel.camera.rtsp_url = f"rtsp://127.0.0.1:{ports['camera']}/stream"
            panel.camera.media_node_name = node.name
            panels.append(panel)
    return panels[0]


@pytest.fixture(autouse=True)
async def undo_earlier_faults(cluster, outside):
    for system in [*outside.proxies.values(), outside.nas]:
        system.reset()
    await cluster.start_all()


@pytest.fixture
async def leader(cluster):
    """The API process that runs the jobs. `client` talks to it."""
    return await cluster.wait_for_leader()


@pytest.fixture
def follower(cluster, leader):
    return next(api for api in cluster.apis if api is not leader)


@pytest.fixture
async def create_client(leader):
    async with AsyncExitStack() as stack:

        def create_client(token=None, process=leader):
            client = httpx.AsyncClient(
                base_url=process.url,
                headers={"Authorization": f"Bearer {token}"} if token else {},
                timeout=REQUEST_TIMEOUT_SECONDS,
                # Uvicorn closes a connection after an unhandled error, which the next request could race with.
                limits=httpx.Limits(max_keepalive_connections=0),
                trust_env=False,
            )
            stack.push_async_callback(client.aclose)
            return client

        yield create_client


@pytest.fixture
def follower_client(create_client, client, follower):
    """The same phone as `client`, on the other API process."""
    return create_client(client.headers["Authorization"].removeprefix("Bearer "), follower)


@pytest.fixture
def websocket_url(follower):
    return f"ws://127.0.0.1:{follower.port}/ws"


@pytest.fixture
def media_client(create_client, cluster):
    set_ice_host_addresses(["127.0.0.1"])
    return create_client(process=cluster.nodes[0])


@pytest.fixture
async def tasks():
    async with TaskSet() as tasks:
        yield tasks


@pytest.fixture
def database(context, cluster):
    return DatabaseFaults(context, cluster)


@pytest.fixture(params=["killed_api", "dropped_connections"])
def inject_fault(request, leader, database):
    return leader.kill if request.param == "killed_api" else database.drop_connections


@pytest.fixture
def interrupt_request(database, inject_fault):
    """Send a request, and inject the fault while its transaction is inserting into `table_name`."""

    async def interrupt_request(request, table_name):
        async with database.block_writes(table_name):
            response = asyncio.create_task(request)
            await database.wait_for_blocked_insert(table_name)
            await inject_fault()
        with suppress(httpx.TransportError):
            await response

    return interrupt_request


@pytest.fixture
async def sip_panels(cluster):
    async with AsyncExitStack() as stack:
        simulators = []
        for panel_id, node in zip(PANEL_IDS, cluster.nodes, strict=True):
            simulators.append(SipClientSimulator(panel_id, SIP_PASSWORD, ("127.0.0.1", node.sip_port)))
            await stack.enter_async_context(simulators[-1].open_sockets())
        yield simulators


@pytest.fixture
def sip_panel(sip_panels):
    return sip_panels[0]


@pytest.fixture
def admit_visitor(client, flat, sip_panels, tasks):
    """Ring, answer and open the door. Return the status codes of the door request and of the SIP call."""

    async def admit_visitor(panel_index=0):
        sip_result = tasks.start_task(sip_panels[panel_index].place_call(flat.logins.flat_number))
        await answer_call(client, sip_panels[panel_index])
        response = await client.post(f"/intercoms/{flat.intercoms[panel_index].id}/open")
        return response.status_code, await sip_result

    return admit_visitor


@pytest.fixture
def count_pulses(outside):
    return lambda: outside.proxies["relay"].forwarded_data.count(b"action=maindoor")


@pytest.fixture
async def line(context, flat):
    async with context.create_session.begin() as session:
        return add_line(session, flat)


@pytest.fixture
async def iron(context, flat):
    async with context.create_session.begin() as session:
        return add_sockets(session, flat, context.clock.now())[0]


@pytest.fixture
async def invoices(context, flat):
    async with context.create_session.begin() as session:
        await add_suppliers(session)
        await add_invoices(session, flat, context.clock.now())


@pytest.fixture
def charge_card(outside):
    """Complete a payment at the bank, which sends no callback by itself."""

    def charge_card(payment):
        bank, order_number = outside.payments.bank, UUID(payment["id"]).hex
        bank.approve_order(next(order for order in bank.orders.values() if order.order_number == order_number))

    return charge_card


@pytest.fixture
def retry_until_posted(context, execute_statement):
    """Keep a payment's queued transfer due, which skips its retry delays and leases, until the jobs have posted it."""

    async def advance_transfer(payment):
        now, is_item = context.clock.now(), PaymentItem.payment_id == payment["id"]
        postponed_item = update(PaymentItem).where(is_item, PaymentItem.posting_due_at > now)
        await execute_statement(postponed_item.values(posting_due_at=now))
        state = (await execute_statement(select(PaymentItem.posting_state).where(is_item))).scalar()
        return state is PostingState.POSTED

    return lambda payment: wait_until(lambda: advance_transfer(payment))
