from flask import Response, send_file

from chalkline.attempts.schemas import AttemptState
from chalkline.core.access import STAFF, STUDENTS, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.proctoring import monitor, readmission, review, service
from chalkline.proctoring.schemas import (
    IdentityReviewRequest,
    MonitorQuery,
    MonitorRow,
    MonitorSummary,
    ProctorEventInput,
    ProctorImagePath,
    ProctorReport,
    ReadmitRequest,
)

router = Router("proctoring")


@router.post("/attempts/<uuid:id>/proctor-events", roles=STUDENTS)
def record_proctor_event(path: IdPath, body: ProctorEventInput) -> AttemptState:
    """The HTTP form of the socket event `proctor:event`."""
    return service.record_event(get_actor(), path.id, body)


@router.post("/attempts/<uuid:id>/readmit", roles=STAFF)
def readmit_attempt(path: IdPath, body: ReadmitRequest) -> AttemptState:
    return readmission.readmit_attempt(get_actor(), path.id, body.extra_minutes)


@router.get("/attempts/<uuid:id>/proctor-report", roles=STAFF)
def get_proctor_report(path: IdPath) -> ProctorReport:
    return review.get_report(get_actor(), path.id)


@router.get("/attempts/<uuid:id>/proctor-images/<uuid:image_id>", roles=STAFF)
def get_proctor_image(path: ProctorImagePath) -> Response:
    image_path = review.load_image_path(get_actor(), path.id, path.image_id)
    return send_file(image_path, mimetype="image/jpeg")


@router.put("/attempts/<uuid:id>/identity", roles=STAFF)
def review_identity(path: IdPath, body: IdentityReviewRequest) -> ProctorReport:
    return review.review_identity(get_actor(), path.id, body.verdict)


@router.get("/exams/<uuid:id>/monitor", roles=STAFF)
def list_monitor_rows(path: IdPath, query: MonitorQuery) -> Page[MonitorRow]:
    return monitor.list_rows(get_actor(), path.id, query)


@router.get("/exams/<uuid:id>/monitor/summary", roles=STAFF)
def get_monitor_summary(path: IdPath) -> MonitorSummary:
    return monitor.summarize_exam(get_actor(), path.id)
