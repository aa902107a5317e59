"""Keeps AttendanceSummary equal to the attendance of ended classes."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.core.clock import get_current_time
from chalkline.core.database import acquire_advisory_lock, db
from chalkline.live_classes.models import Attendance, AttendanceSummary, LiveClass, LiveClassStatus

RECENT_PERIOD = timedelta(days=30)

TOTALS_BY_COLUMN = {
    "class_count": func.count(),
    "attended_count": func.count(Attendance.joined_at),
    "recent_class_count": func.count().filter(LiveClass.is_recent),
    "recent_attended_count": func.count(Attendance.joined_at).filter(LiveClass.is_recent),
    "minutes": func.sum(Attendance.minutes),
    "last_joined_at": func.max(Attendance.joined_at),
}


def update_summaries(live_class: LiveClass) -> None:
    """Recompute the summary of each student on the roster of `live_class`."""
    # Two classes that end together would otherwise each omit the other.
    acquire_advisory_lock(f"attendance_summaries:{live_class.institute_id}")
    roster = select(Attendance.member_id).filter_by(live_class_id=live_class.id).correlate(None)
    totals = (
        select(Attendance.member_id, LiveClass.institute_id, *TOTALS_BY_COLUMN.values())
        .join(LiveClass)
        .where(Attendance.member_id.in_(roster), LiveClass.status == LiveClassStatus.ENDED)
        .group_by(Attendance.member_id, LiveClass.institute_id)
    )
    statement = insert(AttendanceSummary).from_select(
        ["member_id", "institute_id", *TOTALS_BY_COLUMN], totals
    )
    db.session.flush()
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[AttendanceSummary.member_id],
            set_={name: statement.excluded[name] for name in TOTALS_BY_COLUMN},
        )
    )


def expire_recent_classes() -> None:
    """Remove the classes older than RECENT_PERIOD from the recent figures."""
    next_expired_class = (
        select(LiveClass)
        .where(LiveClass.is_recent, LiveClass.ended_at < get_current_time() - RECENT_PERIOD)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while live_class := db.session.scalar(next_expired_class):
        live_class.is_recent = False
        update_summaries(live_class)
        db.session.commit()
