from typing import Annotated

from fastapi import Depends, Request

from kalitka.media.access import CameraGrant, authorize_media_token
from kalitka.media.node import MediaNodeRuntime


async def get_node(request: Request) -> MediaNodeRuntime:
    node: MediaNodeRuntime = request.app.state.node
    return node


Node = Annotated[MediaNodeRuntime, Depends(get_node)]


async def get_camera_grant(token: str, node: Node) -> CameraGrant:
    return await authorize_media_token(node.context, token)


Grant = Annotated[CameraGrant, Depends(get_camera_grant)]
