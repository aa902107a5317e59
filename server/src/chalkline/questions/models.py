from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import Base, InstituteRecord


class QuestionType(StrEnum):
    SINGLE = "single"
    MULTI = "multi"
    NUMERIC = "numeric"


class QuestionSource(StrEnum):
    MANUAL = "manual"
    BULK = "bulk"
    PDF = "pdf"
    IMAGE = "image"


class QuestionContent:
    """The columns that a bank question shares with its copy in a published exam."""

    subject_id: Mapped[UUID] = mapped_column(ForeignKey("subjects.id"))
    topic: Mapped[str]
    type: Mapped[QuestionType]
    text: Mapped[str]
    image_url: Mapped[str | None]
    # Each element is a schemas.Option in its JSON form.
    options: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    keeps_option_order: Mapped[bool]
    # Option ids, or the accepted numbers of a numeric question.
    correct: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Null stands for numbers.DEFAULT_TOLERANCE.
    tolerance: Mapped[Decimal | None]
    marks: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    negative: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    partial: Mapped[bool]
    explanation: Mapped[str]


CONTENT_FIELD_NAMES = tuple(QuestionContent.__annotations__)


class Question(QuestionContent, InstituteRecord):
    __tablename__ = "questions"
    __table_args__ = (
        CheckConstraint("cardinality(correct) > 0", name="has_correct_answer"),
        CheckConstraint("marks > 0 AND negative >= 0", name="marks_sign"),
        Index("ix_questions_recency", "institute_id", "created_at", "id"),
        Index("ix_questions_topic", "subject_id", "topic", "institute_id"),
    )

    # The text read from a question that was added as printed. It serves only the search.
    printed_text: Mapped[str | None]
    fingerprint: Mapped[str | None] = mapped_column(index=True)
    source: Mapped[QuestionSource]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))


class QuestionSearchEntry(Base):
    """What the bank's filters read. Triggers on `questions` write it in the same transaction.

    A search for a common word reads every row to count its matches, and these rows are a third
    of the size of a question's.
    """

    __tablename__ = "question_search_entries"
    __table_args__ = (
        Index(
            "ix_question_search_entries_text",
            "text",
            postgresql_using="gin",
            postgresql_ops={"text": "gin_trgm_ops"},
            # The pending list holds the largest import, so autovacuum merges it, not the request.
            postgresql_with={"gin_pending_list_limit": 16384},
        ),
        # Autovacuum then runs after every 1,000 inserts, whatever the table's size.
        {"postgresql_with": {"autovacuum_vacuum_insert_scale_factor": 0}},
    )

    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True
    )
    institute_id: Mapped[UUID] = mapped_column(index=True)
    subject_id: Mapped[UUID]
    topic: Mapped[str]
    type: Mapped[QuestionType]
    # The question's text, printed_text and topic, in lower case.
    text: Mapped[str]
