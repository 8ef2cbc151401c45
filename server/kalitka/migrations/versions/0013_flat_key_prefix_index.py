"""Index flat keys for prefix searches"""

from alembic import op

revision = "0013"
down_revision = "0012"

INDEX_NAME = "ix_occupancies_flat_key"


def upgrade() -> None:
    op.drop_index(op.f(INDEX_NAME))
    op.create_index(op.f(INDEX_NAME), "occupancies", ["flat_key"], postgresql_ops={"flat_key": "text_pattern_ops"})


def downgrade() -> None:
    op.drop_index(op.f(INDEX_NAME))
    op.create_index(op.f(INDEX_NAME), "occupancies", ["flat_key"])
