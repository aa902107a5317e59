"""Parses uploads on a Celery worker. The import's row is the job, so Redis may lose the task."""

import logging
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import or_, select, update

from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import ApiError
from chalkline.images.encoding import EncodedImage
from chalkline.images.service import store_image
from chalkline.question_imports import storage
from chalkline.question_imports.conversion import create_drafts
from chalkline.question_imports.models import QuestionImport, QuestionImportStatus
from chalkline.question_imports.parsing.results import ImageFile, ParsedFile
from chalkline.question_imports.pdf.sandbox import TIMEOUT_SECONDS, parse_pdf_in_sandbox
from chalkline.question_imports.sheets.parser import parse_spreadsheet
from chalkline.questions.models import QuestionSource

# A claim older than this belongs to a worker that died.
CLAIM_TIMEOUT = timedelta(seconds=TIMEOUT_SECONDS + 60)
IMPORT_TIMEOUT = timedelta(minutes=8)
RETENTION_PERIOD = timedelta(days=30)
MIN_PROGRESS_STEP = 0.05
IS_PARSING = QuestionImport.status == QuestionImportStatus.PARSING

logger = logging.getLogger(__name__)


def update_parsing_import(import_id: UUID, **values: object) -> None:
    db.session.execute(
        update(QuestionImport).where(QuestionImport.id == import_id, IS_PARSING).values(values)
    )
    db.session.commit()


def is_import_overdue(question_import: QuestionImport) -> bool:
    return (
        question_import.status is QuestionImportStatus.PARSING
        and question_import.created_at < get_current_time() - IMPORT_TIMEOUT
    )


def fail_overdue_imports(member_id: UUID) -> None:
    """Requests call this, so that an import ends even while Redis or every worker is down."""
    is_overdue = QuestionImport.created_at < get_current_time() - IMPORT_TIMEOUT
    db.session.execute(
        update(QuestionImport)
        .where(QuestionImport.created_by == member_id, IS_PARSING, is_overdue)
        .values(status=QuestionImportStatus.FAILED, error_code="import_timed_out")
    )
    db.session.commit()


def claim_import() -> QuestionImport | None:
    now = get_current_time()
    question_import = db.session.scalar(
        select(QuestionImport)
        .where(
            IS_PARSING,
            QuestionImport.created_at >= now - IMPORT_TIMEOUT,
            or_(
                QuestionImport.claimed_at.is_(None), QuestionImport.claimed_at < now - CLAIM_TIMEOUT
            ),
        )
        .order_by(QuestionImport.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if question_import:
        question_import.claimed_at = now
    db.session.commit()
    return question_import


def parse_upload(question_import: QuestionImport, output_directory: Path) -> ParsedFile:
    path = storage.get_upload_path(question_import.id)
    if question_import.source is not QuestionSource.PDF:
        with path.open("rb") as stream:
            return parse_spreadsheet(stream)

    def report_progress(ratio: float) -> None:
        if ratio >= question_import.progress + MIN_PROGRESS_STEP:
            update_parsing_import(question_import.id, progress=ratio)

    return parse_pdf_in_sandbox(path, output_directory, report_progress)


def complete_import(import_id: UUID, parsed: ParsedFile, image_directory: Path) -> None:
    question_import = db.session.scalar(
        select(QuestionImport).where(QuestionImport.id == import_id, IS_PARSING).with_for_update()
    )
    if question_import is None:
        # The import was deleted, or timed out, while it was being parsed.
        return
    image_ids = []

    def store_image_file(file: ImageFile | None) -> str | None:
        if file is None:
            return None
        image = store_image(
            EncodedImage((image_directory / file.name).read_bytes(), file.width, file.height),
            institute_id=question_import.institute_id,
            uploaded_by=question_import.created_by,
        )
        image_ids.append(image.id)
        return image.url

    storage.save_drafts(
        import_id, create_drafts(question_import, parsed.questions, store_image_file)
    )
    update_parsing_import(
        import_id,
        status=QuestionImportStatus.READY,
        progress=1,
        draft_count=len(parsed.questions),
        scanned_page_numbers=parsed.scanned_page_numbers,
        image_ids=image_ids,
        question_ids=[None] * len(parsed.questions),
    )


def parse_pending_imports() -> None:
    while question_import := claim_import():
        import_id = question_import.id
        try:
            with TemporaryDirectory() as directory:
                parsed = parse_upload(question_import, Path(directory))
                complete_import(import_id, parsed, Path(directory))
        except Exception as error:
            db.session.rollback()
            if not isinstance(error, ApiError):
                logger.exception("Question import failed: import_id=%s", import_id)
            error_code = error.code if isinstance(error, ApiError) else "internal_error"
            update_parsing_import(
                import_id, status=QuestionImportStatus.FAILED, error_code=error_code
            )
        storage.get_upload_path(import_id).unlink(missing_ok=True)


def delete_expired_imports() -> None:
    is_expired = QuestionImport.created_at < get_current_time() - RETENTION_PERIOD
    statement = select(QuestionImport).where(is_expired).limit(1).with_for_update(skip_locked=True)
    while question_import := db.session.scalar(statement):
        storage.delete_import(question_import)
