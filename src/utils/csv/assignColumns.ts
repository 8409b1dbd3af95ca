import { quoteCell } from './cells';
import { FIELD_LABELS, getFieldParameter } from './columnFields';
import { recognizeHeader, type HeaderMatch } from './recognizeHeader';
import type { ColumnAssignment, ColumnField, CsvError, CsvTable } from './types';

const IGNORED: ColumnAssignment = { field: null, unit: null };

/** Gives each field to the column whose name matches it best. */
export function assignColumns(table: CsvTable): ColumnAssignment[] {
  const matches = table.headers.map(recognizeHeader);
  const assignments = matches.map((match, index) =>
    match && findBestIndex(matches, match) === index ? { field: match.field, unit: match.unit } : IGNORED,
  );
  // A "Time" column without a date column beside it holds the whole timestamp.
  const hasDate = assignments.some(({ field }) => field === 'date');
  return assignments.map((assignment) =>
    !hasDate && assignment.field === 'time' ? { field: 'date', unit: null } : assignment,
  );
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
  const matches = table.headers.map(recognizeHeader);
  return matches.flatMap((match, index): CsvError[] => {
    const used = match && matches[findColumn(assignments, match.field)];
    if (!used || assignments[index]?.field || !isRepeatedResult(match, used)) {
      return [];
    }
    const name = quoteCell(table.headers[index] ?? '');
    const message = `Column ${index + 1}, ${name}, is left out because another column is ${FIELD_LABELS[match.field]}.`;
    return [{ scope: 'column', line, message }];
  });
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
