async def list_event_types(client):
    return sorted(event["type"] for event in (await client.get("/events")).json()["items"])
