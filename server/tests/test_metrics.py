import pytest
from prometheus_client.parser import text_string_to_metric_families


@pytest.fixture
def get_metric(operator_client):
    async def get_metric(name, **labels):
        families = text_string_to_metric_families((await operator_client.get("/operator/metrics")).text)
        samples = [sample for family in families for sample in family.samples]
        return sum(sample.value for sample in samples if (sample.name, sample.labels) == (name, labels))

    return get_metric


async def test_resident_cannot_read_metrics(client):
    assert (await client.get("/operator/metrics")).status_code == 401


async def test_opening_is_counted(get_metric, client, intercom):
    initial_count = await get_metric("kalitka_door_pulses_total", outcome="opened")

    await client.post(f"/intercoms/{intercom.id}/open")

    assert await get_metric("kalitka_door_pulses_total", outcome="opened") == initial_count + 1


async def test_ring_latency_is_observed_for_each_phone(get_metric, client, intercom, connect_events):
    connection = await connect_events(client)
    initial_count = await get_metric("kalitka_ring_latency_seconds_count")

    await client.post(f"/intercoms/{intercom.id}/test-call")
    await connection.receive_event("call")

    assert await get_metric("kalitka_ring_latency_seconds_count") == initial_count + 1


async def test_registered_panel_is_counted(get_metric, sip_panel):
    await sip_panel.register()

    assert await get_metric("kalitka_panels", registered="true") == 1
