"""Create quotes, observed prices and exchange rates"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b98f41197998"
down_revision = "31ed4592de9b"


def upgrade() -> None:
    op.create_table(
        "exchange_rates",
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.Column("won_per_unit", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("rate_date", name=op.f("pk_exchange_rates")),
    )
    op.create_table(
        "observed_fares",
        sa.Column("dest", sa.Text(), nullable=False),
        sa.Column("return_from", sa.Text(), nullable=False),
        sa.Column("out", sa.Date(), nullable=False),
        sa.Column("back", sa.Date(), nullable=False),
        sa.Column("airline", sa.Text(), nullable=False),
        sa.Column("site", sa.Text(), nullable=False),
        sa.Column("price_krw", sa.Integer(), nullable=False),
        sa.Column("observed_on", sa.Date(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint(
            "dest", "return_from", "out", "back", "airline", "site", name=op.f("pk_observed_fares")
        ),
    )
    op.create_table(
        "observed_room_rates",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("night", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("site", sa.Text(), nullable=False),
        sa.Column("tier", sa.Text(), nullable=False),
        sa.Column("price_krw", sa.Integer(), nullable=False),
        sa.Column("observed_on", sa.Date(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint(
            "city_id", "night", "name", "guest_count", "site", name=op.f("pk_observed_room_rates")
        ),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("route", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("selection", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("total_krw", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "(status = 'ready') = (content IS NOT NULL)", name=op.f("ck_quotes_content")
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_quotes_status")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_quotes_requester_id_users"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_quotes_trip_id_trips"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_requester_id"), "quotes", ["requester_id"], unique=False)
    op.create_index(
        "ix_quotes_trip_id_created_at", "quotes", ["trip_id", "created_at"], unique=False
    )
    op.create_index(
        "uq_quotes_pending",
        "quotes",
        ["trip_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_quotes_pending", table_name="quotes", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index("ix_quotes_trip_id_created_at", table_name="quotes")
    op.drop_index(op.f("ix_quotes_requester_id"), table_name="quotes")
    op.drop_table("quotes")
    op.drop_table("observed_room_rates")
    op.drop_table("observed_fares")
    op.drop_table("exchange_rates")
