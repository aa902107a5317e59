"""Classrooms and the allocation of teachers to them."""

from uuid import UUID

from sqlalchemy import Select, delete, func, select

from chalkline.classrooms.schemas import ClassroomCreate, ClassroomResponse, ClassroomUpdate
from chalkline.core.access import STAFF, Actor
from chalkline.core.database import apply_changes, db, delete_unused_record, load_record
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page, PageQuery, fetch_page
from chalkline.institutes.models import Classroom
from chalkline.institutes.service import flush_named_record
from chalkline.members.models import ClassroomTeacher, Member
from chalkline.members.scope import select_visible_classroom_ids


def select_classrooms() -> Select[Classroom, list[UUID]]:
    teacher_ids = select(ClassroomTeacher.teacher_id).filter_by(classroom_id=Classroom.id)
    return select(Classroom, func.array(teacher_ids.scalar_subquery()))


def serialize_classroom(classroom: Classroom, teacher_ids: list[UUID]) -> ClassroomResponse:
    return ClassroomResponse(id=classroom.id, name=classroom.name, teacher_ids=teacher_ids)


def list_classrooms(actor: Actor, query: PageQuery) -> Page[ClassroomResponse]:
    return fetch_page(
        select_classrooms().where(Classroom.id.in_(select_visible_classroom_ids(actor))),
        query,
        order_by=[Classroom.name, Classroom.id],
        serialize=serialize_classroom,
    )


def create_classroom(actor: Actor, body: ClassroomCreate) -> ClassroomResponse:
    return save_classroom(Classroom(institute_id=actor.institute_id), body)


def update_classroom(actor: Actor, classroom_id: UUID, body: ClassroomUpdate) -> ClassroomResponse:
    return save_classroom(load_record(Classroom, actor, classroom_id, for_update=True), body)


def delete_classroom(actor: Actor, classroom_id: UUID) -> None:
    delete_unused_record(load_record(Classroom, actor, classroom_id))


def save_classroom(
    classroom: Classroom, body: ClassroomCreate | ClassroomUpdate
) -> ClassroomResponse:
    apply_changes(classroom, body.get_changes(exclude=("teacher_ids",)))
    flush_named_record(classroom)
    if "teacher_ids" in body.model_fields_set:
        allocate_teachers(classroom, set(body.teacher_ids))
    row = db.session.execute(select_classrooms().where(Classroom.id == classroom.id)).one()
    db.session.commit()
    return serialize_classroom(*row)


def allocate_teachers(classroom: Classroom, teacher_ids: set[UUID]) -> None:
    staff_ids = db.session.scalars(
        select(Member.id).where(
            Member.id.in_(teacher_ids),
            Member.institute_id == classroom.institute_id,
            Member.role.in_(STAFF),
        )
    )
    if unknown_ids := teacher_ids - set(staff_ids):
        raise NotFoundError("Teacher", min(unknown_ids))
    db.session.execute(delete(ClassroomTeacher).filter_by(classroom_id=classroom.id))
    db.session.add_all(
        ClassroomTeacher(classroom_id=classroom.id, teacher_id=teacher_id)
        for teacher_id in teacher_ids
    )
