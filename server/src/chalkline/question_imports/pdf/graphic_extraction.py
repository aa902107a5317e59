"""Reads the bounding boxes of a page's images and vector paths."""

import ctypes
from collections.abc import Iterator
from typing import Any

import pypdfium2.raw as pdfium
from pypdfium2 import PdfMatrix, PdfPage

from chalkline.question_imports.pdf.geometry import Box, Graphic, GraphicKind, merge_boxes
from chalkline.question_imports.pdf.text_extraction import get_page_matrix, read_fill_color

MAX_RULE_THICKNESS = 3.2
MAX_CLIP_SEGMENT_COUNT = 40


def read_bounds(page_object: Any, matrix: PdfMatrix) -> Box:
    edges = [ctypes.c_float() for _ in range(4)]
    pdfium.FPDFPageObj_GetBounds(page_object, *edges)
    return Box(*matrix.on_rect(*(edge.value for edge in edges)))


def read_point(segment: Any) -> tuple[float, float]:
    x, y = ctypes.c_float(), ctypes.c_float()
    pdfium.FPDFPathSegment_GetPoint(segment, x, y)
    return x.value, y.value


def read_clip_box(page_object: Any, matrix: PdfMatrix, outer_clip: Box) -> Box:
    """A cropped picture keeps its full bounds, and only its clip path tells what is visible."""
    clip = pdfium.FPDFPageObj_GetClipPath(page_object)
    for path_index in range(pdfium.FPDFClipPath_CountPaths(clip)):
        segment_count = pdfium.FPDFClipPath_CountPathSegments(clip, path_index)
        if 0 < segment_count <= MAX_CLIP_SEGMENT_COUNT:
            segments = (
                pdfium.FPDFClipPath_GetPathSegment(clip, path_index, index)
                for index in range(segment_count)
            )
            points = (matrix.on_point(*read_point(segment)) for segment in segments)
            outer_clip = outer_clip.clip_to_box(merge_boxes(Box(x, y, x, y) for x, y in points))
    return outer_clip


def is_rectangle(path: Any) -> bool:
    segment_count = pdfium.FPDFPath_CountSegments(path)
    if segment_count not in (4, 5):
        return False
    segments = (pdfium.FPDFPath_GetPathSegment(path, index) for index in range(segment_count))
    coordinates = zip(*map(read_point, segments), strict=True)
    return all(len({round(value, 1) for value in values}) == 2 for values in coordinates)


def classify_path(path: Any, box: Box) -> GraphicKind | None:
    """Return None for an invisible path."""
    fill_mode, is_stroked = ctypes.c_int(), ctypes.c_int()
    pdfium.FPDFPath_GetDrawMode(path, fill_mode, is_stroked)
    if not is_stroked.value:
        color = read_fill_color(path)
        if not fill_mode.value or min(color) > 250:
            return None
        if sum(color) > 3 * 205:
            return GraphicKind.SHADING
    if min(box.width, box.height) <= MAX_RULE_THICKNESS or is_rectangle(path):
        return GraphicKind.RULE
    return GraphicKind.DRAWING


def read_graphics(page_object: Any, matrix: PdfMatrix, clip: Box) -> Iterator[Graphic]:
    object_type = pdfium.FPDFPageObj_GetType(page_object)
    if object_type == pdfium.FPDF_PAGEOBJ_TEXT:
        return
    box = read_bounds(page_object, matrix)
    if min(box.width, box.height) > 20:
        clip = read_clip_box(page_object, matrix, clip)
    box = box.clip_to_box(clip)
    if box.width < 0 or box.height < 0:
        return

    if object_type == pdfium.FPDF_PAGEOBJ_FORM:
        raw_matrix = pdfium.FS_MATRIX()
        pdfium.FPDFPageObj_GetMatrix(page_object, raw_matrix)
        form_matrix = PdfMatrix.from_raw(raw_matrix).multiply(matrix)
        for index in range(pdfium.FPDFFormObj_CountObjects(page_object)):
            child = pdfium.FPDFFormObj_GetObject(page_object, index)
            yield from read_graphics(child, form_matrix, clip)
    elif object_type != pdfium.FPDF_PAGEOBJ_PATH:
        yield Graphic(box, GraphicKind.IMAGE)
    elif kind := classify_path(page_object, box):
        yield Graphic(box, kind)


def extract_graphics(page: PdfPage) -> list[Graphic]:
    matrix, page_box = get_page_matrix(page), Box(0, 0, *page.get_size())
    return [
        graphic
        for index in range(pdfium.FPDFPage_CountObjects(page.raw))
        for graphic in read_graphics(pdfium.FPDFPage_GetObject(page.raw, index), matrix, page_box)
    ]
