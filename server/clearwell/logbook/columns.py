from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from clearwell.logbook.display.numbers import format_number, round_to
from clearwell.logbook.display.parameters import PARAMETERS, Excursion, Parameter, TargetRange, format_check
from clearwell.logbook.types import Cell, Column, PoolRecords
from clearwell.records.schemas import PARAMETER_FIELD_NAMES, Reading
from clearwell.records.types import ParameterId, UnitSystem

BALANCED_LSI_LIMIT = 0.3
ARROWS: dict[Excursion, str] = {"low": "↓", "high": "↑"}


@dataclass(frozen=True)
class ColumnFormatter:
    column: Column
    field_name: str
    format_value: Callable[[Any, Reading], Cell]

    def format_cell(self, reading: Reading) -> Cell:
        value = getattr(reading, self.field_name)
        return Cell("") if value is None else self.format_value(value, reading)


def create_column_formatters(records: PoolRecords, units: UnitSystem) -> list[ColumnFormatter]:
    """Returns a formatter for each column in which at least one reading has a value."""
    formatters = [
        *(
            _create_parameter_formatter(parameter_id, parameter, records.targets.get(parameter_id))
            for parameter_id, parameter in PARAMETERS[units].items()
        ),
        ColumnFormatter(Column("LSI", f"±{BALANCED_LSI_LIMIT}"), "lsi", lambda value, _: _format_lsi(value)),
        ColumnFormatter(
            Column("Drain"),
            "is_drain_visible",
            lambda value, _: Cell(format_check(value), None if value else "failed"),
        ),
        ColumnFormatter(Column("Backwash"), "is_backwashed", lambda value, _: Cell(format_check(value))),
    ]
    return [
        formatter
        for formatter in formatters
        if any(getattr(reading, formatter.field_name) is not None for reading in records.readings)
    ]


def _create_parameter_formatter(
    parameter_id: ParameterId, parameter: Parameter, target: TargetRange | None
) -> ColumnFormatter:
    def format_value(value: float, reading: Reading) -> Cell:
        bound = reading.bounds.get(parameter_id)
        excursion = parameter.get_excursion(value, bound, target) if target else None
        return _create_cell(parameter.format_value(value, bound), excursion)

    column = Column(parameter.heading, parameter.format_target(target) if target else "")
    return ColumnFormatter(column, PARAMETER_FIELD_NAMES[parameter_id], format_value)


def _format_lsi(value: float) -> Cell:
    rounded = round_to(value, 2)
    text = ("+" if rounded > 0 else "") + format_number(value, 2, min_decimals=2)
    if abs(rounded) <= BALANCED_LSI_LIMIT:
        return Cell(text)
    return _create_cell(text, "high" if rounded > 0 else "low")


def _create_cell(text: str, excursion: Excursion | None) -> Cell:
    return Cell(f"{ARROWS[excursion]} {text}", excursion) if excursion else Cell(text)
