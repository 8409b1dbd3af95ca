import { FIELD_IDS } from '../pools/poolFields';
import { EMPTY_PARAMETER_VALUES, PARAMETER_IDS } from '../records/parameters';
import type {
  Bounds,
  CheckId,
  FieldId,
  ParameterId,
  ParameterValues,
  Pool,
  Reading,
  ReadingContent,
  UnitSystem,
} from '../records/types';
import type { ZonedInstant } from '../time/localTime';
import { normalizeInitials } from './initials';
import {
  deriveCombinedChlorine,
  formatReadingInput,
  type ParsedReadingInput,
  parseReadingInput,
} from './readingInput';
import type { ReadingTime } from './readingTime';

/** Each parameter holds its text as typed, in the display unit. */
export interface ReadingFormValues extends Record<ParameterId, string>, Record<CheckId, boolean | null> {
  /** True if `cc` holds total chlorine. */
  isTotalChlorine: boolean;
  /** Null means the moment of saving. */
  time: ReadingTime | null;
  /** Of the user who saves the form. */
  initials: string;
  /** Of the user who took the reading. Used only in an edit. */
  testerInitials: string;
  note: string;
}

export interface ReadingFormContext {
  units: UnitSystem;
  /** The reading being edited, or null for a new one. */
  original: Reading | null;
}

function getStoredInput(reading: Reading | null, parameterId: ParameterId): ParsedReadingInput {
  return { value: reading?.[parameterId] ?? null, bound: reading?.bounds[parameterId] ?? null, error: null };
}

export function getInitialReadingValues(
  { units, original }: ReadingFormContext,
  initials: string,
): ReadingFormValues {
  const texts = PARAMETER_IDS.map((id) => [id, formatReadingInput(id, getStoredInput(original, id), units)]);
  return {
    ...(Object.fromEntries(texts) as Record<ParameterId, string>),
    isDrainVisible: original?.isDrainVisible ?? null,
    isBackwashed: original?.isBackwashed ?? null,
    isTotalChlorine: false,
    time: original && { takenAt: original.takenAt, utcOffsetMinutes: original.utcOffsetMinutes },
    initials,
    testerInitials: original?.initials ?? '',
    note: original?.note ?? '',
  };
}

/** Returns the pool's fields, and any other field that `original` has a value for, in display order. */
export function getFormFields(pool: Pick<Pool, 'fields'>, original: Reading | null): FieldId[] {
  return FIELD_IDS.filter(
    (fieldId) => pool.fields.includes(fieldId) || (original !== null && original[fieldId] !== null),
  );
}

/** Returns the value to store for one field. Untouched text gives the stored value, with no rounding. */
export function parseReadingField(
  parameterId: ParameterId,
  values: Partial<ReadingFormValues>,
  context: ReadingFormContext,
): ParsedReadingInput {
  const text = values[parameterId] ?? '';
  if (parameterId === 'cc' && values.isTotalChlorine) {
    const total = parseReadingInput('cc', text, context.units);
    return deriveCombinedChlorine(total, parseReadingField('fc', values, context));
  }
  const stored = getStoredInput(context.original, parameterId);
  const isUntouched = text === formatReadingInput(parameterId, stored, context.units);
  return isUntouched ? stored : parseReadingInput(parameterId, text, context.units);
}

/** Returns the measured values. An invalid field is null. */
export function parseMeasurements(
  values: ReadingFormValues,
  context: ReadingFormContext,
): ParameterValues & { bounds: Bounds } {
  const measurements = { ...EMPTY_PARAMETER_VALUES, bounds: {} as Bounds };
  for (const parameterId of PARAMETER_IDS) {
    const { value, bound } = parseReadingField(parameterId, values, context);
    measurements[parameterId] = value;
    if (bound) {
      measurements.bounds[parameterId] = bound;
    }
  }
  return measurements;
}

/** Switches `cc` between combined and total chlorine, and converts an exact value that it holds. */
export function toggleTotalChlorine(
  values: ReadingFormValues,
  context: ReadingFormContext,
): ReadingFormValues {
  const isTotalChlorine = !values.isTotalChlorine;
  const free = parseReadingField('fc', values, context);
  const combined = parseReadingField('cc', values, context);
  if (free.value === null || combined.value === null || free.bound) {
    return { ...values, isTotalChlorine };
  }
  const value = isTotalChlorine ? free.value + combined.value : combined.value;
  return { ...values, isTotalChlorine, cc: formatReadingInput('cc', { ...combined, value }, context.units) };
}

/** `values` must be valid. */
export function buildReadingContent(
  values: ReadingFormValues,
  context: ReadingFormContext,
  now: ZonedInstant,
): ReadingContent {
  const { original } = context;
  return {
    ...parseMeasurements(values, context),
    ...(values.time ?? { takenAt: new Date(now.at).toISOString(), utcOffsetMinutes: now.utcOffsetMinutes }),
    isDrainVisible: values.isDrainVisible,
    isBackwashed: values.isBackwashed,
    initials: normalizeInitials(original ? values.testerInitials : values.initials),
    note: values.note === original?.note ? original.note : values.note.trim(),
  };
}

export function isReadingUnchanged(original: ReadingContent, content: ReadingContent): boolean {
  const keys = [...FIELD_IDS, 'takenAt', 'utcOffsetMinutes', 'initials', 'note'] as const;
  return (
    keys.every((key) => original[key] === content[key]) &&
    PARAMETER_IDS.every((parameterId) => original.bounds[parameterId] === content.bounds[parameterId])
  );
}
