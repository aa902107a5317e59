from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from chalkline.content.models import ContentKind
from chalkline.core.errors import InvalidInputError
from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import LongText, RequestModel, ResponseModel, Text, UploadedFile
from chalkline.doubts.models import DoubtStatus
from chalkline.exams.schemas import StaffQuestion

MediaUrl = Annotated[
    str,
    StringConstraints(
        pattern=r"^/(images|doubts/recordings)/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
    ),
]


class TargetInput(RequestModel):
    question_id: UUID | None = None
    content_id: UUID | None = None

    def get_target_id(self) -> UUID:
        target_ids = [target_id for target_id in (self.question_id, self.content_id) if target_id]
        if len(target_ids) != 1:
            raise InvalidInputError(
                "invalid_target", "Exactly one of questionId and contentId is required"
            )
        return target_ids[0]


class DoubtCreate(TargetInput):
    text: Annotated[Text, StringConstraints(min_length=1, max_length=2000)]
    disputes_key: bool = Field(default=False, description="The question's key looks wrong.")
    attempt_id: UUID | None = Field(
        default=None, description="Null selects the latest attempt that releases the question."
    )


class DoubtAnswerCreate(TargetInput):
    text: Annotated[LongText, StringConstraints(min_length=1)]
    media_url: MediaUrl | None = None


class DoubtQuery(PageQuery):
    status: DoubtStatus | None = None
    target_id: UUID | None = Field(default=None, description="A question id or a content id.")


class DoubtGroupQuery(PageQuery):
    status: DoubtStatus = DoubtStatus.OPEN


class DoubtAnswerQuery(PageQuery):
    target_id: UUID = Field(description="A question id or a content id.")


class RecordingKind(StrEnum):
    AUDIO = "audio"
    VIDEO = "video"


class RecordingUpload(RequestModel):
    kind: RecordingKind
    file: UploadedFile


class RecordingResponse(ResponseModel):
    url: str


class TargetResponse(ResponseModel):
    target_id: UUID = Field(description="Whichever of questionId and contentId is not null.")
    question_id: UUID | None
    content_id: UUID | None


class DoubtAnsweredEvent(TargetResponse):
    answer_id: UUID


class DoubtAnswerResponse(TargetResponse):
    id: UUID
    text: str
    media_url: str | None
    media_kind: ContentKind | None
    answered_by: UUID
    author_name: str
    at: datetime = Field(validation_alias="created_at")


class DoubtFields(TargetResponse):
    id: UUID
    member_id: UUID
    attempt_id: UUID | None
    text: str
    disputes_key: bool
    status: DoubtStatus
    answer_id: UUID | None
    answer: DoubtAnswerResponse | None
    created_at: datetime


class DoubtResponse(DoubtFields):
    student_name: str
    source_title: str = Field(description="The title of the exam or content item.")
    exam_id: UUID | None
    question_text: str | None
    values: list[str] = Field(description="What the student answered in the attempt.")


class DoubtSummary(ResponseModel):
    open_count: int
    answered_count: int
    open_question_count: int
    open_content_count: int


class DoubtGroup(TargetResponse):
    source_title: str = Field(description="The exam or content item of the latest doubt.")
    question_text: str | None
    doubt_count: int
    key_dispute_count: int
    latest_text: str
    latest_student_name: str
    latest_at: datetime


class DoubtedQuestion(ResponseModel):
    """One exam's copy of a question."""

    exam_id: UUID
    exam_title: str
    shuffles_options: bool
    question: StaffQuestion


class DoubtGroupDetail(TargetResponse):
    source_title: str
    open_count: int
    open_student_count: int
    answered_count: int
    copies: list[DoubtedQuestion] = Field(description="The exam with most open doubts is first.")
