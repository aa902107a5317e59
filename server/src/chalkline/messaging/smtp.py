"""Sends email through Flask-Mail."""

import smtplib
import ssl
from collections.abc import Sequence
from contextlib import closing, suppress
from email.charset import QP, Charset
from email.mime.multipart import MIMEMultipart
from email.mime.nonmultipart import MIMENonMultipart
from email.policy import compat32
from email.utils import formatdate
from functools import lru_cache

from flask_mail import BadHeaderError, Connection, Mail, Message, sanitize_address

from chalkline.config import Settings
from chalkline.messaging.senders import (
    DeliveryError,
    DeliveryOutcome,
    EmailMessage,
    EmailSender,
    OutageError,
)

# Flask-Mail leaves UTF-8 bodies unencoded, which exceeds SMTP's line limit on long text.
BODY_CHARSET = Charset("utf-8")
BODY_CHARSET.body_encoding = QP

# Errors that concern one message and leave the connection usable.
MESSAGE_ERRORS = (
    smtplib.SMTPRecipientsRefused,
    smtplib.SMTPDataError,
    BadHeaderError,
    UnicodeError,
)


@lru_cache(maxsize=16)
def encode_shared_content(sender: str, subject: str, text: str, html: str) -> bytes:
    content = MIMEMultipart("alternative")
    content["From"] = sanitize_address(sender)
    content["Subject"] = subject
    for subtype, body in (("plain", text), ("html", html)):
        part = MIMENonMultipart("text", subtype)
        part.set_payload(body, BODY_CHARSET)
        content.attach(part)
    return content.as_bytes(policy=compat32.clone(linesep="\r\n"))


class SharedContentMessage(Message):
    """Encodes the same content once for all recipients; encoding is most of a send's CPU time."""

    def as_bytes(self) -> bytes:
        headers = (
            f"To: {sanitize_address(self.recipients[0])}\r\n"
            f"Date: {formatdate(self.date)}\r\n"
            f"Message-ID: {self.msgId}\r\n"
        )
        content = encode_shared_content(self.sender, self.subject, self.body, self.html)
        return headers.encode() + content


class VerifiedConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail omits."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(Mail().init_mail({}))  # type: ignore[arg-type]
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (settings.smtp_host, settings.smtp_port)
        timeout = settings.smtp_timeout_seconds
        host: smtplib.SMTP
        if settings.smtp_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
        if settings.smtp_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host

    def __exit__(self, *_exception: object) -> None:
        # A failed QUIT changes no outcome, and must not replace the error that ended the block.
        if self.host:
            with closing(self.host), suppress(OSError):
                self.host.quit()

    def send_email(self, message: EmailMessage) -> DeliveryOutcome:
        try:
            self.send(
                SharedContentMessage(
                    subject=message.subject,
                    recipients=[message.recipient],
                    body=message.text,
                    html=message.html,
                    sender=self.settings.email_from,
                )
            )
        except MESSAGE_ERRORS as error:
            return DeliveryError(f"SMTP message refused: error={error!r}")
        return None


class SmtpEmailSender(EmailSender):
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_batch(self, messages: Sequence[EmailMessage]) -> list[DeliveryOutcome]:
        outcomes: list[DeliveryOutcome] = []
        while remaining_messages := messages[len(outcomes) :]:
            previous_count = len(outcomes)
            try:
                with VerifiedConnection(self.settings) as connection:
                    for message in remaining_messages:
                        outcomes.append(connection.send_email(message))
            except OSError as error:
                # Servers limit the messages per connection, so one that made progress is reopened.
                if len(outcomes) == previous_count:
                    host = self.settings.smtp_host
                    outage = OutageError(f"SMTP failed: smtp_host={host}, error={error!r}")
                    outcomes += [outage] * len(remaining_messages)
        return outcomes
