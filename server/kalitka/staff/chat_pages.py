from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Form, Request, Response
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext, Context, DbSession
from kalitka.localization import get_request_language
from kalitka.staff.dependencies import CurrentStaffMember, create_page_router
from kalitka.staff.rendering import redirect_to_page, render_staff_page
from kalitka.support.account_summary import summarize_account
from kalitka.support.chat import agent_service
from kalitka.support.chat.messages import list_messages
from kalitka.support.chat.schemas import MAX_MESSAGE_LENGTH, AgentReplyRequest, MessageCursor, ReadPositionRequest

MESSAGES_PER_PAGE = 100

router = create_page_router()


async def render_conversation(
    request: Request,
    session: AsyncSession,
    context: AppContext,
    thread_id: UUID,
    *,
    cursor: str | None = None,
    error: str | None = None,
) -> Response:
    thread = await agent_service.get_thread(session, thread_id)
    language = await get_request_language(request)
    return await render_staff_page(
        request,
        "chat.html",
        422 if error else 200,
        error=error,
        thread=thread,
        cursor=cursor,
        messages=await list_messages(session, thread.id, cursor, MESSAGES_PER_PAGE),
        summary=await summarize_account(session, context, thread.account_id, language) if thread.account_id else None,
        idempotency_key=uuid4(),
        max_message_length=MAX_MESSAGE_LENGTH,
    )


@router.get("")
async def show_start_page() -> Response:
    return redirect_to_page("/chats")


@router.get("/chats")
async def show_chat_queue(request: Request, session: DbSession) -> Response:
    return await render_staff_page(request, "chats.html", threads=await agent_service.list_open_threads(session))


@router.get("/chats/{thread_id}")
async def show_conversation(
    thread_id: UUID, request: Request, session: DbSession, context: Context, cursor: MessageCursor = None
) -> Response:
    return await render_conversation(request, session, context, thread_id, cursor=cursor)


@router.post("/chats/{thread_id}/reply")
async def send_reply(
    thread_id: UUID,
    request: Request,
    member: CurrentStaffMember,
    session: DbSession,
    context: Context,
    idempotency_key: Annotated[UUID, Form(alias="idempotencyKey")],
    text: Annotated[str, Form()] = "",
) -> Response:
    try:
        # A browser submits each line break as CRLF, although its length limit counted one character.
        reply = AgentReplyRequest(agent_name=member.name, text=text.replace("\r\n", "\n"))
    except ValidationError:
        return await render_conversation(request, session, context, thread_id, error="invalid_reply")
    await agent_service.send_reply(session, thread_id, reply, context.clock.now(), str(idempotency_key))
    await session.commit()
    return redirect_to_page(f"/chats/{thread_id}")


@router.post("/chats/{thread_id}/close")
async def close_conversation(
    thread_id: UUID,
    form: Annotated[ReadPositionRequest, Form()],
    request: Request,
    session: DbSession,
    context: Context,
) -> Response:
    try:
        await agent_service.close_thread(session, thread_id, form.sequence, context.clock.now())
    except agent_service.UnreadMessagesError as error:
        return await render_conversation(request, session, context, thread_id, error=error.code)
    await session.commit()
    return redirect_to_page("/chats")
