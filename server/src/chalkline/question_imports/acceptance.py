"""Adds the selected drafts of an import to the question bank, in one transaction."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import InvalidInputError
from chalkline.images.service import parse_image_id
from chalkline.institutes.models import Subject
from chalkline.question_imports import storage
from chalkline.question_imports.drafts import build_content, get_fingerprint
from chalkline.question_imports.schemas import AcceptedDrafts, QuestionDraft
from chalkline.question_imports.service import load_import
from chalkline.questions.models import QuestionSource


def lock_subjects(institute_id: UUID) -> set[UUID]:
    """Keep the institute's subjects from being deleted until the commit, and return their ids."""
    statement = select(Subject.id).where(Subject.institute_id == institute_id)
    return set(db.session.scalars(statement.with_for_update(read=True, key_share=True)))


def validate_subjects(drafts: Sequence[QuestionDraft], existing_ids: set[UUID]) -> None:
    if deleted_ids := {draft.subject_id for draft in drafts} - existing_ids:
        raise InvalidInputError(
            "subject_deleted", f"A draft's subject is gone: id={min(deleted_ids)}"
        )


def list_image_ids(drafts: Sequence[QuestionDraft]) -> set[UUID]:
    """Return the images that the bank questions of `drafts` use."""
    urls = [draft.image_url for draft in drafts]
    urls += [item.image_url for draft in drafts if not draft.is_printed for item in draft.options]
    return {parse_image_id(url) for url in urls if url}


def build_question_row(
    actor: Actor, draft: QuestionDraft, source: QuestionSource, accepted_at: datetime
) -> dict[str, Any]:
    return build_content(draft) | {
        "id": draft.question_id,
        "institute_id": actor.institute_id,
        "created_by": actor.member_id,
        # Distinct times keep the file's order in the bank.
        "created_at": accepted_at + timedelta(microseconds=draft.id),
        "source": source,
        "printed_text": draft.text if draft.is_printed else None,
        "fingerprint": get_fingerprint(draft),
    }


def accept_drafts(actor: Actor, import_id: UUID) -> AcceptedDrafts:
    """Add the selected drafts that are not in the bank yet."""
    question_import = load_import(actor, import_id, for_update=True)
    subject_ids = lock_subjects(actor.institute_id)
    drafts = (
        draft
        for draft in storage.load_drafts(question_import)
        if draft.is_selected and not draft.question_id
    )
    question_ids = list(question_import.question_ids)
    unused_image_ids = set(question_import.image_ids)
    added_count = 0
    now = get_current_time()

    with storage.open_pipeline() as connection:
        for batch in storage.split_batches(drafts):
            validate_subjects(batch, subject_ids)
            for draft in batch:
                draft.question_id = question_ids[draft.id] = uuid4()
            rows = [build_question_row(actor, item, question_import.source, now) for item in batch]
            storage.insert_questions(connection, rows)
            unused_image_ids -= list_image_ids(batch)
            added_count += len(batch)

    question_import.question_ids = question_ids
    question_import.image_ids = list(unused_image_ids)
    question_import.added_count += added_count
    db.session.commit()
    return AcceptedDrafts(added_count=added_count)
