import { object, string } from 'yup';
import { initialsSchema } from '../readings/initials';
import { MAX_NOTE_LENGTH } from '../readings/readingSchema';

export interface PoolEventValues {
  /** Null stands for the moment of saving. */
  atMs: number | null;
  initials: string;
  note: string;
}

const noteSchema = string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

export const poolEventSchema = object({ initials: initialsSchema, note: noteSchema });
export const closureSchema = poolEventSchema.shape({ note: noteSchema.required('Say why it is closed') });
export const incidentSchema = poolEventSchema.shape({ kind: string().required('Choose what happened') });

/** Returns the chosen time, limited to the span from `earliestMs` to `nowMs`. */
export function resolveEventMs(atMs: number | null, nowMs: number, earliestMs = -Infinity): number {
  return Math.max(earliestMs, Math.min(atMs ?? nowMs, nowMs));
}
