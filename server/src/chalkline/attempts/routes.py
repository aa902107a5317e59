from chalkline.attempts import answers, assignments, service, starting
from chalkline.attempts.schemas import (
    AnswerBatch,
    AssignedExam,
    AssignedExamQuery,
    AttemptCreate,
    AttemptResponse,
    SaveResult,
)
from chalkline.core.access import ALL_MEMBERS, STUDENTS, get_actor
from chalkline.core.clock import get_current_time
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath

router = Router("attempts")


@router.get("/exams/assigned", roles=STUDENTS)
def list_assigned_exams(query: AssignedExamQuery) -> Page[AssignedExam]:
    return assignments.list_assigned_exams(get_actor(), query)


@router.get("/exams/assigned/<uuid:id>", roles=STUDENTS)
def get_assigned_exam(path: IdPath) -> AssignedExam:
    return assignments.get_assigned_exam(get_actor(), path.id)


@router.post("/attempts", roles=STUDENTS, status=201)
def start_attempt(body: AttemptCreate) -> AttemptResponse:
    """Start an attempt, or return the student's unfinished attempt at this exam."""
    return starting.start_attempt(get_actor(), body)


@router.get("/attempts/<uuid:id>", roles=ALL_MEMBERS)
def get_attempt(path: IdPath) -> AttemptResponse:
    return service.get_attempt(get_actor(), path.id)


@router.put("/attempts/<uuid:id>/answers", roles=STUDENTS)
def save_answers(path: IdPath, body: AnswerBatch) -> SaveResult:
    """The HTTP form of the socket event `answer:save`."""
    return answers.save_answers(get_actor(), path.id, body.answers, get_current_time())
