"""Add the user's default unit system."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("users", sa.Column("default_units", sa.Text))


def downgrade() -> None:
    op.drop_column("users", "default_units")
