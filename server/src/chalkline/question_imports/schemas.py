from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, GetPydanticSchema, StringConstraints, TypeAdapter

from chalkline.core.schemas import (
    OMITTED,
    LongText,
    RequestModel,
    ResponseModel,
    Text,
    UploadedFile,
)
from chalkline.question_imports.models import QuestionImportStatus
from chalkline.question_imports.parsing.results import MAX_QUESTION_COUNT, DraftWarning
from chalkline.questions.models import QuestionSource
from chalkline.questions.schemas import QuestionContentResponse, QuestionUpdate

DraftId = Annotated[int, Field(ge=0, lt=MAX_QUESTION_COUNT)]
DraftIds = Annotated[list[DraftId], Field(max_length=MAX_QUESTION_COUNT)]


class QuestionImportUpload(RequestModel):
    file: UploadedFile
    subject_id: UUID = Field(description="The subject of the questions that name no other.")


class QuestionDraftUpdate(QuestionUpdate):
    draft_ids: DraftIds
    is_selected: bool = OMITTED
    is_printed: bool = OMITTED


class AnswerKeyRequest(RequestModel):
    text: Annotated[Text, StringConstraints(max_length=100_000)]


class RecognizedTextRequest(RequestModel):
    text: LongText


class RecognizedQuestion(ResponseModel):
    text: str
    option_texts: list[str]


class QuestionDraft(QuestionContentResponse):
    id: int = Field(description="The draft's index in its file.")
    number: int
    page_number: int | None
    sheet_name: str
    row_number: int | None
    figure_url: str | None
    printed_image_url: str | None
    is_printed: bool = Field(
        description="If true, imageUrl is printedImageUrl, and it replaces the text in the bank."
    )
    has_digit_labels: bool
    parser_warnings: list[DraftWarning] = Field(
        description="Unresolved, in either form of the draft."
    )
    warnings: list[DraftWarning] = Field(description="What applies now, most severe first.")
    error_code: str | None = Field(default=None, description="Why the draft cannot be added yet.")
    is_selected: bool = False
    question_id: UUID | None = None


DRAFT_LIST_SCHEMA = TypeAdapter(list[QuestionDraft]).core_schema
# The JSON text of each QuestionDraft.
DraftDocuments = Annotated[
    list[str],
    GetPydanticSchema(get_pydantic_json_schema=lambda _, handler: handler(DRAFT_LIST_SCHEMA)),
]


class QuestionImportSummary(ResponseModel):
    id: UUID
    file_name: str
    source: QuestionSource
    status: QuestionImportStatus
    progress: float
    error_code: str | None
    draft_count: int
    added_count: int
    scanned_page_numbers: list[int]
    created_at: datetime


class QuestionImportResponse(QuestionImportSummary):
    drafts: DraftDocuments
    missing_numbers: list[int] = Field(description="Gaps in the numbering of the drafts.")
    question_ids: list[UUID] = Field(description="The added questions still in the bank, in order.")

    def model_dump_json(self, **options: Any) -> str:
        """Embed `drafts` without parsing them. Pydantic has no type for serialized JSON."""
        other_fields = super().model_dump_json(exclude={"drafts"}, **options).removeprefix("{")
        return '{"drafts":[' + ",".join(self.drafts) + "]," + other_fields


class ChangedDrafts(ResponseModel):
    drafts: list[QuestionDraft]


class AnswerKeyResult(ChangedDrafts):
    unused_entries: list[str]


class AcceptedDrafts(ResponseModel):
    added_count: int
