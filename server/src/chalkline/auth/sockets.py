"""Authenticates socket connections, and declares the events that clients may send."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar, cast, get_type_hints

from flask import request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from pydantic import BaseModel

from chalkline.auth.guard import get_bearer_token
from chalkline.auth.tokens import TokenClaims, authorize_claims, decode_token
from chalkline.core.access import ALL_MEMBERS, Actor, Roles
from chalkline.core.error_responses import describe_error
from chalkline.core.limits import reserve_request_slot
from chalkline.core.realtime import get_member_room, get_session_room, socketio

CLAIMS_KEY = "chalkline.token_claims"

HandlerT = TypeVar("HandlerT", bound=Callable[[Actor, Any], BaseModel])


@dataclass(frozen=True)
class ClientEvent:
    roles: Roles
    payload_type: type[BaseModel]
    result_type: type[BaseModel]


CLIENT_EVENTS: dict[str, ClientEvent] = {}


def serialize_socket_error(error: Exception) -> dict[str, Any]:
    status, body = describe_error(error)
    return {"ok": False, "status": int(status), "error": body.model_dump(mode="json")}


def authenticate_connection(auth: object = None) -> None:
    """Accept a token from the handshake's `auth.token` or its Authorization header."""
    try:
        token = auth.get("token") if isinstance(auth, dict) else None
        claims = decode_token(str(token or get_bearer_token()).removeprefix("Bearer "))
        with reserve_request_slot():
            actor = authorize_claims(claims, ALL_MEMBERS)
    except Exception as error:
        failure = serialize_socket_error(error)
        raise SocketRefusedError(failure["error"]["code"], failure) from error
    # The WSGI environment lives as long as the connection.
    request.environ[CLAIMS_KEY] = claims
    join_room(get_member_room(actor.member_id))
    join_room(get_session_room(actor.session_id))


socketio.on_event("connect", authenticate_connection)


def handle_event(name: str, *, roles: Roles) -> Callable[[HandlerT], HandlerT]:
    """Register `handler(actor, payload)` for a client event.

    The session is checked on every event. The acknowledgement is `{ok: true, data}` or
    `{ok: false, status, error}`.
    """

    def register_handler(handler: HandlerT) -> HandlerT:
        type_hints = get_type_hints(handler)
        event = ClientEvent(roles, type_hints["payload"], type_hints["return"])
        CLIENT_EVENTS[name] = event

        def dispatch_event(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
            try:
                with reserve_request_slot():
                    actor = authorize_claims(cast(TokenClaims, request.environ[CLAIMS_KEY]), roles)
                    result = handler(actor, event.payload_type.model_validate(payload))
            except Exception as error:
                return serialize_socket_error(error)
            return {"ok": True, "data": result.model_dump(mode="json")}

        socketio.on_event(name, dispatch_event)
        return handler

    return register_handler
