"""Keeps each exam's queued alerts consistent with its schedule and its students."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from chalkline.alerts.models import Alert, AlertChannel
from chalkline.alerts.recipients import build_channel_condition, build_student_condition
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.exams.models import Exam, ExamStatus
from chalkline.members.models import Member
from chalkline.messaging.models import DeliveryStatus

IS_QUEUED = Alert.status == DeliveryStatus.QUEUED
ONE_MINUTE = timedelta(minutes=1)


def calculate_send_time(exam: Exam) -> datetime:
    return exam.opens_at - timedelta(minutes=exam.alert_lead_min)


def requeue_alerts(exam: Exam) -> None:
    """Apply a change of `exam`. A sent alert is repeated only if the opening time changed."""
    exam_alerts = delete(Alert).where(Alert.exam_id == exam.id)
    if exam.status in (ExamStatus.DRAFT, ExamStatus.CLOSED):
        db.session.execute(exam_alerts.where(IS_QUEUED))
        return
    db.session.execute(exam_alerts.where(Alert.opens_at != exam.opens_at))
    send_at = calculate_send_time(exam)
    db.session.execute(
        update(Alert)
        .where(Alert.exam_id == exam.id, IS_QUEUED, Alert.send_at != send_at)
        .values(send_at=send_at, due_at=send_at)
    )
    synchronize_recipients(exam)


def synchronize_recipients(exam: Exam) -> None:
    """Queue the missing alerts and cancel those of former students. `exam` must be locked."""
    send_at = calculate_send_time(exam)
    for channel in AlertChannel:
        is_recipient = build_student_condition(exam.id) & build_channel_condition(channel)
        is_exam_alert = (Alert.exam_id == exam.id) & (Alert.channel == channel)
        is_same_member = Alert.member_id == Member.id
        db.session.execute(
            delete(Alert).where(
                is_exam_alert, IS_QUEUED, ~exists().where(is_same_member, is_recipient)
            )
        )
        # NOT IN is evaluated once. NOT EXISTS can rescan the table for each row that is inserted.
        alerted_ids = select(Alert.member_id).where(is_exam_alert)
        missing_alerts = select(
            func.gen_random_uuid().label("id"),
            literal(exam.id).label("exam_id"),
            Member.id.label("member_id"),
            literal(channel, Alert.channel.type).label("channel"),
            literal(exam.opens_at).label("opens_at"),
            literal(send_at).label("send_at"),
            literal(send_at).label("due_at"),
        ).where(is_recipient, Member.id.not_in(alerted_ids))
        db.session.execute(
            insert(Alert)
            .from_select(missing_alerts.selected_columns.keys(), missing_alerts)
            .on_conflict_do_nothing()
        )


def synchronize_exams(*conditions: ColumnElement[bool]) -> None:
    """Synchronize each published, unclosed exam that meets `conditions`, one per transaction."""
    exams = select(Exam).where(
        Exam.published_at.is_not(None),
        # Implied by closes_at, and lets PostgreSQL use ix_exams_unreleased.
        Exam.released_at.is_(None),
        Exam.closes_at > get_current_time(),
        *conditions,
    )
    for exam_id in db.session.scalars(exams.with_only_columns(Exam.id)).all():
        locked_exam = exams.where(Exam.id == exam_id).with_for_update(read=True, skip_locked=True)
        if exam := db.session.scalar(locked_exam):
            synchronize_recipients(exam)
        db.session.commit()


def synchronize_imminent_exams() -> None:
    """Synchronize exams from one minute before their alerts are due until they open."""
    now = get_current_time()
    lead_time = Exam.alert_lead_min * literal(ONE_MINUTE)
    synchronize_exams(Exam.opens_at > now, Exam.opens_at - lead_time <= now + ONE_MINUTE)


def cancel_expired_alerts() -> None:
    """Delete the alerts that were still queued when their exam closed."""
    db.session.execute(
        delete(Alert).where(
            IS_QUEUED,
            Alert.due_at <= get_current_time(),
            Alert.exam_id == Exam.id,
            Exam.closes_at <= get_current_time(),
        )
    )
    db.session.commit()
