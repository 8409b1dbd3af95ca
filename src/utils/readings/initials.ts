import { string } from 'yup';

const INITIALS = /^\p{L}{1,4}$/u;

export const INITIALS_ERROR = 'Enter initials, 1 to 4 letters';

/** Returns the stored form of typed initials: "j.m." becomes "JM". */
export function normalizeInitials(text: string): string {
  return text.replace(/[\s.]/g, '').toUpperCase().normalize('NFC');
}

export function areInitialsValid(text: string): boolean {
  return INITIALS.test(normalizeInitials(text));
}

/** Validates typed text. Store the result of `normalizeInitials`. */
export const initialsSchema = string().test('initials', INITIALS_ERROR, (text) =>
  areInitialsValid(text ?? ''),
);
