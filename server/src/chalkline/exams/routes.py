from chalkline.core.access import STAFF, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.exams import service
from chalkline.exams.schemas import (
    ExamCreate,
    ExamQuery,
    ExamResponse,
    ExamUpdate,
    PreviewRequest,
    PreviewResponse,
)

router = Router("exams")


@router.get("/exams", roles=STAFF)
def list_exams(query: ExamQuery) -> Page[ExamResponse]:
    return service.list_exams(get_actor(), query)


@router.post("/exams", roles=STAFF, status=201)
def create_exam(body: ExamCreate) -> ExamResponse:
    return ExamResponse.model_validate(service.create_exam(get_actor(), body))


@router.post("/exams/preview", roles=STAFF)
def preview_exam(body: PreviewRequest) -> PreviewResponse:
    """Return the paper as one student would receive it. Nothing is stored."""
    return service.preview_exam(get_actor(), body)


@router.get("/exams/<uuid:id>", roles=STAFF)
def get_exam(path: IdPath) -> ExamResponse:
    return ExamResponse.model_validate(service.load_exam(get_actor(), path.id))


@router.patch("/exams/<uuid:id>", roles=STAFF)
def update_exam(path: IdPath, body: ExamUpdate) -> ExamResponse:
    return ExamResponse.model_validate(service.update_exam(get_actor(), path.id, body))


@router.delete("/exams/<uuid:id>", roles=STAFF)
def delete_exam(path: IdPath) -> None:
    service.delete_exam(get_actor(), path.id)


@router.post("/exams/<uuid:id>/publish", roles=STAFF)
def publish_exam(path: IdPath) -> ExamResponse:
    return ExamResponse.model_validate(service.publish_exam(get_actor(), path.id))


@router.post("/exams/<uuid:id>/withdraw", roles=STAFF)
def withdraw_exam(path: IdPath) -> ExamResponse:
    """Return an exam that nobody has started to draft."""
    return ExamResponse.model_validate(service.withdraw_exam(get_actor(), path.id))
