"""Create the table that keeps the id of a deleted account from being used again."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table("retired_user_ids", sa.Column("id_hash", sa.LargeBinary, primary_key=True))


def downgrade() -> None:
    op.drop_table("retired_user_ids")
