from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import Base, Record


class ProctorEventType(StrEnum):
    SELFIE = "selfie"
    APP_BACKGROUND = "app_background"
    FACE_MISSING = "face_missing"
    MULTIPLE_FACES = "multiple_faces"
    ROOTED_DEVICE = "rooted_device"
    OFFLINE = "offline"


class IdentityVerdict(StrEnum):
    CONFIRMED = "confirmed"
    FLAGGED = "flagged"


class ProctorEvent(Base):
    __tablename__ = "proctor_events"

    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"), primary_key=True)
    # The phone chooses the id, so a retried event is stored once.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[ProctorEventType]
    at: Mapped[datetime]
    image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL"), index=True
    )


class Readmission(Record):
    __tablename__ = "readmissions"

    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"), index=True)
    readmitted_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    extra_minutes: Mapped[int]


class IdentityReview(Base):
    __tablename__ = "identity_reviews"

    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"), primary_key=True)
    verdict: Mapped[IdentityVerdict]
    reviewed_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))


class ReferencePhoto(Base):
    """A member's first selfie that a teacher confirmed."""

    __tablename__ = "reference_photos"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id"), index=True)


class Presence(Base):
    """The socket of a student's session."""

    __tablename__ = "presences"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # Null while disconnected.
    socket_id: Mapped[str | None]
    changed_at: Mapped[datetime] = mapped_column(index=True)


class MonitorSubscription(Base):
    """A session that has an exam's monitor open. The app renews it before it expires."""

    __tablename__ = "monitor_subscriptions"

    exam_id: Mapped[UUID] = mapped_column(
        ForeignKey("exams.id", ondelete="CASCADE"), primary_key=True
    )
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    expires_at: Mapped[datetime]
    last_update_at: Mapped[datetime]
