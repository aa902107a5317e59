"""Reads a page's words, with their position, size and style."""

import ctypes
import math
from typing import Any, NamedTuple

import pypdfium2.raw as pdfium
from pypdfium2 import PdfMatrix, PdfPage

from chalkline.question_imports.pdf import fonts
from chalkline.question_imports.pdf.geometry import Box, Word

# PDFium reports a hyphen at the end of a line as U+0002.
HYPHEN_CODES = (0x02, 0xAD)
MAX_CODE_POINT = 0x10FFFF
MIN_WATERMARK_SIZE = 28


class TextStyle(NamedTuple):
    size: float
    baseline: float
    font_name: str
    is_colored: bool
    is_bold: bool
    is_monospaced: bool
    is_trusted: bool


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
    font_name = name.value.decode("latin-1").rpartition("+")[2]
    # Hidden text is the output of OCR, laid over a scan.
    is_hidden = render_mode == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE
    return TextStyle(
        size=size,
        baseline=page_matrix.on_point(x.value, y.value)[1],
        font_name=font_name,
        is_colored=max(color) - min(color) > 80,
        is_bold=bool(fonts.BOLD_FONT_PATTERN.search(font_name)),
        is_monospaced=bool(fonts.MONOSPACED_FONT_PATTERN.search(font_name)),
        is_trusted=not (is_hidden or fonts.LEGACY_FONT_PATTERN.search(font_name)),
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
        size, baseline = self.style.size, self.style.baseline
        text, is_decoded = fonts.decode_text(self.text, self.style.font_name)
        return Word(
            text=text,
            box=Box(self.left, baseline - 0.78 * size, self.right, baseline + 0.22 * size),
            baseline=baseline,
            size=size,
            is_bold=self.style.is_bold,
            is_colored=self.style.is_colored,
            is_monospaced=self.style.is_monospaced,
            is_trusted=is_decoded and self.style.is_trusted,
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
            # PDFium also generates spaces around scripts and operators, where none is printed.
            ends_with_letter = bool(runs) and runs[-1].text[-1].isalpha() and character == " "
            follows_space |= ends_with_letter or not pdfium.FPDFText_IsGenerated(handle, index)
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
