"""Internet schedule, lines, outages and smart sockets"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "internet_controls",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("weekly_blocks", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False),
        sa.Column("schedule_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_manually_blocked", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("override_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "enforced_reason",
            sa.Enum(
                "none", "schedule", "manual", "debt", "no_service", name="blockreason", native_enum=False, length=32
            ),
            server_default="none",
            nullable=False,
        ),
        sa.Column("next_transition_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_internet_controls_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_internet_controls")),
    )
    op.create_index(
        op.f("ix_internet_controls_next_transition_at"), "internet_controls", ["next_transition_at"], unique=False
    )
    op.create_table(
        "lines",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("radius_username", sa.Text(), nullable=False),
        sa.Column("nas_address", sa.Text(), nullable=False),
        sa.Column("acs_device_id", sa.Text(), nullable=True),
        sa.Column("tier_mbps", sa.Integer(), nullable=False),
        sa.Column(
            "reported_state",
            sa.Enum("up", "down", name="linestate", native_enum=False, length=32),
            server_default="up",
            nullable=False,
        ),
        sa.Column(
            "router_state",
            sa.Enum("online", "offline", "unknown", "unmonitored", name="routerstate", native_enum=False, length=32),
            server_default="unknown",
            nullable=False,
        ),
        sa.Column("router_answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_lines_account_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_lines")),
        sa.UniqueConstraint("radius_username", name=op.f("uq_lines_radius_username")),
    )
    op.create_table(
        "outages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("building", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("eta_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_outages_city_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outages")),
    )
    op.create_index(op.f("ix_outages_resolved_at"), "outages", ["resolved_at"], unique=False)
    op.create_table(
        "smart_sockets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_online", sa.Boolean(), nullable=False),
        sa.Column("powered", sa.Boolean(), nullable=True),
        sa.Column("last_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_powered", sa.Boolean(), nullable=True),
        sa.Column("pending_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("command_timed_out", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_smart_sockets_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_smart_sockets")),
        sa.UniqueConstraint("topic", name=op.f("uq_smart_sockets_topic")),
    )
    op.create_index(op.f("ix_smart_sockets_account_id"), "smart_sockets", ["account_id"], unique=False)
    op.create_index(op.f("ix_smart_sockets_pending_until"), "smart_sockets", ["pending_until"], unique=False)
    op.create_table(
        "pending_disconnects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["lines.account_id"], name=op.f("fk_pending_disconnects_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_disconnects")),
        sa.UniqueConstraint("account_id", name=op.f("uq_pending_disconnects_account_id")),
    )
    op.create_index(op.f("ix_pending_disconnects_due_at"), "pending_disconnects", ["due_at"], unique=False)
    op.create_table(
        "schedule_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("days", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["internet_controls.account_id"],
            name=op.f("fk_schedule_rules_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_rules")),
    )
    op.create_index(op.f("ix_schedule_rules_account_id"), "schedule_rules", ["account_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_schedule_rules_account_id"), table_name="schedule_rules")
    op.drop_table("schedule_rules")
    op.drop_index(op.f("ix_pending_disconnects_due_at"), table_name="pending_disconnects")
    op.drop_table("pending_disconnects")
    op.drop_index(op.f("ix_smart_sockets_pending_until"), table_name="smart_sockets")
    op.drop_index(op.f("ix_smart_sockets_account_id"), table_name="smart_sockets")
    op.drop_table("smart_sockets")
    op.drop_index(op.f("ix_outages_resolved_at"), table_name="outages")
    op.drop_table("outages")
    op.drop_table("lines")
    op.drop_index(op.f("ix_internet_controls_next_transition_at"), table_name="internet_controls")
    op.drop_table("internet_controls")
