from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select
from sqlalchemy.orm import aliased

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.pagination import Page, fetch_page
from chalkline.exams.models import Exam, ExamBatch, ExamKind, ExamStatus
from chalkline.exams.schemas import ExamSummary
from chalkline.exams.service import load_exam, select_visible_exams
from chalkline.institutes.service import load_institute
from chalkline.members.scope import select_visible_batch_ids
from chalkline.planner.schemas import DuplicateValues, OverlapRequest, PlannedExam, PlannerQuery
from chalkline.questions.models import Question

COPY_SUFFIX = " (copy)"
MAX_TITLE_LENGTH = 200
ONE_WEEK = timedelta(weeks=1)

Instant = datetime | SQLColumnExpression[datetime]


def load_timezone(actor: Actor) -> ZoneInfo:
    return ZoneInfo(load_institute(actor).timezone)


def build_overlap_condition(opens_at: Instant, closes_at: Instant) -> ColumnElement[bool]:
    """Practice tests stay open for weeks and closed exams are past, so neither counts."""
    return and_(
        Exam.kind == ExamKind.EXAM,
        Exam.closes_at > get_current_time(),
        Exam.opens_at < closes_at,
        Exam.closes_at > opens_at,
    )


def find_overlapped_ids(actor: Actor, exams: Sequence[PlannedExam]) -> set[UUID]:
    """Return the ids of the `exams` that overlap another exam of a batch that the actor sees."""
    candidate_ids = [
        exam.id
        for exam in exams
        if exam.kind is ExamKind.EXAM and exam.status is not ExamStatus.CLOSED
    ]
    candidate, candidate_link = aliased(Exam), aliased(ExamBatch)
    overlapping_exams = (
        select(Exam.id)
        .join(ExamBatch)
        .where(
            ExamBatch.batch_id == candidate_link.batch_id,
            Exam.id != candidate.id,
            build_overlap_condition(candidate.opens_at, candidate.closes_at),
        )
    )
    return set(
        db.session.scalars(
            select(candidate.id)
            .join(candidate_link, candidate_link.exam_id == candidate.id)
            .where(
                candidate.id.in_(candidate_ids),
                candidate_link.batch_id.in_(select_visible_batch_ids(actor)),
                overlapping_exams.exists(),
            )
        )
    )


def serialize_exam(exam: Exam, batch_ids: list[UUID]) -> PlannedExam:
    return PlannedExam(**dict(ExamSummary.model_validate(exam)), batch_ids=batch_ids)


def list_planned_exams(actor: Actor, query: PlannerQuery) -> Page[PlannedExam]:
    timezone = load_timezone(actor)
    statement = select_visible_exams(actor).where(
        Exam.closes_at > datetime.combine(query.starts_on, time.min, timezone),
        Exam.opens_at <= datetime.combine(query.ends_on, time.max, timezone),
    )
    if query.batch_id:
        statement = statement.where(Exam.batch_links.any(batch_id=query.batch_id))
    batch_ids = select(func.array_agg(ExamBatch.batch_id)).where(ExamBatch.exam_id == Exam.id)
    page = fetch_page(
        statement.add_columns(batch_ids.scalar_subquery()),
        query,
        order_by=[Exam.opens_at, Exam.id],
        serialize=serialize_exam,
    )
    overlapped_ids = find_overlapped_ids(actor, page.items)
    for exam in page.items:
        exam.has_overlap = exam.id in overlapped_ids
    return page


def list_overlapping_exams(actor: Actor, body: OverlapRequest) -> Page[ExamSummary]:
    is_shared_batch = and_(
        ExamBatch.batch_id.in_(body.batch_ids),
        ExamBatch.batch_id.in_(select_visible_batch_ids(actor)),
    )
    statement = select(Exam).where(
        Exam.batch_links.any(is_shared_batch),
        build_overlap_condition(body.opens_at, body.closes_at),
    )
    if body.exam_id:
        statement = statement.where(Exam.id != body.exam_id)
    return fetch_page(
        statement, body, order_by=[Exam.opens_at, Exam.id], serialize=ExamSummary.model_validate
    )


def build_duplicate_values(actor: Actor, exam_id: UUID) -> DuplicateValues:
    exam = load_exam(actor, exam_id)
    visible_batch_ids = set(db.session.scalars(select_visible_batch_ids(actor)))
    bank_ids = set(
        db.session.scalars(select(Question.id).where(Question.id.in_(exam.question_ids)))
    )
    week_count = max(0, (get_current_time() - exam.opens_at) // ONE_WEEK) + 1
    # Adding weeks in the local zone keeps the time of day across a daylight-saving change.
    local_opens_at = exam.opens_at.astimezone(load_timezone(actor)) + week_count * ONE_WEEK
    opens_at = local_opens_at.astimezone(UTC)
    return DuplicateValues(
        title=exam.title[: MAX_TITLE_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX,
        batch_ids=[batch_id for batch_id in exam.batch_ids if batch_id in visible_batch_ids],
        question_ids=[question_id for question_id in exam.question_ids if question_id in bank_ids],
        opens_at=opens_at,
        closes_at=opens_at + (exam.closes_at - exam.opens_at),
    )
