"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import click
import flask_migrate
import psycopg
import redis
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import ArgumentError

from chalkline.config import Settings
from chalkline.core.database import db
from chalkline.institutes.models import Institute
from dev.app import create_dev_app, create_dev_services
from dev.databases import create_database_if_missing, reset_storage
from dev.demo.seed import seed_demo_data
from dev.settings import load_dev_settings


def load_checked_settings() -> Settings:
    try:
        settings = load_dev_settings()
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=2, socket_timeout=2).ping()
        create_database_if_missing(settings)
    except (ArgumentError, ValidationError):
        raise SystemExit(
            "DATABASE_URL must be a postgresql:// URL, and REDIS_URL a redis:// URL."
        ) from None
    except redis.RedisError as error:
        raise SystemExit(f"Redis is unreachable; check REDIS_URL: {error}") from None
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"PostgreSQL is unusable; check DATABASE_URL: {cause}") from None
    return settings


@click.command()
@click.option("--reset", is_flag=True, help="Delete the existing data first.")
@click.option("--seed/--no-seed", default=True, help="Add the demo data to an empty database.")
def prepare_database(reset: bool, seed: bool) -> None:
    settings = load_checked_settings()
    if reset:
        reset_storage(settings)
    with create_dev_app(settings, create_dev_services(settings)).app_context():
        flask_migrate.upgrade()
        if seed and db.session.scalar(select(Institute.id).limit(1)) is None:
            click.echo("Adding the demo data...")
            seed_demo_data()


if __name__ == "__main__":
    prepare_database()
