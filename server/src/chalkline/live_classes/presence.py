"""Joining and leaving a running class."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, select, update

from chalkline.core.access import STAFF, Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db, execute_autocommit
from chalkline.core.errors import ForbiddenError
from chalkline.live_classes.access import (
    Lock,
    load_live_class,
    load_running_class,
    lock_live_class,
)
from chalkline.live_classes.attendance import apply_intervals, close_intervals, update_roster
from chalkline.live_classes.connections import revoke_connections
from chalkline.live_classes.ice_servers import list_ice_servers
from chalkline.live_classes.models import Attendance, LiveClass, MediaConnection, PresenceInterval
from chalkline.live_classes.room import build_room_state, commit_own_change
from chalkline.live_classes.schemas import JoinResult, RoomState

OWN_ROW_KEY = {name: bindparam(name, type_=Uuid()) for name in ("live_class_id", "member_id")}
LOCK_OWN_ATTENDANCE = select(Attendance).filter_by(**OWN_ROW_KEY).with_for_update()
SELECT_OWN_INTERVALS = select(PresenceInterval).filter_by(**OWN_ROW_KEY)
SELECT_JOINED_CLASS_IDS = select(PresenceInterval.live_class_id).filter_by(
    socket_id=bindparam("socket_id"), left_at=None
)


def admit_student(actor: Actor, live_class: LiveClass) -> Attendance:
    """Lock and return the student's row, so that their two phones join one at a time."""
    key = {"live_class_id": live_class.id, "member_id": actor.member_id}
    attendance = db.session.scalar(LOCK_OWN_ATTENDANCE, key)
    if attendance is None:
        update_roster(live_class)
        attendance = db.session.scalars(LOCK_OWN_ATTENDANCE, key).one()
    if attendance.is_removed:
        raise ForbiddenError("removed_from_class", f"Member was removed: id={actor.member_id}")
    return attendance


def create_interval(actor: Actor, live_class: LiveClass, socket_id: str) -> PresenceInterval:
    now = get_current_time()
    interval = PresenceInterval(
        live_class_id=live_class.id,
        member_id=actor.member_id,
        session_id=actor.session_id,
        socket_id=socket_id,
        is_staff=actor.role in STAFF,
        joined_at=now,
        last_seen_at=now,
    )
    db.session.add(interval)
    return interval


def join_class(actor: Actor, live_class_id: UUID, socket_id: str) -> JoinResult:
    """Open an interval for the socket. A repeated call is the heartbeat that extends it."""
    live_class = load_running_class(actor, live_class_id, Lock.SHARED)
    attendance = None if actor.role in STAFF else admit_student(actor, live_class)
    key = {"live_class_id": live_class_id, "member_id": actor.member_id}
    intervals = list(db.session.scalars(SELECT_OWN_INTERVALS, key))
    open_interval = next(
        (item for item in intervals if item.socket_id == socket_id and item.left_at is None), None
    )
    if open_interval:
        open_interval.last_seen_at = get_current_time()
    else:
        intervals.append(create_interval(actor, live_class, socket_id))
    if attendance:
        apply_intervals(attendance, intervals)

    if open_interval:
        state = build_room_state(live_class)
        db.session.commit()
    else:
        state = commit_presence_change(live_class, actor.member_id)
    return JoinResult(room=state, ice_servers=list_ice_servers(actor))


def commit_presence_change(live_class: LiveClass, member_id: UUID) -> RoomState:
    return commit_own_change(live_class, is_staff_only=member_id != live_class.teacher_id)


def close_socket_interval(live_class: LiveClass, member_id: UUID, socket_id: str) -> None:
    db.session.execute(
        LOCK_OWN_ATTENDANCE, {"live_class_id": live_class.id, "member_id": member_id}
    )
    if close_intervals(live_class, PresenceInterval.socket_id == socket_id):
        commit_presence_change(live_class, member_id)
    else:
        db.session.commit()


def leave_class(actor: Actor, live_class_id: UUID, socket_id: str) -> None:
    live_class = load_live_class(actor, live_class_id, Lock.SHARED)
    db.session.execute(
        update(PresenceInterval)
        .filter_by(live_class_id=live_class_id, socket_id=socket_id, left_at=None)
        .values(last_seen_at=get_current_time())
    )
    # A periodic task closes them, because a socket event must not wait for the media server.
    revoke_connections(live_class, MediaConnection.session_id == actor.session_id)
    close_socket_interval(live_class, actor.member_id, socket_id)


def record_disconnection(member_id: UUID, socket_id: str) -> None:
    """Close the socket's intervals. Its media continues for a while, in case it reconnects."""
    for row in execute_autocommit(SELECT_JOINED_CLASS_IDS, {"socket_id": socket_id}):
        live_class = lock_live_class(row["live_class_id"], Lock.SHARED)
        close_socket_interval(live_class, member_id, socket_id)
