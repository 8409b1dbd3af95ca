import type { Pool } from '../records/types';
import { listColumnCells, quoteCell } from './cells';
import { getFieldParameter } from './columnFields';
import { recognizeHeader, type HeaderMatch } from './recognizeHeader';
import type { ColumnAssignment, ColumnField, CsvError, CsvTable } from './types';

const IGNORED: ColumnAssignment = { field: null, unit: null };
const MERIDIEM = /^[ap]\.?m\.?$/i;
const PART_OF_DAY =
  /^([ap]\.?m\.?|morning|mid-?day|noon|afternoon|evening|night|open|opening|close|closing)$/i;
const SPA_WORD = /(^|[^a-z])spa(?![a-z])/i;
const POOL_WORD = /(^|[^a-z])pool(?![a-z])/i;

/** Gives each field to the column whose name matches it best. Every column of notes is kept. */
export function assignColumns(table: CsvTable, poolKind: Pool['kind']): ColumnAssignment[] {
  const matches = matchColumns(table.headers, poolKind);
  const assignments = matches.map((match, index) =>
    match && (match.field === 'note' || findBestIndex(matches, match) === index)
      ? { field: match.field, unit: match.unit }
      : IGNORED,
  );
  return assignments.map((assignment, index) => {
    const field = refineTimeField(table, assignments, index);
    return field ? { field, unit: null } : assignment;
  });
}

/** In a sheet with a pool's and a spa's results side by side, only the results of `poolKind` match. */
function matchColumns(headers: string[], poolKind: Pool['kind']): (HeaderMatch | null)[] {
  const columns = headers.map((header) => {
    const match = recognizeHeader(header);
    const isResult = getFieldParameter(match?.field ?? null) !== null;
    return { header, match, isResult, isSpa: SPA_WORD.test(header) && !POOL_WORD.test(header) };
  });
  const spaResults = columns.filter(({ isResult, isSpa }) => isResult && isSpa);
  const hasBothKinds = columns.some(
    ({ header, match, isResult, isSpa }) =>
      isResult &&
      !isSpa &&
      spaResults.some((spa) => POOL_WORD.test(header) || spa.match?.field === match?.field),
  );
  return columns.map(({ match, isResult, isSpa }) =>
    hasBothKinds && isResult && isSpa !== (poolKind === 'spa') ? null : match,
  );
}

/** Returns the field of a time-related column whose name alone does not tell it, or null for any other column. */
function refineTimeField(
  table: CsvTable,
  assignments: ColumnAssignment[],
  index: number,
): ColumnField | null {
  const field = assignments[index]?.field;
  const timeIndex = findColumn(assignments, 'time');
  const hasOnly = (pattern: RegExp): boolean => {
    const cells = listColumnCells(table, index);
    return cells.length > 0 && cells.every((cell) => pattern.test(cell));
  };
  if (field === 'time' && findColumn(assignments, 'date') === -1) {
    return 'date';
  }
  // "PM" or "Morning" is no clock time, but it tells the tests of a day apart.
  if (field === 'time' ? hasOnly(PART_OF_DAY) : field === 'meridiem' && timeIndex === -1) {
    return 'note';
  }
  const isUnnamedAfterTime = timeIndex !== -1 && index === timeIndex + 1 && table.headers[index] === '';
  return isUnnamedAfterTime && hasOnly(MERIDIEM) ? 'meridiem' : null;
}

/** Returns `assignments` with one column changed. Only notes can come from several columns. */
export function reassignColumn(
  assignments: ColumnAssignment[],
  columnIndex: number,
  assignment: ColumnAssignment,
): ColumnAssignment[] {
  return assignments.map((current, index) => {
    if (index === columnIndex) {
      return assignment;
    }
    return current.field === assignment.field && current.field !== 'note' ? IGNORED : current;
  });
}

/** Reports a missing date or test result, and ignored columns that repeat another's name, as in an AM/PM sheet. */
export function checkAssignments(table: CsvTable, assignments: ColumnAssignment[]): CsvError[] {
  const line = table.headerLine;
  if (!assignments.some(({ field }) => field === 'date')) {
    return [
      { scope: 'file', line, message: 'No date column was found. Name it “Date”, or choose it below.' },
    ];
  }
  if (!assignments.some(({ field }) => getFieldParameter(field))) {
    const message =
      'No column of test results was found. Use names such as “pH”, or choose the columns below.';
    return [{ scope: 'file', line, message }];
  }
  return checkRepeatedResults(table, assignments);
}

function checkRepeatedResults(
  { headers, headerLine }: CsvTable,
  assignments: ColumnAssignment[],
): CsvError[] {
  const matches = headers.map(recognizeHeader);
  const names = headers.filter((_, index) => {
    const match = matches[index];
    const used = match && matches[findColumn(assignments, match.field)];
    return used && !assignments[index]?.field && isRepeatedResult(match, used);
  });
  const message = `A reading has one result for each test, so this import leaves out ${names.map(quoteCell).join(', ')}. To add those results, import the file again and choose their columns.`;
  return names.length > 0 ? [{ scope: 'column', line: headerLine, message }] : [];
}

/** Returns the index of the column that holds `field`, or -1. */
export function findColumn(assignments: ColumnAssignment[], field: ColumnField): number {
  return assignments.findIndex((assignment) => assignment.field === field);
}

function findBestIndex(matches: (HeaderMatch | null)[], { field }: HeaderMatch): number {
  const ranks = matches.map((match) => (match?.field === field ? match.rank : Infinity));
  return ranks.indexOf(Math.min(...ranks));
}

function isRepeatedResult(match: HeaderMatch, used: HeaderMatch): boolean {
  return getFieldParameter(match.field) !== null && match.rank === used.rank && match.unit === used.unit;
}
