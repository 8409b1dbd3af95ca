import moment from 'moment';
import type { Closure } from '../records/types';
import { addDays, getLocalDay } from '../time/localTime';
import { createColumnFormatters } from './columns';
import { getClosedInstant, getReopenedInstant, groupRowsByDay } from './rows';
import type { DayStatus, LogbookDay, LogbookRow, PoolMonth, PoolMonthInput } from './types';

const UNTESTED_DAY_TEXTS: Partial<Record<DayStatus, string>> = {
  missed: 'No test recorded',
  closed: 'Closed all day',
};

function listCalendarDays(month: string): Pick<LogbookDay, 'day' | 'label'>[] {
  const firstDay = moment.utc(month, 'YYYY-MM');
  return Array.from({ length: firstDay.daysInMonth() }, (_, index) => ({
    day: addDays(`${month}-01`, index),
    label: `${moment.weekdaysShort((firstDay.day() + index) % 7)} ${index + 1}`,
  }));
}

function isReadingRow(row: LogbookRow): boolean {
  return row.cells.length > 0;
}

function isRowOnTarget({ cells, remarks }: LogbookRow): boolean {
  return cells.every((cell) => cell.flag === null) && remarks.every((remark) => remark.kind !== 'alert');
}

/** A pool that reopens must be tested, so the day of a reopening is not a closed day. */
function isClosedAtEndOfDay(closure: Closure, day: string): boolean {
  const reopenedInstant = getReopenedInstant(closure);
  const hasReopened = reopenedInstant !== null && getLocalDay(reopenedInstant) <= day;
  return getLocalDay(getClosedInstant(closure)) <= day && !hasReopened;
}

function getUntestedDayStatus(day: string, hasLogbookBegun: boolean, input: PoolMonthInput): DayStatus {
  if (day <= input.today && input.records.closures.some((closure) => isClosedAtEndOfDay(closure, day))) {
    return 'closed';
  }
  return hasLogbookBegun && day < input.today ? 'missed' : 'notDue';
}

/** Adds the row that explains a day without a test. A closed day that has records explains itself. */
function addUntestedDayRow(logbookDay: LogbookDay): LogbookDay {
  const { day, status, rows } = logbookDay;
  const text = UNTESTED_DAY_TEXTS[status];
  if (text === undefined || (status === 'closed' && rows.length > 0)) {
    return logbookDay;
  }
  const remarks = [{ kind: 'audit' as const, text }];
  return {
    ...logbookDay,
    rows: [{ key: day, time: '', initials: '', cells: [], remarks, reading: null }, ...rows],
  };
}

/** Builds one pool's month for the Logbook tab, the preview and the PDF. `records` covers exactly `month`. */
export function buildPoolMonth(input: PoolMonthInput): PoolMonth {
  const { pool, records, ranges, month, units } = input;
  const formatters = createColumnFormatters(records.readings, ranges, units);
  const rowsByDay = groupRowsByDay(records, formatters, input);
  const days: LogbookDay[] = [];
  let readingCount = 0;
  let onTargetReadingCount = 0;
  for (const { day, label } of listCalendarDays(month)) {
    const rows = rowsByDay.get(day) ?? [];
    const readingRows = rows.filter(isReadingRow);
    const onTargetRows = readingRows.filter(isRowOnTarget);
    const testedStatus = onTargetRows.length === readingRows.length ? 'onTarget' : 'outOfTarget';
    const hasLogbookBegun = input.hasEarlierRecords || readingCount > 0;
    const status = readingRows.length > 0 ? testedStatus : getUntestedDayStatus(day, hasLogbookBegun, input);
    days.push({ day, label, status, rows });
    readingCount += readingRows.length;
    onTargetReadingCount += onTargetRows.length;
  }
  return {
    pool,
    columns: formatters.map(({ column }) => column),
    // A month without readings says so once, not once a day.
    days: readingCount > 0 ? days.map(addUntestedDayRow) : days,
    readingCount,
    onTargetReadingCount,
  };
}
