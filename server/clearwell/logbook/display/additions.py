import math
from typing import NamedTuple

from clearwell.logbook.display.numbers import format_number, round_to
from clearwell.logbook.display.parameters import LITERS_PER_GALLON
from clearwell.records.schemas import Addition
from clearwell.records.types import BaseUnit, ProductId, UnitSystem

GRAMS_PER_OUNCE = 28.349523125
FLUID_OUNCES_PER_LITER = 128 / LITERS_PER_GALLON
ROUNDING_TOLERANCE = 1e-9
MAX_DECIMALS = 8


class AmountUnit(NamedTuple):
    label: str
    base_amount: float


class Product(NamedTuple):
    name: str
    strength_percent: float | None = None
    # True where two products share the name.
    is_strength_always_named: bool = False


# The small and the large display unit.
AMOUNT_UNITS: dict[tuple[BaseUnit, UnitSystem], tuple[AmountUnit, AmountUnit]] = {
    ("oz", "us"): (AmountUnit("oz", 1), AmountUnit("lb", 16)),
    ("oz", "metric"): (AmountUnit("g", 1 / GRAMS_PER_OUNCE), AmountUnit("kg", 1000 / GRAMS_PER_OUNCE)),
    ("flOz", "us"): (AmountUnit("fl oz", 1), AmountUnit("gal", 128)),
    ("flOz", "metric"): (
        AmountUnit("mL", FLUID_OUNCES_PER_LITER / 1000),
        AmountUnit("L", FLUID_OUNCES_PER_LITER),
    ),
}

PRODUCTS: dict[ProductId, Product] = {
    "liquidChlorine": Product("liquid chlorine", 12.5),
    "calHypo": Product("cal-hypo", 67),
    "dichlor": Product("dichlor", 56),
    "trichlor": Product("trichlor", 90),
    "sodiumThiosulfate": Product("sodium thiosulfate"),
    "sodiumSulfite": Product("sodium sulfite"),
    "sodiumBicarbonate": Product("sodium bicarbonate"),
    "sodaAsh": Product("soda ash"),
    "sodiumSesquicarbonate": Product("sodium sesquicarbonate"),
    "muriaticAcid": Product("muriatic acid", 31.45),
    "sodiumBisulfate": Product("sodium bisulfate"),
    "calciumChloride77": Product("calcium chloride", 77, is_strength_always_named=True),
    "calciumChloride100": Product("calcium chloride", 100, is_strength_always_named=True),
    "cyanuricAcid": Product("cyanuric acid"),
    "salt": Product("pool salt"),
}


def describe_addition(addition: Addition, units: UnitSystem) -> str:
    """Returns "26 fl oz muriatic acid". The strength is named where the name alone would be misread."""
    product = PRODUCTS[addition.product_id]
    text = f"{_format_amount(addition.amount_base, addition.unit, units)} {product.name}"
    strength = addition.strength_percent or product.strength_percent
    if strength and (strength != product.strength_percent or product.is_strength_always_named):
        return f"{text} {format_number(strength, 2)}%"
    return text


def _format_amount(amount_base: float, unit: BaseUnit, units: UnitSystem) -> str:
    small_unit, large_unit = AMOUNT_UNITS[unit, units]
    small_value = amount_base / small_unit.base_amount
    rounded_amount = round_to(small_value, _count_decimals(small_value)) * small_unit.base_amount
    display_unit = small_unit if rounded_amount < large_unit.base_amount - ROUNDING_TOLERANCE else large_unit
    value = amount_base / display_unit.base_amount
    return f"{format_number(value, _count_decimals(value), has_grouping=True)} {display_unit.label}"


def _count_decimals(value: float) -> int:
    """Keeps three significant digits, two below 1, and every digit of the integer part."""
    significant_digits = 2 if value < 1 else 3
    return min(max(significant_digits - 1 - math.floor(math.log10(value)), 0), MAX_DECIMALS)
