"""Create past trips and popularity"""

import sqlalchemy as sa
from alembic import op

revision = "31ed4592de9b"
down_revision = "16dd357c2c5a"


def upgrade() -> None:
    op.create_table(
        "past_trips",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("city_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("nights", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.CheckConstraint(
            "cardinality(city_ids) = cardinality(nights)", name=op.f("ck_past_trips_stop_count")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_past_trips")),
    )
    op.create_index(op.f("ix_past_trips_auth_id"), "past_trips", ["auth_id"])
    op.create_table(
        "popularity",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("document", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_popularity")),
    )


def downgrade() -> None:
    op.drop_table("popularity")
    op.drop_table("past_trips")
