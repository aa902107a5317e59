"""Declares HTTP routes with their roles, validation and OpenAPI description."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial, wraps
from http import HTTPStatus
from types import NoneType
from typing import Any, TypeVar, get_type_hints

from flask import Response
from flask_openapi import APIBlueprint
from pydantic import BaseModel

from chalkline.core.access import PUBLIC, Roles
from chalkline.core.error_responses import ErrorResponse
from chalkline.core.limits import MAX_BODY_BYTES

ViewT = TypeVar("ViewT", bound=Callable[..., BaseModel | Response | None])


@dataclass(frozen=True)
class RoutePolicy:
    roles: Roles | None
    max_body_bytes: int


# auth.guard refuses every endpoint that is missing from this mapping.
POLICIES_BY_ENDPOINT: dict[str, RoutePolicy] = {}


def describe_responses(view: Callable[..., Any], status: int) -> dict[Any, Any]:
    responses: dict[Any, Any] = {422: ErrorResponse, "default": ErrorResponse}
    return_type = get_type_hints(view)["return"]
    if return_type is NoneType:
        responses[HTTPStatus.NO_CONTENT] = None
    elif return_type is Response:
        responses[status] = {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
    else:
        responses[status] = return_type
    return responses


class Router:
    """A feature's Flask blueprint.

    A view receives validated Pydantic models through parameters named `path`, `query`, `body` and
    `form`. It returns a model (JSON), a flask.Response (a file) or None (204).
    """

    def __init__(self, name: str) -> None:
        self.blueprint = APIBlueprint(name, __name__, abp_tags=[{"name": name}])
        self.get = partial(self.add_route, "get")
        self.post = partial(self.add_route, "post")
        self.put = partial(self.add_route, "put")
        self.patch = partial(self.add_route, "patch")
        self.delete = partial(self.add_route, "delete")

    def add_route(
        self,
        method: str,
        rule: str,
        *,
        roles: Roles | None,
        status: int = HTTPStatus.OK,
        max_body_bytes: int = MAX_BODY_BYTES,
    ) -> Callable[[ViewT], ViewT]:
        def register_view(view: ViewT) -> ViewT:
            @wraps(view)
            def handle_request(**arguments: Any) -> Response:
                result = view(**arguments)
                if result is None:
                    return Response(status=HTTPStatus.NO_CONTENT)
                if isinstance(result, BaseModel):
                    return Response(result.model_dump_json(), status, mimetype="application/json")
                return result

            endpoint = f"{self.blueprint.name}.{view.__name__}"
            POLICIES_BY_ENDPOINT[endpoint] = RoutePolicy(roles, max_body_bytes)
            getattr(self.blueprint, method)(
                rule,
                operation_id=view.__name__,
                responses=describe_responses(view, status),
                security=None if roles is PUBLIC else [{"bearer": []}],
            )(handle_request)
            return view

        return register_view
