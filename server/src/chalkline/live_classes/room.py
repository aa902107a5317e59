"""The state of a running class, and the events that go to the people in it."""

from sqlalchemy import bindparam, func, select

from chalkline.core.database import db
from chalkline.core.realtime import ServerEvent, get_member_room, get_session_room
from chalkline.live_classes.access import INTERVAL_HAS_ACCESS, select_student_ids
from chalkline.live_classes.media_server import get_media_server
from chalkline.live_classes.models import (
    ROOM_VERSIONS,
    Attendance,
    LiveClass,
    MediaConnection,
    PresenceInterval,
)
from chalkline.live_classes.schemas import Feed, LiveClassReference, Participant, RoomState
from chalkline.members.models import Member

ROOM_UPDATED = ServerEvent("class:room", RoomState)
# The class was scheduled, edited, cancelled, started or ended, or the recipient's access changed.
CLASS_CHANGED = ServerEvent("class:changed", LiveClassReference)

# Every join runs these statements, so they are built once.
CLASS_ID = bindparam("live_class_id", type_=LiveClass.id.type)
HOST_ID = bindparam("host_id", type_=Member.id.type)
IS_PRESENT = Attendance.joined_at.is_not(None) & Attendance.left_at.is_(None)
# The lock waits for any change whose state is built, and so has its version, but is not committed.
SELECT_NEXT_VERSION = (
    select(ROOM_VERSIONS.next_value()).where(LiveClass.id == CLASS_ID).with_for_update(read=True)
)
SELECT_PRESENCE = select(
    select(func.count()).where(Attendance.live_class_id == CLASS_ID, IS_PRESENT).scalar_subquery(),
    select(PresenceInterval)
    .filter_by(live_class_id=CLASS_ID, member_id=HOST_ID, left_at=None)
    .exists(),
)
SELECT_FEEDS = (
    select(MediaConnection.__table__, Member.name, (Member.id == HOST_ID).label("is_host"))
    .join(Member)
    .where(
        MediaConnection.live_class_id == CLASS_ID,
        MediaConnection.is_announced,
        ~MediaConnection.is_revoked,
    )
    .order_by(MediaConnection.created_at)
)
HAS_RAISED_HAND = Attendance.hand_raised_at.is_not(None) & IS_PRESENT
SELECT_HANDS_AND_SPEAKERS = (
    select(Attendance.member_id, Member.name, Attendance.can_speak)
    .add_columns(HAS_RAISED_HAND.label("has_raised_hand"))
    .join(Member)
    .where(Attendance.live_class_id == CLASS_ID, Attendance.can_speak | HAS_RAISED_HAND)
    .order_by(Attendance.hand_raised_at, Member.name)
)
SELECT_SESSION_IDS = (
    select(PresenceInterval.session_id)
    .filter_by(live_class_id=CLASS_ID, left_at=None)
    .where(INTERVAL_HAS_ACCESS)
)
SELECT_STAFF_SESSION_IDS = SELECT_SESSION_IDS.where(PresenceInterval.is_staff)


def build_room_state(live_class: LiveClass) -> RoomState:
    db.session.flush()
    connection = db.session.connection()
    parameters = {"live_class_id": live_class.id, "host_id": live_class.teacher_id}
    version = connection.execute(SELECT_NEXT_VERSION, parameters).scalar_one()
    student_count, is_host_present = connection.execute(SELECT_PRESENCE, parameters).one()
    students = connection.execute(SELECT_HANDS_AND_SPEAKERS, parameters).all()
    return RoomState(
        live_class_id=live_class.id,
        version=version,
        relays_media=get_media_server().relays_media,
        is_host_present=is_host_present,
        student_count=student_count,
        feeds=[Feed.model_validate(row) for row in connection.execute(SELECT_FEEDS, parameters)],
        raised_hands=[Participant.model_validate(row) for row in students if row.has_raised_hand],
        speakers=[Participant.model_validate(row) for row in students if row.can_speak],
    )


def list_participant_rooms(live_class: LiveClass, *, is_staff_only: bool = False) -> list[str]:
    """Return the socket rooms of those in the class. Access is checked again for each event."""
    statement = SELECT_STAFF_SESSION_IDS if is_staff_only else SELECT_SESSION_IDS
    session_ids = db.session.scalars(statement, {"live_class_id": live_class.id})
    return list(map(get_session_room, session_ids))


def broadcast_room_state(live_class: LiveClass) -> RoomState:
    """Send the state to everyone in the class after the commit. The caller holds Lock.EXCLUSIVE."""
    state = build_room_state(live_class)
    ROOM_UPDATED.emit_after_commit(state, list_participant_rooms(live_class))
    return state


def commit_own_change(live_class: LiveClass, *, is_staff_only: bool) -> RoomState:
    """Commit a change made under Lock.SHARED, and then build and send the state.

    In this order, the state with the highest version includes every concurrent change. A student's
    change goes only to staff, because n students would otherwise cause n² events.
    """
    db.session.commit()
    state = build_room_state(live_class)
    rooms = list_participant_rooms(live_class, is_staff_only=is_staff_only)
    db.session.close()
    ROOM_UPDATED.emit(state, rooms)
    return state


def announce_class_change(live_class: LiveClass) -> None:
    """Tell the classroom's students, and any staff in the class, after the commit."""
    student_ids = db.session.scalars(select_student_ids(live_class.classroom_id)).all()
    staff_rooms = list_participant_rooms(live_class, is_staff_only=True)
    CLASS_CHANGED.emit_after_commit(
        LiveClassReference(live_class_id=live_class.id),
        [*map(get_member_room, student_ids), *staff_rooms],
    )
