"""Sends SMS through the HTTP gateway that the operator configures."""

import requests

from chalkline.config import Settings
from chalkline.messaging.senders import DeliveryError

REQUEST_TIMEOUT_SECONDS = 10


class HttpSmsSender:
    def __init__(self, gateway_url: str, settings: Settings) -> None:
        self.gateway_url = gateway_url
        self.settings = settings

    def send_sms(self, phone: str, text: str) -> None:
        settings = self.settings
        fields = {
            **settings.sms_extra_fields,
            settings.sms_recipient_field: phone,
            settings.sms_text_field: text,
        }
        headers = {
            name: value.get_secret_value() for name, value in settings.sms_gateway_headers.items()
        }
        is_json = settings.sms_gateway_format == "json"
        try:
            response = requests.post(
                self.gateway_url,
                json=fields if is_json else None,
                data=None if is_json else fields,
                headers=headers,
                timeout=REQUEST_TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The exception text is dropped because it holds the URL, which may hold an API key.
            raise DeliveryError(f"SMS gateway unreachable: error={type(error).__name__}") from None
        if not 200 <= response.status_code < 300:
            raise DeliveryError(f"SMS gateway refused the message: status={response.status_code}")
