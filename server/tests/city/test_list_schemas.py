"""PostgreSQL writes these responses, so FastAPI does not check them against their declared models."""

import pytest

from dev.city.feature import SAMPLE_PATHS
from kalitka.city import schemas
from tests.support.panels import MEDIA_NODE_NAME


@pytest.mark.parametrize(
    ("path", "model"),
    [
        ("/channels", schemas.ChannelResponse),
        ("/cameras", schemas.CityCameraResponse),
        ("/wifi/hotspots", schemas.HotspotResponse),
        ("/parking/zones", schemas.ParkingZoneResponse),
        ("/parking/counts", schemas.ParkingCountResponse),
    ],
)
async def test_list_item_matches_its_model(import_text, client, path, model):
    for sample_path in SAMPLE_PATHS:
        await import_text(sample_path.stem, sample_path.read_text("utf-8").replace(",dev\n", f",{MEDIA_NODE_NAME}\n"))

    item = (await client.get(path)).json()[0]

    assert item == model.model_validate(item).model_dump(mode="json")
