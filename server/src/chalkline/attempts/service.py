from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select

from chalkline.attempts.answers import save_answers, save_time_spent
from chalkline.attempts.binding import claim_attempt
from chalkline.attempts.grading import grade_attempts
from chalkline.attempts.loaders import load_attempt, lock_attempt
from chalkline.attempts.models import Answer, Attempt, AttemptStatus
from chalkline.attempts.schemas import (
    AnswerDetails,
    AttemptResponse,
    AttemptState,
    SubmitRequest,
)
from chalkline.attempts.timing import (
    calculate_deadline,
    calculate_submit_delay_ms,
    is_past_grace_period,
)
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.realtime import ServerEvent, get_member_room
from chalkline.exams.models import Exam, ExamBatch
from chalkline.exams.paper import load_paper
from chalkline.exams.schemas import ExamReference, ExamSummary
from chalkline.exams.signals import exam_changed
from chalkline.members.models import BatchMember

DEADLINE_CHANGED = ServerEvent("exam:deadline-changed", ExamReference)

SELECT_ANSWERS = select(
    Answer.question_id,
    Answer.values,
    Answer.sequence,
    Answer.time_spent_ms,
    Answer.marked_for_review,
).where(Answer.attempt_id == bindparam("attempt_id"))


class StoredAnswer(NamedTuple):
    question_id: UUID
    values: list[str]
    sequence: int
    time_spent_ms: int
    marked_for_review: bool


class Submission(NamedTuple):
    attempt: Attempt
    rejected_sequences: list[int]


def load_answers(attempt: Attempt) -> list[StoredAnswer]:
    rows = db.session.connection().execute(SELECT_ANSWERS, {"attempt_id": attempt.id}).all()
    return [StoredAnswer(*row) for row in rows]


def is_expired(attempt: Attempt) -> bool:
    return attempt.status is AttemptStatus.IN_PROGRESS and is_past_grace_period(
        attempt.deadline, get_current_time()
    )


def load_current_attempt(actor: Actor, attempt_id: UUID) -> Attempt:
    """Load an attempt, and close it if it has expired, so that no read depends on Celery."""
    attempt = load_attempt(actor, attempt_id)
    if is_expired(attempt):
        attempt = lock_attempt(actor, attempt_id)
        if is_expired(attempt):
            grade_attempts(attempt.exam, [attempt], is_abandoned=True)
        db.session.commit()
    return attempt


def get_attempt(actor: Actor, attempt_id: UUID) -> AttemptResponse:
    attempt = load_current_attempt(actor, attempt_id)
    claim_attempt(actor, attempt)
    response = serialize_attempt(attempt, load_answers(attempt))
    db.session.commit()
    if attempt.submitted_at and not attempt.exam.shows_solutions:
        response.questions = []
    return response


def submit_attempt(actor: Actor, attempt_id: UUID, body: SubmitRequest) -> Submission:
    """Save the remaining answers and grade the attempt. Repeating the call changes nothing."""
    arrival_time = get_current_time()
    attempt = lock_attempt(actor, attempt_id)
    claim_attempt(actor, attempt)
    rejected_sequences = []
    if body.answers:
        saved = save_answers(actor, attempt_id, body.answers, arrival_time, autocommit=False)
        rejected_sequences = saved.rejected_sequences
    is_extended = body.expired_deadline is not None and attempt.deadline > body.expired_deadline
    if attempt.status is AttemptStatus.IN_PROGRESS and not is_extended:
        save_time_spent(attempt, body.time_spent_ms)
        grade_attempts(attempt.exam, [attempt], is_abandoned=bool(rejected_sequences))
    db.session.commit()
    return Submission(attempt, rejected_sequences)


def serialize_state(attempt: Attempt) -> AttemptState:
    return AttemptState(
        id=attempt.id,
        status=attempt.status,
        deadline=attempt.deadline,
        readmit_count=attempt.readmit_count,
        background_count=attempt.background_count,
        server_time=get_current_time(),
    )


@lru_cache(maxsize=128)
def estimate_student_count(exam_id: UUID) -> int:
    """The cached count only scales the submit delay, so it need not follow later enrolments."""
    batch_ids = select(ExamBatch.batch_id).filter_by(exam_id=exam_id)
    return db.session.scalars(select(func.count()).where(BatchMember.batch_id.in_(batch_ids))).one()


def serialize_attempt(attempt: Attempt, answers: Sequence[StoredAnswer]) -> AttemptResponse:
    exam = attempt.exam
    paper = load_paper(exam.id, exam.paper_version)
    return AttemptResponse(
        **dict(serialize_state(attempt)),
        exam_id=exam.id,
        exam=ExamSummary.model_validate(exam),
        started_at=attempt.started_at,
        submit_delay_ms=calculate_submit_delay_ms(attempt.seed, estimate_student_count(exam.id)),
        last_sequence=max([0, *(answer.sequence for answer in answers)]),
        questions=paper.arrange_questions(
            attempt.order, attempt.seed, shuffle_options=exam.shuffle_options
        ),
        answers={answer.question_id: answer.values for answer in answers},
        answer_details={
            answer.question_id: AnswerDetails.model_validate(answer) for answer in answers
        },
    )


@exam_changed.connect
def recalculate_deadlines(exam: Exam) -> None:
    """Apply a new closing time to running attempts. Readmitted ones keep their own deadline."""
    now = get_current_time()
    attempts = db.session.scalars(
        select(Attempt)
        .filter_by(exam_id=exam.id, status=AttemptStatus.IN_PROGRESS, readmit_count=0)
        .where(Attempt.deadline > now)
    )
    rooms = []
    for attempt in attempts:
        closes_at = max(exam.closes_at, now)
        deadline = calculate_deadline(attempt.started_at, exam.duration_min, closes_at)
        if deadline != attempt.deadline:
            attempt.deadline = deadline
            rooms.append(get_member_room(attempt.member_id))
    DEADLINE_CHANGED.emit_after_commit(ExamReference(exam_id=exam.id), rooms)
