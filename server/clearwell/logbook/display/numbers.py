import math


def round_to(value: float, decimals: int) -> float:
    """Rounds a half up, as JavaScript's `Math.round` does. The built-in `round` rounds it to even."""
    factor = 10.0**decimals
    return math.floor(value * factor + 0.5) / factor


def format_number(value: float, max_decimals: int, min_decimals: int = 0, has_grouping: bool = False) -> str:
    rounded = round_to(value, max_decimals)
    whole, _, fraction = f"{abs(rounded):{',' if has_grouping else ''}.{max_decimals}f}".partition(".")
    fraction = fraction.rstrip("0").ljust(min_decimals, "0")
    return ("−" if rounded < 0 else "") + whole + (f".{fraction}" if fraction else "")


def format_count(count: int, singular: str) -> str:
    return f"{count:,} {singular}{'' if count == 1 else 's'}"
