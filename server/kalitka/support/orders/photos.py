"""Checks, stores and serves the photos of service orders."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from fastapi.responses import FileResponse
from PIL import ExifTags, Image, ImageOps
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Membership
from kalitka.auth.models import DeviceSession
from kalitka.context import AppContext
from kalitka.errors import AppError, NotFoundError
from kalitka.support.orders.models import OrderPhoto
from kalitka.tokens import SignedToken

MAX_PHOTO_BYTES = 10 * 1024**2
MAX_PIXEL_COUNT = 65_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
STORED_SIZE_PIXELS = (2048, 2048)
UNATTACHED_PHOTO_LIFETIME = timedelta(days=1)
# Counted from the start of the hour, so that phones can cache a photo.
TOKEN_LIFETIME = timedelta(hours=2)

# The largest accepted image takes 260 MB to decode, so only a few are converted at a time.
conversion_executor = ThreadPoolExecutor(max_workers=2)


class InvalidPhotoError(AppError):
    status_code = 422
    code = "invalid_photo"


class PhotoToken(SignedToken):
    audience = "order-photo"

    photo_id: UUID
    device_id: UUID


def get_photo_path(context: AppContext, photo_id: UUID) -> Path:
    return context.settings.upload_directory / "order-photos" / f"{photo_id}.jpg"


def apply_orientation(image: Image.Image) -> None:
    # `exif_transpose` encodes the remaining tags again, and fails on one that a camera wrote with a wrong type.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def convert_to_jpeg(file: BinaryIO) -> bytes:
    """Re-encode the pixels, which drops the location metadata and anything else that the file holds."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise InvalidPhotoError(f"image of size={image.size} exceeds max_pixel_count={MAX_PIXEL_COUNT}")
            image.thumbnail(STORED_SIZE_PIXELS)
            apply_orientation(image)
            upright_image = image.convert("RGBA")
    except (OSError, ValueError, IndexError, SyntaxError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError(f"file is not a readable image in one of formats={ACCEPTED_FORMATS}") from error
    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=85)
    return output.getvalue()


async def store_photo(session: AsyncSession, context: AppContext, account_id: UUID, file: BinaryIO) -> OrderPhoto:
    """Commit the row before writing the file, so that a crash leaves no file that the clean-up job cannot find."""
    content = await asyncio.get_running_loop().run_in_executor(conversion_executor, convert_to_jpeg, file)
    photo = OrderPhoto(account_id=account_id, uploaded_at=context.clock.now())
    session.add(photo)
    await session.commit()
    path = get_photo_path(context, photo.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    await asyncio.to_thread(path.write_bytes, content)
    return photo


def sign_photo_url(context: AppContext, photo_id: UUID, device_id: UUID) -> str:
    expires_at = context.clock.now().replace(minute=0, second=0, microsecond=0) + TOKEN_LIFETIME
    token = PhotoToken(photo_id=photo_id, device_id=device_id).sign(context.settings.secret_key, expires_at)
    return f"{context.settings.public_url}/order-photos/{token}"


async def authorize_photo_token(session: AsyncSession, context: AppContext, token: str) -> UUID:
    """Return the token's photo id, provided that its phone is still signed in to the photo's account."""
    claims = PhotoToken.verify(token, context.settings.secret_key, context.clock.now())
    photo_id = await session.scalar(
        select(OrderPhoto.id)
        .join(Membership, Membership.account_id == OrderPhoto.account_id)
        .join(DeviceSession, DeviceSession.user_id == Membership.user_id)
        .where(OrderPhoto.id == claims.photo_id, DeviceSession.id == claims.device_id)
    )
    if photo_id is None:
        raise NotFoundError(f"photo_id={claims.photo_id} not found")
    return photo_id


def build_photo_response(context: AppContext, photo_id: UUID) -> FileResponse:
    path = get_photo_path(context, photo_id)
    if not path.is_file():
        raise NotFoundError(f"photo_id={photo_id} not found")
    return FileResponse(path, headers={"Cache-Control": "private, max-age=3600", "X-Content-Type-Options": "nosniff"})


async def delete_unattached_photos(context: AppContext) -> None:
    cutoff = context.clock.now() - UNATTACHED_PHOTO_LIFETIME
    statement = delete(OrderPhoto).where(OrderPhoto.order_id.is_(None), OrderPhoto.uploaded_at < cutoff)
    async with context.create_session.begin() as session:
        for photo_id in await session.scalars(statement.returning(OrderPhoto.id)):
            await asyncio.to_thread(get_photo_path(context, photo_id).unlink, missing_ok=True)
