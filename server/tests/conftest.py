from dataclasses import replace

import flask_migrate
import pytest
import time_machine
from hypothesis import settings as hypothesis_settings

from chalkline.core.garbage_collection import configure_garbage_collector
from dev.databases import disable_synchronous_commit, reset_storage
from tests.support.app import START_TIME, app, delete_all_data, run_in_app, services, settings
from tests.support.exams import AttemptClient, publish_exam
from tests.support.institutes import InstituteFixture

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_collection_finish():
    configure_garbage_collector()


@pytest.fixture(scope="session")
def migrated_database():
    reset_storage(settings)
    disable_synchronous_commit(settings)
    run_in_app(flask_migrate.upgrade)


@pytest.fixture(autouse=True)
def empty_database(migrated_database):
    delete_all_data()


@pytest.fixture(autouse=True)
def clock():
    """Freezes time at START_TIME. Advance it with clock.shift()."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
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
