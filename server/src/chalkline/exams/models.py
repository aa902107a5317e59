from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Uuid, case, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.core.clock import get_current_time
from chalkline.core.database import Base, InstituteRecord
from chalkline.questions.models import QuestionContent


class ExamKind(StrEnum):
    EXAM = "exam"
    PRACTICE = "practice"


class ExamStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    OPEN = "open"
    CLOSED = "closed"


class Adjustment(StrEnum):
    """How a regraded question is marked instead of by its key."""

    FULL_MARKS = "full_marks"
    DROPPED = "dropped"


class ExamBatch(Base):
    __tablename__ = "exam_batches"

    exam_id: Mapped[UUID] = mapped_column(
        ForeignKey("exams.id", ondelete="CASCADE"), primary_key=True
    )
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id"), primary_key=True, index=True)


class ExamQuestion(QuestionContent, Base):
    """The copy of a bank question that publishing makes."""

    __tablename__ = "exam_questions"

    exam_id: Mapped[UUID] = mapped_column(
        ForeignKey("exams.id", ondelete="CASCADE"), primary_key=True
    )
    # Not a foreign key: the copy outlives the bank question.
    question_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    position: Mapped[int]
    # Set at release.
    mean_time_ms: Mapped[int | None]
    adjustment: Mapped[Adjustment | None]


# Paper.max_score as an SQL aggregate over one exam's questions.
MAX_SCORE_SUM = func.sum(
    case((ExamQuestion.adjustment == Adjustment.DROPPED, Decimal(0)), else_=ExamQuestion.marks)
)


class Exam(InstituteRecord):
    __tablename__ = "exams"
    __table_args__ = (
        CheckConstraint("closes_at > opens_at", name="window_order"),
        CheckConstraint("duration_min > 0 AND max_attempts > 0", name="positive_limits"),
        CheckConstraint(
            "published_at IS NULL OR cardinality(question_ids) > 0", name="published_has_questions"
        ),
        Index("ix_exams_opens_at", "institute_id", "opens_at", "id"),
        Index(
            "ix_exams_unreleased",
            "closes_at",
            postgresql_where="published_at IS NOT NULL AND released_at IS NULL",
        ),
    )

    title: Mapped[str]
    kind: Mapped[ExamKind]
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    duration_min: Mapped[int]
    question_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), deferred=True)
    shuffle_questions: Mapped[bool]
    shuffle_options: Mapped[bool]
    proctored: Mapped[bool]
    max_attempts: Mapped[int]
    alert_lead_min: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))

    # The marking scheme. Null keeps each question's own value.
    marks_override: Mapped[Decimal | None] = mapped_column(Numeric(6, 2))
    negative_override: Mapped[Decimal | None] = mapped_column(Numeric(6, 2))
    partial_override: Mapped[bool | None]

    published_at: Mapped[datetime | None]
    released_at: Mapped[datetime | None]
    has_attempts: Mapped[bool] = mapped_column(default=False)

    # The key of the paper cache, and MAX_SCORE_SUM. record_paper_change sets both.
    paper_version: Mapped[UUID] = mapped_column(default=uuid4)
    max_score: Mapped[Decimal] = mapped_column(Numeric(10, 2), server_default="0")

    batch_links: Mapped[list[ExamBatch]] = relationship(cascade="all, delete-orphan")

    @property
    def batch_ids(self) -> list[UUID]:
        return [link.batch_id for link in self.batch_links]

    @property
    def status(self) -> ExamStatus:
        if self.published_at is None:
            return ExamStatus.DRAFT
        now = get_current_time()
        if now < self.opens_at:
            return ExamStatus.SCHEDULED
        return ExamStatus.OPEN if now < self.closes_at else ExamStatus.CLOSED

    @property
    def shows_solutions(self) -> bool:
        """Whether a student with a graded attempt may read its questions and keys."""
        return self.kind is ExamKind.PRACTICE or self.released_at is not None
