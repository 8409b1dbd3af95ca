import { findColumn } from './assignColumns';
import { listColumnCells } from './cells';
import { getFieldParameter } from './columnFields';
import { readDateCandidates } from './parseDate';
import { isPossibleTemperature, readUnitlessTemperature, type DecimalMark } from './parseValue';
import type { ColumnAssignment, CsvOptions, CsvTable, DateOrder, TemperatureUnit } from './types';

/** The conventions of a file. Null means that the file does not settle it, or does not depend on it. */
export interface FileFormat {
  dateOrder: DateOrder | null;
  temperatureUnit: TemperatureUnit | null;
  decimalMark: DecimalMark | null;
}

/** The only choice under which a cell is valid; `both` if it has two meanings; null if the choice is irrelevant. */
type Evidence<Choice> = Choice | 'both' | null;

const YEAR_FIRST = /^\d{4}/;
/** A separator that is not followed by exactly three digits cannot group thousands. */
const DECIMAL_MARK = /([.,])(?:\d{1,2}|\d{4,})(?![\d.,])|^\D*0([.,])\d/;

export function inferFormat(
  table: CsvTable,
  assignments: ColumnAssignment[],
  options: CsvOptions,
): FileFormat {
  const dateIndex = findColumn(assignments, 'date');
  return {
    dateOrder:
      options.dateOrder ??
      readDateOrderHint(table.headers[dateIndex] ?? '') ??
      inferChoice(countCells(table, dateIndex), getDateEvidence),
    temperatureUnit:
      options.temperatureUnit ??
      inferChoice(countCells(table, findColumn(assignments, 'tempF')), getTemperatureEvidence),
    decimalMark: inferDecimalMark(table, assignments),
  };
}

function countCells(table: CsvTable, columnIndex: number): Map<string, number> {
  const counts = new Map<string, number>();
  for (const cell of listColumnCells(table, columnIndex)) {
    counts.set(cell, (counts.get(cell) ?? 0) + 1);
  }
  return counts;
}

/**
 * Returns the choice that the cells agree on. If they disagree, the majority wins only when no cell has two
 * meanings: then a wrong choice can cause visible row errors, but never a wrong value.
 */
function inferChoice<Choice extends string>(
  cellCounts: Map<string, number>,
  getEvidence: (cell: string) => Evidence<Choice>,
): Choice | null {
  const choiceCounts = new Map<Choice, number>();
  let hasAmbiguousCell = false;
  cellCounts.forEach((count, cell) => {
    const evidence = getEvidence(cell);
    if (evidence === 'both') {
      hasAmbiguousCell = true;
    } else if (evidence) {
      choiceCounts.set(evidence, (choiceCounts.get(evidence) ?? 0) + count);
    }
  });
  const [mostFrequent, secondMostFrequent] = [...choiceCounts].sort((first, second) => second[1] - first[1]);
  if (
    !mostFrequent ||
    (secondMostFrequent && (hasAmbiguousCell || secondMostFrequent[1] === mostFrequent[1]))
  ) {
    return null;
  }
  return mostFrequent[0];
}

/** Reads the pattern in a column name such as "Date (DD/MM/YYYY)". */
function readDateOrderHint(header: string): DateOrder | null {
  if (/\bdd?[-/.]mm?[-/.]yy/i.test(header)) {
    return 'dayFirst';
  }
  return /\bmm?[-/.]dd?[-/.]yy/i.test(header) ? 'monthFirst' : null;
}

export function getDateEvidence(cell: string): Evidence<DateOrder> {
  const candidates = YEAR_FIRST.test(cell) ? null : readDateCandidates(cell);
  if (!candidates || candidates.monthFirst === candidates.dayFirst) {
    return null;
  }
  if (candidates.monthFirst && candidates.dayFirst) {
    return 'both';
  }
  return candidates.monthFirst ? 'monthFirst' : 'dayFirst';
}

export function getTemperatureEvidence(cell: string): Evidence<TemperatureUnit> {
  const degrees = readUnitlessTemperature(cell);
  // Some programs write 0 for "not measured", so it is no evidence of °C.
  if (!degrees) {
    return null;
  }
  const isCelsius = isPossibleTemperature(degrees, 'celsius');
  if (isPossibleTemperature(degrees, 'fahrenheit')) {
    return isCelsius ? 'both' : 'fahrenheit';
  }
  return isCelsius ? 'celsius' : null;
}

function inferDecimalMark(table: CsvTable, assignments: ColumnAssignment[]): DecimalMark | null {
  const marks = new Set<string | undefined>();
  assignments.forEach(({ field }, columnIndex) => {
    if (getFieldParameter(field)) {
      countCells(table, columnIndex).forEach((_, cell) => {
        // A pH of "7.400" is never grouped.
        const match = (field === 'ph' ? /([.,])\d/ : DECIMAL_MARK).exec(cell);
        marks.add(match?.[1] ?? match?.[2]);
      });
    }
  });
  if (marks.has('.') === marks.has(',')) {
    return null;
  }
  return marks.has('.') ? '.' : ',';
}
