"""Saved cards. Each belongs to the user who saved it, not to the account."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext
from kalitka.errors import NotFoundError
from kalitka.gateways.bank import BankOrder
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


async def save_card(session: AsyncSession, user_id: UUID, order: BankOrder, now: datetime) -> None:
    """Remember the card of a paid order, if the payer asked the bank to keep it."""
    if order.binding_id and order.card_mask and order.card_brand:
        values = {"card_mask": order.card_mask, "card_brand": order.card_brand, "last_used_at": now}
        await session.execute(
            insert(SavedCard)
            .values(user_id=user_id, binding_id=order.binding_id, **values)
            .on_conflict_do_update(index_elements=[SavedCard.user_id, SavedCard.binding_id], set_=values)
        )


async def unbind_saved_cards(session: AsyncSession, context: AppContext, user_id: UUID) -> None:
    """Remove every card of the user at the bank. Commits first, so that a slow bank holds no database connection."""
    if context.gateways.payments is None:
        return
    cards = await list_saved_cards(session, user_id)
    await session.commit()
    for card in cards:
        await context.gateways.payments.bank.delete_binding(card.binding_id)
