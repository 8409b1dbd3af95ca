import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseReadingsCsv } from '../../../src/utils/csv/parseReadingsCsv';
import type { CsvOptions } from '../../../src/utils/csv/types';

export function readCsvFixture(fileName: string): string {
  return readFileSync(join(__dirname, '../../fixtures/csv', fileName), 'utf8');
}

export function parseLines(lines: string[], options: Partial<CsvOptions> = {}) {
  return parseReadingsCsv(lines.join('\n'), { units: 'us', ...options });
}

/** Parses one row that has a date, a pH of 7.5 and `cell` under `header`. */
export function parseCell(header: string, cell: string, options: Partial<CsvOptions> = {}) {
  const { rows, errors } = parseLines([`Date\tpH\t${header}`, `2025-07-07\t7.5\t${cell}`], options);
  return { row: rows[0], error: errors[0] };
}
