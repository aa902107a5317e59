import re
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.orm import selectinload

from chalkline.core.access import Actor, Role
from chalkline.core.contacts import is_email, normalize_email, normalize_phone
from chalkline.core.database import apply_changes, db, load_record, translate_violations
from chalkline.core.errors import ConflictError, InvalidInputError
from chalkline.core.pagination import Page, fetch_page
from chalkline.core.realtime import get_member_room, socketio
from chalkline.institutes.models import Institute
from chalkline.institutes.schemas import InstituteCreate
from chalkline.institutes.service import load_institute
from chalkline.members.models import NAME_ORDER, BatchMember, ClassroomTeacher, Member, MemberStatus
from chalkline.members.schemas import MemberCreate, MemberQuery, MemberResponse, MemberUpdate
from chalkline.members.scope import authorize_batches

PHONE_SEARCH_PATTERN = re.compile(r"[+(]*\d[\d ()-]{4,}")


def build_search_condition(search: str) -> ColumnElement[bool]:
    # A number is typed with spaces or a trunk prefix, and stored in E.164.
    is_phone = PHONE_SEARCH_PATTERN.fullmatch(search)
    digits = re.sub(r"\D", "", search).removeprefix("0") if is_phone else search
    return or_(
        Member.name.icontains(search, autoescape=True),
        Member.email.contains(search.lower(), autoescape=True),
        Member.phone.contains(digits, autoescape=True),
    )


def list_members(actor: Actor, query: MemberQuery) -> Page[MemberResponse]:
    statement = (
        select(Member)
        .where(Member.institute_id == actor.institute_id)
        .options(selectinload(Member.batch_links))
    )
    if query.role:
        statement = statement.where(Member.role == query.role)
    if query.status:
        statement = statement.where(Member.status == query.status)
    if query.batch_id:
        statement = statement.where(Member.batch_links.any(batch_id=query.batch_id))
    if query.without_batch:
        statement = statement.where(~Member.batch_links.any())
    if query.search:
        statement = statement.where(build_search_condition(query.search))
    return fetch_page(
        statement,
        query,
        order_by=NAME_ORDER,
        serialize=MemberResponse.model_validate,
    )


def load_member(actor: Actor, member_id: UUID) -> Member:
    return load_record(Member, actor, member_id)


def create_member(actor: Actor, body: MemberCreate) -> Member:
    institute = load_institute(actor)
    member = Member(institute_id=institute.id, **body.get_changes(exclude=("batch_ids", "role")))
    member.role = body.role
    assign_batches(actor, member, body.batch_ids)
    flush_member(member, institute)
    db.session.commit()
    return member


def update_member(actor: Actor, member_id: UUID, body: MemberUpdate) -> Member:
    # The row lock stops two managers from deactivating each other concurrently.
    institute = db.session.get_one(
        Institute, actor.institute_id, with_for_update={"key_share": True}
    )
    member = load_member(actor, member_id)
    previous_contacts = {member.email, member.phone} - {None}

    if "batch_ids" in body.model_fields_set:
        assign_batches(actor, member, body.batch_ids)
    apply_changes(member, body.get_changes(exclude=("batch_ids",)))
    flush_member(member, institute)
    require_active_manager(institute)
    if member.role is Role.STUDENT:
        db.session.execute(delete(ClassroomTeacher).filter_by(teacher_id=member.id))

    is_contact_replaced = not previous_contacts <= {member.email, member.phone}
    is_access_revoked = is_contact_replaced or member.status is MemberStatus.INACTIVE
    if is_access_revoked:
        member.auth_user_id = uuid4()
    db.session.commit()
    if is_access_revoked:
        socketio.close_room(get_member_room(member.id))
    return member


def create_institute_with_manager(
    details: InstituteCreate, manager_name: str, manager_contact: str
) -> Member:
    institute = Institute(**details.get_changes())
    db.session.add(institute)
    db.session.flush()
    contact = {"email" if is_email(manager_contact) else "phone": manager_contact}
    body = MemberCreate.model_validate({"role": Role.MANAGEMENT, "name": manager_name, **contact})
    manager = Member(institute_id=institute.id, **body.get_changes())
    flush_member(manager, institute)
    db.session.commit()
    return manager


def assign_batches(actor: Actor, member: Member, batch_ids: list[UUID]) -> None:
    authorize_batches(actor, batch_ids)
    links_by_batch_id = {link.batch_id: link for link in member.batch_links}
    member.batch_links = [
        links_by_batch_id.get(batch_id) or BatchMember(batch_id=batch_id)
        for batch_id in dict.fromkeys(batch_ids)
    ]


def flush_member(member: Member, institute: Institute) -> None:
    """Normalise the member's contacts and write the row."""
    member.email = normalize_email(member.email) if member.email else None
    member.phone = normalize_phone(member.phone, institute.country) if member.phone else None
    errors_by_constraint = {
        "ck_members_has_contact": InvalidInputError(
            "contact_required", "email or phone is required", field="email"
        ),
        "uq_members_email": ConflictError(
            "duplicate_email", f"email is already enrolled: email={member.email}", field="email"
        ),
        "uq_members_phone": ConflictError(
            "duplicate_phone", f"phone is already enrolled: phone={member.phone}", field="phone"
        ),
    }
    with translate_violations(errors_by_constraint):
        db.session.add(member)
        db.session.flush()


def require_active_manager(institute: Institute) -> None:
    has_active_manager = exists().where(
        Member.institute_id == institute.id,
        Member.role == Role.MANAGEMENT,
        Member.status == MemberStatus.ACTIVE,
    )
    if not db.session.scalar(select(has_active_manager)):
        raise ConflictError(
            "last_manager", f"An institute needs an active manager: institute_id={institute.id}"
        )
