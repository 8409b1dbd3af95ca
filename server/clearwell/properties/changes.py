"""Every write to a property's records locks the property, then renumbers the changed rows."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select

from clearwell.database import db
from clearwell.notifications import notify_property_changed
from clearwell.properties.models import Property
from clearwell.records.columns import SyncedRow

# A suspended or disconnected host leaves its connections open. Its locks would block every later push.
IDLE_LOCK_TIMEOUT_MS = 30_000


def lock_property(property_id: UUID) -> Property | None:
    """Locks the row until the transaction ends, so that writers commit in sequence order."""
    db.session.flush()
    db.session.execute(
        select(func.set_config("idle_in_transaction_session_timeout", str(IDLE_LOCK_TIMEOUT_MS), True))
    )
    return db.session.get(Property, property_id, with_for_update=True, populate_existing=True)


def allocate_sequences(property_row: Property, count: int) -> range:
    """Returns the next `count` sequence numbers of the locked `property_row`, and announces the change."""
    first_sequence = property_row.change_sequence + 1
    property_row.change_sequence += count
    notify_property_changed(property_row.id)
    return range(first_sequence, first_sequence + count)


def assign_sequences(property_row: Property, rows: Iterable[SyncedRow]) -> None:
    """Makes the next pull return `rows`, which are the locked `property_row` itself or rows below it."""
    changed_rows = list(rows)
    for row, sequence in zip(changed_rows, allocate_sequences(property_row, len(changed_rows)), strict=True):
        row.sequence = sequence
