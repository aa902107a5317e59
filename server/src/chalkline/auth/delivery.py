"""Delivers sign-in codes by email or SMS."""

import logging

from flask import copy_current_request_context

from chalkline.auth.codes import CODE_LIFETIME
from chalkline.core.contacts import is_email
from chalkline.core.realtime import socketio
from chalkline.messaging.email_layout import compose_email
from chalkline.messaging.senders import DeliveryError, get_email_sender, get_sms_sender

logger = logging.getLogger(__name__)


def send_code(contact: str, code: str) -> None:
    lifetime_minutes = CODE_LIFETIME.seconds // 60
    text = f"{code} is your Chalkline sign-in code. It works for {lifetime_minutes} minutes."
    try:
        if is_email(contact):
            paragraphs = [text, "If you didn't ask for it, you can ignore this email."]
            get_email_sender().send_email(
                compose_email(recipient=contact, subject="Your sign-in code", paragraphs=paragraphs)
            )
        elif sms_sender := get_sms_sender():
            sms_sender.send_sms(contact, text)
    except DeliveryError as error:
        logger.error("Sign-in code was not delivered: %s", error)


def send_code_in_background(contact: str, code: str) -> None:
    """Send from the web process, outside the request.

    The response time then does not reveal whether a message was sent, and the code is neither
    stored in Redis nor queued behind alerts.
    """
    socketio.start_background_task(copy_current_request_context(send_code), contact, code)
