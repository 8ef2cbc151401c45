import pytest

PANEL_BODY = {
    "name": "Yard gate",
    "vendor": "dahua",
    "mediaNode": "test",
    "rtspUrl": "rtsp://admin:camera-secret@127.0.0.1/stream",
    "relayUrl": "http://127.0.0.1:8080/",
    "relayAuth": "digest",
    "relayUsername": "admin",
    "relayPassword": "relay-secret",
    "sipPassword": "sip-secret",
}


@pytest.fixture
def save_panel(operator_client, panel):
    return lambda **changes: operator_client.put("/operator/panels/gate", json=PANEL_BODY | changes)


@pytest.fixture
def save_flats(operator_client, flat):
    def save_flats(panel_id, flats):
        building = {"city": "Northport", "street": "Linden St", "building": "12", "flats": flats}
        return operator_client.put(f"/operator/panels/{panel_id}/flats", json={"buildings": [building]})

    return save_flats


async def test_resident_gets_door_of_panel_that_lists_their_flat(save_panel, save_flats, client):
    await save_panel()

    await save_flats("gate", "1-200")

    assert [door["panelName"] for door in (await client.get("/intercoms")).json()] == ["Entrance 2", "Yard gate"]


async def test_flat_list_names_contract_of_each_flat(save_flats, flat):
    response = await save_flats("entrance", f"1, {flat.logins.flat_number}")

    assert [item["contractNo"] for item in response.json()] == [None, flat.logins.contract_no]


async def test_flats_can_swap_dial_numbers(save_flats, flat, create_flat, list_doors):
    first, second = flat.logins.flat_number, (await create_flat()).logins.flat_number

    await save_flats("entrance", f"{first}={second}, {second}={first}")

    assert await list_doors(flat.logins.contract_no) == [("entrance", second)]


async def test_new_dial_number_keeps_events(save_flats, flat, client, intercom):
    await client.post(f"/intercoms/{intercom.id}/open")

    (await save_flats("entrance", f"{flat.logins.flat_number}=7")).raise_for_status()

    assert len((await client.get("/events")).json()["items"]) == 1


async def test_duplicate_dial_number_is_refused(save_flats):
    response = await save_flats("entrance", "1-20, 12А=12")

    assert "dial_number=12" in response.json()["message"]


async def test_deleting_panel_removes_its_door(operator_client, client):
    await operator_client.delete("/operator/panels/entrance")

    assert (await client.get("/intercoms")).json() == []


async def test_responses_contain_no_password(save_panel, operator_client):
    responses = [await save_panel(), await operator_client.get("/operator/panels")]

    assert all("Yard gate" in response.text and "secret" not in response.text for response in responses)


@pytest.mark.parametrize(
    "changes",
    [
        {"rtspUrl": "rtsp://admin:camera-secret/1@127.0.0.1/stream"},
        {"relayUrl": "http://admin:relay-secret@127.0.0.1"},
        {"relayUsername": ""},
        {"sipPassword": "secret"},
    ],
)
async def test_validation_error_contains_no_password(save_panel, changes):
    response = await save_panel(**changes)

    assert response.status_code == 422
    assert "secret" not in response.text


async def test_panel_requires_existing_media_node(save_panel):
    assert (await save_panel(mediaNode="missing")).status_code == 404


async def test_new_media_node_url_applies_to_live_video(operator_client, client):
    await operator_client.put("/operator/media-nodes/test", json={"publicUrl": "https://127.0.0.1:8443/"})

    intercoms = (await client.get("/intercoms")).json()

    assert intercoms[0]["liveUrl"].startswith("https://127.0.0.1:8443/media/")


async def test_panel_list_is_paginated(save_panel, operator_client):
    await save_panel()
    first_page = (await operator_client.get("/operator/panels", params={"limit": 1})).json()

    second_page = (await operator_client.get("/operator/panels", params={"cursor": first_page["nextCursor"]})).json()

    assert [panel["id"] for panel in first_page["items"] + second_page["items"]] == ["entrance", "gate"]
