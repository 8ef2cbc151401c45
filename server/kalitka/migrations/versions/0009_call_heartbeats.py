"""Heartbeats of calls"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("calls", sa.Column("missed_heartbeat_count", sa.Integer(), server_default="0", nullable=False))


def downgrade() -> None:
    op.drop_column("calls", "missed_heartbeat_count")
