"""Revokes, closes and keeps alive the media server's peer connections."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from chalkline.core.database import db, execute_autocommit
from chalkline.core.errors import ApiError
from chalkline.live_classes.access import Lock, select_live_class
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


def close_revoked_connections() -> None:
    rows = execute_autocommit(select(MediaConnection.id).where(MediaConnection.is_revoked))
    close_connections([row["id"] for row in rows])


def discard_lost_connection(live_class_id: UUID, connection_id: UUID, is_announced: bool) -> None:
    live_class = db.session.scalars(select_live_class(live_class_id, Lock.EXCLUSIVE)).one()
    db.session.execute(delete(MediaConnection).filter_by(id=connection_id))
    if is_announced:
        broadcast_room_state(live_class)
    db.session.commit()


def send_keepalives() -> None:
    """Stop at the first failure, so a stalled media server costs the worker one timeout."""
    rows = execute_autocommit(select(MediaConnection).where(~MediaConnection.is_revoked))
    with log_media_server_failure():
        for row in rows:
            if not get_media_server().send_keepalive(row["handle"]):
                discard_lost_connection(row["live_class_id"], row["id"], row["is_announced"])
