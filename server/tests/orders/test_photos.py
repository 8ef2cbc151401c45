from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import delete

from kalitka.accounts.models import Membership
from kalitka.support.orders.photos import MAX_PHOTO_BYTES, delete_unattached_photos
from tests.support.helpdesk import encode_image, upload_photo


def encode_with_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return encode_image(exif=exif)


@pytest.fixture
def attach_photo(client, post_order):
    """Upload a photo, order with it and return its URL."""

    async def attach_photo(content=None):
        photo_id = (await upload_photo(client, content)).json()["id"]
        return (await post_order(photoIds=[photo_id])).json()["photoUrls"][0]

    return attach_photo


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path.name for path in settings.upload_directory.parent.rglob("*") if path.is_file()]


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")]
)
async def test_photo_is_served_as_jpeg(client, attach_photo, image_format, mode):
    response = await client.get(await attach_photo(encode_image(image_format, mode=mode)))

    assert (response.headers["Content-Type"], Image.open(BytesIO(response.content)).format) == ("image/jpeg", "JPEG")


async def test_rotated_photo_is_stored_upright(client, attach_photo):
    response = await client.get(await attach_photo(encode_with_exif(ExifTags.Base.Orientation, 6)))

    assert Image.open(BytesIO(response.content)).size == (30, 40)


async def test_photo_with_a_mistyped_exif_tag_is_stored_upright(client, attach_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation], exif[ExifTags.Base.Model] = 6, "text"
    model_tag, resolution_tag = ExifTags.Base.Model.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    content = encode_image(exif=exif.tobytes().replace(model_tag, resolution_tag))

    response = await client.get(await attach_photo(content))

    assert Image.open(BytesIO(response.content)).size == (30, 40)


async def test_metadata_is_dropped(client, attach_photo):
    response = await client.get(await attach_photo(encode_with_exif(ExifTags.Base.Model, "Phone")))

    assert dict(Image.open(BytesIO(response.content)).getexif()) == {}


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image("GIF"), encode_image(size=(900, 900))[:2000], encode_image("PNG", (9000, 9000), "1")],
    ids=["empty", "svg", "gif", "truncated", "too many pixels"],
)
async def test_content_is_validated_regardless_of_the_file_name(client, content):
    assert (await upload_photo(client, content)).json()["code"] == "invalid_photo"


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(MAX_PHOTO_BYTES, 201), (MAX_PHOTO_BYTES + 1, 413), (MAX_PHOTO_BYTES * 2, 413)]
)
async def test_size_limit_is_10_mb(client, size_bytes, expected_status):
    assert (await upload_photo(client, encode_image().ljust(size_bytes, b"\0"))).status_code == expected_status


async def test_file_gets_a_generated_name(client, list_stored_files):
    photo_id = (await upload_photo(client, file_name="../../kitchen.jpg")).json()["id"]

    assert list_stored_files() == [f"{photo_id}.jpg"]


async def test_fourth_photo_is_refused(client, post_order):
    photo_ids = [(await upload_photo(client)).json()["id"] for _ in range(4)]

    assert (await post_order(photoIds=photo_ids)).json()["code"] == "validation_failed"


async def test_neighbours_upload_cannot_be_attached(neighbour_client, post_order):
    photo_id = (await upload_photo(neighbour_client)).json()["id"]

    assert (await post_order(photoIds=[photo_id])).json()["code"] == "photo_unavailable"


async def test_photo_cannot_move_to_a_second_order(client, post_order):
    photo_id = (await upload_photo(client)).json()["id"]
    await post_order(photoIds=[photo_id])

    assert (await post_order(photoIds=[photo_id])).json()["code"] == "photo_unavailable"


async def test_photo_id_alone_gives_no_access(client, neighbour_client):
    photo_id = (await upload_photo(client)).json()["id"]

    assert (await neighbour_client.get(f"/order-photos/{photo_id}")).status_code == 401


async def test_photo_url_stops_working_for_a_removed_member(client, attach_photo, execute_statement):
    url = await attach_photo()

    await execute_statement(delete(Membership))

    assert (await client.get(url)).status_code == 404


async def test_photo_url_expires(client, attach_photo, clock):
    url = await attach_photo()

    clock.advance(hours=2)

    assert (await client.get(url)).status_code == 401


async def test_operator_reads_the_photo(operator_client, attach_photo):
    await attach_photo()

    order = (await operator_client.get("/operator/orders")).json()["items"][0]

    assert (await operator_client.get(order["photoUrls"][0])).headers["Content-Type"] == "image/jpeg"


async def test_clean_up_deletes_only_old_unattached_photos(client, post_order, context, clock, list_stored_files):
    await upload_photo(client)
    attached_id = (await upload_photo(client)).json()["id"]
    await post_order(photoIds=[attached_id])
    clock.advance(days=2)
    recent_id = (await upload_photo(client)).json()["id"]

    await delete_unattached_photos(context)

    assert set(list_stored_files()) == {f"{attached_id}.jpg", f"{recent_id}.jpg"}
