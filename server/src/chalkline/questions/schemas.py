from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, StringConstraints

from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import (
    OMITTED,
    LongText,
    Marks,
    RequestModel,
    ResponseModel,
    ShortText,
    Text,
)
from chalkline.images.schemas import ImageUrl
from chalkline.questions.models import QuestionSource, QuestionType

MAX_OPTION_COUNT = 10
MAX_SELECTION_SIZE = 500

# An option id, or a number in its decimal form.
AnswerValue = Annotated[
    Text, StringConstraints(min_length=1, max_length=64), Field(coerce_numbers_to_str=True)
]
AnswerValues = Annotated[list[AnswerValue], Field(max_length=MAX_OPTION_COUNT)]
OptionText = Annotated[Text, StringConstraints(max_length=2000)]
PositiveMarks = Annotated[Decimal, Field(gt=0, le=1000, decimal_places=2)]
NegativeMarks = Annotated[Decimal, Field(ge=0, le=1000, decimal_places=2)]
Tolerance = Annotated[Decimal, Field(ge=0, le=10**9, decimal_places=20)]
PlainDecimal = Annotated[Decimal, PlainSerializer("{:f}".format, return_type=str, when_used="json")]


class OptionInput(RequestModel):
    id: AnswerValue
    text: OptionText = ""
    image_url: ImageUrl | None = None
    keeps_position: bool | None = Field(default=None, description="Null detects it from `text`.")


OptionInputs = Annotated[list[OptionInput], Field(max_length=MAX_OPTION_COUNT)]


class QuestionCreate(RequestModel):
    subject_id: UUID
    topic: ShortText = ""
    type: QuestionType
    text: LongText = ""
    image_url: ImageUrl | None = None
    options: OptionInputs = Field(default_factory=list)
    keeps_option_order: bool | None = Field(
        default=None, description="Null detects it from `options`."
    )
    correct: AnswerValues
    tolerance: Tolerance | None = None
    marks: PositiveMarks = Decimal(1)
    negative: NegativeMarks = Decimal(0)
    partial: bool = False
    explanation: LongText = ""
    source: QuestionSource = QuestionSource.MANUAL


class QuestionUpdate(RequestModel):
    subject_id: UUID = OMITTED
    topic: ShortText = OMITTED
    type: QuestionType = OMITTED
    text: LongText = OMITTED
    image_url: ImageUrl | None = OMITTED
    options: OptionInputs = OMITTED
    keeps_option_order: bool | None = OMITTED
    correct: AnswerValues = OMITTED
    tolerance: Tolerance | None = OMITTED
    marks: PositiveMarks = OMITTED
    negative: NegativeMarks = OMITTED
    partial: bool = OMITTED
    explanation: LongText = OMITTED


class QuestionFilter(RequestModel):
    subject_id: UUID | None = None
    topic: ShortText = ""
    type: QuestionType | None = None
    search: ShortText = ""


class QuestionQuery(QuestionFilter, PageQuery):
    pass


class TopicQuery(PageQuery):
    subject_id: UUID | None = None


class OptionFlagsRequest(RequestModel):
    option_texts: list[OptionText] = Field(max_length=MAX_OPTION_COUNT)
    has_image: bool = False


class OptionFlags(ResponseModel):
    keeps_option_order: bool
    keeps_position: list[bool]


class Option(ResponseModel):
    id: str
    text: str
    image_url: str | None
    keeps_position: bool


class QuestionContentResponse(ResponseModel):
    subject_id: UUID
    topic: str
    type: QuestionType
    text: str
    image_url: str | None
    options: list[Option]
    keeps_option_order: bool
    correct: list[str]
    tolerance: PlainDecimal | None
    marks: Marks
    negative: Marks
    partial: bool
    explanation: str


class QuestionResponse(QuestionContentResponse):
    id: UUID
    source: QuestionSource
    created_by: UUID
    created_at: datetime


class QuestionIds(ResponseModel):
    ids: list[UUID]


class TopicResponse(ResponseModel):
    name: str
    question_count: int
