"""Default settings for development, tests and benchmarks."""

import os
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from chalkline.config import Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
DEV_SECRET = "development-only-key-that-is-not-secret"


def load_dev_settings(database_suffix: str = "", **overrides: Any) -> Settings:
    """DATABASE_SUFFIX and `database_suffix` select a sibling of the DATABASE_URL database."""
    url = make_url(os.environ.get("DATABASE_URL") or "postgresql:///chalkline")
    database_name = f"{url.database}{os.environ.get('DATABASE_SUFFIX', '')}{database_suffix}"
    defaults: dict[str, Any] = {
        "secret_key": DEV_SECRET,
        "janus_api_secret": os.environ.get("JANUS_API_SECRET") or DEV_SECRET,
        "database_url": url.set(database=database_name).render_as_string(hide_password=False),
        "redis_url": os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0",
        "media_directory": DATA_DIRECTORY / database_name,
    }
    return Settings(**defaults | overrides)
