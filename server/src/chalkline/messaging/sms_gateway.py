"""Sends SMS through the HTTP gateway that the operator configures."""

from collections.abc import Sequence

import requests

from chalkline.config import Settings
from chalkline.messaging.senders import (
    DeliveryError,
    DeliveryOutcome,
    OutageError,
    SmsMessage,
    SmsSender,
)

REQUEST_TIMEOUT_SECONDS = 10


class HttpSmsSender(SmsSender):
    def __init__(self, gateway_url: str, settings: Settings) -> None:
        self.gateway_url = gateway_url
        self.settings = settings

    def send_batch(self, messages: Sequence[SmsMessage]) -> list[DeliveryOutcome]:
        outcomes: list[DeliveryOutcome] = []
        try:
            with requests.Session() as session:
                for message in messages:
                    outcomes.append(self.post_message(session, message))
        except requests.RequestException as error:
            # The exception text is dropped because it holds the URL, which may hold an API key.
            outage = OutageError(f"SMS gateway unreachable: error={type(error).__name__}")
            outcomes += [outage] * (len(messages) - len(outcomes))
        return outcomes

    def post_message(self, session: requests.Session, message: SmsMessage) -> DeliveryOutcome:
        settings = self.settings
        fields = {
            **settings.sms_extra_fields,
            settings.sms_recipient_field: message.phone,
            settings.sms_text_field: message.text,
        }
        headers = {
            name: value.get_secret_value() for name, value in settings.sms_gateway_headers.items()
        }
        is_json = settings.sms_gateway_format == "json"
        response = session.post(
            self.gateway_url,
            json=fields if is_json else None,
            data=None if is_json else fields,
            headers=headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
            allow_redirects=False,
        )
        if 200 <= response.status_code < 300:
            return None
        return DeliveryError(f"SMS gateway refused the message: status={response.status_code}")
