from chalkline.core.access import STAFF, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.exams.schemas import ExamSummary
from chalkline.planner import service
from chalkline.planner.schemas import DuplicateValues, OverlapRequest, PlannedExam, PlannerQuery

router = Router("planner")


@router.get("/exams/planner", roles=STAFF)
def list_planned_exams(query: PlannerQuery) -> Page[PlannedExam]:
    """Return the exams whose window includes any part of the days, by opening time."""
    return service.list_planned_exams(get_actor(), query)


@router.post("/exams/overlaps", roles=STAFF)
def list_overlapping_exams(body: OverlapRequest) -> Page[ExamSummary]:
    """Return the batches' exams that overlap a proposed window. Nothing is stored."""
    return service.list_overlapping_exams(get_actor(), body)


@router.get("/exams/<uuid:id>/duplicate", roles=STAFF)
def get_duplicate_values(path: IdPath) -> DuplicateValues:
    """Return the values for a copy on the next such weekday, without deleted questions."""
    return service.build_duplicate_values(get_actor(), path.id)
