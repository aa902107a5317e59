from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.attempts.models import AttemptStatus
from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import Marks, RequestModel, ResponseModel, Timestamp
from chalkline.exams.schemas import ExamSummary, StudentQuestion
from chalkline.images.schemas import ImageUrl
from chalkline.questions.schemas import MAX_SELECTION_SIZE, AnswerValues

SequenceNumber = Annotated[int, Field(ge=0, le=2**53 - 1)]
TimeSpentMs = Annotated[int, Field(ge=0, le=2**31 - 1)]


class AttemptCreate(RequestModel):
    exam_id: UUID
    selfie_url: ImageUrl | None = Field(default=None, description="Required if proctored.")


class AnswerInput(RequestModel):
    question_id: UUID
    values: AnswerValues
    sequence: SequenceNumber
    time_spent_ms: TimeSpentMs = Field(default=0, description="Total time on the question.")
    marked_for_review: bool = False


class AnswerSaveEvent(AnswerInput):
    attempt_id: UUID


class AnswerBatch(RequestModel):
    answers: list[AnswerInput] = Field(default_factory=list, max_length=2 * MAX_SELECTION_SIZE)


class SubmitRequest(AnswerBatch):
    time_spent_ms: dict[UUID, TimeSpentMs] = Field(
        default_factory=dict,
        max_length=MAX_SELECTION_SIZE,
        description="Total time by question id, including unanswered questions.",
    )
    expired_deadline: Timestamp | None = Field(
        default=None,
        description="The deadline that caused an automatic submit. "
        "If the attempt now has a later one, the answers are saved and it stays in progress.",
    )


class AttemptState(ResponseModel):
    id: UUID
    status: AttemptStatus
    deadline: datetime
    readmit_count: int
    background_count: int
    server_time: datetime


class SaveResult(AttemptState):
    rejected_sequences: list[int] = Field(
        description="Answers that were ignored because the attempt no longer accepted them."
    )


class AnswerDetails(ResponseModel):
    sequence: int
    time_spent_ms: int
    marked_for_review: bool


class AttemptResponse(AttemptState):
    exam_id: UUID
    exam: ExamSummary
    started_at: datetime
    submit_delay_ms: int = Field(description="From the deadline to the automatic submit.")
    last_sequence: int
    questions: list[StudentQuestion] = Field(description="Empty from submission until release.")
    answers: dict[UUID, list[str]]
    answer_details: dict[UUID, AnswerDetails]


class AssignmentTab(StrEnum):
    UPCOMING = "upcoming"
    AVAILABLE = "available"
    COMPLETED = "completed"


class AssignedExamQuery(PageQuery):
    tab: AssignmentTab = AssignmentTab.AVAILABLE


class AttemptSummary(ResponseModel):
    id: UUID
    number: int
    status: AttemptStatus
    deadline: datetime
    submitted_at: datetime | None
    score: Marks | None
    answered_count: int


class AssignedExam(ExamSummary):
    """An exam as its student sees it."""

    question_count: int
    max_score: Marks
    marks: Marks | None = Field(description="Null when the questions' marks differ.")
    negative: Marks | None = Field(description="Null when the questions' negative marks differ.")
    has_partial_marking: bool
    attempts_left: int
    attempts: list[AttemptSummary] = Field(description="Newest first.")
