"""Lets a teacher unlock, extend or reopen an attempt, or move it to another phone."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from chalkline.attempts.grading import grade_attempts
from chalkline.attempts.loaders import lock_attempt
from chalkline.attempts.models import Attempt, AttemptStatus
from chalkline.attempts.schemas import AttemptState
from chalkline.attempts.service import serialize_state
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import ConflictError, InvalidInputError
from chalkline.core.realtime import ServerEvent, get_member_room
from chalkline.proctoring.models import Readmission
from chalkline.proctoring.schemas import AttemptReference

# An identical request within this interval is a double tap or a retry.
DUPLICATE_INTERVAL = timedelta(seconds=20)

ATTEMPT_READMITTED = ServerEvent("attempt:readmitted", AttemptReference)


def readmit_attempt(actor: Actor, attempt_id: UUID, extra_minutes: int) -> AttemptState:
    attempt = lock_attempt(actor, attempt_id)
    if attempt.exam.released_at:
        if attempt.status is not AttemptStatus.LOCKED:
            raise ConflictError("exam_released", f"No time is given after release: id={attempt_id}")
        extra_minutes = 0
        grade_attempts(attempt.exam, [attempt], is_abandoned=False)
        attempt.readmit_count += 1
    elif is_duplicate_request(attempt, extra_minutes):
        return serialize_state(attempt)
    else:
        resume_attempt(attempt, extra_minutes)

    attempt.locked_at = None
    attempt.lock_sequence = None
    db.session.add(
        Readmission(
            attempt_id=attempt.id, readmitted_by=actor.member_id, extra_minutes=extra_minutes
        )
    )
    db.session.commit()
    ATTEMPT_READMITTED.emit(
        AttemptReference(attempt_id=attempt.id), [get_member_room(attempt.member_id)]
    )
    return serialize_state(attempt)


def is_duplicate_request(attempt: Attempt, extra_minutes: int) -> bool:
    has_recent_match = exists().where(
        Readmission.attempt_id == attempt.id,
        Readmission.extra_minutes == extra_minutes,
        Readmission.created_at > get_current_time() - DUPLICATE_INTERVAL,
    )
    is_unchanged = attempt.status is AttemptStatus.IN_PROGRESS and attempt.transferable_since
    return bool(is_unchanged and db.session.scalar(select(has_recent_match)))


def validate_reopening(attempt: Attempt, extra_minutes: int) -> None:
    if extra_minutes == 0:
        raise InvalidInputError(
            "extra_minutes_required", "Reopening needs extraMinutes above 0", field="extraMinutes"
        )
    has_later_attempt = exists().where(
        Attempt.exam_id == attempt.exam_id,
        Attempt.member_id == attempt.member_id,
        Attempt.number > attempt.number,
    )
    if db.session.scalar(select(has_later_attempt)):
        raise ConflictError("later_attempt_exists", f"Not the latest attempt: id={attempt.id}")


def calculate_new_deadline(attempt: Attempt, extra_minutes: int) -> datetime:
    now = get_current_time()
    remaining_time = timedelta(0)
    if attempt.status is not AttemptStatus.GRADED:
        remaining_time = max(attempt.deadline - (attempt.locked_at or now), timedelta(0))
    return now + remaining_time + timedelta(minutes=extra_minutes)


def resume_attempt(attempt: Attempt, extra_minutes: int) -> None:
    if attempt.status is AttemptStatus.GRADED:
        validate_reopening(attempt, extra_minutes)
    attempt.transferable_since = get_current_time()
    if attempt.status is AttemptStatus.IN_PROGRESS and extra_minutes == 0:
        return
    attempt.deadline = calculate_new_deadline(attempt, extra_minutes)
    attempt.status = AttemptStatus.IN_PROGRESS
    attempt.readmit_count += 1
    attempt.background_count = 0
    attempt.submitted_at = None
    attempt.is_abandoned = False
    attempt.score = None
