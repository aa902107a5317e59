"""Errors that services raise. `code` is stable, and the app maps it to user-facing text."""

from http import HTTPStatus


class ApiError(Exception):
    status: int = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        """`field` is the JSON name of the request field that caused the error, if one did."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} not found: id={resource_id}")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
