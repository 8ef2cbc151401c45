"""Invitations and guest passes"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id", "account_id"],
            ["memberships.user_id", "memberships.account_id"],
            name=op.f("fk_invitations_inviter_id_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("account_id", "phone", name=op.f("uq_invitations_account_id_phone")),
    )
    op.create_index(op.f("ix_invitations_phone"), "invitations", ["phone"], unique=False)
    op.create_table(
        "guest_passes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("intercom_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("is_single_use", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["creator_id", "account_id"],
            ["memberships.user_id", "memberships.account_id"],
            name=op.f("fk_guest_passes_creator_id_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["intercom_id"], ["intercoms.id"], name=op.f("fk_guest_passes_intercom_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_passes")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_guest_passes_token_hash")),
    )
    op.create_index(op.f("ix_guest_passes_creator_id"), "guest_passes", ["creator_id"], unique=False)
    op.create_index(op.f("ix_guest_passes_intercom_id"), "guest_passes", ["intercom_id"], unique=False)


def downgrade() -> None:
    op.drop_table("guest_passes")
    op.drop_table("invitations")
