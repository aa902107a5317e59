from chalkline.core.access import ALL_MEMBERS, MANAGEMENT, STAFF, get_actor
from chalkline.core.pagination import Page, PageQuery
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.institutes import regions, service
from chalkline.institutes.schemas import (
    InstituteChildPath,
    InstituteResponse,
    InstituteUpdate,
    RegionalChoices,
    SubjectInput,
    SubjectResponse,
)
from chalkline.institutes.service import authorize_institute

router = Router("institutes")


@router.get("/institutes/regional-choices", roles=MANAGEMENT)
def list_regional_choices() -> RegionalChoices:
    return regions.list_regional_choices()


@router.get("/institutes/<uuid:id>", roles=ALL_MEMBERS)
def get_institute(path: IdPath) -> InstituteResponse:
    actor = authorize_institute(get_actor(), path.id)
    return InstituteResponse.model_validate(service.load_institute(actor))


@router.patch("/institutes/<uuid:id>", roles=MANAGEMENT)
def update_institute(path: IdPath, body: InstituteUpdate) -> InstituteResponse:
    actor = authorize_institute(get_actor(), path.id)
    return InstituteResponse.model_validate(service.update_institute(actor, body))


@router.get("/institutes/<uuid:id>/subjects", roles=ALL_MEMBERS)
def list_subjects(path: IdPath, query: PageQuery) -> Page[SubjectResponse]:
    return service.list_subjects(authorize_institute(get_actor(), path.id), query)


@router.post("/institutes/<uuid:id>/subjects", roles=STAFF, status=201)
def create_subject(path: IdPath, body: SubjectInput) -> SubjectResponse:
    """Teachers may add a subject, because the first question of an institute needs one."""
    actor = authorize_institute(get_actor(), path.id)
    return SubjectResponse.model_validate(service.create_subject(actor, body))


@router.patch("/institutes/<uuid:id>/subjects/<uuid:record_id>", roles=MANAGEMENT)
def update_subject(path: InstituteChildPath, body: SubjectInput) -> SubjectResponse:
    actor = authorize_institute(get_actor(), path.id)
    return SubjectResponse.model_validate(service.update_subject(actor, path.record_id, body))


@router.delete("/institutes/<uuid:id>/subjects/<uuid:record_id>", roles=MANAGEMENT)
def delete_subject(path: InstituteChildPath) -> None:
    service.delete_subject(authorize_institute(get_actor(), path.id), path.record_id)
