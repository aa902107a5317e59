"""The marking rules, in exact arithmetic. Every score in the product comes from mark_answer."""

import math
from collections.abc import Iterable, Sequence
from decimal import Decimal
from enum import StrEnum
from fractions import Fraction
from functools import lru_cache
from typing import NamedTuple, Protocol

from chalkline.exams.models import Adjustment
from chalkline.questions.models import QuestionType
from chalkline.questions.numbers import DEFAULT_TOLERANCE
from chalkline.questions.schemas import MAX_OPTION_COUNT

# The scale of attempts.score. Different totals differ by far more, so ties stay exact.
STORED_PRECISION = Decimal("1e-10")
# Marks have two decimals, and partial marking divides them by a number of options, so every exact
# total is a multiple of 1 / SCORE_DENOMINATOR.
SCORE_DENOMINATOR = 100 * math.lcm(*range(1, MAX_OPTION_COUNT + 1))

# Constructing a Fraction is slow, and an exam repeats the same few numbers.
convert_to_fraction = lru_cache(maxsize=4096)(Fraction)


class Outcome(StrEnum):
    CORRECT = "correct"
    PARTIAL = "partial"
    WRONG = "wrong"
    SKIPPED = "skipped"
    FULL_MARKS = "full_marks"
    DROPPED = "dropped"


# The outcomes of answers that were compared with a key. Only these count towards accuracy.
ANSWERED_OUTCOMES = frozenset({Outcome.CORRECT, Outcome.PARTIAL, Outcome.WRONG})


class MarkingRules(Protocol):
    """The fields of an exam's question that determine a mark."""

    type: QuestionType
    correct: list[str]
    tolerance: Decimal | None
    marks: Decimal
    negative: Decimal
    partial: bool
    adjustment: Adjustment | None


class Mark(NamedTuple):
    outcome: Outcome
    score: Fraction


def is_within_tolerance(question: MarkingRules, value: str) -> bool:
    tolerance = DEFAULT_TOLERANCE if question.tolerance is None else question.tolerance
    errors = (
        abs(convert_to_fraction(value) - convert_to_fraction(key)) for key in question.correct
    )
    return min(errors) <= convert_to_fraction(tolerance)


def mark_answer(question: MarkingRules, values: Sequence[str]) -> Mark:
    if question.adjustment is Adjustment.DROPPED:
        return Mark(Outcome.DROPPED, convert_to_fraction(0))
    if question.adjustment is Adjustment.FULL_MARKS:
        return Mark(Outcome.FULL_MARKS, convert_to_fraction(question.marks))
    if not values:
        return Mark(Outcome.SKIPPED, convert_to_fraction(0))
    if question.type is QuestionType.NUMERIC:
        if is_within_tolerance(question, values[0]):
            return Mark(Outcome.CORRECT, convert_to_fraction(question.marks))
    else:
        selected_ids, correct_ids = set(values), set(question.correct)
        if selected_ids == correct_ids:
            return Mark(Outcome.CORRECT, convert_to_fraction(question.marks))
        if question.partial and selected_ids < correct_ids:
            share = Fraction(len(selected_ids), len(correct_ids))
            return Mark(Outcome.PARTIAL, convert_to_fraction(question.marks) * share)
    return Mark(Outcome.WRONG, -convert_to_fraction(question.negative))


def sum_marks(marks: Iterable[Mark]) -> Decimal:
    """Return the exact total, rounded once to STORED_PRECISION."""
    ratios = [mark.score.as_integer_ratio() for mark in marks]
    # Integers over one common denominator add far faster than Fractions do.
    common_denominator = math.lcm(*(denominator for _, denominator in ratios))
    total = sum(numerator * common_denominator // denominator for numerator, denominator in ratios)
    return (Decimal(total) / common_denominator).quantize(STORED_PRECISION)


def add_to_score(stored_score: Decimal, difference: Fraction) -> Decimal:
    """Return what sum_marks would give after one of the summed marks changed by `difference`."""
    # Restoring the exact total first keeps rounding errors from accumulating and breaking ties.
    total = Fraction(round(stored_score * SCORE_DENOMINATOR), SCORE_DENOMINATOR) + difference
    return (Decimal(total.numerator) / total.denominator).quantize(STORED_PRECISION)
