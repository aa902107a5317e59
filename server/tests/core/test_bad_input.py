import pytest

from tests.support.client import anonymous, read_error
from tests.support.exams import build_question


@pytest.mark.parametrize(
    "text", ["before\x00after", "\ud800", "x" * 10_001], ids=["nul", "surrogate", "long"]
)
def test_unstorable_text_is_refused_with_its_field(institute, teacher, text):
    response = teacher.post("/questions", **build_question(institute, text=text))
    assert (response.status_code, response.json["fieldErrors"][0]["field"]) == (422, "text")


def test_oversized_body_is_refused(institute, teacher):
    response = teacher.post("/questions", **build_question(institute, text="x" * 20_000_000))
    assert read_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "body", ["{", "[]", "null", "[" * 100_000], ids=["truncated", "list", "null", "deep"]
)
def test_malformed_json_is_refused(teacher, body):
    response = teacher.send_request("POST", "/questions", data=body, mimetype="application/json")
    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("cursor", ["not-base64", "W10=", "MQ==", "é"])
def test_malformed_cursor_is_refused(teacher, cursor):
    assert read_error(teacher.get("/questions", cursor=cursor)) == (422, "invalid_cursor")


def test_null_is_refused_for_a_required_patch_field(manager):
    assert manager.patch(f"/members/{manager.id}", name=None).status_code == 422


def test_unknown_route_returns_an_error_code():
    assert read_error(anonymous.get("/missing")) == (404, "not_found")
