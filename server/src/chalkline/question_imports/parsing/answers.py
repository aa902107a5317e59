"""Reads answers, such as "B", "(a, c)" and "9.8", and answer keys, such as "1-B 2-AC"."""

import re
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from chalkline.question_imports.parsing.labels import get_option_index
from chalkline.question_imports.parsing.results import Answer

NUMBER = r"[-−–+]?(?:[0-9]{1,20}(?:\.[0-9]{1,15})?|\.[0-9]{1,15})"
NUMBER_OR_RANGE = rf"{NUMBER}(?:\s+to\s+{NUMBER})?"
SEPARATOR = r"\s*(?:,\s*and\b|[,&/+]|\band\b)\s*"
LETTERS = rf"[a-j]{{1,6}}\b(?:{SEPARATOR}[a-j]\b)*"
DIGITS = rf"[1-9](?:{SEPARATOR}[1-9])+"
BRACKETED = rf"[(\[]\s*(?:{LETTERS}|{DIGITS}|{NUMBER_OR_RANGE})\s*\*?[)\]]"
BRACKETED_LIST = rf"{BRACKETED}(?:(?:{SEPARATOR}|\s?){BRACKETED})*"

KEY_ENTRY_PATTERN = re.compile(
    r"(?<![\w.])(?:Q(?:ue[a-z]*)?\.?\s?)?(?P<number>[0-9]{1,4})"
    # In "3 -2" the hyphen is a minus sign; in "3-2" and "3 - 2" it is a separator.
    r"(?:\s*[.:)=→]{1,2}\s*|[-–—]\s*|\s+[-–—](?![0-9.])\s*|\s+|(?=[a-j(\[]))"
    r"(?:(?:ans(?:wer)?|option)[\s.:-]*)?"
    rf"(?P<value>{BRACKETED_LIST}|{LETTERS}(?: [a-j]\b)*\)?"
    rf"|[1-9](?:,[0-9]+)+(?=\s|$)|{NUMBER_OR_RANGE}(?=[\s,;|]|\.?$))",
    re.IGNORECASE,
)
RANGE_PATTERN = re.compile(rf"({NUMBER})(?:\s+to\s+({NUMBER}))?", re.IGNORECASE)
LABEL_NOISE_PATTERN = re.compile(r"options?|\band\b|[\s()\[\],;&/+|*]|\.(?!\d)", re.IGNORECASE)


class KeyEntry(NamedTuple):
    number: int
    value: str
    explanation: str = ""


def parse_labels(value: str, option_count: int) -> Answer | None:
    parts = LABEL_NOISE_PATTERN.sub(" ", value).lower().split()
    # Joined letters must ascend, so that words such as "bad" are not read as labels.
    are_letters = all(re.fullmatch("a?b?c?d?e?f?g?h?i?j?", part) for part in parts)
    if not parts or not (are_letters or all(re.fullmatch("[1-9]", part) for part in parts)):
        return None
    indexes = sorted({get_option_index(character) for character in "".join(parts)})
    return Answer(option_indexes=tuple(indexes)) if indexes[-1] < option_count else None


def parse_numeric_answer(value: str) -> Answer | None:
    """A range, such as "9.7 to 9.9", becomes its midpoint with a tolerance."""
    match = RANGE_PATTERN.fullmatch(re.sub("[−–]", "-", value).strip("()[]* "))
    if not match:
        return None
    if not match[2]:
        return Answer(number=match[1].removeprefix("+"))
    low, high = Decimal(match[1]), Decimal(match[2])
    return Answer(number=f"{(low + high) / 2:f}", tolerance=f"{abs(high - low) / 2:f}")


def parse_answer(value: str, option_count: int) -> Answer | None:
    return parse_labels(value, option_count) if option_count else parse_numeric_answer(value)


def parse_key(text: str) -> tuple[list[KeyEntry], list[str]]:
    """Return the entries of an answer key, and the words that belong to no entry."""
    entries = [
        KeyEntry(int(match["number"]), match["value"]) for match in KEY_ENTRY_PATTERN.finditer(text)
    ]
    other_words = KEY_ENTRY_PATTERN.sub(" ", text).split()
    return entries, [word for word in other_words if word.strip(",;|.")]


def group_indexes(numbers: Sequence[int]) -> dict[int, list[int]]:
    """Return the indexes at which each number occurs. Numbers repeat when sections restart."""
    indexes_by_number = defaultdict(list)
    for index, number in enumerate(numbers):
        indexes_by_number[number].append(index)
    return dict(indexes_by_number)
