import math
from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.core.clock import get_current_time
from chalkline.core.database import Base, InstituteRecord
from chalkline.core.limits import MEBIBYTE
from chalkline.institutes.models import Batch, Subject
from chalkline.members.models import Member

MAX_FILE_BYTES = 2048 * MEBIBYTE
MAX_IMAGE_BYTES = 50 * MEBIBYTE
# A smaller chunk loses less to a dropped connection; a larger one needs fewer requests.
CHUNK_SIZE_BYTES = 4 * MEBIBYTE
LARGE_CHUNK_SIZE_BYTES = 8 * MEBIBYTE
LARGE_FILE_BYTES = 512 * MEBIBYTE


class ContentKind(StrEnum):
    VIDEO = "video"
    AUDIO = "audio"
    TEXT = "text"
    IMAGE = "image"


class ContentStatus(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class UploadFailureCode(StrEnum):
    STORAGE_FULL = "storage_full"
    MISSING_CHUNK = "missing_chunk"
    INVALID_MEDIA = "invalid_media"
    UPLOAD_EXPIRED = "upload_expired"


class Content(InstituteRecord):
    __tablename__ = "content"
    __table_args__ = (
        CheckConstraint("(kind = 'text') = (body IS NOT NULL)", name="text_has_body"),
        CheckConstraint("(status = 'failed') = (failure_code IS NOT NULL)", name="failed_has_code"),
        Index("ix_content_recency", "institute_id", "published_at", "id"),
        Index("ix_content_batch_recency", "batch_id", "published_at", "id"),
        Index("ix_content_expiry", "expires_at", postgresql_where="expires_at IS NOT NULL"),
        Index(
            "ix_content_metadata", "metadata_due_at", postgresql_where="metadata_due_at IS NOT NULL"
        ),
    )

    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id"))
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("subjects.id"), index=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    kind: Mapped[ContentKind]
    title: Mapped[str]
    body: Mapped[str | None] = mapped_column(deferred=True)
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[ContentStatus]
    # The creation time, until the status becomes ready.
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Only displayed. The file on disk is named after storage_key.
    file_name: Mapped[str | None]
    storage_key: Mapped[UUID] = mapped_column(default=uuid4)
    chunk_size_bytes: Mapped[int] = mapped_column(default=CHUNK_SIZE_BYTES)
    chunk_indexes: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    failure_code: Mapped[UploadFailureCode | None]
    # When the chunks of an unfinished upload are deleted.
    expires_at: Mapped[datetime | None]

    # Read from the file itself.
    mime_type: Mapped[str | None]
    file_extension: Mapped[str | None]
    duration_seconds: Mapped[float | None]
    has_thumbnail: Mapped[bool] = mapped_column(default=False)
    # Null once the duration and the thumbnail have been extracted.
    metadata_due_at: Mapped[datetime | None]

    batch: Mapped[Batch] = relationship()
    subject: Mapped[Subject] = relationship()
    author: Mapped[Member] = relationship()

    @property
    def classroom_id(self) -> UUID:
        return self.batch.classroom_id

    @property
    def url(self) -> str:
        return f"/content/{self.id}/file"

    @property
    def thumbnail_url(self) -> str | None:
        return f"/content/{self.id}/thumbnail" if self.has_thumbnail else None

    @property
    def chunk_count(self) -> int:
        return math.ceil(self.size_bytes / self.chunk_size_bytes)

    @property
    def next_chunk_index(self) -> int | None:
        if self.status is ContentStatus.READY:
            return None
        return min(set(range(self.chunk_count)) - set(self.chunk_indexes), default=None)

    @property
    def uploaded_bytes(self) -> int:
        if self.status is ContentStatus.READY:
            return self.size_bytes
        return min(len(self.chunk_indexes) * self.chunk_size_bytes, self.size_bytes)


class ContentView(Base):
    """A member has opened a content item, and stopped at `position_seconds`."""

    __tablename__ = "content_views"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    content_id: Mapped[UUID] = mapped_column(
        ForeignKey("content.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position_seconds: Mapped[float]
    viewed_at: Mapped[datetime]
