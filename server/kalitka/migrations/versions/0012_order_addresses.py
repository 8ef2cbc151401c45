"""Each service order keeps a copy of its address"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

COLUMN_TYPES = {"city_id": sa.Uuid, "street": sa.Text, "building": sa.Text, "flat": sa.Text}


def upgrade() -> None:
    for name, column_type in COLUMN_TYPES.items():
        op.add_column("service_orders", sa.Column(name, column_type))
    op.execute(
        """
        UPDATE service_orders
        SET city_id = addresses.city_id, street = addresses.street, building = addresses.building, flat = addresses.flat
        FROM addresses WHERE addresses.id = service_orders.address_id
        """
    )
    for name in COLUMN_TYPES:
        op.alter_column("service_orders", name, nullable=False)
    op.create_foreign_key(op.f("fk_service_orders_city_id"), "service_orders", "cities", ["city_id"], ["id"])
    op.drop_constraint(op.f("fk_service_orders_address_id"), "service_orders")
    op.drop_index(op.f("ix_service_orders_address_id"))


def downgrade() -> None:
    op.create_index(op.f("ix_service_orders_address_id"), "service_orders", ["address_id"])
    op.create_foreign_key(
        op.f("fk_service_orders_address_id"), "service_orders", "addresses", ["address_id"], ["id"], ondelete="CASCADE"
    )
    for name in COLUMN_TYPES:
        op.drop_column("service_orders", name)
