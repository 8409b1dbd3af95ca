"""The text above a page's table."""

from dataclasses import dataclass, field
from typing import Literal, NamedTuple

from clearwell.logbook.pdf.text import (
    BOLD_FONT,
    MUTED_COLOR,
    PRIMARY_COLOR,
    TextStyle,
    measure_text,
    wrap_text,
)
from clearwell.logbook.types import Logbook, PoolMonth

TEXT_GAP = 18
POOL_NAME_STYLE = TextStyle(12.75, font=BOLD_FONT)
DETAILS_STYLE = TextStyle(9.75, MUTED_COLOR)
SUMMARY_STYLE = TextStyle(9.75)


class Label(NamedTuple):
    text: str
    style: TextStyle
    x: float
    # From the top of the page's content to the baseline.
    offset: float
    align: Literal["left", "right"] = "left"


@dataclass
class Heading:
    labels: list[Label] = field(default_factory=list)
    height: float = 0
    rule_offset: float = 0

    def add_lines(self, text: str, style: TextStyle, max_width: float) -> None:
        for line in wrap_text(text, style, max_width):
            self.height += style.size * 1.2
            self.labels.append(Label(line, style, 0, self.height))


def build_heading(
    logbook: Logbook, pool_month: PoolMonth | None, width: float, is_continued: bool
) -> Heading:
    heading = Heading()
    _add_title(heading, logbook, width, is_continued)
    if pool_month:
        _add_pool_line(heading, pool_month, "Continued" if is_continued else pool_month.summary, width)
    if not is_continued and not (pool_month and pool_month.columns):
        heading.height += 16
        heading.add_lines("No readings recorded", TextStyle(12.75, MUTED_COLOR), width)
        heading.height += 22
    return heading


def _add_title(heading: Heading, logbook: Logbook, width: float, is_continued: bool) -> None:
    month_text = f"{logbook.month:%B %Y}"
    month_style = TextStyle(10.5 if is_continued else 16.5)
    if not is_continued:
        heading.add_lines("Water chemistry logbook", TextStyle(11.25, PRIMARY_COLOR, BOLD_FONT), width)
    title_style = TextStyle(10.5 if is_continued else 21, font=BOLD_FONT)
    heading.add_lines(
        logbook.property_name, title_style, width - measure_text(month_text, month_style) - TEXT_GAP
    )
    heading.labels.append(Label(month_text, month_style, width, heading.height, "right"))
    heading.height += 8 if is_continued else 14
    heading.rule_offset = heading.height


def _add_pool_line(heading: Heading, pool_month: PoolMonth, summary: str, width: float) -> None:
    reserved_width = measure_text(pool_month.details, DETAILS_STYLE) + measure_text(summary, SUMMARY_STYLE)
    heading.height += 6
    heading.add_lines(pool_month.name, POOL_NAME_STYLE, width - reserved_width - 2 * TEXT_GAP)
    details_x = measure_text(heading.labels[-1].text, POOL_NAME_STYLE) + TEXT_GAP / 2
    heading.labels.append(Label(pool_month.details, DETAILS_STYLE, details_x, heading.height))
    heading.labels.append(Label(summary, SUMMARY_STYLE, width, heading.height, "right"))
    heading.height += 9
