from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import OMITTED, Marks, RequestModel, ResponseModel, ShortText
from chalkline.exams.models import Adjustment
from chalkline.exams.schemas import ExamSummary, StaffQuestion
from chalkline.questions.schemas import AnswerValues, PlainDecimal, Tolerance


class AnalysisQuery(RequestModel):
    batch_id: UUID | None = Field(default=None, description="Null covers all the caller's batches.")


class AnalysisBatch(ResponseModel):
    id: UUID
    name: str


class ExamAttendance(ResponseModel):
    submitted_count: int
    unfinished_count: int
    absent_count: int


class HistogramBin(ResponseModel):
    from_percent: int | None = Field(description="Null for the bin of negative scores.")
    to_percent: int = Field(description="Exclusive, except for 100.")
    student_count: int


class ValueCount(ResponseModel):
    value: str = Field(description="An option id, or a number.")
    student_count: int


class QuestionAnalysis(ResponseModel):
    question: StaffQuestion
    value_counts: list[ValueCount] = Field(description="Each option, or the commonest numbers.")
    correct_count: int
    blank_count: int
    mean_time_ms: int | None = Field(description="Over the students who opened the question.")
    facility: float | None = Field(description="Mean mark ÷ maximum mark.")
    discrimination: float | None = Field(
        description="Correlation of the question's mark with the rest of the score."
    )
    suspected_key: list[str] | None = Field(
        description="A wrong answer that the top scorers gave more often than the key."
    )


class ExamAnalysis(ResponseModel):
    """Figures over graded first attempts. A figure that is undefined is null."""

    exam: ExamSummary
    batches: list[AnalysisBatch]
    attendance: ExamAttendance
    max_score: Marks
    mean: Marks | None
    median: Marks | None
    top_score: Marks | None
    alpha: float | None = Field(description="Cronbach's alpha, not clamped.")
    histogram: list[HistogramBin]
    questions: list[QuestionAnalysis]


class RankQuery(AnalysisQuery, PageQuery):
    search: ShortText = ""


class RankedAttempt(ResponseModel):
    attempt_id: UUID
    member_id: UUID
    student_name: str
    batch_name: str
    rank: int
    score: Marks


class RegradeAction(StrEnum):
    CORRECT_KEY = "correct_key"
    FULL_MARKS = "full_marks"
    DROP = "drop"


class RegradeRequest(RequestModel):
    question_id: UUID
    action: RegradeAction
    correct: AnswerValues = Field(default_factory=list, description="The key, for correct_key.")
    tolerance: Tolerance | None = OMITTED


class RegradeEffect(ResponseModel):
    changes_marking: bool = Field(description="False if the question is already marked this way.")
    graded_count: int
    raised_score_count: int
    lowered_score_count: int
    changed_score_count: int
    changed_rank_count: int
    previous_max_score: Marks
    max_score: Marks
    can_correct_bank: bool = Field(description="The bank has this question with another key.")


class RegradeQuery(PageQuery):
    question_id: UUID | None = None


class RegradeResponse(ResponseModel):
    id: UUID
    question_id: UUID
    author_name: str
    created_at: datetime
    previous_correct: list[str]
    previous_tolerance: PlainDecimal | None
    previous_adjustment: Adjustment | None
    correct: list[str]
    tolerance: PlainDecimal | None
    adjustment: Adjustment | None
    changed_score_count: int


class TrendPoint(ResponseModel):
    attempt_id: UUID
    exam_title: str
    started_at: datetime
    score: Marks
    max_score: Marks


class ScoreTrend(ResponseModel):
    points: list[TrendPoint] = Field(description="Oldest first.")


class SubjectAccuracy(ResponseModel):
    subject_name: str
    correct_count: int
    answered_count: int
    accuracy: float


class TopicAccuracy(SubjectAccuracy):
    topic: str


class AccuracyBreakdown(ResponseModel):
    subjects: list[SubjectAccuracy]
    weakest_topics: list[TopicAccuracy]
