"""Authorizes every HTTP request against the roles that its route declares."""

from flask import g, request

from chalkline.auth.tokens import authorize_claims, decode_token
from chalkline.core.errors import ForbiddenError
from chalkline.core.routing import POLICIES_BY_ENDPOINT


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        return ""
    return authorization.token or ""


def authorize_request() -> None:
    # Flask answers unmatched URLs and OPTIONS requests without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    policy = POLICIES_BY_ENDPOINT.get(request.endpoint)
    if policy is None:
        raise ForbiddenError("forbidden", f"Route declares no roles: endpoint={request.endpoint}")
    if policy.roles is not None:
        g.actor = authorize_claims(decode_token(get_bearer_token()), policy.roles)
    request.max_content_length = policy.max_body_bytes
