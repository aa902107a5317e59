import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from chalkline.messaging.email_layout import compose_email
from chalkline.messaging.senders import DeliveryError, OutageError
from tests.support.app import run_in_app
from tests.support.mail import (
    create_smtp_sender,
    create_tls_context,
    open_unresponsive_listener,
    read_body,
    run_smtp_server,
)

TLS_MODES = [("starttls", "tls_context"), ("tls", "ssl_context")]


def build_email(recipient="asha@example.com", subject="Hello", text="First paragraph"):
    return compose_email(recipient=recipient, subject=subject, paragraphs=[text])


def send_email(port, message=None, **settings):
    run_in_app(create_smtp_sender(port, **settings).send_email, message or build_email())


def send_batch(mailbox, message_count):
    messages = [build_email(f"{index}@example.com") for index in range(message_count)]
    return run_in_app(create_smtp_sender(mailbox.port).send_batch, messages)


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_has_both_parts(mailbox, subtype):
    send_email(mailbox.port)
    assert "First paragraph" in read_body(mailbox.messages[0], subtype)


def test_long_non_ascii_subject_arrives_intact(mailbox):
    subject = " ".join(["भौतिकी परीक्षा"] * 12)
    send_email(mailbox.port, build_email(subject=subject))
    assert mailbox.messages[0]["Subject"] == subject


def test_paragraph_beyond_the_smtp_line_limit_arrives_intact(mailbox):
    text = "उत्तर " * 1500
    send_email(mailbox.port, build_email(text=text))
    assert text in read_body(mailbox.messages[0], "plain")


def test_encoded_word_in_a_subject_is_not_decoded(mailbox):
    send_email(mailbox.port, build_email(subject="=?utf-8?q?a=0Ab?="))
    assert "a=0Ab" in mailbox.messages[0]["Subject"]


def test_batch_uses_one_connection(mailbox):
    send_batch(mailbox, 3)
    assert (len(mailbox.messages), len(set(mailbox.peers))) == (3, 1)


def test_each_recipient_gets_a_distinct_message_id(mailbox):
    send_batch(mailbox, 3)
    assert len({message["Message-ID"] for message in mailbox.messages}) == 3


def test_refused_recipient_fails_only_that_message(mailbox):
    mailbox.refused_recipients.add("1@example.com")
    first, second, third = send_batch(mailbox, 3)
    assert (first, type(second), third) == (None, DeliveryError, None)


def test_batch_reconnects_at_the_limit_per_connection(mailbox):
    mailbox.max_messages_per_connection = 2
    send_batch(mailbox, 5)
    assert mailbox.recipients == [f"{index}@example.com" for index in range(5)]


def test_unresponsive_server_times_out():
    with open_unresponsive_listener() as listener, pytest.raises(OutageError, match="timed out"):
        send_email(listener.getsockname()[1], smtp_timeout_seconds=0.1)


@pytest.mark.parametrize(("security", "option"), TLS_MODES)
def test_untrusted_certificate_is_refused(tmp_path, security, option):
    with (
        run_smtp_server(**{option: create_tls_context(tmp_path / "server.pem")}) as mailbox,
        pytest.raises(OutageError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        send_email(mailbox.port, smtp_security=security)


@pytest.mark.parametrize(("security", "option"), TLS_MODES)
def test_trusted_certificate_is_accepted(tmp_path, monkeypatch, security, option):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "server.pem"))
    with run_smtp_server(**{option: create_tls_context(tmp_path / "server.pem")}) as mailbox:
        send_email(mailbox.port, smtp_security=security)
    assert mailbox.recipients == ["asha@example.com"]


def test_starttls_does_not_fall_back_to_plain_text(mailbox):
    with pytest.raises(OutageError, match="STARTTLS"):
        send_email(mailbox.port, smtp_security="starttls")


def test_credentials_are_sent():
    logins = []

    def record_login(_server, _session, _envelope, _mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    with run_smtp_server(authenticator=record_login, auth_require_tls=False) as mailbox:
        send_email(mailbox.port, smtp_username="office", smtp_password=SecretStr("secret"))
    assert logins == [(b"office", b"secret")]
