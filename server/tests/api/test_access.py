"""Calls every route and socket event as each kind of caller that must be refused."""

from datetime import timedelta

import pytest
import time_machine

from chalkline.core.access import Role
from chalkline.core.routing import POLICIES_BY_ENDPOINT
from tests.api.operations import PROTECTED_OPERATIONS, ROUTES, list_resources
from tests.support.app import START_TIME, app
from tests.support.client import anonymous, read_json
from tests.support.institutes import InstituteFixture, generate_email, sign_in_member

# Every member of an institute may read these.
SHARED_RESOURCES = {"institute", "image"}
# These take ids only as filters, and so answer with an empty list.
FILTERING_OPERATIONS = {"post /exams/overlaps"}
# Starts the demo's batch and exam names. Without the space, it could match inside a token.
DEMO_NAME_PREFIX = "JEE "

OPERATIONS_WITH_IDS = [
    operation
    for operation in PROTECTED_OPERATIONS
    if list_resources(operation) and str(operation) not in FILTERING_OPERATIONS
]


def enrol_student(demo):
    manager = demo.clients_by_role[Role.MANAGEMENT]
    member = read_json(manager.post("/members", name="New student", email=generate_email()))
    return sign_in_member(member["id"], member["email"])


@pytest.fixture(scope="module")
def outsiders_by_role(demo):
    with time_machine.travel(START_TIME, tick=False):
        institute = InstituteFixture("Southfield College")
        return {
            Role.STUDENT: institute.create_student(),
            Role.TEACHER: institute.teacher,
            Role.MANAGEMENT: institute.manager,
        }


def test_every_route_declares_its_roles():
    assert {rule.endpoint for rule in app.url_map.iter_rules()} <= POLICIES_BY_ENDPOINT.keys()


def test_route_without_declared_roles_is_refused(monkeypatch):
    monkeypatch.delitem(POLICIES_BY_ENDPOINT, "health.get_health")
    assert anonymous.get("/health").status_code == 403


def test_only_the_expected_routes_are_public():
    assert {route.path for route in ROUTES if not route.roles} == {
        "/auth/code",
        "/auth/verify",
        "/health",
        "/invoices/card-confirmations",
        "/ready",
    }


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_missing_token_is_refused(demo, operation):
    status, body = operation.prepare_call(anonymous, demo.ids_by_resource)()
    assert status == 401, body


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_expired_token_is_refused(demo, clock, operation):
    call = operation.prepare_call(demo.clients_by_role[min(operation.roles)], demo.ids_by_resource)
    clock.shift(timedelta(days=61))
    status, body = call()
    assert status == 401, body


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_inactive_member_is_refused(demo, operation):
    member = enrol_student(demo)
    call = operation.prepare_call(member, demo.ids_by_resource)
    demo.clients_by_role[Role.MANAGEMENT].patch(
        f"/members/{member.id}", role=min(operation.roles), status="inactive"
    )
    status, body = call()
    assert status == 401, body


@pytest.mark.parametrize(
    ("operation", "role"),
    [
        (operation, role)
        for operation in PROTECTED_OPERATIONS
        for role in Role
        if role not in operation.roles
    ],
    ids=str,
)
def test_wrong_role_is_refused(demo, operation, role):
    status, body = operation.prepare_call(demo.clients_by_role[role], demo.ids_by_resource)()
    assert status == 403, body


@pytest.mark.parametrize(
    "operation",
    [
        operation
        for operation in OPERATIONS_WITH_IDS
        if Role.STUDENT in operation.roles and list_resources(operation) - SHARED_RESOURCES
    ],
    ids=str,
)
def test_record_of_another_student_is_not_found(demo, operation):
    status, body = operation.prepare_call(enrol_student(demo), demo.ids_by_resource)()
    assert status == 404, body


@pytest.mark.parametrize(
    ("operation", "role"),
    [(operation, role) for operation in OPERATIONS_WITH_IDS for role in sorted(operation.roles)],
    ids=str,
)
def test_record_of_another_institute_is_not_found(demo, outsiders_by_role, operation, role):
    status, body = operation.prepare_call(outsiders_by_role[role], demo.ids_by_resource)()
    assert status == 404, body


@pytest.mark.parametrize(
    ("operation", "role"),
    [
        (operation, role)
        for operation in PROTECTED_OPERATIONS
        if operation not in OPERATIONS_WITH_IDS and str(operation) != "delete /auth/session"
        for role in sorted(operation.roles)
    ],
    ids=str,
)
def test_response_holds_nothing_of_another_institute(demo, outsiders_by_role, operation, role):
    _, body = operation.prepare_call(outsiders_by_role[role], demo.ids_by_resource)()
    demo_values = [*demo.ids_by_resource.values(), DEMO_NAME_PREFIX]
    assert [value for value in demo_values if value in body] == []
