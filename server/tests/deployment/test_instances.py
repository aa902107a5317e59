"""Two gunicorn instances with the production entry point, sharing the test database and Redis."""

import json
import queue
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from types import SimpleNamespace

import pytest
import requests
import socketio
import websocket
from sqlalchemy import select, text

from benchmarks.harness.deployment import build_environment, find_free_port, list_process_tree
from chalkline.attempts.models import Attempt
from chalkline.core.database import db
from chalkline.core.limits import MAX_SOCKET_MESSAGE_BYTES
from tests.support.app import app, list_blocked_connections, settings, wait_until
from tests.support.client import run_concurrently

TIMEOUT_SECONDS = 60


@pytest.fixture
def clock():
    """The instances run on the real clock, so these tests do too."""


def start_instance(log_path):
    address = f"127.0.0.1:{find_free_port()}"
    with log_path.open("w") as log:
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "-c", "python:chalkline.gunicorn_config"],
            env=build_environment(settings, address, worker_count=1),
            cwd=log_path.parent,
            stderr=log,
        )
    instance = SimpleNamespace(process=process, url=f"http://{address}", log_path=log_path)
    wait_until(lambda: is_ready(instance))
    return instance


def is_ready(instance):
    try:
        return requests.get(f"{instance.url}/ready", timeout=TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False


def stop_instance(instance):
    instance.process.send_signal(signal.SIGQUIT)
    instance.process.wait()


@pytest.fixture(scope="module")
def instances(migrated_database, tmp_path_factory):
    started = [start_instance(tmp_path_factory.mktemp("instance") / "log") for _ in range(2)]
    yield started
    for instance in started:
        stop_instance(instance)


def connect_socket(instance, student):
    client = socketio.Client(reconnection=False)
    client.connect(
        instance.url,
        auth={"token": student.token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    return client


@pytest.fixture
def student_socket(instances, student):
    client = connect_socket(instances[0], student)
    yield client
    client.disconnect()


def open_websocket(instance):
    url = instance.url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, timeout=15)
    connection.recv()
    return connection


def send_request(instance, client, method, path, **body):
    headers = {"Authorization": f"Bearer {client.token}"}
    return requests.request(
        method, instance.url + path, json=body, headers=headers, timeout=TIMEOUT_SECONDS
    )


def test_answer_saved_on_one_instance_is_graded_on_the_other(
    instances, student, attempt, student_socket
):
    student_socket.call("answer:save", attempt.build_answer(["A"], attemptId=attempt.id))
    send_request(instances[1], student, "POST", f"{attempt.path}/submit")
    assert attempt.get_result()["score"] == 4


def test_event_from_one_instance_reaches_a_socket_on_the_other(
    instances, teacher, attempt, student_socket
):
    payloads = queue.Queue()
    student_socket.on("attempt:readmitted", payloads.put)
    send_request(instances[1], teacher, "POST", f"{attempt.path}/readmit", extraMinutes=5)
    assert payloads.get(timeout=TIMEOUT_SECONDS) == {"attemptId": attempt.id}


def test_backlog_of_disconnections_does_not_block_a_save(instances, student, attempt):
    clients = [
        connect_socket(instances[0], student) for _ in range(2 * settings.database_pool_size)
    ]
    answers = [attempt.build_answer(["A"])]
    with app.app_context():
        db.session.execute(text("LOCK TABLE presences"))
        run_concurrently(*(client.disconnect for client in clients))
        wait_until(list_blocked_connections)
        response = send_request(
            instances[0], student, "PUT", f"{attempt.path}/answers", answers=answers
        )
    assert response.status_code == 200


def test_oversized_socket_message_closes_the_connection(student_socket):
    student_socket.emit("answer:save", "x" * (MAX_SOCKET_MESSAGE_BYTES + 1))
    assert wait_until(lambda: not student_socket.connected)


def test_oversized_socket_message_is_refused_before_it_ends(instances):
    with closing(open_websocket(instances[0])) as connection:
        fragment = "x" * (MAX_SOCKET_MESSAGE_BYTES + 1)
        connection.send_frame(
            websocket.ABNF.create_frame(fragment, websocket.ABNF.OPCODE_TEXT, fin=0)
        )
        assert connection.recv_frame().opcode == websocket.ABNF.OPCODE_CLOSE


def test_production_has_no_dev_route(instances):
    assert (
        requests.get(f"{instances[0].url}/dev/outbox", timeout=TIMEOUT_SECONDS).status_code == 404
    )


def test_request_is_logged_as_json_with_its_id(instances, student):
    request_id = send_request(instances[0], student, "GET", "/auth/session").headers["X-Request-Id"]
    [line] = [line for line in instances[0].log_path.read_text().splitlines() if request_id in line]
    assert json.loads(line)["route"] == "/auth/session"


def test_log_holds_no_token_or_code(instances, student):
    send_request(
        instances[0], student, "POST", "/auth/verify", contact="a@example.com", code="918273"
    )
    log = instances[0].log_path.read_text()
    assert not any(secret in log for secret in (student.token, "918273"))


def test_reload_closes_an_open_socket_without_an_error(tmp_path, request):
    instance = start_instance(tmp_path / "log")
    request.addfinalizer(lambda: stop_instance(instance))
    _, worker = list_process_tree(instance.process.pid)
    with closing(open_websocket(instance)):
        instance.process.send_signal(signal.SIGHUP)
        worker.wait(TIMEOUT_SECONDS)
    assert "Traceback" not in instance.log_path.read_text()


def test_shutdown_finishes_a_save_in_flight(student, attempt, tmp_path, request):
    instance = start_instance(tmp_path / "log")
    request.addfinalizer(lambda: stop_instance(instance))
    answers = [attempt.build_answer(["A"])]
    with ThreadPoolExecutor() as executor, app.app_context():
        db.session.execute(select(Attempt.id).with_for_update())
        save = executor.submit(
            send_request, instance, student, "PUT", f"{attempt.path}/answers", answers=answers
        )
        wait_until(list_blocked_connections)
        instance.process.terminate()
        wait_until(lambda: not is_ready(instance))
    assert save.result().json()["rejectedSequences"] == []
