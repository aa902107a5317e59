"""Interfaces of the outside services that deliver email and SMS."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from typing import cast

from flask import current_app


class DeliveryError(Exception):
    """The outside service refused the message or could not be reached."""


class OutageError(DeliveryError):
    """The failure is the service's, so any other message would fail too."""


# The outcome of one message. None means that the service accepted it.
DeliveryOutcome = DeliveryError | None


@dataclass(frozen=True)
class EmailMessage:
    recipient: str
    subject: str
    text: str
    html: str


@dataclass(frozen=True)
class SmsMessage:
    # An E.164 number.
    phone: str
    text: str


class EmailSender(ABC):
    @abstractmethod
    def send_batch(self, messages: Sequence[EmailMessage]) -> list[DeliveryOutcome]:
        """Deliver `messages` over one connection, and return their outcomes in order."""

    def send_email(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise DeliveryError."""
        if error := self.send_batch([message])[0]:
            raise error


class SmsSender(ABC):
    @abstractmethod
    def send_batch(self, messages: Sequence[SmsMessage]) -> list[DeliveryOutcome]:
        """Deliver `messages` over one connection, and return their outcomes in order."""

    def send_sms(self, phone: str, text: str) -> None:
        """Deliver `text` to the E.164 number `phone`, or raise DeliveryError."""
        if error := self.send_batch([SmsMessage(phone, text)])[0]:
            raise error


def get_email_sender() -> EmailSender:
    return cast(EmailSender, current_app.extensions["services"].email_sender)


def get_sms_sender() -> SmsSender | None:
    """Return None when no SMS gateway is configured."""
    return cast(SmsSender | None, current_app.extensions["services"].sms_sender)
