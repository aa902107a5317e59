"""Finds the passage, table or directions that several questions share."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from chalkline.question_imports.pdf.geometry import Line

OPENING_PATTERN = re.compile(
    r"\W*(?=[A-Z])(?i:directions?|passage|paragraph|comprehension|case study|common data|linked"
    r"|read|study|use|refer|consider|based on|answer|the following|for q|questions?|Q[\s.]*\d)"
)
TITLE_PATTERN = re.compile(
    r"(passage|paragraph|comprehension|case study)[\s:–#-]*(\d+|[ivx]+|\W?[a-z]\W?)?\W*",
    re.IGNORECASE,
)
UNNUMBERED_PATTERN = re.compile(
    r"\b(passage|paragraph|poem|extract|information|data|table|chart|graph|figure|diagram)\b.*"
    r"(answer the (\w+ ){0,2}questions|questions (that follow|(given )?below))",
    re.IGNORECASE,
)
RANGE_PATTERN = re.compile(
    r"(?:\bQ(?:s|ue\w*)?|\bitems?|directions?)[\s.:(]*(?:(?:nos?|numbers?)[\s.:]*)?(?P<first>\d{1,3})"
    r"(?:\s*(?:[-–—,&]|to|and)\s*(?:Q[\s.]*)?(?P<last>\d{1,3}))+",
    re.IGNORECASE,
)
MARKING_PATTERN = re.compile(r"\bcarry\b|\bmarks? each\b", re.IGNORECASE)
MAX_UNNUMBERED_QUESTION_COUNT = 10


class Passage(NamedTuple):
    lines: Sequence[Line]
    numbers: range
    has_stated_range: bool


def get_opening_text(lines: Sequence[Line], index: int) -> str:
    return " ".join(line.text for line in lines[index : index + 4])


def starts_passage(lines: Sequence[Line], index: int) -> bool:
    if not OPENING_PATTERN.match(lines[index].text):
        return False
    text = get_opening_text(lines, index)
    return not MARKING_PATTERN.search(text) and bool(
        TITLE_PATTERN.fullmatch(lines[index].text)
        or RANGE_PATTERN.search(text)
        or UNNUMBERED_PATTERN.search(text)
    )


def find_passage(preamble: Sequence[Line], next_number: int) -> Passage | None:
    """Return the passage among the lines that precede the question numbered `next_number`."""
    for index in range(len(preamble)):
        if not starts_passage(preamble, index):
            continue
        match = RANGE_PATTERN.search(get_opening_text(preamble, index))
        if not match:
            numbers = range(next_number, next_number + MAX_UNNUMBERED_QUESTION_COUNT)
            return Passage(preamble[index:], numbers, has_stated_range=False)
        numbers = range(int(match["first"]), int(match["last"]) + 1)
        if next_number in numbers:
            return Passage(preamble[index:], numbers, has_stated_range=True)
    return None
