"""Add the share page's notes setting"""

import sqlalchemy as sa
from alembic import op

revision = "cdc2d6b2fc3d"
down_revision = "0e539a437d50"


def upgrade() -> None:
    op.add_column(
        "trips",
        sa.Column("share_page_shows_notes", sa.Boolean(), server_default="false", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("trips", "share_page_shows_notes")
