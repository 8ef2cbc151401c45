"""TV channels, city cameras, city Wi-Fi and parking"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("stream_url", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
    )
    op.create_table(
        "hotspots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("ssid", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_hotspots_city_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotspots")),
    )
    op.create_index(op.f("ix_hotspots_city_id"), "hotspots", ["city_id"], unique=False)
    op.create_table(
        "parking_zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("polygon", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("free", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("free BETWEEN 0 AND capacity", name=op.f("ck_parking_zones_free_within_capacity")),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_parking_zones_city_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parking_zones")),
        sa.UniqueConstraint("city_id", "code", name=op.f("uq_parking_zones_city_id_code")),
    )
    op.create_table(
        "wifi_networks",
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("ssid", sa.Text(), nullable=False),
        sa.Column("password", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_wifi_networks_city_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("city_id", name=op.f("pk_wifi_networks")),
    )
    op.create_table(
        "city_cameras",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("hls_url", sa.Text(), nullable=True),
        sa.Column("rtsp_camera_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("(hls_url IS NULL) <> (rtsp_camera_id IS NULL)", name=op.f("ck_city_cameras_one_source")),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_city_cameras_city_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["rtsp_camera_id"], ["cameras.id"], name=op.f("fk_city_cameras_rtsp_camera_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_city_cameras")),
        sa.UniqueConstraint("city_id", "district", "title", name=op.f("uq_city_cameras_city_id_district_title")),
        sa.UniqueConstraint("rtsp_camera_id", name=op.f("uq_city_cameras_rtsp_camera_id")),
    )
    op.create_table(
        "hls_probes",
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_online", sa.Boolean(), nullable=True),
        sa.Column("frame_pts", sa.BigInteger(), nullable=True),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=True),
        sa.Column("thumbnail_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["camera_id"], ["city_cameras.id"], name=op.f("fk_hls_probes_camera_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("camera_id", name=op.f("pk_hls_probes")),
    )
    op.create_index(op.f("ix_hls_probes_requested_at"), "hls_probes", ["requested_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_hls_probes_requested_at"), table_name="hls_probes")
    op.drop_table("hls_probes")
    op.drop_table("city_cameras")
    op.drop_table("wifi_networks")
    op.drop_table("parking_zones")
    op.drop_index(op.f("ix_hotspots_city_id"), table_name="hotspots")
    op.drop_table("hotspots")
    op.drop_table("channels")
