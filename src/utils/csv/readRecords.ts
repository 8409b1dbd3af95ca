import Papa from 'papaparse';
import type { CsvError, CsvRecord } from './types';

interface RecordList {
  records: CsvRecord[];
  errors: CsvError[];
  /** True if reading stopped at a limit. */
  isTruncated: boolean;
}

/** Above a spreadsheet's 1,048,576 rows, all of which it may save as empty records. */
const MAX_EMPTY_RECORD_COUNT = 1_100_000;
const EMPTY_CELL = /^-*$/;

/** Splits `text`, whose lines end in LF, into non-empty records with trimmed cells. Stops above `maxCount`. */
export function readRecords(text: string, delimiter: string, maxCount: number): RecordList {
  const source = removeSpacesBeforeQuotes(text, delimiter);
  const result: RecordList = { records: [], errors: [], isTruncated: false };
  let line = 1;
  let emptyCount = 0;
  Papa.parse<string[]>(source, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays the refusal of a long file.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      const lineCount = 1 + data.reduce((sum, cell) => sum + countLineBreaks(cell), 0);
      const cells = data.map((cell) => cell.trim());
      if (errors.length > 0) {
        result.errors.push(createQuoteError(line, cells));
      } else if (cells.every((cell) => EMPTY_CELL.test(cell))) {
        emptyCount += 1;
      } else {
        result.records.push({ line, cells });
      }
      line += lineCount;
      if (result.records.length + result.errors.length > maxCount || emptyCount > MAX_EMPTY_RECORD_COUNT) {
        result.isTruncated = true;
        parser.abort();
      }
    },
  });
  return result;
}

/** Papa Parse treats the quotation marks of `a, "b, c"` as text, and would split that cell. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) {
    return text;
  }
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

function countLineBreaks(text: string): number {
  let count = 0;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    count += 1;
  }
  return count;
}

function createQuoteError(line: number, cells: string[]): CsvError {
  const lastLine = line + countLineBreaks(cells.join(''));
  const consequence = lastLine > line ? `, so lines ${line} to ${lastLine} cannot be read` : '';
  return {
    scope: 'row',
    line,
    message: `A quotation mark (") is not closed${consequence}. Remove or close it.`,
  };
}
