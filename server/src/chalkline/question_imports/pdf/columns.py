"""Splits pages into regions in reading order.

A grid of options also leaves a vertical gap, so a gap alone is no gutter: a question must start
to its right, on this page or on a page nearby.
"""

import re
from bisect import bisect
from collections.abc import Iterator, Sequence
from itertools import groupby, pairwise

from chalkline.question_imports.pdf.geometry import Box, Region, Word, join_words, split_at_gaps
from chalkline.question_imports.pdf.key_tables import is_table_row
from chalkline.question_imports.pdf.lines import Row, group_rows
from chalkline.question_imports.pdf.markers import BARE_NUMBER_PATTERN, match_question_number

FIRST_LABEL_PATTERN = re.compile(r"[(\[][aA1][)\]].*|[aA][.)]")
MIN_COLUMN_WIDTH_RATIO = 0.2
MAX_GUTTER_SEARCH = 24
MIN_BAND_ROW_COUNT = 3
# The items of a list inside a question are never numbered higher than this.
MAX_LIST_NUMBER = 6


class PageRows:
    def __init__(self, page: Region) -> None:
        self.page = page
        self.rows = group_rows(page.words)
        self.segments = [self.split_row(row) for row in self.rows]

    @staticmethod
    def split_row(row: Row) -> list[Row]:
        return [row] if is_table_row(join_words(row)) else split_at_gaps(row, 0.5)

    def list_crossings(self, x: float) -> list[bool]:
        """Tell for each row whether its text crosses the vertical line at `x`."""
        return [
            any(segment[0].box.left < x < segment[-1].box.right for segment in segments)
            for segments in self.segments
        ]

    def find_gutter(self, column_left: float) -> tuple[float, float]:
        """Return the least crossed x left of `column_left`, and the share of rows that cross it."""
        positions = [column_left - offset for offset in range(2, MAX_GUTTER_SEARCH, 3)]
        x = min(positions, key=lambda position: sum(self.list_crossings(position)))
        return x, sum(self.list_crossings(x)) / max(len(self.rows), 1)


def is_question_start(words: Sequence[Word], first_labels: Sequence[Word]) -> bool:
    box = words[0].box
    text = join_words(word for word in words if word.box.left < box.left + 150)
    match = match_question_number(text)
    if match and int(match["number"]) > MAX_LIST_NUMBER and len(re.findall("[a-z]{3,}", text)) > 1:
        return True
    is_bare_number = words[0].is_bold and BARE_NUMBER_PATTERN.match(text)
    return bool(match or is_bare_number or re.match(r"0\d ", text)) and any(
        -3 < label.box.left - box.left < 50 and 0 < label.box.top - box.top < 250
        for label in first_labels
    )


def find_column_edges(page_rows: PageRows) -> list[float]:
    """Return the x of each question number that is not in the first column."""
    page = page_rows.page
    min_width = MIN_COLUMN_WIDTH_RATIO * page.box.width
    first_labels = [word for word in page.words if FIRST_LABEL_PATTERN.fullmatch(word.text)]
    return sorted(
        segment[0].box.left
        for row, segments in zip(page_rows.rows, page_rows.segments, strict=True)
        for segment in segments
        if page.text_box.left + min_width < segment[0].box.left < page.box.right - min_width
        and is_question_start(row[row.index(segment[0]) :], first_labels)
    )


def choose_gutters(
    page_rows: PageRows, own_edges: Sequence[float], nearby_edges: Sequence[float]
) -> list[float]:
    min_width = MIN_COLUMN_WIDTH_RATIO * page_rows.page.box.width
    gutters: list[float] = []
    for edges, max_crossing_share in ((own_edges, 0.75), (nearby_edges, 0.15)):
        candidates = [page_rows.find_gutter(edge) for edge in sorted(set(map(int, edges)))]
        for x, crossing_share in sorted(candidates, key=lambda candidate: candidate[1]):
            is_distinct = all(abs(x - gutter) > min_width for gutter in gutters)
            if is_distinct and crossing_share <= max_crossing_share:
                gutters.append(x)
    return sorted(gutters)


def split_bands(page_rows: PageRows, gutters: Sequence[float]) -> list[tuple[bool, list[Row]]]:
    """Return runs of rows from top to bottom, each with whether it is set in columns."""
    crossings = zip(*map(page_rows.list_crossings, gutters), strict=True)
    flagged_rows = zip(map(any, crossings), page_rows.rows, strict=True)
    bands: list[tuple[bool, list[Row]]] = []
    for is_crossing, group in groupby(flagged_rows, key=lambda item: item[0]):
        rows = [row for _, row in group]
        has_columns = not is_crossing and len(rows) >= MIN_BAND_ROW_COUNT
        if bands and bands[-1][0] == has_columns:
            bands[-1][1].extend(rows)
        else:
            bands.append((has_columns, rows))
    return bands


def split_page(page_rows: PageRows, gutters: Sequence[float]) -> Iterator[Region]:
    page = page_rows.page
    if not gutters or not page.words:
        yield page
        return
    bands = split_bands(page_rows, gutters)
    tops = [0, *(rows[0][0].box.top - 2 for _, rows in bands[1:]), page.box.bottom]
    for (has_columns, rows), (top, bottom) in zip(bands, pairwise(tops), strict=True):
        inner_edges = gutters if has_columns else []
        regions = [
            Region(page.page_index, Box(left, top, right, bottom))
            for left, right in pairwise([0, *inner_edges, page.box.right])
        ]
        for word in (word for row in rows for word in row):
            regions[bisect(inner_edges, word.box.center_x)].words.append(word)
        for graphic in page.graphics:
            if top <= graphic.box.center_y < bottom:
                regions[bisect(inner_edges, graphic.box.center_x)].graphics.append(graphic)
        yield from regions


def split_columns(pages: Sequence[Region]) -> list[Region]:
    all_page_rows = [PageRows(page) for page in pages]
    edges_by_page = [find_column_edges(page_rows) for page_rows in all_page_rows]
    indexes_with_edges = [index for index, edges in enumerate(edges_by_page) if edges]
    is_multi_column = len(indexes_with_edges) >= 0.2 * len(pages)

    regions: list[Region] = []
    for page_index, page_rows in enumerate(all_page_rows):
        nearest = sorted(indexes_with_edges, key=lambda index: abs(index - page_index))[:4]
        nearby_edges = [
            edge for index in nearest if is_multi_column for edge in edges_by_page[index]
        ]
        gutters = choose_gutters(page_rows, edges_by_page[page_index], nearby_edges)
        regions += split_page(page_rows, gutters)
    return regions
