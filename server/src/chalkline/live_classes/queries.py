"""Lists of classes."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, select, true
from sqlalchemy.orm import aliased

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.pagination import Page, fetch_page
from chalkline.institutes.models import Classroom, Subject
from chalkline.institutes.service import get_day_start, get_local_date, load_institute
from chalkline.live_classes.access import build_visibility_condition
from chalkline.live_classes.models import Attendance, LiveClass, LiveClassStatus
from chalkline.live_classes.schemas import (
    LiveClassQuery,
    LiveClassRecord,
    LiveClassResponse,
    LiveClassView,
)
from chalkline.members.models import Member

IS_LIVE = LiveClass.status == LiveClassStatus.LIVE
IS_SCHEDULED = LiveClass.status == LiveClassStatus.SCHEDULED

OWN_ATTENDANCE = aliased(Attendance)
COUNTS = (
    select(func.count().label("roster"), func.count(Attendance.joined_at).label("joined"))
    .where(Attendance.live_class_id == LiveClass.id)
    .lateral()
)
SELECT_DETAILS = (
    select(LiveClass, OWN_ATTENDANCE, Classroom.name, Subject.name, Member.name)
    .add_columns(COUNTS.c.roster, COUNTS.c.joined)
    .select_from(LiveClass)
    .join(Classroom, Classroom.id == LiveClass.classroom_id)
    .join(Member, Member.id == LiveClass.teacher_id)
    .join(COUNTS, true())
    .outerjoin(Subject, Subject.id == LiveClass.subject_id)
    .outerjoin(
        OWN_ATTENDANCE,
        (OWN_ATTENDANCE.live_class_id == LiveClass.id)
        & (OWN_ATTENDANCE.member_id == bindparam("member_id")),
    )
    .where(LiveClass.id.in_(bindparam("class_ids")))
)


def describe_classes(actor: Actor, class_ids: Sequence[UUID]) -> list[LiveClassResponse]:
    """Return the responses for `class_ids`, in that order. The caller has authorized them."""
    rows = db.session.execute(
        SELECT_DETAILS, {"class_ids": class_ids, "member_id": actor.member_id}
    )
    responses = [
        LiveClassResponse(
            **dict(LiveClassRecord.model_validate(live_class)),
            classroom_name=classroom,
            subject_name=subject,
            teacher_name=teacher,
            roster_count=roster_count,
            joined_count=joined_count,
            own_attendance=attendance,
        )
        for live_class, attendance, classroom, subject, teacher, roster_count, joined_count in rows
    ]
    return sorted(responses, key=lambda response: class_ids.index(response.id))


def describe_class(actor: Actor, live_class: LiveClass) -> LiveClassResponse:
    return describe_classes(actor, [live_class.id])[0]


def build_view_condition(actor: Actor, view: LiveClassView | None) -> ColumnElement[bool]:
    is_upcoming = IS_LIVE | (IS_SCHEDULED & (LiveClass.ends_at > get_current_time()))
    match view:
        case LiveClassView.UPCOMING:
            return is_upcoming
        case LiveClassView.PAST:
            return ~is_upcoming
        case LiveClassView.TODAY:
            institute = load_institute(actor)
            start = get_day_start(institute, get_local_date(institute))
            end = start + timedelta(days=1)
            return IS_LIVE | ((LiveClass.starts_at >= start) & (LiveClass.starts_at < end))
        case None:
            return true()


def list_live_classes(actor: Actor, query: LiveClassQuery) -> Page[LiveClassResponse]:
    statement = select(LiveClass.id).where(
        build_visibility_condition(actor), build_view_condition(actor, query.view)
    )
    if query.search:
        statement = statement.where(LiveClass.title.icontains(query.search, autoescape=True))
    order_by: list[SQLColumnExpression[Any]] = [LiveClass.starts_at, LiveClass.id]
    if query.view is LiveClassView.UPCOMING:
        order_by.insert(0, IS_SCHEDULED)
    page: Page[UUID] = fetch_page(
        statement,
        query,
        order_by=order_by,
        descending=query.view in (LiveClassView.PAST, None),
        serialize=lambda live_class_id: live_class_id,
    )
    return page.replace_items(describe_classes(actor, page.items))
