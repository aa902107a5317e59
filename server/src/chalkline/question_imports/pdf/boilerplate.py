"""Removes what repeats from page to page: headers, footers, logos and watermarks."""

import re
from collections import Counter
from collections.abc import Sequence

from chalkline.question_imports.pdf.geometry import Box, Graphic, Region, join_words
from chalkline.question_imports.pdf.lines import Row, group_rows
from chalkline.question_imports.pdf.markers import starts_with_marker

MARGIN_RATIO = 0.17
MIN_PAGE_SHARE = 0.3
PAGE_NUMBER_PATTERN = re.compile(r"[\W_]*(\d{1,4})[\W_]*")
PAGE_LABEL_PATTERN = re.compile(r"\bpage\W*\d+(\s?(of|/)\s?\d+)?$|\bP\.T\.O\b", re.IGNORECASE)


def get_row_signature(row: Row, page: Region) -> tuple[str, bool]:
    """Return a value that is equal for the same header or footer on different pages."""
    text = join_words(row)
    is_header = row[0].baseline < page.box.center_y
    if match := PAGE_NUMBER_PATTERN.fullmatch(text):
        return f"page offset {int(match[1]) - page.page_index}", is_header
    # Sorting makes the mirrored headers of left and right pages equal.
    return "".join(sorted(re.sub(r"[\d\s]", "", text))), is_header


def get_graphic_signature(graphic: Graphic) -> tuple[int, ...]:
    return tuple(round(edge / 2) for edge in graphic.box)


def is_in_margin(row: Row, page: Region) -> bool:
    text = join_words(row)
    if starts_with_marker(text) and not re.fullmatch(r"[(\[]\d+[)\]]", text):
        return False
    return not MARGIN_RATIO < row[0].baseline / page.box.height < 1 - MARGIN_RATIO


def count_margin_rows(rows: Sequence[Row], page: Region, repeated: set[tuple[str, bool]]) -> int:
    """Count the boilerplate rows at the start of `rows`, which run from a page edge inwards."""
    count = 0
    for index, row in enumerate(rows):
        # One unmatched row, such as a chapter title, may lie outside a repeated row.
        if not is_in_margin(row, page) or index > count + 1:
            break
        if get_row_signature(row, page) in repeated or PAGE_LABEL_PATTERN.search(join_words(row)):
            count = index + 1
    return count


def remove_margins(page: Region, rows: list[Row], repeated: set[tuple[str, bool]]) -> Region:
    start = count_margin_rows(rows, page, repeated)
    end = len(rows) - count_margin_rows(rows[start:][::-1], page, repeated)
    top = rows[start - 1][0].box.bottom + 2 if start else 0
    bottom = rows[end][0].box.top - 2 if end < len(rows) else page.box.bottom
    body = Box(0, top, page.box.right, bottom)
    return Region(
        page.page_index,
        page.box,
        [word for row in rows[start:end] for word in row],
        [graphic for graphic in page.graphics if body.contains_center(graphic.box)],
    )


def remove_watermarks(pages: Sequence[Region], min_page_count: float) -> None:
    """Remove graphics and large words that have the same position on many pages.

    A repeated graphic that is clear of both the text and the margins is kept: it is a figure that
    happens to share its position with others.
    """
    graphic_counts = Counter(
        signature for page in pages for signature in set(map(get_graphic_signature, page.graphics))
    )
    word_counts = Counter((word.text, word.box) for page in pages for word in page.words)
    watermarks = {
        signature
        for page in pages
        for graphic in page.graphics
        if graphic_counts[signature := get_graphic_signature(graphic)] >= min_page_count
    }
    figures = set(watermarks)
    for page in pages:
        for graphic in page.graphics:
            signature, box = get_graphic_signature(graphic), graphic.box
            if signature in figures and (
                not 0.1 < box.center_y / page.box.height < 0.9
                or any(len(word.text) > 3 and box.intersects_box(word.box) for word in page.words)
            ):
                figures.remove(signature)
    watermarks -= figures

    for page in pages:
        page.graphics = [
            graphic for graphic in page.graphics if get_graphic_signature(graphic) not in watermarks
        ]
        max_size = 1.8 * page.body_size
        page.words = [
            word
            for word in page.words
            if word.size < max_size or word_counts[word.text, word.box] < min_page_count
        ]


def remove_boilerplate(pages: Sequence[Region]) -> list[Region]:
    min_page_count = max(2, MIN_PAGE_SHARE * len(pages))
    rows_by_page = {page: group_rows(page.words) for page in pages}
    counts = Counter(
        signature
        for page, rows in rows_by_page.items()
        for signature in {get_row_signature(row, page) for row in rows if is_in_margin(row, page)}
    )
    repeated = {signature for signature, count in counts.items() if count >= min_page_count}
    bodies = [remove_margins(page, rows, repeated) for page, rows in rows_by_page.items()]
    remove_watermarks(bodies, min_page_count)
    return bodies
