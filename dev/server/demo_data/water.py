"""Plausible test results: slow drift around the ideal, with noise and occasional excursions."""

import math
from random import Random

from clearwell.records.types import ParameterId
from dev.server.demo_data.profiles import PoolProfile

Values = dict[ParameterId, float]

# The resolution of a test kit, and the amplitude of the drift.
DAILY_PARAMETERS: dict[ParameterId, tuple[float, float]] = {
    "fc": (0.2, 0.6),
    "ph": (0.1, 0.15),
    "cc": (0.2, 0.2),
    "tempF": (1, 1.2),
}
WEEKLY_PARAMETERS: dict[ParameterId, tuple[float, float]] = {
    "ta": (10, 12),
    "ch": (10, 25),
    "cya": (5, 6),
    "tds": (50, 200),
}
TURNOVER_MINUTES = {"pool": 360, "spa": 30}


def generate_values(profile: PoolProfile, day_number: float, is_full_test: bool, random: Random) -> Values:
    """Returns values that are all on target."""
    parameters = {**DAILY_PARAMETERS, **(WEEKLY_PARAMETERS if is_full_test else {})}
    targets = profile.targets
    values: Values = {}
    for index, (parameter, (resolution, amplitude)) in enumerate(parameters.items()):
        minimum, ideal, maximum = targets[parameter]
        drift = math.sin(day_number / (1.5 + 2 * index) + profile.volume_gallons) + random.gauss(0, 0.4)
        value = round((ideal + amplitude * drift) / resolution) * resolution
        values[parameter] = round(min(max(value, minimum), maximum), 1)
    if is_full_test:
        values["cya"] = values["cya"] if targets["cya"][1] else 0
        values["flowGpm"] = round(
            profile.volume_gallons / TURNOVER_MINUTES[profile.kind] * random.uniform(1, 1.1)
        )
        values["filterPsi"] = random.randint(12, 18)
    return values


def calculate_lsi(values: Values) -> float | None:
    """The server stores the index that the app computes, so generated readings need their own."""
    if "ta" not in values:
        return None
    solids_factor = (math.log10(values["tds"]) - 1) / 10
    temperature_factor = -13.12 * math.log10((values["tempF"] - 32) / 1.8 + 273) + 34.55
    calcium_factor = math.log10(values["ch"]) - 0.4
    alkalinity_factor = math.log10(values["ta"] - values["cya"] / 3)
    return values["ph"] - (9.3 + solids_factor + temperature_factor - calcium_factor - alkalinity_factor)
