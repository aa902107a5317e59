from chalkline.attempts.schemas import SubmitRequest
from chalkline.core.access import ALL_MEMBERS, STAFF, STUDENTS, get_actor
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.exams.service import load_exam
from chalkline.results import release, service
from chalkline.results.schemas import AttemptResult, ReleaseStatus, SubmitResult

router = Router("results")


@router.post("/attempts/<uuid:id>/submit", roles=STUDENTS)
def submit_attempt(path: IdPath, body: SubmitRequest) -> SubmitResult:
    """Grade the attempt. The response holds its result, so the phone needs no second request."""
    return service.submit_for_result(get_actor(), path.id, body)


@router.get("/attempts/<uuid:id>/result", roles=ALL_MEMBERS)
def get_result(path: IdPath) -> AttemptResult:
    return service.get_result(get_actor(), path.id)


@router.get("/exams/<uuid:id>/release", roles=STAFF)
def get_release_status(path: IdPath) -> ReleaseStatus:
    return release.release_exam_if_due(load_exam(get_actor(), path.id))


@router.post("/exams/<uuid:id>/release", roles=STAFF)
def release_exam(path: IdPath) -> ReleaseStatus:
    """Release a finished exam without waiting for the readmit window."""
    return release.skip_readmit_window(get_actor(), path.id)
