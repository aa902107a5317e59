"""Reads a page's words, with their position, size and style."""

import ctypes
import math
import re
import unicodedata
from typing import Any, NamedTuple

import pypdfium2.raw as pdfium
from pypdfium2 import PdfMatrix, PdfPage

from chalkline.question_imports.pdf.geometry import Box, Word

# These fonts draw Indic letters or mathematical symbols at the codes of Latin letters.
LEGACY_FONT_PATTERN = re.compile(
    r"kruti|chanakya|devlys|shree|shusha|akruti|walkman|bamini|^dv-?\w*tt|mt-?extra|dings", re.I
)
BOLD_FONT_PATTERN = re.compile(r"bold|black|heavy|demi|cmbx|sfbx", re.IGNORECASE)
# Control and private-use characters, detached accents, large operators, pieces of brackets, and
# scripts whose glyphs are stored in another order than their characters.
UNTRUSTED_TEXT_PATTERN = re.compile(
    "[\x00-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd-\uffff¤¦¨¯´¸ˆ-˝\u0300-\u036f\u20d0-\u20ff"
    "√∑∏∫∮\u239b-\u23b7\u0590-\u0dff]"
)
UNSTORABLE_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\ufffe\uffff]")
# Ligatures and mathematical italics.
COMPATIBILITY_PATTERN = re.compile("[\ufb00-\ufb06ℎ\U0001d400-\U0001d7ff]")
# PDFium reports a hyphen at the end of a line as U+0002.
HYPHEN_CODES = (0x02, 0xAD)
MAX_CODE_POINT = 0x10FFFF
MIN_WATERMARK_SIZE = 28


class TextStyle(NamedTuple):
    size: float
    baseline: float
    font_name: str
    is_colored: bool
    is_hidden: bool


def get_page_matrix(page: PdfPage) -> PdfMatrix:
    """Return the transform from PDF space to the displayed page, with y pointing down."""
    left, bottom, right, top = page.get_bbox()
    return {
        0: PdfMatrix(1, 0, 0, -1, -left, top),
        90: PdfMatrix(0, 1, 1, 0, -bottom, -left),
        180: PdfMatrix(-1, 0, 0, 1, right, -bottom),
        270: PdfMatrix(0, -1, -1, 0, top, right),
    }[page.get_rotation()]


def read_fill_color(page_object: Any) -> list[float]:
    """Return the red, green and blue that the fill has on white paper, each from 0 to 255."""
    *channels, alpha = (ctypes.c_uint(value) for value in (0, 0, 0, 255))
    pdfium.FPDFPageObj_GetFillColor(page_object, *channels, alpha)
    return [255 - (255 - channel.value) * alpha.value / 255 for channel in channels]


def read_style(text_page: Any, index: int, page_matrix: PdfMatrix) -> TextStyle | None:
    """Return the style of the character at `index`, or None for rotated text and watermarks."""
    raw_matrix = pdfium.FS_MATRIX()
    pdfium.FPDFText_GetMatrix(text_page, index, raw_matrix)
    matrix = PdfMatrix.from_raw(raw_matrix).multiply(page_matrix)
    size = abs(pdfium.FPDFText_GetFontSize(text_page, index) * matrix.d)
    text_object = pdfium.FPDFText_GetTextObject(text_page, index)
    color = read_fill_color(text_object)
    is_watermark = size > MIN_WATERMARK_SIZE and min(color) > 150
    if abs(matrix.b) > 0.1 * abs(matrix.a) or is_watermark or not 1 < size < math.inf:
        return None

    x, y = ctypes.c_double(), ctypes.c_double()
    pdfium.FPDFText_GetCharOrigin(text_page, index, x, y)
    name = ctypes.create_string_buffer(128)
    pdfium.FPDFFont_GetBaseFontName(pdfium.FPDFTextObj_GetFont(text_object), name, len(name))
    render_mode = pdfium.FPDFTextObj_GetTextRenderMode(text_object)
    return TextStyle(
        size=size,
        baseline=page_matrix.on_point(x.value, y.value)[1],
        font_name=name.value.decode("latin-1").rpartition("+")[2],
        is_colored=max(color) - min(color) > 80,
        is_hidden=render_mode == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE,
    )


class GlyphRun:
    """Adjacent characters of one size on one baseline."""

    def __init__(self, style: TextStyle, left: float, *, follows_space: bool) -> None:
        self.style = style
        self.text = ""
        self.left = self.right = left
        self.follows_space = follows_space

    def can_append(self, style: TextStyle, left: float) -> bool:
        return self.left - 1 <= left < self.right + 0.15 * style.size and (
            style is self.style
            or abs(style.baseline - self.style.baseline) + abs(style.size - self.style.size) < 0.6
        )

    def build_word(self) -> Word:
        size, baseline, font_name, is_colored, is_hidden = self.style
        # PDFium returns a character beyond U+FFFF as two surrogates.
        text = self.text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        text = COMPATIBILITY_PATTERN.sub(
            lambda match: unicodedata.normalize("NFKC", match[0]), text
        )
        is_untrusted = (
            # Hidden text is the output of OCR, laid over a scan.
            is_hidden
            or UNTRUSTED_TEXT_PATTERN.search(text)
            or LEGACY_FONT_PATTERN.search(font_name)
            or (font_name.startswith("Symbol") and re.search("[A-Za-z]", text))
        )
        return Word(
            text=UNSTORABLE_PATTERN.sub("\ufffd", text),
            box=Box(self.left, baseline - 0.78 * size, self.right, baseline + 0.22 * size),
            baseline=baseline,
            size=size,
            is_bold=bool(BOLD_FONT_PATTERN.search(font_name)),
            is_colored=is_colored,
            is_trusted=not is_untrusted,
            follows_space=self.follows_space,
        )


def extract_words(page: PdfPage) -> list[Word]:
    text_page = page.get_textpage()
    handle, matrix, rectangle = text_page.raw, get_page_matrix(page), pdfium.FS_RECTF()
    styles_by_address: dict[int, TextStyle | None] = {}
    runs: list[GlyphRun] = []
    follows_space = False

    for index in range(text_page.count_chars()):
        code = min(pdfium.FPDFText_GetUnicode(handle, index), MAX_CODE_POINT)
        character = "-" if code in HYPHEN_CODES else chr(code)
        if character.isspace():
            follows_space = follows_space or not pdfium.FPDFText_IsGenerated(handle, index)
            continue
        text_object = pdfium.FPDFText_GetTextObject(handle, index)
        if not text_object:
            continue
        address = ctypes.addressof(text_object.contents)
        if address not in styles_by_address:
            styles_by_address[address] = read_style(handle, index, matrix)
        if (style := styles_by_address[address]) is None:
            continue

        pdfium.FPDFText_GetLooseCharBox(handle, index, rectangle)
        left = matrix.a * rectangle.left + matrix.c * rectangle.bottom + matrix.e
        right = matrix.a * rectangle.right + matrix.c * rectangle.top + matrix.e
        if left > right:
            left, right = right, left
        if follows_space or not runs or not runs[-1].can_append(style, left):
            runs.append(GlyphRun(style, left, follows_space=follows_space))
        runs[-1].text += character
        runs[-1].right = right
        follows_space = False

    text_page.close()
    return [run.build_word() for run in runs]
