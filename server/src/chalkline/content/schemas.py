from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from chalkline.content.models import ContentKind, ContentStatus, UploadFailureCode
from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import (
    OMITTED,
    IdPath,
    Name,
    RequestModel,
    ResponseModel,
    ShortText,
    Text,
    Timestamp,
    UploadedFile,
)

Body = Annotated[Text, StringConstraints(min_length=1, max_length=100_000)]
FileName = Annotated[Text, StringConstraints(max_length=1000)]
FileSize = Annotated[int, Field(ge=1)]


class ContentCreate(RequestModel):
    classroom_id: UUID | None = Field(default=None, description="Defaults to the batch's.")
    batch_id: UUID
    subject_id: UUID
    kind: ContentKind
    title: Name
    body: Body | None = Field(default=None, description="Required for text.")
    file_name: FileName | None = None
    size_bytes: FileSize | None = Field(default=None, description="Required except for text.")


class ContentUpdate(RequestModel):
    classroom_id: UUID | None = None
    batch_id: UUID = OMITTED
    subject_id: UUID = OMITTED
    title: Name = OMITTED
    body: Body = OMITTED


class UploadRestart(RequestModel):
    file_name: FileName | None = None
    size_bytes: FileSize


class ChunkPath(IdPath):
    index: int = Field(ge=0)


class ChunkUpload(RequestModel):
    chunk: UploadedFile


class ContentViewUpdate(RequestModel):
    position_seconds: float = Field(default=0, ge=0, le=10_000_000)
    viewed_at: Timestamp | None = Field(default=None, description="Defaults to now.")


class ContentProgress(StrEnum):
    NEW = "new"
    UNFINISHED = "unfinished"


class ContentQuery(PageQuery):
    classroom_id: UUID | None = None
    batch_id: UUID | None = None
    subject_id: UUID | None = None
    progress: ContentProgress | None = None
    search: ShortText = ""


class UploadState(ResponseModel):
    status: ContentStatus
    failure_code: UploadFailureCode | None
    size_bytes: int
    uploaded_bytes: int
    chunk_size_bytes: int
    next_chunk_index: int | None = Field(description="The first chunk that the server lacks.")


class ContentReference(ResponseModel):
    """A record that a content item refers to."""

    id: UUID
    name: str


class ContentViewResponse(ResponseModel):
    position_seconds: float
    viewed_at: datetime


class ContentSummary(UploadState):
    id: UUID
    classroom_id: UUID
    batch_id: UUID
    subject_id: UUID
    batch: ContentReference
    subject: ContentReference
    author: ContentReference
    kind: ContentKind
    title: str
    url: str
    thumbnail_url: str | None
    file_name: str | None
    file_extension: str | None
    duration_seconds: float | None
    published_at: datetime
    view: ContentViewResponse | None = Field(default=None, description="The caller's last view.")
    is_new: bool = False


class ContentResponse(ContentSummary):
    body: str | None
