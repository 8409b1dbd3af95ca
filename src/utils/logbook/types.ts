import type { CheckId, ParameterId, Pool, PoolRecords, Reading, UnitSystem } from '../records/types';
import type { TargetRanges } from '../targets/targetStatus';

export type ColumnId = ParameterId | 'lsi' | CheckId;

export interface LogbookColumn {
  id: ColumnId;
  /** The full name, for screen readers. */
  label: string;
  printHeading: string;
  screenHeading: string;
  /** Empty when the column has no target. */
  target: string;
}

export interface LogbookCell {
  /** Empty when the value was not recorded. Starts with an arrow when `flag` is `low` or `high`. */
  text: string;
  flag: 'low' | 'high' | 'failed' | null;
}

export interface Remark {
  /** `alert`: unsafe water, a closure or an incident. `audit`: how and when the record was entered. */
  kind: 'alert' | 'addition' | 'note' | 'audit';
  text: string;
}

/** A reading, or an event (addition, closure, reopening, incident, day without a test) with no cells. */
export interface LogbookRow {
  key: string;
  /** Empty for a row that describes a whole day. */
  time: string;
  initials: string;
  /** One for each column of the pool. Empty for an event. */
  cells: LogbookCell[];
  remarks: Remark[];
  /** The reading that the row opens. */
  reading: Reading | null;
}

/** `notDue`: before the pool's first reading, or not over yet. */
export type DayStatus = 'onTarget' | 'outOfTarget' | 'missed' | 'closed' | 'notDue';

export interface LogbookDay {
  /** `YYYY-MM-DD`. */
  day: string;
  /** "Mon 1". */
  label: string;
  status: DayStatus;
  /** Oldest first. */
  rows: LogbookRow[];
}

export interface PoolMonth {
  pool: Pool;
  columns: LogbookColumn[];
  /** Every day of the month. */
  days: LogbookDay[];
  readingCount: number;
  onTargetReadingCount: number;
}

export interface PoolMonthInput {
  pool: Pool;
  ranges: TargetRanges;
  records: PoolRecords;
  /** `YYYY-MM`. */
  month: string;
  /** The current day at the pool, as `YYYY-MM-DD`. */
  today: string;
  /** True if the pool's logbook began before `month`. */
  hasEarlierRecords: boolean;
  units: UnitSystem;
  uses24HourClock: boolean;
}

export interface Logbook {
  propertyName: string;
  /** `YYYY-MM`. */
  month: string;
  /** `YYYY-MM-DD`. */
  exportDay: string;
  units: UnitSystem;
  pools: PoolMonth[];
}
