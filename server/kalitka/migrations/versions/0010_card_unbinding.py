"""The queue of cards to unbind after their profile was deleted"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.alter_column("saved_cards", "user_id", nullable=True)
    op.add_column("saved_cards", sa.Column("unbinding_due_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(op.f("ix_saved_cards_unbinding_due_at"), "saved_cards", ["unbinding_due_at"], unique=False)


def downgrade() -> None:
    op.execute("DELETE FROM saved_cards WHERE user_id IS NULL")
    op.drop_column("saved_cards", "unbinding_due_at")
    op.alter_column("saved_cards", "user_id", nullable=False)
