"""Start the API with `gunicorn -c python:chalkline.gunicorn_config`."""

import os
import resource
from typing import Any

from chalkline.core.garbage_collection import configure_garbage_collector

wsgi_app = "chalkline.wsgi:app"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY") or min(os.cpu_count() or 1, 6))
worker_class = "gevent"
# Each connected phone holds one connection.
worker_connections = 10_000
backlog = 4096
# The kernel then spreads connections evenly. Otherwise one worker accepts most of a burst.
reuse_port = True
keepalive = 30
# Sockets never end by themselves, so this bounds a shutdown. Requests finish well within it.
graceful_timeout = 10
# Preloading imports psycopg before gevent patches the process, and a query then blocks the worker.
preload_app = False
# The control socket needs a writable home directory, and two instances would share its path.
control_socket_disable = True


def on_starting(_arbiter: object) -> None:
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = min(hard_limit, 2 * worker_connections)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))


def post_worker_init(worker: Any) -> None:
    # A worker with siblings accepts one connection per event loop iteration, to share their
    # listener. With reuse_port it has its own, where a burst would wait until the phones time out.
    worker.cfg.set("workers", 1)
    configure_garbage_collector()


def post_request(worker: Any, request: Any, _environ: object, _response: object) -> None:
    # After a shutdown interrupts a WebSocket, gunicorn would read it for another HTTP request.
    if not worker.alive:
        request.force_close()
