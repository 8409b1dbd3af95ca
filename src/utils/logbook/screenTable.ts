import { estimateTextWidth, listColumnTexts } from './textWidth';
import type { ColumnId, LogbookCell, LogbookColumn, LogbookRow, PoolMonth } from './types';

export interface ScreenColumn extends LogbookColumn {
  /** Index into a row's `cells`. */
  cellIndex: number;
  width: number;
}

export interface ScreenRow {
  row: LogbookRow;
  dayLabel: string;
  /** True on the topmost row of a day. */
  isDayStart: boolean;
}

/** The columns that a phone shows first. */
const LEADING_COLUMN_IDS: ColumnId[] = ['fc', 'bromine', 'ph', 'ta', 'tempF'];
const CELL_PADDING = 13;

function getColumnRank({ id }: LogbookColumn): number {
  const index = LEADING_COLUMN_IDS.indexOf(id);
  return index === -1 ? LEADING_COLUMN_IDS.length : index;
}

/** Splits the columns into pages that fit `availableWidth`. Returns at least one page. */
export function paginateColumns(
  poolMonth: PoolMonth,
  availableWidth: number,
  fontSize: number,
): ScreenColumn[][] {
  const columnTexts = listColumnTexts(poolMonth);
  const columns = poolMonth.columns.map((column, cellIndex) => {
    const texts = [column.screenHeading, ...(columnTexts[cellIndex] ?? [])];
    const textWidth = Math.max(...texts.map((text) => estimateTextWidth(text, fontSize)));
    return { ...column, cellIndex, width: Math.ceil(textWidth) + CELL_PADDING };
  });
  let page: ScreenColumn[] = [];
  const pages = [page];
  let freeWidth = availableWidth;
  for (const column of columns.sort((first, second) => getColumnRank(first) - getColumnRank(second))) {
    if (column.width > freeWidth && page.length > 0) {
      page = [];
      pages.push(page);
      freeWidth = availableWidth;
    }
    page.push(column);
    freeWidth -= column.width;
  }
  return pages;
}

/** Returns the rows newest first. */
export function listScreenRows({ days }: PoolMonth): ScreenRow[] {
  return days
    .flatMap(({ label, rows }) =>
      rows.map((row, index) => ({ row, dayLabel: label, isDayStart: index === rows.length - 1 })),
    )
    .reverse();
}

/** Returns "Calcium: ↓ 150" for each flagged value of `row` that is not in `visibleColumns`. */
export function listHiddenExcursions(
  row: LogbookRow,
  columns: LogbookColumn[],
  visibleColumns: ScreenColumn[],
): string[] {
  return row.cells.flatMap(({ text, flag }, index) =>
    flag && !visibleColumns.some(({ cellIndex }) => cellIndex === index)
      ? [`${columns[index]?.label}: ${text.replace(' ', '\u00a0')}`]
      : [],
  );
}

function describeCell({ text, flag }: LogbookCell, label = ''): string {
  return flag ? `${label} ${text.replace(/^[↓↑] /, '')} ${flag}` : `${label} ${text}`;
}

/** Returns what a screen reader says for a row, with the values of every page. */
export function describeRow({ row, dayLabel }: ScreenRow, columns: LogbookColumn[]): string {
  const values = row.cells.map((cell, index) => cell.text && describeCell(cell, columns[index]?.label));
  const author = row.initials && `by ${row.initials}`;
  return [dayLabel, row.time, ...values, author, ...row.remarks.map(({ text }) => text)]
    .filter(Boolean)
    .join(', ');
}
