from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from chalkline.attempts.models import AttemptStatus
from chalkline.attempts.schemas import SequenceNumber
from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import Marks, RequestModel, ResponseModel, Timestamp
from chalkline.exams.schemas import ExamSummary
from chalkline.images.schemas import ImageUrl
from chalkline.proctoring.models import IdentityVerdict, ProctorEventType


class ProctorEventInput(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    type: ProctorEventType
    at: Timestamp
    sequence: SequenceNumber = Field(default=0, description="From the counter that answers use.")
    image_url: ImageUrl | None = None


class ProctorSocketEvent(ProctorEventInput):
    attempt_id: UUID


class ReadmitRequest(RequestModel):
    extra_minutes: int = Field(default=0, ge=0, le=600)


class IdentityReviewRequest(RequestModel):
    verdict: IdentityVerdict


class MonitorQuery(PageQuery):
    # The app needs every row before it shows any, so it takes larger pages than other lists.
    limit: int = Field(default=50, ge=1, le=1000)


class MonitorJoinEvent(RequestModel):
    exam_id: UUID


class ProctorImagePath(BaseModel):
    id: UUID
    image_id: UUID


class AttemptReference(ResponseModel):
    attempt_id: UUID


class MonitorRow(ResponseModel):
    """A student and that student's latest attempt."""

    member_id: UUID
    name: str
    attempt_id: UUID | None
    status: AttemptStatus | Literal["not_started"]
    answered_count: int
    deadline: datetime | None
    locked_at: datetime | None
    score: Marks | None
    readmit_count: int
    flags: dict[str, int] = Field(description="The number of events of each type but `selfie`.")
    identity: IdentityVerdict | None
    is_online: bool
    last_seen_at: datetime | None


class MonitorUpdate(ResponseModel):
    exam_id: UUID
    rows: list[MonitorRow]
    answered_counts: dict[UUID, int] = Field(description="By attempt id.")


class MonitorSummary(ResponseModel):
    writing_count: int
    locked_count: int


class ProctorEventResponse(ResponseModel):
    id: UUID
    type: ProctorEventType
    at: datetime
    image_url: str | None


class ReadmissionResponse(ResponseModel):
    id: UUID
    at: datetime
    teacher_name: str
    extra_minutes: int


class ProctorReport(ResponseModel):
    exam: ExamSummary
    is_released: bool
    question_count: int
    student: MonitorRow
    selfie_url: str | None
    reference_photo_url: str | None
    events: list[ProctorEventResponse]
    readmissions: list[ReadmissionResponse]
