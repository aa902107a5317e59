"""Every route and socket event, each callable with a minimal valid request."""

import re
from collections import defaultdict
from dataclasses import dataclass
from io import BytesIO

from pydantic.alias_generators import to_camel

from chalkline.auth.sockets import CLIENT_EVENTS
from chalkline.core.routing import POLICIES_BY_ENDPOINT
from chalkline.openapi import build_openapi_document
from tests.support.app import app

DOCUMENT = build_openapi_document(app)

# Path segments and field names that are not a resource's name with a suffix.
RESOURCES_BY_NAME = {
    "assigned": "exam",
    "batches": "batch",
    "fromBatchId": "batch",
    "groups": "question",
    "live-classes": "liveClass",
    "participants": "member",
    "targetId": "question",
    "toBatchId": "batch",
}
# Optional fields without which a request is not valid, and values that a schema does not imply.
EXTRA_FIELDS = {"DoubtCreate": ["questionId"], "DoubtAnswerCreate": ["questionId"]}
VALUES_BY_FIELD = {
    "reports": "students",
    "closesAt": "2030-02-02T00:00:00Z",
    "endsAt": "2030-02-01T01:00:00Z",
}
VALUES_BY_FORMAT = {"date": "2030-02-01", "date-time": "2030-02-01T00:00:00Z"}


class RequestBuilder:
    """Fills in required fields, and records which resources their ids belong to."""

    def __init__(self, ids_by_resource):
        self.ids_by_resource = ids_by_resource
        self.resources = set()

    def get_id(self, name):
        resource = RESOURCES_BY_NAME.get(name) or re.sub(
            "(Ids?|s)$", "", to_camel(name.replace("-", "_"))
        )
        self.resources.add(resource)
        return self.ids_by_resource[resource]

    def build_value(self, name, schema):
        if "$ref" in schema:
            return self.build_value(
                name, DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
            )
        if "anyOf" in schema:
            return self.build_value(name, schema["anyOf"][0])
        if name in VALUES_BY_FIELD:
            return VALUES_BY_FIELD[name]
        if "enum" in schema:
            return schema["enum"][0]
        match schema["type"], schema.get("format"):
            case "object", _:
                fields = [*schema.get("required", []), *EXTRA_FIELDS.get(schema.get("title"), [])]
                return {
                    field: self.build_value(field, schema["properties"][field]) for field in fields
                }
            case "array", _:
                return [self.build_value(name, schema["items"])]
            case "string", "uuid":
                return self.get_id(name)
            case "string", "binary":
                return BytesIO(b"1"), "file"
            case "string", string_format:
                return VALUES_BY_FORMAT.get(string_format, "1")
            case _:
                return 1


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def definition(self):
        return DOCUMENT["paths"][self.path][self.method]

    @property
    def roles(self):
        return POLICIES_BY_ENDPOINT[
            f"{self.definition['tags'][0]}.{self.definition['operationId']}"
        ].roles

    def build_request(self, builder):
        request = {"path": self.path, "query_string": {}}
        for parameter in self.definition.get("parameters", []):
            name, schema = parameter["name"], parameter["schema"]
            if parameter["in"] == "path":
                segment = re.search(rf"([\w-]+)/{{{name}}}", self.path)[1]
                request["path"] = request["path"].replace(
                    f"{{{name}}}", str(builder.build_value(segment, schema))
                )
            elif parameter["required"]:
                request["query_string"][name] = builder.build_value(name, schema)
        for media_type, content in (
            self.definition.get("requestBody", {}).get("content", {}).items()
        ):
            body_option = "json" if media_type == "application/json" else "data"
            request[body_option] = builder.build_value("", content["schema"])
        return request

    def prepare_call(self, client, ids_by_resource):
        """Return a function that makes the call and returns its status and body."""

        def send_request():
            response = client.send_request(
                self.method, **self.build_request(RequestBuilder(ids_by_resource))
            )
            return response.status_code, str(response.data)

        return send_request


@dataclass(frozen=True)
class SocketEvent:
    name: str

    def __str__(self):
        return self.name

    @property
    def roles(self):
        return CLIENT_EVENTS[self.name].roles

    def build_request(self, builder):
        schema = DOCUMENT["components"]["schemas"]["ClientEventPayloads"]["properties"][self.name]
        return builder.build_value("", schema)

    def prepare_call(self, client, ids_by_resource):
        """Connect now, and return a function that sends the event on that connection."""
        socket = client.connect_socket()

        def send_event():
            if not socket.is_connected():
                return 401, "The handshake was refused"
            reply = socket.emit(
                self.name, self.build_request(RequestBuilder(ids_by_resource)), callback=True
            )
            return reply.get("status", 200), str(reply)

        return send_event


def list_resources(operation):
    """Return the resources whose ids the operation's request must name."""
    builder = RequestBuilder(defaultdict(str))
    operation.build_request(builder)
    return builder.resources


ROUTES = [Route(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
PROTECTED_OPERATIONS = [route for route in ROUTES if route.roles] + list(
    map(SocketEvent, CLIENT_EVENTS)
)
