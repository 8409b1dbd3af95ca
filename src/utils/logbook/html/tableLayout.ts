import { estimateTextWidth, listColumnTexts } from '../textWidth';
import type { LogbookRow, PoolMonth } from '../types';

/** Lengths are CSS pixels. This area fits inside the margins of Letter and A4, in WebKit and in Chromium. */
const PAGE_WIDTH = 900;
export const PAGE_HEIGHT = 660;
export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;

const ROW_PADDING = 6;
const CELL_PADDING = 9;
const DAY_WIDTH = 50;
const TIME_WIDTH = 62;
const MIN_REMARKS_WIDTH = 190;

export interface TableLayout {
  /** Day, time, each value column, and initials. */
  columnWidths: number[];
  /** False when the values leave no room for the remarks, which then go below them. */
  hasRemarksColumn: boolean;
  /** Below 1 when the values alone are wider than the page. */
  fontScale: number;
  readingRemarksWidth: number;
}

function estimateColumnWidth(texts: string[]): number {
  return Math.ceil(Math.max(...texts.map((text) => estimateTextWidth(text, FONT_SIZE)))) + CELL_PADDING;
}

export function calculateTableLayout(poolMonth: PoolMonth): TableLayout {
  const columnTexts = listColumnTexts(poolMonth);
  const initials = new Set(poolMonth.days.flatMap(({ rows }) => rows.map((row) => row.initials)));
  const columnWidths = [
    DAY_WIDTH,
    TIME_WIDTH,
    ...poolMonth.columns.map(({ printHeading, target }, index) =>
      estimateColumnWidth([printHeading, target, ...(columnTexts[index] ?? [])]),
    ),
    estimateColumnWidth(['By', ...initials]) + CELL_PADDING,
  ];
  const totalWidth = columnWidths.reduce((sum, width) => sum + width, 0);
  const hasRemarksColumn = PAGE_WIDTH - totalWidth >= MIN_REMARKS_WIDTH;
  return {
    columnWidths,
    hasRemarksColumn,
    fontScale: Math.min(1, PAGE_WIDTH / totalWidth),
    readingRemarksWidth: PAGE_WIDTH - (hasRemarksColumn ? totalWidth : DAY_WIDTH + TIME_WIDTH),
  };
}

export function estimateRowHeight({ cells, remarks }: LogbookRow, layout: TableLayout): number {
  const isReading = cells.length > 0;
  const width = isReading ? layout.readingRemarksWidth : PAGE_WIDTH - DAY_WIDTH - TIME_WIDTH;
  let lineCount = 0;
  for (const { text } of remarks) {
    lineCount += Math.ceil(estimateTextWidth(text, FONT_SIZE) / (width - CELL_PADDING));
  }
  const hasSeparateRemarks = isReading && !layout.hasRemarksColumn && lineCount > 0;
  return (hasSeparateRemarks ? lineCount + 1 : Math.max(lineCount, 1)) * LINE_HEIGHT + ROW_PADDING;
}
