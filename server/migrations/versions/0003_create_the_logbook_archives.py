"""Create the table that records which monthly logbooks were mailed."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "logbook_archives",
        sa.Column(
            "property_id", sa.Uuid, sa.ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("month", sa.Date, primary_key=True),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("logbook_archives")
