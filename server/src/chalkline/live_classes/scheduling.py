"""Schedules, edits and cancels classes."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from chalkline.core.access import Actor
from chalkline.core.database import apply_changes, db, load_record
from chalkline.core.errors import ConflictError, InvalidInputError
from chalkline.core.pagination import Page, PageQuery, fetch_page
from chalkline.institutes.models import Subject
from chalkline.institutes.service import load_institute
from chalkline.live_classes.access import Lock, build_visibility_condition, load_live_class
from chalkline.live_classes.models import LiveClass, LiveClassStatus
from chalkline.live_classes.room import announce_class_change
from chalkline.live_classes.schemas import (
    LiveClassCreate,
    LiveClassOverlapQuery,
    LiveClassRecord,
    LiveClassSchedule,
    LiveClassUpdate,
    SeriesScope,
)
from chalkline.members.models import ClassroomTeacher, Member, MemberStatus
from chalkline.members.scope import authorize_classroom

MAX_DURATION = timedelta(hours=12)
MAX_LISTED_OVERLAP_COUNT = 3


def calculate_duration(starts_at: datetime, ends_at: datetime) -> timedelta:
    duration = ends_at - starts_at
    if not timedelta(0) < duration <= MAX_DURATION:
        raise InvalidInputError(
            "invalid_class_duration",
            f"endsAt must be after startsAt, by at most {MAX_DURATION}: duration={duration}",
            field="endsAt",
        )
    return duration


def shift_local_time(instant: datetime, offset: timedelta, zone: ZoneInfo) -> datetime:
    """Add `offset` on the wall clock, so 4 pm stays 4 pm across a daylight-saving change."""
    return (instant.astimezone(zone) + offset).astimezone(UTC) if offset else instant


def list_weekly_starts(actor: Actor, schedule: LiveClassSchedule) -> list[datetime]:
    zone = ZoneInfo(load_institute(actor).timezone)
    return [
        shift_local_time(schedule.starts_at, timedelta(weeks=index), zone)
        for index in range(schedule.week_count)
    ]


def list_moved_starts(
    actor: Actor, classes: list[LiveClass], starts_at: datetime
) -> list[datetime]:
    """Return the start of each of `classes` when the first one moves to `starts_at`."""
    zone = ZoneInfo(load_institute(actor).timezone)
    offset = starts_at.astimezone(zone) - classes[0].starts_at.astimezone(zone)
    return [starts_at, *(shift_local_time(item.starts_at, offset, zone) for item in classes[1:])]


def choose_teacher_id(actor: Actor, classroom_id: UUID) -> UUID:
    """Return the actor, unless only other teachers are allocated to the classroom."""
    teacher_id = db.session.scalar(
        select(Member.id)
        .join(ClassroomTeacher)
        .where(ClassroomTeacher.classroom_id == classroom_id, Member.status == MemberStatus.ACTIVE)
        .order_by(Member.id != actor.member_id, Member.name)
    )
    return teacher_id or actor.member_id


def create_live_class(actor: Actor, body: LiveClassCreate) -> LiveClass:
    """Create one class for each week, and return the first."""
    authorize_classroom(actor, body.classroom_id)
    if body.subject_id:
        load_record(Subject, actor, body.subject_id)
    duration = calculate_duration(body.starts_at, body.ends_at)
    shared_fields = {
        "institute_id": actor.institute_id,
        "teacher_id": choose_teacher_id(actor, body.classroom_id),
        "series_id": uuid4() if body.week_count > 1 else None,
        "classroom_id": body.classroom_id,
        "subject_id": body.subject_id,
        "title": body.title,
    }
    classes = [
        LiveClass(**shared_fields, starts_at=start, ends_at=start + duration)
        for start in list_weekly_starts(actor, body)
    ]
    db.session.add_all(classes)
    db.session.flush()
    announce_class_change(classes[0])
    db.session.commit()
    return classes[0]


def load_editable_classes(actor: Actor, live_class_id: UUID, scope: SeriesScope) -> list[LiveClass]:
    """Lock the class and, if `scope` asks for them, the later scheduled ones of its series."""
    live_class = load_live_class(actor, live_class_id, Lock.EXCLUSIVE)
    if live_class.status is not LiveClassStatus.SCHEDULED:
        raise ConflictError("class_already_started", f"LiveClass has started: id={live_class_id}")
    if not (scope.includes_following and live_class.series_id):
        return [live_class]
    following_classes = db.session.scalars(
        select(LiveClass)
        .filter_by(series_id=live_class.series_id, status=LiveClassStatus.SCHEDULED)
        .where(LiveClass.starts_at > live_class.starts_at, build_visibility_condition(actor))
        .order_by(LiveClass.starts_at)
        .with_for_update(of=LiveClass)
    )
    return [live_class, *following_classes]


def update_live_class(actor: Actor, live_class_id: UUID, body: LiveClassUpdate) -> LiveClass:
    classes = load_editable_classes(actor, live_class_id, body)
    first_class = classes[0]
    changes = body.get_changes(exclude=("includes_following", "starts_at", "ends_at"))
    if body.subject_id:
        load_record(Subject, actor, body.subject_id)
    if body.classroom_id and body.classroom_id != first_class.classroom_id:
        authorize_classroom(actor, body.classroom_id)
        changes["teacher_id"] = choose_teacher_id(actor, body.classroom_id)
        # This reaches the students of the classroom that the class leaves.
        announce_class_change(first_class)

    starts_at = body.starts_at or first_class.starts_at
    duration = calculate_duration(starts_at, body.ends_at or first_class.ends_at)
    starts = list_moved_starts(actor, classes, starts_at)
    for live_class, start in zip(classes, starts, strict=True):
        apply_changes(live_class, changes | {"starts_at": start, "ends_at": start + duration})
    announce_class_change(first_class)
    db.session.commit()
    return first_class


def cancel_live_class(actor: Actor, live_class_id: UUID, scope: SeriesScope) -> None:
    classes = load_editable_classes(actor, live_class_id, scope)
    announce_class_change(classes[0])
    for live_class in classes:
        db.session.delete(live_class)
    db.session.commit()


def list_overlaps(actor: Actor, query: LiveClassOverlapQuery) -> Page[LiveClassRecord]:
    """List the classes that need the same classroom or teacher at one of the proposed times."""
    authorize_classroom(actor, query.classroom_id)
    duration = calculate_duration(query.starts_at, query.ends_at)
    if query.live_class_id:
        edited_classes = load_editable_classes(actor, query.live_class_id, query)
        teacher_id = edited_classes[0].teacher_id
        starts = list_moved_starts(actor, edited_classes, query.starts_at)
    else:
        edited_classes = []
        teacher_id = choose_teacher_id(actor, query.classroom_id)
        starts = list_weekly_starts(actor, query)
    overlaps = [
        (LiveClass.starts_at < start + duration) & (LiveClass.ends_at > start) for start in starts
    ]
    return fetch_page(
        select(LiveClass).where(
            build_visibility_condition(actor),
            (LiveClass.classroom_id == query.classroom_id) | (LiveClass.teacher_id == teacher_id),
            LiveClass.status != LiveClassStatus.ENDED,
            LiveClass.id.not_in([live_class.id for live_class in edited_classes]),
            or_(*overlaps),
        ),
        PageQuery(limit=MAX_LISTED_OVERLAP_COUNT),
        order_by=[LiveClass.starts_at, LiveClass.id],
        serialize=LiveClassRecord.model_validate,
    )
