"""Create guidebooks"""

import sqlalchemy as sa
from alembic import op

revision = "1c624f68593a"
down_revision = "1588d4f793bb"


def upgrade() -> None:
    op.create_table(
        "guidebooks",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("render_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("trip_version", sa.Integer(), nullable=True),
        sa.Column("rendered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "status <> 'ready' OR storage_key IS NOT NULL", name=op.f("ck_guidebooks_storage_key")
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_guidebooks_status")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_guidebooks_trip_id_trips"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "language", name=op.f("pk_guidebooks")),
        sa.UniqueConstraint("render_id", name=op.f("uq_guidebooks_render_id")),
    )


def downgrade() -> None:
    op.drop_table("guidebooks")
