"""Routes for load balancers and monitoring."""

import redis
from sqlalchemy import select

from chalkline.config import get_settings
from chalkline.core.access import PUBLIC
from chalkline.core.database import execute_autocommit
from chalkline.core.errors import UnavailableError
from chalkline.core.routing import Router
from chalkline.core.schemas import ResponseModel

router = Router("health")


class HealthResponse(ResponseModel):
    status: str = "ok"


@router.get("/health", roles=PUBLIC)
def get_health() -> HealthResponse:
    """Succeeds when PostgreSQL answers, which is all that taking an exam needs."""
    execute_autocommit(select(1))
    return HealthResponse()


@router.get("/ready", roles=PUBLIC)
def get_readiness() -> HealthResponse:
    """Succeeds when both PostgreSQL and Redis answer."""
    try:
        with redis.Redis.from_url(
            get_settings().redis_url, socket_timeout=1, socket_connect_timeout=1
        ) as client:
            client.ping()
    except redis.RedisError as error:
        raise UnavailableError("redis_unavailable", "REDIS_URL does not answer") from error
    return get_health()
