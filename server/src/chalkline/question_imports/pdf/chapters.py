"""Separates the questions from the key and solutions after them. A book repeats that pair."""

import re
from collections.abc import Iterator, Sequence
from itertools import pairwise
from typing import NamedTuple

from chalkline.question_imports.parsing.answers import KeyEntry
from chalkline.question_imports.pdf import key_tables, markers
from chalkline.question_imports.pdf.geometry import Line
from chalkline.question_imports.pdf.numbering import (
    USUAL_PATTERNS,
    NumberedItem,
    list_numbered_items,
)
from chalkline.question_imports.pdf.printed_answers import read_solution, split_leading_answer
from chalkline.question_imports.pdf.text import remove_prefix

ANSWERS_HEADING_PATTERN = re.compile(
    r"([\w&:–-]+ ){0,4}"
    r"(answer ?(keys?|sheet)|answers|solutions|explanations|hints|^keys?)"
    r"( ?(and|&|with|to|for|[:(–-]).{0,40})?\W*",
    re.IGNORECASE,
)


class Chapter(NamedTuple):
    question_lines: Sequence[Line]
    answer_lines: Sequence[Line]


def is_answers_heading(line: Line) -> bool:
    text = line.text
    is_title = text[0].isupper() and not text.endswith((".", "?"))
    is_prominent = line.words[0].is_bold or text.isupper() or len(line.words) <= 3
    return is_title and is_prominent and bool(ANSWERS_HEADING_PATTERN.fullmatch(text))


def starts_with_answer(item: NumberedItem) -> bool:
    text = item.lines[0].text[item.match.end() :].strip()
    return bool(markers.ANSWER_PATTERN.match(text) or split_leading_answer(text)[0])


def find_answers_start(lines: Sequence[Line], items: Sequence[NumberedItem], start: int) -> int:
    """Return the index of the first line of a key or of solutions, after the line at `start`."""
    # Without a heading, solutions show as numbering that restarts with an answer on each item.
    unheaded_starts = {
        item.line_index
        for index, item in enumerate(items[:-2])
        if index > 0
        and item.number == 1
        and items[index - 1].has_options
        and all(
            starts_with_answer(other) and not other.has_options
            for other in items[index : index + 5]
        )
    }
    for index in range(start + 1, len(lines)):
        line = lines[index]
        if index in unheaded_starts or is_answers_heading(line) or key_tables.is_key_row(line.text):
            return index
    return len(lines)


def find_next_question(items: Sequence[NumberedItem], start: int) -> NumberedItem | None:
    """Return the first question of the next chapter, after the line at `start`."""
    later_items = [item for item in items if item.line_index > start]
    for index, pair in enumerate(pairwise(later_items)):
        if all(item.has_options and not starts_with_answer(item) for item in pair):
            # The chapter may open with questions that have no options.
            while (
                index > 0
                and later_items[index - 1].number == later_items[index].number - 1
                and not starts_with_answer(later_items[index - 1])
            ):
                index -= 1
            return later_items[index]
    return None


def find_chapter_start(lines: Sequence[Line], answers_start: int, question_index: int) -> int:
    """Include the headings above the question at `question_index` that are on its page."""
    index = question_index
    while index - 1 > answers_start:
        line = lines[index - 1]
        is_same_page = line.region.page_index == lines[question_index].region.page_index
        if not is_same_page or line.text[0].isdigit() or markers.starts_with_marker(line.text):
            break
        index -= 1
    return index


def split_chapters(lines: Sequence[Line]) -> Iterator[Chapter]:
    items = list_numbered_items(lines, USUAL_PATTERNS)
    # A heading such as "Answer key" on the cover precedes every question, and starts nothing.
    first_index = next(
        (index for index, line in enumerate(lines) if markers.starts_with_marker(line.text)), 0
    )
    start = 0
    while True:
        answers_start = find_answers_start(lines, items, first_index)
        question = find_next_question(items, answers_start)
        if question is None:
            yield Chapter(lines[start:answers_start], lines[answers_start:])
            return
        end = find_chapter_start(lines, answers_start, question.line_index)
        yield Chapter(lines[start:answers_start], lines[answers_start:end])
        start, first_index = end, question.line_index


def read_key_table(lines: Sequence[Line]) -> tuple[list[KeyEntry], list[Line]]:
    """Return the entries of the key tables in `lines`, and the remaining lines."""
    entries: list[KeyEntry] = []
    other_lines = []
    # Rows of figures inside a worked solution resemble entries, so a solution ends the table.
    is_in_table = True
    index = 0
    while index < len(lines):
        line = lines[index]
        index += 1
        is_in_table = is_in_table or is_answers_heading(line) or key_tables.is_key_row(line.text)
        if is_in_table and key_tables.parse_number_row(line.text) and index < len(lines):
            entries += key_tables.parse_row_pair(line.text, lines[index].text)
            index += 1
            continue
        row = key_tables.parse_pair_row(line.text) if is_in_table else []
        is_numbered = bool(markers.match_question_number(line.text))
        # One entry on a line may have its solution below it, unless it ends a wider table.
        if len(row) > 1 or (row and (not is_numbered or follows_entry(row[0], entries))):
            entries += row
        else:
            other_lines.append(line)
            is_in_table = is_in_table and not is_numbered
    return entries, other_lines


def follows_entry(entry: KeyEntry, entries: Sequence[KeyEntry]) -> bool:
    return any(other.number == entry.number - 1 for other in entries)


def read_solutions(lines: Sequence[Line]) -> list[KeyEntry]:
    items = list_numbered_items(lines, USUAL_PATTERNS) or [
        item
        for item in list_numbered_items(lines, [markers.BARE_NUMBER_PATTERN])
        if starts_with_answer(item)
    ]
    starts = items[:1]
    for item in items[1:]:
        step = item.number - starts[-1].number
        if step == 1 or (item.is_aligned_with(starts[-1]) and (step > 0 or item.number == 1)):
            starts.append(item)

    entries = []
    boundaries = pairwise([*(item.line_index for item in starts), len(lines)])
    for item, (start, end) in zip(starts, boundaries, strict=True):
        solution_lines = remove_prefix(lines[start:end], item.match.end())
        entries.append(KeyEntry(item.number, *read_solution(solution_lines)))
    return entries
