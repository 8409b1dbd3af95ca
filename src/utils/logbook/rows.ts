import { compareStrings } from '../collections';
import type { DisplayOptions } from '../readings/readingChanges';
import type { Addition, Closure, Incident, PoolRecords, Reading } from '../records/types';
import { formatTimeOfDay } from '../time/formatTime';
import {
  getAddedInstant,
  getLocalDay,
  getLocalTime,
  getTakenInstant,
  type ZonedInstant,
} from '../time/localTime';
import type { ColumnFormatter } from './columns';
import {
  createAdditionRemark,
  listClosureRemarks,
  listIncidentRemarks,
  listReadingRemarks,
  listReopeningRemarks,
} from './remarks';
import type { LogbookRow } from './types';

/** A row before its time is formatted. */
interface Entry extends Omit<LogbookRow, 'time'> {
  instant: ZonedInstant & { at: string };
}

const EVENT_DEFAULTS = { cells: [], reading: null };

export function getClosedInstant({ closedAt, utcOffsetMinutes }: Closure): Entry['instant'] {
  return { at: closedAt, utcOffsetMinutes };
}

export function getReopenedInstant(closure: Closure): Entry['instant'] | null {
  const utcOffsetMinutes = closure.reopenedUtcOffsetMinutes ?? closure.utcOffsetMinutes;
  return closure.reopenedAt === null ? null : { at: closure.reopenedAt, utcOffsetMinutes };
}

/** An addition shares its reading's row on the same local day, and otherwise has a row of its own. */
function listReadingAndAdditionEntries(
  { readings, additions }: PoolRecords,
  formatters: ColumnFormatter[],
  options: DisplayOptions,
): Entry[] {
  const readingsById = new Map<string, Reading>(readings.map((reading) => [reading.id, reading]));
  const sameDayAdditions = new Map<string, Addition[]>();
  const additionEntries: Entry[] = [];
  for (const addition of additions) {
    const reading = readingsById.get(addition.readingId) ?? null;
    const instant = getAddedInstant(addition);
    if (reading && getLocalDay(getTakenInstant(reading)) === getLocalDay(instant)) {
      sameDayAdditions.set(reading.id, [...(sameDayAdditions.get(reading.id) ?? []), addition]);
    } else {
      const { id, initials } = addition;
      const remarks = [createAdditionRemark([addition], initials, options.units)];
      additionEntries.push({ key: id, instant, initials, cells: [], remarks, reading });
    }
  }
  const readingEntries = readings.map((reading) => ({
    key: reading.id,
    instant: { at: reading.takenAt, utcOffsetMinutes: reading.utcOffsetMinutes },
    initials: reading.initials,
    cells: formatters.map((formatter) => formatter.formatCell(reading)),
    remarks: listReadingRemarks(reading, sameDayAdditions.get(reading.id) ?? [], options),
    reading,
  }));
  return [...readingEntries, ...additionEntries];
}

function createIncidentEntry(incident: Incident, options: DisplayOptions): Entry {
  const { id, occurredAt, utcOffsetMinutes, initials } = incident;
  const remarks = listIncidentRemarks(incident, options);
  return { ...EVENT_DEFAULTS, key: id, instant: { at: occurredAt, utcOffsetMinutes }, initials, remarks };
}

function listClosureEntries(closure: Closure): Entry[] {
  const closingEntry = {
    ...EVENT_DEFAULTS,
    key: `${closure.id}/closed`,
    instant: getClosedInstant(closure),
    initials: closure.initials,
    remarks: listClosureRemarks(closure),
  };
  const reopenedInstant = getReopenedInstant(closure);
  if (!reopenedInstant) {
    return [closingEntry];
  }
  const reopeningEntry = {
    ...EVENT_DEFAULTS,
    key: `${closure.id}/reopened`,
    instant: reopenedInstant,
    initials: closure.reopenedInitials ?? '',
    remarks: listReopeningRemarks(closure),
  };
  return [closingEntry, reopeningEntry];
}

/** Compares UTC instants, so the hour that repeats when daylight saving time ends stays in order. */
function compareEntries(first: Entry, second: Entry): number {
  return compareStrings(first.instant.at, second.instant.at);
}

/** Returns the rows of every record by local day (`YYYY-MM-DD`), oldest first. */
export function groupRowsByDay(
  records: PoolRecords,
  formatters: ColumnFormatter[],
  options: DisplayOptions,
): Map<string, LogbookRow[]> {
  const entries = [
    ...listReadingAndAdditionEntries(records, formatters, options),
    ...records.incidents.map((incident) => createIncidentEntry(incident, options)),
    ...records.closures.flatMap(listClosureEntries),
  ];
  const rowsByDay = new Map<string, LogbookRow[]>();
  for (const { key, instant, initials, cells, remarks, reading } of entries.sort(compareEntries)) {
    const localTime = getLocalTime(instant);
    const day = localTime.slice(0, 10);
    const time = formatTimeOfDay(localTime.slice(11), options.uses24HourClock);
    const rows = rowsByDay.get(day) ?? [];
    rows.push({ key, time, initials, cells, remarks, reading });
    rowsByDay.set(day, rows);
  }
  return rowsByDay;
}
