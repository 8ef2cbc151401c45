from PIL import Image

from tests.support.helpdesk import encode_image, upload_photo


async def test_interrupted_and_repeated_upload_stores_one_complete_file(
    context, client, follower_client, interrupt_request
):
    upload_directory, content = context.settings.upload_directory, encode_image(size=(40, 30))
    earlier_paths = set(upload_directory.glob("*/*"))
    await interrupt_request(upload_photo(client, content), "order_photos")

    photo = (await upload_photo(follower_client, content)).json()

    [path] = set(upload_directory.glob("*/*")) - earlier_paths
    with Image.open(path) as image:
        image.load()
        assert (path.stem, image.size) == (photo["id"], (40, 30))
