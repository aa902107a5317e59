"""Fake email and SMS senders that write to an outbox, and the route that lists it."""

from collections.abc import Sequence
from typing import Literal, cast

import redis
from flask import current_app
from pydantic import RootModel

from chalkline.config import Settings
from chalkline.core.access import PUBLIC
from chalkline.core.routing import Router
from chalkline.core.schemas import RequestModel, ResponseModel
from chalkline.messaging.senders import (
    DeliveryOutcome,
    EmailMessage,
    EmailSender,
    SmsMessage,
    SmsSender,
)

MAX_MESSAGE_COUNT = 100
RETENTION_SECONDS = 24 * 60 * 60


class OutboxMessage(ResponseModel):
    channel: Literal["email", "sms"]
    recipient: str
    subject: str = ""
    body: str


class OutboxMessages(RootModel[list[OutboxMessage]]):
    pass


class OutboxQuery(RequestModel):
    recipient: str = ""


class Outbox:
    """Kept in Redis, because both the API and the Celery worker send messages."""

    def __init__(self, settings: Settings) -> None:
        self.client = redis.Redis.from_url(settings.redis_url, socket_timeout=2)
        self.key_prefix = f"{settings.redis_prefix}outbox:"

    def add_message(self, message: OutboxMessage) -> None:
        with self.client.pipeline() as pipeline:
            for key in (self.key_prefix, self.key_prefix + message.recipient):
                pipeline.lpush(key, message.model_dump_json())
                pipeline.ltrim(key, 0, MAX_MESSAGE_COUNT - 1)
                pipeline.expire(key, RETENTION_SECONDS)
            pipeline.execute()

    def list_messages(self, recipient: str = "") -> list[OutboxMessage]:
        """Return the messages to `recipient`, or to anyone if it is empty, newest first."""
        items = cast(list[bytes], self.client.lrange(self.key_prefix + recipient, 0, -1))
        return [OutboxMessage.model_validate_json(item) for item in items]


class FakeEmailSender(EmailSender):
    def __init__(self, outbox: Outbox) -> None:
        self.outbox = outbox

    def send_batch(self, messages: Sequence[EmailMessage]) -> list[DeliveryOutcome]:
        for message in messages:
            self.outbox.add_message(
                OutboxMessage(
                    channel="email",
                    recipient=message.recipient,
                    subject=message.subject,
                    body=message.text,
                )
            )
        return [None] * len(messages)


class FakeSmsSender(SmsSender):
    def __init__(self, outbox: Outbox) -> None:
        self.outbox = outbox

    def send_batch(self, messages: Sequence[SmsMessage]) -> list[DeliveryOutcome]:
        for message in messages:
            self.outbox.add_message(
                OutboxMessage(channel="sms", recipient=message.phone, body=message.text)
            )
        return [None] * len(messages)


router = Router("dev_outbox")


@router.get("/dev/outbox", roles=PUBLIC)
def list_outbox_messages(query: OutboxQuery) -> OutboxMessages:
    return OutboxMessages(current_app.extensions["outbox"].list_messages(query.recipient))
