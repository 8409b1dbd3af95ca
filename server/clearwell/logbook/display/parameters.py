from dataclasses import dataclass
from typing import Literal

from clearwell.logbook.display.numbers import format_number, round_to
from clearwell.records.types import Bound, ParameterId, UnitSystem

LITERS_PER_GALLON = 3.785411784
KILOPASCALS_PER_PSI = 6.894757
BOUND_SYMBOLS: dict[Bound | None, str] = {"below": "<", "above": ">", None: ""}

Excursion = Literal["low", "high"]


@dataclass(frozen=True)
class DisplayUnit:
    """A displayed value is (stored value + `offset`) times `factor`."""

    label: str
    max_decimals: int
    factor: float = 1
    offset: float = 0


@dataclass(frozen=True)
class TargetRange:
    min: float
    max: float


@dataclass(frozen=True)
class Parameter:
    """A parameter in one unit system. The methods take stored values."""

    label: str
    heading: str
    unit: DisplayUnit
    precision: int = 0

    def convert_value(self, value: float) -> float:
        return round_to((value + self.unit.offset) * self.unit.factor, self.unit.max_decimals)

    def format_value(self, value: float, bound: Bound | None) -> str:
        text = format_number(self.convert_value(value), self.unit.max_decimals, self.precision)
        return BOUND_SYMBOLS[bound] + text

    def format_limit(self, value: float) -> str:
        return format_number(self.convert_value(value), 2, has_grouping=True)

    def format_target(self, target: TargetRange) -> str:
        maximum = self.format_limit(target.max)
        return f"≤ {maximum}" if target.min == 0 else f"{self.format_limit(target.min)}–{maximum}"

    def get_excursion(self, value: float, bound: Bound | None, target: TargetRange) -> Excursion | None:
        """Compares displayed values. A test-kit bound is an excursion only if every value beyond it is."""
        displayed, minimum, maximum = map(self.convert_value, (value, target.min, target.max))
        if bound == "below":
            return "low" if minimum != 0 and displayed <= minimum else None
        if bound == "above":
            return "high" if displayed >= maximum else None
        if displayed < minimum:
            return "low"
        return "high" if displayed > maximum else None


def _define_parameters(
    temperature: DisplayUnit, flow: DisplayUnit, pressure: DisplayUnit
) -> dict[ParameterId, Parameter]:
    ppm = DisplayUnit("ppm", 2)
    unitless = DisplayUnit("", 2)
    return {
        "fc": Parameter("Free chlorine", "Free Cl", ppm, 1),
        "bromine": Parameter("Bromine", "Bromine", ppm, 1),
        "ph": Parameter("pH", "pH", unitless, 1),
        "cc": Parameter("Combined chlorine", "Comb. Cl", ppm, 1),
        "tempF": Parameter("Temperature", temperature.label, temperature),
        "orp": Parameter("ORP", "ORP mV", DisplayUnit("mV", 0)),
        "ta": Parameter("Alkalinity", "Alk.", ppm),
        "ch": Parameter("Calcium", "Calcium", ppm),
        "cya": Parameter("Stabilizer", "CYA", ppm),
        "tds": Parameter("TDS", "TDS", ppm),
        "salt": Parameter("Salt", "Salt", ppm),
        "borate": Parameter("Borate", "Borate", ppm),
        "flowGpm": Parameter("Flow", flow.label, flow),
        "filterPsi": Parameter("Filter pressure", pressure.label, pressure),
        "batherCount": Parameter("Bathers", "Bathers", unitless),
    }


# In display order.
PARAMETERS: dict[UnitSystem, dict[ParameterId, Parameter]] = {
    "us": _define_parameters(DisplayUnit("°F", 1), DisplayUnit("gpm", 1), DisplayUnit("psi", 1)),
    "metric": _define_parameters(
        DisplayUnit("°C", 1, 1 / 1.8, -32),
        DisplayUnit("L/min", 1, LITERS_PER_GALLON),
        DisplayUnit("kPa", 1, KILOPASCALS_PER_PSI),
    ),
}


def format_volume(volume_gallons: float, units: UnitSystem) -> str:
    volume, label = (
        (volume_gallons * LITERS_PER_GALLON, "L") if units == "metric" else (volume_gallons, "gal")
    )
    return f"{format_number(volume, 1 if volume < 100 else 0, has_grouping=True)} {label}"


def format_check(is_checked: bool) -> str:
    return "Yes" if is_checked else "No"
