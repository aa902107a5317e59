from io import BytesIO

import pytest

from chalkline.core.errors import UnavailableError
from chalkline.core.limits import MEBIBYTE, ConcurrencyLimit
from tests.support.app import app
from tests.support.client import read_error


def test_request_beyond_the_concurrency_limit_is_refused_with_retry_after(student, monkeypatch):
    monkeypatch.setattr(app.extensions["request_limit"], "limit", 0)
    response = student.get("/auth/session")
    assert (*read_error(response), response.headers["Retry-After"]) == (503, "server_busy", "2")


def test_socket_save_is_accepted_while_requests_are_refused(student, attempt, monkeypatch):
    socket = student.connect_socket()
    monkeypatch.setattr(app.extensions["request_limit"], "limit", 0)
    answer = attempt.build_answer(["A"], attemptId=attempt.id)
    assert socket.emit("answer:save", answer, callback=True)["ok"]


def test_http_save_is_accepted_while_other_requests_are_refused(student, attempt, monkeypatch):
    monkeypatch.setattr(app.extensions["request_limit"], "limit", 0)
    response = student.put(f"{attempt.path}/answers", answers=[attempt.build_answer(["A"])])
    assert response.status_code == 200


def test_queued_answers_cause_other_requests_to_be_refused(student, monkeypatch):
    limit = app.extensions["priority_limit"]
    monkeypatch.setattr(limit, "active_count", limit.limit)
    monkeypatch.setattr(app.extensions["request_limit"], "active_count", 1)
    assert read_error(student.get("/auth/session")) == (503, "server_busy")


def test_image_upload_is_refused_before_other_requests(student, monkeypatch):
    limit = app.extensions["request_limit"]
    monkeypatch.setattr(limit, "active_count", limit.limit - 1)
    upload = student.post_form("/images", file=(BytesIO(b""), "photo.jpg"))
    assert [upload.status_code, student.get("/auth/session").status_code] == [503, 200]


def test_refusal_and_failure_leave_no_slot_occupied():
    limit = ConcurrencyLimit(1, "server_busy")
    with pytest.raises(UnavailableError), limit, limit:
        pass
    assert limit.active_count == 0


def test_image_over_the_size_limit_is_refused(teacher):
    response = teacher.post_form("/images", file=(BytesIO(bytes(15 * MEBIBYTE + 1)), "photo.jpg"))
    assert read_error(response) == (413, "payload_too_large")


def test_image_uploads_are_rate_limited_per_member(teacher, student):
    def upload_file(client):
        return client.post_form("/images", file=(BytesIO(b""), "photo.jpg")).status_code

    for _ in range(120):
        upload_file(teacher)
    assert [upload_file(teacher), upload_file(student)] == [429, 422]
