"""Binds an unfinished proctored attempt to one sign-in."""

from uuid import UUID

from sqlalchemy import exists, select

from chalkline.attempts.models import Answer, Attempt
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import ConflictError


def can_change_session(attempt: Attempt) -> bool:
    """A readmit admits one other session, unless the bound session has saved an answer since."""
    if attempt.transferable_since is None:
        return False
    has_later_answer = exists().where(
        Answer.attempt_id == attempt.id, Answer.saved_at > attempt.transferable_since
    )
    return not db.session.scalar(select(has_later_answer))


def claim_attempt(actor: Actor, attempt: Attempt) -> None:
    """Refuse a student's other session, unless a readmit admits it. The caller commits."""
    is_bound_elsewhere = attempt.session_id not in (None, actor.session_id)
    if actor.role is Role.STUDENT and attempt.submitted_at is None and is_bound_elsewhere:
        transfer_attempt(actor.session_id, attempt.id)


def transfer_attempt(session_id: UUID, attempt_id: UUID) -> None:
    attempt = db.session.get_one(Attempt, attempt_id, with_for_update=True, populate_existing=True)
    if attempt.session_id != session_id and not can_change_session(attempt):
        raise ConflictError(
            "attempt_on_other_device", f"Attempt is bound to another session: id={attempt.id}"
        )
    attempt.session_id = session_id
    attempt.transferable_since = None
    db.session.flush()
