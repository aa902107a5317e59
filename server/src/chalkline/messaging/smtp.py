"""Sends email through Flask-Mail."""

import smtplib
import ssl

from flask_mail import Connection, Mail, Message

from chalkline.config import Settings
from chalkline.messaging.senders import DeliveryError, EmailMessage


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


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_email(self, message: EmailMessage) -> None:
        try:
            with VerifiedConnection(self.settings) as connection:
                connection.send(
                    Message(
                        subject=message.subject,
                        recipients=[message.recipient],
                        body=message.text,
                        html=message.html,
                        sender=self.settings.email_from,
                    )
                )
        except OSError as error:
            raise DeliveryError(
                f"SMTP delivery failed: smtp_host={self.settings.smtp_host}, error={error!r}"
            ) from error
