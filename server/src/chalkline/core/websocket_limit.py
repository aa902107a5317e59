"""Refuses an oversized WebSocket message while it arrives."""

from typing import Any

from chalkline.core.limits import MAX_SOCKET_MESSAGE_BYTES
from chalkline.core.realtime import socketio


def limit_websocket_messages() -> None:
    """Pass `max_message_size` to simple-websocket, for which Engine.IO has no option.

    Engine.IO checks its own limit only after buffering the whole message, so a client with no
    token could otherwise exhaust a worker's memory. tests/deployment covers this private hook.
    """
    engine = socketio.server.eio
    websocket_class = engine._async["websocket"]

    def create_websocket(handler: object, server: object) -> Any:
        websocket = websocket_class(handler, server)
        websocket.server_args["max_message_size"] = MAX_SOCKET_MESSAGE_BYTES
        return websocket

    engine._async = {**engine._async, "websocket": create_websocket}
