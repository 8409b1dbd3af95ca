import type { PaperSize } from '../../platform/ports';
import { describePool } from '../../pools/poolLabels';
import { formatFullDay, formatMonth } from '../../time/formatTime';
import { describePoolMonth, NO_READINGS_TEXT } from '../summary';
import { estimateTextWidth } from '../textWidth';
import type { Logbook, PoolMonth } from '../types';
import { escapeHtml } from './escapeHtml';
import { paginateRows, type HeadingHeights } from './paginate';
import { renderTable } from './renderTable';
import { buildStyleSheet, VIEWPORT_WIDTH } from './styleSheet';
import { calculateTableLayout } from './tableLayout';

interface Page {
  content: string;
  /** True on the last page of a pool. */
  hasSignature: boolean;
}

/** A second line of defense behind escaping: the document can run no script and load nothing. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";
const EMPTY_MONTH = `<p class="empty">${NO_READINGS_TEXT}</p>`;
const SIGNATURE = '<div class="signature"><p>Operator signature</p><p>Printed name</p><p>Date</p></div>';
const LEGEND =
  'Concentrations in ppm. ↓ below, ↑ above the current target. &lt; and &gt; are beyond the test kit’s range.';

/** Mirrors the sizes of `header`, `.pool` and `.empty` in the style sheet. Long names wrap. */
function estimateHeadingHeights(
  { propertyName }: Logbook,
  { pool, readingCount }: PoolMonth,
): HeadingHeights {
  const countLines = (textWidth: number, availableWidth: number) => Math.ceil(textWidth / availableWidth);
  const poolHeight = 16 + 22 * countLines(estimateTextWidth(pool.name, 17) + 200, 520);
  const emptyTextHeight = readingCount === 0 ? 71 : 0;
  return {
    firstPage: 33 + 34 * countLines(estimateTextWidth(propertyName, 28), 700) + poolHeight + emptyTextHeight,
    laterPages: 7 + 18 * countLines(estimateTextWidth(propertyName, 14), 760) + poolHeight,
  };
}

function renderHeader({ propertyName, month }: Logbook, isContinued: boolean): string {
  const title = `<h1>${escapeHtml(propertyName)}</h1>`;
  const monthLabel = `<div class="month">${formatMonth(month)}</div>`;
  return isContinued
    ? `<header class="continued">${title}${monthLabel}</header>`
    : `<header><div><p>Water chemistry logbook</p>${title}</div>${monthLabel}</header>`;
}

function renderPoolHeading(logbook: Logbook, poolMonth: PoolMonth, isContinued: boolean): string {
  const { pool } = poolMonth;
  const details = `${describePool(pool, logbook.units)} · ${pool.isIndoor ? 'Indoor' : 'Outdoor'}`;
  const title = `<h2>${escapeHtml(pool.name)} <span>${details}</span></h2>`;
  const summary = isContinued ? 'Continued' : describePoolMonth(poolMonth);
  return `${renderHeader(logbook, isContinued)}<div class="pool">${title}<p class="summary">${summary}</p></div>`;
}

function renderPoolPages(logbook: Logbook, poolMonth: PoolMonth): Page[] {
  const layout = calculateTableLayout(poolMonth);
  const pages = paginateRows(poolMonth, layout, estimateHeadingHeights(logbook, poolMonth));
  const firstHeading =
    renderPoolHeading(logbook, poolMonth, false) + (poolMonth.readingCount === 0 ? EMPTY_MONTH : '');
  const laterHeading = renderPoolHeading(logbook, poolMonth, true);
  return pages.map((rows, index) => ({
    content:
      (index === 0 ? firstHeading : laterHeading) +
      (rows.length > 0 ? renderTable(poolMonth.columns, rows, layout) : ''),
    hasSignature: index === pages.length - 1,
  }));
}

/** Returns the document that both the preview and the PDF show. */
export function buildLogbookHtml(logbook: Logbook, paperSize: PaperSize): string {
  const pages =
    logbook.pools.length > 0
      ? logbook.pools.flatMap((poolMonth) => renderPoolPages(logbook, poolMonth))
      : [{ content: renderHeader(logbook, false) + EMPTY_MONTH, hasSignature: true }];
  const exportNote = `Exported ${formatFullDay(logbook.exportDay)} with Clearwell`;
  const sections = pages.map(({ content, hasSignature }, index) => {
    const footer = `<footer><p>${LEGEND}</p><p>${exportNote} · Page ${index + 1} of ${pages.length}</p></footer>`;
    return `<section class="page">${content}<div class="end">${hasSignature ? SIGNATURE : ''}${footer}</div></section>`;
  });
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${VIEWPORT_WIDTH}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escapeHtml(logbook.propertyName)}, ${formatMonth(logbook.month)}</title>
<style>${buildStyleSheet(paperSize)}</style>
</head>
<body>${sections.join('\n')}</body>
</html>`;
}
