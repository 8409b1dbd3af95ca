import { CHECK_IDS, CHECK_LABELS, PARAMETER_IDS, PARAMETERS } from '../records/parameters';
import type { ParameterId, ReadingContent, UnitSystem } from '../records/types';
import { formatClockTime, formatFullDay } from '../time/formatTime';
import { getLocalDay, getTakenInstant } from '../time/localTime';
import { formatValueWithUnit } from '../units/parameterUnits';

export interface DisplayOptions {
  units: UnitSystem;
  uses24HourClock: boolean;
}

/** `before` and `after` are display text. */
export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

interface ComparedField {
  label: string;
  /** Returns null for an empty field. */
  format(content: ReadingContent, options: DisplayOptions): string | null;
}

export function formatCheck(isChecked: boolean): string {
  return isChecked ? 'Yes' : 'No';
}

function formatParameter(
  parameterId: ParameterId,
  content: ReadingContent,
  units: UnitSystem,
): string | null {
  const value = content[parameterId];
  return value === null ? null : formatValueWithUnit(parameterId, value, units, content.bounds[parameterId]);
}

function formatTakenAt(content: ReadingContent, { uses24HourClock }: DisplayOptions): string {
  const instant = getTakenInstant(content);
  return `${formatFullDay(getLocalDay(instant))}, ${formatClockTime(instant, uses24HourClock)}`;
}

const COMPARED_FIELDS: ComparedField[] = [
  ...PARAMETER_IDS.map((parameterId): ComparedField => ({
    label: PARAMETERS[parameterId].label,
    format: (content, { units }) => formatParameter(parameterId, content, units),
  })),
  ...CHECK_IDS.map((checkId): ComparedField => ({
    label: CHECK_LABELS[checkId],
    format: (content) => (content[checkId] === null ? null : formatCheck(content[checkId])),
  })),
  { label: 'Time', format: formatTakenAt },
  { label: 'Initials', format: (content) => content.initials },
  { label: 'Note', format: (content) => (content.note === '' ? null : `“${content.note}”`) },
];

/** Returns the fields whose display text differs between two versions, in display order. */
export function getFieldChanges(
  previous: ReadingContent,
  next: ReadingContent,
  options: DisplayOptions,
): FieldChange[] {
  return COMPARED_FIELDS.flatMap(({ label, format }) => {
    const before = format(previous, options) ?? 'blank';
    const after = format(next, options) ?? 'blank';
    return before === after ? [] : [{ label, before, after }];
  });
}

/** Returns the label and display text of each field that is not empty. */
export function getFieldValues(
  content: ReadingContent,
  options: DisplayOptions,
): { label: string; text: string }[] {
  return COMPARED_FIELDS.flatMap(({ label, format }) => {
    const text = format(content, options);
    return text === null ? [] : [{ label, text }];
  });
}
