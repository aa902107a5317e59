"""JSON log lines with request ids. Bodies, headers and query strings are never logged."""

import json
import logging
from datetime import UTC, datetime
from time import perf_counter
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("chalkline.requests")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": g.get("request_id") if has_app_context() else None,
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("chalkline").setLevel(logging.INFO)


def configure_request_logging(app: Flask) -> None:
    @app.before_request
    def assign_request_id() -> None:
        g.request_id = uuid4().hex
        g.request_start_time = perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        response.headers["X-Request-Id"] = g.request_id
        fields = {
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((perf_counter() - g.request_start_time) * 1000, 1),
            "member_id": str(g.actor.member_id) if "actor" in g else None,
        }
        logger.info("Request handled", extra={"fields": fields})
        return response
