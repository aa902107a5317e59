"""The answers to each question, grouped by value so that each distinct answer is marked once."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import Decimal
from fractions import Fraction
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import false, func, select

from chalkline.analysis.cohort import Cohort
from chalkline.analysis.schemas import ValueCount
from chalkline.analysis.statistics import MarkGroup, calculate_top_group_threshold
from chalkline.attempts.marking import Mark, Outcome, mark_answer
from chalkline.attempts.models import Answer, Attempt
from chalkline.core.database import db
from chalkline.exams.paper import Paper
from chalkline.exams.schemas import ExamQuestionContent
from chalkline.questions.models import QuestionType

MAX_NUMERIC_VALUE_COUNT = 5
MIN_SUSPECTED_KEY_STUDENT_COUNT = 2


class AnswerGroup(NamedTuple):
    mark: Mark
    values: list[str]
    student_count: int
    score_sum: Decimal
    top_student_count: int = 0
    # None for the students who never opened the question.
    time_sum_ms: int | None = None


def load_answer_groups(
    cohort: Cohort, paper: Paper, scores: Sequence[Decimal]
) -> dict[UUID, list[AnswerGroup]]:
    """Return the groups by question id. Each question's groups cover all of `scores`."""
    threshold = calculate_top_group_threshold(scores)
    rows = db.session.execute(
        select(
            Answer.question_id,
            Answer.values,
            func.count(),
            func.sum(Attempt.score),
            func.count().filter(false() if threshold is None else Attempt.score >= threshold),
            func.sum(Answer.time_spent_ms),
        )
        .join(Attempt)
        .where(cohort.is_first_attempt, Attempt.score.is_not(None))
        .group_by(Answer.question_id, Answer.values)
    )
    groups_by_question_id = defaultdict(list)
    for question_id, values, count, score_sum, top_count, time_sum_ms in rows:
        mark = mark_answer(paper.questions_by_id[question_id].content, values)
        groups_by_question_id[question_id].append(
            AnswerGroup(mark, values, count, score_sum or Decimal(0), top_count, time_sum_ms)
        )

    total_score = sum(scores, Decimal(0))
    for question_id, question in paper.questions_by_id.items():
        groups = groups_by_question_id[question_id]
        # A student who never opened the question has no answer row.
        unopened = AnswerGroup(
            mark=mark_answer(question.content, []),
            values=[],
            student_count=len(scores) - sum(group.student_count for group in groups),
            score_sum=total_score - sum(group.score_sum for group in groups),
        )
        groups.append(unopened)
    return groups_by_question_id


def merge_groups_by_mark(groups: Sequence[AnswerGroup]) -> list[MarkGroup]:
    groups_by_mark = defaultdict(list)
    for group in groups:
        groups_by_mark[group.mark.score].append(group)
    return [
        MarkGroup(
            mark,
            student_count=sum(group.student_count for group in equal_groups),
            score_sum=Fraction(sum(group.score_sum for group in equal_groups)),
        )
        for mark, equal_groups in groups_by_mark.items()
    ]


def count_values(question: ExamQuestionContent, groups: Sequence[AnswerGroup]) -> list[ValueCount]:
    counts: Counter[str] = Counter()
    for group in groups:
        for value in group.values:
            counts[value] += group.student_count
    if question.type is not QuestionType.NUMERIC:
        return [
            ValueCount(value=option.id, student_count=counts[option.id])
            for option in question.options
        ]
    # "2.5" and "2.50" are the same number. The commoner spelling represents it.
    counts_by_number: Counter[Decimal] = Counter()
    for value, count in counts.most_common():
        counts_by_number[Decimal(value)] += count
    return [
        ValueCount(value=f"{number:f}", student_count=count)
        for number, count in counts_by_number.most_common(MAX_NUMERIC_VALUE_COUNT)
    ]


def calculate_mean_time_ms(groups: Sequence[AnswerGroup]) -> int | None:
    opened_count = sum(group.student_count for group in groups if group.time_sum_ms is not None)
    time_sum_ms = sum(group.time_sum_ms or 0 for group in groups)
    return round(time_sum_ms / opened_count) if opened_count else None


def find_suspected_key(groups: Sequence[AnswerGroup]) -> list[str] | None:
    """Return a wrong answer that the top group gave more often than answers that earn marks."""
    credited_count = sum(group.top_student_count for group in groups if group.mark.score > 0)
    min_count = max(credited_count + 1, MIN_SUSPECTED_KEY_STUDENT_COUNT)
    candidates = [
        (group.top_student_count, group.values)
        for group in groups
        if group.mark.outcome is Outcome.WRONG and group.top_student_count >= min_count
    ]
    return max(candidates)[1] if candidates else None
