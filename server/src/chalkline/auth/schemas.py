from datetime import datetime
from uuid import UUID

from pydantic import Field

from chalkline.core.access import Role
from chalkline.core.clock import get_current_time
from chalkline.core.schemas import Name, RequestModel, ResponseModel
from chalkline.institutes.schemas import InstituteResponse
from chalkline.members.schemas import MemberResponse


class CodeRequest(RequestModel):
    contact: Name


class CodeResponse(ResponseModel):
    resend_after_seconds: int


class VerifyRequest(RequestModel):
    contact: Name
    code: str = Field(pattern=r"^[0-9]{6}$")


class SwitchRequest(RequestModel):
    member_id: UUID


class Membership(ResponseModel):
    member_id: UUID
    role: Role
    institute_id: UUID
    institute_name: str


class SessionResponse(ResponseModel):
    token: str
    member: MemberResponse
    institute: InstituteResponse
    memberships: list[Membership]
    server_time: datetime = Field(default_factory=get_current_time)


class VerifyResponse(ResponseModel):
    """A session of the first membership. The nullable fields are null when not enrolled."""

    token: str | None = None
    member: MemberResponse | None = None
    institute: InstituteResponse | None = None
    memberships: list[Membership]
    server_time: datetime = Field(default_factory=get_current_time)
