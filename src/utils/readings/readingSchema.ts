import { type AnyObjectSchema, mixed, object, string } from 'yup';
import { PARAMETER_IDS } from '../records/parameters';
import type { ParameterId } from '../records/types';
import { initialsSchema } from './initials';
import { parseReadingField, type ReadingFormContext, type ReadingFormValues } from './readingForm';
import { FUTURE_TOLERANCE_MS, type ReadingTime } from './readingTime';

export const MAX_NOTE_LENGTH = 500;

/** `measurements` is the error of a reading that has no value at all. */
export type ReadingFormErrors = Partial<Record<keyof ReadingFormValues | 'measurements', string>>;

function createParameterSchema(parameterId: ParameterId, context: ReadingFormContext) {
  return string().test('parameter', (_text, { parent, createError }) => {
    const { error } = parseReadingField(parameterId, parent as Partial<ReadingFormValues>, context);
    return error === null || createError({ message: error });
  });
}

/** `getNowMs` returns the server-corrected time. An edit that keeps the time is never refused for it. */
export function createReadingSchema(context: ReadingFormContext, getNowMs: () => number): AnyObjectSchema {
  return object({
    ...Object.fromEntries(PARAMETER_IDS.map((id) => [id, createParameterSchema(id, context)])),
    measurements: mixed().test('hasValue', 'Enter at least one test result', (_value, { parent }) =>
      PARAMETER_IDS.some((parameterId) =>
        Boolean((parent as Partial<ReadingFormValues>)[parameterId]?.trim()),
      ),
    ),
    time: mixed<ReadingTime>()
      .nullable()
      .test(
        'isNotFuture',
        'That time is in the future. Choose when you took the test.',
        (time) =>
          !time ||
          time.takenAt === context.original?.takenAt ||
          Date.parse(time.takenAt) <= getNowMs() + FUTURE_TOLERANCE_MS,
      ),
    initials: initialsSchema,
    testerInitials: context.original ? initialsSchema : string(),
    note: string().max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters`),
  });
}
