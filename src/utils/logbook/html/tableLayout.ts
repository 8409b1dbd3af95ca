import { estimateTextWidth, listColumnTexts } from '../textWidth';
import type { LogbookRow, PoolMonth, Remark } from '../types';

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
/** Room beyond this width spreads the other columns. */
const PREFERRED_REMARKS_WIDTH = 280;
const MAX_SPREAD_FACTOR = 1.4;
const MAX_EXTRA_LINE_COUNT = 2;

export interface TableLayout {
  /** Day, time, each value column, and initials. */
  columnWidths: number[];
  /** False when the values leave no room for the remarks, which then go below them. */
  hasRemarksColumn: boolean;
  /** Below 1 when the values alone are wider than the page. */
  fontScale: number;
  remarksWidth: number;
}

export interface RowLayout {
  height: number;
  hasRemarksBelow: boolean;
}

function estimateColumnWidth(texts: string[]): number {
  return Math.ceil(Math.max(...texts.map((text) => estimateTextWidth(text, FONT_SIZE)))) + CELL_PADDING;
}

function estimateColumnWidths(poolMonth: PoolMonth): number[] {
  const columnTexts = listColumnTexts(poolMonth);
  const initials = new Set(poolMonth.days.flatMap(({ rows }) => rows.map((row) => row.initials)));
  return [
    DAY_WIDTH,
    TIME_WIDTH,
    ...poolMonth.columns.map(({ printHeading, target }, index) =>
      estimateColumnWidth([printHeading, target, ...(columnTexts[index] ?? [])]),
    ),
    estimateColumnWidth(['By', ...initials]) + CELL_PADDING,
  ];
}

export function calculateTableLayout(poolMonth: PoolMonth): TableLayout {
  const minWidths = estimateColumnWidths(poolMonth);
  const totalWidth = minWidths.reduce((sum, width) => sum + width, 0);
  const fontScale = Math.min(1, PAGE_WIDTH / totalWidth);
  const spreadFactor = Math.min((PAGE_WIDTH - PREFERRED_REMARKS_WIDTH) / totalWidth, MAX_SPREAD_FACTOR);
  const widthScale = Math.max(fontScale, spreadFactor);
  const remarksWidth = PAGE_WIDTH - totalWidth * widthScale;
  return {
    columnWidths: minWidths.map((width) => Math.floor(width * widthScale)),
    hasRemarksColumn: remarksWidth >= MIN_REMARKS_WIDTH,
    remarksWidth,
    fontScale,
  };
}

function estimateLineCount(remarks: Remark[], width: number): number {
  return remarks.reduce(
    (lineCount, { text }) =>
      lineCount + Math.ceil(estimateTextWidth(text, FONT_SIZE) / (width - CELL_PADDING)),
    0,
  );
}

/** Long remarks go below a reading's values, where they take fewer lines than in their column. */
export function layOutRow({ cells, remarks }: LogbookRow, layout: TableLayout): RowLayout {
  const createLayout = (lineCount: number, hasRemarksBelow: boolean) => ({
    height: Math.max(lineCount, 1) * LINE_HEIGHT + ROW_PADDING,
    hasRemarksBelow,
  });
  const [dayWidth = 0, timeWidth = 0] = layout.columnWidths;
  const wideLineCount = estimateLineCount(remarks, PAGE_WIDTH - dayWidth - timeWidth);
  if (cells.length === 0 || remarks.length === 0) {
    return createLayout(wideLineCount, false);
  }
  const columnLineCount = layout.hasRemarksColumn
    ? estimateLineCount(remarks, layout.remarksWidth)
    : Infinity;
  const hasRemarksBelow = columnLineCount > wideLineCount + MAX_EXTRA_LINE_COUNT;
  return createLayout(hasRemarksBelow ? wideLineCount + 1 : columnLineCount, hasRemarksBelow);
}
