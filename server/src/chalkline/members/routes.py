from chalkline.core.access import MANAGEMENT, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.members import enrolment, service
from chalkline.members.schemas import (
    BatchMove,
    MemberCounts,
    MemberCreate,
    MemberQuery,
    MemberResponse,
    MemberUpdate,
)

router = Router("members")


@router.get("/members", roles=MANAGEMENT)
def list_members(query: MemberQuery) -> Page[MemberResponse]:
    return service.list_members(get_actor(), query)


@router.get("/members/counts", roles=MANAGEMENT)
def count_members() -> MemberCounts:
    return enrolment.count_members(get_actor())


@router.post("/members/batch-moves", roles=MANAGEMENT)
def move_students(body: BatchMove) -> None:
    enrolment.move_students(get_actor(), body)


@router.post("/members", roles=MANAGEMENT, status=201)
def create_member(body: MemberCreate) -> MemberResponse:
    return MemberResponse.model_validate(service.create_member(get_actor(), body))


@router.get("/members/<uuid:id>", roles=MANAGEMENT)
def get_member(path: IdPath) -> MemberResponse:
    return MemberResponse.model_validate(service.load_member(get_actor(), path.id))


@router.patch("/members/<uuid:id>", roles=MANAGEMENT)
def update_member(path: IdPath, body: MemberUpdate) -> MemberResponse:
    return MemberResponse.model_validate(service.update_member(get_actor(), path.id, body))
