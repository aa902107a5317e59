"""Grades attempts, and closes those that their phones never submitted."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select

from chalkline.attempts.marking import mark_answer, sum_marks
from chalkline.attempts.models import Answer, Attempt, AttemptStatus
from chalkline.attempts.timing import GRACE_PERIOD
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.exams.models import Exam
from chalkline.exams.paper import Paper, load_paper

GRADING_BATCH_SIZE = 100

SELECT_ANSWER_VALUES = select(Answer.question_id, Answer.values).where(
    Answer.attempt_id == bindparam("attempt_id")
)


def calculate_score(paper: Paper, attempt: Attempt) -> Decimal:
    answers = db.session.connection().execute(SELECT_ANSWER_VALUES, {"attempt_id": attempt.id})
    values_by_question_id = dict(answers.all())
    # A question without an answer row is marked too, because a regrade can give it full marks.
    return sum_marks(
        mark_answer(question.content, values_by_question_id.get(question_id, ()))
        for question_id, question in paper.questions_by_id.items()
    )


def grade_attempts(exam: Exam, attempts: Sequence[Attempt], *, is_abandoned: bool) -> None:
    """Grade attempts whose rows the caller has locked. The caller commits.

    The answers are read in their own statement, after the lock, so that its snapshot includes
    every save that the lock waited for.
    """
    paper = load_paper(exam.id, exam.paper_version)
    scores = [calculate_score(paper, attempt) for attempt in attempts]
    for attempt, score in zip(attempts, scores, strict=True):
        attempt.status = AttemptStatus.GRADED
        attempt.submitted_at = min(get_current_time(), attempt.deadline + GRACE_PERIOD)
        attempt.is_abandoned = is_abandoned
        attempt.score = score


def build_expired_condition() -> ColumnElement[bool]:
    return and_(
        Attempt.status == AttemptStatus.IN_PROGRESS,
        Attempt.deadline < get_current_time() - GRACE_PERIOD,
    )


def close_expired_batch(exam_id: UUID) -> int:
    exam = db.session.get_one(Exam, exam_id, with_for_update={"read": True}, populate_existing=True)
    attempts = db.session.scalars(
        select(Attempt)
        .where(Attempt.exam_id == exam_id, build_expired_condition())
        .limit(GRADING_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    grade_attempts(exam, attempts, is_abandoned=True)
    db.session.commit()
    return len(attempts)


def close_expired_attempts() -> None:
    exam_ids = select(Attempt.exam_id).where(build_expired_condition()).distinct()
    for exam_id in db.session.scalars(exam_ids).all():
        closed_count = GRADING_BATCH_SIZE
        while closed_count == GRADING_BATCH_SIZE:
            closed_count = close_expired_batch(exam_id)
