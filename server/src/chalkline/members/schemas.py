from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.core.access import Role
from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import OMITTED, Name, RequestModel, ResponseModel, ShortText
from chalkline.members.models import MemberStatus

BatchIds = Annotated[list[UUID], Field(max_length=200)]


class MemberCreate(RequestModel):
    role: Role = Role.STUDENT
    name: Name
    email: ShortText | None = None
    phone: ShortText | None = None
    batch_ids: BatchIds = Field(default_factory=list)
    status: MemberStatus = MemberStatus.ACTIVE


class MemberUpdate(RequestModel):
    role: Role = OMITTED
    name: Name = OMITTED
    email: ShortText | None = OMITTED
    phone: ShortText | None = OMITTED
    batch_ids: BatchIds = OMITTED
    status: MemberStatus = OMITTED


class MemberQuery(PageQuery):
    role: Role | None = None
    status: MemberStatus | None = None
    batch_id: UUID | None = None
    without_batch: bool = False
    search: ShortText = ""


class BatchMove(RequestModel):
    from_batch_id: UUID | None = Field(description="Null moves the students who have no batch.")
    to_batch_id: UUID


class MemberCounts(ResponseModel):
    """Counts of active members."""

    student_count: int
    teacher_count: int
    unassigned_student_count: int


class MemberResponse(ResponseModel):
    id: UUID
    institute_id: UUID
    auth_user_id: UUID
    role: Role
    name: str
    email: str | None
    phone: str | None
    batch_ids: list[UUID]
    status: MemberStatus
