"""Draws a pool's table. The canvas' origin is at the table's left edge."""

from reportlab.pdfgen.canvas import Canvas

from clearwell.logbook.pdf.table_layout import (
    CELL_PADDING,
    LINE_HEIGHT,
    REMARK_STYLES,
    TEXT_INDENT,
    TableLayout,
    TableRow,
)
from clearwell.logbook.pdf.text import (
    BOLD_FONT,
    DANGER_COLOR,
    MUTED_COLOR,
    TextStyle,
    draw_text,
    measure_text,
)
from clearwell.logbook.types import Cell, Column

HEADING_ROW_HEIGHT = 17.5
TARGET_ROW_HEIGHT = 15.5
TABLE_HEAD_HEIGHT = HEADING_ROW_HEIGHT + TARGET_ROW_HEIGHT
# From the top of a row to its first baseline.
BASELINE_OFFSET = 10.75

HEADING_FILL_COLOR = "#DFF1F6"
FLAG_FILL_COLOR = "#FCE9E9"
ROW_RULE_COLOR = "#DCE7EB"
DAY_RULE_COLOR = "#97B1BC"


def draw_rule(
    canvas: Canvas, start_x: float, end_x: float, y: float, color: str, thickness: float = 0.75
) -> None:
    canvas.setStrokeColor(color)
    canvas.setLineWidth(thickness)
    canvas.line(start_x, y, end_x, y)


def draw_table(
    canvas: Canvas, columns: list[Column], rows: list[TableRow], layout: TableLayout, top: float
) -> None:
    _draw_head(canvas, columns, layout, top)
    top -= TABLE_HEAD_HEIGHT if columns else HEADING_ROW_HEIGHT
    for index, table_row in enumerate(rows):
        # A day that continues from the previous page is named again.
        _draw_row(canvas, table_row, layout, top, has_day_label=table_row.is_day_start or index == 0)
        top -= table_row.height


def _draw_head(canvas: Canvas, columns: list[Column], layout: TableLayout, top: float) -> None:
    canvas.setFillColor(HEADING_FILL_COLOR)
    canvas.rect(0, top - HEADING_ROW_HEIGHT, layout.width, HEADING_ROW_HEIGHT, stroke=0, fill=1)
    baseline = top - BASELINE_OFFSET - 1
    style = TextStyle(layout.value_font_size, font=BOLD_FONT)
    draw_text(canvas, "Day", style, CELL_PADDING, baseline)
    _draw_cells(
        canvas, [Cell("Time"), *(Cell(column.heading) for column in columns)], style, layout, baseline
    )
    draw_text(canvas, "By", style, layout.column_edges[-2] + TEXT_INDENT, baseline)
    if layout.has_remarks_column:
        draw_text(canvas, "Additions and notes", style, layout.column_edges[-1] + TEXT_INDENT, baseline)
    if columns:
        baseline = top - HEADING_ROW_HEIGHT - BASELINE_OFFSET
        style = TextStyle(layout.value_font_size, MUTED_COLOR)
        draw_text(canvas, "Target", style, CELL_PADDING, baseline)
        _draw_cells(canvas, [Cell(""), *(Cell(column.target) for column in columns)], style, layout, baseline)


def _draw_row(
    canvas: Canvas, table_row: TableRow, layout: TableLayout, top: float, has_day_label: bool
) -> None:
    row = table_row.row
    baseline = top - BASELINE_OFFSET
    style = TextStyle(layout.value_font_size)
    draw_rule(canvas, 0, layout.width, top, DAY_RULE_COLOR if has_day_label else ROW_RULE_COLOR)
    if has_day_label:
        draw_text(canvas, table_row.day_label, TextStyle(style.size, font=BOLD_FONT), CELL_PADDING, baseline)
    _draw_cells(canvas, [Cell(row.time), *row.cells], style, layout, baseline)
    if row.cells:
        draw_text(canvas, row.initials, style, layout.column_edges[-2] + TEXT_INDENT, baseline)
    for index, (kind, line) in enumerate(table_row.remark_lines, table_row.first_remark_line_index):
        draw_text(canvas, line, REMARK_STYLES[kind], table_row.remarks_x, baseline - index * LINE_HEIGHT)


def _draw_cells(
    canvas: Canvas, cells: list[Cell], style: TextStyle, layout: TableLayout, baseline: float
) -> None:
    """Draws right-aligned cells, starting at the time column."""
    for cell, edge in zip(cells, layout.column_edges[1:], strict=False):
        if cell.flag:
            _draw_flagged_value(canvas, cell.text, style.size, edge - CELL_PADDING, baseline)
        else:
            draw_text(canvas, cell.text, style, edge - CELL_PADDING, baseline, "right")


def _draw_flagged_value(canvas: Canvas, text: str, font_size: float, right: float, baseline: float) -> None:
    """The outline and the bold type survive a black-and-white printer."""
    style = TextStyle(font_size, DANGER_COLOR, BOLD_FONT)
    width = measure_text(text, style)
    canvas.setFillColor(FLAG_FILL_COLOR)
    canvas.setStrokeColor(DANGER_COLOR)
    canvas.roundRect(right - width - 2.5, baseline - 2.75, width + 5, LINE_HEIGHT, radius=3, fill=1)
    draw_text(canvas, text, style, right, baseline, "right")
