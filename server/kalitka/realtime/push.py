"""Messages that a phone shows as system notifications, if its settings allow their kind."""

from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Membership
from kalitka.auth.models import DeviceSession
from kalitka.realtime.events import RealtimeEvent
from kalitka.realtime.publisher import publish_event

MAX_PUSH_TEXT_LENGTH = 200


class PushKind(StrEnum):
    MISSED_CALL = "missed_call"
    AGENT_REPLY = "agent_reply"
    ORDER_UPDATED = "order_updated"
    PAYMENT_SUCCEEDED = "payment_succeeded"
    PAYMENT_FAILED = "payment_failed"
    PAYMENT_REFUNDED = "payment_refunded"


SETTING_BY_KIND = {
    PushKind.MISSED_CALL: DeviceSession.notify_missed_calls,
    PushKind.AGENT_REPLY: DeviceSession.notify_support,
    PushKind.ORDER_UPDATED: DeviceSession.notify_support,
    PushKind.PAYMENT_SUCCEEDED: DeviceSession.notify_payments,
    PushKind.PAYMENT_FAILED: DeviceSession.notify_payments,
    PushKind.PAYMENT_REFUNDED: DeviceSession.notify_payments,
}


class PushMessage(RealtimeEvent):
    type: Literal["push"] = "push"
    kind: PushKind = Field(description="Selects the title, which the app translates, and the screen to open.")
    subject_id: UUID = Field(description="The id of the intercom, chat thread, order or payment.")
    text: str = Field(max_length=MAX_PUSH_TEXT_LENGTH, description="Shown unchanged under the title.")
    at: datetime


async def push_to_user(session: AsyncSession, user_id: UUID, message: PushMessage) -> None:
    await push_to_devices(session, DeviceSession.user_id == user_id, message)


async def push_to_account(session: AsyncSession, account_id: UUID, message: PushMessage) -> None:
    member_ids = select(Membership.user_id).where(Membership.account_id == account_id)
    await push_to_devices(session, DeviceSession.user_id.in_(member_ids), message)


async def push_to_devices(session: AsyncSession, is_recipient: ColumnElement[bool], message: PushMessage) -> None:
    for device_id in await session.scalars(select(DeviceSession.id).where(is_recipient, SETTING_BY_KIND[message.kind])):
        await publish_event(session, device_id, message)
