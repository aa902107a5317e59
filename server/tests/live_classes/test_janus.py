"""Failures of Janus, on a local HTTP stub. `npm run test:media` covers the real server."""

from threading import Thread
from uuid import uuid4

import pytest
from flask import Flask, request
from werkzeug.serving import make_server

from chalkline.core.errors import ApiError
from chalkline.live_classes.janus import JanusMediaServer
from chalkline.live_classes.media_server import TrackSource
from tests.support.app import settings
from tests.support.client import read_error


class JanusStub:
    def __init__(self):
        self.is_down = False
        self.commands = []
        self.replies_by_command = {}
        app = Flask(__name__)
        app.before_request(self.handle_request)
        self.http_server = make_server("127.0.0.1", 0, app)
        self.client = JanusMediaServer(f"http://127.0.0.1:{self.http_server.port}/janus", settings)

    def handle_request(self):
        if self.is_down:
            return "", 502
        message = request.json if request.is_json else {"janus": "poll"}
        self.commands.append(message["janus"])
        success = {"janus": "success", "transaction": message.get("transaction"), "data": {"id": 1}}
        return self.replies_by_command.get(message["janus"], success)


@pytest.fixture
def janus(media_server, override_services):
    stub = JanusStub()
    Thread(target=stub.http_server.serve_forever, args=[0.01]).start()
    override_services(media_server=stub.client)
    yield stub
    stub.http_server.shutdown()


def build_plugin_error(code):
    return {"janus": "event", "plugindata": {"data": {"error_code": code, "error": "Failed"}}}


def get_subscription_error(janus):
    with pytest.raises(ApiError) as error_info:
        janus.client.subscribe_to_feed(uuid4(), uuid4(), list(TrackSource))
    return error_info.value


def test_start_fails_clearly_while_janus_is_down(janus, teacher, scheduled_class):
    janus.is_down = True
    response = teacher.post(f"{scheduled_class.path}/start")
    assert read_error(response) == (503, "media_server_unavailable")
    assert scheduled_class.get_status() == "scheduled"


def test_start_can_be_retried_once_janus_is_back(janus, teacher, scheduled_class):
    janus.is_down = True
    teacher.post(f"{scheduled_class.path}/start")
    janus.is_down = False
    assert scheduled_class.start_class().get_status() == "live"


def test_exam_starts_while_janus_is_down(janus, student, exam):
    janus.is_down = True
    assert student.post("/attempts", examId=exam["id"]).json["status"] == "in_progress"


def test_existing_room_is_reused(janus, scheduled_class):
    janus.replies_by_command["message"] = build_plugin_error(427)
    assert scheduled_class.start_class().get_status() == "live"


def test_failed_subscription_destroys_its_session(janus):
    janus.replies_by_command["poll"] = build_plugin_error(428)
    assert get_subscription_error(janus).code == "feed_unavailable"
    assert janus.commands == ["create", "attach", "message", "poll", "destroy"]


def test_error_does_not_reveal_the_secret(janus):
    janus.replies_by_command["poll"] = ("", 500)
    assert janus.client.secret not in get_subscription_error(janus).message


def test_keepalive_reports_an_expired_session(janus):
    janus.replies_by_command["keepalive"] = {"janus": "error", "error": {"code": 458}}
    assert janus.client.send_keepalive("1/1") is False
