"""MediaServer on the HTTP API of Janus VideoRoom.

Each peer connection has a Janus session of its own, so any worker can poll for its reply.
A handle is "<session id>/<plugin handle id>".
"""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager, suppress
from typing import Any
from uuid import UUID, uuid4

import requests
from requests.adapters import HTTPAdapter

from chalkline.config import Settings
from chalkline.core.errors import ApiError, ConflictError, InvalidInputError
from chalkline.core.limits import ConcurrencyLimit
from chalkline.live_classes.media_server import (
    MAX_SPEAKER_COUNT,
    MediaServerUnavailableError,
    Publication,
    Subscription,
    TrackSource,
)

Message = dict[str, Any]

TIMEOUT_SECONDS = 5
MAX_PUBLISHER_BITRATE = 1_500_000
MIDS_BY_SOURCE = {source: str(index) for index, source in enumerate(TrackSource)}
SOURCES_BY_MID = {mid: source for source, mid in MIDS_BY_SOURCE.items()}

NO_SUCH_ROOM = 426
ROOM_EXISTS = 427
NO_SUCH_FEED = 428
NO_SUCH_SESSION = 458
INVALID_SDP_CODES = {431, 437, 464, 465, 469}


def convert_error(code: int, reason: str) -> ApiError:
    cause = f"code={code}, reason={reason!r}"
    if code == NO_SUCH_FEED:
        return ConflictError("feed_unavailable", f"The feed is not connected: {cause}")
    if code in INVALID_SDP_CODES:
        return InvalidInputError("invalid_sdp", f"Janus rejected sdp: {cause}", field="sdp")
    return MediaServerUnavailableError(cause)


def raise_for_error(reply: Message, ignored_codes: Collection[int] = ()) -> None:
    plugin_data = reply.get("plugindata", {}).get("data", {})
    core_error = reply.get("error", {})
    code = core_error.get("code") or plugin_data.get("error_code")
    if code and code not in ignored_codes:
        raise convert_error(code, core_error.get("reason") or plugin_data.get("error"))


def get_session_id(handle: str) -> str:
    return handle.partition("/")[0]


class JanusMediaServer:
    relays_media = True

    def __init__(self, url: str, settings: Settings) -> None:
        self.url = url.rstrip("/")
        self.secret = settings.janus_api_secret.get_secret_value()
        # A stalled Janus can hold at most half of a worker's request slots.
        max_request_count = max(1, settings.max_concurrent_requests // 2)
        self.request_limit = ConcurrencyLimit(max_request_count, "server_busy")
        self.http = requests.Session()
        self.http.trust_env = False
        self.http.mount(self.url, HTTPAdapter(pool_maxsize=self.request_limit.limit))

    def create_room(self, room_id: UUID) -> None:
        request = {
            "request": "create",
            "room": str(room_id),
            "admin_key": self.secret,
            "is_private": True,
            # A reconnecting publisher briefly has two feeds.
            "publishers": 2 * (1 + MAX_SPEAKER_COUNT),
            "bitrate": MAX_PUBLISHER_BITRATE,
            "audiocodec": "opus",
            "videocodec": "vp8",
            "opus_fec": True,
        }
        self.send_room_request(request, ignored_code=ROOM_EXISTS)

    def destroy_room(self, room_id: UUID) -> None:
        request = {"request": "destroy", "room": str(room_id)}
        self.send_room_request(request, ignored_code=NO_SUCH_ROOM)

    def publish_feed(self, room_id: UUID, feed_id: UUID, offer_sdp: str) -> Publication:
        request = {
            "request": "joinandconfigure",
            "ptype": "publisher",
            "room": str(room_id),
            "id": str(feed_id),
        }
        offer = {"type": "offer", "sdp": offer_sdp}
        with self.create_handle() as handle:
            event = self.exchange_message(handle, body=request, jsep=offer)
        return Publication(handle, event["jsep"]["sdp"])

    def subscribe_to_feed(
        self, room_id: UUID, feed_id: UUID, sources: Sequence[TrackSource]
    ) -> Subscription:
        request = {
            "request": "join",
            "ptype": "subscriber",
            "room": str(room_id),
            "streams": [{"feed": str(feed_id), "mid": MIDS_BY_SOURCE[item]} for item in sources],
            "autoupdate": False,
        }
        with self.create_handle() as handle:
            event = self.exchange_message(handle, body=request)
        streams = event["plugindata"]["data"]["streams"]
        sources_by_mid = {stream["mid"]: SOURCES_BY_MID[stream["feed_mid"]] for stream in streams}
        return Subscription(handle, event["jsep"]["sdp"], sources_by_mid)

    def start_subscription(self, handle: str, answer_sdp: str) -> None:
        answer = {"type": "answer", "sdp": answer_sdp}
        self.exchange_message(handle, body={"request": "start"}, jsep=answer)

    def send_keepalive(self, handle: str) -> bool:
        reply = self.send_command(get_session_id(handle), "keepalive", [NO_SUCH_SESSION])
        return "error" not in reply

    def close_connection(self, handle: str) -> None:
        self.send_command(get_session_id(handle), "destroy", [NO_SUCH_SESSION])

    @contextmanager
    def create_handle(self) -> Iterator[str]:
        """Yield a new handle, and close it if the block fails."""
        session_id = str(self.send_command("", "create")["data"]["id"])
        try:
            reply = self.send_command(session_id, "attach", plugin="janus.plugin.videoroom")
            yield f"{session_id}/{reply['data']['id']}"
        except ApiError:
            # A session that cannot be closed now expires, because it receives no keep-alive.
            with suppress(ApiError):
                self.close_connection(session_id)
            raise

    def send_room_request(self, request: Message, *, ignored_code: int) -> None:
        with self.create_handle() as handle:
            self.send_command(handle, "message", [ignored_code], body=request)
        self.close_connection(handle)

    def exchange_message(self, handle: str, **fields: Any) -> Message:
        """Send an asynchronous plugin message, and long-poll for the event that answers it."""
        transaction = self.send_command(handle, "message", **fields)["transaction"]
        while True:
            event = self.send_request(
                "GET", get_session_id(handle), params={"apisecret": self.secret}
            )
            raise_for_error(event)
            if event.get("transaction") == transaction:
                return event

    def send_command(
        self, path: str, command: str, ignored_codes: Collection[int] = (), **fields: Any
    ) -> Message:
        message = {"janus": command, "transaction": uuid4().hex, "apisecret": self.secret}
        reply = self.send_request("POST", path, json=message | fields)
        raise_for_error(reply, ignored_codes)
        return reply

    def send_request(self, method: str, path: str, **options: Any) -> Message:
        url = f"{self.url}/{path}".rstrip("/")
        try:
            with self.request_limit:
                response = self.http.request(method, url, timeout=TIMEOUT_SECONDS, **options)
            response.raise_for_status()
            reply: Message = response.json()
        except requests.RequestException as error:
            # The exception's text holds the URL, and a long poll's URL holds the secret.
            raise MediaServerUnavailableError(f"error={type(error).__name__}") from None
        return reply
