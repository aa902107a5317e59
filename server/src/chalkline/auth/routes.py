from flask_limiter.util import get_remote_address

from chalkline.auth import service
from chalkline.auth.schemas import (
    CodeRequest,
    CodeResponse,
    SessionResponse,
    SwitchRequest,
    VerifyRequest,
    VerifyResponse,
)
from chalkline.core.access import ALL_MEMBERS, PUBLIC, get_actor
from chalkline.core.limits import limiter
from chalkline.core.routing import Router

router = Router("auth")

# A whole campus can share one address. The tight limits are per contact, in auth.codes.
ADDRESS_RATE_LIMIT = "10000 per 5 minutes"


@router.post("/auth/code", roles=PUBLIC)
@limiter.limit(ADDRESS_RATE_LIMIT)
def request_code(body: CodeRequest) -> CodeResponse:
    """Send a one-time code. The response is the same for known and unknown contacts."""
    return service.request_code(body, get_remote_address())


@router.post("/auth/verify", roles=PUBLIC)
@limiter.limit(ADDRESS_RATE_LIMIT)
def verify_code(body: VerifyRequest) -> VerifyResponse:
    return service.verify_code(body)


@router.get("/auth/session", roles=ALL_MEMBERS)
def renew_session() -> SessionResponse:
    """Return the current member and institute, and a token with a new expiry time."""
    return service.renew_session(get_actor())


@router.post("/auth/switch", roles=ALL_MEMBERS)
def switch_membership(body: SwitchRequest) -> SessionResponse:
    return service.switch_membership(get_actor(), body.member_id)


@router.delete("/auth/session", roles=ALL_MEMBERS)
def end_session() -> None:
    service.end_session(get_actor())
