"""Starts an attempt, or resumes the student's unfinished one."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import IntegrityError

from chalkline.attempts.models import Attempt
from chalkline.attempts.schemas import AttemptCreate, AttemptResponse
from chalkline.attempts.service import get_attempt, serialize_attempt
from chalkline.attempts.signals import attempt_started
from chalkline.attempts.timing import calculate_deadline
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import ConflictError, NotFoundError
from chalkline.exams.models import Exam, ExamBatch, ExamStatus
from chalkline.exams.paper import generate_seed, load_paper
from chalkline.members.models import BatchMember

OWN_ATTEMPTS = select(Attempt.id).where(
    Attempt.exam_id == Exam.id, Attempt.member_id == bindparam("member_id")
)
ASSIGNED_BATCH_ID = (
    select(ExamBatch.batch_id)
    .join(BatchMember, BatchMember.batch_id == ExamBatch.batch_id)
    .where(ExamBatch.exam_id == Exam.id, BatchMember.member_id == bindparam("member_id"))
    .order_by(ExamBatch.batch_id)
    .limit(1)
)
SELECT_START_CONTEXT = select(
    Exam,
    ASSIGNED_BATCH_ID.label("batch_id"),
    OWN_ATTEMPTS.with_only_columns(func.count(Attempt.id)).label("attempt_count"),
    OWN_ATTEMPTS.where(Attempt.submitted_at.is_(None)).label("unfinished_attempt_id"),
).where(Exam.id == bindparam("exam_id"))


def start_attempt(actor: Actor, body: AttemptCreate) -> AttemptResponse:
    context = db.session.execute(
        SELECT_START_CONTEXT, {"exam_id": body.exam_id, "member_id": actor.member_id}
    ).first()
    if context is None:
        raise NotFoundError("Exam", body.exam_id)
    exam, batch_id, attempt_count, unfinished_attempt_id = context

    if unfinished_attempt_id:
        return get_attempt(actor, unfinished_attempt_id)
    if batch_id is None:
        raise NotFoundError("Exam", body.exam_id)
    if not exam.has_attempts:
        # The lock waits for an edit in flight. After this commit, the paper can no longer change.
        db.session.refresh(exam, with_for_update={"key_share": True})
        exam.has_attempts = True
    validate_availability(exam, attempt_count)

    attempt = build_attempt(exam, actor.member_id, batch_id, attempt_count + 1)
    attempt.session_id = actor.session_id if exam.proctored else None
    db.session.add(attempt)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        # A concurrent start by the same student committed first, so this one resumes it.
        db.session.rollback()
        return start_attempt(actor, body)
    attempt_started.send(attempt, actor=actor, selfie_url=body.selfie_url)
    db.session.commit()
    return serialize_attempt(attempt, answers=[])


def validate_availability(exam: Exam, attempt_count: int) -> None:
    if exam.status is ExamStatus.DRAFT:
        raise NotFoundError("Exam", exam.id)
    if exam.status is ExamStatus.SCHEDULED:
        raise ConflictError("exam_not_open", f"Exam is not open yet: opensAt={exam.opens_at}")
    if exam.status is ExamStatus.CLOSED:
        raise ConflictError("exam_closed", f"Exam has closed: closesAt={exam.closes_at}")
    if attempt_count >= exam.max_attempts:
        raise ConflictError(
            "no_attempts_left", f"Attempt limit reached: maxAttempts={exam.max_attempts}"
        )


def build_attempt(exam: Exam, member_id: UUID, batch_id: UUID, number: int) -> Attempt:
    paper = load_paper(exam.id, exam.paper_version)
    seed = generate_seed()
    started_at = get_current_time()
    return Attempt(
        institute_id=exam.institute_id,
        exam=exam,
        member_id=member_id,
        batch_id=batch_id,
        number=number,
        seed=seed,
        order=paper.create_order(seed, shuffle_questions=exam.shuffle_questions),
        started_at=started_at,
        deadline=calculate_deadline(started_at, exam.duration_min, exam.closes_at),
    )
