"""Create AI calls"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "c7117b478bae"
down_revision = "cdc2d6b2fc3d"


def upgrade() -> None:
    op.create_table(
        "ai_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("request", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.CheckConstraint(
            "(status = 'ready') = (result IS NOT NULL)", name=op.f("ck_ai_calls_result")
        ),
        sa.CheckConstraint("kind IN ('draft', 'chat')", name=op.f("ck_ai_calls_kind")),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_ai_calls_status")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_ai_calls_trip_id_trips"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_calls_user_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_calls")),
    )
    op.create_index(
        "ix_ai_calls_history",
        "ai_calls",
        ["user_id", "trip_id", "kind", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_ai_calls_trip_id"), "ai_calls", ["trip_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_ai_calls_trip_id"), table_name="ai_calls")
    op.drop_index("ix_ai_calls_history", table_name="ai_calls")
    op.drop_table("ai_calls")
