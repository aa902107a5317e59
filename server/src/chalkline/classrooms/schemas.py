from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.core.schemas import OMITTED, Name, RequestModel, ResponseModel, ShortText

TeacherIds = Annotated[list[UUID], Field(max_length=200)]


class ClassroomCreate(RequestModel):
    name: Name
    teacher_ids: TeacherIds = Field(default_factory=list)


class ClassroomUpdate(RequestModel):
    name: Name = OMITTED
    teacher_ids: TeacherIds = OMITTED


class ClassroomResponse(ResponseModel):
    id: UUID
    name: str
    teacher_ids: list[UUID]


class BatchCreate(RequestModel):
    name: Name
    classroom_id: UUID
    term: ShortText = ""
    term_starts_on: date | None = None
    term_ends_on: date | None = None


class BatchUpdate(RequestModel):
    name: Name = OMITTED
    classroom_id: UUID = OMITTED
    term: ShortText = OMITTED
    term_starts_on: date | None = OMITTED
    term_ends_on: date | None = OMITTED


class BatchResponse(ResponseModel):
    id: UUID
    institute_id: UUID
    name: str
    classroom_id: UUID
    term: str
    term_starts_on: date | None
    term_ends_on: date | None
    student_count: int = 0
