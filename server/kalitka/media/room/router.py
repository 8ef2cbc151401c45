from fastapi import APIRouter
from pydantic import Field

from kalitka.calls.publishing import RoomToken
from kalitka.media.dependencies import Node
from kalitka.schemas import ApiModel, ApiRequest

router = APIRouter(tags=["media"])


class JoinRoomRequest(ApiRequest):
    room_token: str = Field(max_length=1000)
    sdp: str = Field(max_length=32_000, description="An offer with `video recvonly` and `audio sendrecv`.")


class JoinRoomResponse(ApiModel):
    sdp: str


@router.post("/rooms/join")
async def join_room(body: JoinRoomRequest, node: Node) -> JoinRoomResponse:
    """Exchange a WebRTC offer for an answer. This is a call's only signalling request."""
    token = RoomToken.verify(body.room_token, node.context.settings.secret_key, node.context.clock.now())
    return JoinRoomResponse(sdp=await node.rooms.join_room(token, body.sdp))
