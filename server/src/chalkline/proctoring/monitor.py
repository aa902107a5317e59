"""The rows of the live monitor."""

from collections.abc import Collection
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Executable,
    Select,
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
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import aliased

from chalkline.attempts.assignments import select_answered_count
from chalkline.attempts.loaders import build_visibility_condition
from chalkline.attempts.models import Attempt, AttemptStatus
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.pagination import Page, PageQuery, fetch_page
from chalkline.exams.models import ExamBatch
from chalkline.exams.service import load_exam
from chalkline.members.models import NAME_ORDER, BatchMember, Member, MemberStatus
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
    select_answered_count().label("answered_count"),
    Attempt.deadline,
    Attempt.locked_at,
    Attempt.score,
    func.coalesce(Attempt.readmit_count, 0).label("readmit_count"),
    func.coalesce(FLAGS.scalar_subquery(), literal({}, JSONB)).label("flags"),
    select(IdentityReview.verdict).filter_by(attempt_id=Attempt.id).label("identity"),
    IS_ONLINE.label("is_online"),
    LAST_PRESENCE_AT.label("last_seen_at"),
).select_from(Member)


@lru_cache(maxsize=256)
def select_monitored_member_ids(actor: Actor, exam_id: UUID) -> Select[UUID]:
    """Select the actor's students who are assigned the exam or have attempted it."""
    assigned_ids = (
        select(BatchMember.member_id)
        .join(ExamBatch, ExamBatch.batch_id == BatchMember.batch_id)
        .where(
            ExamBatch.exam_id == exam_id, ExamBatch.batch_id.in_(select_visible_batch_ids(actor))
        )
    )
    is_assigned = and_(
        Member.role == Role.STUDENT,
        Member.status == MemberStatus.ACTIVE,
        Member.id.in_(assigned_ids),
    )
    has_attempt = exists().where(
        Attempt.member_id == Member.id,
        Attempt.exam_id == exam_id,
        build_visibility_condition(actor),
    )
    return select(Member.id).where(
        Member.institute_id == actor.institute_id, is_assigned | has_attempt
    )


@lru_cache(maxsize=256)
def select_latest_rows(actor: Actor, exam_id: UUID) -> Executable:
    """Select the rows of the parameter `member_ids`. Building this costs more than running it."""
    later = aliased(Attempt)
    has_later_attempt = exists().where(
        later.member_id == Attempt.member_id,
        later.exam_id == exam_id,
        later.number > Attempt.number,
    )
    is_latest_attempt = and_(
        Attempt.member_id == Member.id,
        Attempt.exam_id == exam_id,
        build_visibility_condition(actor),
        ~has_later_attempt,
    )
    return (
        SELECT_ROWS.outerjoin(Attempt, is_latest_attempt)
        .where(Member.id == any_(bindparam("member_ids", type_=ARRAY(Uuid))))
        .order_by(*NAME_ORDER)
    )


def load_rows(actor: Actor, exam_id: UUID, member_ids: Collection[UUID]) -> list[MonitorRow]:
    rows = db.session.execute(select_latest_rows(actor, exam_id), {"member_ids": list(member_ids)})
    column_names = list(rows.keys())
    return [MonitorRow.model_validate(dict(zip(column_names, row, strict=True))) for row in rows]


def load_attempt_row(attempt: Attempt) -> MonitorRow:
    statement = SELECT_ROWS.join(Attempt).where(Attempt.id == attempt.id)
    return MonitorRow.model_validate(db.session.execute(statement).one())


def list_rows(actor: Actor, exam_id: UUID, query: PageQuery) -> Page[MonitorRow]:
    """Page by name: an order by status would move rows between pages during an exam."""
    load_exam(actor, exam_id)
    page = fetch_page(
        select_monitored_member_ids(actor, exam_id),
        query,
        order_by=NAME_ORDER,
        serialize=lambda member_id: member_id,
    )
    return page.replace_items(load_rows(actor, exam_id, page.items))


def summarize_exam(actor: Actor, exam_id: UUID) -> MonitorSummary:
    load_exam(actor, exam_id)
    counts = select(
        func.count().filter(Attempt.status == AttemptStatus.IN_PROGRESS).label("writing_count"),
        func.count().filter(Attempt.status == AttemptStatus.LOCKED).label("locked_count"),
    ).where(Attempt.exam_id == exam_id, build_visibility_condition(actor))
    return MonitorSummary.model_validate(db.session.execute(counts).one())
