"""The declarative base, the request-scoped session and transaction helpers."""

import enum
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID, uuid4

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from psycopg import Error as PsycopgError
from sqlalchemy import (
    DateTime,
    Enum,
    Executable,
    ForeignKey,
    MetaData,
    RowMapping,
    Text,
    event,
    select,
    text,
)
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column, registry

from chalkline.config import Settings
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.errors import ApiError, ConflictError, NotFoundError

AUTOCOMMIT_BIND = "autocommit"
# JIT compilation takes longer than any query here runs. With less work_mem, reports sort on disk.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off -c work_mem=32MB"
FOREIGN_KEY_VIOLATION = "23503"
COMMIT_CALLBACKS_KEY = "commit_callbacks"
ADVISORY_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))")


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(
                enum.StrEnum, values_callable=lambda members: [member.value for member in members]
            ),
        },
    )


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class InstituteRecord(Record):
    __abstract__ = True

    institute_id: Mapped[UUID] = mapped_column(ForeignKey("institutes.id"), sort_order=-1)


RecordT = TypeVar("RecordT", bound=InstituteRecord)

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def configure_database(app: Flask, settings: Settings) -> None:
    engine_options = {
        "url": settings.sqlalchemy_url,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        # Below the app's request timeout, so that no work is done for a request that timed out.
        "pool_timeout": 10,
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": CONNECTION_OPTIONS},
    }
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = engine_options
    app.config["SQLALCHEMY_BINDS"] = {
        AUTOCOMMIT_BIND: {
            **engine_options,
            "isolation_level": "AUTOCOMMIT",
            "skip_autocommit_rollback": True,
        }
    }
    db.init_app(app)


def execute_autocommit(
    statement: Executable, parameters: Mapping[str, Any] | None = None
) -> Sequence[RowMapping]:
    """Run `statement` as its own transaction: one round trip, and no connection held after it."""
    with db.engines[AUTOCOMMIT_BIND].connect() as connection:
        return connection.execute(statement, parameters).mappings().all()


def acquire_advisory_lock(key: str) -> None:
    """Block other transactions that use the same `key` until this one ends."""
    db.session.execute(ADVISORY_LOCK, {"key": key})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits. It must not use the session."""
    db.session.info.setdefault(COMMIT_CALLBACKS_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    for callback in session.info.pop(COMMIT_CALLBACKS_KEY, []):
        callback()


@event.listens_for(db.session, "after_rollback")
def discard_commit_callbacks(session: Session) -> None:
    session.info.pop(COMMIT_CALLBACKS_KEY, None)


def load_record(
    model: type[RecordT], actor: Actor, record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Load a record of the actor's institute. Another institute's id raises NotFoundError."""
    statement = select(model).where(model.id == record_id, model.institute_id == actor.institute_id)
    if for_update:
        statement = statement.with_for_update(of=model, key_share=True)
    record = db.session.scalar(statement.execution_options(populate_existing=for_update))
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def apply_changes(record: Base, changes: Mapping[str, Any]) -> None:
    for attribute, value in changes.items():
        setattr(record, attribute, value)


@contextmanager
def translate_violations(errors_by_constraint: Mapping[str, ApiError]) -> Iterator[None]:
    """Raise the ApiError listed for a violated constraint instead of IntegrityError."""
    try:
        yield
    except IntegrityError as error:
        db.session.rollback()
        if isinstance(error.orig, PsycopgError):
            api_error = errors_by_constraint.get(error.orig.diag.constraint_name or "")
            if api_error:
                raise api_error from error
        raise


def delete_unused_record(record: Record) -> None:
    """Delete `record` and commit. A foreign key to it gives the code `in_use_by_<table>`."""
    description = f"{type(record).__name__} is still referenced: id={record.id}"
    try:
        db.session.delete(record)
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        if isinstance(error.orig, PsycopgError) and error.orig.sqlstate == FOREIGN_KEY_VIOLATION:
            raise ConflictError(f"in_use_by_{error.orig.diag.table_name}", description) from error
        raise
