"""Interfaces of the outside services that deliver email and SMS."""

from dataclasses import dataclass
from typing import Protocol, cast

from flask import current_app


class DeliveryError(Exception):
    """The outside service refused the message or could not be reached."""


@dataclass(frozen=True)
class EmailMessage:
    recipient: str
    subject: str
    text: str
    html: str


class EmailSender(Protocol):
    def send_email(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise DeliveryError."""


class SmsSender(Protocol):
    def send_sms(self, phone: str, text: str) -> None:
        """Deliver `text` to the E.164 number `phone`, or raise DeliveryError."""


def get_email_sender() -> EmailSender:
    return cast(EmailSender, current_app.extensions["services"].email_sender)


def get_sms_sender() -> SmsSender | None:
    """Return None when no SMS gateway is configured."""
    return cast(SmsSender | None, current_app.extensions["services"].sms_sender)
