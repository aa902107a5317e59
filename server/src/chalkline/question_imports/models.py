from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Integer, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import Base, InstituteRecord
from chalkline.questions.models import QuestionSource


class QuestionImportStatus(StrEnum):
    PARSING = "parsing"
    READY = "ready"
    FAILED = "failed"


class QuestionImport(InstituteRecord):
    __tablename__ = "question_imports"

    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # Not a foreign key, so that an old import does not keep a subject from being deleted.
    subject_id: Mapped[UUID]
    file_name: Mapped[str]
    source: Mapped[QuestionSource]
    status: Mapped[QuestionImportStatus] = mapped_column(default=QuestionImportStatus.PARSING)
    progress: Mapped[float] = mapped_column(default=0)
    claimed_at: Mapped[datetime | None]
    error_code: Mapped[str | None]
    draft_count: Mapped[int] = mapped_column(default=0)
    added_count: Mapped[int] = mapped_column(default=0)
    scanned_page_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    # The crops and figures that no bank question uses. They are deleted with the import.
    image_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Each draft's bank question, indexed by the draft's id. Null until the draft is added.
    question_ids: Mapped[list[UUID | None]] = mapped_column(ARRAY(Uuid), server_default="{}")


class StoredDraft(Base):
    __tablename__ = "question_drafts"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("question_imports.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[int] = mapped_column(primary_key=True)
    # A schemas.QuestionDraft in its JSON form. QuestionImport.question_ids holds its questionId.
    data: Mapped[dict[str, Any]] = mapped_column(JSON)
