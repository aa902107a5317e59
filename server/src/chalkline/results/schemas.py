from datetime import datetime
from uuid import UUID

from pydantic import Field

from chalkline.attempts.marking import Outcome
from chalkline.attempts.schemas import SaveResult
from chalkline.core.schemas import Marks, ResponseModel
from chalkline.exams.schemas import ExamSummary, StudentQuestion


class ReleaseStatus(ResponseModel):
    released_at: datetime | None
    expected_at: datetime = Field(description="When release is due, given the attempts so far.")
    can_release_now: bool = Field(description="True when only the readmit window delays release.")


class SubjectScore(ResponseModel):
    subject_id: UUID
    name: str
    score: Marks
    max_score: Marks


class ResultQuestion(StudentQuestion):
    values: list[str]
    correct: list[str]
    explanation: str
    outcome: Outcome
    score: Marks
    time_spent_ms: int
    mean_time_ms: int | None


class BatchStanding(ResponseModel):
    """Figures over the graded first attempts of the batch."""

    rank: int
    ranked_count: int
    batch_mean: Marks
    top_score: Marks


class AttemptResult(BatchStanding):
    attempt_id: UUID
    attempt_number: int
    student_name: str | None = Field(description="Null in a student's own result.")
    exam: ExamSummary
    started_at: datetime
    score: Marks
    max_score: Marks
    negative_marks: Marks = Field(description="Marks lost to wrong answers, as a positive number.")
    accuracy: float | None = Field(description="Fully correct ÷ answered, from 0 to 1.")
    question_count: int
    answered_count: int
    time_spent_ms: int
    subjects: list[SubjectScore]
    is_rank_final: bool
    solutions_at: datetime | None = Field(description="Null once the solutions are shown.")
    questions: list[ResultQuestion] = Field(description="Empty until the solutions are shown.")


class SubmitResult(SaveResult):
    result: AttemptResult | None = Field(description="Null if the attempt is locked or extended.")
