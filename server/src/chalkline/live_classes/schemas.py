from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from chalkline.core.access import Role
from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import (
    OMITTED,
    IdPath,
    Name,
    RequestModel,
    ResponseModel,
    ShortText,
    Text,
    Timestamp,
)
from chalkline.live_classes.media_server import TrackSource
from chalkline.live_classes.models import LiveClassStatus


class LiveClassView(StrEnum):
    # Classes that are live, then those that are still to come.
    UPCOMING = "upcoming"
    TODAY = "today"
    PAST = "past"


class LiveClassQuery(PageQuery):
    view: LiveClassView | None = None
    search: ShortText = ""


class LiveClassSchedule(RequestModel):
    classroom_id: UUID
    starts_at: Timestamp
    ends_at: Timestamp
    week_count: int = Field(default=1, ge=1, le=52, description="1 is a single class.")


class LiveClassCreate(LiveClassSchedule):
    title: Name
    subject_id: UUID | None = None


class SeriesScope(RequestModel):
    includes_following: bool = Field(
        default=False, description="Also applies to the later scheduled classes of the series."
    )


class LiveClassOverlapQuery(LiveClassSchedule, SeriesScope):
    live_class_id: UUID | None = Field(default=None, description="The class being edited.")


class LiveClassUpdate(SeriesScope):
    classroom_id: UUID = OMITTED
    subject_id: UUID | None = OMITTED
    title: Name = OMITTED
    starts_at: Timestamp = OMITTED
    ends_at: Timestamp = OMITTED


class AttendanceRecord(ResponseModel):
    live_class_id: UUID
    member_id: UUID
    joined_at: datetime | None
    left_at: datetime | None
    minutes: int
    is_removed: bool


class AttendanceResponse(AttendanceRecord):
    name: str


class AttendanceFilter(StrEnum):
    JOINED = "joined"
    ABSENT = "absent"


class AttendanceQuery(PageQuery):
    status: AttendanceFilter = AttendanceFilter.JOINED
    search: ShortText = ""


class LiveClassRecord(ResponseModel):
    id: UUID
    classroom_id: UUID
    subject_id: UUID | None
    teacher_id: UUID
    series_id: UUID | None
    room_id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    status: LiveClassStatus
    started_at: datetime | None
    ended_at: datetime | None


class LiveClassResponse(LiveClassRecord):
    classroom_name: str
    subject_name: str | None
    teacher_name: str
    roster_count: int = Field(description="0 until the class starts.")
    joined_count: int
    own_attendance: AttendanceRecord | None


class LiveClassReference(RequestModel):
    live_class_id: UUID


class Participant(ResponseModel):
    member_id: UUID
    name: str


class ParticipantPath(IdPath):
    member_id: UUID


class ParticipantUpdate(RequestModel):
    can_speak: bool = OMITTED
    is_removed: bool = OMITTED


class HandUpdate(RequestModel):
    is_raised: bool


class FeedUpdate(RequestModel):
    is_microphone_on: bool = False
    is_camera_on: bool = False
    is_sharing_screen: bool = False


class Feed(Participant):
    id: UUID
    is_host: bool
    is_microphone_on: bool
    is_camera_on: bool
    is_sharing_screen: bool


class RoomState(ResponseModel):
    live_class_id: UUID
    version: int = Field(description="Clients ignore a state older than the one they hold.")
    relays_media: bool
    is_host_present: bool
    student_count: int
    feeds: list[Feed]
    raised_hands: list[Participant] = Field(description="Earliest first.")
    speakers: list[Participant]


class IceServer(ResponseModel):
    urls: list[str]
    username: str
    credential: str


class JoinResult(ResponseModel):
    room: RoomState
    ice_servers: list[IceServer]


class MediaConnectionPath(IdPath):
    connection_id: UUID


class SessionDescription(RequestModel):
    # SDP parsers need the final line break.
    sdp: Annotated[Text, StringConstraints(strip_whitespace=False, min_length=1, max_length=65_536)]


class PublicationResponse(ResponseModel):
    id: UUID
    sdp: str


class SubscriptionCreate(RequestModel):
    feed_id: UUID
    is_audio_only: bool = False


class SubscriptionResponse(ResponseModel):
    id: UUID
    sdp: str
    sources_by_mid: dict[str, TrackSource]


class ChatMessageCreate(RequestModel):
    text: Annotated[Text, StringConstraints(min_length=1, max_length=500)]


class ChatMessageResponse(Participant):
    id: UUID
    live_class_id: UUID
    role: Role
    text: str
    created_at: datetime
