import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from types import SimpleNamespace
from urllib.parse import parse_qsl

import pytest
from pydantic import SecretStr

from chalkline.messaging import sms_gateway
from chalkline.messaging.senders import DeliveryError, OutageError, SmsMessage
from tests.support.app import settings
from tests.support.mail import LOOPBACK, create_tls_context, open_unresponsive_listener

PHONE = "+919000000001"


class GatewayHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.requests.append(
            SimpleNamespace(headers=self.headers, body=body, peer=self.client_address)
        )
        self.send_response(self.server.status)
        self.send_header("Location", "/moved")
        self.send_header("Content-Length", "0")
        self.end_headers()


@contextmanager
def run_gateway(tls_context=None):
    with ThreadingHTTPServer((LOOPBACK, 0), GatewayHandler) as server:
        server.requests, server.status = [], 200
        if tls_context:
            server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()


def create_sender(port, scheme="http", **overrides):
    url = f"{scheme}://{LOOPBACK}:{port}/send?key=api-key"
    return sms_gateway.HttpSmsSender(url, settings.model_copy(update=overrides))


@pytest.fixture
def gateway():
    with run_gateway() as server:
        yield server


def test_json_uses_the_configured_fields(gateway):
    create_sender(
        gateway.server_port,
        sms_recipient_field="mobile",
        sms_text_field="message",
        sms_extra_fields={"sender": "CHALK"},
    ).send_sms(PHONE, "Hello")
    expected = {"mobile": PHONE, "message": "Hello", "sender": "CHALK"}
    assert json.loads(gateway.requests[0].body) == expected


def test_form_encoding_keeps_the_text(gateway):
    create_sender(gateway.server_port, sms_gateway_format="form").send_sms(PHONE, "a&to=आशा")
    assert dict(parse_qsl(gateway.requests[0].body)) == {"to": PHONE, "text": "a&to=आशा"}


def test_configured_headers_are_sent(gateway):
    headers = {"Authorization": SecretStr("Bearer token")}
    create_sender(gateway.server_port, sms_gateway_headers=headers).send_sms(PHONE, "Hello")
    assert gateway.requests[0].headers["Authorization"] == "Bearer token"


def test_batch_uses_one_connection(gateway):
    outcomes = create_sender(gateway.server_port).send_batch([SmsMessage(PHONE, "Hello")] * 3)
    assert (outcomes, len({request.peer for request in gateway.requests})) == ([None] * 3, 1)


@pytest.mark.parametrize("status", [307, 400, 500])
def test_status_other_than_success_is_a_failure(gateway, status):
    gateway.status = status
    with pytest.raises(DeliveryError, match=f"status={status}"):
        create_sender(gateway.server_port).send_sms(PHONE, "Hello")


def test_timeout_is_reported_without_the_url(monkeypatch):
    monkeypatch.setattr(sms_gateway, "REQUEST_TIMEOUT_SECONDS", 0.1)
    with open_unresponsive_listener() as listener, pytest.raises(OutageError) as error:
        create_sender(listener.getsockname()[1]).send_sms(PHONE, "Hello")
    assert str(error.value) == "SMS gateway unreachable: error=ReadTimeout"


def test_untrusted_certificate_is_refused(tmp_path):
    with (
        run_gateway(create_tls_context(tmp_path / "server.pem")) as gateway,
        pytest.raises(OutageError, match="SSLError"),
    ):
        create_sender(gateway.server_port, "https").send_sms(PHONE, "Hello")
