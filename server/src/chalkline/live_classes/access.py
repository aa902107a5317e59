"""Who may see a class, and who may be in it."""

from enum import Enum, auto
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_, select

from chalkline.auth.models import AuthSession
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import ConflictError, ForbiddenError, NotFoundError
from chalkline.institutes.models import Batch
from chalkline.live_classes.models import LiveClass, LiveClassStatus, PresenceInterval
from chalkline.members.models import BatchMember, ClassroomTeacher, Member, MemberStatus
from chalkline.members.scope import select_visible_classroom_ids

SELECT_OPEN_INTERVAL_ID = select(PresenceInterval.id).filter_by(
    live_class_id=bindparam("live_class_id"),
    member_id=bindparam("member_id"),
    session_id=bindparam("session_id"),
    left_at=None,
)


class Lock(Enum):
    """A change to one member's own rows takes SHARED. A change to the room takes EXCLUSIVE."""

    SHARED = auto()
    EXCLUSIVE = auto()


def build_visibility_condition(actor: Actor) -> ColumnElement[bool]:
    is_own_institute = LiveClass.institute_id == actor.institute_id
    if actor.role is Role.MANAGEMENT:
        return is_own_institute
    return is_own_institute & LiveClass.classroom_id.in_(select_visible_classroom_ids(actor))


# The same rule for a statement that has both Member and LiveClass, and so needs no actor.
MEMBER_HAS_ACCESS = (Member.institute_id == LiveClass.institute_id) & or_(
    Member.role == Role.MANAGEMENT,
    select(BatchMember)
    .join(Batch)
    .where(BatchMember.member_id == Member.id, Batch.classroom_id == LiveClass.classroom_id)
    .correlate(Member, LiveClass)
    .exists(),
    select(ClassroomTeacher)
    .filter_by(teacher_id=Member.id, classroom_id=LiveClass.classroom_id)
    .correlate(Member, LiveClass)
    .exists(),
)
# True while a PresenceInterval's session is signed in as an active member who has access.
INTERVAL_HAS_ACCESS = (
    select(AuthSession.id)
    .join(Member, Member.auth_user_id == AuthSession.auth_user_id)
    .join(LiveClass, MEMBER_HAS_ACCESS)
    .where(
        AuthSession.id == PresenceInterval.session_id,
        LiveClass.id == PresenceInterval.live_class_id,
        Member.status == MemberStatus.ACTIVE,
    )
    .exists()
)


def apply_lock(statement: Select[LiveClass], lock: Lock | None) -> Select[LiveClass]:
    if lock:
        statement = statement.with_for_update(
            of=LiveClass, read=lock is Lock.SHARED, key_share=lock is Lock.EXCLUSIVE
        )
    return statement.execution_options(populate_existing=True)


def lock_live_class(live_class_id: UUID, lock: Lock = Lock.EXCLUSIVE) -> LiveClass:
    """Load a class for work that has no actor."""
    statement = select(LiveClass).filter_by(id=live_class_id)
    return db.session.scalars(apply_lock(statement, lock)).one()


@cache
def build_load_statement(lock: Lock | None) -> Select[LiveClass]:
    statement = (
        select(LiveClass)
        .join(Member, MEMBER_HAS_ACCESS)
        .where(LiveClass.id == bindparam("live_class_id"), Member.id == bindparam("member_id"))
    )
    return apply_lock(statement, lock)


def load_live_class(actor: Actor, live_class_id: UUID, lock: Lock | None = None) -> LiveClass:
    parameters = {"live_class_id": live_class_id, "member_id": actor.member_id}
    live_class = db.session.scalar(build_load_statement(lock), parameters)
    if live_class is None:
        raise NotFoundError("LiveClass", live_class_id)
    return live_class


def validate_not_ended(live_class: LiveClass) -> None:
    if live_class.status is LiveClassStatus.ENDED:
        raise ConflictError("class_ended", f"LiveClass has ended: id={live_class.id}")


def load_running_class(actor: Actor, live_class_id: UUID, lock: Lock | None = None) -> LiveClass:
    live_class = load_live_class(actor, live_class_id, lock)
    validate_not_ended(live_class)
    if live_class.status is LiveClassStatus.SCHEDULED:
        raise ConflictError("class_not_started", f"LiveClass has not started: id={live_class_id}")
    return live_class


def load_joined_class(actor: Actor, live_class_id: UUID, lock: Lock | None = None) -> LiveClass:
    """Load a running class that the actor's session has joined and has not left."""
    live_class = load_running_class(actor, live_class_id, lock)
    parameters = {
        "live_class_id": live_class_id,
        "member_id": actor.member_id,
        "session_id": actor.session_id,
    }
    # A separate statement sees a removal that committed while the first waited for `lock`.
    if db.session.connection().scalar(SELECT_OPEN_INTERVAL_ID, parameters) is None:
        raise ForbiddenError("not_in_class", f"Send class:join first: id={live_class_id}")
    return live_class


def select_student_ids(classroom_id: UUID) -> Select[UUID]:
    """Select the active students of the classroom's batches."""
    enrolled_ids = select(BatchMember.member_id).join(Batch).filter_by(classroom_id=classroom_id)
    return select(Member.id).where(
        Member.id.in_(enrolled_ids),
        Member.role == Role.STUDENT,
        Member.status == MemberStatus.ACTIVE,
    )
