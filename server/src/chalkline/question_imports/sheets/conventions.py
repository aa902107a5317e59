"""Decides from a whole column whether its answers are letters, numbers or the options' text."""

import re
from collections import Counter
from collections.abc import Mapping, Sequence
from enum import IntEnum, auto
from functools import lru_cache

from chalkline.question_imports.parsing.answers import parse_labels
from chalkline.question_imports.parsing.results import Answer
from chalkline.question_imports.sheets.options import PREFIX_PATTERN, split_list

OPTION_NAME_PATTERN = re.compile(r"\b(options?|opt|choice|answer|ans)[\s_.:-]*", re.IGNORECASE)
# A convention that explains less of the column than this does not settle an ambiguous cell.
MIN_CONVENTION_SHARE = 0.8


class Convention(IntEnum):
    LABEL = auto()
    ONE_BASED = auto()
    TEXT = auto()
    ZERO_BASED = auto()


Readings = dict[Convention, Answer]


def normalize_option_text(text: str) -> str:
    return " ".join(text.casefold().split()).rstrip(".")


def match_option_texts(value: str, options: Sequence[str]) -> Answer | None:
    items = split_list(value)
    # An exact match comes first, because options may differ only in case.
    for normalize in (str, normalize_option_text):
        texts = list(map(normalize, options))
        for answer_texts in ({normalize(value)}, set(map(normalize, items))):
            if answer_texts and answer_texts.issubset(texts):
                return Answer(tuple(sorted(map(texts.index, answer_texts))))
    return None


def match_labelled_text(value: str, options: Sequence[str]) -> Answer | None:
    """Read "B) Paris", if the label and the text name the same option."""
    match = PREFIX_PATTERN.match(value)
    if not match:
        return None
    answer = parse_labels(match[1], len(options))
    return answer if answer == match_option_texts(value[match.end() :], options) else None


# Most answer columns repeat a few values.
@lru_cache(maxsize=128)
def parse_label_cell(value: str, option_count: int) -> Mapping[Convention, Answer | None]:
    labels, name_count = OPTION_NAME_PATTERN.subn("", ",".join(split_list(value)))
    if name_count or not re.fullmatch(r"[0-9\W]+", labels.replace("and", "")):
        return {Convention.LABEL: parse_labels(labels, option_count)}
    incremented = re.sub("[0-9]", lambda digit: str(int(digit[0]) + 1), labels)
    return {
        Convention.ONE_BASED: parse_labels(labels, option_count),
        Convention.ZERO_BASED: parse_labels(incremented, option_count),
    }


def list_readings(value: str, options: Sequence[str]) -> Readings:
    """Return the answer that `value` gives under each convention that can explain it."""
    if not value or not options:
        return {}
    readings = {
        Convention.TEXT: match_option_texts(value, options),
        **parse_label_cell(value, len(options)),
    }
    if Convention.LABEL in readings and readings[Convention.LABEL] is None:
        readings[Convention.LABEL] = match_labelled_text(value, options)
    return {convention: answer for convention, answer in readings.items() if answer}


def resolve_column(
    column: Sequence[Readings], *, may_be_zero_based: bool
) -> list[tuple[Answer | None, bool]]:
    """Return each row's answer, and whether that answer is ambiguous."""
    counts = Counter(convention for readings in column for convention in readings)
    has_zero = any(
        Convention.ZERO_BASED in readings and Convention.ONE_BASED not in readings
        for readings in column
    )
    if not (has_zero or may_be_zero_based):
        del counts[Convention.ZERO_BASED]
    best_count = max(counts.values(), default=0)
    is_consistent = best_count >= MIN_CONVENTION_SHARE * sum(map(bool, column))
    ranking = sorted(counts, key=lambda convention: (-counts[convention], convention))

    def resolve_row(readings: Readings) -> tuple[Answer | None, bool]:
        usable = [convention for convention in ranking if convention in readings]
        if not usable:
            return None, False
        leaders = [convention for convention in usable if counts[convention] == best_count]
        candidates = leaders if leaders and is_consistent else usable
        is_outlier = not leaders and usable[0] in (Convention.ONE_BASED, Convention.ZERO_BASED)
        return readings[usable[0]], is_outlier or len({readings[item] for item in candidates}) > 1

    return [resolve_row(readings) for readings in column]
