"""Stores uploads and drafts. Rows are written in batches, each as one JSON parameter."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import islice
from pathlib import Path
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Text, cast, delete, select

from chalkline.config import get_settings
from chalkline.core.database import db
from chalkline.images.models import Image
from chalkline.images.service import get_image_path
from chalkline.question_imports.models import QuestionImport, StoredDraft
from chalkline.question_imports.schemas import QuestionDraft

BATCH_SIZE = 100
# `documents` is JSON Lines, which PostgreSQL parses once. It would parse a JSON array three times.
UPSERT_DRAFTS = r"""
    INSERT INTO question_drafts (import_id, id, data)
    SELECT %(import_id)s, id, CAST(document AS json)
    FROM unnest(CAST(%(ids)s AS integer[]), string_to_array(%(documents)s, E'\n'))
        AS draft (id, document)
    ON CONFLICT (import_id, id) DO UPDATE SET data = excluded.data
"""
INSERT_QUESTIONS = """
    INSERT INTO questions
    SELECT * FROM jsonb_populate_recordset(CAST(NULL AS questions), CAST(%(rows)s AS jsonb))
"""

ItemT = TypeVar("ItemT")


def split_batches(items: Iterable[ItemT]) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch


def execute_pipelined(statement: str, parameter_sets: Iterable[Mapping[str, Any]]) -> None:
    """Run `statement` in the session's transaction, once for each of `parameter_sets`.

    Unlike SQLAlchemy, psycopg consumes them lazily, so PostgreSQL executes one set while Python
    builds the next.
    """
    connection: Any = db.session.connection().connection.driver_connection
    with connection.cursor() as cursor:
        cursor.executemany(statement, parameter_sets)


def get_upload_path(import_id: UUID) -> Path:
    return get_settings().media_directory / "question_imports" / import_id.hex


def load_documents(import_id: UUID, draft_ids: Sequence[int] | None = None) -> Sequence[str]:
    """Return the JSON text of each draft."""
    statement = select(cast(StoredDraft.data, Text)).where(StoredDraft.import_id == import_id)
    if draft_ids is not None:
        statement = statement.where(StoredDraft.id.in_(draft_ids))
    return db.session.scalars(statement.order_by(StoredDraft.id)).all()


def load_drafts(import_id: UUID, draft_ids: Sequence[int] | None = None) -> list[QuestionDraft]:
    return list(map(QuestionDraft.model_validate_json, load_documents(import_id, draft_ids)))


def save_drafts(import_id: UUID, drafts: Sequence[QuestionDraft]) -> None:
    parameter_sets = (
        {
            "import_id": import_id,
            "ids": [draft.id for draft in batch],
            "documents": "\n".join(draft.model_dump_json() for draft in batch),
        }
        for batch in split_batches(drafts)
    )
    execute_pipelined(UPSERT_DRAFTS, parameter_sets)


def insert_questions(rows: Iterable[Mapping[str, Any]]) -> None:
    parameter_sets = ({"rows": to_json(batch).decode()} for batch in split_batches(rows))
    execute_pipelined(INSERT_QUESTIONS, parameter_sets)


def delete_import(question_import: QuestionImport) -> None:
    """Delete the import, its drafts and its unused images, and commit."""
    paths = [get_upload_path(question_import.id), *map(get_image_path, question_import.image_ids)]
    db.session.execute(delete(Image).where(Image.id.in_(question_import.image_ids)))
    db.session.delete(question_import)
    db.session.commit()
    for path in paths:
        path.unlink(missing_ok=True)
