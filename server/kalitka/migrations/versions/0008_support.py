"""Chats, service orders and staff logins"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "order_types",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ru", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "router",
                "intercom",
                "tv",
                "plumbing",
                "electrical",
                "cleaning",
                "tools",
                name="ordericon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_order_types")),
    )
    op.create_table(
        "staff_members",
        sa.Column("login", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("login", name=op.f("pk_staff_members")),
    )
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("language", sa.Enum("en", "ru", name="language", native_enum=False, length=32), nullable=False),
        sa.Column(
            "state", sa.Enum("bot", "waiting", "agent", name="chatstate", native_enum=False, length=32), nullable=False
        ),
        sa.Column("handed_over_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("agent_name", sa.Text(), nullable=True),
        sa.Column("failed_answer_count", sa.Integer(), nullable=False),
        sa.Column("last_failure_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_chat_threads_account_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_threads_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
        sa.UniqueConstraint("user_id", name=op.f("uq_chat_threads_user_id")),
    )
    op.create_index(op.f("ix_chat_threads_account_id"), "chat_threads", ["account_id"], unique=False)
    op.create_index(op.f("ix_chat_threads_handed_over_at"), "chat_threads", ["handed_over_at"], unique=False)
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("login", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["login"], ["staff_members.login"], name=op.f("fk_staff_sessions_login"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_staff_sessions")),
    )
    op.create_index(op.f("ix_staff_sessions_login"), "staff_sessions", ["login"], unique=False)
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "author", sa.Enum("user", "bot", "agent", name="chatauthor", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "answer",
                "unhelpful_answer",
                "handed_over",
                "agent_joined",
                "closed",
                name="chatmessagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agent_name", sa.Text(), nullable=True),
        sa.Column(
            "link",
            sa.Enum(
                "add_contract",
                "top_up",
                "statement",
                "bills",
                "payment_history",
                "services",
                "network_status",
                "internet_schedule",
                "call_check",
                "notification_settings",
                "doors",
                "archive",
                "household",
                "city_wifi",
                "orders",
                "new_order",
                name="chatlink",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("link_subject_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_chat_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "thread_id", "author", "idempotency_key", name=op.f("uq_chat_messages_thread_id_author_idempotency_key")
        ),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_chat_messages_thread_id_sequence")),
    )
    op.create_table(
        "service_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("type_code", sa.Text(), nullable=False),
        sa.Column("preferred_date", sa.Date(), nullable=False),
        sa.Column("scheduled_date", sa.Date(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new", "scheduled", "in_progress", "done", "cancelled", name="orderstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("language", sa.Enum("en", "ru", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_service_orders_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["address_id"], ["addresses.id"], name=op.f("fk_service_orders_address_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["type_code"], ["order_types.code"], name=op.f("fk_service_orders_type_code")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_service_orders_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_orders")),
        sa.UniqueConstraint("user_id", "idempotency_key", name=op.f("uq_service_orders_user_id_idempotency_key")),
    )
    op.create_index(
        op.f("ix_service_orders_account_id_created_at_id"),
        "service_orders",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_service_orders_address_id"), "service_orders", ["address_id"], unique=False)
    op.create_index(op.f("ix_service_orders_created_at_id"), "service_orders", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_service_orders_status_created_at_id"), "service_orders", ["status", "created_at", "id"], unique=False
    )
    op.create_table(
        "order_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_order_photos_account_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["service_orders.id"], name=op.f("fk_order_photos_order_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_photos")),
    )
    op.create_index(op.f("ix_order_photos_account_id"), "order_photos", ["account_id"], unique=False)
    op.create_index(op.f("ix_order_photos_order_id"), "order_photos", ["order_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_order_photos_order_id"), table_name="order_photos")
    op.drop_index(op.f("ix_order_photos_account_id"), table_name="order_photos")
    op.drop_table("order_photos")
    op.drop_index(op.f("ix_service_orders_status_created_at_id"), table_name="service_orders")
    op.drop_index(op.f("ix_service_orders_created_at_id"), table_name="service_orders")
    op.drop_index(op.f("ix_service_orders_address_id"), table_name="service_orders")
    op.drop_index(op.f("ix_service_orders_account_id_created_at_id"), table_name="service_orders")
    op.drop_table("service_orders")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_staff_sessions_login"), table_name="staff_sessions")
    op.drop_table("staff_sessions")
    op.drop_index(op.f("ix_chat_threads_handed_over_at"), table_name="chat_threads")
    op.drop_index(op.f("ix_chat_threads_account_id"), table_name="chat_threads")
    op.drop_table("chat_threads")
    op.drop_table("staff_members")
    op.drop_table("order_types")
