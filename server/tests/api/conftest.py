"""The tests of this directory walk the whole API, and share one copy of the demo data."""

import pytest
import time_machine

from tests.api.demo_records import seed_demo_records
from tests.support.app import START_TIME, delete_all_data


@pytest.fixture(scope="module")
def demo(migrated_database):
    delete_all_data()
    with time_machine.travel(START_TIME, tick=False):
        return seed_demo_records()


@pytest.fixture
def empty_database(demo):
    """Overrides the fixture that deletes all data before each test."""
