"""Creates and resets the databases of development, tests and benchmarks."""

import shutil

import psycopg
import redis
from psycopg import sql

from chalkline.config import Settings


def connect_to_server(settings: Settings) -> psycopg.Connection:
    url = settings.sqlalchemy_url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=3
    )


def create_database_if_missing(settings: Settings) -> None:
    name = str(settings.sqlalchemy_url.database)
    with connect_to_server(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def disable_synchronous_commit(settings: Settings) -> None:
    """Let commits return before the disk flush. A PostgreSQL crash can then lose the last ones."""
    name = sql.Identifier(str(settings.sqlalchemy_url.database))
    with connect_to_server(settings) as connection:
        connection.execute(sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(name))


def delete_redis_keys(settings: Settings) -> None:
    with redis.Redis.from_url(settings.redis_url) as client:
        for pattern in (f"{settings.redis_prefix}*", f"LIMITS:*/{settings.redis_prefix}*"):
            for key in client.scan_iter(pattern, count=1000):
                client.delete(key)


def reset_storage(settings: Settings) -> None:
    """Replace the database with an empty one, and delete its media files and Redis keys."""
    name = sql.Identifier(str(settings.sqlalchemy_url.database))
    with connect_to_server(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    create_database_if_missing(settings)
    shutil.rmtree(settings.media_directory, ignore_errors=True)
    delete_redis_keys(settings)
