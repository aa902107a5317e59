"""Session tokens, and the lookup of the actor that a token stands for."""

from datetime import timedelta
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select

from chalkline.auth.models import AuthSession
from chalkline.config import get_settings
from chalkline.core.access import Actor, Roles
from chalkline.core.clock import get_current_time
from chalkline.core.database import execute_autocommit
from chalkline.core.errors import ForbiddenError, UnauthorizedError
from chalkline.members.models import Member, MemberStatus

TOKEN_LIFETIME = timedelta(days=60)
ALGORITHM = "HS256"

# Returns one row while the session named by the parameter `session_id` is valid.
SELECT_ACTOR = (
    select(Member.id.label("member_id"), Member.institute_id, Member.role)
    .join(AuthSession, AuthSession.auth_user_id == Member.auth_user_id)
    .where(AuthSession.id == bindparam("session_id"), Member.status == MemberStatus.ACTIVE)
)


class TokenClaims(NamedTuple):
    session_id: UUID
    member_id: UUID
    expiry_timestamp: float


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(session_id: UUID, member_id: UUID) -> str:
    claims = {
        "sid": str(session_id),
        "sub": str(member_id),
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(get_settings().secret_key), ALGORITHM)


@lru_cache(maxsize=20_000)
def decode_token(token: str) -> TokenClaims:
    """Verify the signature. The result is cached, so callers check the expiry separately."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(get_settings().secret_key),
            [ALGORITHM],
            options={"require": ["sid", "sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", f"Bearer token rejected: {error}") from error
    return TokenClaims(UUID(claims["sid"]), UUID(claims["sub"]), claims["exp"])


def validate_expiry(claims: TokenClaims) -> None:
    if claims.expiry_timestamp <= get_current_time().timestamp():
        raise UnauthorizedError("invalid_token", "Bearer token has expired")


def find_actor(session_id: UUID) -> Actor | None:
    rows = execute_autocommit(SELECT_ACTOR, {"session_id": session_id})
    return Actor(session_id=session_id, **rows[0]) if rows else None


def authorize_claims(claims: TokenClaims, roles: Roles) -> Actor:
    """Return the actor of a session that is still valid and whose member has one of `roles`."""
    validate_expiry(claims)
    actor = find_actor(claims.session_id)
    if actor is None:
        raise create_session_error(claims)
    if actor.role not in roles:
        raise ForbiddenError("forbidden", f"Role is not permitted: role={actor.role}")
    return actor


def create_session_error(claims: TokenClaims) -> UnauthorizedError:
    """Distinguish deactivation from sign-out, because the app then deletes its downloads."""
    is_inactive = execute_autocommit(
        select(Member.id).filter_by(id=claims.member_id, status=MemberStatus.INACTIVE)
    )
    if is_inactive:
        return UnauthorizedError("member_inactive", f"Member is inactive: id={claims.member_id}")
    return UnauthorizedError("session_ended", f"Session has ended: id={claims.session_id}")
