"""Typesets small PDF papers for the demo data, the tests and the benchmark."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 40
GUTTER = 18
OPTION_INDENT = 14
STYLE = ParagraphStyle("body", fontName="Times-Roman", fontSize=11, leading=14)


class PaperBuilder:
    """Text is ReportLab markup, so it may hold <b>, <super>, <sub> and <font color>."""

    def __init__(
        self, *, column_count: int = 1, header: str = "", password: str | None = None
    ) -> None:
        self.output = BytesIO()
        self.canvas = Canvas(self.output, pagesize=A4, encrypt=password)
        self.header = header
        self.column_count = column_count
        self.column_index = 0
        self.width = (PAGE_WIDTH - 2 * MARGIN + GUTTER) / column_count - GUTTER
        self.x, self.y = MARGIN, PAGE_HEIGHT - 2 * MARGIN

    def finish_page(self) -> None:
        if self.header:
            self.canvas.drawCentredString(PAGE_WIDTH / 2, PAGE_HEIGHT - MARGIN, self.header)
            self.canvas.drawCentredString(PAGE_WIDTH / 2, MARGIN, str(self.canvas.getPageNumber()))
        self.canvas.showPage()

    def start_column(self) -> None:
        self.column_index = (self.column_index + 1) % self.column_count
        if self.column_index == 0:
            self.finish_page()
        self.x = MARGIN + self.column_index * (self.width + GUTTER)
        self.y = PAGE_HEIGHT - 2 * MARGIN

    def reserve_height(self, height: float) -> None:
        if self.y - height < 2 * MARGIN:
            self.start_column()
        self.y -= height

    def add_row(self, *cells: str, indent: float = 0) -> None:
        cell_width = (self.width - indent) / len(cells)
        paragraphs = [Paragraph(cell, STYLE) for cell in cells]
        height = max(paragraph.wrap(cell_width, PAGE_HEIGHT)[1] for paragraph in paragraphs)
        self.reserve_height(height + 2)
        for index, paragraph in enumerate(paragraphs):
            x = self.x + indent + index * cell_width
            paragraph.drawOn(self.canvas, x, self.y + height - paragraph.height)

    def add_lines(self, *lines: str, indent: float = 0) -> None:
        for line in lines:
            self.add_row(line, indent=indent)

    def add_heading(self, text: str) -> None:
        self.reserve_height(14)
        self.add_row(f"<b>{text}</b>")

    def add_options(
        self, options: Sequence[str], labels: str = "(a) (b) (c) (d)", row_length: int = 2
    ) -> None:
        cells = [f"{label} {text}" for label, text in zip(labels.split(), options, strict=False)]
        for start in range(0, len(cells), row_length):
            self.add_row(*cells[start : start + row_length], indent=OPTION_INDENT)
        self.reserve_height(6)

    def add_question(self, stem: str, options: Sequence[str] = ()) -> None:
        self.add_row(stem)
        self.add_options(options)

    def add_picture(self, picture: Image.Image, width: float = 160) -> None:
        height = width * picture.height / picture.width
        self.reserve_height(height + 8)
        self.canvas.drawImage(ImageReader(picture), self.x + 30, self.y + 4, width, height)

    def build_pdf(self) -> bytes:
        self.finish_page()
        self.canvas.save()
        return self.output.getvalue()
