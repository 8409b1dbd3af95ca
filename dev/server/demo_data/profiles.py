"""Describes the properties and pools that the generator fills with records."""

from dataclasses import dataclass, field
from typing import Any

from clearwell.records.types import ParameterId, PoolKind, Surface

TargetRanges = dict[ParameterId, tuple[float, float, float]]

COMMON_TARGETS: TargetRanges = {
    "cc": (0, 0, 0.4),
    "ph": (7.2, 7.5, 7.8),
    "ta": (80, 100, 120),
    "tds": (0, 1000, 2500),
}
UNSTABILIZED_TARGET: TargetRanges = {"cya": (0, 0, 30)}
TARGETS_BY_KIND: dict[PoolKind, TargetRanges] = {
    "pool": {"fc": (2, 3, 4), "ch": (200, 300, 400), "cya": (30, 40, 50), "tempF": (78, 82, 86)},
    "spa": {"fc": (3, 4, 5), "ch": (150, 200, 250), "tempF": (98, 102, 104), **UNSTABILIZED_TARGET},
}
DEFAULT_FIELDS = ["fc", "ph", "cc", "tempF", "ta", "ch", "cya", "tds", "flowGpm", "filterPsi"]


@dataclass(frozen=True)
class PoolProfile:
    name: str
    kind: PoolKind
    volume_gallons: float
    surface: Surface = "plaster"
    is_indoor: bool = False
    # Local times of day at which readings are generated. Empty for a pool without readings.
    reading_times: tuple[str, ...] = ("09:00", "16:00")
    days_between_tests: int = 1
    has_schedule: bool = False
    # Adds a missed day, an edit, a closure and an incident to the last two weeks.
    has_recent_events: bool = False
    latest_values: dict[ParameterId, float] = field(default_factory=dict)
    closure_limit_overrides: dict[str, float] = field(default_factory=dict)

    @property
    def targets(self) -> TargetRanges:
        return {
            **COMMON_TARGETS,
            **TARGETS_BY_KIND[self.kind],
            **(UNSTABILIZED_TARGET if self.is_indoor else {}),
        }

    def build_pool_fields(self) -> dict[str, Any]:
        is_spa = self.kind == "spa"
        closure_limits = {
            "fcMin": 3 if is_spa else 1,
            "fcMinWithCya": 3 if is_spa else 2,
            "fcMax": 10,
            "bromineMin": 4 if is_spa else 3,
            "bromineMax": 8,
            "phMin": 6.5,
            "phMax": 8,
            "cyaToFcRatioMax": 45,
            "tempFMax": 104,
        }
        return {
            "name": self.name,
            "kind": self.kind,
            "volumeGallons": self.volume_gallons,
            "surface": self.surface,
            "isIndoor": self.is_indoor,
            "sanitizer": "chlorine",
            "fields": DEFAULT_FIELDS,
            "closureLimits": {**closure_limits, **self.closure_limit_overrides},
            "testTimes": list(self.reading_times) if self.has_schedule else [],
        }


@dataclass(frozen=True)
class PropertyProfile:
    name: str
    pools: tuple[PoolProfile, ...]
    staff_initials: tuple[str, ...] = ("JM", "RK", "AL")
