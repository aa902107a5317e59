"""Warns about questions that do not fit the rest of their paper."""

import re
from collections import Counter
from collections.abc import Sequence

from chalkline.question_imports.parsing.results import DraftWarning, ParsedQuestion

NUMERIC_CUE_PATTERN = re.compile(
    r"__|\.{4}|…|\b(find|calculate|determine|evaluate|compute|how|what|value|number|integer)\b"
    r"|\b(is|are|be|to)\W*$",
    re.IGNORECASE | re.MULTILINE,
)


def flag_unusual_option_counts(questions: Sequence[ParsedQuestion]) -> None:
    """A count that is rare in its paper suggests a missed or a spurious label."""
    counts = Counter(len(question.options) for question in questions if question.options)
    for question in questions:
        is_true_or_false = [item.text.lower() for item in question.options] == ["true", "false"]
        is_rare = counts[len(question.options)] < 0.25 * counts.total()
        if question.options and is_rare and not is_true_or_false:
            question.warnings.append(DraftWarning.OPTIONS_UNCERTAIN)


def flag_uncertain_numeric_answers(questions: Sequence[ParsedQuestion]) -> None:
    """If a stem asks for no number, its answer may name an option that is printed elsewhere."""
    for question in questions:
        if (
            question.answer
            and question.answer.number
            and not NUMERIC_CUE_PATTERN.search(question.text)
        ):
            question.warnings.append(DraftWarning.ANSWER_UNCERTAIN)
