"""Sends due alerts by email, by SMS and as in-app notifications."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, exists, func, literal, select, update
from sqlalchemy.orm import aliased

from chalkline.alerts import wording
from chalkline.alerts.models import Alert, AlertChannel
from chalkline.alerts.recipients import build_channel_condition, build_student_condition
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.exams.models import Exam
from chalkline.institutes.models import Institute
from chalkline.members.models import Member
from chalkline.messaging.models import DeliveryStatus
from chalkline.messaging.queues import MessageQueue, MessageT
from chalkline.messaging.senders import (
    DeliveryOutcome,
    EmailMessage,
    OutageError,
    SmsMessage,
    get_email_sender,
    get_sms_sender,
)
from chalkline.notifications.models import NotificationKind
from chalkline.notifications.service import notify_members


def select_deliverable_alerts(channel: AlertChannel, *columns: Any) -> Select[*tuple[Any, ...]]:
    """Select `columns` for the alerts whose student can still take the exam."""
    return (
        select(*columns)
        .select_from(Alert)
        .join(Member, Member.id == Alert.member_id)
        .join(Exam, Exam.id == Alert.exam_id)
        .join(Institute, Institute.id == Exam.institute_id)
        .where(
            Alert.channel == channel,
            Exam.closes_at > get_current_time(),
            build_student_condition(Alert.exam_id),
            build_channel_condition(channel),
        )
    )


def create_notifications(alert_ids: Sequence[UUID]) -> None:
    """Notify the alerts' students, except those notified when their other channel failed."""
    other_alert = aliased(Alert)
    is_notified = exists().where(
        other_alert.exam_id == Alert.exam_id,
        other_alert.member_id == Alert.member_id,
        other_alert.channel != Alert.channel,
        other_alert.status == DeliveryStatus.FAILED,
    )
    rows = db.session.execute(
        select(Exam, Institute, func.array_agg(Alert.member_id))
        .join_from(Alert, Exam)
        .join(Institute, Institute.id == Exam.institute_id)
        .where(Alert.id == any_(literal(alert_ids, ARRAY(Uuid))), ~is_notified)
        .group_by(Exam.id, Institute.id)
    )
    for exam, institute, member_ids in rows.all():
        title, body = wording.compose_title(exam), wording.describe_schedule(exam, institute)
        notify_members(member_ids, NotificationKind.EXAM_ALERT, title, body, exam.id)


def send_push_alerts() -> None:
    due_ids = (
        select_deliverable_alerts(AlertChannel.PUSH, Alert.id)
        .where(Alert.status == DeliveryStatus.QUEUED, Alert.due_at <= get_current_time())
        .with_for_update(of=Alert, skip_locked=True)
        .correlate(None)
    )
    statement = update(Alert).where(Alert.id.in_(due_ids)).values(status=DeliveryStatus.SENT)
    if alert_ids := db.session.scalars(statement.returning(Alert.id)).all():
        create_notifications(alert_ids)
    db.session.commit()


class AlertQueue(MessageQueue[MessageT]):
    model = Alert

    def handle_failed(self, row_ids: Sequence[UUID]) -> None:
        super().handle_failed(row_ids)
        create_notifications(row_ids)


class EmailAlertQueue(AlertQueue[EmailMessage]):
    def select_deliverable(self) -> Select[*tuple[Any, ...]]:
        return select_deliverable_alerts(AlertChannel.EMAIL, Member.email, Exam, Institute)

    def compose_message(self, recipient: str, exam: Exam, institute: Institute) -> EmailMessage:
        return wording.compose_alert_email(recipient, exam, institute)

    def send_batch(self, messages: Sequence[EmailMessage]) -> list[DeliveryOutcome]:
        return get_email_sender().send_batch(messages)


class SmsAlertQueue(AlertQueue[SmsMessage]):
    def select_deliverable(self) -> Select[*tuple[Any, ...]]:
        return select_deliverable_alerts(AlertChannel.SMS, Member.phone, Exam, Institute)

    def compose_message(self, phone: str, exam: Exam, institute: Institute) -> SmsMessage:
        return SmsMessage(phone, wording.compose_sms_text(exam, institute))

    def send_batch(self, messages: Sequence[SmsMessage]) -> list[DeliveryOutcome]:
        if sms_sender := get_sms_sender():
            return sms_sender.send_batch(messages)
        return [OutageError("SMS_GATEWAY_URL is not set")] * len(messages)
