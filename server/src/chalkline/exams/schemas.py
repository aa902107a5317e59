from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import (
    OMITTED,
    Marks,
    Name,
    RequestModel,
    ResponseModel,
    ShortText,
    Timestamp,
)
from chalkline.exams.models import Adjustment, ExamKind, ExamStatus
from chalkline.questions.models import QuestionType
from chalkline.questions.schemas import (
    MAX_SELECTION_SIZE,
    NegativeMarks,
    PlainDecimal,
    PositiveMarks,
    QuestionContentResponse,
)


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


IdSelection = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_SELECTION_SIZE),
    AfterValidator(remove_duplicates),
]
DurationMinutes = Annotated[int, Field(ge=1, le=24 * 60)]
AttemptLimit = Annotated[int, Field(ge=1, le=100)]
LeadMinutes = Annotated[int, Field(ge=0, le=14 * 24 * 60)]


class PaperSettings(RequestModel):
    question_ids: IdSelection
    shuffle_questions: bool = False
    shuffle_options: bool = False
    marks_override: PositiveMarks | None = None
    negative_override: NegativeMarks | None = None
    partial_override: bool | None = None


class ExamCreate(PaperSettings):
    title: Name
    kind: ExamKind = ExamKind.EXAM
    batch_ids: IdSelection
    opens_at: Timestamp
    closes_at: Timestamp
    duration_min: DurationMinutes
    proctored: bool = False
    max_attempts: AttemptLimit = 1
    alert_lead_min: LeadMinutes = 60


class ExamUpdate(RequestModel):
    title: Name = OMITTED
    kind: ExamKind = OMITTED
    batch_ids: IdSelection = OMITTED
    opens_at: Timestamp = OMITTED
    closes_at: Timestamp = OMITTED
    duration_min: DurationMinutes = OMITTED
    question_ids: IdSelection = OMITTED
    shuffle_questions: bool = OMITTED
    shuffle_options: bool = OMITTED
    marks_override: PositiveMarks | None = OMITTED
    negative_override: NegativeMarks | None = OMITTED
    partial_override: bool | None = OMITTED
    proctored: bool = OMITTED
    max_attempts: AttemptLimit = OMITTED
    alert_lead_min: LeadMinutes = OMITTED


class PreviewRequest(PaperSettings):
    exam_id: UUID | None = Field(default=None, description="The exam being edited, if any.")


class ExamQuery(PageQuery):
    status: ExamStatus | None = None
    batch_id: UUID | None = None
    search: ShortText = ""


class ExamReference(ResponseModel):
    exam_id: UUID


class ExamSummary(ResponseModel):
    id: UUID
    title: str
    kind: ExamKind
    status: ExamStatus
    opens_at: datetime
    closes_at: datetime
    duration_min: int
    proctored: bool
    max_attempts: int
    alert_lead_min: int


class ExamResponse(ExamSummary):
    batch_ids: list[UUID]
    question_ids: list[UUID]
    shuffle_questions: bool
    shuffle_options: bool
    marks_override: Marks | None
    negative_override: Marks | None
    partial_override: bool | None
    has_attempts: bool
    released_at: datetime | None


class StudentOption(ResponseModel):
    id: str
    text: str
    image_url: str | None


class StudentQuestion(ResponseModel):
    """A question without its key, tolerance or explanation."""

    id: UUID
    subject_id: UUID
    subject_name: str
    type: QuestionType
    text: str
    image_url: str | None
    options: list[StudentOption]
    marks: Marks
    negative: Marks
    partial: bool


class StaffQuestion(StudentQuestion):
    """An exam's question with its key. The options are in the exam's order."""

    number: int
    correct: list[str]
    tolerance: PlainDecimal | None
    adjustment: Adjustment | None


class ExamQuestionContent(QuestionContentResponse):
    adjustment: Adjustment | None = None

    @property
    def max_score(self) -> Decimal:
        return Decimal(0) if self.adjustment is Adjustment.DROPPED else self.marks


class PreviewResponse(ResponseModel):
    questions: list[StudentQuestion]
    max_score: Marks
