async def test_neighbour_does_not_see_the_flats_events(client, intercom, neighbour_client):
    await client.post(f"/intercoms/{intercom.id}/open")

    response = await neighbour_client.get("/events", params={"intercomId": str(intercom.id)})

    assert response.json()["items"] == []


async def test_pages_list_each_event_once_newest_first(client, intercom, clock):
    event_ids = []
    for _ in range(3):
        clock.advance(minutes=1)
        event_ids.insert(0, (await client.post(f"/intercoms/{intercom.id}/open")).json()["id"])

    first_page = (await client.get("/events", params={"limit": 2})).json()
    second_page = (await client.get("/events", params={"limit": 2, "cursor": first_page["nextCursor"]})).json()

    assert [event["id"] for event in first_page["items"] + second_page["items"]] == event_ids


async def test_calls_filter_excludes_openings_without_a_call(client, intercom):
    await client.post(f"/intercoms/{intercom.id}/open")

    assert (await client.get("/events", params={"filter": "calls"})).json()["items"] == []


async def test_event_outside_the_archive_window_has_no_snapshot(client, intercom, clock):
    await client.post(f"/intercoms/{intercom.id}/open")
    clock.advance(days=8)

    assert (await client.get("/events")).json()["items"][0]["snapshotUrl"] is None


async def test_malformed_cursor_returns_422(client):
    assert (await client.get("/events", params={"cursor": "malformed"})).status_code == 422
