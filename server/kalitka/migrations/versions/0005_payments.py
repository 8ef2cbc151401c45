"""Invoices, payments and saved cards"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "suppliers",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "electricity",
                "heating",
                "water",
                "gas",
                "housing",
                "waste",
                "other",
                name="supplierkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_suppliers")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("en", "ru", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", "refunded", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "insufficient_funds",
                "card_expired",
                "wrong_card_details",
                "card_blocked",
                "limit_exceeded",
                "authentication_failed",
                "bank_unavailable",
                "supplier_refused",
                "session_expired",
                "cancelled",
                "declined",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("failure_text", sa.Text(), nullable=True),
        sa.Column("card_mask", sa.Text(), nullable=True),
        sa.Column(
            "card_brand",
            sa.Enum("visa", "mastercard", "mir", name="cardbrand", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("bank_order_id", sa.Text(), nullable=True),
        sa.Column("form_url", sa.Text(), nullable=True),
        sa.Column("has_amount_mismatch", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status_check_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refund_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receipt_email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_payments_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("number", name=op.f("uq_payments_number")),
        sa.UniqueConstraint("user_id", "idempotency_key", name=op.f("uq_payments_user_id_idempotency_key")),
    )
    op.create_index(
        op.f("ix_payments_account_id_created_at_id"), "payments", ["account_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_payments_receipt_email_due_at"), "payments", ["receipt_email_due_at"], unique=False)
    op.create_index(op.f("ix_payments_refund_due_at"), "payments", ["refund_due_at"], unique=False)
    op.create_index(op.f("ix_payments_status"), "payments", ["status"], unique=False)
    op.create_index(op.f("ix_payments_status_check_due_at"), "payments", ["status_check_due_at"], unique=False)
    op.create_table(
        "saved_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("binding_id", sa.Text(), nullable=False),
        sa.Column("card_mask", sa.Text(), nullable=False),
        sa.Column(
            "card_brand",
            sa.Enum("visa", "mastercard", "mir", name="cardbrand", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_cards_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_cards")),
        sa.UniqueConstraint("user_id", "binding_id", name=op.f("uq_saved_cards_user_id_binding_id")),
    )
    op.create_table(
        "utility_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("supplier_code", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_utility_accounts_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["supplier_code"], ["suppliers.code"], name=op.f("fk_utility_accounts_supplier_code")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_utility_accounts")),
        sa.UniqueConstraint("supplier_code", "number", name=op.f("uq_utility_accounts_supplier_code_number")),
    )
    op.create_index(op.f("ix_utility_accounts_account_id"), "utility_accounts", ["account_id"], unique=False)
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("utility_account_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("as_of", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["utility_account_id"],
            ["utility_accounts.id"],
            name=op.f("fk_invoices_utility_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("utility_account_id", "period", name=op.f("uq_invoices_utility_account_id_period")),
    )
    op.create_index(
        "ix_invoices_current", "invoices", ["utility_account_id"], unique=True, postgresql_where=sa.text("is_current")
    )
    op.create_table(
        "payment_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("utility_account_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("refunded_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("transaction_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "posting_state",
            sa.Enum(
                "queued", "posted", "refused", "cancelled", "unknown", name="postingstate", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("posting_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pay_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "amount > 0 AND refunded_amount BETWEEN 0 AND amount", name=op.f("ck_payment_items_amounts")
        ),
        sa.ForeignKeyConstraint(["invoice_id"], ["invoices.id"], name=op.f("fk_payment_items_invoice_id")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_payment_items_payment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["utility_account_id"], ["utility_accounts.id"], name=op.f("fk_payment_items_utility_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_items")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_payment_items_transaction_id")),
    )
    op.create_index(op.f("ix_payment_items_payment_id"), "payment_items", ["payment_id"], unique=False)
    op.create_index(op.f("ix_payment_items_posting_due_at"), "payment_items", ["posting_due_at"], unique=False)
    op.create_index(op.f("ix_payment_items_posting_state"), "payment_items", ["posting_state"], unique=False)
    op.create_index(op.f("ix_payment_items_utility_account_id"), "payment_items", ["utility_account_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_payment_items_utility_account_id"), table_name="payment_items")
    op.drop_index(op.f("ix_payment_items_posting_state"), table_name="payment_items")
    op.drop_index(op.f("ix_payment_items_posting_due_at"), table_name="payment_items")
    op.drop_index(op.f("ix_payment_items_payment_id"), table_name="payment_items")
    op.drop_table("payment_items")
    op.drop_index("ix_invoices_current", table_name="invoices", postgresql_where=sa.text("is_current"))
    op.drop_table("invoices")
    op.drop_index(op.f("ix_utility_accounts_account_id"), table_name="utility_accounts")
    op.drop_table("utility_accounts")
    op.drop_table("saved_cards")
    op.drop_index(op.f("ix_payments_status_check_due_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_status"), table_name="payments")
    op.drop_index(op.f("ix_payments_refund_due_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_receipt_email_due_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_account_id_created_at_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_table("suppliers")
