"""SMTP servers on loopback, and the certificate that their TLS uses."""

import socket
import ssl
import subprocess
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from benchmarks.harness.deployment import find_free_port
from chalkline.messaging.smtp import SmtpEmailSender
from tests.support.app import settings

LOOPBACK = "127.0.0.1"


def create_smtp_sender(port, **overrides):
    defaults = {"smtp_host": LOOPBACK, "smtp_port": port, "smtp_security": "none"}
    return SmtpEmailSender(settings.model_copy(update=defaults | overrides))


class Mailbox:
    """An aiosmtpd handler that keeps what it receives."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.peers = []
        self.refused_recipients = set()
        self.max_messages_per_connection = 1000

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        if self.peers.count(session.peer) >= self.max_messages_per_connection:
            return "421 Too many messages"
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refused_recipients:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.peers.append(session.peer)
        return "250 OK"

    @property
    def recipients(self):
        return [message["To"] for message in self.messages]


@contextmanager
def run_smtp_server(**options):
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname=LOOPBACK, port=mailbox.port, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


def open_unresponsive_listener():
    """Return a socket that accepts connections and never replies."""
    return socket.create_server((LOOPBACK, 0))


def create_tls_context(certificate_path):
    """Write a self-signed certificate for LOOPBACK, and return a server context that uses it."""
    key_path = certificate_path.with_suffix(".key")
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes "
        f"-subj /CN=test -addext subjectAltName=IP:{LOOPBACK}"
    )
    subprocess.run(
        [*command.split(), "-keyout", key_path, "-out", certificate_path],
        check=True,
        capture_output=True,
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context


def read_body(message, subtype):
    return message.get_body([subtype]).get_content()
