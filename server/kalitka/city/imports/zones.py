import json
from collections.abc import Iterator, Mapping
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, AliasChoices, BaseModel, ConfigDict, Field, ValidationError, model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.imports.job import ImportJob, InvalidFileError
from kalitka.backoffice.lookups import load_cities_by_name, normalize_name
from kalitka.city.models import ParkingZone
from kalitka.schemas import ApiRequest

MAX_CAPACITY = 100_000
# The limit of the map's Web Mercator projection.
MAX_LATITUDE = 85


def check_position(position: list[float]) -> list[float]:
    if len(position) < 2 or not (abs(position[0]) <= 180 and abs(position[1]) <= MAX_LATITUDE):
        raise ValueError(f"position={position} is not [longitude, latitude] in degrees; export as EPSG:4326")
    return position


Ring = list[Annotated[list[float], AfterValidator(check_position)]]


class ZoneGeometry(BaseModel):
    type: Literal["Polygon"]
    coordinates: list[Ring] = Field(min_length=1)

    @model_validator(mode="before")
    @classmethod
    def unwrap_multipolygon(cls, geometry: Any) -> Any:
        """GIS programs often export a single polygon as a MultiPolygon."""
        match geometry:
            case {"type": "MultiPolygon", "coordinates": [rings]}:
                return {"type": "Polygon", "coordinates": rings}
            case {"type": "MultiPolygon"}:
                raise ValueError("a zone is one polygon; split this MultiPolygon into features")
        return geometry

    def get_vertices(self) -> list[list[float]]:
        """Return the outer ring as [lat, lon] pairs, without the closing repeat of the first."""
        vertices = [[position[1], position[0]] for position in self.coordinates[0]]
        return vertices[:-1] if vertices[:1] == vertices[-1:] else vertices


class ZoneProperties(ApiRequest):
    model_config = ConfigDict(coerce_numbers_to_str=True, str_min_length=1, str_max_length=200)

    city: str
    code: str = Field(validation_alias=AliasChoices("code", "id"))
    name: Annotated[str, AfterValidator(lambda name: " ".join(name.split()))]
    capacity: int = Field(ge=1, le=MAX_CAPACITY)

    @model_validator(mode="before")
    @classmethod
    def lowercase_keys(cls, properties: Any) -> Any:
        return {key.lower(): value for key, value in properties.items()} if isinstance(properties, dict) else properties


class ZoneFeature(BaseModel):
    geometry: ZoneGeometry
    properties: ZoneProperties


async def import_zones(session: AsyncSession, job: ImportJob) -> None:
    """Replace the parking zones of each city that a GeoJSON file names."""
    cities = await load_cities_by_name(session)
    features_by_city: dict[UUID, dict[str, ZoneFeature]] = {}
    for number, feature in read_features(job):
        city, code = cities.get(normalize_name(feature.properties.city)), feature.properties.code
        if city is None:
            job.add_error(number, f"feature {number}: no city has name={feature.properties.city!r}")
        elif code in features_by_city.setdefault(city.id, {}):
            job.add_error(number, f"feature {number}: an earlier feature has code={code!r}")
        elif len(feature.geometry.get_vertices()) < 3:
            job.add_error(number, f"feature {number}: a polygon needs at least 3 vertices")
        else:
            features_by_city[city.id][code] = feature
    for city_id, features_by_code in features_by_city.items():
        await replace_zones(session, job, city_id, features_by_code)


def read_features(job: ImportJob) -> Iterator[tuple[int, ZoneFeature]]:
    """Yield each valid feature with its number, from 1, and add an error to `job` for each other one."""
    try:
        collection = json.loads(job.text)
    except ValueError as error:
        raise InvalidFileError(f"file is not JSON: {error}") from error
    except RecursionError as error:
        raise InvalidFileError("file is not GeoJSON: its arrays or objects are nested too deeply") from error
    features = collection.get("features") if isinstance(collection, dict) else None
    if not isinstance(features, list) or not features:
        raise InvalidFileError("file is not a GeoJSON FeatureCollection with at least one feature")
    for number, feature in enumerate(features, start=1):
        try:
            yield number, ZoneFeature.model_validate(feature)
        except ValidationError as error:
            issue = error.errors()[0]
            path, reason = ".".join(map(str, issue["loc"])), issue["msg"].removeprefix("Value error, ")
            job.add_error(number, f"feature {number}, {path}: {reason}")


async def replace_zones(
    session: AsyncSession, job: ImportJob, city_id: UUID, features_by_code: Mapping[str, ZoneFeature]
) -> None:
    """Update zones in place, so that each keeps its latest reading if that fits its new capacity."""
    zones = await session.scalars(select(ParkingZone).where(ParkingZone.city_id == city_id).with_for_update())
    unlisted_zones = {zone.code: zone for zone in zones}
    for code, feature in features_by_code.items():
        zone = unlisted_zones.pop(code, None) or ParkingZone(city_id=city_id, code=code)
        zone.name, zone.capacity = feature.properties.name, feature.properties.capacity
        zone.polygon = feature.geometry.get_vertices()
        if zone.free is not None and zone.free > zone.capacity:
            zone.free = zone.updated_at = None
        session.add(zone)
    for zone in unlisted_zones.values():
        await session.delete(zone)
    job.counts["zones imported"] += len(features_by_code)
    job.counts["zones removed"] += len(unlisted_zones)
