import type { LogbookRow, PoolMonth } from '../types';
import { layOutRow, PAGE_HEIGHT, type TableLayout } from './tableLayout';

export interface PageRow {
  /** Set on the first row of a day and on the first row of a page. Otherwise empty. */
  dayLabel: string;
  row: LogbookRow;
  hasRemarksBelow: boolean;
}

/** Heights of the parts around the rows, as the style sheet sets them. */
const TABLE_HEAD_HEIGHT = 46;
const FOOTER_HEIGHT = 26;
const SIGNATURE_HEIGHT = 58;

export interface HeadingHeights {
  firstPage: number;
  laterPages: number;
}

/**
 * Splits a pool's rows into pages. iOS prints with WebKit, which neither repeats a table's header nor
 * keeps a row whole, so each page gets its own table. Returns at least one page.
 */
export function paginateRows(
  poolMonth: PoolMonth,
  layout: TableLayout,
  headings: HeadingHeights,
): PageRow[][] {
  const bodyHeight = PAGE_HEIGHT - TABLE_HEAD_HEIGHT - FOOTER_HEIGHT;
  const lastRow = poolMonth.days.flatMap(({ rows }) => rows).pop();
  let page: PageRow[] = [];
  const pages = [page];
  let freeHeight = bodyHeight - headings.firstPage;
  for (const { label, rows } of poolMonth.days) {
    for (const row of rows) {
      const { height: rowHeight, hasRemarksBelow } = layOutRow(row, layout);
      // The signature line stays with the last row, so nobody signs an empty page.
      const height = rowHeight + (row === lastRow ? SIGNATURE_HEIGHT : 0);
      if (height > freeHeight && page.length > 0) {
        page = [];
        pages.push(page);
        freeHeight = bodyHeight - headings.laterPages;
      }
      page.push({ dayLabel: row === rows[0] || page.length === 0 ? label : '', row, hasRemarksBelow });
      freeHeight -= height;
    }
  }
  return pages;
}
