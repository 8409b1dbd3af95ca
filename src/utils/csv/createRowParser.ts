import { CHECK_IDS, EMPTY_PARAMETER_VALUES, PARAMETER_IDS } from '../records/parameters';
import { deriveCombinedChlorine } from '../readings/readingInput';
import { MAX_NOTE_LENGTH } from '../readings/readingSchema';
import type { ParameterId } from '../records/types';
import { formatValueWithUnit } from '../units/parameterUnits';
import { findColumn } from './assignColumns';
import { CellError, memoizeByCell } from './cells';
import { FIELD_LABELS, getFieldParameter } from './columnFields';
import type { FileFormat } from './inferFormat';
import { parseDateCell } from './parseDate';
import { formatMinutes, parseTimeCell, parseUtcOffsetCell, SECONDS_PER_DAY } from './parseTime';
import { parseValueCell, type CellValue } from './parseValue';
import { parseCheckCell, parseInitialsCell, parseTextCell } from './textCells';
import type { ColumnAssignment, CsvError, CsvRecord, CsvRow, CsvTable } from './types';

type CellReader = (cell: string, row: CsvRow) => void;

const EMPTY_ROW: CsvRow = {
  ...EMPTY_PARAMETER_VALUES,
  line: 0,
  localTime: '',
  seconds: 0,
  hasTime: false,
  utcOffsetMinutes: null,
  isUtc: false,
  bounds: {},
  isDrainVisible: null,
  isBackwashed: null,
  poolName: null,
  initials: null,
  note: '',
};

/** Returns a function that converts a record to a row or to its first error. `assignments` carry resolved units. */
export function createRowParser(
  table: CsvTable,
  assignments: ColumnAssignment[],
  format: FileFormat,
): (record: CsvRecord) => CsvRow | CsvError {
  const readTime = createTimeReader(table, assignments, format);
  const columns = assignments
    .map((assignment, index) => ({
      index,
      field: assignment.field,
      read: createCellReader(assignment, format),
    }))
    // Total chlorine is read last, because it depends on free and combined chlorine.
    .sort(
      (first, second) => Number(first.field === 'totalChlorine') - Number(second.field === 'totalChlorine'),
    );

  return ({ line, cells }) => {
    try {
      checkCellCount(cells, table.columnCount);
      const row: CsvRow = { ...EMPTY_ROW, line, bounds: {} };
      readTime(cells, row);
      for (const { index, read } of columns) {
        const cell = cells[index];
        if (cell) {
          read?.(cell, row);
        }
      }
      checkRow(row);
      return row;
    } catch (error) {
      if (error instanceof CellError) {
        return { scope: 'row', line, message: error.message, question: error.question };
      }
      throw error;
    }
  };
}

function createTimeReader(
  table: CsvTable,
  assignments: ColumnAssignment[],
  { dateOrder }: FileFormat,
): (cells: string[], row: CsvRow) => void {
  const [dateIndex, timeIndex, meridiemIndex, offsetIndex] = [
    findColumn(assignments, 'date'),
    findColumn(assignments, 'time'),
    findColumn(assignments, 'meridiem'),
    findColumn(assignments, 'utcOffset'),
  ];
  const isUtcColumn = /(^|[^a-z])utc\b/i.test(`${table.headers[dateIndex]} ${table.headers[timeIndex]}`);
  const parseDate = memoizeByCell((cell) => parseDateCell(cell, dateOrder));
  const parseTime = memoizeByCell(parseTimeCell);
  const parseOffset = memoizeByCell(parseUtcOffsetCell);

  return (cells, row) => {
    const date = parseDate(cells[dateIndex] ?? '');
    const time = parseTime(appendMeridiem(cells[timeIndex] ?? '', cells[meridiemIndex])) ?? date.time;
    const secondOfDay = time?.secondOfDay ?? SECONDS_PER_DAY / 2;
    row.localTime = `${date.day}T${formatMinutes(Math.floor(secondOfDay / 60))}`;
    row.seconds = secondOfDay % 60;
    row.hasTime = time !== null;
    row.isUtc = time !== null && (time.isUtc || isUtcColumn);
    row.utcOffsetMinutes = time?.utcOffsetMinutes ?? (row.isUtc ? 0 : parseOffset(cells[offsetIndex] ?? ''));
  };
}

function appendMeridiem(timeCell: string, meridiemCell: string | undefined): string {
  return meridiemCell && /\d$/.test(timeCell) ? `${timeCell} ${meridiemCell}` : timeCell;
}

function createCellReader({ field, unit }: ColumnAssignment, { decimalMark }: FileFormat): CellReader | null {
  const parameterId = getFieldParameter(field);
  if (field && parameterId) {
    const valueFormat = { parameterId, label: FIELD_LABELS[field], unit, decimalMark };
    const parse = memoizeByCell((cell) => parseValueCell(cell, valueFormat));
    return (cell, row) => {
      const result = parse(cell);
      if (result && field === 'totalChlorine') {
        applyTotalChlorine(result, row);
      } else if (result) {
        setValue(parameterId, result, row);
      }
    };
  }
  const checkId = CHECK_IDS.find((id) => id === field);
  if (checkId) {
    const parse = memoizeByCell((cell) => parseCheckCell(cell, FIELD_LABELS[checkId]));
    return (cell, row) => {
      row[checkId] = parse(cell);
    };
  }
  if (field === 'initials' || field === 'poolName') {
    const parse = memoizeByCell(field === 'initials' ? parseInitialsCell : parseTextCell);
    return (cell, row) => {
      row[field] = parse(cell);
    };
  }
  return field === 'note' ? (cell, row) => appendNote(parseTextCell(cell), row) : null;
}

/** Derives combined chlorine. A total that cannot give it is kept in the note. */
function applyTotalChlorine(total: CellValue, row: CsvRow): void {
  if (row.cc !== null) {
    return;
  }
  const totalText = `Total chlorine ${formatValueWithUnit('fc', total.value, 'us', total.bound)}`;
  if (row.fc !== null && total.value < row.fc && total.bound !== 'above' && row.bounds.fc !== 'below') {
    throw new CellError(`${totalText} is below free chlorine, ${formatValueWithUnit('fc', row.fc, 'us')}.`);
  }
  const free = { value: row.fc, bound: row.bounds.fc ?? null, error: null };
  const { value, bound } = deriveCombinedChlorine({ ...total, error: null }, free);
  if (value === null) {
    appendNote(totalText, row);
  } else {
    setValue('cc', { value, bound }, row);
  }
}

function setValue(parameterId: ParameterId, { value, bound }: CellValue, row: CsvRow): void {
  row[parameterId] = value;
  if (bound) {
    row.bounds[parameterId] = bound;
  }
}

function appendNote(text: string, row: CsvRow): void {
  row.note = row.note && text ? `${row.note}\n${text}` : row.note || text;
}

/** Extra cells mean that an unquoted separator has shifted the values into the wrong columns. */
function checkCellCount(cells: string[], columnCount: number): void {
  if (cells.length > columnCount && cells.slice(columnCount).some((cell) => cell !== '')) {
    throw new CellError(
      'This row has more cells than there are columns. Put quotation marks around a value that contains the separator.',
    );
  }
}

function checkRow(row: CsvRow): void {
  if (PARAMETER_IDS.every((parameterId) => row[parameterId] === null)) {
    throw new CellError('This row has no test result.');
  }
  if (row.note.length > MAX_NOTE_LENGTH) {
    throw new CellError(`The note is longer than ${MAX_NOTE_LENGTH} characters. Shorten it.`);
  }
}
