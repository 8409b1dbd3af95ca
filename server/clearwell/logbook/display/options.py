from dataclasses import dataclass

from clearwell.records.types import UnitSystem


@dataclass(frozen=True)
class DisplayOptions:
    units: UnitSystem
    uses_24_hour_clock: bool
