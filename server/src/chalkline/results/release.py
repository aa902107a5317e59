"""Decides when an exam's questions and keys become readable by its students."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Integer, bindparam, cast, exists, func, or_, select, text, update

from chalkline.attempts.models import Answer, Attempt
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import ConflictError
from chalkline.exams.models import Exam, ExamKind, ExamQuestion, ExamStatus
from chalkline.exams.service import build_status_condition, load_exam
from chalkline.exams.signals import exam_released
from chalkline.results.schemas import ReleaseStatus

# Time for a teacher to readmit a student whose attempt is locked or was abandoned.
READMIT_WINDOW = timedelta(minutes=15)

# Exam.shows_solutions as an SQL condition.
SHOWS_SOLUTIONS = or_(Exam.kind == ExamKind.PRACTICE, Exam.released_at.is_not(None))

IS_EXAMS_ATTEMPT = Attempt.exam_id == bindparam("exam_id")
# Each subquery has a partial index, which a prepared statement uses only with a literal status.
SELECT_RELEASE_INPUTS = select(
    select(func.max(Attempt.deadline))
    .where(IS_EXAMS_ATTEMPT, text("status = 'in_progress'"))
    .scalar_subquery(),
    select(func.max(Attempt.submitted_at)).where(IS_EXAMS_ATTEMPT).scalar_subquery(),
    exists().where(IS_EXAMS_ATTEMPT, text("(status = 'locked' OR is_abandoned)")),
)


def get_release_status(exam: Exam) -> ReleaseStatus:
    if exam.released_at:
        return ReleaseStatus(
            released_at=exam.released_at, expected_at=exam.released_at, can_release_now=False
        )
    if exam.status is not ExamStatus.CLOSED:
        return ReleaseStatus(released_at=None, expected_at=exam.closes_at, can_release_now=False)

    last_running_deadline, last_submitted_at, needs_readmit_window = db.session.execute(
        SELECT_RELEASE_INPUTS, {"exam_id": exam.id}
    ).one()
    finished_at = max(filter(None, [exam.closes_at, last_running_deadline, last_submitted_at]))
    return ReleaseStatus(
        released_at=None,
        expected_at=finished_at + READMIT_WINDOW if needs_readmit_window else finished_at,
        can_release_now=last_running_deadline is None,
    )


def is_release_due(status: ReleaseStatus) -> bool:
    return status.can_release_now and status.expected_at <= get_current_time()


def release_exam_if_due(exam: Exam) -> ReleaseStatus:
    status = get_release_status(exam)
    if not is_release_due(status):
        return status
    # A readmit or another release may have committed since the check above.
    db.session.refresh(exam, with_for_update={"key_share": True})
    if is_release_due(get_release_status(exam)):
        release_exam(exam)
    db.session.commit()
    return get_release_status(exam)


def release_due_exams() -> None:
    closed_exams = select(Exam).where(
        build_status_condition(ExamStatus.CLOSED), Exam.released_at.is_(None)
    )
    for exam in db.session.scalars(closed_exams).all():
        release_exam_if_due(exam)


def skip_readmit_window(actor: Actor, exam_id: UUID) -> ReleaseStatus:
    exam = load_exam(actor, exam_id, for_update=True)
    if exam.released_at is None:
        if not get_release_status(exam).can_release_now:
            raise ConflictError(
                "exam_in_progress", f"Exam is not closed or has running attempts: id={exam_id}"
            )
        release_exam(exam)
        db.session.commit()
    return get_release_status(exam)


def release_exam(exam: Exam) -> None:
    exam.released_at = get_current_time()
    mean_times = (
        select(Answer.question_id, cast(func.avg(Answer.time_spent_ms), Integer).label("mean_ms"))
        .join(Attempt)
        .where(Attempt.exam_id == exam.id, Attempt.number == 1)
        .group_by(Answer.question_id)
        .subquery()
    )
    db.session.execute(
        update(ExamQuestion)
        .filter_by(exam_id=exam.id, question_id=mean_times.c.question_id)
        .values(mean_time_ms=mean_times.c.mean_ms)
    )
    exam_released.send(exam)
