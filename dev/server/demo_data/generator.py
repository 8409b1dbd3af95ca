"""Generates the changes that devices would have pushed. The same seed and time give the same changes."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from random import Random
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from clearwell.records.schemas import PARAMETER_FIELD_NAMES
from clearwell.records.types import RecordType
from clearwell.sync.schemas import Change
from dev.server.demo_data.profiles import PoolProfile, PropertyProfile
from dev.server.demo_data.water import Values, calculate_lsi, generate_values

Fields = dict[str, Any]

EXCURSION_PROBABILITY = 0.06
NOTE_PROBABILITY = 0.06
NOTES = (
    "Backwashed the filter.",
    "Brushed the walls and emptied the skimmers.",
    "Busy afternoon.",
    "Topped up the water level.",
    "Opened a new bottle of reagent.",
    "Water clear, main drain visible.",
)
EDITED_DAYS_AGO = 2
MISSED_DAYS_AGO = 5
CLOSED_DAYS_AGO = 8
INCIDENT_DAYS_AGO = 13
# Fluid ounces in 10,000 gallons.
CHLORINE_PER_PPM = 10.7
ACID_PER_PH_UNIT = 33
EMPTY_READING = dict.fromkeys([*PARAMETER_FIELD_NAMES, "isDrainVisible", "isBackwashed", "editorInitials"])


class WaterTest(NamedTuple):
    days_ago: int
    index_in_day: int
    taken_at: datetime


class ChangeGenerator:
    def __init__(self, profile: PropertyProfile, now: datetime, day_count: int, seed: str) -> None:
        self._profile = profile
        self._now = now
        self._day_count = day_count
        self._random = Random(f"{seed}:{profile.name}")
        self.property_id = self._generate_id()

    def generate_changes(self) -> Iterator[Change]:
        """Yields parents before their children."""
        created_at = self._now - timedelta(days=self._day_count + 1)
        fields = {
            "id": self.property_id,
            "name": self._profile.name,
            "units": "us",
            "isArchiveEnabled": False,
        }
        yield self._build_change("property", created_at, fields)
        for index, pool in enumerate(self._profile.pools):
            yield from self._generate_pool(pool, created_at + timedelta(minutes=index))

    def _generate_pool(self, pool: PoolProfile, created_at: datetime) -> Iterator[Change]:
        pool_id = self._generate_id()
        yield self._build_change(
            "pool", created_at, {"id": pool_id, "propertyId": self.property_id, **pool.build_pool_fields()}
        )
        for parameter, target_range in pool.targets.items():
            identity = {"id": uuid5(pool_id, parameter), "poolId": pool_id, "parameter": parameter}
            limits = dict(zip(("min", "ideal", "max"), target_range, strict=True))
            yield self._build_change("target", created_at, {**identity, **limits})
        yield from self._generate_tests(pool, pool_id)

    def _generate_tests(self, pool: PoolProfile, pool_id: UUID) -> Iterator[Change]:
        tests = list(self._list_tests(pool))
        staff_initials = self._profile.staff_initials
        for days_ago, test_index, taken_at in tests:
            initials = staff_initials[(days_ago + test_index) % len(staff_initials)]
            offset_minutes = (taken_at.utcoffset() or timedelta()) // timedelta(minutes=1)
            entry = {"poolId": pool_id, "initials": initials, "utcOffsetMinutes": offset_minutes}
            is_latest = taken_at == tests[-1].taken_at
            is_full_test = is_latest or (test_index == 0 and days_ago % 7 == 0)
            values = generate_values(pool, taken_at.timestamp() / 86_400, is_full_test, self._random)
            if is_latest:
                yield self._build_reading(entry, taken_at, {**values, **pool.latest_values})
            elif pool.has_recent_events and test_index == 0:
                yield from self._generate_test_with_events(pool, entry, taken_at, values, days_ago)
            else:
                yield from self._generate_routine_test(pool, entry, taken_at, values)

    def _list_tests(self, pool: PoolProfile) -> Iterator[WaterTest]:
        for days_ago in reversed(range(0, self._day_count, pool.days_between_tests)):
            if pool.has_recent_events and days_ago == MISSED_DAYS_AGO:
                continue
            day = self._now.astimezone().date() - timedelta(days=days_ago)
            for test_index, time_of_day in enumerate(pool.reading_times):
                scheduled_at = datetime.combine(day, time.fromisoformat(time_of_day)).astimezone()
                taken_at = scheduled_at + timedelta(minutes=self._random.randint(0, 12))
                if taken_at <= self._now:
                    yield WaterTest(days_ago, test_index, taken_at)

    def _generate_routine_test(
        self, pool: PoolProfile, entry: Fields, taken_at: datetime, values: Values
    ) -> Iterator[Change]:
        if self._random.random() < EXCURSION_PROBABILITY:
            is_chlorine_low = self._random.random() < 0.5
            excursion: Values = {"fc": pool.targets["fc"][0] - 0.4} if is_chlorine_low else {"ph": 7.9}
            yield from self._generate_corrected_reading(pool, entry, taken_at, {**values, **excursion})
        else:
            note = self._random.choice(NOTES) if self._random.random() < NOTE_PROBABILITY else ""
            yield self._build_reading(entry, taken_at, values, note)

    def _generate_test_with_events(
        self, pool: PoolProfile, entry: Fields, taken_at: datetime, values: Values, days_ago: int
    ) -> Iterator[Change]:
        if days_ago == EDITED_DAYS_AGO:
            yield from self._generate_edited_reading(entry, taken_at, values)
        elif days_ago == CLOSED_DAYS_AGO:
            yield from self._generate_closure(pool, entry, taken_at, values)
        else:
            yield from self._generate_routine_test(pool, entry, taken_at, values)
        if days_ago == INCIDENT_DAYS_AGO:
            yield self._build_incident(entry, taken_at + timedelta(hours=4))

    def _generate_corrected_reading(
        self, pool: PoolProfile, entry: Fields, taken_at: datetime, values: Values
    ) -> Iterator[Change]:
        reading = self._build_reading(entry, taken_at, values)
        yield reading
        minimum_fc, ideal_fc, _ = pool.targets["fc"]
        if values["fc"] < minimum_fc:
            product_id, strength, dose = "liquidChlorine", 12.5, (ideal_fc - values["fc"]) * CHLORINE_PER_PPM
        else:
            product_id, strength, dose = "muriaticAcid", 31.45, (values["ph"] - 7.5) * ACID_PER_PH_UNIT
        added_at = taken_at + timedelta(minutes=6)
        product = {"productId": product_id, "strengthPercent": strength, "unit": "flOz"}
        amount = {"amountBase": round(dose * pool.volume_gallons / 10_000, 1), "addedAt": added_at}
        yield self._build_change(
            "addition", added_at, {**entry, **product, **amount, "readingId": reading.record.id}
        )

    def _generate_edited_reading(self, entry: Fields, taken_at: datetime, values: Values) -> Iterator[Change]:
        original = self._build_reading(entry, taken_at, {**values, "ph": 7.7})
        yield original
        corrected = self._build_reading(entry, taken_at, {**values, "ph": 7.4}).record.model_dump()
        edit = {
            "id": original.record.id,
            "updatedAt": taken_at + timedelta(minutes=9),
            "editorInitials": entry["initials"],
        }
        yield self._build_change("reading", taken_at, {**corrected, **edit}, original.record.updated_at)

    def _generate_closure(
        self, pool: PoolProfile, entry: Fields, taken_at: datetime, values: Values
    ) -> Iterator[Change]:
        yield from self._generate_corrected_reading(pool, entry, taken_at, {**values, "fc": 0})
        retested_at = taken_at + timedelta(hours=2)
        yield self._build_reading(entry, retested_at, values, "Retest after refilling the chlorine feeder.")
        closing = {
            "reason": "No free chlorine. The feeder ran empty.",
            "closedAt": taken_at + timedelta(minutes=2),
        }
        reopening = {
            "reopenedAt": retested_at + timedelta(minutes=3),
            "reopenedUtcOffsetMinutes": entry["utcOffsetMinutes"],
            "reopenedInitials": entry["initials"],
            "reopenedNote": "Chlorine is back in range.",
        }
        yield self._build_change("closure", taken_at, {**entry, **closing, **reopening})

    def _build_incident(self, entry: Fields, occurred_at: datetime) -> Change:
        fields = {
            "kind": "formedStool",
            "occurredAt": occurred_at,
            "note": "Shallow end. Removed with a net.",
            "hasStabilizer": True,
            "holdPpm": 2,
            "holdMinutes": 50,
            "holdStartedAt": occurred_at + timedelta(minutes=10),
            "resolvedAt": occurred_at + timedelta(minutes=65),
        }
        return self._build_change("incident", occurred_at, {**entry, **fields})

    def _build_reading(self, entry: Fields, taken_at: datetime, values: Values, note: str = "") -> Change:
        fields: Fields = {
            "takenAt": taken_at,
            "bounds": {},
            "note": note,
            "source": "manual",
            "lsi": calculate_lsi(values),
        }
        fields.update(values.items())
        return self._build_change("reading", taken_at, {**EMPTY_READING, **entry, **fields})

    def _build_change(
        self,
        record_type: RecordType,
        created_at: datetime,
        fields: Fields,
        base_updated_at: datetime | None = None,
    ) -> Change:
        timestamps = {"createdAt": created_at, "updatedAt": created_at, "deletedAt": None}
        record = {"id": self._generate_id(), **timestamps, **fields}
        return Change.model_validate(
            {
                "changeId": self._generate_id(),
                "type": record_type,
                "baseUpdatedAt": base_updated_at,
                "record": record,
            }
        )

    def _generate_id(self) -> UUID:
        return UUID(int=self._random.getrandbits(128), version=4)
