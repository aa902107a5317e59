"""The production entry point of gunicorn, Celery and the Flask CLI."""

from pydantic import ValidationError

from chalkline.app import Services, create_app
from chalkline.config import Settings
from chalkline.core.realtime import RedisSocketManager
from chalkline.core.request_logging import configure_json_logging
from chalkline.live_classes.janus import JanusMediaServer
from chalkline.messaging.sms_gateway import HttpSmsSender
from chalkline.messaging.smtp import SmtpEmailSender


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def create_services(settings: Settings) -> Services:
    sms_url = settings.sms_gateway_url
    create_gateway = settings.payment_gateway_factory
    return Services(
        socket_manager=RedisSocketManager(settings),
        email_sender=SmtpEmailSender(settings),
        sms_sender=HttpSmsSender(sms_url, settings) if sms_url else None,
        payment_gateway=create_gateway() if create_gateway else None,
        media_server=JanusMediaServer(settings.janus_url, settings) if settings.janus_url else None,
    )


configure_json_logging()
settings = load_settings()
app = create_app(settings, create_services(settings))
celery = app.extensions["celery"]
