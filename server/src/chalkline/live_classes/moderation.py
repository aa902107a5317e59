"""Raised hands, permission to speak, and removal."""

from uuid import UUID

from sqlalchemy import update

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import apply_changes, db
from chalkline.core.errors import ConflictError, NotFoundError
from chalkline.core.realtime import get_member_room
from chalkline.live_classes.access import Lock, load_joined_class, load_running_class
from chalkline.live_classes.attendance import close_intervals
from chalkline.live_classes.connections import IS_PUBLISHER, close_connections, revoke_connections
from chalkline.live_classes.media_server import MAX_SPEAKER_COUNT
from chalkline.live_classes.models import Attendance, MediaConnection, PresenceInterval
from chalkline.live_classes.room import CLASS_CHANGED, broadcast_room_state, commit_own_change
from chalkline.live_classes.schemas import LiveClassReference, ParticipantUpdate, RoomState


def load_attendance(live_class_id: UUID, member_id: UUID) -> Attendance:
    attendance = db.session.get(Attendance, (live_class_id, member_id))
    if attendance is None:
        raise NotFoundError("Participant", member_id)
    return attendance


def set_hand(actor: Actor, live_class_id: UUID, *, is_raised: bool) -> RoomState:
    live_class = load_joined_class(actor, live_class_id, Lock.SHARED)
    attendance = load_attendance(live_class_id, actor.member_id)
    raised_at = attendance.hand_raised_at or get_current_time()
    attendance.hand_raised_at = raised_at if is_raised else None
    return commit_own_change(live_class, is_staff_only=True)


def update_participant(
    actor: Actor, live_class_id: UUID, member_id: UUID, body: ParticipantUpdate
) -> RoomState:
    """Apply `body` and lower the student's hand."""
    live_class = load_running_class(actor, live_class_id, Lock.EXCLUSIVE)
    attendance = load_attendance(live_class_id, member_id)
    apply_changes(attendance, body.get_changes())
    attendance.hand_raised_at = None

    is_own_connection = MediaConnection.member_id == member_id
    revoked_ids = []
    if attendance.is_removed:
        attendance.can_speak = False
        close_intervals(live_class, PresenceInterval.member_id == member_id)
        revoked_ids = revoke_connections(live_class, is_own_connection)
    elif not attendance.can_speak:
        revoked_ids = revoke_connections(live_class, is_own_connection, IS_PUBLISHER)
    if "is_removed" in body.model_fields_set:
        CLASS_CHANGED.emit_after_commit(
            LiveClassReference(live_class_id=live_class_id), [get_member_room(member_id)]
        )

    state = broadcast_room_state(live_class)
    if len(state.speakers) > MAX_SPEAKER_COUNT:
        raise ConflictError("too_many_speakers", f"Too many speakers: limit={MAX_SPEAKER_COUNT}")
    db.session.commit()
    close_connections(revoked_ids)
    return state


def mute_all_students(actor: Actor, live_class_id: UUID) -> RoomState:
    live_class = load_running_class(actor, live_class_id, Lock.EXCLUSIVE)
    db.session.execute(
        update(Attendance)
        .filter_by(live_class_id=live_class_id, can_speak=True)
        .values(can_speak=False)
    )
    revoked_ids = revoke_connections(
        live_class, IS_PUBLISHER, MediaConnection.member_id != live_class.teacher_id
    )
    state = broadcast_room_state(live_class)
    db.session.commit()
    close_connections(revoked_ids)
    return state
