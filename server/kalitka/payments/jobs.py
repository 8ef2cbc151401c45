"""Durable queues. A row is queued for as long as its due time is set, so a restart loses no work."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from kalitka.context import AppContext
from kalitka.errors import AppError
from kalitka.payments.cards import remove_card
from kalitka.payments.models import Payment, PaymentItem, SavedCard
from kalitka.payments.posting import post_item, refund_refused_items
from kalitka.payments.receipts import email_receipt_to_payer
from kalitka.payments.reconciliation import reconcile_payment

# Rows in progress at once. It leaves most of the connection pool to requests.
BATCH_SIZE = 4

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class WorkQueue:
    model: type[Payment] | type[PaymentItem] | type[SavedCard]
    due_column: InstrumentedAttribute[datetime | None]
    # Clears or moves the row's due time when it succeeds.
    process_row: Callable[[AppContext, UUID], Awaitable[object]]
    # A claimed row becomes due again after this long, which is the retry after a failure or a crash.
    lease: timedelta

    async def process_due_rows(self, context: AppContext) -> None:
        started_at = context.clock.now()
        while row_ids := await self._claim_rows(context, started_at):
            await asyncio.gather(*(self._process_and_log_failure(context, row_id) for row_id in row_ids))

    async def _claim_rows(self, context: AppContext, due_by: datetime) -> list[UUID]:
        due_rows = select(self.model.id).where(self.due_column <= due_by).order_by(self.due_column).limit(BATCH_SIZE)
        async with context.create_session.begin() as session:
            row_ids = list(await session.scalars(due_rows.with_for_update(skip_locked=True)))
            if row_ids:
                lease_values = {self.due_column: context.clock.now() + self.lease}
                await session.execute(update(self.model).where(self.model.id.in_(row_ids)).values(lease_values))
            return row_ids

    async def _process_and_log_failure(self, context: AppContext, row_id: UUID) -> None:
        try:
            await self.process_row(context, row_id)
        except AppError as error:
            logger.warning("queue=%s row_id=%s will be retried: %s", self.due_column, row_id, error)
        except Exception:
            logger.exception("queue=%s row_id=%s will be retried", self.due_column, row_id)


status_check_queue = WorkQueue(Payment, Payment.status_check_due_at, reconcile_payment, timedelta(seconds=30))
posting_queue = WorkQueue(PaymentItem, PaymentItem.posting_due_at, post_item, timedelta(minutes=2))
# The lease is long enough for a refund that timed out to appear in the bank's order.
refund_queue = WorkQueue(Payment, Payment.refund_due_at, refund_refused_items, timedelta(minutes=15))
receipt_email_queue = WorkQueue(Payment, Payment.receipt_email_due_at, email_receipt_to_payer, timedelta(minutes=5))
unbinding_queue = WorkQueue(SavedCard, SavedCard.unbinding_due_at, remove_card, timedelta(minutes=5))

WORK_QUEUES = [status_check_queue, posting_queue, refund_queue, receipt_email_queue, unbinding_queue]
