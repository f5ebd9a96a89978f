"""Create chat messages"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "1588d4f793bb"
down_revision = "091acab059c0"


def upgrade() -> None:
    op.create_table(
        "chat_messages",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "attachment", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column(
            "sent_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint("role IN ('user', 'planner')", name=op.f("ck_chat_messages_role")),
        sa.CheckConstraint(
            "(attachment IS NULL) = (storage_key IS NULL)", name=op.f("ck_chat_messages_attachment")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["users.id"],
            name=op.f("fk_chat_messages_sender_id_users"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trips.id"],
            name=op.f("fk_chat_messages_trip_id_trips"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("trip_id", "id", name=op.f("pk_chat_messages")),
    )
    op.create_index(
        "ix_chat_messages_files",
        "chat_messages",
        ["trip_id"],
        unique=False,
        postgresql_where=sa.text("attachment IS NOT NULL"),
    )
    op.create_index(
        "ix_chat_messages_history", "chat_messages", ["trip_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_chat_messages_sender_id"), "chat_messages", ["sender_id"], unique=False
    )
    op.create_table(
        "chat_read_markers",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trips.id"],
            name=op.f("fk_chat_read_markers_trip_id_trips"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_chat_read_markers_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("trip_id", "user_id", name=op.f("pk_chat_read_markers")),
    )
    op.create_index(
        op.f("ix_chat_read_markers_user_id"), "chat_read_markers", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_chat_read_markers_user_id"), table_name="chat_read_markers")
    op.drop_table("chat_read_markers")
    op.drop_index(op.f("ix_chat_messages_sender_id"), table_name="chat_messages")
    op.drop_index("ix_chat_messages_history", table_name="chat_messages")
    op.drop_index(
        "ix_chat_messages_files",
        table_name="chat_messages",
        postgresql_where=sa.text("attachment IS NOT NULL"),
    )
    op.drop_table("chat_messages")
