/** Characters that iOS, Android or Windows (where a mailed file lands) refuse in a file name. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}]/gu;
/** Keeps the name under the 255-byte limit of file systems, at up to 4 bytes a character. */
const MAX_NAME_LENGTH = 56;

/** Returns "Harbor Hotel 2027-03.pdf". */
export function getLogbookFileName(propertyName: string, month: string): string {
  const safeName = propertyName
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortName = Array.from(safeName).slice(0, MAX_NAME_LENGTH).join('').trim();
  return `${shortName || 'Logbook'} ${month}.pdf`;
}
