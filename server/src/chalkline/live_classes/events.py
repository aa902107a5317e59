from chalkline.auth.sockets import get_socket_id, handle_event, socket_disconnected
from chalkline.auth.tokens import TokenClaims
from chalkline.core.access import ALL_MEMBERS, Actor
from chalkline.live_classes import presence
from chalkline.live_classes.schemas import JoinResult, LiveClassReference


@handle_event("class:join", roles=ALL_MEMBERS)
def join_class(actor: Actor, payload: LiveClassReference) -> JoinResult:
    return presence.join_class(actor, payload.live_class_id, get_socket_id())


@handle_event("class:leave", roles=ALL_MEMBERS)
def leave_class(actor: Actor, payload: LiveClassReference) -> LiveClassReference:
    presence.leave_class(actor, payload.live_class_id, get_socket_id())
    return payload


@socket_disconnected.connect
def record_disconnection(claims: TokenClaims, *, socket_id: str) -> None:
    presence.record_disconnection(claims.member_id, socket_id)
