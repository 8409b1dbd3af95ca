import { findColumn } from './assignColumns';
import { listColumnCells, quoteCell } from './cells';
import type { ColumnAssignment, CsvError, CsvTable } from './types';

const TWO_DIGIT_PARTS = /^(\d{2})[-/.](\d{1,2})[-/.](\d{2})\b/;
const BARE_12_HOUR_TIME = /^([1-9]|1[0-2])[:.]\d{2}$/;
/** Pools are tested at these hours in the afternoon, and hardly ever at night. */
const AFTERNOON_HOUR = /^[1-5][:.]/;
const BELOW_TEN = /^[1-9]([.,]\d{1,2})?$/;

/** Reports columns whose cells are each valid, but together suggest another meaning than the one they would get. */
export function checkFormat(table: CsvTable, assignments: ColumnAssignment[]): CsvError[] {
  return [checkLeadingYears, checkMeridiem, checkSaltUnit].flatMap((check) => check(table, assignments));
}

/**
 * Reports dates such as 25-07-03, which would otherwise be read as a day in 2003. A log has more distinct days than
 * months or years, so the part that varies most is not the year.
 */
function checkLeadingYears(table: CsvTable, assignments: ColumnAssignment[]): CsvError[] {
  const dates = listColumnCells(table, findColumn(assignments, 'date')).flatMap((cell) => {
    const match = TWO_DIGIT_PARTS.exec(cell);
    return match ? [match] : [];
  });
  const countDistinct = (partIndex: number): number => new Set(dates.map((date) => date[partIndex])).size;
  const [example] = dates;
  const isLastPartDay = countDistinct(3) > Math.max(countDistinct(1), countDistinct(2));
  if (!example || !isLastPartDay || dates.some((date) => Number(date[1]) <= 12)) {
    return [];
  }
  const message = `Dates such as ${quoteCell(example[0])} may start with the year. Write the year with four digits.`;
  return [{ scope: 'file', line: null, message }];
}

function checkMeridiem(table: CsvTable, assignments: ColumnAssignment[]): CsvError[] {
  const times = listColumnCells(table, findColumn(assignments, 'time'));
  const example = times.find((time) => AFTERNOON_HOUR.test(time));
  const hasMeridiemColumn = findColumn(assignments, 'meridiem') !== -1;
  if (!example || hasMeridiemColumn || !times.every((time) => BARE_12_HOUR_TIME.test(time))) {
    return [];
  }
  const message = `The times have no AM or PM, so ${quoteCell(example)} is read as ${example} AM. If it means the afternoon, add PM in the file first.`;
  return [{ scope: 'column', line: null, message }];
}

/** Salt meters show 3.2 for 3,200 ppm. */
function checkSaltUnit(table: CsvTable, assignments: ColumnAssignment[]): CsvError[] {
  const saltIndex = findColumn(assignments, 'salt');
  const values = listColumnCells(table, saltIndex);
  const [example] = values;
  if (!example || assignments[saltIndex]?.unit || !values.every((value) => BELOW_TEN.test(value))) {
    return [];
  }
  const message = `Salt values such as ${quoteCell(example)} are too low to be in ppm. Set that column to “Salt (ppt)” or “Skip” below.`;
  return [{ scope: 'file', line: null, message }];
}
