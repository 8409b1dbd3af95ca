"""Text is drawn as plain strings, never as ReportLab's markup, so users' text needs no escaping."""

import re
import unicodedata
from functools import cache, lru_cache
from itertools import groupby
from pathlib import Path
from typing import Literal, NamedTuple

from reportlab.lib.colors import HexColor
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Figtree-Regular"
BOLD_FONT = "Figtree-Bold"
# Japanese, Greek, Cyrillic and Vietnamese.
FALLBACK_FONT = "MPLUS1p-Regular"
# PDF viewers supply these two, so they are not embedded.
VIEWER_FONTS = {
    "HYGothic-Medium": re.compile("[\uac00-\ud7a3]"),
    "STSong-Light": re.compile("[\u4e00-\u9fa5]"),
}
REPLACEMENT_CHARACTER = "□"

TEXT_COLOR = "#0B2530"
MUTED_COLOR = "#4F6873"
PRIMARY_COLOR = "#066B86"
DANGER_COLOR = "#B8262F"


class TextStyle(NamedTuple):
    size: float
    color: str = TEXT_COLOR
    font: str = REGULAR_FONT


@cache
def _register_fonts() -> dict[str, frozenset[int]]:
    """Returns the code points of each embedded font."""
    code_points = {}
    for name in (REGULAR_FONT, BOLD_FONT, FALLBACK_FONT):
        font = TTFont(name, FONT_DIRECTORY / f"{name}.ttf")
        pdfmetrics.registerFont(font)
        code_points[name] = frozenset(font.face.charToGlyph)
    for name in VIEWER_FONTS:
        pdfmetrics.registerFont(UnicodeCIDFont(name))
    return code_points


def _select_glyph(character: str, preferred_font: str) -> tuple[str, str]:
    """Returns the first font that has `character`, and the character to draw in it."""
    for font in (preferred_font, FALLBACK_FONT):
        if ord(character) in _register_fonts()[font]:
            return font, character
    for font, pattern in VIEWER_FONTS.items():
        if pattern.match(character):
            return font, character
    return FALLBACK_FONT, REPLACEMENT_CHARACTER


@lru_cache(maxsize=4096)
def _split_runs(text: str, preferred_font: str) -> tuple[tuple[str, str], ...]:
    """Splits `text` into runs of one font each."""
    glyphs = (_select_glyph(character, preferred_font) for character in unicodedata.normalize("NFC", text))
    return tuple(
        (font, "".join(character for _, character in run))
        for font, run in groupby(glyphs, key=lambda glyph: glyph[0])
    )


@lru_cache(maxsize=4096)
def measure_text(text: str, style: TextStyle) -> float:
    return float(
        sum(pdfmetrics.stringWidth(run, font, style.size) for font, run in _split_runs(text, style.font))
    )


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[str]:
    """Breaks at white space, and inside a word that is wider than a line, such as a Japanese sentence."""
    lines = [""]
    line_width = 0.0
    for word in unicodedata.normalize("NFC", text).split():
        is_breakable = measure_text(word, style) > max_width
        for part in [f" {word[0]}", *word[1:]] if is_breakable else [f" {word}"]:
            if lines[-1] and line_width + measure_text(part, style) > max_width:
                lines.append("")
                line_width = 0
            visible_part = part if lines[-1] else part.lstrip()
            lines[-1] += visible_part
            line_width += measure_text(visible_part, style)
    return lines


class TextLayer:
    """Collects a page's text in one PDF text object. One for each cell takes four times as long."""

    def __init__(self, canvas: Canvas) -> None:
        self.canvas = canvas
        self._text_object = canvas.beginText()
        self._color = ""
        self._font = ("", 0.0)

    def add_text(
        self, text: str, style: TextStyle, x: float, baseline: float, align: Literal["left", "right"] = "left"
    ) -> None:
        if not text:
            return
        if style.color != self._color:
            self._color = style.color
            self._text_object.setFillColor(HexColor(style.color))
        self._text_object.setTextOrigin(x - measure_text(text, style) if align == "right" else x, baseline)
        for font, run in _split_runs(text, style.font):
            if (font, style.size) != self._font:
                self._font = (font, style.size)
                self._text_object.setFont(font, style.size)
            self._text_object.textOut(run)

    def draw_text(self) -> None:
        """Draws the text over every shape of the page."""
        self.canvas.drawText(self._text_object)
