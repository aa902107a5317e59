"""The application under test, on a database of its own for each pytest worker."""

import os
import time
from dataclasses import replace
from datetime import UTC, datetime

from socketio import Manager
from sqlalchemy import text

from chalkline.core.database import Base, db
from dev.app import create_dev_app, create_dev_services
from dev.databases import delete_redis_keys
from dev.settings import load_dev_settings

# 10:00 in Asia/Kolkata.
START_TIME = datetime(2030, 1, 15, 4, 30, tzinfo=UTC)

settings = load_dev_settings(f"_test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
# Flask-SocketIO's test client needs the in-process manager.
services = replace(create_dev_services(settings), socket_manager=Manager())
app = create_dev_app(settings, services)
outbox = app.extensions["outbox"]


def run_in_app(function, *args, **kwargs):
    """Call `function` as a Celery worker would: in an application context of its own."""
    with app.app_context():
        return function(*args, **kwargs)


def fetch_rows(statement):
    with app.app_context():
        return db.session.execute(statement).all()


def list_blocked_connections():
    """Return the database connections that are waiting for a lock."""
    return fetch_rows(
        text(
            "SELECT pid FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
    )


def delete_all_data():
    deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    with app.app_context():
        db.session.execute(text("DO $$ BEGIN " + "; ".join(deletions) + "; END $$"))
        db.session.commit()
    delete_redis_keys(settings)


def wait_until(get_value, timeout_seconds=60):
    """Return the first truthy result of `get_value`."""
    for _ in range(timeout_seconds * 200):
        if value := get_value():
            return value
        time.sleep(0.005)
    raise TimeoutError(f"Condition not met: timeout_seconds={timeout_seconds}")
