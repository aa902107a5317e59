"""Derives each student's attendance from their presence intervals."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.pagination import Page, fetch_page
from chalkline.live_classes.access import load_live_class, select_student_ids
from chalkline.live_classes.models import Attendance, LiveClass, PresenceInterval
from chalkline.live_classes.schemas import (
    AttendanceFilter,
    AttendanceQuery,
    AttendanceRecord,
    AttendanceResponse,
)
from chalkline.members.models import Member

HEARTBEAT_INTERVAL = timedelta(seconds=15)


def calculate_union_minutes(periods: Iterable[tuple[datetime, datetime]]) -> int:
    """Return the time that at least one of `periods` covers, to the nearest minute."""
    total = timedelta(0)
    counted_until: datetime | None = None
    for start, end in sorted(periods):
        uncounted_start = max(start, counted_until or start)
        if end > uncounted_start:
            total += end - uncounted_start
            counted_until = end
    return (total + timedelta(seconds=30)) // timedelta(minutes=1)


def update_roster(live_class: LiveClass) -> None:
    """Add the classroom's current students. Later changes of batch do not affect the roster."""
    students = select_student_ids(live_class.classroom_id).add_columns(literal(live_class.id))
    db.session.execute(
        insert(Attendance)
        .from_select(["member_id", "live_class_id"], students.order_by(Member.id))
        .on_conflict_do_nothing()
    )


def apply_intervals(attendance: Attendance, intervals: Sequence[PresenceInterval]) -> None:
    periods = [(item.joined_at, item.left_at or item.last_seen_at) for item in intervals]
    is_present = any(interval.left_at is None for interval in intervals)
    attendance.joined_at = min(start for start, _ in periods)
    attendance.left_at = None if is_present else max(end for _, end in periods)
    attendance.minutes = calculate_union_minutes(periods)


def update_attendance(live_class: LiveClass, member_ids: Collection[UUID]) -> None:
    intervals_by_member_id = defaultdict(list)
    intervals = select(PresenceInterval).filter_by(live_class_id=live_class.id)
    for interval in db.session.scalars(intervals.where(PresenceInterval.member_id.in_(member_ids))):
        intervals_by_member_id[interval.member_id].append(interval)
    roster = select(Attendance).filter_by(live_class_id=live_class.id)
    for attendance in db.session.scalars(roster.where(Attendance.member_id.in_(member_ids))):
        apply_intervals(attendance, intervals_by_member_id[attendance.member_id])


def close_intervals(live_class: LiveClass, *conditions: ColumnElement[bool]) -> set[UUID]:
    """Close the open intervals that match `conditions`, and return their members' ids.

    An interval ends now, or when its next heartbeat was due if that is earlier.
    """
    intervals = db.session.scalars(
        select(PresenceInterval)
        .filter_by(live_class_id=live_class.id, left_at=None)
        .where(*conditions)
    ).all()
    for interval in intervals:
        interval.left_at = min(get_current_time(), interval.last_seen_at + HEARTBEAT_INTERVAL)
    member_ids = {interval.member_id for interval in intervals}
    if member_ids:
        update_attendance(live_class, member_ids)
    return member_ids


def serialize_attendance(attendance: Attendance, name: str) -> AttendanceResponse:
    return AttendanceResponse(**dict(AttendanceRecord.model_validate(attendance)), name=name)


def list_attendance(
    actor: Actor, live_class_id: UUID, query: AttendanceQuery
) -> Page[AttendanceResponse]:
    load_live_class(actor, live_class_id)
    is_absent = Attendance.joined_at.is_(None)
    statement = (
        select(Attendance, Member.name)
        .join(Member)
        .where(Attendance.live_class_id == live_class_id)
        .where(is_absent if query.status is AttendanceFilter.ABSENT else ~is_absent)
    )
    if query.search:
        statement = statement.where(Member.name.icontains(query.search, autoescape=True))
    return fetch_page(
        statement,
        query,
        order_by=[func.lower(Member.name, type_=Text), Member.id],
        serialize=serialize_attendance,
    )
