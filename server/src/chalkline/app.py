"""The application factory."""

from collections.abc import Sequence
from dataclasses import dataclass
from importlib import import_module
from importlib.metadata import version
from importlib.resources import files

from flask import Response
from flask_mail import Mail
from flask_migrate import Migrate
from flask_openapi import OpenAPI
from gevent.monkey import is_module_patched
from socketio import Manager
from werkzeug.middleware.proxy_fix import ProxyFix

from chalkline.auth.guard import authorize_request
from chalkline.auth.sockets import configure_sockets
from chalkline.config import Settings
from chalkline.core.database import configure_database, db
from chalkline.core.error_responses import create_error_response
from chalkline.core.limits import MAX_SOCKET_MESSAGE_BYTES, configure_limits
from chalkline.core.realtime import socketio
from chalkline.core.request_logging import configure_request_logging
from chalkline.core.tasks import configure_celery
from chalkline.core.websocket_limit import limit_websocket_messages
from chalkline.invoices.gateway import PaymentGateway
from chalkline.live_classes.media_server import MediaServer
from chalkline.members.commands import create_institute
from chalkline.messaging.senders import EmailSender, SmsSender
from chalkline.openapi import write_openapi

# Modules that define a `router`.
ROUTE_MODULES = (
    "alerts.routes",
    "analysis.routes",
    "attempts.routes",
    "auth.routes",
    "classrooms.routes",
    "content.routes",
    "core.health",
    "doubts.routes",
    "exams.routes",
    "images.routes",
    "institutes.routes",
    "invoices.routes",
    "live_classes.room_routes",
    "live_classes.routes",
    "member_imports.routes",
    "members.routes",
    "notifications.routes",
    "planner.routes",
    "proctoring.routes",
    "question_imports.routes",
    "questions.routes",
    "reports.routes",
    "results.routes",
)

# Modules that register socket events, signal receivers or Celery tasks when imported.
HANDLER_MODULES = (
    "alerts.receivers",
    "alerts.tasks",
    "attempts.events",
    "attempts.tasks",
    "auth.tasks",
    "content.tasks",
    "doubts.tasks",
    "live_classes.events",
    "live_classes.tasks",
    "proctoring.events",
    "proctoring.presence",
    "proctoring.tasks",
    "question_imports.tasks",
    "results.tasks",
)


@dataclass(frozen=True)
class Services:
    """The outside services. Each entry point passes its own implementations."""

    socket_manager: Manager
    email_sender: EmailSender
    sms_sender: SmsSender | None = None
    payment_gateway: PaymentGateway | None = None
    media_server: MediaServer | None = None


def add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Cache-Control"] = "private, no-store"
    return response


def create_app(
    settings: Settings, services: Services, *, socket_origins: Sequence[str] | None = None
) -> OpenAPI:
    """Create the application. `socket_origins` defaults to the server's own origin."""
    app = OpenAPI(
        "chalkline",
        info={"title": "Chalkline API", "version": version("chalkline")},
        security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
        validation_error_callback=create_error_response,
        doc_ui=False,
        static_folder=None,
    )
    app.extensions.update(settings=settings, services=services)

    configure_request_logging(app)
    configure_limits(app, settings)
    configure_database(app, settings)
    configure_celery(app, settings)
    Migrate(app, db, directory=str(files("migrations")))
    Mail(app)
    app.before_request(authorize_request)
    app.after_request(add_security_headers)
    app.register_error_handler(Exception, create_error_response)
    app.cli.add_command(create_institute)
    app.cli.add_command(write_openapi)

    for module_name in ROUTE_MODULES:
        app.register_api(import_module(f"chalkline.{module_name}").router.blueprint)
    for module_name in HANDLER_MODULES:
        import_module(f"chalkline.{module_name}")

    socketio.init_app(
        app,
        client_manager=services.socket_manager,
        # gunicorn's worker patches the standard library; Celery and the CLI do not.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        # Long polling would need sticky sessions between workers.
        transports=["websocket"],
        # One connection's events run one at a time and in order, which also bounds its rate.
        async_handlers=False,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        cors_allowed_origins=socket_origins,
    )
    limit_websocket_messages()
    configure_sockets(app)
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
