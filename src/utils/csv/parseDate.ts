import { DAY_MS } from '../time/localTime';
import { CellError, isBlankMarker, normalizeCell, quoteCell, removeAccents } from './cells';
import { findMonthNumber } from './monthNames';
import { convertDayFraction, padToTwoDigits, parseClockTime, type TimeOfDay } from './parseTime';
import type { DateOrder } from './types';

/** A cell's day (`YYYY-MM-DD`) under each order; null where that order gives no valid day. */
export interface DateCandidates extends Record<DateOrder, string | null> {
  time: TimeOfDay | null;
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

const WEEKDAY = /\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?\)?,?/;
/** A word before a complete date is its weekday, in any language. */
const LEADING_WORD = /^[a-z]+\.?,? (?=\d+[-/.]\d+[-/.]\d|\d+\.? [a-z]+\.? \d{4})/;
const TIME_SUFFIX = '(?:(?:t|,? (?:at |- |@ )?)(\\d.*|noon))?$';
const YEAR_FIRST = new RegExp(`^(\\d{4})[-/. ](\\d{1,2}|[a-z]+)[-/. ](\\d{1,2})${TIME_SUFFIX}`);
const COMPACT = new RegExp(`^(\\d{4})(\\d{2})(\\d{2})${TIME_SUFFIX}`);
const YEAR_LAST = new RegExp(
  `^(\\d{1,2}|[a-z]+)(?:st|nd|rd|th)?[-/., ]{1,2}(\\d{1,2}|[a-z]+)(?:st|nd|rd|th)?[-/., ]{1,2}(\\d{4}|\\d{2})${TIME_SUFFIX}`,
);
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const UNIX_TIMESTAMP = /^\d{10}(\d{3})?$/;

/** Returns the day and time of a date cell. A null `dateOrder` accepts only days that do not depend on it. */
export function parseDateCell(
  cell: string,
  dateOrder: DateOrder | null,
): { day: string; time: TimeOfDay | null } {
  const candidates = readDateCandidates(cell);
  if (!candidates) {
    throw new CellError(
      isBlankMarker(normalizeCell(cell))
        ? 'This row has no date.'
        : `${quoteCell(cell)} is not a full, valid date. Write it as 2026-03-14 or 2026-03-14 9:40 AM.`,
    );
  }
  if (!dateOrder && candidates.monthFirst !== candidates.dayFirst) {
    throw new CellError(
      `The file does not settle whether the day or the month comes first in the date ${quoteCell(cell)}.`,
      'dateOrder',
    );
  }
  const day = candidates[dateOrder ?? 'monthFirst'];
  if (!day) {
    const first = dateOrder === 'dayFirst' ? 'day' : 'month';
    throw new CellError(`${quoteCell(cell)} is not a date with the ${first} first, as the other dates are.`);
  }
  return { day, time: candidates.time };
}

/** Returns null if `cell` is a valid date in neither order. */
export function readDateCandidates(cell: string): DateCandidates | null {
  const text = removeAccents(normalizeCell(cell))
    .replace(LEADING_WORD, '')
    .replace(WEEKDAY, '')
    .replace('  ', ' ')
    .trim();
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    const [, year = '', month = '', day = '', time] = yearFirst;
    const isoDay = formatIsoDay(year, month, day);
    return createCandidates(isoDay, isoDay, time);
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first = '', second = '', year = '', time] = yearLast;
    const monthFirst = formatIsoDay(year, first, second);
    const dayFirst = formatIsoDay(year, second, first);
    return /[a-z]/.test(first + second)
      ? createCandidates(monthFirst ?? dayFirst, monthFirst ?? dayFirst, time)
      : createCandidates(monthFirst, dayFirst, time);
  }
  return readNumericDate(text);
}

function createCandidates(
  monthFirst: string | null,
  dayFirst: string | null,
  timeText: string | undefined,
): DateCandidates | null {
  const time = timeText ? parseClockTime(timeText) : null;
  return (monthFirst || dayFirst) && (time || !timeText) ? { monthFirst, dayFirst, time } : null;
}

function readNumericDate(text: string): DateCandidates | null {
  const isTimestamp = UNIX_TIMESTAMP.test(text);
  if (!isTimestamp && !SERIAL_NUMBER.test(text)) {
    return null;
  }
  const epochDays = isTimestamp
    ? Number(text.padEnd(13, '0')) / DAY_MS
    : Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL;
  const date = new Date(Math.floor(epochDays) * DAY_MS);
  if (!isSupportedYear(date.getUTCFullYear())) {
    return null;
  }
  const day = date.toISOString().slice(0, 10);
  const time = convertDayFraction(epochDays % 1);
  if (isTimestamp) {
    return { monthFirst: day, dayFirst: day, time: { ...time, utcOffsetMinutes: 0, isUtc: true } };
  }
  return { monthFirst: day, dayFirst: day, time: Number.isInteger(epochDays) ? null : time };
}

/** Returns `YYYY-MM-DD`, or null if there is no such day. `monthText` is a number or a name. */
function formatIsoDay(yearText: string, monthText: string, dayText: string): string | null {
  const year = expandYear(yearText);
  const month = Number(monthText) || findMonthNumber(monthText);
  const day = Number(dayText);
  const isValid =
    isSupportedYear(year) && month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
  return isValid ? `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}` : null;
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length > 2) {
    return year;
  }
  return year + (year >= MIN_YEAR % 100 ? 1900 : 2000);
}

function isSupportedYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / DAY_MS;
}
