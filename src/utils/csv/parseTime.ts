import { CellError, isBlankMarker, normalizeCell, quoteCell } from './cells';

export interface TimeOfDay {
  secondOfDay: number;
  utcOffsetMinutes: number | null;
  isUtc: boolean;
}

export const SECONDS_PER_DAY = 86_400;

const MAX_OFFSET_MINUTES = 14 * 60;
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.h]?(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)?(?: ?([ap])\.? ?(?:m\.?)?| ?(?:h|hrs?|uhr))?(?: ?(z|(?:utc|gmt)? ?[+-][\d:]+|utc|gmt)| ([a-z]{2,4}t))?$/;
const DAY_FRACTION = /^0[.,]\d+$/;
const UTC_OFFSET = /^(?:utc|gmt)? ?(?:([+-]?)(\d{1,2})(?::?([0-5]\d))?)?$/;
const DATE_PREFIX = /^\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}[ t]/;

/** Parses a cell of a time column. A spreadsheet may put a placeholder date before the time. */
export function parseTimeCell(cell: string): TimeOfDay | null {
  const text = normalizeCell(cell);
  if (isBlankMarker(text)) {
    return null;
  }
  const time = DAY_FRACTION.test(text)
    ? convertDayFraction(Number(text.replace(',', '.')))
    : parseClockTime(text.replace(DATE_PREFIX, ''));
  if (!time) {
    throw new CellError(`${quoteCell(cell)} is not a time of day. Write it as 9:40 AM or 17:05.`);
  }
  return time;
}

/** Converts the fraction of a day in which spreadsheets store a time. */
export function convertDayFraction(fraction: number): TimeOfDay {
  const secondOfDay = Math.min(Math.round(fraction * SECONDS_PER_DAY), SECONDS_PER_DAY - 1);
  return { secondOfDay, utcOffsetMinutes: null, isUtc: false };
}

/** Parses normalized text such as "9:40 pm", "0940" or "09:40:00-05:00". Returns null if it is invalid. */
export function parseClockTime(text: string): TimeOfDay | null {
  const match = CLOCK_TIME.exec(text === 'noon' ? '12:00' : text);
  if (!match) {
    return null;
  }
  const [, hourText, minuteText, secondText = '0', meridiem, zone] = match;
  const hour = convertTo24Hour(Number(hourText), meridiem);
  const minute = Number(minuteText ?? 0);
  const isUtc = zone === 'z' || zone === 'utc' || zone === 'gmt';
  const utcOffsetMinutes = zone ? parseUtcOffset(isUtc ? 'utc' : zone) : null;
  // A bare "2" does not say whether it is morning or afternoon, but "14h" does.
  const isComplete = minuteText !== undefined || meridiem !== undefined || /(h|uhr)$/.test(text);
  if (
    !isComplete ||
    hour > 23 ||
    minute > 59 ||
    Number(secondText) > 59 ||
    (zone && utcOffsetMinutes === null)
  ) {
    return null;
  }
  return { secondOfDay: hour * 3600 + minute * 60 + Number(secondText), utcOffsetMinutes, isUtc };
}

export function parseUtcOffsetCell(cell: string): number | null {
  const text = normalizeCell(cell);
  if (isBlankMarker(text)) {
    return null;
  }
  const offsetMinutes = parseUtcOffset(text);
  if (offsetMinutes === null) {
    throw new CellError(`${quoteCell(cell)} is not a UTC offset. Write it as UTC-05:00.`);
  }
  return offsetMinutes;
}

function parseUtcOffset(text: string): number | null {
  const match = UTC_OFFSET.exec(text);
  if (!match) {
    return null;
  }
  const minutes = Number(match[2] ?? 0) * 60 + Number(match[3] ?? 0);
  if (minutes > MAX_OFFSET_MINUTES) {
    return null;
  }
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** Returns a value above 23 for a contradiction such as 13 AM. */
function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (meridiem === 'a') {
    return hour > 12 ? Infinity : hour % 12;
  }
  return meridiem === 'p' && hour < 12 ? hour + 12 : hour;
}

/** Formats a number of minutes as `HH:mm`. */
export function formatMinutes(minutes: number): string {
  return `${padToTwoDigits(Math.floor(minutes / 60))}:${padToTwoDigits(minutes % 60)}`;
}

export function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}
