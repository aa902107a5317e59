from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.content.models import ContentKind
from chalkline.core.database import InstituteRecord
from chalkline.members.models import Member

RECORDING_URL_PREFIX = "/doubts/recordings/"


class DoubtStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"


class DoubtTarget:
    """The question or the content item that a doubt or an answer is about."""

    # Not a foreign key: an exam's copy outlives the bank question.
    question_id: Mapped[UUID | None]
    content_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("content.id", ondelete="CASCADE"), index=True
    )
    target_id: Mapped[UUID] = mapped_column(
        Computed("COALESCE(question_id, content_id)", persisted=True)
    )


class DoubtRecording(InstituteRecord):
    """An audio or video file for an answer. Its id is also its storage key."""

    __tablename__ = "doubt_recordings"

    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    mime_type: Mapped[str]

    @property
    def url(self) -> str:
        return f"{RECORDING_URL_PREFIX}{self.id}"

    @property
    def kind(self) -> ContentKind:
        return ContentKind(self.mime_type.split("/")[0])


class DoubtAnswer(DoubtTarget, InstituteRecord):
    __tablename__ = "doubt_answers"
    __table_args__ = (
        CheckConstraint("num_nonnulls(question_id, content_id) = 1", name="one_target"),
        CheckConstraint("num_nonnulls(image_url, recording_id) <= 1", name="one_attachment"),
        Index("ix_doubt_answers_target", "target_id"),
    )

    text: Mapped[str]
    image_url: Mapped[str | None]
    recording_id: Mapped[UUID | None] = mapped_column(ForeignKey("doubt_recordings.id"), index=True)
    answered_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))

    author: Mapped[Member] = relationship(lazy="joined")
    recording: Mapped[DoubtRecording | None] = relationship(lazy="joined")

    @property
    def author_name(self) -> str:
        return self.author.name

    @property
    def media_url(self) -> str | None:
        return self.recording.url if self.recording else self.image_url

    @property
    def media_kind(self) -> ContentKind | None:
        if self.recording:
            return self.recording.kind
        return ContentKind.IMAGE if self.image_url else None


class Doubt(DoubtTarget, InstituteRecord):
    __tablename__ = "doubts"
    __table_args__ = (
        CheckConstraint("num_nonnulls(question_id, content_id) = 1", name="one_target"),
        CheckConstraint(
            "(question_id IS NULL) = (attempt_id IS NULL)", name="question_has_attempt"
        ),
        Index("ix_doubts_target", "target_id", "created_at"),
        Index("ix_doubts_batch", "batch_id", "answer_id"),
        Index(
            "ix_doubts_groups",
            "institute_id",
            "target_id",
            postgresql_include=["answer_id", "created_at", "disputes_key"],
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # The batch of the attempt or content item. It determines which teachers see the doubt.
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id"))
    attempt_id: Mapped[UUID | None] = mapped_column(ForeignKey("attempts.id"))
    text: Mapped[str]
    disputes_key: Mapped[bool]
    answer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("doubt_answers.id", ondelete="CASCADE"), index=True
    )

    answer: Mapped[DoubtAnswer | None] = relationship()

    @property
    def status(self) -> DoubtStatus:
        return DoubtStatus.ANSWERED if self.answer_id else DoubtStatus.OPEN
