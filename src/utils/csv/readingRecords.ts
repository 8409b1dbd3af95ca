import { findColumn } from './assignColumns';
import { readDateCandidates } from './parseDate';
import type { ColumnAssignment, CsvRecord } from './types';

const SUMMARY_LABEL =
  /^(grand |monthly |weekly )?(totals?|sum|averages?|avg|mean|min|minimum|max|maximum|targets?|ideal|summe|gesamt|mittelwert|durchschnitt|moyenne)( range)?[.:]?$/i;
const MONTH_TITLE = /^\p{L}+ \d{4}$/u;
/** Text without a decimal number, which could be a test result. */
const FOOTER_TEXT = /^\p{L}(?!.*\d[.,]\d)/u;

/** Removes rows of totals or targets, titles such as "August 2025", and the text below the last reading. */
export function removeNonReadings(records: CsvRecord[], assignments: ColumnAssignment[]): CsvRecord[] {
  const dateIndex = findColumn(assignments, 'date');
  const remaining = records.filter(
    ({ cells }) => !SUMMARY_LABEL.test(cells[dateIndex] ?? '') && !MONTH_TITLE.test(getOnlyCell(cells)),
  );
  let endIndex = remaining.length;
  while (isFooter(remaining[endIndex - 1]?.cells ?? [])) {
    endIndex -= 1;
  }
  // A file without any reading keeps its rows, so that their errors explain it.
  return endIndex > 0 ? remaining.slice(0, endIndex) : records;
}

/** Returns `records` with the date above in each row that has a time but no date. Other records are not copied. */
export function fillDates(records: CsvRecord[], assignments: ColumnAssignment[]): CsvRecord[] {
  const [dateIndex, timeIndex] = [findColumn(assignments, 'date'), findColumn(assignments, 'time')];
  let dateCell = '';
  return records.map((record) => {
    const { line, cells } = record;
    dateCell = cells[dateIndex] || dateCell;
    return dateCell && !cells[dateIndex] && cells[timeIndex]
      ? { line, cells: cells.map((cell, index) => (index === dateIndex ? dateCell : cell)) }
      : record;
  });
}

/** Returns the number of rows to which `fillDates` gives a date. */
export function countFillableDates(records: CsvRecord[], assignments: ColumnAssignment[]): number {
  return fillDates(records, assignments).filter((record, index) => record !== records[index]).length;
}

/** Returns an empty string unless exactly one cell is filled. */
function getOnlyCell(cells: string[]): string {
  const [first = '', second] = cells.filter(Boolean);
  return second === undefined ? first : '';
}

function isFooter(cells: string[]): boolean {
  const text = getOnlyCell(cells);
  return FOOTER_TEXT.test(text) && readDateCandidates(text) === null;
}
