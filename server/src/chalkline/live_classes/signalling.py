"""Exchanges SDP between the app and the media server, which the app cannot call itself.

Each function releases its database connection before it calls the media server. It authorizes
again before it stores the result, because a mute or a removal may have happened meanwhile.
"""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, select

from chalkline.core.access import Actor
from chalkline.core.database import apply_changes, db, execute_autocommit
from chalkline.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from chalkline.live_classes.access import Lock, load_joined_class
from chalkline.live_classes.connections import (
    IS_PUBLISHER,
    close_connections,
    log_media_server_failure,
)
from chalkline.live_classes.media_server import TrackSource, get_media_server
from chalkline.live_classes.models import Attendance, LiveClass, MediaConnection
from chalkline.live_classes.room import broadcast_room_state
from chalkline.live_classes.schemas import (
    FeedUpdate,
    PublicationResponse,
    SubscriptionCreate,
    SubscriptionResponse,
)

MEDIA_KIND_PATTERN = re.compile(r"^m=(\S*)", re.MULTILINE)
HOST_MEDIA_KINDS = ["audio", "video", "video"]
SPEAKER_MEDIA_KINDS = ["audio"]

# A whole class subscribes at once, so these statements are built once.
SELECT_PUBLISHER_ID = select(MediaConnection.member_id).filter_by(
    id=bindparam("feed_id"),
    live_class_id=bindparam("live_class_id"),
    is_announced=True,
    is_revoked=False,
)
SELECT_SUBSCRIPTION_HANDLE = (
    select(MediaConnection.handle)
    .filter_by(
        id=bindparam("id"),
        live_class_id=bindparam("live_class_id"),
        session_id=bindparam("session_id"),
        is_revoked=False,
    )
    .where(~IS_PUBLISHER)
)
SELECT_OWN_CONNECTIONS = select(MediaConnection).filter_by(
    live_class_id=bindparam("live_class_id"),
    member_id=bindparam("member_id"),
    session_id=bindparam("session_id"),
    is_revoked=False,
)


def authorize_publisher(actor: Actor, live_class: LiveClass, *, has_video: bool) -> None:
    if actor.member_id == live_class.teacher_id:
        return
    if has_video:
        raise ForbiddenError("forbidden", "Only the host may publish video")
    attendance = db.session.get(Attendance, (live_class.id, actor.member_id))
    if attendance is None or not attendance.can_speak:
        raise ForbiddenError("muted", f"Member may not speak: id={actor.member_id}")


def find_feed(live_class: LiveClass, *conditions: ColumnElement[bool]) -> MediaConnection | None:
    statement = select(MediaConnection).filter_by(live_class_id=live_class.id, is_revoked=False)
    return db.session.scalar(statement.where(IS_PUBLISHER, *conditions))


def validate_publication(actor: Actor, live_class: LiveClass, offer_sdp: str) -> None:
    kinds = MEDIA_KIND_PATTERN.findall(offer_sdp)
    authorize_publisher(actor, live_class, has_video=kinds != SPEAKER_MEDIA_KINDS)
    if actor.member_id == live_class.teacher_id and kinds != HOST_MEDIA_KINDS:
        raise InvalidInputError(
            "invalid_sdp", f"sdp must have the media sections {HOST_MEDIA_KINDS}", field="sdp"
        )
    if find_feed(
        live_class,
        MediaConnection.member_id == actor.member_id,
        MediaConnection.session_id != actor.session_id,
    ):
        raise ConflictError("publishing_elsewhere", "Another session of the member is publishing")


@contextmanager
def close_on_failure(handle: str) -> Iterator[None]:
    try:
        yield
    except Exception:
        db.session.rollback()
        with log_media_server_failure():
            get_media_server().close_connection(handle)
        raise


def store_connection(
    actor: Actor, live_class: LiveClass, connection: MediaConnection
) -> list[UUID]:
    """Add `connection`, and return the ids of the session's earlier ones that it replaces."""
    owner = {
        "live_class_id": live_class.id,
        "member_id": actor.member_id,
        "session_id": actor.session_id,
    }
    replaced_ids = []
    for earlier_connection in db.session.scalars(SELECT_OWN_CONNECTIONS, owner):
        if earlier_connection.subscribed_feed_id == connection.subscribed_feed_id:
            earlier_connection.is_revoked = True
            replaced_ids.append(earlier_connection.id)
    apply_changes(connection, owner)
    db.session.add(connection)
    return replaced_ids


def publish_feed(actor: Actor, live_class_id: UUID, offer_sdp: str) -> PublicationResponse:
    live_class = load_joined_class(actor, live_class_id)
    validate_publication(actor, live_class, offer_sdp)
    db.session.close()

    feed_id = uuid4()
    media_server = get_media_server()
    # A media server that has restarted has lost its rooms.
    media_server.create_room(live_class.room_id)
    handle, answer_sdp = media_server.publish_feed(live_class.room_id, feed_id, offer_sdp)

    with close_on_failure(handle):
        live_class = load_joined_class(actor, live_class_id, Lock.EXCLUSIVE)
        validate_publication(actor, live_class, offer_sdp)
        connection = MediaConnection(id=feed_id, handle=handle)
        if replaced_ids := store_connection(actor, live_class, connection):
            broadcast_room_state(live_class)
        db.session.commit()
    close_connections(replaced_ids)
    return PublicationResponse(id=feed_id, sdp=answer_sdp)


def announce_feed(actor: Actor, live_class_id: UUID, feed_id: UUID, body: FeedUpdate) -> None:
    live_class = load_joined_class(actor, live_class_id, Lock.EXCLUSIVE)
    authorize_publisher(actor, live_class, has_video=body.is_camera_on or body.is_sharing_screen)
    is_own = MediaConnection.session_id == actor.session_id
    feed = find_feed(live_class, MediaConnection.id == feed_id, is_own)
    if feed is None:
        raise NotFoundError("Feed", feed_id)
    apply_changes(feed, {**dict(body), "is_announced": True})
    broadcast_room_state(live_class)
    db.session.commit()


def create_subscription(
    actor: Actor, live_class_id: UUID, body: SubscriptionCreate
) -> SubscriptionResponse:
    live_class = load_joined_class(actor, live_class_id)
    publisher_id = db.session.connection().scalar(
        SELECT_PUBLISHER_ID, {"feed_id": body.feed_id, "live_class_id": live_class_id}
    )
    if publisher_id is None:
        raise NotFoundError("Feed", body.feed_id)
    db.session.close()

    has_video = publisher_id == live_class.teacher_id and not body.is_audio_only
    handle, offer_sdp, sources_by_mid = get_media_server().subscribe_to_feed(
        live_class.room_id,
        body.feed_id,
        list(TrackSource) if has_video else [TrackSource.MICROPHONE],
    )

    with close_on_failure(handle):
        live_class = load_joined_class(actor, live_class_id, Lock.SHARED)
        connection = MediaConnection(handle=handle, subscribed_feed_id=body.feed_id)
        replaced_ids = store_connection(actor, live_class, connection)
        db.session.commit()
    close_connections(replaced_ids)
    return SubscriptionResponse(id=connection.id, sdp=offer_sdp, sources_by_mid=sources_by_mid)


def start_subscription(
    actor: Actor, live_class_id: UUID, connection_id: UUID, answer_sdp: str
) -> None:
    key = {"id": connection_id, "live_class_id": live_class_id, "session_id": actor.session_id}
    rows = execute_autocommit(SELECT_SUBSCRIPTION_HANDLE, key)
    if not rows:
        raise NotFoundError("Subscription", connection_id)
    get_media_server().start_subscription(rows[0]["handle"], answer_sdp)
