import { normalizeCell } from './cells';
import { getFieldParameter } from './columnFields';
import { extractUnit } from './columnUnits';
import { MAX_COLUMN_COUNT } from './limits';
import { readDateCandidates } from './parseDate';
import { isNonResultLabel, recognizeHeader } from './recognizeHeader';
import type { CsvRecord } from './types';

export interface Header {
  /** Empty strings if the file has no header. */
  names: string[];
  line: number;
  /** The index of the first record with data. */
  dataIndex: number;
  /** The number of distinct fields that `names` stand for. */
  fieldCount: number;
}

const STARTS_WITH_DIGIT = /^\d/;
/** A heading such as "Chemicals added", below which "Stabilizer" is a dose and not a test result. */
const DOSE_GROUP_NAME = /\b(added|additions|doses?|dosage|dosing|used)\b/i;
const RESULT_GROUP_NAME = /\b(tests?|readings?|results?)\b/i;

/** Returns the row that names the most fields, joined with an adjacent row of units or group names. */
export function findHeader(records: CsvRecord[]): Header {
  const fieldCounts = records.map(({ cells }) => countFields(cells));
  const fieldCount = Math.max(0, ...fieldCounts);
  const index = fieldCount > 1 ? fieldCounts.indexOf(fieldCount) : findWidestRecord(records);
  const { cells = [], line = 1 } = records[index] ?? {};
  if (fieldCount <= 1 && !isLabelRow(cells)) {
    return { names: cells.map(() => ''), line, dataIndex: index, fieldCount: 0 };
  }
  const below = records[index + 1]?.cells ?? [];
  if (isLabelRow(below) && below.some(isUnitOrName) && !areCellsEqual(cells, below)) {
    return { names: joinRows(cells, below), line, dataIndex: index + 2, fieldCount };
  }
  const above = records[index - 1]?.cells ?? [];
  const names = isGroupRow(above, cells) ? joinRows(above, cells) : cells;
  return { names, line, dataIndex: index + 1, fieldCount };
}

/** Tells a row of group names above `header` from a title, or from details such as "Operator:, JM". */
function isGroupRow(cells: string[], header: string[]): boolean {
  if (!isLabelRow(cells) || cells.some((cell) => cell.endsWith(':'))) {
    return false;
  }
  const hasDoseGroup = cells.slice(1).some((cell) => isDoseGroup(cell, cells));
  return (
    hasDoseGroup ||
    (countFilledCells(cells) > 1 && countFields(joinRows(cells, header)) >= countFields(header))
  );
}

/** Returns true if `cells` are column names, as at the start of each month in a combined file. */
export function isHeaderRow(cells: string[]): boolean {
  return isLabelRow(cells) && countFields(cells) > 1;
}

export function areCellsEqual(first: string[], second: string[]): boolean {
  return first.every((cell, index) => cell.toLowerCase() === (second[index] ?? '').toLowerCase());
}

function countFields(cells: string[]): number {
  const labels = cells
    .slice(0, MAX_COLUMN_COUNT)
    .filter((cell, index) => cell !== '' && !STARTS_WITH_DIGIT.test(cell) && !isDetailLabel(cells, index));
  return new Set(labels.flatMap((label) => recognizeHeader(label)?.field ?? [])).size;
}

/** Returns true for "Operator:" followed by its value, as in the details above a table. */
function isDetailLabel(cells: string[], index: number): boolean {
  return Boolean(cells[index]?.endsWith(':')) && /[^:]$/.test(cells[index + 1] ?? '');
}

/** "Chemicals" alone can head test results, unless another group of `groupNames` does. */
function isDoseGroup(name: string, groupNames: string[]): boolean {
  const isBesideResults = groupNames.some((other) => other !== name && RESULT_GROUP_NAME.test(other));
  return DOSE_GROUP_NAME.test(name) || (/^chemicals\b/i.test(name) && isBesideResults);
}

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell !== '').length;
}

function findWidestRecord(records: CsvRecord[]): number {
  const widths = records.map(({ cells }) => countFilledCells(cells));
  return Math.max(0, widths.indexOf(Math.max(...widths)));
}

function isLabelRow(cells: string[]): boolean {
  return !cells.some((cell) => STARTS_WITH_DIGIT.test(cell)) && !cells.some(readDateCandidates);
}

function isUnitOrName(cell: string): boolean {
  return extractUnit(normalizeCell(cell)).unit !== null || recognizeHeader(cell) !== null;
}

/** A merged spreadsheet cell is saved in its first column only, so a group name extends to the right. */
function joinRows(upper: string[], lower: string[]): string[] {
  let groupName = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const upperCell = upper[index] ?? '';
    groupName = upperCell || groupName;
    const lowerCell = lower[index] ?? '';
    const isDose =
      getFieldParameter(recognizeHeader(lowerCell)?.field ?? null) && isDoseGroup(groupName, upper);
    return isDose ? `${lowerCell} added` : joinNames(upperCell, groupName, lowerCell);
  });
}

function joinNames(upperCell: string, groupName: string, lowerCell: string): string {
  if (lowerCell === '' || groupName === '') {
    return upperCell || lowerCell;
  }
  const fullName = `${groupName} ${lowerCell}`;
  if (recognizeHeader(fullName) || isNonResultLabel(upperCell)) {
    return fullName;
  }
  return upperCell === '' || recognizeHeader(lowerCell) ? lowerCell : `${upperCell} (${lowerCell})`;
}
