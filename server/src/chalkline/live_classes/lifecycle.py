"""Starts and ends classes, and removes the participants who are gone."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.live_classes.access import (
    INTERVAL_HAS_ACCESS,
    Lock,
    load_live_class,
    load_running_class,
    lock_live_class,
    select_student_ids,
    validate_not_ended,
)
from chalkline.live_classes.attendance import HEARTBEAT_INTERVAL, close_intervals, update_roster
from chalkline.live_classes.connections import (
    IS_PUBLISHER,
    log_media_server_failure,
    revoke_connections,
)
from chalkline.live_classes.media_server import get_media_server
from chalkline.live_classes.models import (
    LiveClass,
    LiveClassStatus,
    MediaConnection,
    PresenceInterval,
)
from chalkline.live_classes.room import announce_class_change, broadcast_room_state
from chalkline.live_classes.summaries import update_summaries
from chalkline.members.models import Member
from chalkline.notifications.models import NotificationKind
from chalkline.notifications.service import notify_members

PRESENCE_TIMEOUT = 3 * HEARTBEAT_INTERVAL
HOST_ABSENCE_TIMEOUT = timedelta(minutes=10)


def mark_started(live_class: LiveClass, host_id: UUID) -> None:
    live_class.status = LiveClassStatus.LIVE
    live_class.started_at = get_current_time()
    live_class.teacher_id = host_id
    update_roster(live_class)
    announce_class_change(live_class)


def start_live_class(actor: Actor, live_class_id: UUID) -> LiveClass:
    """Start the class with the actor as its host. Starting a live class changes nothing."""
    live_class = load_live_class(actor, live_class_id)
    validate_not_ended(live_class)
    db.session.close()
    get_media_server().create_room(live_class.room_id)

    live_class = load_live_class(actor, live_class_id, Lock.EXCLUSIVE)
    if live_class.status is LiveClassStatus.SCHEDULED:
        mark_started(live_class, actor.member_id)
        notify_members(
            db.session.scalars(select_student_ids(live_class.classroom_id)).all(),
            NotificationKind.CLASS_STARTING,
            f"Live now: {live_class.title}",
            f"{db.session.get_one(Member, actor.member_id).name} has started the class.",
            live_class.id,
        )
    db.session.commit()
    return live_class


def mark_ended(live_class: LiveClass) -> None:
    # The recipients include the staff whose intervals are about to close.
    announce_class_change(live_class)
    live_class.status = LiveClassStatus.ENDED
    live_class.ended_at = get_current_time()
    live_class.is_recent = True
    close_intervals(live_class)
    revoke_connections(live_class)
    update_summaries(live_class)


def finish_class(live_class: LiveClass) -> None:
    mark_ended(live_class)
    db.session.commit()
    with log_media_server_failure():
        get_media_server().destroy_room(live_class.room_id)


def end_live_class(actor: Actor, live_class_id: UUID) -> LiveClass:
    live_class = load_live_class(actor, live_class_id, Lock.EXCLUSIVE)
    if live_class.status is not LiveClassStatus.ENDED:
        finish_class(load_running_class(actor, live_class_id))
    return live_class


def get_host_last_seen_time(live_class: LiveClass) -> datetime:
    seen_until = func.coalesce(PresenceInterval.left_at, PresenceInterval.last_seen_at)
    statement = select(func.coalesce(func.max(seen_until), live_class.started_at)).where(
        PresenceInterval.live_class_id == live_class.id,
        PresenceInterval.member_id == live_class.teacher_id,
    )
    last_seen_at: datetime = db.session.scalars(statement).one()
    return last_seen_at


def evict_participants(live_class: LiveClass) -> None:
    """End the presence and media of sessions that have timed out or have lost access."""
    cutoff = get_current_time() - PRESENCE_TIMEOUT
    is_current = (PresenceInterval.last_seen_at >= cutoff) & INTERVAL_HAS_ACCESS
    current_session_ids = (
        select(PresenceInterval.session_id).filter_by(live_class_id=live_class.id).where(is_current)
    )
    member_ids = close_intervals(live_class, ~is_current)
    connection_ids = revoke_connections(
        live_class, MediaConnection.session_id.not_in(current_session_ids)
    )
    if member_ids or connection_ids:
        broadcast_room_state(live_class)


def revoke_orphaned_subscriptions(live_class: LiveClass) -> None:
    feed_ids = (
        select(MediaConnection.id)
        .filter_by(live_class_id=live_class.id, is_revoked=False)
        .where(IS_PUBLISHER)
        .correlate(None)
    )
    revoke_connections(
        live_class, ~IS_PUBLISHER, MediaConnection.subscribed_feed_id.not_in(feed_ids)
    )


def supervise_class(live_class: LiveClass) -> None:
    if get_current_time() - get_host_last_seen_time(live_class) >= HOST_ABSENCE_TIMEOUT:
        finish_class(live_class)
    else:
        evict_participants(live_class)
        revoke_orphaned_subscriptions(live_class)


def supervise_running_classes() -> None:
    class_ids = db.session.scalars(select(LiveClass.id).filter_by(status=LiveClassStatus.LIVE))
    for live_class_id in class_ids.all():
        live_class = lock_live_class(live_class_id)
        if live_class.status is LiveClassStatus.LIVE:
            supervise_class(live_class)
        db.session.commit()
