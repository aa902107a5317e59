"""Doubts as staff see them: one group for each question or content item."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, tuple_

from chalkline.attempts.models import Attempt
from chalkline.content.models import Content
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page, fetch_page
from chalkline.doubts.access import build_doubt_condition
from chalkline.doubts.models import Doubt, DoubtStatus
from chalkline.doubts.schemas import DoubtedQuestion, DoubtGroup, DoubtGroupDetail, DoubtGroupQuery
from chalkline.doubts.service import CONDITIONS_BY_STATUS, IS_OPEN, describe_doubts
from chalkline.exams.models import Exam
from chalkline.exams.paper import load_paper


class GroupTotals(NamedTuple):
    target_id: UUID
    latest_at: datetime
    doubt_count: int
    key_dispute_count: int


def list_groups(actor: Actor, query: DoubtGroupQuery) -> Page[DoubtGroup]:
    has_status = CONDITIONS_BY_STATUS[query.status]
    grouped = (
        select(
            Doubt.target_id,
            func.max(Doubt.created_at).label("latest_at"),
            func.count().label("doubt_count"),
            func.count().filter(Doubt.disputes_key).label("key_dispute_count"),
        )
        .where(build_doubt_condition(actor), has_status)
        .group_by(Doubt.target_id)
        .subquery()
    )
    size_order = [grouped.c.doubt_count] if query.status is DoubtStatus.OPEN else []
    page = fetch_page(
        select(grouped),
        query,
        order_by=[*size_order, grouped.c.latest_at, grouped.c.target_id],
        descending=True,
        serialize=GroupTotals,
    )
    is_latest = tuple_(Doubt.target_id, Doubt.created_at).in_(
        [(totals.target_id, totals.latest_at) for totals in page.items]
    )
    latest_doubts = {
        doubt.target_id: doubt for doubt in describe_doubts(actor, has_status, is_latest)
    }
    groups = [
        DoubtGroup(
            **totals._asdict(),
            question_id=latest.question_id,
            content_id=latest.content_id,
            source_title=latest.source_title,
            question_text=latest.question_text,
            latest_text=latest.text,
            latest_student_name=latest.student_name,
        )
        for totals in page.items
        # A group that was answered between the two statements is omitted.
        if (latest := latest_doubts.get(totals.target_id))
    ]
    return page.replace_items(groups)


def load_copies(question_id: UUID, is_in_group: ColumnElement[bool]) -> list[DoubtedQuestion]:
    exams = db.session.scalars(
        select(Exam)
        .join(Attempt)
        .join(Doubt, Doubt.attempt_id == Attempt.id)
        .where(is_in_group)
        .group_by(Exam.id)
        .order_by(func.count().filter(IS_OPEN).desc(), Exam.opens_at.desc(), Exam.id)
    ).all()
    copies = []
    for exam in exams:
        question = load_paper(exam.id, exam.paper_version).questions_by_id[question_id]
        can_shuffle = bool(question.content.options) and not question.content.keeps_option_order
        copies.append(
            DoubtedQuestion(
                exam_id=exam.id,
                exam_title=exam.title,
                shuffles_options=exam.shuffle_options and can_shuffle,
                question=question.staff_view,
            )
        )
    return copies


def get_group(actor: Actor, target_id: UUID) -> DoubtGroupDetail:
    is_in_group = and_(Doubt.target_id == target_id, build_doubt_condition(actor))
    open_count, open_student_count, answered_count = db.session.execute(
        select(
            func.count().filter(IS_OPEN),
            func.count(Doubt.member_id.distinct()).filter(IS_OPEN),
            func.count(Doubt.answer_id),
        ).where(is_in_group)
    ).one()
    if open_count + answered_count == 0:
        raise NotFoundError("Doubt group", target_id)
    copies = load_copies(target_id, is_in_group)
    return DoubtGroupDetail(
        target_id=target_id,
        question_id=target_id if copies else None,
        content_id=None if copies else target_id,
        source_title=(
            copies[0].exam_title if copies else db.session.get_one(Content, target_id).title
        ),
        open_count=open_count,
        open_student_count=open_student_count,
        answered_count=answered_count,
        copies=copies,
    )
