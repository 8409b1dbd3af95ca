import { v5 as createNameBasedId } from 'uuid';
import { MAX_NOTE_LENGTH } from '../readings/readingSchema';
import { FUTURE_TOLERANCE_MS, type ReadingTime } from '../readings/readingTime';
import { EMPTY_PARAMETER_VALUES, PARAMETER_IDS } from '../records/parameters';
import type { ParameterValues, Reading, ReadingContent } from '../records/types';
import { scaleProgress, visitInBatches, type Task } from '../task';
import {
  getLocalDay,
  getLocalTime,
  getTakenInstant,
  getWallClockOffsetMinutes,
  MINUTE_MS,
  type TimeZone,
} from '../time/localTime';
import { roundTo } from '../units/numbers';
import type { CsvError, CsvRow } from './types';

export interface ImportTarget extends TimeZone {
  poolId: string;
  /** All readings of the pool, including deleted ones. */
  readings: Reading[];
  nowMs: number;
}

export interface PlannedReading extends ReadingTime {
  id: string;
  row: CsvRow;
}

export interface ImportPlan {
  newReadings: PlannedReading[];
  presentCount: number;
  /** How many of the present rows were imported before and then deleted. */
  deletedCount: number;
  errors: CsvError[];
}

/**
 * Sorts `rows` into new, present and future ones. An id derives from the pool, the row's minute and its values, so
 * two devices that import one file create the same records. Equal rows of one file are numbered, and all are kept.
 */
export function* planImport(rows: CsvRow[], target: ImportTarget): Task<ImportPlan> {
  const plan: ImportPlan = { newReadings: [], presentCount: 0, deletedCount: 0, errors: [] };
  const existingById = new Map(target.readings.map((reading) => [reading.id, reading]));
  const existingCounts = yield* scaleProgress(countReadingsByKey(target.readings), 0, 0.2);
  const occurrences = new Map<string, number>();

  function planRow(row: CsvRow): void {
    const time = resolveTime(row, target);
    if (!time) {
      const message = `The date ${row.localTime.replace('T', ' ')} is in the future.`;
      plan.errors.push({ scope: 'row', line: row.line, message });
      return;
    }
    const valuesKey = formatValuesKey(row);
    const rowKey = `${row.localTime}${valuesKey}`;
    const occurrence = incrementCount(occurrences, rowKey);
    const id = createNameBasedId(`${rowKey}#${occurrence}`, target.poolId);
    const storedKey = row.isUtc ? `${getLocalTime(getTakenInstant(time))}${valuesKey}` : rowKey;
    if (occurrence <= (existingCounts.get(storedKey) ?? 0)) {
      plan.presentCount += 1;
    } else if (existingById.has(id)) {
      plan.presentCount += 1;
      plan.deletedCount += existingById.get(id)?.deletedAt ? 1 : 0;
    } else {
      plan.newReadings.push({ id, row, ...time });
    }
  }

  yield* scaleProgress(visitInBatches(rows, planRow), 0.2, 1);
  return plan;
}

/** `defaultInitials` applies if the row has none. */
export function createReadingContent(planned: PlannedReading, defaultInitials: string): ReadingContent {
  const { row, takenAt, utcOffsetMinutes } = planned;
  const { isDrainVisible, isBackwashed, bounds } = row;
  const values = { ...EMPTY_PARAMETER_VALUES };
  for (const parameterId of PARAMETER_IDS) {
    values[parameterId] = row[parameterId];
  }
  const initials = row.initials ?? defaultInitials;
  return Object.assign(values, {
    isDrainVisible,
    isBackwashed,
    bounds,
    note: formatNote(row),
    initials,
    takenAt,
    utcOffsetMinutes,
  });
}

/** A row without a time is stored at noon, which a printed logbook must not present as the time of the test. */
function formatNote({ note, hasTime }: CsvRow): string {
  const markedNote = [note, 'Time not recorded'].filter(Boolean).join(' · ');
  return hasTime || markedNote.length > MAX_NOTE_LENGTH ? note : markedNote;
}

/** Earlier versions count too, so that an old export does not bring back a value that was corrected since. */
function* countReadingsByKey(readings: Reading[]): Task<Map<string, number>> {
  const counts = new Map<string, number>();
  yield* visitInBatches(readings, (reading) => {
    if (reading.deletedAt === null) {
      const keys = [reading, ...reading.history].map(
        (version) => `${getLocalTime(getTakenInstant(version))}${formatValuesKey(version)}`,
      );
      new Set(keys).forEach((key) => incrementCount(counts, key));
    }
  });
  return counts;
}

/** Stored ids derive from this text. It names only measured parameters, so a new parameter leaves it unchanged. */
function formatValuesKey(values: ParameterValues): string {
  let key = '';
  for (const parameterId of PARAMETER_IDS) {
    const value = values[parameterId];
    key += value === null ? '' : `|${parameterId}=${roundTo(value, 2)}`;
  }
  return key;
}

function incrementCount(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/** Returns null if the row is in the future. A row without an offset was measured in the device's zone. */
function resolveTime(row: CsvRow, target: ImportTarget): ReadingTime | null {
  const { nowMs } = target;
  const wallClockMs = Date.parse(`${row.localTime}:00Z`) + row.seconds * 1000;
  const writtenOffsetMinutes = row.utcOffsetMinutes ?? getWallClockOffsetMinutes(wallClockMs, target);
  const writtenMs = wallClockMs - writtenOffsetMinutes * MINUTE_MS;
  const utcOffsetMinutes = row.isUtc ? target.getUtcOffsetMinutes(writtenMs) : writtenOffsetMinutes;
  // A row dated today without a time is valid in the morning too, although its default time is noon.
  const isLaterToday =
    !row.hasTime &&
    writtenMs > nowMs &&
    row.localTime.startsWith(getLocalDay({ at: nowMs, utcOffsetMinutes }));
  const takenAtMs = isLaterToday ? nowMs : writtenMs;
  return takenAtMs > nowMs + FUTURE_TOLERANCE_MS
    ? null
    : { takenAt: new Date(takenAtMs).toISOString(), utcOffsetMinutes };
}
