"""Groups words into rows by baseline, and rows into lines of text."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import replace

from chalkline.question_imports.pdf.geometry import Line, Region, Word, join_words, merge_boxes
from chalkline.question_imports.pdf.markers import BULLET_PATTERN, starts_with_marker

BASELINE_TOLERANCE_EMS = 0.25
# Rows closer than this cannot be consecutive lines, so one is part of the other.
MAX_STACK_DISTANCE_EMS = 0.9
MARGIN_MARKS_PATTERN = re.compile(r"\[?\d\]?")

Row = list[Word]


def join_fragments(words: Iterable[Word]) -> Row:
    """Join the pieces of a word that were drawn separately, such as a base and its script."""
    row: Row = []
    for word in sorted(words, key=lambda word: word.box.left):
        last = row[-1] if row else None
        if last and last.text == word.text and word.box.left - last.box.left < 0.1 * word.size:
            # Some programs imitate bold type by drawing the text twice.
            continue
        if last and not word.follows_space and word.box.left - last.box.right < 0.15 * word.size:
            row[-1] = replace(
                last,
                text=last.text + word.text,
                box=merge_boxes([last.box, word.box]),
                is_trusted=last.is_trusted and word.is_trusted,
            )
        else:
            row.append(word)
    return row


def group_rows(words: Iterable[Word]) -> list[Row]:
    """Return the rows from top to bottom, each from left to right."""
    rows: list[Row] = []
    for word in sorted(words, key=lambda word: word.baseline):
        tolerance = BASELINE_TOLERANCE_EMS * min(word.size, 14)
        if rows and word.baseline - rows[-1][len(rows[-1]) // 2].baseline <= tolerance:
            rows[-1].append(word)
        else:
            rows.append([word])
    return [join_fragments(row) for row in rows]


def merge_stacked_rows(rows: Sequence[Row]) -> list[Row]:
    """Merge numerators, denominators and limits into the nearest main row."""
    main_rows: dict[float, Row] = {}
    has_marker = {row[0]: starts_with_marker(join_words(row)) for row in rows}
    for row in sorted(rows, key=lambda row: (not has_marker[row[0]], row[0].box.left)):
        first = row[0]
        nearest = min(main_rows, key=lambda baseline: abs(baseline - first.baseline), default=None)
        distance_ems = 1.0
        if nearest is not None:
            distance_ems = abs(nearest - first.baseline) / main_rows[nearest][0].size
        if nearest is None or distance_ems > MAX_STACK_DISTANCE_EMS:
            main_rows[first.baseline] = list(row)
        else:
            is_stacked = distance_ems > 0.3 and not has_marker[first]
            main_rows[nearest] += [replace(word, is_stacked=is_stacked) for word in row]
    return [sorted(main_rows[key], key=lambda word: word.box.left) for key in sorted(main_rows)]


def remove_decorations(row: Row, region: Region) -> Row:
    """Remove a bullet before a marker, and the marks printed in the right margin."""
    if BULLET_PATTERN.fullmatch(row[0].text) and starts_with_marker(join_words(row[1:])):
        row = row[1:]
    last = row[-1]
    is_in_margin = last.box.left > max(0.88 * region.box.right, region.text_box.right - 20)
    is_detached = len(row) == 1 or (
        last.box.left - row[-2].box.right > 1.5 * last.size
        and not re.fullmatch(r"[(\[]?\w{1,3}[.)\]]|\d+", row[-2].text)
    )
    is_marks = is_in_margin and is_detached and MARGIN_MARKS_PATTERN.fullmatch(last.text)
    return row[:-1] if is_marks else row


def build_lines(region: Region) -> list[Line]:
    rows = merge_stacked_rows(group_rows(region.words))
    rows = [remove_decorations(row, region) for row in rows]
    return [Line(region, row) for row in rows if row]
