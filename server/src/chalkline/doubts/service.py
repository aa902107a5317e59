from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import selectinload

from chalkline.attempts.models import Answer, Attempt
from chalkline.content.loaders import load_content
from chalkline.content.models import Content
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page, fetch_page
from chalkline.doubts.access import (
    IS_DOUBTED_COPY,
    build_doubt_condition,
    select_releasing_attempts,
)
from chalkline.doubts.models import Doubt, DoubtStatus
from chalkline.doubts.schemas import (
    DoubtCreate,
    DoubtFields,
    DoubtQuery,
    DoubtResponse,
    DoubtSummary,
)
from chalkline.exams.models import Exam, ExamQuestion
from chalkline.members.models import Member

IS_OPEN = Doubt.answer_id.is_(None)
CONDITIONS_BY_STATUS = {DoubtStatus.OPEN: IS_OPEN, DoubtStatus.ANSWERED: ~IS_OPEN}

SELECT_DOUBT_DETAILS: Select[*tuple[Any, ...]] = (
    select(
        Doubt,
        Member.name.label("student_name"),
        func.coalesce(Exam.title, Content.title).label("source_title"),
        Attempt.exam_id,
        ExamQuestion.text.label("question_text"),
        Answer.values,
    )
    .join_from(Doubt, Member, Member.id == Doubt.member_id)
    .outerjoin(Content, Content.id == Doubt.content_id)
    .outerjoin(Attempt, Attempt.id == Doubt.attempt_id)
    .outerjoin(Exam, Exam.id == Attempt.exam_id)
    .outerjoin(ExamQuestion, IS_DOUBTED_COPY)
    .outerjoin(
        Answer, and_(Answer.attempt_id == Attempt.id, Answer.question_id == Doubt.question_id)
    )
    .options(selectinload(Doubt.answer))
    .order_by(Doubt.created_at.desc(), Doubt.id.desc())
)


def describe_doubts(actor: Actor, *conditions: ColumnElement[bool]) -> list[DoubtResponse]:
    """Return the actor's doubts that meet `conditions`, newest first."""
    rows = db.session.execute(SELECT_DOUBT_DETAILS.where(build_doubt_condition(actor), *conditions))
    return [
        DoubtResponse(
            **dict(DoubtFields.model_validate(row.Doubt)),
            student_name=row.student_name,
            source_title=row.source_title,
            exam_id=row.exam_id,
            question_text=row.question_text,
            values=row.values or [],
        )
        for row in rows
    ]


def get_doubt(actor: Actor, doubt_id: UUID) -> DoubtResponse:
    doubts = describe_doubts(actor, Doubt.id == doubt_id)
    if not doubts:
        raise NotFoundError("Doubt", doubt_id)
    return doubts[0]


def list_doubts(actor: Actor, query: DoubtQuery) -> Page[DoubtResponse]:
    statement = select(Doubt.id).where(build_doubt_condition(actor))
    if query.status:
        statement = statement.where(CONDITIONS_BY_STATUS[query.status])
    if query.target_id:
        statement = statement.where(Doubt.target_id == query.target_id)
    page = fetch_page(
        statement,
        query,
        order_by=[Doubt.created_at, Doubt.id],
        descending=True,
        serialize=lambda doubt_id: doubt_id,
    )
    return page.replace_items(describe_doubts(actor, Doubt.id.in_(page.items)))


def summarize_doubts(actor: Actor) -> DoubtSummary:
    counts = select(
        func.count().filter(IS_OPEN).label("open_count"),
        func.count(Doubt.answer_id).label("answered_count"),
        func.count(Doubt.question_id.distinct()).filter(IS_OPEN).label("open_question_count"),
        func.count(Doubt.content_id.distinct()).filter(IS_OPEN).label("open_content_count"),
    ).where(build_doubt_condition(actor))
    return DoubtSummary.model_validate(db.session.execute(counts).one())


def load_releasing_attempt(actor: Actor, question_id: UUID, attempt_id: UUID | None) -> Attempt:
    statement = select_releasing_attempts(actor, question_id)
    if attempt_id:
        statement = statement.where(Attempt.id == attempt_id)
    attempt = db.session.scalar(
        statement.order_by(Attempt.started_at.desc(), Attempt.number.desc()).limit(1)
    )
    if attempt is None:
        raise NotFoundError("Released question", question_id)
    return attempt


def create_doubt(actor: Actor, body: DoubtCreate) -> DoubtResponse:
    target_id = body.get_target_id()
    doubt = Doubt(
        institute_id=actor.institute_id,
        member_id=actor.member_id,
        question_id=body.question_id,
        content_id=body.content_id,
        text=body.text,
        disputes_key=body.disputes_key and body.question_id is not None,
    )
    if body.question_id:
        attempt = load_releasing_attempt(actor, target_id, body.attempt_id)
        doubt.attempt_id, doubt.batch_id = attempt.id, attempt.batch_id
    else:
        # The lock keeps the item from being deleted before the insert.
        doubt.batch_id = load_content(actor, target_id, for_update=True).batch_id
    db.session.add(doubt)
    db.session.commit()
    return get_doubt(actor, doubt.id)
