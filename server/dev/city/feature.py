from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.city import hls_simulator
from dev.city.parking_sensors import run_parking_sensors, update_counts
from dev.feature import DevContext, DevFeature
from dev.flats import get_or_create_city
from kalitka.backoffice.imports.job import ImportJob, run_importer
from kalitka.backoffice.imports.text import read_text_file
from kalitka.city.feature import IMPORTERS
from kalitka.city.models import WifiNetwork

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "samples"
SAMPLE_PATHS = [SAMPLE_DIRECTORY / name for name in ("channels.m3u", "cameras.csv", "hotspots.csv", "zones.geojson")]
# The samples name the default addresses of the development API and of the yard gate's camera simulator.
DEFAULT_API_URL = "http://127.0.0.1:8000"
DEFAULT_RTSP_PORT = 8555


async def seed_city_services(session: AsyncSession, context: DevContext) -> None:
    environment = context.environment
    for path in SAMPLE_PATHS:
        text = read_text_file(path).replace(DEFAULT_API_URL, environment.api_url)
        text = text.replace(f":{DEFAULT_RTSP_PORT}/", f":{environment.get_port(DEFAULT_RTSP_PORT)}/")
        await run_importer(session, IMPORTERS[path.stem], ImportJob(text))
    city = await get_or_create_city(session)
    await session.merge(WifiNetwork(city_id=city.id, ssid="City_Free", password="linden-4810"))
    await update_counts(session, context.app.clock.now())


city_dev_feature = DevFeature(
    seed_city=seed_city_services, simulator_routers=[hls_simulator.router], background_tasks=[run_parking_sensors]
)
