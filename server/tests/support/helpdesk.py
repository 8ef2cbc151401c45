"""Builds the chats and orders that the chat, order and staff tests share."""

from io import BytesIO

from PIL import Image

from kalitka.support.orders.models import OrderIcon, OrderType


async def list_messages(client):
    """Return the newest page of the client's chat, oldest first."""
    return (await client.get("/chat/messages")).json()["items"][::-1]


async def start_handed_over_chat(client, text="operator"):
    thread_id = (await client.post("/chat/messages", json={"text": text})).json()["threadId"]
    await client.post("/chat/handover")
    return thread_id


async def add_plumber_type(context):
    async with context.create_session.begin() as session:
        await session.merge(
            OrderType(
                code="plumber",
                name_en="Plumber",
                name_ru="Сантехник",
                icon=OrderIcon.PLUMBING,
                position=0,
                is_active=True,
            )
        )


def build_order_body(flat, **fields):
    return {"type": "plumber", "addressId": str(flat.address.id), "preferredDate": "2027-01-12"} | fields


async def place_order(context, client, flat, **fields):
    await add_plumber_type(context)
    return (await client.post("/orders", json=build_order_body(flat, **fields))).json()


def encode_image(image_format="JPEG", size=(40, 30), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def upload_photo(client, content=None, file_name="photo.jpg"):
    content = encode_image() if content is None else content
    return await client.post("/order-photos", files={"file": (file_name, content, "image/jpeg")})
