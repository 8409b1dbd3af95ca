"""Draws a pool's table. The canvas' origin is at the table's left edge."""

from reportlab.lib.colors import HexColor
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
    TextLayer,
    TextStyle,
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
    canvas.setStrokeColor(HexColor(color))
    canvas.setLineWidth(thickness)
    canvas.line(start_x, y, end_x, y)


def draw_table(
    layer: TextLayer, columns: list[Column], rows: list[TableRow], layout: TableLayout, top: float
) -> None:
    _draw_head(layer, columns, layout, top)
    top -= TABLE_HEAD_HEIGHT if columns else HEADING_ROW_HEIGHT
    for index, table_row in enumerate(rows):
        # A day that continues from the previous page is named again.
        _draw_row(layer, table_row, layout, top, has_day_label=table_row.is_day_start or index == 0)
        top -= table_row.height


def _draw_head(layer: TextLayer, columns: list[Column], layout: TableLayout, top: float) -> None:
    layer.canvas.setFillColor(HexColor(HEADING_FILL_COLOR))
    layer.canvas.rect(0, top - HEADING_ROW_HEIGHT, layout.width, HEADING_ROW_HEIGHT, stroke=0, fill=1)
    baseline = top - BASELINE_OFFSET - 1
    style = TextStyle(layout.value_font_size, font=BOLD_FONT)
    layer.add_text("Day", style, CELL_PADDING, baseline)
    _draw_cells(layer, [Cell("Time"), *(Cell(column.heading) for column in columns)], style, layout, baseline)
    layer.add_text("By", style, layout.column_edges[-2] + TEXT_INDENT, baseline)
    if layout.has_remarks_column:
        layer.add_text("Additions and notes", style, layout.column_edges[-1] + TEXT_INDENT, baseline)
    if columns:
        baseline = top - HEADING_ROW_HEIGHT - BASELINE_OFFSET
        style = TextStyle(layout.value_font_size, MUTED_COLOR)
        layer.add_text("Target", style, CELL_PADDING, baseline)
        _draw_cells(layer, [Cell(""), *(Cell(column.target) for column in columns)], style, layout, baseline)


def _draw_row(
    layer: TextLayer, table_row: TableRow, layout: TableLayout, top: float, has_day_label: bool
) -> None:
    row = table_row.row
    baseline = top - BASELINE_OFFSET
    style = TextStyle(layout.value_font_size)
    draw_rule(layer.canvas, 0, layout.width, top, DAY_RULE_COLOR if has_day_label else ROW_RULE_COLOR)
    if has_day_label:
        layer.add_text(table_row.day_label, TextStyle(style.size, font=BOLD_FONT), CELL_PADDING, baseline)
    _draw_cells(layer, [Cell(row.time), *row.cells], style, layout, baseline)
    if row.cells:
        layer.add_text(row.initials, style, layout.column_edges[-2] + TEXT_INDENT, baseline)
    for index, (kind, line) in enumerate(table_row.remark_lines, table_row.first_remark_line_index):
        layer.add_text(line, REMARK_STYLES[kind], table_row.remarks_x, baseline - index * LINE_HEIGHT)


def _draw_cells(
    layer: TextLayer, cells: list[Cell], style: TextStyle, layout: TableLayout, baseline: float
) -> None:
    """Draws right-aligned cells, starting at the time column."""
    for cell, edge in zip(cells, layout.column_edges[1:], strict=False):
        if cell.flag:
            _draw_flagged_value(layer, cell.text, style.size, edge - CELL_PADDING, baseline)
        else:
            layer.add_text(cell.text, style, edge - CELL_PADDING, baseline, "right")


def _draw_flagged_value(layer: TextLayer, text: str, font_size: float, right: float, baseline: float) -> None:
    """The outline and the bold type survive a black-and-white printer."""
    style = TextStyle(font_size, DANGER_COLOR, BOLD_FONT)
    width = measure_text(text, style)
    layer.canvas.setFillColor(HexColor(FLAG_FILL_COLOR))
    layer.canvas.setStrokeColor(HexColor(DANGER_COLOR))
    layer.canvas.roundRect(right - width - 2.5, baseline - 2.75, width + 5, LINE_HEIGHT, radius=3, fill=1)
    layer.add_text(text, style, right, baseline, "right")
