from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    Numeric,
    Text,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.core.clock import get_current_time
from chalkline.core.database import Base, InstituteRecord
from chalkline.exams.models import Exam


class AttemptStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    LOCKED = "locked"
    # Submitting and grading share a transaction, so clients see GRADED and never SUBMITTED.
    SUBMITTED = "submitted"
    GRADED = "graded"


class Attempt(InstituteRecord):
    __tablename__ = "attempts"
    __table_args__ = (
        UniqueConstraint("member_id", "exam_id", "number"),
        Index(
            "uq_attempts_unfinished",
            "exam_id",
            "member_id",
            unique=True,
            postgresql_where="submitted_at IS NULL",
        ),
        Index("ix_attempts_due", "deadline", postgresql_where="status = 'in_progress'"),
        # Every result that is read before release looks up these two.
        Index(
            "ix_attempts_submitted",
            "exam_id",
            "submitted_at",
            postgresql_where="submitted_at IS NOT NULL",
        ),
        Index(
            "ix_attempts_readmittable",
            "exam_id",
            postgresql_where="status = 'locked' OR is_abandoned",
        ),
        Index("ix_attempts_ranking", "exam_id", "batch_id", "number", "score"),
        # Reports read every result of an institute from this index alone, in rank order.
        Index(
            "ix_attempts_results",
            "institute_id",
            "exam_id",
            "batch_id",
            text("score DESC NULLS LAST"),
            postgresql_include=["id", "member_id", "started_at"],
            postgresql_where="number = 1 AND score IS NOT NULL",
        ),
        CheckConstraint("(status = 'graded') = (score IS NOT NULL)", name="graded_has_score"),
    )

    exam_id: Mapped[UUID] = mapped_column(ForeignKey("exams.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The batch that ranks this attempt, even if the student moves later.
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id"))
    # 1 for the student's first attempt at the exam.
    number: Mapped[int]
    seed: Mapped[int] = mapped_column(BigInteger)
    order: Mapped[list[UUID]] = mapped_column("question_order", ARRAY(Uuid), deferred=True)
    status: Mapped[AttemptStatus] = mapped_column(default=AttemptStatus.IN_PROGRESS)
    started_at: Mapped[datetime]
    deadline: Mapped[datetime]
    readmit_count: Mapped[int] = mapped_column(default=0)

    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    # The sign-in that a proctored attempt is bound to; see binding.py.
    session_id: Mapped[UUID | None]
    transferable_since: Mapped[datetime | None]
    # app_background events since the start or the last readmit.
    background_count: Mapped[int] = mapped_column(default=0)
    locked_at: Mapped[datetime | None]
    # A locked attempt still accepts answers with a lower sequence.
    lock_sequence: Mapped[int | None] = mapped_column(BigInteger)

    submitted_at: Mapped[datetime | None]
    # True when the server closed the attempt and its phone has delivered no complete submit.
    is_abandoned: Mapped[bool] = mapped_column(default=False)
    score: Mapped[Decimal | None] = mapped_column(Numeric(18, 10))

    exam: Mapped[Exam] = relationship()


class Answer(Base):
    __tablename__ = "answers"

    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"), primary_key=True)
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Sorted option ids, or one number. Empty when the question was seen or cleared.
    values: Mapped[list[str]] = mapped_column("answer_values", ARRAY(Text))
    sequence: Mapped[int] = mapped_column(BigInteger)
    time_spent_ms: Mapped[int]
    marked_for_review: Mapped[bool]
    # Null on a row that holds only a time.
    saved_at: Mapped[datetime | None] = mapped_column(index=True)
