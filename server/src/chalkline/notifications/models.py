from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import Base
from chalkline.messaging.models import QueuedMessage


class NotificationKind(StrEnum):
    EXAM_ALERT = "exam_alert"
    DOUBT_ANSWERED = "doubt_answered"
    RESULT_RELEASED = "result_released"
    RESULT_CHANGED = "result_changed"
    CLASS_STARTING = "class_starting"
    PAYMENT_CONFIRMED = "payment_confirmed"


class Notification(Base):
    __tablename__ = "notifications"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    # All recipients share the id, so one socket event delivers the notification to each of them.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    # The record that a tap opens. Its table depends on `kind`.
    target_id: Mapped[UUID]
    is_read: Mapped[bool]
    created_at: Mapped[datetime]


class NotificationEmail(QueuedMessage):
    __tablename__ = "notification_emails"
    __table_args__ = (Index("ix_notification_emails_due", "status", "due_at"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    subject: Mapped[str]
    body: Mapped[str]
