"""Tracks which students have a socket open, for the monitor's connection status."""

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert

from chalkline.auth.sockets import socket_connected, socket_disconnected
from chalkline.auth.tokens import TokenClaims
from chalkline.core.access import Actor, Role
from chalkline.core.clock import get_current_time
from chalkline.core.database import execute_autocommit
from chalkline.proctoring.models import Presence

RECORD_CONNECTION = (
    insert(Presence)
    .on_conflict_do_update(
        index_elements=[Presence.session_id],
        set_={name: insert(Presence).excluded[name] for name in ("socket_id", "changed_at")},
    )
    .returning(Presence.session_id)
)
# A phone can reconnect before its old socket times out, so only the current socket is cleared.
RECORD_DISCONNECTION = (
    update(Presence)
    .filter_by(session_id=bindparam("closed_session_id"), socket_id=bindparam("closed_socket_id"))
    .values(socket_id=None, changed_at=bindparam("closed_at"))
    .returning(Presence.session_id)
)


@socket_connected.connect
def record_connection(actor: Actor, *, socket_id: str) -> None:
    if actor.role is Role.STUDENT:
        parameters = {
            "session_id": actor.session_id,
            "member_id": actor.member_id,
            "socket_id": socket_id,
            "changed_at": get_current_time(),
        }
        execute_autocommit(RECORD_CONNECTION, parameters)


@socket_disconnected.connect
def record_disconnection(claims: TokenClaims, *, socket_id: str) -> None:
    parameters = {
        "closed_session_id": claims.session_id,
        "closed_socket_id": socket_id,
        "closed_at": get_current_time(),
    }
    execute_autocommit(RECORD_DISCONNECTION, parameters)
