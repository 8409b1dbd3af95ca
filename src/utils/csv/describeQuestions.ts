import { formatFullDay } from '../time/formatTime';
import { formatValueWithUnit } from '../units/parameterUnits';
import { findColumn } from './assignColumns';
import { quoteCell } from './cells';
import { convertFromUnit } from './columnUnits';
import { getDateEvidence, getTemperatureEvidence } from './inferFormat';
import { readDateCandidates } from './parseDate';
import { readUnitlessTemperature } from './parseValue';
import type { ColumnAssignment, CsvTable, DateOrder, TemperatureUnit } from './types';

/** What one cell of the file means under each answer, as text for the user. Empty if no cell has two meanings. */
export type ExampleMeanings<Choice extends string> = Partial<Record<Choice, string>>;

export function describeDateOrders(
  table: CsvTable,
  assignments: ColumnAssignment[],
): ExampleMeanings<DateOrder> {
  const cell = findAmbiguousCell(table, findColumn(assignments, 'date'), getDateEvidence);
  const { monthFirst, dayFirst } = readDateCandidates(cell) ?? {};
  if (!monthFirst || !dayFirst) {
    return {};
  }
  return {
    monthFirst: `${quoteCell(cell)} is ${formatFullDay(monthFirst)}`,
    dayFirst: `${quoteCell(cell)} is ${formatFullDay(dayFirst)}`,
  };
}

export function describeTemperatureUnits(
  table: CsvTable,
  assignments: ColumnAssignment[],
): ExampleMeanings<TemperatureUnit> {
  const cell = findAmbiguousCell(table, findColumn(assignments, 'tempF'), getTemperatureEvidence);
  const degrees = readUnitlessTemperature(cell);
  if (degrees === null) {
    return {};
  }
  return {
    fahrenheit: `${degrees} °F is ${formatValueWithUnit('tempF', degrees, 'metric')}: very cold water`,
    celsius: `${degrees} °C is ${formatValueWithUnit('tempF', convertFromUnit('tempF', degrees, 'celsius'), 'us')}: hot water`,
  };
}

function findAmbiguousCell(
  table: CsvTable,
  columnIndex: number,
  getEvidence: (cell: string) => string | null,
): string {
  const record = table.records.find(({ cells }) => getEvidence(cells[columnIndex] ?? '') === 'both');
  return record?.cells[columnIndex] ?? '';
}
