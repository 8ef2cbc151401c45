"""Accounts, doors, calls and recordings"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contract_no", sa.Text(), nullable=False),
        sa.Column("contract_key", sa.Text(), nullable=False),
        sa.Column("holder_phone", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("balance", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("has_overdue_debt", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("contract_key", name=op.f("uq_accounts_contract_key")),
    )
    op.create_index(op.f("ix_accounts_holder_phone"), "accounts", ["holder_phone"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_at"), "audit_entries", ["at"], unique=False)
    op.create_table(
        "cities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("parking_enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
        sa.UniqueConstraint("name", name=op.f("uq_cities_name")),
    )
    op.create_table(
        "media_nodes",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("public_url", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_media_nodes")),
    )
    op.create_table(
        "operator_keys",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_operator_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_operator_keys_key_hash")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("destination", "scope", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "verification_failures",
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("destination", name=op.f("pk_verification_failures")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("building", sa.Text(), nullable=False),
        sa.Column("flat", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_addresses_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_addresses_city_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
        sa.UniqueConstraint(
            "account_id",
            "city_id",
            "street",
            "building",
            "flat",
            name=op.f("uq_addresses_account_id_city_id_street_building_flat"),
        ),
    )
    op.create_table(
        "cameras",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("media_node_name", sa.Text(), nullable=False),
        sa.Column("rtsp_url", sa.Text(), nullable=False),
        sa.Column("archive_days", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("online", "offline", "unsupported_codec", name="camerastatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("codec_name", sa.Text(), nullable=True),
        sa.Column("has_b_frames", sa.Boolean(), nullable=False),
        sa.Column("keyframe_interval_seconds", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["media_node_name"], ["media_nodes.name"], name=op.f("fk_cameras_media_node_name")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cameras")),
    )
    op.create_index(op.f("ix_cameras_media_node_name"), "cameras", ["media_node_name"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("selected_account_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notify_calls", sa.Boolean(), nullable=False),
        sa.Column("notify_missed_calls", sa.Boolean(), nullable=False),
        sa.Column("notify_payments", sa.Boolean(), nullable=False),
        sa.Column("notify_support", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["selected_account_id"],
            ["accounts.id"],
            name=op.f("fk_device_sessions_selected_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("holder", "member", name="role", native_enum=False, length=32), nullable=False),
        sa.Column("restricted_billing", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_memberships_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "account_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_account_id"), "memberships", ["account_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("account_id", sa.Uuid(), nullable=False),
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
        sa.Column(
            "state",
            sa.Enum(
                "available", "active", "pending_on", "pending_off", name="servicestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_subscriptions_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "code", name=op.f("pk_subscriptions")),
    )
    op.create_table(
        "panels",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "vendor",
            sa.Enum(
                "beward",
                "hikvision",
                "dahua",
                "akuvox",
                "sokol",
                "2n",
                name="panelvendor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("relay_url", sa.Text(), nullable=False),
        sa.Column("relay_number", sa.Integer(), nullable=False),
        sa.Column(
            "relay_auth_scheme",
            sa.Enum("none", "basic", "digest", name="relayauthscheme", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("relay_username", sa.Text(), nullable=False),
        sa.Column("relay_password", sa.Text(), nullable=False),
        sa.Column("sip_password_hash", sa.Text(), nullable=False),
        sa.Column("sip_registered_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["camera_id"], ["cameras.id"], name=op.f("fk_panels_camera_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_panels")),
    )
    op.create_table(
        "recordings",
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("continuous_range_id", sa.Uuid(), nullable=False),
        sa.Column("init_size_bytes", sa.Integer(), nullable=False),
        sa.Column("segment_duration_ticks", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("segment_sizes_bytes", sa.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["camera_id"], ["cameras.id"], name=op.f("fk_recordings_camera_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("camera_id", "started_at", name=op.f("pk_recordings")),
    )
    op.create_table(
        "intercoms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("panel_id", sa.Text(), nullable=False),
        sa.Column("dial_number", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"], ["addresses.id"], name=op.f("fk_intercoms_address_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["panel_id"], ["panels.id"], name=op.f("fk_intercoms_panel_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intercoms")),
        sa.UniqueConstraint("address_id", "panel_id", name=op.f("uq_intercoms_address_id_panel_id")),
        sa.UniqueConstraint("panel_id", "dial_number", name=op.f("uq_intercoms_panel_id_dial_number")),
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("intercom_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("ringing", "active", "ended", "missed", name="callstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_device_id", sa.Uuid(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "door_opened",
                "declined",
                "resident_ended",
                "visitor_ended",
                "timeout",
                "interrupted",
                name="callendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("test_device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["intercom_id"], ["intercoms.id"], name=op.f("fk_calls_intercom_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(op.f("ix_calls_intercom_id"), "calls", ["intercom_id"], unique=False)
    op.create_index(
        "ix_calls_unfinished", "calls", ["intercom_id"], unique=False, postgresql_where=sa.text("ended_at IS NULL")
    )
    op.create_table(
        "open_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("intercom_id", sa.Uuid(), nullable=False),
        sa.Column("opener_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("pending", "opened", "timeout", "refused", name="openoutcome", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["intercom_id"], ["intercoms.id"], name=op.f("fk_open_attempts_intercom_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_open_attempts")),
    )
    op.create_index(op.f("ix_open_attempts_opener_id"), "open_attempts", ["opener_id"], unique=False)
    op.create_table(
        "call_deliveries",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_call_deliveries_call_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("call_id", "device_id", name=op.f("pk_call_deliveries")),
    )
    op.create_table(
        "intercom_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("intercom_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("call", "answered", "missed", "opened", name="intercomeventtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_intercom_events_call_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["intercom_id"], ["intercoms.id"], name=op.f("fk_intercom_events_intercom_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_intercom_events_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intercom_events")),
    )
    op.create_index(op.f("ix_intercom_events_call_id"), "intercom_events", ["call_id"], unique=False)
    op.create_index(
        op.f("ix_intercom_events_intercom_id_at_id"), "intercom_events", ["intercom_id", "at", "id"], unique=False
    )
    op.create_index(op.f("ix_intercom_events_user_id"), "intercom_events", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_intercom_events_user_id"), table_name="intercom_events")
    op.drop_index(op.f("ix_intercom_events_intercom_id_at_id"), table_name="intercom_events")
    op.drop_index(op.f("ix_intercom_events_call_id"), table_name="intercom_events")
    op.drop_table("intercom_events")
    op.drop_table("call_deliveries")
    op.drop_index(op.f("ix_open_attempts_opener_id"), table_name="open_attempts")
    op.drop_table("open_attempts")
    op.drop_index("ix_calls_unfinished", table_name="calls", postgresql_where=sa.text("ended_at IS NULL"))
    op.drop_index(op.f("ix_calls_intercom_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_table("intercoms")
    op.drop_table("recordings")
    op.drop_table("panels")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_memberships_account_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_index(op.f("ix_cameras_media_node_name"), table_name="cameras")
    op.drop_table("cameras")
    op.drop_table("addresses")
    op.drop_table("verification_failures")
    op.drop_table("verification_codes")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_table("operator_keys")
    op.drop_table("media_nodes")
    op.drop_table("cities")
    op.drop_index(op.f("ix_audit_entries_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_accounts_holder_phone"), table_name="accounts")
    op.drop_table("accounts")
