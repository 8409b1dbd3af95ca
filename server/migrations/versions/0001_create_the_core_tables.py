"""Create the tables for accounts, mail, rate limits and sync."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

INSTANT = sa.DateTime(timezone=True)


def upgrade() -> None:
    _create_account_tables()
    _create_service_tables()
    _create_property_tables()
    _create_pool_tables()
    _create_reading_tables()
    _create_event_tables()
    _create_sync_tables()


def downgrade() -> None:
    op.execute("""
        DROP TABLE database_epoch, processed_changes, purged_ids, incidents, closures, additions, readings,
            targets, pools, memberships, properties, rate_limit_windows, mail_outbox, refresh_tokens,
            user_sessions, email_codes, users
    """)


def _define_required(**types: Any) -> list[sa.Column[Any]]:
    return [sa.Column(name, column_type, nullable=False) for name, column_type in types.items()]


def _define_nullable(**types: Any) -> list[sa.Column[Any]]:
    return [sa.Column(name, column_type) for name, column_type in types.items()]


def _define_parent(name: str, table_name: str, *, nullable: bool = False) -> sa.Column[Any]:
    return sa.Column(name, sa.Uuid, sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE"), nullable=nullable)


def _create_index(table_name: str, *column_names: str, **options: Any) -> None:
    op.create_index(f"ix_{table_name}_{'_'.join(column_names)}", table_name, list(column_names), **options)


def _create_synced_table(table_name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid, primary_key=True),
        *columns,
        *_define_required(created_at=INSTANT, updated_at=INSTANT),
        *_define_required(sequence=sa.BigInteger, submitted_updated_at=INSTANT),
        *_define_nullable(deleted_at=INSTANT, deletion_received_at=INSTANT),
    )
    _create_index(table_name, "deletion_received_at", postgresql_where="deletion_received_at IS NOT NULL")


def _create_property_child_table(table_name: str, *columns: sa.Column[Any]) -> None:
    _create_synced_table(table_name, _define_parent("property_id", "properties"), *columns)
    _create_index(table_name, "property_id", "sequence")


def _create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        *_define_required(email=sa.Text, display_name=sa.Text, created_at=INSTANT),
        *_define_required(seat_limit=sa.Integer, will_renew=sa.Boolean),
        *_define_nullable(pro_until=INSTANT, product_id=sa.Text, store=sa.Text),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "email_codes",
        sa.Column("request_id", sa.Uuid, primary_key=True),
        *_define_required(email=sa.Text, purpose=sa.Text, code_hash=sa.LargeBinary),
        *_define_required(guess_count=sa.Integer, expires_at=INSTANT),
        sa.UniqueConstraint("email", "purpose"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        _define_parent("user_id", "users"),
        *_define_required(current_token_hash=sa.LargeBinary, expires_at=INSTANT),
        *_define_nullable(parent_token_hash=sa.LargeBinary),
    )
    _create_index("user_sessions", "user_id")
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary, primary_key=True),
        _define_parent("session_id", "user_sessions"),
    )
    _create_index("refresh_tokens", "session_id")


def _create_service_tables() -> None:
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        *_define_required(encrypted_message=sa.LargeBinary, attempt_count=sa.Integer),
        *_define_required(next_attempt_at=INSTANT, expires_at=INSTANT),
    )
    _create_index("mail_outbox", "next_attempt_at")
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.LargeBinary, primary_key=True),
        *_define_required(hit_count=sa.Integer, ends_at=INSTANT),
    )


def _create_property_tables() -> None:
    _create_synced_table(
        "properties",
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        *_define_required(name=sa.Text, units=sa.Text, is_archive_enabled=sa.Boolean, seat_limit=sa.Integer),
        sa.Column("change_sequence", sa.BigInteger, server_default="0", nullable=False),
        sa.Column("purged_sequence", sa.BigInteger, server_default="0", nullable=False),
    )
    _create_index("properties", "owner_id")
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid, primary_key=True),
        _define_parent("user_id", "users", nullable=True),
        *_define_required(property_id=sa.Uuid, invite_email=sa.Text, role=sa.Text, status=sa.Text),
        *_define_required(created_at=INSTANT),
    )
    _create_index("memberships", "property_id")
    _create_index("memberships", "user_id")
    _create_index(
        "memberships", "invite_email", "property_id", unique=True, postgresql_where="status <> 'revoked'"
    )


def _create_pool_tables() -> None:
    _create_property_child_table(
        "pools",
        *_define_required(name=sa.Text, kind=sa.Text, volume_gallons=sa.Double, surface=sa.Text),
        *_define_required(is_indoor=sa.Boolean, sanitizer=sa.Text),
        *_define_required(fields=JSONB, closure_limits=JSONB, test_times=JSONB),
    )
    _create_property_child_table(
        "targets",
        _define_parent("pool_id", "pools"),
        *_define_required(parameter=sa.Text),
        *_define_nullable(min=sa.Double, ideal=sa.Double, max=sa.Double),
    )
    _create_index("targets", "pool_id")


def _create_reading_tables() -> None:
    value_names = "fc bromine ph cc temp_f orp ta ch cya tds salt borate flow_gpm filter_psi bather_count lsi"
    _create_property_child_table(
        "readings",
        _define_parent("pool_id", "pools"),
        *_define_required(taken_at=INSTANT, utc_offset_minutes=sa.Integer, initials=sa.Text),
        *_define_nullable(**dict.fromkeys(value_names.split(), sa.Double)),
        *_define_nullable(is_drain_visible=sa.Boolean, is_backwashed=sa.Boolean, editor_initials=sa.Text),
        *_define_required(bounds=JSONB, note=sa.Text, source=sa.Text, received_at=INSTANT, history=JSONB),
        *_define_nullable(created_by=sa.Uuid, updated_by=sa.Uuid, updated_by_name=sa.Text),
    )
    _create_index("readings", "pool_id", "taken_at")
    _create_property_child_table(
        "additions",
        _define_parent("pool_id", "pools"),
        _define_parent("reading_id", "readings"),
        *_define_required(product_id=sa.Text, amount_base=sa.Double, unit=sa.Text),
        *_define_nullable(strength_percent=sa.Double),
        *_define_required(added_at=INSTANT, utc_offset_minutes=sa.Integer, initials=sa.Text),
    )
    _create_index("additions", "pool_id", "added_at")
    _create_index("additions", "reading_id")


def _create_event_tables() -> None:
    _create_property_child_table(
        "closures",
        _define_parent("pool_id", "pools"),
        *_define_required(reason=sa.Text, closed_at=INSTANT, utc_offset_minutes=sa.Integer, initials=sa.Text),
        *_define_nullable(
            reopened_at=INSTANT, reopened_utc_offset_minutes=sa.Integer, reopened_initials=sa.Text
        ),
        *_define_required(reopened_note=sa.Text),
    )
    _create_index("closures", "pool_id")
    _create_property_child_table(
        "incidents",
        _define_parent("pool_id", "pools"),
        *_define_required(kind=sa.Text, occurred_at=INSTANT, utc_offset_minutes=sa.Integer, initials=sa.Text),
        *_define_required(
            note=sa.Text, has_stabilizer=sa.Boolean, hold_ppm=sa.Double, hold_minutes=sa.Double
        ),
        *_define_nullable(hold_started_at=INSTANT, resolved_at=INSTANT),
    )
    _create_index("incidents", "pool_id")


def _create_sync_tables() -> None:
    op.create_table(
        "processed_changes",
        _define_parent("property_id", "properties"),
        *_define_required(change_id=sa.Uuid, status=sa.Text, processed_at=INSTANT),
        *_define_nullable(reason=sa.Text),
        sa.PrimaryKeyConstraint("property_id", "change_id"),
    )
    _create_index("processed_changes", "processed_at")
    op.create_table(
        "purged_ids",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("record_type", sa.Text, primary_key=True),
    )
    op.create_table("database_epoch", sa.Column("epoch", sa.Uuid, primary_key=True))
    op.execute("INSERT INTO database_epoch VALUES (gen_random_uuid())")
