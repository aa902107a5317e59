import re
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.contacts import normalize_email, normalize_phone
from chalkline.core.database import (
    apply_changes,
    db,
    delete_unused_record,
    load_record,
    translate_violations,
)
from chalkline.core.errors import ConflictError, InvalidInputError, NotFoundError
from chalkline.core.pagination import Page, PageQuery, fetch_page
from chalkline.institutes.models import Batch, Classroom, Institute, Subject
from chalkline.institutes.schemas import InstituteUpdate, SubjectInput, SubjectResponse
from chalkline.institutes.signals import currency_changing

UPI_ID_PATTERN = re.compile(r"[A-Za-z0-9._-]+@[A-Za-z0-9]+(\.ifsc\.npci)?")


def authorize_institute(actor: Actor, institute_id: UUID) -> Actor:
    """Return `actor` if `institute_id` is the actor's own institute."""
    if institute_id != actor.institute_id:
        raise NotFoundError("Institute", institute_id)
    return actor


def load_institute(actor: Actor) -> Institute:
    return db.session.get_one(Institute, actor.institute_id)


def get_local_date(institute: Institute) -> date:
    return get_current_time().astimezone(ZoneInfo(institute.timezone)).date()


def get_day_start(institute: Institute, day: date) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(institute.timezone))


def update_institute(actor: Actor, body: InstituteUpdate) -> Institute:
    institute = load_institute(actor)
    if body.upi_id and not UPI_ID_PATTERN.fullmatch(body.upi_id):
        raise InvalidInputError(
            "invalid_upi_id", f"upiId must be name@handle: upiId={body.upi_id!r}", field="upiId"
        )
    if body.currency and body.currency != institute.currency:
        currency_changing.send(institute)
    apply_changes(institute, body.get_changes())
    institute.upi_id = institute.upi_id or None
    email, phone = institute.contact_email, institute.contact_phone
    institute.contact_email = normalize_email(email, field="contactEmail") if email else None
    institute.contact_phone = (
        normalize_phone(phone, institute.country, field="contactPhone") if phone else None
    )
    db.session.commit()
    return institute


def flush_named_record(record: Subject | Classroom | Batch) -> None:
    """Write `record`, whose name must be unique in its institute, ignoring case."""
    duplicate_error = ConflictError(
        "duplicate_name", f"name is already in use: name={record.name!r}", field="name"
    )
    with translate_violations({f"uq_{record.__tablename__}_name": duplicate_error}):
        db.session.add(record)
        db.session.flush()


def list_subjects(actor: Actor, query: PageQuery) -> Page[SubjectResponse]:
    return fetch_page(
        select(Subject).where(Subject.institute_id == actor.institute_id),
        query,
        order_by=[Subject.created_at, Subject.id],
        serialize=SubjectResponse.model_validate,
    )


def create_subject(actor: Actor, body: SubjectInput) -> Subject:
    subject = Subject(institute_id=actor.institute_id, name=body.name)
    flush_named_record(subject)
    db.session.commit()
    return subject


def update_subject(actor: Actor, subject_id: UUID, body: SubjectInput) -> Subject:
    subject = load_record(Subject, actor, subject_id)
    subject.name = body.name
    flush_named_record(subject)
    db.session.commit()
    return subject


def delete_subject(actor: Actor, subject_id: UUID) -> None:
    delete_unused_record(load_record(Subject, actor, subject_id))
