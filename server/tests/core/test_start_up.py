import os
import subprocess
import sys

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from chalkline.core.database import Base, db
from tests.support.app import app
from tests.support.client import anonymous


def test_production_entry_point_requires_a_secret_key():
    process = subprocess.run(
        [sys.executable, "-c", "import chalkline.wsgi"],
        env={**os.environ, "SECRET_KEY": ""},
        capture_output=True,
        text=True,
    )
    assert process.returncode == 1
    assert "SECRET_KEY: Field required" in process.stderr


def test_migrations_match_the_models():
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_health_needs_no_token():
    assert anonymous.get("/health").status_code == 200
