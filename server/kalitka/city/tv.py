from fastapi import APIRouter, Response
from sqlalchemy import select

from kalitka.city.json_rows import render_rows_as_json
from kalitka.city.models import Channel
from kalitka.city.schemas import ChannelResponse
from kalitka.context import DbSession

router = APIRouter(tags=["city"])


@router.get("/channels", response_model=list[ChannelResponse])
async def list_channels(session: DbSession) -> Response:
    query = select(Channel.id, Channel.name, Channel.category, Channel.logo_url, Channel.stream_url, Channel.order)
    return await render_rows_as_json(session, query.order_by(Channel.order))
