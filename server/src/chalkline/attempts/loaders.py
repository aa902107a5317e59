"""Loads and authorizes attempts, and takes their row locks in the one safe order."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.exams.models import Exam
from chalkline.members.scope import select_visible_batch_ids


def build_visibility_condition(actor: Actor) -> ColumnElement[bool]:
    if actor.role is Role.STUDENT:
        return Attempt.member_id == actor.member_id
    return Attempt.batch_id.in_(select_visible_batch_ids(actor))


def load_attempt(actor: Actor, attempt_id: UUID) -> Attempt:
    attempt = db.session.scalar(
        select(Attempt)
        .where(Attempt.id == attempt_id, build_visibility_condition(actor))
        .options(joinedload(Attempt.exam, innerjoin=True))
    )
    if attempt is None:
        raise NotFoundError("Attempt", attempt_id)
    return attempt


def lock_attempt(actor: Actor, attempt_id: UUID) -> Attempt:
    """Lock the exam FOR SHARE and then the attempt FOR UPDATE.

    The exam lock blocks a concurrent edit, release or regrade. The attempt lock waits for saves
    in flight, which hold FOR SHARE, and blocks later ones.
    """
    exam = db.session.scalar(
        select(Exam)
        .join(Attempt)
        .where(Attempt.id == attempt_id, build_visibility_condition(actor))
        .with_for_update(of=Exam, read=True)
        .execution_options(populate_existing=True)
    )
    if exam is None:
        raise NotFoundError("Attempt", attempt_id)
    attempt = db.session.get_one(Attempt, attempt_id, with_for_update=True, populate_existing=True)
    attempt.exam = exam
    return attempt
