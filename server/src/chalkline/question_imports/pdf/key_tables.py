"""Reads the rows of an answer key table."""

import re

from chalkline.question_imports.parsing.answers import KeyEntry, parse_key

ROW_TITLE_PATTERN = re.compile(
    r"^(Q|Que[a-z]*|Ans[a-z]*|Key)\b[\s.:]*(No\b[\s.:]*)?", re.IGNORECASE
)
# Shorter rows could be the options of a question, such as "1. A  2. B  3. C  4. D".
MIN_UNAMBIGUOUS_ENTRY_COUNT = 5


def split_cells(text: str) -> list[str]:
    return re.sub(r",\s+", ",", ROW_TITLE_PATTERN.sub("", text)).split()


def parse_number_row(text: str) -> list[int]:
    """Read a row of consecutive question numbers, whose answers are in the next row."""
    cells = [cell.rstrip(".") for cell in split_cells(text)]
    if not cells or not all(re.fullmatch("[0-9]{1,4}", cell) for cell in cells):
        return []
    numbers = list(map(int, cells))
    is_consecutive = numbers == list(range(numbers[0], numbers[0] + len(numbers)))
    return numbers if is_consecutive and (len(numbers) > 2 or text.startswith("Que")) else []


def parse_pair_row(text: str) -> list[KeyEntry]:
    """Read a row that holds nothing but entries, such as "1. (b)  2. (a)"."""
    entries, other_words = parse_key(text)
    # A row may hold a title, or a cell such as "7. Bonus".
    return entries if len(other_words) <= len(entries) // 2 else []


def parse_row_pair(number_text: str, answer_text: str) -> list[KeyEntry]:
    numbers, values = parse_number_row(number_text), split_cells(answer_text)
    return list(map(KeyEntry, numbers, values)) if len(numbers) == len(values) else []


def is_key_row(text: str) -> bool:
    """True for a row that is part of a key even without a heading above it."""
    if text.startswith("Q") and len(parse_number_row(text)) >= MIN_UNAMBIGUOUS_ENTRY_COUNT:
        return True
    entries = [entry for entry in parse_pair_row(text) if not entry.value[-1].isdigit()]
    numbers = [entry.number for entry in entries]
    return len(entries) >= MIN_UNAMBIGUOUS_ENTRY_COUNT and numbers == sorted(set(numbers))


def is_table_row(text: str) -> bool:
    """True for a row of a key table, which must not be split between the page's columns."""
    if re.search("[a-z]{5}", text[10:]):
        return False
    cells = split_cells(text)
    if len(cells) < MIN_UNAMBIGUOUS_ENTRY_COUNT:
        return False
    is_answer_row = all(re.fullmatch("[A-Ea-e,]+", cell) for cell in cells) or (
        text.startswith("Ans") and all(re.fullmatch(r"[\dA-Ea-e,.()]+", cell) for cell in cells)
    )
    return is_answer_row or bool(parse_number_row(text)) or is_key_row(text)
