"""Counts of members, and moving all the students of a batch."""

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import InvalidInputError
from chalkline.members.models import IS_ACTIVE_STUDENT, BatchMember, Member, MemberStatus
from chalkline.members.schemas import BatchMove, MemberCounts
from chalkline.members.scope import authorize_batches


def count_members(actor: Actor) -> MemberCounts:
    is_student = Member.role == Role.STUDENT
    active_members = select(func.count()).where(
        Member.institute_id == actor.institute_id, Member.status == MemberStatus.ACTIVE
    )
    counts_by_role = dict(
        db.session.execute(
            active_members.with_only_columns(Member.role, func.count()).group_by(Member.role)
        ).all()
    )
    return MemberCounts(
        student_count=counts_by_role.get(Role.STUDENT, 0),
        teacher_count=counts_by_role.get(Role.TEACHER, 0),
        unassigned_student_count=db.session.execute(
            active_members.where(is_student, ~Member.batch_links.any())
        ).scalar_one(),
    )


def move_students(actor: Actor, body: BatchMove) -> None:
    """Move the active students of one batch, or those in no batch, to another."""
    source_id, target_id = body.from_batch_id, body.to_batch_id
    authorize_batches(actor, [target_id, source_id or target_id])
    if source_id == target_id:
        raise InvalidInputError(
            "same_batch", "toBatchId must differ from fromBatchId", field="toBatchId"
        )
    is_in_source = (
        Member.batch_links.any(batch_id=source_id) if source_id else ~Member.batch_links.any()
    )
    student_ids = select(Member.id).where(
        Member.institute_id == actor.institute_id, IS_ACTIVE_STUDENT
    )
    new_links = student_ids.where(is_in_source).add_columns(literal(target_id))
    db.session.execute(
        insert(BatchMember)
        .from_select(["member_id", "batch_id"], new_links)
        .on_conflict_do_nothing()
    )
    if source_id:
        db.session.execute(
            delete(BatchMember).where(
                BatchMember.batch_id == source_id, BatchMember.member_id.in_(student_ids)
            )
        )
    db.session.commit()
