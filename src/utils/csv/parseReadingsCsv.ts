import { PARAMETERS } from '../records/parameters';
import { runTask, visitInBatches, type Task } from '../task';
import { assignColumns, checkAssignments } from './assignColumns';
import { checkFormat } from './checkFormat';
import { getFieldParameter } from './columnFields';
import { getDefaultUnit } from './columnUnits';
import { createRowParser } from './createRowParser';
import { inferFormat, type FileFormat } from './inferFormat';
import { fillDates, removeNonReadings } from './readingRecords';
import { readTable } from './readTable';
import type { ColumnAssignment, CsvError, CsvOptions, CsvRow, CsvTable } from './types';

export interface ParsedCsv {
  /** In file order. */
  rows: CsvRow[];
  /** In line order. Every record below the header that could be a reading is covered by a row or an error. */
  errors: CsvError[];
  /** How each column was read, with the unit that was applied. */
  assignments: ColumnAssignment[];
}

/** Parses a CSV file of readings. It never throws for bad input, and never guesses a date order or temperature unit. */
export function parseReadingsCsv(text: string, options: CsvOptions): ParsedCsv {
  return runTask(parseTable(readTable(text), options));
}

/** The part of `parseReadingsCsv` that depends on `options`, as a task that a screen can run without blocking. */
export function* parseTable(fileTable: CsvTable, options: CsvOptions): Task<ParsedCsv> {
  const statedAssignments = options.assignments ?? assignColumns(fileTable, 'pool');
  const records = removeNonReadings(fileTable.records, statedAssignments);
  const table = {
    ...fileTable,
    records: options.shouldFillDates ? fillDates(records, statedAssignments) : records,
  };
  const format = inferFormat(table, statedAssignments, options);
  const assignments = statedAssignments.map((assignment) => resolveUnit(assignment, format, options));
  const isRefused = table.errors.some(({ scope }) => scope === 'file');
  const errors = isRefused
    ? table.errors
    : [
        ...table.errors,
        ...checkAssignments(table, statedAssignments),
        ...checkFormat(table, statedAssignments),
      ];
  const rows: CsvRow[] = [];
  if (!errors.some(({ scope }) => scope === 'file')) {
    const parseRow = createRowParser(table, assignments, format);
    yield* visitInBatches(table.records, (record) => {
      const result = parseRow(record);
      if ('scope' in result) {
        errors.push(result);
      } else {
        rows.push(result);
      }
    });
  }
  errors.sort((first, second) => (first.line ?? 0) - (second.line ?? 0));
  return { rows, errors, assignments };
}

function resolveUnit(
  { field, unit }: ColumnAssignment,
  format: FileFormat,
  options: CsvOptions,
): ColumnAssignment {
  const parameterId = getFieldParameter(field);
  if (unit || !parameterId) {
    return { field, unit };
  }
  const { quantity } = PARAMETERS[parameterId];
  return {
    field,
    unit: quantity === 'temperature' ? format.temperatureUnit : getDefaultUnit(quantity, options.units),
  };
}
