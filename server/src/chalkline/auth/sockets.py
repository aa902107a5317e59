"""Authenticates socket connections, and declares the events that clients may send."""

from collections.abc import Callable
from dataclasses import dataclass
from threading import RLock
from typing import Any, TypeVar, cast, get_type_hints

from blinker import Signal
from flask import Flask, current_app, g, request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from pydantic import BaseModel, ValidationError

from chalkline.auth.guard import get_bearer_token
from chalkline.auth.tokens import TokenClaims, authorize_claims, decode_token, validate_expiry
from chalkline.core.access import ALL_MEMBERS, Roles
from chalkline.core.error_responses import describe_error
from chalkline.core.errors import ApiError, NotFoundError
from chalkline.core.realtime import get_member_room, get_session_room, socketio

CLAIMS_KEY = "chalkline.token_claims"

Handler = Callable[[Any, Any], BaseModel]
HandlerT = TypeVar("HandlerT", bound=Handler)


@dataclass(frozen=True)
class ClientEvent:
    roles: Roles
    payload_type: type[BaseModel]
    result_type: type[BaseModel]
    run: Callable[[TokenClaims, object], BaseModel]


CLIENT_EVENTS: dict[str, ClientEvent] = {}

# Sent with the connection's TokenClaims and the keyword `socket_id`. A killed worker sends nothing.
socket_disconnected = Signal()
# Sent with the connection's Actor and the keyword `socket_id`.
socket_connected = Signal()
# Serializes socket_disconnected receivers, so that a burst cannot exhaust the database pool.
# It is reentrant because a receiver's emit closes any socket whose ping has timed out.
disconnection_lock = RLock()


def serialize_socket_error(error: Exception) -> dict[str, Any]:
    status, body = describe_error(error)
    return {"ok": False, "status": int(status), "error": body.model_dump(mode="json")}


def authenticate_connection(auth: object = None) -> None:
    """Accept a token from the handshake's `auth.token` or its Authorization header."""
    try:
        token = auth.get("token") if isinstance(auth, dict) else None
        claims = decode_token(str(token or get_bearer_token()).removeprefix("Bearer "))
        with current_app.extensions["request_limit"]:
            actor = authorize_claims(claims, ALL_MEMBERS)
            socket_connected.send(actor, socket_id=request.sid)  # type: ignore[attr-defined]
    except Exception as error:
        failure = serialize_socket_error(error)
        raise SocketRefusedError(failure["error"]["code"], failure) from error
    # The WSGI environment lives as long as the connection.
    request.environ[CLAIMS_KEY] = claims
    join_room(get_member_room(actor.member_id))
    join_room(get_session_room(actor.session_id))


def announce_disconnection(_reason: object = None) -> None:
    if claims := request.environ.get(CLAIMS_KEY):
        with disconnection_lock:
            socket_disconnected.send(claims, socket_id=request.sid)  # type: ignore[attr-defined]


socketio.on_event("connect", authenticate_connection)
socketio.on_event("disconnect", announce_disconnection)


def register_event(
    name: str, roles: Roles, handler: Handler, run: Callable[[TokenClaims, object], BaseModel]
) -> None:
    type_hints = get_type_hints(handler)
    CLIENT_EVENTS[name] = ClientEvent(roles, type_hints["payload"], type_hints["return"], run)


def handle_event(name: str, *, roles: Roles) -> Callable[[HandlerT], HandlerT]:
    """Register `handler(actor, payload)` for a client event. Each event checks the session."""

    def register_handler(handler: HandlerT) -> HandlerT:
        def run_handler(claims: TokenClaims, payload: object) -> BaseModel:
            return handler(authorize_claims(claims, roles), parse_payload(name, payload))

        register_event(name, roles, handler, run_handler)
        return handler

    return register_handler


def handle_self_authorizing_event(name: str, *, roles: Roles) -> Callable[[HandlerT], HandlerT]:
    """Register `handler(claims, payload)`, whose own SQL statement checks the session and role.

    This saves a database round trip, which matters only for the most frequent events.
    """

    def register_handler(handler: HandlerT) -> HandlerT:
        def run_handler(claims: TokenClaims, payload: object) -> BaseModel:
            validate_expiry(claims)
            try:
                return handler(claims, parse_payload(name, payload))
            except (ApiError, ValidationError):
                # A 401 or 403 takes precedence over the handler's error.
                authorize_claims(claims, roles)
                raise

        register_event(name, roles, handler, run_handler)
        return handler

    return register_handler


def parse_payload(name: str, payload: object) -> BaseModel:
    return CLIENT_EVENTS[name].payload_type.model_validate(payload)


def get_socket_id() -> str:
    """Return the id of the connection whose event is being handled."""
    return cast(str, g.socket_id)


def configure_sockets(app: Flask) -> None:
    """Route client events to their handlers.

    They bypass Flask-SocketIO's own dispatcher, which builds a request context for each event.
    The acknowledgement is `{ok: true, data}` or `{ok: false, status, error}`.
    """

    def dispatch_event(
        name: str, socket_id: str, payload: object = None, *_: object
    ) -> dict[str, Any]:
        with app.app_context():
            try:
                environ = socketio.server.get_environ(socket_id)
                if environ is None:
                    raise NotFoundError("Connection", socket_id)
                if name not in CLIENT_EVENTS:
                    raise NotFoundError("Event", name)
                g.socket_id = socket_id
                with app.extensions["priority_limit"]:
                    result = CLIENT_EVENTS[name].run(environ[CLAIMS_KEY], payload)
            except Exception as error:
                return serialize_socket_error(error)
        return {"ok": True, "data": result.model_dump(mode="json")}

    socketio.server.on("*", dispatch_event)
