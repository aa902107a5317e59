"""The single source of server time. Queries take it as a parameter instead of using now()."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
