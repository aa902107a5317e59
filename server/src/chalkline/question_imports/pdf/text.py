"""Joins lines into text, and judges whether that text says what is printed."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from chalkline.question_imports.pdf.geometry import Line, split_at_gaps

LIST_ITEM_PATTERN = re.compile(
    r"[(\[]?([A-Za-z\d]|[ivxIVX]{2,4})[.)\]:]\s|(Statement|Assertion|Reason)\b|[•●▪]"
)
# Legacy Indic fonts yield Latin-1 letters and symbols in the middle of words.
GARBLED_WORD_PATTERN = re.compile(r"[¡-¬¶»¿-ÖØ-ß]|[a-z][A-Z$@{}|~;\]][a-zA-Z]|[a-zA-Z]\$")
MAX_GARBLED_WORD_SHARE = 0.25
MIN_TABLE_GAP_EMS = 2.5


def remove_prefix(lines: Sequence[Line], character_count: int) -> list[Line]:
    """Return `lines` without the first `character_count` characters of the first line's text."""
    first, *others = lines
    words = list(first.words)
    while words and character_count >= len(words[0].text):
        character_count -= len(words.pop(0).text) + 1
    if words and character_count > 0:
        word = words[0]
        # Digits are about half a font size wide, and the punctuation after them a quarter.
        left = min(word.box.left + (character_count - 0.5) * 0.5 * word.size, word.box.right)
        words[0] = replace(word, text=word.text[character_count:], box=word.box._replace(left=left))
    return [Line(first.region, words), *others] if words else others


def is_wrapped(line: Line, next_line: Line, max_width: float) -> bool:
    """True if `next_line` continues the paragraph of `line`."""
    if LIST_ITEM_PATTERN.match(next_line.text):
        return False
    free_width = line.region.text_box.right - line.box.right
    is_full = free_width < next_line.words[0].box.width + 3 * line.size
    # Text beside a figure, or in a grid of options, wraps before the column's edge.
    is_long = line.box.width > 0.55 * max_width and line.text[-1] not in ":;{})"
    return is_full or (is_long and next_line.text[0].islower())


def join_lines(lines: Sequence[Line]) -> str:
    text = lines[0].text if lines else ""
    max_width = max((line.box.width for line in lines), default=0)
    for line, next_line in pairwise(lines):
        if not is_wrapped(line, next_line, max_width):
            text += "\n"
        elif not re.search("[a-z]-$", line.text):
            text += " "
        text += next_line.text
    return text


def has_table_gap(line: Line) -> bool:
    words = line.words[1:] if LIST_ITEM_PATTERN.match(line.text) else line.words
    segment_count = len(split_at_gaps(words, MIN_TABLE_GAP_EMS))
    # A justified line in a narrow column stretches every space.
    is_justified = segment_count == len(words) and line.region.text_box.right - line.box.right < 6
    return segment_count > 1 and not is_justified


def has_indented_code(lines: Sequence[Line]) -> bool:
    code_lines = [line for line in lines if all(word.is_monospaced for word in line.words)]
    return len({round(line.box.left) for line in code_lines}) > 1


def is_text_trusted(lines: Sequence[Line]) -> bool:
    words = [word for line in lines for word in line.words]
    garbled_count = sum(
        bool(GARBLED_WORD_PATTERN.search(word.text)) for word in words if "\\(" not in word.text
    )
    return (
        all(word.is_trusted and not word.is_stacked for word in words)
        and garbled_count <= max(1, MAX_GARBLED_WORD_SHARE * len(words))
        and not any(map(has_table_gap, lines))
        and not has_indented_code(lines)
    )
