"""Revokes, closes and keeps alive the media server's peer connections."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from chalkline.core.database import db, execute_autocommit
from chalkline.core.errors import ApiError
from chalkline.live_classes.access import lock_live_class
from chalkline.live_classes.media_server import get_media_server
from chalkline.live_classes.models import LiveClass, MediaConnection
from chalkline.live_classes.room import broadcast_room_state

logger = logging.getLogger(__name__)

IS_PUBLISHER = MediaConnection.subscribed_feed_id.is_(None)


@contextmanager
def log_media_server_failure() -> Iterator[None]:
    """For calls whose failure must not fail the caller."""
    try:
        yield
    except ApiError as error:
        logger.warning("Media server call skipped: %s", error.message)


def revoke_connections(live_class: LiveClass, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Mark the matching connections for closing, and return their ids."""
    statement = (
        update(MediaConnection)
        .filter_by(live_class_id=live_class.id, is_revoked=False)
        .where(*conditions)
        .values(is_revoked=True)
        .returning(MediaConnection.id)
        .execution_options(synchronize_session=False)
    )
    return list(db.session.scalars(statement))


def close_connections(connection_ids: list[UUID]) -> None:
    """Close revoked connections, after the commit. A periodic task retries any that fail."""
    if not connection_ids:
        return
    rows = execute_autocommit(
        select(MediaConnection.id, MediaConnection.handle).where(
            MediaConnection.id.in_(connection_ids)
        )
    )
    with log_media_server_failure():
        for row in rows:
            get_media_server().close_connection(row["handle"])
            execute_autocommit(
                delete(MediaConnection).filter_by(id=row["id"]).returning(MediaConnection.id)
            )


def acquire_task_lock(key: str) -> bool:
    """Return False if another worker holds `key`, so that slow runs do not pile up."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(key, 0)))
    return bool(db.session.scalar(statement))


def close_revoked_connections() -> None:
    if acquire_task_lock("close_revoked_connections"):
        revoked_ids = db.session.scalars(select(MediaConnection.id).filter_by(is_revoked=True))
        close_connections(list(revoked_ids))


def discard_lost_connection(connection: MediaConnection) -> None:
    live_class = lock_live_class(connection.live_class_id)
    db.session.execute(delete(MediaConnection).filter_by(id=connection.id))
    if connection.is_announced:
        broadcast_room_state(live_class)
    db.session.commit()


def send_keepalives() -> None:
    """Stop at the first failure, so a stalled media server costs the worker one timeout."""
    if not acquire_task_lock("send_keepalives"):
        return
    lost_connections = []
    with log_media_server_failure():
        for connection in db.session.scalars(select(MediaConnection).filter_by(is_revoked=False)):
            if not get_media_server().send_keepalive(connection.handle):
                lost_connections.append(connection)
    for connection in lost_connections:
        discard_lost_connection(connection)
