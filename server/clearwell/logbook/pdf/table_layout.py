"""Measures a pool's table and wraps its remarks, so that pages can be filled before anything is drawn."""

from dataclasses import dataclass, replace
from itertools import accumulate

from clearwell.logbook.pdf.text import (
    BOLD_FONT,
    DANGER_COLOR,
    MUTED_COLOR,
    TextStyle,
    measure_text,
    wrap_text,
)
from clearwell.logbook.types import PoolMonth, Remark, RemarkKind, Row

FONT_SIZE = 8.25
LINE_HEIGHT = 11.25
ROW_PADDING = 4.5
CELL_PADDING = 3.5
# Sets left-aligned text off from the right-aligned column before it.
TEXT_INDENT = 10
MIN_REMARKS_WIDTH = 140
# Room beyond this width spreads the other columns.
PREFERRED_REMARKS_WIDTH = 210
MAX_SPREAD_FACTOR = 1.4
# Remarks that take more extra lines than this in their column go below the values.
MAX_EXTRA_LINE_COUNT = 2
# A longer row would not fit on a page, and continues in another row.
MAX_ROW_LINE_COUNT = 24

BOLD_STYLE = TextStyle(FONT_SIZE, font=BOLD_FONT)
REMARK_STYLES: dict[RemarkKind, TextStyle] = {
    "alert": TextStyle(FONT_SIZE, DANGER_COLOR, BOLD_FONT),
    "addition": TextStyle(FONT_SIZE),
    "note": TextStyle(FONT_SIZE),
    "audit": TextStyle(FONT_SIZE, MUTED_COLOR),
}


@dataclass(frozen=True, kw_only=True)
class TableLayout:
    """Positions are relative to the table's left edge."""

    width: float
    # Right edges of the day, the time, each value column and the initials.
    column_edges: list[float]
    # False when the values leave no room for the remarks, which then go below them.
    has_remarks_column: bool
    # Smaller than `FONT_SIZE` when the values alone are wider than the page.
    value_font_size: float


@dataclass(frozen=True, kw_only=True)
class TableRow:
    row: Row
    day_label: str
    is_day_start: bool
    remarks_x: float
    # 1 when the remarks start below the values.
    first_remark_line_index: int
    remark_lines: list[Remark]

    @property
    def height(self) -> float:
        return max(self.first_remark_line_index + len(self.remark_lines), 1) * LINE_HEIGHT + ROW_PADDING


def calculate_table_layout(pool_month: PoolMonth, width: float) -> TableLayout:
    rows = [row for day in pool_month.days for row in day.rows]
    value_texts = [
        {*column, *(row.cells[index].text for row in rows if row.cells)}
        for index, column in enumerate(pool_month.columns)
    ]
    column_texts = [{"Wed 30"}, {"10:00 AM"}, *value_texts, {"By", *(row.initials for row in rows)}]
    widths = [
        max(measure_text(text, BOLD_STYLE) for text in texts) + 2 * CELL_PADDING for texts in column_texts
    ]
    widths[-1] += TEXT_INDENT - 2 * CELL_PADDING
    has_remarks_column = width - sum(widths) >= MIN_REMARKS_WIDTH
    spread_factor = max(1, min((width - PREFERRED_REMARKS_WIDTH) / sum(widths), MAX_SPREAD_FACTOR))
    scale = spread_factor if has_remarks_column else width / sum(widths)
    return TableLayout(
        width=width,
        column_edges=[edge * scale for edge in accumulate(widths)],
        has_remarks_column=has_remarks_column,
        value_font_size=FONT_SIZE * min(scale, 1),
    )


def list_table_rows(pool_month: PoolMonth, layout: TableLayout) -> list[TableRow]:
    return [
        table_row
        for day in pool_month.days
        for index, row in enumerate(day.rows)
        for table_row in _split_long_row(_wrap_row(row, day.label, index == 0, layout))
    ]


def _wrap_row(row: Row, day_label: str, is_day_start: bool, layout: TableLayout) -> TableRow:
    remarks = row.remarks
    if row.initials and not row.cells:
        # An event's text spans the initials column, so its first remark carries them.
        remarks = [Remark(remarks[0].kind, f"{remarks[0].text} ({row.initials})"), *remarks[1:]]
    wide_x = layout.column_edges[1] + TEXT_INDENT
    wide_row = TableRow(
        row=row,
        day_label=day_label,
        is_day_start=is_day_start,
        remarks_x=wide_x,
        first_remark_line_index=1 if row.cells else 0,
        remark_lines=_wrap_remarks(remarks, layout.width - wide_x),
    )
    if row.cells and layout.has_remarks_column:
        column_x = layout.column_edges[-1] + TEXT_INDENT
        lines = _wrap_remarks(remarks, layout.width - column_x)
        if len(lines) <= len(wide_row.remark_lines) + MAX_EXTRA_LINE_COUNT:
            return replace(wide_row, remarks_x=column_x, first_remark_line_index=0, remark_lines=lines)
    return wide_row


def _wrap_remarks(remarks: list[Remark], width: float) -> list[Remark]:
    return [
        Remark(kind, line)
        for kind, text in remarks
        for line in wrap_text(text, REMARK_STYLES[kind], width - CELL_PADDING)
    ]


def _split_long_row(table_row: TableRow) -> list[TableRow]:
    lines = table_row.remark_lines
    continuations = [
        replace(
            table_row,
            row=Row("", "", []),
            is_day_start=False,
            first_remark_line_index=0,
            remark_lines=lines[start : start + MAX_ROW_LINE_COUNT],
        )
        for start in range(MAX_ROW_LINE_COUNT, len(lines), MAX_ROW_LINE_COUNT)
    ]
    return [replace(table_row, remark_lines=lines[:MAX_ROW_LINE_COUNT]), *continuations]
