"""Calculates what a regrade would change. The preview and the regrade use the same plan."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, select

from chalkline.analysis.schemas import RegradeAction, RegradeEffect, RegradeRequest
from chalkline.attempts.marking import add_to_score, mark_answer
from chalkline.attempts.models import Answer, Attempt
from chalkline.core.database import db
from chalkline.core.errors import ConflictError, NotFoundError
from chalkline.exams.models import Adjustment, Exam
from chalkline.exams.paper import load_paper
from chalkline.exams.schemas import ExamQuestionContent
from chalkline.questions.models import Question
from chalkline.questions.schemas import QuestionContentResponse, QuestionCreate
from chalkline.questions.validation import build_question_content

ADJUSTMENTS_BY_ACTION = {
    RegradeAction.FULL_MARKS: Adjustment.FULL_MARKS,
    RegradeAction.DROP: Adjustment.DROPPED,
}


class RescoredAttempt(NamedTuple):
    id: UUID
    member_id: UUID
    batch_id: UUID
    number: int
    previous_score: Decimal
    score: Decimal


@dataclass(frozen=True)
class RegradePlan:
    previous: ExamQuestionContent
    revised: ExamQuestionContent
    # Every graded attempt of the exam, whether or not its score changes.
    attempts: list[RescoredAttempt]
    effect: RegradeEffect


def plan_regrade(exam: Exam, body: RegradeRequest) -> RegradePlan:
    paper = load_paper(exam.id, exam.paper_version)
    if body.question_id not in paper.questions_by_id:
        raise NotFoundError("Question", body.question_id)
    if not exam.has_attempts:
        # Until the first attempt, an edit copies the questions again and would undo a regrade.
        raise ConflictError("exam_not_attempted", f"Exam has no attempts: id={exam.id}")

    previous = paper.questions_by_id[body.question_id].content
    revised = revise_question(previous, body)
    attempts = rescore_attempts(exam, body.question_id, previous, revised)
    raised_count = sum(attempt.score > attempt.previous_score for attempt in attempts)
    lowered_count = sum(attempt.score < attempt.previous_score for attempt in attempts)
    effect = RegradeEffect(
        changes_marking=revised.adjustment != previous.adjustment
        or not has_same_key(previous, revised),
        graded_count=len(attempts),
        raised_score_count=raised_count,
        lowered_score_count=lowered_count,
        changed_score_count=raised_count + lowered_count,
        changed_rank_count=count_rank_changes(attempts),
        previous_max_score=paper.max_score,
        max_score=paper.max_score - previous.max_score + revised.max_score,
        can_correct_bank=can_correct_bank(body.question_id, revised),
    )
    return RegradePlan(previous, revised, attempts, effect)


def revise_question(question: ExamQuestionContent, body: RegradeRequest) -> ExamQuestionContent:
    if adjustment := ADJUSTMENTS_BY_ACTION.get(body.action):
        return question.model_copy(update={"adjustment": adjustment})
    draft = QuestionCreate.model_validate(question, from_attributes=True)
    draft.correct = body.correct
    if "tolerance" in body.model_fields_set:
        draft.tolerance = body.tolerance
    valid = build_question_content(draft)
    return question.model_copy(
        update={"correct": valid["correct"], "tolerance": valid["tolerance"], "adjustment": None}
    )


def rescore_attempts(
    exam: Exam, question_id: UUID, previous: ExamQuestionContent, revised: ExamQuestionContent
) -> list[RescoredAttempt]:
    @cache
    def calculate_difference(values: tuple[str, ...]) -> Fraction:
        return mark_answer(revised, values).score - mark_answer(previous, values).score

    rows = db.session.execute(
        select(Attempt.id, Attempt.member_id, Attempt.batch_id, Attempt.number, Attempt.score)
        .add_columns(Answer.values)
        .outerjoin(Answer, and_(Answer.attempt_id == Attempt.id, Answer.question_id == question_id))
        .where(Attempt.exam_id == exam.id, Attempt.score.is_not(None))
    )
    return [
        RescoredAttempt(
            row.id,
            row.member_id,
            row.batch_id,
            row.number,
            previous_score=row.score,
            score=add_to_score(row.score, calculate_difference(tuple(row.values or ()))),
        )
        for row in rows
    ]


def calculate_ranks(scores: Sequence[Decimal]) -> list[int]:
    ascending_scores = sorted(scores)
    return [len(scores) - bisect_right(ascending_scores, score) + 1 for score in scores]


def count_rank_changes(attempts: Sequence[RescoredAttempt]) -> int:
    first_attempts_by_batch_id = defaultdict(list)
    for attempt in attempts:
        if attempt.number == 1:
            first_attempts_by_batch_id[attempt.batch_id].append(attempt)
    change_count = 0
    for batch_attempts in first_attempts_by_batch_id.values():
        previous_ranks = calculate_ranks([attempt.previous_score for attempt in batch_attempts])
        ranks = calculate_ranks([attempt.score for attempt in batch_attempts])
        change_count += sum(old != new for old, new in zip(previous_ranks, ranks, strict=True))
    return change_count


def has_same_key(first: QuestionContentResponse, second: QuestionContentResponse) -> bool:
    return set(first.correct) == set(second.correct) and first.tolerance == second.tolerance


def can_correct_bank(question_id: UUID, revised: ExamQuestionContent) -> bool:
    """The new key may not apply to a bank question that was reworded after publishing."""
    question = db.session.get(Question, question_id)
    if question is None or revised.adjustment:
        return False
    stored = QuestionContentResponse.model_validate(question)
    wording = {"type", "text", "image_url", "options"}
    has_same_wording = stored.model_dump(include=wording) == revised.model_dump(include=wording)
    return has_same_wording and not has_same_key(stored, revised)
