"""Loads and authorizes attempts, and takes their row locks in the one safe order."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.exams.models import Exam
from chalkline.members.scope import select_visible_batch_ids

RowT = TypeVar("RowT")

IS_MEMBERS_ATTEMPT = (Attempt.id == bindparam("attempt_id")) & (
    Attempt.member_id == bindparam("member_id")
)
SELECT_ATTEMPT = (
    select(Attempt).where(IS_MEMBERS_ATTEMPT).options(joinedload(Attempt.exam, innerjoin=True))
)
LOCK_EXAM = (
    select(Exam)
    .join(Attempt)
    .where(IS_MEMBERS_ATTEMPT)
    .with_for_update(of=Exam, read=True)
    .execution_options(populate_existing=True)
)
LOCK_ATTEMPT = (
    select(Attempt)
    .where(Attempt.id == bindparam("attempt_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def build_visibility_condition(actor: Actor) -> ColumnElement[bool]:
    if actor.role is Role.STUDENT:
        return Attempt.member_id == actor.member_id
    return Attempt.batch_id.in_(select_visible_batch_ids(actor))


def execute_visible(statement: Select[RowT], actor: Actor, attempt_id: UUID) -> RowT:
    """Run one of the statements above. A student's own attempt needs no statement to be built."""
    member_id: UUID | None = actor.member_id
    if actor.role is not Role.STUDENT:
        member_id = db.session.scalar(
            select(Attempt.member_id).where(
                Attempt.id == attempt_id, build_visibility_condition(actor)
            )
        )
    record = db.session.scalar(statement, {"attempt_id": attempt_id, "member_id": member_id})
    if record is None:
        raise NotFoundError("Attempt", attempt_id)
    return record


def load_attempt(actor: Actor, attempt_id: UUID) -> Attempt:
    return execute_visible(SELECT_ATTEMPT, actor, attempt_id)


def lock_attempt(actor: Actor, attempt_id: UUID) -> Attempt:
    """Lock the exam FOR SHARE and then the attempt FOR UPDATE.

    The exam lock blocks a concurrent edit, release or regrade. The attempt lock waits for saves
    in flight, which hold FOR SHARE, and blocks later ones.
    """
    exam = execute_visible(LOCK_EXAM, actor, attempt_id)
    attempt = db.session.scalars(LOCK_ATTEMPT, {"attempt_id": attempt_id}).one()
    set_committed_value(attempt, "exam", exam)
    return attempt
