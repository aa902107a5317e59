"""Sends the emails that notify_members queues."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, select

from chalkline.institutes.models import Institute
from chalkline.members.models import Member, MemberStatus
from chalkline.messaging.email_layout import compose_email
from chalkline.messaging.queues import MessageQueue
from chalkline.messaging.senders import DeliveryOutcome, EmailMessage, get_email_sender
from chalkline.notifications.models import NotificationEmail


class NotificationEmailQueue(MessageQueue[EmailMessage]):
    model = NotificationEmail

    def select_deliverable(self) -> Select[*tuple[Any, ...]]:
        return (
            select(Member.email, NotificationEmail.subject, NotificationEmail.body, Institute.name)
            .select_from(NotificationEmail)
            .join(Member)
            .join(Institute)
            .where(Member.status == MemberStatus.ACTIVE, Member.email.is_not(None))
        )

    def compose_message(
        self, recipient: str, subject: str, body: str, institute_name: str
    ) -> EmailMessage:
        return compose_email(
            recipient=recipient,
            subject=subject,
            paragraphs=[body, "Open the Chalkline app to see more."],
            sender_name=institute_name,
        )

    def send_batch(self, messages: Sequence[EmailMessage]) -> list[DeliveryOutcome]:
        return get_email_sender().send_batch(messages)
