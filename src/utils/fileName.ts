/** Characters that iOS, Android or Windows (where a mailed file lands) refuse in a file name. */
// eslint-disable-next-line no-control-regex -- Control characters are among the refused ones.
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#\x00-\x1f\x7f-\x9f]/g;
/** Keeps the name under the 255-byte limit of file systems, at up to 4 bytes a character. */
const MAX_NAME_LENGTH = 56;

/** Returns the start of a file name for the user's `name`. It is never empty. */
export function sanitizeFileName(name: string): string {
  const safeName = name
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return Array.from(safeName).slice(0, MAX_NAME_LENGTH).join('').trim() || 'Logbook';
}

/** Returns "Harbor Hotel 2027-03.pdf". */
export function getLogbookFileName(propertyName: string, month: string): string {
  return `${sanitizeFileName(propertyName)} ${month}.pdf`;
}
