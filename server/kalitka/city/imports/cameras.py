from collections.abc import Sequence
from urllib.parse import urlsplit
from uuid import UUID

from pydantic import field_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kalitka.backoffice.imports.job import ImportJob
from kalitka.city.imports.city_rows import CityRow, read_rows_by_city
from kalitka.city.imports.cleartext import warn_about_cleartext_urls
from kalitka.city.models import CityCamera
from kalitka.media.models import Camera, MediaNode

HLS_SCHEMES = ("http", "https")
RTSP_SCHEMES = ("rtsp", "rtsps")


class CameraRow(CityRow):
    column_titles = {
        "city": ["город"],
        "district": ["район"],
        "title": ["name", "название"],
        "url": ["stream url", "ссылка", "поток"],
        "media_node": ["медиаузел"],
    }
    secret_columns = frozenset({"url"})

    district: str
    title: str
    url: str
    media_node: str | None = None

    @field_validator("url")
    @classmethod
    def check_url(cls, url: str) -> str:
        parts = urlsplit(url)
        if parts.scheme not in HLS_SCHEMES + RTSP_SCHEMES or not parts.hostname:
            raise ValueError("expected an https:// HLS address or an rtsp:// source")
        if parts.scheme in HLS_SCHEMES and parts.password:
            raise ValueError("an HLS address is sent to phones, so it must not contain a password")
        return url

    @property
    def is_rtsp(self) -> bool:
        return urlsplit(self.url).scheme in RTSP_SCHEMES


async def import_cameras(session: AsyncSession, job: ImportJob) -> None:
    """Replace the street cameras of each city that a CSV file names."""
    node_names = (await session.scalars(select(MediaNode.name).order_by(MediaNode.name))).all()
    rows_by_city = await read_rows_by_city(session, job, CameraRow)
    for rows in rows_by_city.values():
        check_rows(job, rows, node_names)
        warn_about_cleartext_urls(job, "stream", (row.url for row in rows))
    job.raise_errors()
    for city_id, rows in rows_by_city.items():
        await replace_cameras(session, job, city_id, rows)


def check_rows(job: ImportJob, rows: Sequence[CameraRow], node_names: Sequence[str]) -> None:
    row_numbers: dict[tuple[str, str], int] = {}
    for row in rows:
        first_row_number = row_numbers.setdefault((row.district, row.title), row.row_number)
        if first_row_number != row.row_number:
            job.add_row_error(row.row_number, f"row {first_row_number} has the same district and title")
        if row.is_rtsp and row.media_node not in node_names:
            job.add_cell_error(
                row.row_number, "media_node", row.media_node, f"an RTSP source needs one of {node_names}"
            )


async def replace_cameras(session: AsyncSession, job: ImportJob, city_id: UUID, rows: Sequence[CameraRow]) -> None:
    """Update cameras in place, so that an unchanged one keeps its id and its RTSP connection."""
    cameras = await session.scalars(
        select(CityCamera).where(CityCamera.city_id == city_id).options(joinedload(CityCamera.rtsp_camera))
    )
    unlisted_cameras = {(camera.district, camera.title): camera for camera in cameras}
    for row in rows:
        camera = unlisted_cameras.pop((row.district, row.title), None) or CityCamera(
            city_id=city_id, district=row.district, title=row.title, rtsp_camera=None
        )
        if row.is_rtsp and row.media_node:
            source = camera.rtsp_camera or Camera(archive_days=0)
            source.rtsp_url, source.media_node_name = row.url, row.media_node
            camera.hls_url, camera.rtsp_camera = None, source
        else:
            camera.hls_url, camera.rtsp_camera = row.url, None
        session.add(camera)
    for camera in unlisted_cameras.values():
        await session.delete(camera)
    job.counts["cameras imported"] += len(rows)
    job.counts["cameras removed"] += len(unlisted_cameras)
