"""The development entry point of gunicorn, Celery and the Flask CLI."""

import logging

from dev.app import create_dev_app, create_dev_services
from dev.settings import load_dev_settings

logging.basicConfig(level=logging.WARNING)
settings = load_dev_settings()
app = create_dev_app(settings, create_dev_services(settings))
celery = app.extensions["celery"]
