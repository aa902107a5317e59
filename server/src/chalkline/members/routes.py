from chalkline.core.access import MANAGEMENT, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.members import service
from chalkline.members.schemas import MemberCreate, MemberQuery, MemberResponse, MemberUpdate

router = Router("members")


@router.get("/members", roles=MANAGEMENT)
def list_members(query: MemberQuery) -> Page[MemberResponse]:
    return service.list_members(get_actor(), query)


@router.post("/members", roles=MANAGEMENT, status=201)
def create_member(body: MemberCreate) -> MemberResponse:
    return MemberResponse.model_validate(service.create_member(get_actor(), body))


@router.get("/members/<uuid:id>", roles=MANAGEMENT)
def get_member(path: IdPath) -> MemberResponse:
    return MemberResponse.model_validate(service.load_member(get_actor(), path.id))


@router.patch("/members/<uuid:id>", roles=MANAGEMENT)
def update_member(path: IdPath, body: MemberUpdate) -> MemberResponse:
    return MemberResponse.model_validate(service.update_member(get_actor(), path.id, body))
