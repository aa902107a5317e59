"""The rows of the live monitor."""

from collections.abc import Collection
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Result,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    exists,
    func,
    literal,
    select,
    true,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB, distinct_on

from chalkline.attempts.models import Answer, Attempt, AttemptStatus
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.pagination import Page, PageQuery, fetch_page, limit_to_page
from chalkline.exams.models import ExamBatch
from chalkline.exams.service import load_exam
from chalkline.members.models import (
    LINKS_ACTIVE_STUDENT,
    LOWERCASE_NAME,
    NAME_ORDER,
    BatchMember,
    Member,
)
from chalkline.members.scope import select_visible_batch_ids
from chalkline.proctoring.models import IdentityReview, Presence, ProctorEvent, ProctorEventType
from chalkline.proctoring.schemas import MonitorRow, MonitorSummary

FLAG_COUNTS = (
    select(ProctorEvent.type, func.count().label("event_count"))
    .where(ProctorEvent.attempt_id == Attempt.id, ProctorEvent.type != ProctorEventType.SELFIE)
    .group_by(ProctorEvent.type)
    .correlate(Attempt)
    .subquery()
)
FLAGS = select(func.jsonb_object_agg(FLAG_COUNTS.c.type, FLAG_COUNTS.c.event_count))
LAST_PRESENCE_AT = select(func.max(Presence.changed_at)).where(Presence.member_id == Member.id)
IS_ONLINE = exists().where(Presence.member_id == Member.id, Presence.socket_id.is_not(None))

SELECT_ROWS = select(
    Member.id.label("member_id"),
    Member.name,
    Attempt.id.label("attempt_id"),
    func.coalesce(cast(Attempt.status, Text), "not_started").label("status"),
    Attempt.deadline,
    Attempt.locked_at,
    Attempt.score,
    func.coalesce(Attempt.readmit_count, 0).label("readmit_count"),
    func.coalesce(FLAGS.scalar_subquery(), literal({}, JSONB)).label("flags"),
    select(IdentityReview.verdict).filter_by(attempt_id=Attempt.id).label("identity"),
    IS_ONLINE.label("is_online"),
    LAST_PRESENCE_AT.label("last_seen_at"),
).select_from(Member)

# The answers of concurrent attempts share heap pages, which one scan reads only once.
SELECT_ANSWERED_COUNTS = (
    select(Answer.attempt_id, func.count().filter(func.cardinality(Answer.values) > 0))
    .where(Answer.attempt_id == any_(bindparam("attempt_ids", type_=ARRAY(Uuid))))
    .group_by(Answer.attempt_id)
)


def build_batch_condition(actor: Actor, batch_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Management sees every batch of an exam that load_exam has authorized."""
    if actor.role is Role.MANAGEMENT:
        return true()
    return batch_id.in_(select_visible_batch_ids(actor))


def select_member_id_sets(actor: Actor, exam_id: UUID) -> tuple[Select[UUID], Select[UUID]]:
    """Select the actor's students who are assigned the exam, and those who have attempted it."""
    batch_ids = select(ExamBatch.batch_id).where(
        ExamBatch.exam_id == exam_id, build_batch_condition(actor, ExamBatch.batch_id)
    )
    assigned_ids = select(BatchMember.member_id).where(
        BatchMember.batch_id.in_(batch_ids), LINKS_ACTIVE_STUDENT
    )
    attempted_ids = select(Attempt.member_id).where(
        Attempt.exam_id == exam_id, build_batch_condition(actor, Attempt.batch_id)
    )
    return assigned_ids, attempted_ids


@lru_cache(maxsize=256)
def select_student_count(actor: Actor, exam_id: UUID) -> Select[int]:
    member_ids = union_all(*select_member_id_sets(actor, exam_id)).subquery()
    return select(func.count(member_ids.c.member_id.distinct()))


@lru_cache(maxsize=256)
def select_sort_key_sets(actor: Actor, exam_id: UUID) -> list[Select[str, UUID]]:
    sort_keys = select(LOWERCASE_NAME.label("lowercase_name"), Member.id)
    return [
        sort_keys.where(Member.institute_id == actor.institute_id, Member.id.in_(member_ids))
        for member_ids in select_member_id_sets(actor, exam_id)
    ]


@lru_cache(maxsize=256)
def select_latest_rows(actor: Actor, exam_id: UUID) -> Executable:
    """Select the rows of the parameter `member_ids`. Building this costs more than running it."""
    is_visible_attempt = and_(
        Attempt.member_id == Member.id,
        Attempt.exam_id == exam_id,
        build_batch_condition(actor, Attempt.batch_id),
    )
    return (
        SELECT_ROWS.outerjoin(Attempt, is_visible_attempt)
        .where(Member.id == any_(bindparam("member_ids", type_=ARRAY(Uuid))))
        .ext(distinct_on(*NAME_ORDER))
        .order_by(*NAME_ORDER, Attempt.number.desc())
    )


def serialize_rows(result: Result[*tuple[Any, ...]]) -> list[MonitorRow]:
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result]
    parameters = {"attempt_ids": [row["attempt_id"] for row in rows if row["attempt_id"]]}
    answered_counts = dict(db.session.execute(SELECT_ANSWERED_COUNTS, parameters).all())
    return [
        MonitorRow(**row, answered_count=answered_counts.get(row["attempt_id"], 0)) for row in rows
    ]


def load_rows(actor: Actor, exam_id: UUID, member_ids: Collection[UUID]) -> list[MonitorRow]:
    statement = select_latest_rows(actor, exam_id)
    return serialize_rows(db.session.execute(statement, {"member_ids": list(member_ids)}))


def load_attempt_row(attempt: Attempt) -> MonitorRow:
    statement = SELECT_ROWS.join(Attempt).where(Attempt.id == attempt.id)
    [row] = serialize_rows(db.session.execute(statement))
    return row


def list_rows(actor: Actor, exam_id: UUID, query: PageQuery) -> Page[MonitorRow]:
    """Page by name: an order by status would move rows between pages during an exam."""
    load_exam(actor, exam_id)
    # A page of the union lies within the same page of each set, which ix_members_name can supply.
    candidates = union(
        *(limit_to_page(keys, query, NAME_ORDER) for keys in select_sort_key_sets(actor, exam_id))
    ).subquery()
    page = fetch_page(
        select(candidates.c.id),
        query,
        order_by=[candidates.c.lowercase_name, candidates.c.id],
        serialize=lambda member_id: member_id,
        total_count=db.session.scalars(select_student_count(actor, exam_id)).one(),
    )
    return page.replace_items(load_rows(actor, exam_id, page.items))


def summarize_exam(actor: Actor, exam_id: UUID) -> MonitorSummary:
    load_exam(actor, exam_id)
    counts = select(
        func.count().filter(Attempt.status == AttemptStatus.IN_PROGRESS).label("writing_count"),
        func.count().filter(Attempt.status == AttemptStatus.LOCKED).label("locked_count"),
    ).where(Attempt.exam_id == exam_id, build_batch_condition(actor, Attempt.batch_id))
    return MonitorSummary.model_validate(db.session.execute(counts).one())
