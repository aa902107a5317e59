from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.messaging.models import QueuedMessage


class AlertChannel(StrEnum):
    SMS = "sms"
    EMAIL = "email"
    # An in-app notification, for a student whom neither other channel can reach.
    PUSH = "push"


class Alert(QueuedMessage):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("exam_id", "member_id", "channel"),
        Index("ix_alerts_due", "status", "channel", "due_at"),
    )

    exam_id: Mapped[UUID] = mapped_column(ForeignKey("exams.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    channel: Mapped[AlertChannel]
    send_at: Mapped[datetime]
    # The opening time that the alert announces. The alert is replaced when the exam's differs.
    opens_at: Mapped[datetime]
