from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import ResponseModel, Timestamp
from chalkline.exams.schemas import ExamSummary, IdSelection


def validate_year(day: date) -> date:
    if not 1900 <= day.year <= 2200:
        raise ValueError(f"year must be between 1900 and 2200: year={day.year}")
    return day


CalendarDay = Annotated[date, AfterValidator(validate_year)]


class PlannerQuery(PageQuery):
    starts_on: CalendarDay = Field(description="The first day, in the institute's time zone.")
    ends_on: CalendarDay = Field(description="The last day, inclusive.")
    batch_id: UUID | None = None


class OverlapRequest(PageQuery):
    exam_id: UUID | None = Field(default=None, description="The exam being edited, if any.")
    batch_ids: IdSelection
    opens_at: Timestamp
    closes_at: Timestamp


class PlannedExam(ExamSummary):
    batch_ids: list[UUID]
    has_overlap: bool = False


class DuplicateValues(ResponseModel):
    """The fields in which a copy of an exam differs from the original."""

    title: str
    batch_ids: list[UUID]
    question_ids: list[UUID]
    opens_at: datetime
    closes_at: datetime
