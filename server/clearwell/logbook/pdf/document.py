from dataclasses import dataclass, field
from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4, LETTER, landscape
from reportlab.pdfgen.canvas import Canvas

from clearwell.logbook.display.times import format_day
from clearwell.logbook.pdf.headings import Heading, build_heading
from clearwell.logbook.pdf.table import TABLE_HEAD_HEIGHT, draw_rule, draw_table
from clearwell.logbook.pdf.table_layout import (
    FONT_SIZE,
    TableLayout,
    TableRow,
    calculate_table_layout,
    list_table_rows,
)
from clearwell.logbook.pdf.text import MUTED_COLOR, PRIMARY_COLOR, TEXT_COLOR, TextLayer, TextStyle
from clearwell.logbook.types import Column, Logbook, PoolMonth

PAGE_SIZES = {"letter": landscape(LETTER), "a4": landscape(A4)}
MARGIN = 36
FOOTER_HEIGHT = 18
SIGNATURE_HEIGHT = 44
# Each label with the start and the end of its line, as fractions of the page's width.
SIGNATURE_FIELDS = [("Operator signature", 0, 0.47), ("Printed name", 0.5, 0.81), ("Date", 0.84, 1)]
LEGEND = (
    "Concentrations in ppm. ↓ below, ↑ above the current target. < and > are beyond the test kit’s range."
)

# ReportLab's fonts are global, and embedding one moves a read position that all threads share.
_render_lock = Lock()


@dataclass
class Page:
    heading: Heading
    layout: TableLayout | None = None
    columns: list[Column] = field(default_factory=list)
    rows: list[TableRow] = field(default_factory=list)
    # True on the last page of a pool.
    has_signature: bool = False


def render_pdf(logbook: Logbook) -> bytes:
    page_size = PAGE_SIZES[logbook.paper_size]
    width, height = (length - 2 * MARGIN for length in page_size)
    output = BytesIO()
    with _render_lock:
        pages = [
            page
            for pool_month in logbook.pools
            for page in _paginate_pool(logbook, pool_month, width, height)
        ]
        pages = pages or [Page(build_heading(logbook, None, width, is_continued=False), has_signature=True)]
        canvas = Canvas(output, pagesize=page_size, lang="en")
        canvas.setTitle(f"{logbook.property_name}, {logbook.month:%B %Y}")
        canvas.setAuthor("Clearwell")
        for page_number, page in enumerate(pages, start=1):
            canvas.translate(MARGIN, MARGIN)
            layer = TextLayer(canvas)
            _draw_page(layer, page, width, height)
            _draw_footer(layer, logbook, f"Page {page_number} of {len(pages)}", width)
            layer.draw_text()
            canvas.showPage()
        canvas.save()
    return output.getvalue()


def _paginate_pool(logbook: Logbook, pool_month: PoolMonth, width: float, height: float) -> list[Page]:
    layout = calculate_table_layout(pool_month, width)
    rows = list_table_rows(pool_month, layout)
    later_heading = build_heading(logbook, pool_month, width, is_continued=True)
    pages = [Page(build_heading(logbook, pool_month, width, is_continued=False), layout, pool_month.columns)]
    body_height = height - TABLE_HEAD_HEIGHT - FOOTER_HEIGHT
    remaining_height = body_height - pages[0].heading.height
    for row in rows:
        # The signature line stays with the last row, so that it is never alone on a page.
        row_height = row.height + (SIGNATURE_HEIGHT if row is rows[-1] else 0)
        if row_height > remaining_height:
            pages.append(Page(later_heading, layout, pool_month.columns))
            remaining_height = body_height - later_heading.height
        pages[-1].rows.append(row)
        remaining_height -= row_height
    pages[-1].has_signature = True
    return pages


def _draw_page(layer: TextLayer, page: Page, width: float, height: float) -> None:
    for label in page.heading.labels:
        layer.add_text(label.text, label.style, label.x, height - label.offset, label.align)
    draw_rule(layer.canvas, 0, width, height - page.heading.rule_offset, PRIMARY_COLOR, thickness=2)
    if page.layout and page.rows:
        draw_table(layer, page.columns, page.rows, page.layout, height - page.heading.height)
    if page.has_signature:
        for text, start, end in SIGNATURE_FIELDS:
            draw_rule(layer.canvas, start * width, end * width, FOOTER_HEIGHT + 14, TEXT_COLOR)
            layer.add_text(text, TextStyle(9, MUTED_COLOR), start * width, FOOTER_HEIGHT + 2)


def _draw_footer(layer: TextLayer, logbook: Logbook, page_label: str, width: float) -> None:
    style = TextStyle(FONT_SIZE, MUTED_COLOR)
    export_note = f"Exported {format_day(logbook.export_day)}, {logbook.export_day.year} with Clearwell"
    layer.add_text(LEGEND, style, 0, 0)
    layer.add_text(f"{export_note} · {page_label}", style, width, 0, "right")
