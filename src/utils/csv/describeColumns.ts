import { PARAMETERS } from '../records/parameters';
import { COLUMN_FIELDS, FIELD_LABELS, getFieldParameter } from './columnFields';
import { COLUMN_UNITS, listUnits } from './columnUnits';
import type { ColumnAssignment, ColumnField, CsvTable } from './types';

const SAMPLE_COUNT = 3;
const SAMPLE_RECORD_COUNT = 100;
const MAX_SAMPLE_LENGTH = 60;

const ASSIGNMENT_CHOICES: ColumnAssignment[] = [
  { field: null, unit: null },
  ...COLUMN_FIELDS.flatMap(listFieldAssignments),
];

/** Returns "pH", "Flow (L/min)" or "Skip". The label leaves out ppm and mV, which are never in doubt. */
export function formatAssignment({ field, unit }: ColumnAssignment): string {
  if (!field) {
    return 'Skip';
  }
  const isUnitShown = unit && unit !== 'ppm' && unit !== 'millivolts';
  return isUnitShown ? `${FIELD_LABELS[field]} (${COLUMN_UNITS[unit].label})` : FIELD_LABELS[field];
}

/** Returns the assignments that a user can choose, by label. They always include `current`. */
export function listAssignmentChoices(current: ColumnAssignment): Map<string, ColumnAssignment> {
  return new Map([...ASSIGNMENT_CHOICES, current].map((choice) => [formatAssignment(choice), choice]));
}

/** Returns the first distinct values of a column. */
export function listSampleCells(table: CsvTable, columnIndex: number): string[] {
  const cells = table.records.slice(0, SAMPLE_RECORD_COUNT).map((record) => record.cells[columnIndex] ?? '');
  return [...new Set(cells)]
    .filter((cell) => cell !== '')
    .slice(0, SAMPLE_COUNT)
    .map((cell) => cell.slice(0, MAX_SAMPLE_LENGTH));
}

export function getColumnName({ headers }: CsvTable, columnIndex: number): string {
  return headers[columnIndex] || `Column ${columnIndex + 1}`;
}

/** Returns the names of the columns that have values and are not imported. */
export function listSkippedColumns(table: CsvTable, assignments: ColumnAssignment[]): string[] {
  return assignments.flatMap(({ field }, index) =>
    field === null && table.records.some(({ cells }) => cells[index]) ? [getColumnName(table, index)] : [],
  );
}

function listFieldAssignments(field: ColumnField): ColumnAssignment[] {
  const parameterId = getFieldParameter(field);
  const units = parameterId ? listUnits(PARAMETERS[parameterId].quantity) : [];
  // Only salt meters report parts per thousand.
  const offeredUnits = units.filter((unit) => unit !== 'ppt' || field === 'salt');
  return offeredUnits.length > 0 ? offeredUnits.map((unit) => ({ field, unit })) : [{ field, unit: null }];
}
