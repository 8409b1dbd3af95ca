import { formatCount } from '../text';
import { REPLACEMENT_CHARACTER } from './cells';
import { areCellsEqual, findHeader, isHeaderRow, type Header } from './findHeader';
import { FILE_REFUSALS, MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT } from './limits';
import { readRecords } from './readRecords';
import type { CsvError, CsvRecord, CsvTable } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_RECORD_COUNT = 50;
/** The start of a ZIP (.xlsx, .numbers, .ods) or PDF file, or of text that was not decoded as UTF-8. */
const BINARY_PREFIXES = ['PK\u0003', '%PDF', REPLACEMENT_CHARACTER];

/** Splits a file into column names and records. A refused file has no records and one error of scope `file`. */
export function readTable(fileText: string): CsvTable {
  if (fileText.length > MAX_FILE_BYTES) {
    return refuseFile('tooLarge');
  }
  if (BINARY_PREFIXES.some((prefix) => fileText.startsWith(prefix))) {
    return refuseFile('notUtf8');
  }
  const text = fileText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const { delimiter, header } = findLayout(text.slice(0, SAMPLE_LENGTH));
  if (header.names.some((name) => name.includes(REPLACEMENT_CHARACTER) || name.includes('\0'))) {
    return refuseFile('notUtf8');
  }
  const headers = removeTrailingBlanks(header.names);
  if (headers.length > MAX_COLUMN_COUNT) {
    return refuseFile('tooManyColumns');
  }
  const { records, errors, isTruncated } = readRecords(text, delimiter, header.dataIndex + MAX_ROW_COUNT);
  if (isTruncated) {
    return refuseFile('tooManyRows');
  }
  if (records.length + errors.length <= header.dataIndex) {
    return refuseFile('empty');
  }
  const body = removeRepeatedHeaders(records.slice(header.dataIndex), records.slice(0, header.dataIndex));
  return {
    headers,
    headerLine: header.line,
    columnCount: header.names.length,
    records: body.records,
    errors: [...errors, ...body.errors],
  };
}

function refuseFile(reason: keyof typeof FILE_REFUSALS): CsvTable {
  const error: CsvError = { scope: 'file', line: null, message: FILE_REFUSALS[reason] };
  return { headers: [], headerLine: 1, columnCount: 0, records: [], errors: [error] };
}

/** Papa Parse's own detection counts cells, which title rows and decimal commas mislead. Column names do not. */
function findLayout(sample: string): { delimiter: string; header: Header } {
  const layouts = DELIMITERS.map((delimiter) => ({
    delimiter,
    header: findHeader(readRecords(sample, delimiter, SAMPLE_RECORD_COUNT).records),
  }));
  return layouts.reduce((best, layout) => (compareHeaders(layout.header, best.header) > 0 ? layout : best));
}

function compareHeaders(first: Header, second: Header): number {
  // One field is no evidence: an unsplit line that contains "date" has one.
  const fieldCountDifference = Math.max(first.fieldCount, 1) - Math.max(second.fieldCount, 1);
  return fieldCountDifference || first.names.length - second.names.length;
}

/** Keeps the list of a file without a header, in which every name is blank. */
function removeTrailingBlanks(names: string[]): string[] {
  const lastIndex = names.map((name) => name !== '').lastIndexOf(true);
  return lastIndex === -1 ? names : names.slice(0, lastIndex + 1);
}

/** Drops copies of the header, and stops at a different header, below which the columns mean something else. */
function removeRepeatedHeaders(
  records: CsvRecord[],
  headerRecords: CsvRecord[],
): Pick<CsvTable, 'records' | 'errors'> {
  const dataRecords: CsvRecord[] = [];
  for (const [index, record] of records.entries()) {
    if (!isHeaderRow(record.cells)) {
      dataRecords.push(record);
    } else if (!headerRecords.some(({ cells }) => areCellsEqual(record.cells, cells))) {
      const remainder = formatCount(records.length - index - 1, 'row');
      const message = `The columns change on line ${record.line}. Import the ${remainder} below it as a separate file.`;
      return { records: dataRecords, errors: [{ scope: 'column', line: record.line, message }] };
    }
  }
  return { records: dataRecords, errors: [] };
}
