"""Test statistics in exact arithmetic, with n−1 variances. An undefined figure is None."""

import math
from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from fractions import Fraction
from typing import NamedTuple

from chalkline.analysis.schemas import HistogramBin

BIN_WIDTH_PERCENT = 10
# The conventional size of the upper group in item analysis.
TOP_GROUP_RATIO = Fraction(27, 100)
# A smaller variance comes only from the rounding of stored scores to marking.STORED_PRECISION.
MIN_VARIANCE = Fraction(1, 10**18)


class MarkGroup(NamedTuple):
    """The students with the same mark for one question, and the sum of their exam scores."""

    mark: Fraction
    student_count: int
    score_sum: Fraction


class MarkMoments(NamedTuple):
    mean: Fraction
    variance: Fraction
    score_covariance: Fraction


def calculate_moments(groups: Sequence[MarkGroup]) -> MarkMoments:
    """With fewer than two students the variance is 0, which leaves dependent figures undefined."""
    student_count = sum(group.student_count for group in groups)
    mark_sum = Fraction(sum(group.mark * group.student_count for group in groups))
    if student_count < 2:
        return MarkMoments(mark_sum, Fraction(0), Fraction(0))
    mean = mark_sum / student_count
    squares = sum((group.mark - mean) ** 2 * group.student_count for group in groups)
    # The deviations sum to 0, so the scores need no centring.
    products = sum((group.mark - mean) * group.score_sum for group in groups)
    return MarkMoments(
        mean, Fraction(squares, student_count - 1), Fraction(products, student_count - 1)
    )


def calculate_score_variance(scores: Sequence[Decimal]) -> Fraction:
    groups = [
        MarkGroup(Fraction(score), count, Fraction(score) * count)
        for score, count in Counter(scores).items()
    ]
    return calculate_moments(groups).variance


def calculate_discrimination(moments: MarkMoments, score_variance: Fraction) -> float | None:
    """Return the Pearson correlation of a question's mark with (exam score − that mark)."""
    rest_variance = score_variance - 2 * moments.score_covariance + moments.variance
    if moments.variance == 0 or rest_variance < MIN_VARIANCE:
        return None
    rest_covariance = moments.score_covariance - moments.variance
    return rest_covariance / math.sqrt(moments.variance * rest_variance)


def calculate_alpha(mark_variances: Sequence[Fraction], score_variance: Fraction) -> float | None:
    question_count = len(mark_variances)
    if question_count < 2 or score_variance == 0:
        return None
    variance_ratio = sum(mark_variances) / score_variance
    return float(Fraction(question_count, question_count - 1) * (1 - variance_ratio))


def calculate_top_group_threshold(scores: Sequence[Decimal]) -> Decimal | None:
    """Return the lowest score in the top group. The lowest score of all is never in that group."""
    descending_scores = sorted(scores, reverse=True)
    top_scores = descending_scores[: math.ceil(len(scores) * TOP_GROUP_RATIO)]
    return min((score for score in top_scores if score > descending_scores[-1]), default=None)


def build_histogram(scores: Sequence[Decimal], max_score: Decimal) -> list[HistogramBin]:
    if not scores or not max_score:
        return []
    bin_count = 100 // BIN_WIDTH_PERCENT
    counts_by_index = Counter(
        min(int(score * bin_count // max_score), bin_count - 1) for score in scores if score >= 0
    )
    bins = [
        HistogramBin(
            from_percent=index * BIN_WIDTH_PERCENT,
            to_percent=(index + 1) * BIN_WIDTH_PERCENT,
            student_count=counts_by_index[index],
        )
        for index in range(bin_count)
    ]
    if negative_count := len(scores) - counts_by_index.total():
        bins.insert(0, HistogramBin(from_percent=None, to_percent=0, student_count=negative_count))
    return bins
