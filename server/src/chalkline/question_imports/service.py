"""Creates, reads and deletes imports. review.py changes their drafts."""

from itertools import pairwise
from urllib.parse import unquote
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import select
from sqlalchemy.orm import defer

from chalkline.core.access import Actor, Role
from chalkline.core.database import db, load_record
from chalkline.core.errors import NotFoundError, PayloadTooLargeError
from chalkline.core.limits import MEBIBYTE
from chalkline.core.pagination import Page, PageQuery, fetch_page
from chalkline.core.threads import run_in_thread
from chalkline.institutes.models import Subject
from chalkline.question_imports import storage
from chalkline.question_imports.jobs import fail_overdue_imports, is_import_overdue
from chalkline.question_imports.models import QuestionImport
from chalkline.question_imports.schemas import (
    DraftDocuments,
    QuestionImportResponse,
    QuestionImportSummary,
    QuestionImportUpload,
)
from chalkline.question_imports.tasks import request_parsing
from chalkline.questions.models import Question, QuestionSource
from chalkline.tables.reading import PDF_SIGNATURE

MAX_FILE_BYTES = 50 * MEBIBYTE
MAX_FILE_NAME_LENGTH = 200
# Readers accept a PDF whose signature is anywhere in this many leading bytes.
PDF_HEADER_BYTES = 1024
# A longer jump in the numbering is a new section, not missed questions.
MAX_NUMBERING_GAP = 10


def create_import(actor: Actor, form: QuestionImportUpload) -> QuestionImport:
    load_record(Subject, actor, form.subject_id)
    is_pdf = PDF_SIGNATURE in form.file.stream.read(PDF_HEADER_BYTES)
    form.file.stream.seek(0)
    question_import = QuestionImport(
        id=uuid4(),
        institute_id=actor.institute_id,
        created_by=actor.member_id,
        subject_id=form.subject_id,
        # React Native percent-encodes the name.
        file_name=unquote(form.file.filename or "").replace("\x00", "")[:MAX_FILE_NAME_LENGTH],
        source=QuestionSource.PDF if is_pdf else QuestionSource.BULK,
    )
    if question_import.file_name.lower().endswith(".pdf"):
        # A damaged PDF may have lost its signature.
        question_import.source = QuestionSource.PDF

    path = storage.get_upload_path(question_import.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    run_in_thread(form.file.save, path)
    if path.stat().st_size > MAX_FILE_BYTES:
        path.unlink()
        raise PayloadTooLargeError(
            "payload_too_large", f"file is too large: max_bytes={MAX_FILE_BYTES}"
        )
    db.session.add(question_import)
    db.session.commit()
    request_parsing()
    return question_import


def load_import(actor: Actor, import_id: UUID, *, for_update: bool = False) -> QuestionImport:
    question_import = load_record(QuestionImport, actor, import_id, for_update=for_update)
    if question_import.created_by != actor.member_id and actor.role is not Role.MANAGEMENT:
        raise NotFoundError("QuestionImport", import_id)
    return question_import


def list_imports(actor: Actor, query: PageQuery) -> Page[QuestionImportSummary]:
    fail_overdue_imports(actor.member_id)
    return fetch_page(
        select(QuestionImport)
        .where(QuestionImport.created_by == actor.member_id)
        .options(defer(QuestionImport.question_ids)),
        query,
        order_by=[QuestionImport.created_at, QuestionImport.id],
        descending=True,
        serialize=QuestionImportSummary.model_validate,
    )


def list_missing_numbers(drafts: DraftDocuments) -> list[int]:
    return [
        number
        for previous, current in pairwise([0, *(from_json(draft)["number"] for draft in drafts)])
        if current - previous <= MAX_NUMBERING_GAP
        for number in range(previous + 1, current)
    ]


def list_added_question_ids(question_import: QuestionImport) -> list[UUID]:
    if not question_import.added_count:
        return []
    ids = list(filter(None, question_import.question_ids))
    existing_ids = set(db.session.scalars(select(Question.id).where(Question.id.in_(ids))))
    return [question_id for question_id in ids if question_id in existing_ids]


def describe_import(actor: Actor, import_id: UUID) -> QuestionImportResponse:
    question_import = load_import(actor, import_id)
    if is_import_overdue(question_import):
        fail_overdue_imports(question_import.created_by)
    drafts = storage.load_documents(question_import) if question_import.draft_count else []
    has_printed_numbers = question_import.source is QuestionSource.PDF
    return QuestionImportResponse(
        **dict(QuestionImportSummary.model_validate(question_import)),
        drafts=drafts,
        missing_numbers=list_missing_numbers(drafts) if has_printed_numbers else [],
        question_ids=list_added_question_ids(question_import),
    )


def delete_import(actor: Actor, import_id: UUID) -> None:
    storage.delete_import(load_import(actor, import_id, for_update=True))
