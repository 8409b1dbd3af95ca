from datetime import datetime, timedelta

from clearwell.logbook.display.additions import describe_addition
from clearwell.logbook.display.history import describe_edits
from clearwell.logbook.display.options import DisplayOptions
from clearwell.logbook.display.parameters import PARAMETERS
from clearwell.logbook.display.times import format_clock_time, format_day, format_duration, get_local_time
from clearwell.logbook.types import Remark
from clearwell.records.schemas import Addition, Incident, Reading
from clearwell.records.types import IncidentKind, UnitSystem

LATE_ENTRY_DELAY = timedelta(hours=1)
INCIDENT_NAMES: dict[IncidentKind, str] = {
    "formedStool": "formed stool",
    "vomit": "vomit",
    "diarrhea": "diarrhea",
}


def create_addition_remark(additions: list[Addition], row_initials: str, units: UnitSystem) -> Remark:
    """Names who added a product only where that differs from `row_initials`."""
    descriptions = (
        describe_addition(addition, units)
        + ("" if addition.initials == row_initials else f" ({addition.initials})")
        for addition in additions
    )
    return Remark("addition", f"Added {', '.join(descriptions)}")


def list_reading_remarks(
    reading: Reading, additions: list[Addition], options: DisplayOptions
) -> list[Remark]:
    remarks = []
    if reading.fc == 0 and reading.bounds.get("fc") != "above":
        remarks.append(Remark("alert", "No free chlorine"))
    if reading.bromine == 0 and reading.bounds.get("bromine") != "above":
        remarks.append(Remark("alert", "No bromine"))
    if additions:
        remarks.append(create_addition_remark(additions, reading.initials, options.units))
    if reading.note:
        remarks.append(Remark("note", reading.note))
    if reading.source == "import":
        remarks.append(Remark("audit", "Imported"))
    elif reading.created_at - reading.taken_at > LATE_ENTRY_DELAY:
        timestamp = _format_timestamp(reading.created_at, reading.utc_offset_minutes, options)
        remarks.append(Remark("audit", f"Entered late: {timestamp}"))
    return remarks + [Remark("audit", text) for text in describe_edits(reading, options)]


def list_incident_remarks(incident: Incident, options: DisplayOptions) -> list[Remark]:
    offset = incident.utc_offset_minutes
    hold_ppm = PARAMETERS[options.units]["fc"].format_limit(incident.hold_ppm)
    response = [f"Hold {hold_ppm} ppm for {format_duration(incident.hold_minutes)}."]
    if incident.hold_started_at:
        response.append(f"Hold started {_format_timestamp(incident.hold_started_at, offset, options)}.")
    if incident.resolved_at:
        response.append(f"Ended {_format_timestamp(incident.resolved_at, offset, options)}.")
    else:
        response.append("Not ended yet.")
    return [
        Remark("alert", f"Contamination incident: {INCIDENT_NAMES[incident.kind]}"),
        Remark("note", " ".join(response)),
        *([Remark("alert", "The hold was not completed")] if _has_ended_early(incident) else []),
        *([Remark("note", incident.note)] if incident.note else []),
    ]


def _has_ended_early(incident: Incident) -> bool:
    if incident.resolved_at is None:
        return False
    started_at = incident.hold_started_at
    return started_at is None or incident.resolved_at < started_at + timedelta(minutes=incident.hold_minutes)


def _format_timestamp(instant: datetime, utc_offset_minutes: int, options: DisplayOptions) -> str:
    local_time = get_local_time(instant, utc_offset_minutes)
    return f"{format_day(local_time)}, {format_clock_time(local_time, options.uses_24_hour_clock)}"
