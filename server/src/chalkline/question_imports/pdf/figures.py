"""Separates a question's figures, with their captions, from its text."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace

from chalkline.question_imports.pdf.geometry import (
    Area,
    Box,
    Line,
    Word,
    cluster_boxes,
    join_words,
    merge_boxes,
    split_at_gaps,
)
from chalkline.question_imports.pdf.options import OptionBlock

MIN_FIGURE_SIDE = 18
MAX_CAPTION_DISTANCE = 10
MAX_CAPTION_LENGTH = 16
SENTENCE_PATTERN = re.compile(r"\b(is|are|the|to)\b")
BLANK = "______"


@dataclass
class Content:
    lines: list[Line]
    figures: list[Area]
    # True if something is drawn within the text, such as a root sign or a fraction bar.
    has_inline_graphics: bool


def merge_areas(areas: Sequence[Area]) -> list[Area]:
    """Return one area for each region."""
    regions = dict.fromkeys(area.region for area in areas)
    return [
        Area(region, merge_boxes(area.box for area in areas if area.region is region))
        for region in regions
    ]


def absorb_captions(
    figure: Area, lines: Sequence[Line], labels: Collection[Word]
) -> tuple[Area, set[Word]]:
    """Grow `figure` over the words inside it and the short texts around it."""
    segments = []
    for line in lines:
        if line.region is figure.region:
            # The text after an option label is the option's own.
            end = next((index for index, word in enumerate(line.words) if word in labels), None)
            segments += [(part, True) for part in split_at_gaps(line.words[:end], 1.2)]
            if end is not None:
                segments += [(part, False) for part in split_at_gaps(line.words[end:], 1.2)]

    box = figure.box
    captions: set[Word] = set()
    # The second pass finds an axis title beyond the axis's numbers.
    for _ in range(2):
        surroundings = box.add_margin(MAX_CAPTION_DISTANCE)
        for words, may_be_outside in segments:
            text, text_box = join_words(words), merge_boxes(word.box for word in words)
            is_inside = figure.box.add_margin(4).clip_to_box(text_box) == text_box
            ends_paragraph = (
                text_box.left <= lines[0].box.left + 2 and text_box.top < figure.box.top
            )
            is_caption = may_be_outside and len(text) <= MAX_CAPTION_LENGTH and not ends_paragraph
            if words[0] not in labels and (
                is_inside or (is_caption and surroundings.intersects_box(text_box))
            ):
                captions.update(words)
                box = merge_boxes([box, text_box])
    return Area(figure.region, box), captions


def is_underline(box: Box, line: Line) -> bool:
    offset_ems = (box.center_y - line.words[0].baseline) / line.size
    return box.height < 2.5 and box.width > 0.5 * line.size and -0.1 < offset_ems < 0.27


def insert_blank(line: Line, box: Box) -> Line:
    """An underline with no word above it is a blank to fill in."""
    if any(word.box.left < box.right - 2 and box.left + 2 < word.box.right for word in line.words):
        return line
    blank = replace(line.words[0], text=BLANK, box=box)
    return Line(line.region, sorted([*line.words, blank], key=lambda word: word.box.left))


def separate_figures(
    lines: Sequence[Line], graphics: Sequence[Area], labels: Collection[Word] = ()
) -> Content:
    figures = []
    captions: set[Word] = set()
    for region in dict.fromkeys(area.region for area in graphics):
        boxes = [area.box for area in graphics if area.region is region]
        for box in cluster_boxes(boxes, 5):
            if min(box.width, box.height) >= MIN_FIGURE_SIDE:
                figure, words = absorb_captions(Area(region, box), lines, labels)
                figures.append(figure)
                captions |= words

    text_lines = [
        Line(line.region, words_left)
        for line in lines
        if (words_left := [word for word in line.words if word not in captions])
    ]
    # A figure that took in a sentence is probably an equation drawn as outlines.
    has_inline_graphics = any(
        SENTENCE_PATTERN.search(join_words(word for word in line.words if word in captions))
        for line in lines
    )
    for region, box in graphics:
        if any(figure.region is region and figure.box.contains_center(box) for figure in figures):
            continue
        for index, line in enumerate(text_lines):
            if line.region is region and is_underline(box, line):
                text_lines[index] = insert_blank(line, box)
                break
        else:
            has_inline_graphics = True
    return Content(text_lines, figures, has_inline_graphics)


def find_figure_option(figure: Area, options: Sequence[OptionBlock]) -> OptionBlock | None:
    """Return the option whose label is nearest to the left of `figure`, or just above it."""
    box = figure.box

    def get_distance(option: OptionBlock) -> float:
        label = option.label_word.box
        return abs(box.left - label.right) + 3 * max(box.top - label.bottom, 0)

    candidates = [
        option
        for option in options
        if option.label_line.region is figure.region
        and option.label_word.box.left < box.left + 10
        and box.top - 40 < option.label_word.box.center_y < box.bottom + 3
    ]
    beside_count = len(
        {item.label_line for item in candidates if item.label_word.box.top > box.top}
    )
    # A figure beside several rows of options belongs to the stem.
    return min(candidates, key=get_distance) if candidates and beside_count < 2 else None


def assign_figures(figures: Sequence[Area], options: Sequence[OptionBlock]) -> list[Area]:
    """Fill the `figures` of each option, and return the figures of the stem."""
    owners = [find_figure_option(figure, options) for figure in figures]
    distinct_owners = set(filter(None, owners))
    if len(distinct_owners) == 1 and all(option.lines for option in options):
        return merge_areas(figures)
    for option in distinct_owners:
        own_figures = [item for item, owner in zip(figures, owners, strict=True) if owner is option]
        option.figures = merge_areas(own_figures)
    return merge_areas([item for item, owner in zip(figures, owners, strict=True) if not owner])


def interrupts_text(figure: Area, lines: Sequence[Line]) -> bool:
    """True if `figure` covers words of `lines`, or is part of a sentence."""
    box = figure.box
    for line in lines:
        if line.region is figure.region and box.top < line.box.center_y < box.bottom:
            is_line_high = box.height < 3.5 * line.size
            is_between_words = line.box.left < box.center_x < line.box.right
            if (
                is_line_high
                or is_between_words
                or any(box.contains_center(word.box) for word in line.words)
            ):
                return True
    return False
