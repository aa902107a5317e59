"""Limits on request size, request rate and concurrency."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from threading import BoundedSemaphore

from flask import Flask, current_app, g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from chalkline.config import Settings
from chalkline.core.access import get_actor
from chalkline.core.errors import UnavailableError

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = 2 * MEBIBYTE
MAX_SOCKET_MESSAGE_BYTES = 256 * 1024

limiter = Limiter(key_func=get_remote_address)


def get_member_key() -> str:
    """Key function for a rate limit per member instead of per address."""
    return str(get_actor().member_id)


@contextmanager
def reserve_request_slot() -> Iterator[None]:
    """Refuse work beyond MAX_CONCURRENT_REQUESTS instead of queueing it for the database pool."""
    slots: BoundedSemaphore = current_app.extensions["request_slots"]
    if not slots.acquire(blocking=False):
        raise UnavailableError("server_busy", "MAX_CONCURRENT_REQUESTS reached; retry with backoff")
    try:
        yield
    finally:
        slots.release()


def configure_limits(app: Flask, settings: Settings) -> None:
    app.extensions["request_slots"] = BoundedSemaphore(settings.max_concurrent_requests)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": 0.5, "socket_connect_timeout": 0.5},
        RATELIMIT_KEY_PREFIX=settings.redis_prefix,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)

    @app.before_request
    def acquire_request_slot() -> None:
        g.request_slot = ExitStack()
        g.request_slot.enter_context(reserve_request_slot())

    @app.teardown_request
    def release_request_slot(_error: BaseException | None) -> None:
        if request_slot := g.pop("request_slot", None):
            request_slot.close()
