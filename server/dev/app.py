"""Builds the application with fake outside services and the dev-only routes."""

import os

from flask_cors import CORS
from flask_openapi import OpenAPI

from chalkline.app import Services, create_app
from chalkline.config import Settings
from chalkline.core.realtime import RedisSocketManager
from chalkline.live_classes.janus import JanusMediaServer
from dev import card_processor, institutes, outbox
from dev.media_server import FakeMediaServer


def list_dev_origins() -> list[str]:
    """The origins of the browser preview, and the Origin headers that emulators send."""
    hosts = {"localhost", "127.0.0.1", "10.0.2.2", os.environ.get("API_HOST", "localhost")}
    ports = {os.environ.get("METRO_PORT", "8081"), os.environ.get("API_PORT", "8000")}
    return [f"http://{host}:{port}" for host in hosts for port in ports]


def create_dev_services(settings: Settings) -> Services:
    message_outbox = outbox.Outbox(settings)
    janus_url = settings.janus_url
    return Services(
        socket_manager=RedisSocketManager(settings),
        email_sender=outbox.FakeEmailSender(message_outbox),
        sms_sender=outbox.FakeSmsSender(message_outbox),
        payment_gateway=card_processor.FakePaymentGateway(),
        media_server=JanusMediaServer(janus_url, settings) if janus_url else FakeMediaServer(),
    )


def create_dev_app(settings: Settings, services: Services) -> OpenAPI:
    app = create_app(settings, services, socket_origins=list_dev_origins())
    app.extensions["outbox"] = outbox.Outbox(settings)
    # register_blueprint, unlike register_api, keeps a route out of the OpenAPI document.
    for router in (card_processor.router, institutes.router, outbox.router):
        app.register_blueprint(router.blueprint)
    CORS(app, origins=list_dev_origins(), expose_headers="*", max_age=3600)
    return app
