from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Sequence, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import Base, InstituteRecord, Record

ROOM_VERSIONS = Sequence("room_versions", metadata=Base.metadata)


class LiveClassStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"


class LiveClass(InstituteRecord):
    __tablename__ = "live_classes"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="time_order"),
        Index("ix_live_classes_classroom", "classroom_id", "starts_at"),
        Index("ix_live_classes_institute", "institute_id", "starts_at", "id"),
        Index("ix_live_classes_live", "id", postgresql_where=text("status = 'live'")),
        Index("ix_live_classes_recent", "ended_at", postgresql_where=text("is_recent")),
    )

    classroom_id: Mapped[UUID] = mapped_column(ForeignKey("classrooms.id"))
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("subjects.id", ondelete="SET NULL"))
    # The host. Starting the class makes the caller its host.
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # Shared by the classes of one weekly repeat.
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    room_id: Mapped[UUID] = mapped_column(default=uuid4)
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    status: Mapped[LiveClassStatus] = mapped_column(default=LiveClassStatus.SCHEDULED)
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # True while the class counts towards the recent figures of AttendanceSummary.
    is_recent: Mapped[bool] = mapped_column(default=False)


class Attendance(Base):
    """One student on the roster of a class that has started. `joined_at` is null if absent."""

    __tablename__ = "attendances"

    live_class_id: Mapped[UUID] = mapped_column(ForeignKey("live_classes.id"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True, index=True)
    joined_at: Mapped[datetime | None]
    left_at: Mapped[datetime | None]
    minutes: Mapped[int] = mapped_column(default=0)
    hand_raised_at: Mapped[datetime | None]
    can_speak: Mapped[bool] = mapped_column(default=False)
    is_removed: Mapped[bool] = mapped_column(default=False)


class PresenceInterval(Base):
    """The time that one socket spent in a class. It is open while `left_at` is null."""

    __tablename__ = "presence_intervals"
    __table_args__ = (
        Index("ix_presence_intervals_member", "live_class_id", "member_id"),
        Index(
            "uq_presence_intervals_open",
            "socket_id",
            "live_class_id",
            unique=True,
            postgresql_where=text("left_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    live_class_id: Mapped[UUID] = mapped_column(ForeignKey("live_classes.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    session_id: Mapped[UUID]
    socket_id: Mapped[str]
    is_staff: Mapped[bool]
    joined_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]
    left_at: Mapped[datetime | None]


class MediaConnection(Record):
    """One peer connection to the media server. A publisher's id is also the id of its feed."""

    __tablename__ = "media_connections"
    __table_args__ = (Index("ix_media_connections_member", "live_class_id", "member_id"),)

    live_class_id: Mapped[UUID] = mapped_column(ForeignKey("live_classes.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    session_id: Mapped[UUID]
    handle: Mapped[str]
    # Null for a publisher.
    subscribed_feed_id: Mapped[UUID | None]
    is_announced: Mapped[bool] = mapped_column(default=False)
    is_microphone_on: Mapped[bool] = mapped_column(default=False)
    is_camera_on: Mapped[bool] = mapped_column(default=False)
    is_sharing_screen: Mapped[bool] = mapped_column(default=False)
    # A revoked row is deleted once the media server has closed its connection.
    is_revoked: Mapped[bool] = mapped_column(default=False)


class ChatMessage(Record):
    __tablename__ = "chat_messages"
    __table_args__ = (Index("ix_chat_messages_order", "live_class_id", "created_at", "id"),)

    live_class_id: Mapped[UUID] = mapped_column(ForeignKey("live_classes.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    text: Mapped[str]


class AttendanceSummary(Base):
    """A student's totals over ended classes, stored so that reports aggregate nothing."""

    __tablename__ = "attendance_summaries"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    institute_id: Mapped[UUID] = mapped_column(ForeignKey("institutes.id"), index=True)
    class_count: Mapped[int]
    attended_count: Mapped[int]
    recent_class_count: Mapped[int]
    recent_attended_count: Mapped[int]
    recent_percent: Mapped[Decimal | None] = mapped_column(
        Computed(
            "round(recent_attended_count * 100.0 / nullif(recent_class_count, 0), 1)",
            persisted=True,
        )
    )
    minutes: Mapped[int]
    last_joined_at: Mapped[datetime | None]
