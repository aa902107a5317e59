from flask import Response

from chalkline.core.access import STAFF, get_actor
from chalkline.core.limits import MEBIBYTE, get_member_key, limiter
from chalkline.core.pagination import Page, PageQuery
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.question_imports import acceptance, review, service
from chalkline.question_imports.parsing.plain_text import split_recognized_text
from chalkline.question_imports.schemas import (
    AcceptedDrafts,
    AnswerKeyRequest,
    AnswerKeyResult,
    ChangedDrafts,
    QuestionDraftUpdate,
    QuestionImportResponse,
    QuestionImportSummary,
    QuestionImportUpload,
    RecognizedQuestion,
    RecognizedTextRequest,
)
from chalkline.question_imports.sheets.template import TEMPLATE_ROWS
from chalkline.tables.writing import create_csv_response

router = Router("question_imports")


@router.post(
    "/questions/imports", roles=STAFF, status=201, max_body_bytes=service.MAX_FILE_BYTES + MEBIBYTE
)
@limiter.limit("60 per minute", key_func=get_member_key)
def create_question_import(form: QuestionImportUpload) -> QuestionImportSummary:
    return QuestionImportSummary.model_validate(service.create_import(get_actor(), form))


@router.get("/questions/imports", roles=STAFF)
def list_question_imports(query: PageQuery) -> Page[QuestionImportSummary]:
    return service.list_imports(get_actor(), query)


@router.get("/questions/imports/template", roles=STAFF)
def get_question_template() -> Response:
    return create_csv_response("question-template.csv", TEMPLATE_ROWS)


@router.post("/questions/recognized-text", roles=STAFF)
def split_recognized_question(body: RecognizedTextRequest) -> RecognizedQuestion:
    """Split the text that a phone recognised in a photo into a stem and options."""
    text, option_texts = split_recognized_text(body.text)
    return RecognizedQuestion(text=text, option_texts=option_texts)


@router.get("/questions/imports/<uuid:id>", roles=STAFF)
def get_question_import(path: IdPath) -> QuestionImportResponse:
    return service.describe_import(get_actor(), path.id)


@router.delete("/questions/imports/<uuid:id>", roles=STAFF)
def delete_question_import(path: IdPath) -> None:
    service.delete_import(get_actor(), path.id)


@router.patch("/questions/imports/<uuid:id>/drafts", roles=STAFF)
def update_question_drafts(path: IdPath, body: QuestionDraftUpdate) -> ChangedDrafts:
    """Apply the same changes to each draft in `draftIds` that is not in the bank yet."""
    return review.update_drafts(get_actor(), path.id, body)


@router.post("/questions/imports/<uuid:id>/answer-key", roles=STAFF)
def apply_answer_key(path: IdPath, body: AnswerKeyRequest) -> AnswerKeyResult:
    return review.apply_answer_key(get_actor(), path.id, body.text)


@router.post("/questions/imports/<uuid:id>/accept", roles=STAFF)
def accept_question_drafts(path: IdPath) -> AcceptedDrafts:
    """Add the selected drafts to the bank. Repeating the request adds nothing twice."""
    return acceptance.accept_drafts(get_actor(), path.id)
