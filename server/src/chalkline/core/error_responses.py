"""Converts exceptions to the error body that HTTP responses and socket acknowledgements share."""

import logging
from http import HTTPStatus

from flask import Response
from pydantic import Field, ValidationError
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from chalkline.core.errors import ApiError
from chalkline.core.schemas import ResponseModel

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    429: "rate_limited",
}


class FieldError(ResponseModel):
    field: str
    code: str
    message: str


class ErrorResponse(ResponseModel):
    code: str
    message: str
    field_errors: list[FieldError] = Field(default_factory=list)


def describe_validation_error(error: ValidationError) -> ErrorResponse:
    field_errors = [
        FieldError(field=".".join(map(str, item["loc"])), code=item["type"], message=item["msg"])
        for item in error.errors(include_input=False)
    ]
    summary = "; ".join(f"{item.field}: {item.message}" for item in field_errors[:5])
    return ErrorResponse(code="validation_failed", message=summary, field_errors=field_errors)


def describe_error(error: Exception) -> tuple[int, ErrorResponse]:
    """Return the HTTP status and body for `error`, and log it if it is the server's fault."""
    match error:
        case ApiError(code=code, message=message, field=field):
            field_errors = [FieldError(field=field, code=code, message=message)] if field else []
            return error.status, ErrorResponse(
                code=code, message=message, field_errors=field_errors
            )
        case ValidationError():
            return HTTPStatus.UNPROCESSABLE_ENTITY, describe_validation_error(error)
        case HTTPException(code=int(status)):
            code = CODES_BY_STATUS.get(status, "bad_request")
            return status, ErrorResponse(code=code, message=error.description or error.name)
        case RecursionError():
            return HTTPStatus.UNPROCESSABLE_ENTITY, ErrorResponse(
                code="validation_failed", message="The request is nested too deeply"
            )
        case DataError():
            logger.warning("Database rejected a value: %s", type(error.orig).__name__)
            return HTTPStatus.UNPROCESSABLE_ENTITY, ErrorResponse(
                code="validation_failed", message="A value cannot be stored in its column type"
            )
        case OperationalError() | PoolTimeoutError():
            logger.warning("Database unavailable: %s", error.args[0])
            return HTTPStatus.SERVICE_UNAVAILABLE, ErrorResponse(
                code="server_busy", message="The database is unavailable; retry with backoff"
            )
        case _:
            logger.error("Unhandled exception", exc_info=error)
            return HTTPStatus.INTERNAL_SERVER_ERROR, ErrorResponse(
                code="internal_error", message="Unhandled exception; see the server log"
            )


def create_error_response(error: Exception) -> Response:
    status, body = describe_error(error)
    headers = error.get_headers() if isinstance(error, HTTPException) else None
    response = Response(body.model_dump_json(), status, headers, content_type="application/json")
    if status == HTTPStatus.SERVICE_UNAVAILABLE:
        response.headers["Retry-After"] = "2"
    return response
