"""The month as display text. It mirrors `src/utils/logbook/types.ts`."""

from dataclasses import dataclass, field
from datetime import date
from typing import Literal, NamedTuple

from clearwell.logbook.display.parameters import TargetRange
from clearwell.records.schemas import Addition, Closure, Incident, Pool, Reading
from clearwell.records.types import ParameterId

RemarkKind = Literal["alert", "addition", "note", "audit"]
DayStatus = Literal["onTarget", "outOfTarget", "missed", "closed", "notDue"]


class Column(NamedTuple):
    heading: str
    target: str = ""


class Cell(NamedTuple):
    text: str
    flag: Literal["low", "high", "failed"] | None = None


class Remark(NamedTuple):
    kind: RemarkKind
    text: str


@dataclass(frozen=True)
class Row:
    """A reading, or an event that has no cells."""

    time: str
    initials: str
    remarks: list[Remark]
    cells: list[Cell] = field(default_factory=list)


@dataclass(frozen=True)
class Day:
    label: str
    status: DayStatus
    rows: list[Row]


@dataclass(frozen=True, kw_only=True)
class PoolMonth:
    name: str
    details: str
    summary: str
    columns: list[Column]
    days: list[Day]


@dataclass(frozen=True, kw_only=True)
class Logbook:
    property_name: str
    # The first day of the month.
    month: date
    export_day: date
    paper_size: Literal["letter", "a4"]
    pools: list[PoolMonth]


@dataclass(frozen=True, kw_only=True)
class PoolRecords:
    """One pool's records of a month, oldest first. `closures` includes those that reach into the month."""

    pool: Pool
    targets: dict[ParameterId, TargetRange]
    readings: list[Reading]
    additions: list[Addition]
    closures: list[Closure]
    incidents: list[Incident]
    # The current day at the pool.
    today: date
    has_earlier_records: bool
