"""The flats that panels serve and contracts occupy"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "occupancies",
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("flat_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"], ["addresses.id"], name=op.f("fk_occupancies_address_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("address_id", name=op.f("pk_occupancies")),
    )
    op.create_index(op.f("ix_occupancies_flat_key"), "occupancies", ["flat_key"], unique=False)
    op.create_table(
        "panel_flats",
        sa.Column("flat_key", sa.Text(), nullable=False),
        sa.Column("panel_id", sa.Text(), nullable=False),
        sa.Column("dial_number", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("building", sa.Text(), nullable=False),
        sa.Column("flat", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_panel_flats_city_id")),
        sa.ForeignKeyConstraint(["panel_id"], ["panels.id"], name=op.f("fk_panel_flats_panel_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("flat_key", "panel_id", name=op.f("pk_panel_flats")),
        sa.UniqueConstraint("panel_id", "dial_number", name=op.f("uq_panel_flats_panel_id_dial_number")),
    )


def downgrade() -> None:
    op.drop_table("panel_flats")
    op.drop_index(op.f("ix_occupancies_flat_key"), table_name="occupancies")
    op.drop_table("occupancies")
