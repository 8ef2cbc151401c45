from typing import Annotated

from fastapi import Depends, Request

from kalitka.media.access import CameraGrant, GrantCache, authorize_media_token
from kalitka.media.node import MediaNodeRuntime


async def get_node(request: Request) -> MediaNodeRuntime:
    node: MediaNodeRuntime = request.app.state.node
    return node


Node = Annotated[MediaNodeRuntime, Depends(get_node)]


async def get_camera_grant(token: str, node: Node) -> CameraGrant:
    return await authorize_media_token(node.context, token)


async def get_cached_camera_grant(token: str, request: Request) -> CameraGrant:
    cache: GrantCache = request.app.state.grant_cache
    return await cache.get_grant(token)


Grant = Annotated[CameraGrant, Depends(get_camera_grant)]
CachedGrant = Annotated[CameraGrant, Depends(get_cached_camera_grant)]
