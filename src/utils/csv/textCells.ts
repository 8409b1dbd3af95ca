import { areInitialsValid, normalizeInitials } from '../readings/initials';
import { CellError, isBlankMarker, normalizeCell, quoteCell, REPLACEMENT_CHARACTER } from './cells';
import { SAVE_AS_UTF8_ADVICE } from './limits';

/** Text that starts with apostrophes is escaped too, so that unescaping is exact. */
const FORMULA_START = /^['\s]*[=+\-@]/;
const CONTROL_CHARACTER = /[^\t\n -~\u00A0-\uFFFF]/g;
const SURNAME_FIRST = /^(\p{L}{3,}), (.+)$/u;
const NAME_WORD = /^(\p{Lu}\p{Ll}|.{3})/u;
const YES = /^(true|yes|y|1|x|✓|✔\uFE0F?|✅|☑|ok|done|pass|visible|ja|oui|si|sí|wahr|vrai)$/;
const NO = /^(false|no|n|0|☐|fail|not visible|nein|non|falsch|faux)$/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Reverses `escapeFormula`, and removes control characters other than tab and line feed. */
export function parseTextCell(cell: string): string {
  if (cell.includes(REPLACEMENT_CHARACTER)) {
    throw new CellError(
      `${quoteCell(cell)} has unreadable characters: the file is not UTF-8. ${SAVE_AS_UTF8_ADVICE}`,
    );
  }
  const text = cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
  return text.replace(CONTROL_CHARACTER, '').trim();
}

/** Accepts initials ("j.m.") or a name ("Jo Marsh"). Returns null for anything else, such as a staff number. */
export function parseInitialsCell(cell: string): string | null {
  const text = parseTextCell(cell);
  if (/^#?n\/a$/i.test(text)) {
    return null;
  }
  const name = text.normalize('NFC').replace(SURNAME_FIRST, '$2 $1');
  const words = name.match(/\p{L}[\p{L}'’]*/gu) ?? [];
  const firstLetters = words.map((word) => [...word][0]).join('');
  // Short words, as in "JM/RK", are initials already.
  const isName = words.length > 1 && words.some((word) => NAME_WORD.test(word));
  const initials = (isName ? [firstLetters] : [words.join(''), firstLetters]).find(areInitialsValid);
  return initials && !/\d/.test(text) ? normalizeInitials(initials) : null;
}

export function parseCheckCell(cell: string, label: string): boolean | null {
  const text = normalizeCell(cell);
  if (isBlankMarker(text)) {
    return null;
  }
  if (!YES.test(text) && !NO.test(text)) {
    throw new CellError(`${label} ${quoteCell(cell)} is not Yes or No.`);
  }
  return YES.test(text);
}
