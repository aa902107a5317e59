"""Batches: the groups of students that belong to a classroom."""

from uuid import UUID

from sqlalchemy import func, select

from chalkline.classrooms.schemas import BatchCreate, BatchResponse, BatchUpdate
from chalkline.core.access import Actor
from chalkline.core.database import (
    apply_changes,
    db,
    delete_unused_record,
    load_record,
    translate_violations,
)
from chalkline.core.errors import InvalidInputError
from chalkline.core.pagination import Page, PageQuery, fetch_page
from chalkline.institutes.models import Batch
from chalkline.institutes.service import flush_named_record
from chalkline.members.models import LINKS_ACTIVE_STUDENT, BatchMember
from chalkline.members.scope import authorize_classroom, select_visible_batch_ids


def add_student_counts(batches: list[BatchResponse]) -> None:
    rows = db.session.execute(
        select(BatchMember.batch_id, func.count())
        .where(BatchMember.batch_id.in_([batch.id for batch in batches]), LINKS_ACTIVE_STUDENT)
        .group_by(BatchMember.batch_id)
    )
    counts_by_batch_id = dict(rows.all())
    for batch in batches:
        batch.student_count = counts_by_batch_id.get(batch.id, 0)


def list_batches(actor: Actor, query: PageQuery) -> Page[BatchResponse]:
    page = fetch_page(
        select(Batch).where(Batch.id.in_(select_visible_batch_ids(actor))),
        query,
        order_by=[Batch.name, Batch.id],
        serialize=BatchResponse.model_validate,
    )
    add_student_counts(page.items)
    return page


def create_batch(actor: Actor, body: BatchCreate) -> BatchResponse:
    return save_batch(actor, Batch(institute_id=actor.institute_id), body)


def update_batch(actor: Actor, batch_id: UUID, body: BatchUpdate) -> BatchResponse:
    return save_batch(actor, load_record(Batch, actor, batch_id), body)


def delete_batch(actor: Actor, batch_id: UUID) -> None:
    delete_unused_record(load_record(Batch, actor, batch_id))


def save_batch(actor: Actor, batch: Batch, body: BatchCreate | BatchUpdate) -> BatchResponse:
    if "classroom_id" in body.model_fields_set:
        authorize_classroom(actor, body.classroom_id)
    apply_changes(batch, body.get_changes())
    term_order_error = InvalidInputError(
        "invalid_term",
        "termEndsOn must not be before termStartsOn: "
        f"termStartsOn={batch.term_starts_on}, termEndsOn={batch.term_ends_on}",
        field="termEndsOn",
    )
    with translate_violations({"ck_batches_term_order": term_order_error}):
        flush_named_record(batch)
    response = BatchResponse.model_validate(batch)
    add_student_counts([response])
    db.session.commit()
    return response
