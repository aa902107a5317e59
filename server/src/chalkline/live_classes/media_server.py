"""The interface of the server that relays audio and video."""

from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple, Protocol
from uuid import UUID

from flask import current_app

from chalkline.core.errors import ConflictError, UnavailableError

MAX_SPEAKER_COUNT = 5


class TrackSource(StrEnum):
    """In the order of the media sections of a publisher's offer."""

    MICROPHONE = "microphone"
    CAMERA = "camera"
    SCREEN = "screen"


class MediaServerUnavailableError(UnavailableError):
    def __init__(self, cause: str) -> None:
        super().__init__("media_server_unavailable", f"Media server request failed: {cause}")


class Publication(NamedTuple):
    handle: str
    answer_sdp: str


class Subscription(NamedTuple):
    handle: str
    offer_sdp: str
    sources_by_mid: dict[str, TrackSource]


class MediaServer(Protocol):
    """A handle identifies one peer connection. Any method may raise MediaServerUnavailableError.

    A request holds no database connection during a call, so a stall cannot drain the pool.
    """

    relays_media: bool

    def create_room(self, room_id: UUID) -> None:
        """Do nothing if the room exists."""

    def destroy_room(self, room_id: UUID) -> None: ...

    def publish_feed(self, room_id: UUID, feed_id: UUID, offer_sdp: str) -> Publication: ...

    def subscribe_to_feed(
        self, room_id: UUID, feed_id: UUID, sources: Sequence[TrackSource]
    ) -> Subscription: ...

    def start_subscription(self, handle: str, answer_sdp: str) -> None: ...

    def send_keepalive(self, handle: str) -> bool:
        """Return False if the connection no longer exists."""

    def close_connection(self, handle: str) -> None:
        """Do nothing if the connection no longer exists."""


def get_media_server() -> MediaServer:
    media_server: MediaServer | None = current_app.extensions["services"].media_server
    if media_server is None:
        raise ConflictError("media_server_not_configured", "JANUS_URL is not set")
    return media_server
