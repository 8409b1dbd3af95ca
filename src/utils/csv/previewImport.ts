import { scaleProgress, type Task } from '../task';
import type { DaySpan } from '../time/daySpan';
import { getLocalDay, getTakenInstant } from '../time/localTime';
import { parseTable } from './parseReadingsCsv';
import { planImport, type ImportPlan, type ImportTarget, type PlannedReading } from './planImport';
import { countFillableDates } from './readingRecords';
import type { ColumnAssignment, CsvError, CsvOptions, CsvTable, Question } from './types';

export interface PreviewOptions extends CsvOptions {
  /** Selects the rows of one pool in a file that names several. Null selects every row. */
  sourcePoolName?: string | null;
}

export interface ImportPreview extends Omit<ImportPlan, 'errors'> {
  assignments: ColumnAssignment[];
  /** Errors that concern a whole column or the whole file. */
  fileErrors: CsvError[];
  rowErrors: CsvError[];
  /** Formats that need an answer before any reading is imported. */
  openQuestions: Question[];
  /** The distinct values of the pool column. A blank cell is an empty string. */
  poolNames: string[];
  /** As in `PreviewOptions`. Undefined while the file names several pools and none is selected. */
  sourcePoolName: string | null | undefined;
  missingInitialsCount: number;
  /** The rows to which `shouldFillDates` applies. */
  fillableDateCount: number;
  /** The days of `newReadings`, or null if there are none. */
  span: DaySpan | null;
}

/** Describes what an import of `table` into a pool would do. It writes nothing. */
export function* previewImport(
  table: CsvTable,
  options: PreviewOptions,
  target: ImportTarget & { poolName: string },
): Task<ImportPreview> {
  const { rows, errors, assignments } = yield* scaleProgress(parseTable(table, options), 0, 0.5);
  const poolNames = [...new Set(rows.map((row) => row.poolName ?? ''))];
  const sourcePoolName = resolveSourcePool(poolNames, options.sourcePoolName, target.poolName);
  const selectedRows = rows.filter(
    (row) => sourcePoolName === null || (row.poolName ?? '') === sourcePoolName,
  );
  const { errors: planErrors, ...plan } = yield* scaleProgress(planImport(selectedRows, target), 0.5, 1);
  return {
    ...plan,
    assignments,
    fileErrors: errors.filter(({ scope }) => scope !== 'row'),
    rowErrors: [...errors.filter(({ scope, question }) => scope === 'row' && !question), ...planErrors].sort(
      (first, second) => (first.line ?? 0) - (second.line ?? 0),
    ),
    openQuestions: [...new Set(errors.flatMap(({ question }) => question ?? []))],
    poolNames,
    sourcePoolName,
    missingInitialsCount: plan.newReadings.filter(({ row }) => row.initials === null).length,
    fillableDateCount: countFillableDates(table.records, assignments),
    span: findSpan(plan.newReadings),
  };
}

export function hasOpenQuestion({ openQuestions, sourcePoolName }: ImportPreview): boolean {
  return openQuestions.length > 0 || sourcePoolName === undefined;
}

export function isSamePoolName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function resolveSourcePool(
  poolNames: string[],
  chosenName: string | null | undefined,
  targetName: string,
): string | null | undefined {
  if (poolNames.length <= 1 || chosenName === null) {
    return null;
  }
  if (chosenName !== undefined && poolNames.includes(chosenName)) {
    return chosenName;
  }
  const matches = poolNames.filter((name) => isSamePoolName(name, targetName));
  // A blank cell may continue the pool above it, so such a file always asks.
  return matches.length === 1 && !poolNames.includes('') ? matches[0] : undefined;
}

function findSpan(readings: PlannedReading[]): DaySpan | null {
  if (readings.length === 0) {
    return null;
  }
  const first = readings.reduce((earliest, next) => (next.takenAt < earliest.takenAt ? next : earliest));
  const last = readings.reduce((latest, next) => (next.takenAt > latest.takenAt ? next : latest));
  return { fromDay: getLocalDay(getTakenInstant(first)), toDay: getLocalDay(getTakenInstant(last)) };
}
