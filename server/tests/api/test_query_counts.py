"""No list makes a query per row."""

import pytest
from sqlalchemy import Engine, event

from tests.api.operations import ROUTES, RequestBuilder
from tests.support.client import read_json

# Chat can be read only during a class, and the demo data has none in progress.
UNREACHABLE_PATHS = {"/live-classes/{id}/messages"}
LIST_CALLS = [
    (route, role)
    for route in ROUTES
    if any(parameter["name"] == "limit" for parameter in route.definition.get("parameters", []))
    and route.path not in UNREACHABLE_PATHS
    for role in sorted(route.roles)
]


def count_queries(demo, route, role, limit):
    request = route.build_request(RequestBuilder(demo.ids_by_resource))
    request["query_string"]["limit"] = limit
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        read_json(demo.clients_by_role[role].send_request(route.method, **request))
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(("route", "role"), LIST_CALLS, ids=str)
def test_full_page_takes_no_more_queries_than_one_row(demo, route, role):
    assert count_queries(demo, route, role, limit=1) >= count_queries(demo, route, role, limit=200)
