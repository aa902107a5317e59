from flask import Response

from chalkline.core.access import MANAGEMENT, get_actor
from chalkline.core.limits import get_member_key, limiter
from chalkline.core.routing import Router
from chalkline.member_imports import service
from chalkline.member_imports.schemas import StudentImportForm, StudentImportResult
from chalkline.tables.reading import MAX_UPLOAD_BYTES
from chalkline.tables.writing import create_csv_response

router = Router("member_imports")


@router.post("/members/imports", roles=MANAGEMENT, max_body_bytes=MAX_UPLOAD_BYTES)
@limiter.limit("120 per minute", key_func=get_member_key)
def import_students(form: StudentImportForm) -> StudentImportResult:
    return service.import_students(get_actor(), form)


@router.get("/members/imports/template", roles=MANAGEMENT)
def get_student_template() -> Response:
    return create_csv_response("student-list.csv", [service.TEMPLATE_HEADERS])
