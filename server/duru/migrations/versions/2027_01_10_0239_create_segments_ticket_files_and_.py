"""Create segments, ticket files and checklist items"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "1f6b3bc3b09b"
down_revision = "b98f41197998"


def upgrade() -> None:
    op.create_table(
        "checklist_items",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trips.id"],
            name=op.f("fk_checklist_items_trip_id_trips"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("trip_id", "id", name=op.f("pk_checklist_items")),
    )
    op.create_table(
        "segments",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_derived", sa.Boolean(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column("day_offset", sa.Integer(), nullable=False),
        sa.Column("paid_krw", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_segments_trip_id_trips"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "id", name=op.f("pk_segments")),
    )
    op.create_table(
        "ticket_files",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("segment_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["trip_id", "segment_id"],
            ["segments.trip_id", "segments.id"],
            name=op.f("fk_ticket_files_trip_id_segments"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_ticket_files_uploader_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("trip_id", "segment_id", "id", name=op.f("pk_ticket_files")),
    )
    op.create_index(
        op.f("ix_ticket_files_uploader_id"), "ticket_files", ["uploader_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_ticket_files_uploader_id"), table_name="ticket_files")
    op.drop_table("ticket_files")
    op.drop_table("segments")
    op.drop_table("checklist_items")
