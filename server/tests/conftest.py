from dataclasses import replace
from datetime import UTC, datetime

import flask_migrate
import pytest
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from chalkline.core.database import Base, db
from dev.databases import delete_redis_keys, reset_storage
from tests.support.app import app, run_in_app, services, settings
from tests.support.exams import AttemptClient, publish_exam
from tests.support.institutes import InstituteFixture

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database():
    reset_storage(settings)
    run_in_app(flask_migrate.upgrade)


@pytest.fixture(autouse=True)
def empty_database(migrated_database):
    deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    with app.app_context():
        db.session.execute(text("DO $$ BEGIN " + "; ".join(deletions) + "; END $$"))
        db.session.commit()
    delete_redis_keys(settings)


@pytest.fixture(autouse=True)
def clock():
    """Freezes time at 10:00 on 15 January 2030 in Asia/Kolkata. Advance it with clock.shift()."""
    with time_machine.travel(datetime(2030, 1, 15, 4, 30, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def override_services(monkeypatch):
    return lambda **changes: monkeypatch.setitem(
        app.extensions, "services", replace(services, **changes)
    )


@pytest.fixture
def institute():
    return InstituteFixture()


@pytest.fixture
def other_institute():
    return InstituteFixture("Southfield College")


@pytest.fixture
def manager(institute):
    return institute.manager


@pytest.fixture
def teacher(institute):
    return institute.teacher


@pytest.fixture
def student(institute):
    return institute.create_student()


@pytest.fixture
def exam(institute):
    return publish_exam(institute)


@pytest.fixture
def attempt(student, exam):
    return AttemptClient(student, exam)
