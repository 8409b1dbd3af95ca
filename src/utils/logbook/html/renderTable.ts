import type { LogbookCell, LogbookColumn, Remark } from '../types';
import { escapeHtml } from './escapeHtml';
import type { PageRow } from './paginate';
import { FONT_SIZE, type TableLayout } from './tableLayout';

const cellHtmlCache = new WeakMap<LogbookCell, string>();

/** Equal values of a column share one cell object, so each is escaped once. */
function renderCell(cell: LogbookCell): string {
  let html = cellHtmlCache.get(cell);
  if (html === undefined) {
    const text = escapeHtml(cell.text);
    html = cell.flag ? `<td><mark>${text}</mark></td>` : `<td>${text}</td>`;
    cellHtmlCache.set(cell, html);
  }
  return html;
}

function renderRemarks(remarks: Remark[], columnSpan: number): string {
  const paragraphs = remarks.map(({ kind, text }) => `<p class="${kind}">${escapeHtml(text)}</p>`);
  return `<td class="remarks" colspan="${columnSpan}">${paragraphs.join('')}</td>`;
}

/** Each row is a `tbody`, because a row whose remarks go below its values takes two `tr` elements. */
function renderRow({ dayLabel, row, hasRemarksBelow }: PageRow, layout: TableLayout): string {
  const { time, initials, cells, remarks } = row;
  const start = `<tbody${dayLabel ? ' class="day"' : ''}><tr><th scope="row">${dayLabel}</th><td>${time}</td>`;
  const columnCountAfterTime = layout.columnWidths.length - (layout.hasRemarksColumn ? 1 : 2);
  if (cells.length === 0) {
    return `${start}${renderRemarks(appendInitials(remarks, initials), columnCountAfterTime)}</tr></tbody>`;
  }
  const values = `${cells.map(renderCell).join('')}<td class="initials">${escapeHtml(initials)}</td>`;
  const remarksCell = layout.hasRemarksColumn ? renderRemarks(hasRemarksBelow ? [] : remarks, 1) : '';
  const remarksRow = hasRemarksBelow
    ? `<tr class="below"><td colspan="2"></td>${renderRemarks(remarks, columnCountAfterTime)}</tr>`
    : '';
  return `${start}${values}${remarksCell}</tr>${remarksRow}</tbody>`;
}

/** An event's text spans the initials column, so its first remark carries them. */
function appendInitials(remarks: Remark[], initials: string): Remark[] {
  return remarks.map((remark, index) =>
    index === 0 && initials ? { ...remark, text: `${remark.text} (${initials})` } : remark,
  );
}

function renderHead(columns: LogbookColumn[], { hasRemarksColumn }: TableLayout): string {
  const headings = columns.map(({ printHeading }) => `<th>${printHeading}</th>`).join('');
  const targets = columns.map(({ target }) => `<td>${target}</td>`).join('');
  const remarksHeading = hasRemarksColumn ? '<th class="remarks">Additions and notes</th>' : '';
  const headingRow = `<tr><th>Day</th><th>Time</th>${headings}<th class="initials">By</th>${remarksHeading}</tr>`;
  const targetRow = `<tr class="target"><td>Target</td><td></td>${targets}<td></td>${hasRemarksColumn ? '<td></td>' : ''}</tr>`;
  return `<thead>${headingRow}${columns.length > 0 ? targetRow : ''}</thead>`;
}

export function renderTable(columns: LogbookColumn[], rows: PageRow[], layout: TableLayout): string {
  const { columnWidths, fontScale } = layout;
  const columnGroup = columnWidths.map((width) => `<col style="width:${width}px">`);
  return (
    `<table style="font-size:${(FONT_SIZE * fontScale).toFixed(1)}px"><colgroup>${columnGroup.join('')}</colgroup>` +
    `${renderHead(columns, layout)}${rows.map((row) => renderRow(row, layout)).join('\n')}</table>`
  );
}
