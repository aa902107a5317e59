"""Which classrooms and batches an actor may see. Features filter their records with these."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select

from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.institutes.models import Batch, Classroom
from chalkline.members.models import BatchMember, ClassroomTeacher


def select_visible_batch_ids(actor: Actor) -> Select[UUID]:
    match actor.role:
        case Role.STUDENT:
            statement = select(BatchMember.batch_id).where(BatchMember.member_id == actor.member_id)
        case Role.TEACHER:
            classroom_ids = select_visible_classroom_ids(actor)
            statement = select(Batch.id).where(Batch.classroom_id.in_(classroom_ids))
        case Role.MANAGEMENT:
            statement = select(Batch.id).where(Batch.institute_id == actor.institute_id)
    return statement.correlate(None)


def select_visible_classroom_ids(actor: Actor) -> Select[UUID]:
    match actor.role:
        case Role.STUDENT:
            batch_ids = select_visible_batch_ids(actor)
            statement = select(Batch.classroom_id).where(Batch.id.in_(batch_ids))
        case Role.TEACHER:
            statement = select(ClassroomTeacher.classroom_id).where(
                ClassroomTeacher.teacher_id == actor.member_id
            )
        case Role.MANAGEMENT:
            statement = select(Classroom.id).where(Classroom.institute_id == actor.institute_id)
    return statement.correlate(None)


def authorize_batches(actor: Actor, batch_ids: Collection[UUID]) -> None:
    hidden_ids = set(batch_ids) - set(db.session.scalars(select_visible_batch_ids(actor)))
    if hidden_ids:
        raise NotFoundError("Batch", min(hidden_ids))


def authorize_classroom(actor: Actor, classroom_id: UUID) -> None:
    if classroom_id not in set(db.session.scalars(select_visible_classroom_ids(actor))):
        raise NotFoundError("Classroom", classroom_id)
