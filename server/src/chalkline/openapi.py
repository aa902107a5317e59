"""Builds the OpenAPI document, including the payloads of socket events."""

import json
from copy import deepcopy
from pathlib import Path
from typing import Any, cast

import click
from flask import current_app
from flask.cli import with_appcontext
from flask_openapi import OpenAPI
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode

from chalkline.auth.sockets import CLIENT_EVENTS
from chalkline.core.realtime import PAYLOAD_TYPES_BY_SERVER_EVENT

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def describe_events(
    title: str, models_by_event: dict[str, type[BaseModel]], mode: JsonSchemaMode
) -> dict[str, Any]:
    """Return the models' schemas, and a schema named `title` that maps event names to them."""
    schemas: dict[str, Any] = {}
    properties = {}
    for event_name, model in models_by_event.items():
        schema = dict(model.model_json_schema(ref_template=REFERENCE_TEMPLATE, mode=mode))
        schemas |= schema.pop("$defs", {})
        schemas[model.__name__] = schema
        properties[event_name] = {"$ref": REFERENCE_TEMPLATE.format(model=model.__name__)}
    schemas[title] = {"type": "object", "properties": properties, "required": sorted(properties)}
    return schemas


def build_openapi_document(app: OpenAPI) -> dict[str, Any]:
    document = deepcopy(app.api_doc)
    # The document uses nothing from 3.2, which openapi-typescript cannot read.
    document["openapi"] = "3.1.0"
    payload_types = {name: event.payload_type for name, event in CLIENT_EVENTS.items()}
    result_types = {name: event.result_type for name, event in CLIENT_EVENTS.items()}
    document["components"]["schemas"] = (
        describe_events("ClientEventPayloads", payload_types, "validation")
        | describe_events("ClientEventResults", result_types, "serialization")
        | describe_events("ServerEventPayloads", PAYLOAD_TYPES_BY_SERVER_EVENT, "serialization")
        | document["components"]["schemas"]
    )
    return document


@click.command("write-openapi")
@click.argument("output_path", type=click.Path(path_type=Path))
@with_appcontext
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    document = build_openapi_document(cast(OpenAPI, current_app))
    output_path.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")
