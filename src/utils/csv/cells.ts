import type { CsvTable, Question } from './types';

const MAX_QUOTED_LENGTH = 40;
const NON_ASCII = /[^ -~]/;
const BLANK_MARKER = /^(-*|n\/?a|n\.a\.|#n\/a|#div\/0!|#value!|nan|null|nt|not tested|\?)$/;

/** A date, time, number or column name is shorter. The limit bounds the work of every regular expression. */
export const MAX_SHORT_CELL_LENGTH = 120;

/** What a decoder leaves in place of bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** An invalid cell. `message` is text for the user. */
export class CellError extends Error {
  readonly question: Question | undefined;

  constructor(message: string, question?: Question) {
    super(message);
    this.question = question;
  }
}

/** Returns the cell in lower case, with one spelling for digits, spaces, dashes and the degree sign. */
export function normalizeCell(cell: string): string {
  const text = cell.length > MAX_SHORT_CELL_LENGTH ? `${cell.slice(0, MAX_SHORT_CELL_LENGTH)}…` : cell;
  // String.normalize is a native call on Hermes, so ASCII cells skip it.
  const folded = NON_ASCII.test(text)
    ? text
        .replace(/[º˚]/g, '°')
        .normalize('NFKC')
        .replace(/[‐-―−]/g, '-')
        .replace(/[\u200B-\u200F\uFEFF]/g, '')
    : text;
  return folded.toLowerCase().replace(/\s+/g, ' ').trim();
}

export function removeAccents(text: string): string {
  return NON_ASCII.test(text) ? text.normalize('NFD').replace(/[\u0300-\u036F]/g, '') : text;
}

/** Returns true if a normalized cell says that nothing was measured. */
export function isBlankMarker(text: string): boolean {
  return BLANK_MARKER.test(text);
}

/** Returns the cell in quotation marks, shortened for a message. */
export function quoteCell(cell: string): string {
  const text = cell.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return `“${text}${cell.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

/** Returns the non-empty cells of a column, or none if `columnIndex` is -1. */
export function listColumnCells({ records }: CsvTable, columnIndex: number): string[] {
  return columnIndex === -1 ? [] : records.map(({ cells }) => cells[columnIndex] ?? '').filter(Boolean);
}

/** Wraps `parse` so that it runs once for each distinct cell: a column of test results has few. */
export function memoizeByCell<Result>(parse: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    let result = results.get(cell);
    if (result === undefined) {
      result = parse(cell);
      results.set(cell, result);
    }
    return result;
  };
}
