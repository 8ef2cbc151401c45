"""Tariffs, statement lines and the billing state of subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "tariffs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "internet",
                "tv",
                "intercom",
                "socket",
                "parking",
                "wifi",
                name="servicecode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ru", sa.Text(), nullable=False),
        sa.Column("monthly_fee", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tariffs")),
        sa.UniqueConstraint("code", "id", name=op.f("uq_tariffs_code_id")),
    )
    op.create_index(op.f("ix_tariffs_code"), "tariffs", ["code"], unique=True, postgresql_where=sa.text("is_default"))
    op.create_table(
        "statement_lines",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fee",
                "top_up",
                "refund",
                "external_payment",
                "adjustment",
                "opening_balance",
                name="linetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("tariff_id", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_statement_lines_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["tariff_id"], ["tariffs.id"], name=op.f("fk_statement_lines_tariff_id")),
        sa.PrimaryKeyConstraint("account_id", "type", "idempotency_key", name=op.f("pk_statement_lines")),
    )
    op.add_column("subscriptions", sa.Column("tariff_id", sa.Text(), nullable=True))
    op.add_column(
        "subscriptions",
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
    )
    op.add_column("subscriptions", sa.Column("billed_month", sa.Date(), nullable=True))
    op.add_column(
        "subscriptions", sa.Column("is_month_charged", sa.Boolean(), server_default=sa.text("true"), nullable=False)
    )
    op.create_index(op.f("ix_subscriptions_billed_month"), "subscriptions", ["billed_month"], unique=False)
    op.create_index(
        "ix_subscriptions_pending",
        "subscriptions",
        ["account_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('pending_on', 'pending_off')"),
    )
    op.create_foreign_key(
        op.f("fk_subscriptions_code_tariff_id"), "subscriptions", "tariffs", ["code", "tariff_id"], ["code", "id"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_subscriptions_code_tariff_id"), "subscriptions", type_="foreignkey")
    op.drop_index(
        "ix_subscriptions_pending",
        table_name="subscriptions",
        postgresql_where=sa.text("state IN ('pending_on', 'pending_off')"),
    )
    op.drop_index(op.f("ix_subscriptions_billed_month"), table_name="subscriptions")
    op.drop_column("subscriptions", "is_month_charged")
    op.drop_column("subscriptions", "billed_month")
    op.drop_column("subscriptions", "created_at")
    op.drop_column("subscriptions", "tariff_id")
    op.drop_table("statement_lines")
    op.drop_index(op.f("ix_tariffs_code"), table_name="tariffs", postgresql_where=sa.text("is_default"))
    op.drop_table("tariffs")
