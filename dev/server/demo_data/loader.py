"""Stores generated properties through the rules of a push. Needs an application context."""

from uuid import UUID

from clearwell.auth.models import User
from clearwell.context import get_current_time
from clearwell.sync.batch import OWNER_ONLY_TYPES, Batch
from clearwell.sync.push import save_batch
from dev.server.demo_data.generator import ChangeGenerator
from dev.server.demo_data.profiles import PropertyProfile


def load_generated_property(
    profile: PropertyProfile, owner: User, day_count: int, *, editor: User | None = None, seed: str = "demo"
) -> UUID:
    """Creates the property with `day_count` days of readings, up to now, and returns its id."""
    now = get_current_time()
    generator = ChangeGenerator(profile, now, day_count, seed)
    batch = Batch(
        property_id=generator.property_id, author=owner, is_owner=True, now=now, records={}, purged_keys=set()
    )
    for change in generator.generate_changes():
        # Each change counts as received when it was made.
        batch.now = change.record.updated_at
        batch.author = owner if change.type in OWNER_ONLY_TYPES else editor or owner
        outcome = batch.apply_change(change)
        if outcome.status != "applied":
            raise ValueError(f"Generated {change.type} {change.record.id} was not applied: {outcome}")
    save_batch(batch, property_row=None)
    return generator.property_id
