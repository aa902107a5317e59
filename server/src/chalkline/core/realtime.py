"""The Socket.IO server, and the events that it sends to clients."""

import json
import logging
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

import redis
from flask_socketio import SocketIO
from pydantic import BaseModel
from socketio import RedisManager

from chalkline.config import Settings
from chalkline.core.database import run_after_commit

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5

PayloadT = TypeVar("PayloadT", bound=BaseModel)

socketio = SocketIO()

# The OpenAPI document lists these, so the app's payload types are generated.
PAYLOAD_TYPES_BY_SERVER_EVENT: dict[str, type[BaseModel]] = {}


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    """An event sent to clients. Delivery is best effort, so clients also refetch on reconnect."""

    name: str
    payload_type: type[PayloadT]

    def __post_init__(self) -> None:
        PAYLOAD_TYPES_BY_SERVER_EVENT[self.name] = self.payload_type

    def emit(self, payload: PayloadT, rooms: list[str]) -> None:
        # Socket.IO would broadcast to every client if the list were empty.
        if rooms:
            socketio.server.emit(self.name, payload.model_dump(mode="json"), to=rooms)

    def emit_after_commit(self, payload: PayloadT, rooms: list[str]) -> None:
        run_after_commit(lambda: self.emit(payload, rooms))


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class RedisSocketManager(RedisManager):  # type: ignore[misc]
    """Publishes on a connection with a timeout, so a stalled Redis cannot block a request.

    The base class shares its options with the subscriber connection, which must not time out.
    """

    def __init__(self, settings: Settings) -> None:
        super().__init__(settings.redis_url, channel=f"{settings.redis_prefix}socketio")
        self.publisher = redis.Redis.from_url(
            settings.redis_url,
            socket_timeout=PUBLISH_TIMEOUT_SECONDS,
            socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
        )

    def _publish(self, data: dict[str, Any]) -> None:
        try:
            self.publisher.publish(self.channel, json.dumps(data))
        except redis.RedisError as error:
            logger.warning("Socket event dropped: event=%s, error=%s", data.get("event"), error)
