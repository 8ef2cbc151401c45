"""Match outages to addresses by flat key"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("outages", sa.Column("flat_key_prefix", sa.Text(), nullable=True))
    op.execute(
        """
        UPDATE outages SET flat_key_prefix = regexp_replace(occupancies.flat_key, '[^/]*$', '')
        FROM addresses JOIN occupancies ON occupancies.address_id = addresses.id
        WHERE addresses.city_id = outages.city_id
            AND lower(addresses.street) = lower(outages.street)
            AND lower(addresses.building) = lower(outages.building)
        """
    )
    # Outages of a whole city, and of a building that no longer has a contract.
    op.execute(
        """
        UPDATE outages SET flat_key_prefix = replace(city_id::text, '-', '')
            || coalesce(lower('/' || street || '/' || building || '/'), '')
        WHERE flat_key_prefix IS NULL
        """
    )
    op.alter_column("outages", "flat_key_prefix", nullable=False)


def downgrade() -> None:
    op.drop_column("outages", "flat_key_prefix")
