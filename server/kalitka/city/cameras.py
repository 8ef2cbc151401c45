from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kalitka.accounts.models import Address, Membership
from kalitka.auth.dependencies import CurrentResident
from kalitka.auth.models import DeviceSession
from kalitka.city.dependencies import AccountCity
from kalitka.city.hls_probes import request_probe_if_outdated
from kalitka.city.json_rows import render_rows_as_json
from kalitka.city.models import CityCamera, HlsProbe
from kalitka.city.schemas import CameraPreviewResponse, CityCameraResponse
from kalitka.clock import to_epoch_ms
from kalitka.context import AppContext, Context, DbSession
from kalitka.errors import ForbiddenError, NotFoundError
from kalitka.media.models import Camera, CameraStatus
from kalitka.media.responses import PICTURE_CACHE_HEADERS, JpegResponse, PlaylistResponse
from kalitka.media.urls import TOKEN_LIFETIME, MediaUrls
from kalitka.tokens import SignedToken

# HLS requires the attribute, but with a single variant no player acts on it.
NOMINAL_BITS_PER_SECOND = 2_000_000

router = APIRouter(tags=["city"])
# Players and image views send no Authorization header, so these routes take a token in the address.
signed_router = APIRouter(tags=["city"])


class CityCamerasToken(SignedToken):
    """Grants every camera of a city, so that a list of thousands needs one signature."""

    audience = "city-cameras"

    device_id: UUID
    city_id: UUID


def sign_cameras_token(context: AppContext, device_id: UUID, city_id: UUID) -> str:
    expires_at = context.clock.now().replace(minute=0, second=0, microsecond=0) + TOKEN_LIFETIME
    return CityCamerasToken(device_id=device_id, city_id=city_id).sign(context.settings.secret_key, expires_at)


async def verify_cameras_token(token: str, session: DbSession, context: Context) -> CityCamerasToken:
    claims = CityCamerasToken.verify(token, context.settings.secret_key, context.clock.now())
    has_address_in_city = exists().where(
        DeviceSession.id == claims.device_id,
        Membership.user_id == DeviceSession.user_id,
        Address.account_id == Membership.account_id,
        Address.city_id == claims.city_id,
    )
    if not await session.scalar(select(has_address_in_city)):
        raise ForbiddenError(f"device_id={claims.device_id} no longer has access to city_id={claims.city_id}")
    return claims


VerifiedToken = Annotated[CityCamerasToken, Depends(verify_cameras_token)]


async def get_city_camera(session: AsyncSession, city_id: UUID, camera_id: UUID) -> CityCamera:
    camera = await session.get(
        CityCamera, camera_id, options=[joinedload(CityCamera.rtsp_camera).joinedload(Camera.media_node)]
    )
    if camera is None or camera.city_id != city_id:
        raise NotFoundError(f"camera_id={camera_id} is not a camera of city_id={city_id}")
    return camera


@router.get("/cameras", response_model=list[CityCameraResponse])
async def list_city_cameras(
    resident: CurrentResident, city: AccountCity, session: DbSession, context: Context
) -> Response:
    """List the city's cameras by district and title."""
    token = sign_cameras_token(context, resident.device.id, city.id)
    playlist_url = func.concat(f"{context.settings.public_url}/cameras/", CityCamera.id, f"/live.m3u8?token={token}")
    stream_url = func.coalesce(CityCamera.hls_url, playlist_url).label("stream_url")
    return await render_rows_as_json(
        session,
        select(CityCamera.id, CityCamera.district, CityCamera.title, stream_url)
        .where(CityCamera.city_id == city.id)
        .order_by(CityCamera.district, CityCamera.title),
    )


@router.get("/cameras/{camera_id}/preview")
async def get_camera_preview(
    camera_id: UUID, resident: CurrentResident, city: AccountCity, session: DbSession, context: Context
) -> CameraPreviewResponse:
    """Return a camera's state and thumbnail, without waiting for the camera."""
    camera = await get_city_camera(session, city.id, camera_id)
    now = context.clock.now()
    if camera.rtsp_camera:
        urls = MediaUrls(camera.rtsp_camera, resident.device.id, None, context.settings.secret_key, now)
        is_online = camera.rtsp_camera.status is CameraStatus.ONLINE
        return CameraPreviewResponse(online=is_online, thumbnail_url=urls.snapshot_url, refreshing=False)

    probe = await request_probe_if_outdated(session, camera.id, now)
    await session.commit()
    thumbnail_url = None
    if probe.thumbnail_at:
        token = sign_cameras_token(context, resident.device.id, city.id)
        query = f"token={token}&version={to_epoch_ms(probe.thumbnail_at)}"
        thumbnail_url = f"{context.settings.public_url}/cameras/{camera.id}/thumbnail.jpg?{query}"
    return CameraPreviewResponse(
        online=probe.is_online, thumbnail_url=thumbnail_url, refreshing=probe.requested_at is not None
    )


@signed_router.get("/cameras/{camera_id}/live.m3u8", response_class=PlaylistResponse)
async def get_camera_playlist(
    camera_id: UUID, claims: VerifiedToken, session: DbSession, context: Context
) -> PlaylistResponse:
    """Return a multivariant playlist that points at an RTSP camera's live playlist on its media node."""
    camera = await get_city_camera(session, claims.city_id, camera_id)
    if camera.rtsp_camera is None:
        raise NotFoundError(f"camera_id={camera_id} is not served by a media node")
    urls = MediaUrls(camera.rtsp_camera, claims.device_id, None, context.settings.secret_key, context.clock.now())
    playlist = f"#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH={NOMINAL_BITS_PER_SECOND}\n{urls.live_url}\n"
    return PlaylistResponse(playlist, headers={"Cache-Control": "no-store"})


@signed_router.get("/cameras/{camera_id}/thumbnail.jpg", response_class=JpegResponse)
async def get_camera_thumbnail(camera_id: UUID, claims: VerifiedToken, session: DbSession) -> JpegResponse:
    camera = await get_city_camera(session, claims.city_id, camera_id)
    thumbnail = await session.scalar(select(HlsProbe.thumbnail).where(HlsProbe.camera_id == camera.id))
    if thumbnail is None:
        raise NotFoundError(f"camera_id={camera_id} has no thumbnail")
    return JpegResponse(thumbnail, headers=PICTURE_CACHE_HEADERS)
