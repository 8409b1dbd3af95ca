from clearwell.logbook.display.options import DisplayOptions
from clearwell.logbook.display.parameters import PARAMETERS, format_check
from clearwell.logbook.display.times import format_clock_time, format_day, get_local_time
from clearwell.records.schemas import PARAMETER_FIELD_NAMES, Reading, ReadingContent, ReadingVersion

BLANK = "blank"


def describe_edits(reading: Reading, options: DisplayOptions) -> list[str]:
    """Returns one line for each change after the original entry: "Edited Mar 8 by JM: pH was 7.7"."""
    if not reading.history:
        return []
    base, *versions = [*reading.history, ReadingVersion(**dict(reading), has_lost_conflict=False)]
    lines = []
    for version in versions:
        day = format_day(get_local_time(version.updated_at, reading.utc_offset_minutes))
        heading = _format_heading(version, base, day)
        details = _describe_changes(version, base, options)
        lines.append(f"{heading}: {details}" if details else heading)
        if not version.has_lost_conflict:
            base = version
    return lines


def _format_heading(version: ReadingVersion, base: ReadingVersion, day: str) -> str:
    is_restoration = base.deleted_at is not None and not version.has_lost_conflict
    # A deletion and a restoration ask for no initials.
    initials = None if version.deleted_at or is_restoration else version.editor_initials
    author = initials or version.updated_by_name
    suffix = f"{day} by {author}" if author else day
    if version.has_lost_conflict:
        return f"Conflicting edit {suffix}, not kept"
    if version.deleted_at:
        return f"Deleted {suffix}"
    return f"Restored {suffix}" if is_restoration else f"Edited {suffix}"


def _describe_changes(version: ReadingVersion, base: ReadingVersion, options: DisplayOptions) -> str:
    texts_before = _format_fields(base, options)
    return ", ".join(
        f"{label} {text}" if version.has_lost_conflict else f"{label} was {texts_before[label]}"
        for label, text in _format_fields(version, options).items()
        if text != texts_before[label]
    )


def _format_fields(content: ReadingContent, options: DisplayOptions) -> dict[str, str]:
    """Returns the display text of every field, by label."""
    texts = {}
    for parameter_id, parameter in PARAMETERS[options.units].items():
        value = getattr(content, PARAMETER_FIELD_NAMES[parameter_id])
        bound = content.bounds.get(parameter_id)
        texts[parameter.label] = (
            BLANK
            if value is None
            else f"{parameter.format_value(value, bound)} {parameter.unit.label}".strip()
        )
    checks = {"Main drain visible": content.is_drain_visible, "Filter backwashed": content.is_backwashed}
    texts |= {label: BLANK if value is None else format_check(value) for label, value in checks.items()}
    taken = get_local_time(content.taken_at, content.utc_offset_minutes)
    return texts | {
        "Time": f"{format_day(taken)}, {taken.year}, {format_clock_time(taken, options.uses_24_hour_clock)}",
        "Initials": content.initials,
        "Note": f"“{content.note}”" if content.note else BLANK,
    }
