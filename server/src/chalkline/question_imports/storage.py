"""Stores uploads and drafts. Rows are written in bulk, as one JSON parameter."""

from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Text, cast, delete, select, text

from chalkline.config import get_settings
from chalkline.core.database import db
from chalkline.images.models import Image
from chalkline.images.service import get_image_path
from chalkline.question_imports.models import QuestionImport, StoredDraft
from chalkline.question_imports.schemas import QuestionDraft

DRAFTS_ADAPTER = TypeAdapter(list[QuestionDraft])
# `documents` is JSON Lines, which PostgreSQL parses once. It would parse a JSON array three times.
UPSERT_DRAFTS = text(
    r"""
    INSERT INTO question_drafts (import_id, id, data)
    SELECT :import_id, id, CAST(document AS json)
    FROM unnest(CAST(:ids AS integer[]), string_to_array(:documents, E'\n')) AS draft (id, document)
    ON CONFLICT (import_id, id) DO UPDATE SET data = excluded.data
    """
)
INSERT_QUESTIONS = text(
    "INSERT INTO questions "
    "SELECT * FROM jsonb_populate_recordset(CAST(NULL AS questions), CAST(:rows AS jsonb))"
)


def get_upload_path(import_id: UUID) -> Path:
    return get_settings().media_directory / "question_imports" / import_id.hex


def load_drafts(import_id: UUID, draft_ids: Sequence[int] | None = None) -> list[QuestionDraft]:
    statement = select(cast(StoredDraft.data, Text)).where(StoredDraft.import_id == import_id)
    if draft_ids is not None:
        statement = statement.where(StoredDraft.id.in_(draft_ids))
    documents = db.session.scalars(statement.order_by(StoredDraft.id))
    return DRAFTS_ADAPTER.validate_json(f"[{','.join(documents)}]")


def save_drafts(import_id: UUID, drafts: Sequence[QuestionDraft]) -> None:
    ids = [draft.id for draft in drafts]
    documents = "\n".join(draft.model_dump_json() for draft in drafts)
    db.session.execute(UPSERT_DRAFTS, {"import_id": import_id, "ids": ids, "documents": documents})


def insert_questions(rows: Sequence[Mapping[str, Any]]) -> None:
    db.session.execute(INSERT_QUESTIONS, {"rows": to_json(rows).decode()})


def delete_import(question_import: QuestionImport) -> None:
    """Delete the import, its drafts and its unused images, and commit."""
    paths = [get_upload_path(question_import.id), *map(get_image_path, question_import.image_ids)]
    db.session.execute(delete(Image).where(Image.id.in_(question_import.image_ids)))
    db.session.delete(question_import)
    db.session.commit()
    for path in paths:
        path.unlink(missing_ok=True)
