"""Stores uploads and drafts. Rows are written in batches, each as one JSON parameter."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from itertools import islice
from pathlib import Path
from typing import Any, TypeVar
from uuid import UUID

from psycopg import Connection
from pydantic_core import from_json, to_json
from sqlalchemy import Text, cast, delete, select

from chalkline.config import get_settings
from chalkline.core.database import db
from chalkline.images.models import Image
from chalkline.images.service import get_image_path
from chalkline.question_imports.models import QuestionImport, StoredDraft
from chalkline.question_imports.schemas import DraftDocuments, QuestionDraft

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


@contextmanager
def open_pipeline() -> Iterator[Connection]:
    """Yield the session's connection in pipeline mode. The block must not query the session.

    `execute` then returns without waiting, so PostgreSQL writes one batch while Python builds the
    next. SQLAlchemy has no such mode.
    """
    connection: Any = db.session.connection().connection.driver_connection
    with connection.pipeline():
        yield connection


def get_upload_path(import_id: UUID) -> Path:
    return get_settings().media_directory / "question_imports" / import_id.hex


def add_question_id(document: str, question_id: UUID | None) -> str:
    if question_id is None:
        return document
    return to_json(from_json(document) | {"questionId": question_id}).decode()


def load_documents(
    question_import: QuestionImport, draft_ids: Sequence[int] | None = None
) -> DraftDocuments:
    statement = (
        select(StoredDraft.id, cast(StoredDraft.data, Text))
        .where(StoredDraft.import_id == question_import.id)
        .order_by(StoredDraft.id)
    )
    if draft_ids is not None:
        statement = statement.where(StoredDraft.id.in_(draft_ids))
    question_ids = question_import.question_ids
    rows = db.session.execute(statement).all()
    return [add_question_id(document, question_ids[draft_id]) for draft_id, document in rows]


def load_drafts(
    question_import: QuestionImport, draft_ids: Sequence[int] | None = None
) -> Iterator[QuestionDraft]:
    """The query runs now, and the drafts are parsed lazily, so a pipeline can consume them."""
    return map(QuestionDraft.model_validate_json, load_documents(question_import, draft_ids))


def save_drafts(import_id: UUID, drafts: Iterable[QuestionDraft]) -> None:
    with open_pipeline() as connection:
        for batch in split_batches(drafts):
            parameters = {
                "import_id": import_id,
                "ids": [draft.id for draft in batch],
                "documents": "\n".join(draft.model_dump_json() for draft in batch),
            }
            connection.execute(UPSERT_DRAFTS, parameters)


def insert_questions(connection: Connection, rows: Sequence[Mapping[str, Any]]) -> None:
    connection.execute(INSERT_QUESTIONS, {"rows": to_json(rows).decode()})


def delete_import(question_import: QuestionImport) -> None:
    """Delete the import, its drafts and its unused images, and commit."""
    paths = [get_upload_path(question_import.id), *map(get_image_path, question_import.image_ids)]
    db.session.execute(delete(Image).where(Image.id.in_(question_import.image_ids)))
    db.session.delete(question_import)
    db.session.commit()
    for path in paths:
        path.unlink(missing_ok=True)
