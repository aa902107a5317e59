from chalkline.classrooms import batches, service
from chalkline.classrooms.schemas import (
    BatchCreate,
    BatchResponse,
    BatchUpdate,
    ClassroomCreate,
    ClassroomResponse,
    ClassroomUpdate,
)
from chalkline.core.access import ALL_MEMBERS, MANAGEMENT, get_actor
from chalkline.core.pagination import Page, PageQuery
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.institutes.schemas import InstituteChildPath
from chalkline.institutes.service import authorize_institute

router = Router("classrooms")


@router.get("/institutes/<uuid:id>/classrooms", roles=ALL_MEMBERS)
def list_classrooms(path: IdPath, query: PageQuery) -> Page[ClassroomResponse]:
    return service.list_classrooms(authorize_institute(get_actor(), path.id), query)


@router.post("/institutes/<uuid:id>/classrooms", roles=MANAGEMENT, status=201)
def create_classroom(path: IdPath, body: ClassroomCreate) -> ClassroomResponse:
    return service.create_classroom(authorize_institute(get_actor(), path.id), body)


@router.patch("/institutes/<uuid:id>/classrooms/<uuid:record_id>", roles=MANAGEMENT)
def update_classroom(path: InstituteChildPath, body: ClassroomUpdate) -> ClassroomResponse:
    return service.update_classroom(authorize_institute(get_actor(), path.id), path.record_id, body)


@router.delete("/institutes/<uuid:id>/classrooms/<uuid:record_id>", roles=MANAGEMENT)
def delete_classroom(path: InstituteChildPath) -> None:
    service.delete_classroom(authorize_institute(get_actor(), path.id), path.record_id)


@router.get("/institutes/<uuid:id>/batches", roles=ALL_MEMBERS)
def list_batches(path: IdPath, query: PageQuery) -> Page[BatchResponse]:
    return batches.list_batches(authorize_institute(get_actor(), path.id), query)


@router.post("/institutes/<uuid:id>/batches", roles=MANAGEMENT, status=201)
def create_batch(path: IdPath, body: BatchCreate) -> BatchResponse:
    return batches.create_batch(authorize_institute(get_actor(), path.id), body)


@router.patch("/institutes/<uuid:id>/batches/<uuid:record_id>", roles=MANAGEMENT)
def update_batch(path: InstituteChildPath, body: BatchUpdate) -> BatchResponse:
    return batches.update_batch(authorize_institute(get_actor(), path.id), path.record_id, body)


@router.delete("/institutes/<uuid:id>/batches/<uuid:record_id>", roles=MANAGEMENT)
def delete_batch(path: InstituteChildPath) -> None:
    batches.delete_batch(authorize_institute(get_actor(), path.id), path.record_id)
