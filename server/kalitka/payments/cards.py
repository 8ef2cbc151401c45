"""Saved cards. Each belongs to the user who saved it, not to the account."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext
from kalitka.errors import NotFoundError
from kalitka.gateways.bank import BankOrder
from kalitka.payments.gateways import get_bank
from kalitka.payments.models import SavedCard


async def list_saved_cards(session: AsyncSession, user_id: UUID) -> Sequence[SavedCard]:
    cards = await session.scalars(
        select(SavedCard).where(SavedCard.user_id == user_id).order_by(SavedCard.last_used_at.desc())
    )
    return cards.all()


async def get_saved_card(session: AsyncSession, user_id: UUID, card_id: UUID) -> SavedCard:
    card = await session.get(SavedCard, card_id)
    if card is None or card.user_id != user_id:
        raise NotFoundError(f"card_id={card_id} not found")
    return card


async def save_card(session: AsyncSession, user_id: UUID | None, order: BankOrder, now: datetime) -> None:
    """Remember the card of a paid order, if the payer asked the bank to keep it.

    `user_id` is None if the payer has deleted their profile since, and the card is then queued for removal.
    """
    if order.binding_id and order.card_mask and order.card_brand:
        values = {"card_mask": order.card_mask, "card_brand": order.card_brand, "last_used_at": now}
        await session.execute(
            insert(SavedCard)
            .values(user_id=user_id, binding_id=order.binding_id, unbinding_due_at=None if user_id else now, **values)
            .on_conflict_do_update(index_elements=[SavedCard.user_id, SavedCard.binding_id], set_=values)
        )


async def unbind_saved_cards(session: AsyncSession, context: AppContext, user_id: UUID) -> None:
    """Queue every card of the user for removal at the bank. The caller commits."""
    await session.execute(
        update(SavedCard).where(SavedCard.user_id == user_id).values(user_id=None, unbinding_due_at=context.clock.now())
    )


async def remove_card(context: AppContext, card_id: UUID) -> None:
    """Remove the card at the bank and then here."""
    async with context.create_session() as session:
        card = await session.get(SavedCard, card_id)
    if card:
        await get_bank(context).delete_binding(card.binding_id)
        async with context.create_session.begin() as session:
            await session.execute(delete(SavedCard).where(SavedCard.id == card_id))
