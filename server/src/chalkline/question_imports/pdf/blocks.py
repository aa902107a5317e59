"""Divides the lines from one question number to the next into body, solution and trailer."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from chalkline.question_imports.pdf.geometry import Area, Line, Word, join_words, merge_boxes
from chalkline.question_imports.pdf.markers import (
    ANSWER_PATTERN,
    SOLUTION_PATTERN,
    starts_with_marker,
)
from chalkline.question_imports.pdf.numbering import NumberedItem, find_question_starts
from chalkline.question_imports.pdf.options import find_options
from chalkline.question_imports.pdf.passages import starts_passage
from chalkline.question_imports.pdf.printed_answers import split_leading_answer
from chalkline.question_imports.pdf.text import remove_prefix

SECTION_HEADING_PATTERN = re.compile(
    r"\W*(?=[A-Z])(?i:(section|part|module|unit|chapter|exercise|topic)\b[\s:–-]*(\d+|[ivx]+|[a-e])\b"
    r"(?! [a-z])|space for rough|end of (the )?(question|paper|test|section)"
    r"|Q[\s.]*\d+\s?([-–]|to)\s?Q[\s.]*\d+)"
)
MAX_HEADING_WORD_COUNT = 8


@dataclass
class QuestionBlock:
    number: int
    number_word: Word
    number_area: Area
    # Headings, instructions and passages between the previous question and this one.
    preamble: Sequence[Line]
    # The stem and the options, without the number.
    body: Sequence[Line]
    solution: Sequence[Line]


def get_gap(line: Line, next_line: Line) -> float:
    return next_line.box.top - line.box.bottom if line.region is next_line.region else float("inf")


def is_heading(lines: Sequence[Line], index: int) -> bool:
    line = lines[index]
    if SECTION_HEADING_PATTERN.match(line.text) or starts_passage(lines, index):
        return True
    is_prominent = (
        all(word.is_bold for word in line.words) or line.size > 1.15 * line.region.body_size
    )
    return (
        is_prominent
        and len(line.words) <= MAX_HEADING_WORD_COUNT
        and bool(re.fullmatch(r"\(?[A-Z][A-Za-z]{2}[\w\s&,:()–-]+", line.text))
        and get_gap(lines[index - 1], line) > 0.6 * line.size
        # Inside a question, a bold line such as a table's title has ordinary text after it.
        and (len(lines) - index <= 2 or is_heading(lines, index + 1))
    )


def find_heading(lines: Sequence[Line], start: int) -> int:
    indexes = range(max(start, 1), len(lines))
    return next((index for index in indexes if is_heading(lines, index)), len(lines))


def split_trailing_answer(line: Line) -> list[Line]:
    """Move "Ans: (b)" at the end of a line to a line of its own."""
    for index, word in enumerate(line.words):
        if index > 0 and word.text.lstrip("([")[:3] in ("Ans", "ANS"):
            text = join_words(line.words[index:])
            match = ANSWER_PATTERN.match(text)
            if match and split_leading_answer(text[match.end() :])[0]:
                return [
                    Line(line.region, line.words[:index]),
                    Line(line.region, line.words[index:]),
                ]
    return [line]


def find_solution_start(lines: Sequence[Line]) -> int:
    for index, line in enumerate(lines):
        match = ANSWER_PATTERN.match(line.text) or SOLUTION_PATTERN.match(line.text)
        if not match:
            continue
        # "The correct option is:" and "Hint:" may also come before the options.
        is_prompt = not split_leading_answer(line.text[match.end() :])[
            0
        ] and not line.text.startswith("Sol")
        if not is_prompt or len(find_options(lines[index:])) < 3:
            return index
        if not line.text.startswith("The") and find_options(lines[:index]):
            return index
    return len(lines)


def find_body_end(lines: Sequence[Line]) -> int:
    """Return the index of the first line that is no longer part of the stem or the options."""
    section_end = next(
        (
            index
            for index in range(1, len(lines))
            if SECTION_HEADING_PATTERN.match(lines[index].text) and is_heading_style(lines, index)
        ),
        len(lines),
    )
    options = find_options(lines[:section_end])
    if not options:
        return min(find_heading(lines, 1), section_end)
    last_index = max(lines.index(option.label_line) for option in options)
    label_indent = min(option.label_line.indent for option in options)
    end = find_heading(lines, last_index + 1)
    for index in range(last_index + 1, end):
        line = lines[index]
        is_detached = get_gap(lines[index - 1], line) > line.size
        if is_detached and line.indent < label_indent + 3 and not line.text[0].islower():
            return index
    return end


def is_heading_style(lines: Sequence[Line], index: int) -> bool:
    first_word = lines[index].words[0]
    is_detached = get_gap(lines[index - 1], lines[index]) > first_word.size
    return first_word.is_bold or first_word.text.isupper() or is_detached


def find_first_line(lines: Sequence[Line], start: int) -> int:
    """A matrix or a fraction in the first line of a question begins above the question's number."""
    index = start
    while index >= 2:
        line = lines[index - 1]
        gap = get_gap(line, lines[index])
        is_attached = gap < min(0.3 * line.size, get_gap(lines[index - 2], line) - 1)
        if (
            not is_attached
            or line.indent < lines[start].indent + 25
            or starts_with_marker(line.text)
        ):
            break
        index -= 1
    return index


def get_number_area(item: NumberedItem) -> Area:
    line = item.lines[0]
    remaining_words = [
        word for rest in remove_prefix([line], item.match.end()) for word in rest.words
    ]
    box = merge_boxes(word.box for word in line.words if word not in remaining_words)
    right = min([box.right, *(word.box.left - 1 for word in remaining_words)])
    return Area(line.region, box._replace(right=max(right, box.left)))


def split_blocks(lines: Sequence[Line]) -> list[QuestionBlock]:
    items = find_question_starts(lines)
    boundaries = [*(find_first_line(lines, item.line_index) for item in items), len(lines)]
    preamble = lines[: boundaries[0]]
    blocks = []
    for item, (start, end) in zip(items, pairwise(boundaries), strict=True):
        numbered_lines = remove_prefix(lines[item.line_index : end], item.match.end())
        own_lines = [
            part
            for line in [*lines[start : item.line_index], *numbered_lines]
            for part in ([line] if ANSWER_PATTERN.match(line.text) else split_trailing_answer(line))
        ]
        solution_start = find_solution_start(own_lines)
        if solution_start < len(own_lines):
            body_end, block_end = solution_start, find_heading(own_lines, solution_start + 1)
        else:
            body_end = block_end = find_body_end(own_lines)
        body, solution = own_lines[:body_end], own_lines[body_end:block_end]
        blocks.append(
            QuestionBlock(
                item.number, item.lines[0].words[0], get_number_area(item), preamble, body, solution
            )
        )
        preamble = own_lines[block_end:]
    return blocks
