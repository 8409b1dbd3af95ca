import type { AnyRecord } from './recordTypes';

const TEXT_FIELDS = ['name', 'note', 'reason', 'reopenedNote'] as const;
const SURROGATE_PAIR_OR_INVALID_UNIT = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

type TextFields = Partial<Record<(typeof TEXT_FIELDS)[number], string>>;

/** Replaces each NUL and lone surrogate, for which the server would reject the whole record. */
export function replaceInvalidCharacters<Item extends AnyRecord>(record: Item): Item {
  const source: AnyRecord & TextFields = record;
  const texts: TextFields = {};
  for (const field of TEXT_FIELDS.filter((name) => name in record)) {
    texts[field] = source[field]?.replace(SURROGATE_PAIR_OR_INVALID_UNIT, (match) =>
      match.length === 2 ? match : REPLACEMENT_CHARACTER,
    );
  }
  return { ...record, ...texts };
}
