"""Sends Schemathesis's valid and invalid requests to every route."""

import re

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.operations import DOCUMENT, ROUTES, RequestBuilder
from tests.support.app import app
from tests.support.institutes import sign_in_member

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


schema = schemathesis.openapi.from_dict(DOCUMENT)
schema.app = app


def substitute_demo_ids(case, route, demo):
    """Random ids would all be 404s, and reach none of the code behind the loaders."""
    builder = RequestBuilder(demo.ids_by_resource)
    for segment, name in re.findall(r"([\w-]+)/{(\w*id)}", route.path):
        case.path_parameters[name] = builder.get_id(segment)
    if isinstance(case.body, dict):
        example = route.build_request(builder).get("json", {})
        case.body |= {name: value for name, value in example.items() if re.search("Ids?$", name)}


@pytest.mark.parametrize("route", ROUTES, ids=str)
@given(data=st.data())
@settings(max_examples=12, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_response_matches_the_openapi_document(demo, route, data):
    operation = schema[route.path][route.method]
    case = data.draw(
        st.one_of(
            [operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode]
        )
    )
    headers = {}
    if route.roles:
        substitute_demo_ids(case, route, demo)
        member = demo.clients_by_role[min(route.roles)].member
        # A new session, because an earlier request may have ended the last one.
        headers["Authorization"] = f"Bearer {sign_in_member(member['id'], member['email']).token}"
    case.call_and_validate(headers=headers, checks=CHECKS)
