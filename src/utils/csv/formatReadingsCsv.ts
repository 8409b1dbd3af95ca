import Papa from 'papaparse';
import { describeAddition } from '../chemistry/formatAmount';
import { CHECK_IDS, PARAMETER_IDS } from '../records/parameters';
import type { Addition, ParameterId, Reading, UnitSystem } from '../records/types';
import { visitInBatches, type Task } from '../task';
import { getAddedInstant, getLocalTime, getTakenInstant } from '../time/localTime';
import { roundTo } from '../units/numbers';
import {
  BOUND_SYMBOLS,
  convertToExactDisplayValue,
  convertToStoredValue,
  getUnitLabel,
} from '../units/parameterUnits';
import { FIELD_LABELS } from './columnFields';
import { formatMinutes } from './parseTime';
import { escapeFormula } from './textCells';

export interface ExportedReading {
  poolName: string;
  reading: Reading;
  additions: Addition[];
}

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_DECIMALS = 9;

/** Returns a CSV file with one row for each reading, which `parseReadingsCsv` reads back exactly. */
export function* formatReadingsCsv(entries: ExportedReading[], units: UnitSystem): Task<string> {
  const lines = [Papa.unparse([listHeaders(units)])];
  yield* visitInBatches(entries, (entry) => lines.push(Papa.unparse([listCells(entry, units)])));
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

function listHeaders(units: UnitSystem): string[] {
  const parameterHeaders = PARAMETER_IDS.map((parameterId) => {
    const unitLabel = getUnitLabel(parameterId, units);
    return unitLabel ? `${FIELD_LABELS[parameterId]} (${unitLabel})` : FIELD_LABELS[parameterId];
  });
  return [
    FIELD_LABELS.poolName,
    FIELD_LABELS.date,
    FIELD_LABELS.time,
    FIELD_LABELS.utcOffset,
    FIELD_LABELS.initials,
    ...parameterHeaders,
    'LSI',
    ...CHECK_IDS.map((checkId) => FIELD_LABELS[checkId]),
    'Chemicals added',
    FIELD_LABELS.note,
  ];
}

function listCells({ poolName, reading, additions }: ExportedReading, units: UnitSystem): string[] {
  const localTime = getLocalTime(getTakenInstant(reading));
  return [
    escapeFormula(poolName),
    localTime.slice(0, 10),
    `${localTime.slice(11)}:${reading.takenAt.slice(17, 19)}`,
    formatUtcOffset(reading.utcOffsetMinutes),
    reading.initials,
    ...PARAMETER_IDS.map((parameterId) => formatParameterCell(reading, parameterId, units)),
    reading.lsi === null ? '' : roundTo(reading.lsi, 2).toFixed(2),
    ...CHECK_IDS.map((checkId) => formatCheckCell(reading[checkId])),
    additions.map((addition) => formatAddition(addition, units)).join('\n'),
    escapeFormula(reading.note),
  ];
}

/** The prefix keeps a spreadsheet from running "-05:00" as a formula. */
function formatUtcOffset(offsetMinutes: number): string {
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${formatMinutes(Math.abs(offsetMinutes))}`;
}

function formatParameterCell(reading: Reading, parameterId: ParameterId, units: UnitSystem): string {
  const value = reading[parameterId];
  const bound = reading.bounds[parameterId];
  return value === null
    ? ''
    : (bound ? BOUND_SYMBOLS[bound] : '') + formatExactValue(parameterId, value, units);
}

/** Returns the shortest decimal in the display unit that converts back to `value`. */
function formatExactValue(parameterId: ParameterId, value: number, units: UnitSystem): string {
  const displayValue = convertToExactDisplayValue(parameterId, value, units);
  const storedValue = convertToStoredValue(parameterId, displayValue, units);
  let decimals = 0;
  while (
    decimals < MAX_DECIMALS &&
    convertToStoredValue(parameterId, roundTo(displayValue, decimals), units) !== storedValue
  ) {
    decimals += 1;
  }
  // Exactly three decimals would look like a group of thousands.
  return displayValue.toFixed(decimals === 3 ? 4 : decimals);
}

function formatCheckCell(isChecked: boolean | null): string {
  if (isChecked === null) {
    return '';
  }
  return isChecked ? 'Yes' : 'No';
}

function formatAddition(addition: Addition, units: UnitSystem): string {
  const addedTime = getLocalTime(getAddedInstant(addition));
  return `${describeAddition(addition, units)} (${addedTime.replace('T', ' ')}, ${addition.initials})`;
}
