import type { LogbookCell, PoolMonth } from './types';

/** Upper bounds of the advance widths of Figtree's glyphs, in em. Wide glyphs, such as kanji, take 1 em. */
const NARROW_GLYPH_WIDTH = 0.32;
const REGULAR_GLYPH_WIDTH = 0.64;

/** Returns an upper estimate of the width of `text`, for layouts that are decided before anything is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[ .,:;'ijltI]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW@%\u2600-\uffff]/g)?.length ?? 0;
  const regularCount = text.length - narrowCount - wideCount;
  return (narrowCount * NARROW_GLYPH_WIDTH + regularCount * REGULAR_GLYPH_WIDTH + wideCount) * fontSize;
}

/** Returns the distinct texts of each value column. */
export function listColumnTexts({ columns, days }: PoolMonth): string[][] {
  const cellSets = columns.map(() => new Set<LogbookCell>());
  for (const { rows } of days) {
    for (const { cells } of rows) {
      cells.forEach((cell, index) => cellSets[index]?.add(cell));
    }
  }
  return cellSets.map((cells) => Array.from(cells, ({ text }) => text));
}
