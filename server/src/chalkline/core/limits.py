"""Limits on request size, request rate and concurrency."""

import logging
import re
from collections.abc import Iterable
from dataclasses import dataclass
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug.wsgi import get_content_length

from chalkline.config import Settings
from chalkline.core.access import get_actor
from chalkline.core.error_responses import create_error_response
from chalkline.core.errors import UnavailableError

logger = logging.getLogger(__name__)

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = 2 * MEBIBYTE
MAX_SOCKET_MESSAGE_BYTES = 256 * 1024
ANSWERS_PATH_PATTERN = re.compile(r"/attempts/[^/]+/answers")
EMPTY_ANSWER_BATCH_BYTES = len('{"answers": []}')

limiter = Limiter(key_func=get_remote_address)


def get_member_key() -> str:
    """Key function for a rate limit per member instead of per address."""
    return str(get_actor().member_id)


class ConcurrencyLimit:
    """Refuses work beyond `limit`, instead of queueing it for the database pool.

    The counter needs no lock, because greenlets switch only at I/O.
    """

    def __init__(self, limit: int, error_code: str) -> None:
        self.limit = limit
        self.error_code = error_code
        self.active_count = 0

    def __enter__(self) -> None:
        if self.active_count >= self.limit:
            raise UnavailableError(
                self.error_code, f"Too many requests in flight: limit={self.limit}"
            )
        self.active_count += 1

    def __exit__(self, *_exception_info: object) -> None:
        self.active_count -= 1


def is_saving_answers(environ: WSGIEnvironment) -> bool:
    """A phone sends an empty batch to fetch its state, and that must not delay other answers."""
    has_answers = (get_content_length(environ) or 0) > EMPTY_ANSWER_BATCH_BYTES
    return has_answers and bool(ANSWERS_PATH_PATTERN.fullmatch(environ["PATH_INFO"]))


@dataclass(frozen=True)
class LoadSheddingMiddleware:
    """Refuses requests before Flask, in which a refusal would cost as much as saving an answer."""

    wsgi_app: WSGIApplication
    request_limit: ConcurrencyLimit
    priority_limit: ConcurrencyLimit

    def select_limit(self, environ: WSGIEnvironment) -> ConcurrencyLimit:
        """Queued answers count against other requests, so that their backlog drains first."""
        if is_saving_answers(environ):
            return self.priority_limit
        threshold = self.request_limit.limit
        if environ["PATH_INFO"] == "/images":
            # Refusing selfies first leaves capacity for the start that follows each accepted one.
            threshold //= 2
        active_count = self.request_limit.active_count + self.priority_limit.active_count
        if active_count > threshold:
            raise UnavailableError("server_busy", f"Too many requests in flight: limit={threshold}")
        return self.request_limit

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        try:
            with self.select_limit(environ):
                return self.wsgi_app(environ, start_response)
        except UnavailableError as error:
            logger.warning("Request refused: code=%s", error.code)
            return create_error_response(error)(environ, start_response)


def configure_limits(app: Flask, settings: Settings) -> None:
    request_limit = ConcurrencyLimit(settings.max_concurrent_requests, "server_busy")
    # Answers and socket events have their own limit, so starts and submits cannot crowd them out.
    priority_limit = ConcurrencyLimit(settings.max_concurrent_requests, "priority_queue_full")
    app.extensions.update(request_limit=request_limit, priority_limit=priority_limit)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": 0.5, "socket_connect_timeout": 0.5},
        RATELIMIT_KEY_PREFIX=settings.redis_prefix,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # Only the first request to time out switches to the fallback. Those in flight would fail.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
    app.wsgi_app = LoadSheddingMiddleware(app.wsgi_app, request_limit, priority_limit)  # type: ignore[method-assign]
