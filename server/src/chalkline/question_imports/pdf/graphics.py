"""Drops a page's decoration, and assigns its other graphics to the lines beside or above them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from chalkline.question_imports.parsing.labels import LABEL_PATTERN
from chalkline.question_imports.pdf.geometry import (
    Area,
    Box,
    GraphicKind,
    Line,
    Region,
    Word,
    cluster_boxes,
)
from chalkline.question_imports.pdf.markers import ANSWER_PATTERN, match_question_number

MAX_SEPARATOR_THICKNESS = 6
MAX_LABEL_FRAME_EMS = 3.5


def is_separator(box: Box, region: Region) -> bool:
    is_horizontal = box.height < MAX_SEPARATOR_THICKNESS and box.width > 0.45 * region.box.width
    return is_horizontal or (box.width < MAX_SEPARATOR_THICKNESS and box.height > 60)


def is_frame(box: Box, lines: Sequence[Line]) -> bool:
    """True for a border or background around a question's number, its answer or an option label."""
    for line in lines:
        if not box.top <= line.box.center_y <= box.bottom:
            continue
        first_word = line.words[0]
        is_numbered = match_question_number(line.text) and line.indent < 20
        if box.contains_center(first_word.box) and (is_numbered or ANSWER_PATTERN.match(line.text)):
            return True
        if box.height < MAX_LABEL_FRAME_EMS * line.size and any(
            LABEL_PATTERN.fullmatch(word.text)
            and box.contains_center(word.box)
            and word.box.left - box.left < 2 * word.size
            and box.height > word.size
            for word in line.words
        ):
            return True
    return False


def list_content_boxes(region: Region, lines: Sequence[Line]) -> list[Box]:
    def is_content(box: Box) -> bool:
        is_background = box.width > 0.85 * region.box.width and box.height > 500
        return not (is_background or is_separator(box, region) or is_frame(box, lines))

    rules = [box for box, kind in region.graphics if kind is GraphicKind.RULE]
    pictures = [
        box for box, kind in region.graphics if kind in (GraphicKind.DRAWING, GraphicKind.IMAGE)
    ]
    # Touching rules are judged together, as the table or the frame that they form.
    grids = cluster_boxes([box for box in rules if box.height < 500 or is_content(box)], 1)
    boxes = cluster_boxes(filter(is_content, [*grids, *pictures]), 2)
    return [box for box in boxes if max(box.width, box.height) > 2.5]


def find_anchor_line(box: Box, lines: Sequence[Line]) -> Line | None:
    """Return the last line that starts above the upper part of `box`."""
    limit = min(box.center_y, box.top + 25) + 3
    return next((line for line in reversed(lines) if line.box.top <= limit), None)


class GraphicIndex:
    """Looks up the graphics that belong with some lines, even after those lines were split."""

    def __init__(self, lines_by_region: dict[Region, list[Line]]) -> None:
        self.areas_by_word: dict[Word, list[Area]] = defaultdict(list)
        previous_line = None
        for region, lines in lines_by_region.items():
            for box in list_content_boxes(region, lines):
                # A figure at the top of a column continues the previous column.
                if line := find_anchor_line(box, lines) or previous_line:
                    for word in line.words:
                        self.areas_by_word[word].append(Area(region, box))
            previous_line = lines[-1] if lines else previous_line

    def find_areas(self, words: Iterable[Word]) -> list[Area]:
        areas = (area for word in words for area in self.areas_by_word.get(word, ()))
        return list(dict.fromkeys(areas))
