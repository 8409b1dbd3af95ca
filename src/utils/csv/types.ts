import type { Bounds, CheckId, FieldId, ParameterValues, UnitSystem } from '../records/types';
import type { UnitId } from './columnUnits';

export type DateOrder = 'monthFirst' | 'dayFirst';
export type TemperatureUnit = 'fahrenheit' | 'celsius';

/** A format that a file may leave open. Each has the `CsvOptions` property of the same name. */
export type Question = 'dateOrder' | 'temperatureUnit';

export type ColumnField =
  FieldId | 'totalChlorine' | 'date' | 'time' | 'meridiem' | 'utcOffset' | 'poolName' | 'initials' | 'note';

/** A null `field` ignores the column. A null `unit` means that neither the header nor the user stated one. */
export interface ColumnAssignment {
  field: ColumnField | null;
  unit: UnitId | null;
}

export interface CsvOptions {
  /** Applies to flow and pressure columns without a unit, never to temperature. */
  units: UnitSystem;
  dateOrder?: DateOrder;
  temperatureUnit?: TemperatureUnit;
  /** Gives a row that has a time but no date the date of the row above. */
  shouldFillDates?: boolean;
  /** Replaces the assignments derived from the header, in column order. */
  assignments?: ColumnAssignment[];
}

export interface CsvRecord {
  /** The 1-based line on which the record starts. */
  line: number;
  cells: string[];
}

export interface CsvError {
  /** `file`: no row can be read. `column`: part of the file is left out. `row`: one row is left out. */
  scope: 'file' | 'column' | 'row';
  line: number | null;
  /** Text for the user. */
  message: string;
  /** The option that resolves the error. */
  question?: Question;
}

export interface CsvTable {
  headers: string[];
  headerLine: number;
  /** The width of the header, including unnamed columns at its end, which `headers` omits. */
  columnCount: number;
  /** The non-empty records below the header. */
  records: CsvRecord[];
  errors: CsvError[];
}

/** One reading of a file, with values in stored units. */
export interface CsvRow extends ParameterValues, Record<CheckId, boolean | null> {
  line: number;
  /** `YYYY-MM-DDTHH:mm`; noon if `hasTime` is false. */
  localTime: string;
  seconds: number;
  hasTime: boolean;
  /** Null if the file states no offset. */
  utcOffsetMinutes: number | null;
  /** True if `localTime` is a UTC timestamp, which does not tell the pool's own offset. */
  isUtc: boolean;
  poolName: string | null;
  initials: string | null;
  bounds: Bounds;
  note: string;
}
