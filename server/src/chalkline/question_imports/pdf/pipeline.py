"""Runs the steps that turn a PDF paper into questions. Call it through sandbox.py."""

from collections import deque
from collections.abc import Callable, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import pypdfium2.raw as pdfium
from PIL import Image
from pypdfium2 import PdfDocument, PdfiumError

from chalkline.core.errors import InvalidInputError
from chalkline.images.encoding import encode_image
from chalkline.question_imports.parsing.results import (
    MAX_QUESTION_COUNT,
    ImageFile,
    ParsedFile,
    ParsedQuestion,
)
from chalkline.question_imports.pdf import assembly, chapters, plausibility
from chalkline.question_imports.pdf.assembly import CropPlan
from chalkline.question_imports.pdf.blocks import split_blocks
from chalkline.question_imports.pdf.boilerplate import remove_boilerplate
from chalkline.question_imports.pdf.columns import split_columns
from chalkline.question_imports.pdf.crops import PageRenderer, encode_text_picture, remove_color
from chalkline.question_imports.pdf.geometry import Box, GraphicKind, Region
from chalkline.question_imports.pdf.graphic_extraction import extract_graphics
from chalkline.question_imports.pdf.graphics import GraphicIndex
from chalkline.question_imports.pdf.lines import build_lines
from chalkline.question_imports.pdf.printed_answers import apply_key
from chalkline.question_imports.pdf.scripts import attach_scripts
from chalkline.question_imports.pdf.text_extraction import extract_words

MAX_PAGE_COUNT = 300
# A scanner app may stamp a few words on each page.
MAX_SCAN_WORD_COUNT = 12
ENCODER_THREAD_COUNT = 2

PlannedQuestion = tuple[ParsedQuestion, CropPlan]
ProgressCallback = Callable[[float], None]


def read_page(document: PdfDocument, page_index: int) -> Region:
    page = document[page_index]
    box = Box(0, 0, *page.get_size())
    words = [word for word in extract_words(page) if box.contains_center(word.box)]
    region = Region(page_index, box, attach_scripts(words), extract_graphics(page))
    page.close()
    return region


def is_scanned(page: Region) -> bool:
    images = [box for box, kind in page.graphics if kind is GraphicKind.IMAGE]
    is_covered = (
        sum(box.width * box.height for box in images) > 0.3 * page.box.width * page.box.height
    )
    # Text that was converted to outlines is as unreadable as a scan.
    return len(page.words) <= MAX_SCAN_WORD_COUNT and (is_covered or len(page.graphics) > 300)


def find_questions(pages: Sequence[Region]) -> list[PlannedQuestion]:
    regions = split_columns(remove_boilerplate(pages))
    lines_by_region = {region: build_lines(region) for region in regions}
    graphic_index = GraphicIndex(lines_by_region)
    lines = [line for region_lines in lines_by_region.values() for line in region_lines]

    results: list[PlannedQuestion] = []
    for chapter in chapters.split_chapters(lines):
        planned = list(
            assembly.build_questions(split_blocks(chapter.question_lines), graphic_index)
        )
        questions = [question for question, _ in planned]
        table_entries, solution_lines = chapters.read_key_table(chapter.answer_lines)
        apply_key(questions, table_entries)
        apply_key(questions, chapters.read_solutions(solution_lines))
        plausibility.flag_unusual_option_counts(questions)
        plausibility.flag_uncertain_numeric_answers(questions)
        results += planned
    return results


def save_pictures(
    question: ParsedQuestion, pictures: Sequence[Image.Image | None], output_directory: Path
) -> None:
    """`pictures` holds the printed crop, the stem's figure, and then each option's figure."""
    encode_picture = encode_image if any(pictures[1:]) else encode_text_picture

    def save_picture(picture: Image.Image) -> ImageFile:
        encoded, name = encode_picture(picture), f"{uuid4().hex}.webp"
        (output_directory / name).write_bytes(encoded.data)
        return ImageFile(name, encoded.width, encoded.height)

    files = [save_picture(picture) if picture else None for picture in pictures]
    question.printed_image, question.figure, *option_files = files
    for option, file in zip(question.options, option_files, strict=True):
        option.figure = file


def render_crops(
    document: PdfDocument,
    planned: Sequence[PlannedQuestion],
    output_directory: Path,
    report_progress: ProgressCallback,
) -> None:
    # PDFium is not thread-safe, so only the encoding runs in other threads.
    renderer = PageRenderer(document)
    pending: deque[Future[None]] = deque()
    with ThreadPoolExecutor(ENCODER_THREAD_COUNT) as executor:
        for index, (question, plan) in enumerate(planned):
            pictures = [
                renderer.render_areas(areas, plan.masks) if areas else None
                for areas in (plan.printed, plan.figure, *plan.option_figures)
            ]
            if plan.removes_color and pictures[0]:
                pictures[0] = remove_color(pictures[0])
            pending.append(executor.submit(save_pictures, question, pictures, output_directory))
            # Waiting bounds the memory that unencoded pictures take.
            if len(pending) > 2 * ENCODER_THREAD_COUNT:
                pending.popleft().result()
            report_progress(index / len(planned))
        for future in pending:
            future.result()


def parse_document(
    document: PdfDocument, output_directory: Path, report_progress: ProgressCallback
) -> ParsedFile:
    page_count = len(document)
    if page_count > MAX_PAGE_COUNT:
        raise InvalidInputError("pdf_too_many_pages", f"file is too long: page_count={page_count}")
    pages = []
    for page_index in range(page_count):
        pages.append(read_page(document, page_index))
        report_progress(0.5 * page_index / page_count)

    scanned_page_numbers = [page.page_index + 1 for page in pages if is_scanned(page)]
    planned = find_questions([page for page in pages if not is_scanned(page)])
    if not planned:
        is_scan = 2 * len(scanned_page_numbers) >= page_count
        code = "pdf_without_text" if is_scan else "pdf_without_questions"
        raise InvalidInputError(code, f"file has no numbered questions: page_count={page_count}")
    if len(planned) > MAX_QUESTION_COUNT:
        raise InvalidInputError(
            "too_many_question_rows", f"file has too many questions: count={len(planned)}"
        )
    render_crops(
        document, planned, output_directory, lambda ratio: report_progress(0.5 + ratio / 2)
    )
    return ParsedFile([question for question, _ in planned], scanned_page_numbers)


def parse_pdf(path: Path, output_directory: Path, report_progress: ProgressCallback) -> ParsedFile:
    """Parse the paper at `path`, and write its crops and figures to `output_directory`."""
    try:
        with PdfDocument(path) as document:
            return parse_document(document, output_directory, report_progress)
    except PdfiumError as error:
        is_locked = error.err_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY)
        code = "pdf_password_protected" if is_locked else "pdf_damaged"
        raise InvalidInputError(code, f"file cannot be opened: {error}") from error
