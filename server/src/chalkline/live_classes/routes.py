"""The schedule and the attendance of classes."""

from chalkline.core.access import ALL_MEMBERS, STAFF, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.live_classes import attendance, lifecycle, queries, scheduling
from chalkline.live_classes.access import load_live_class
from chalkline.live_classes.schemas import (
    AttendanceQuery,
    AttendanceResponse,
    LiveClassCreate,
    LiveClassOverlapQuery,
    LiveClassQuery,
    LiveClassRecord,
    LiveClassResponse,
    LiveClassUpdate,
    SeriesScope,
)

router = Router("live_classes")


@router.get("/live-classes", roles=ALL_MEMBERS)
def list_live_classes(query: LiveClassQuery) -> Page[LiveClassResponse]:
    return queries.list_live_classes(get_actor(), query)


@router.post("/live-classes", roles=STAFF, status=201)
def create_live_class(body: LiveClassCreate) -> LiveClassResponse:
    """Create one class for each of `weekCount` weeks, and return the first."""
    actor = get_actor()
    return queries.describe_class(actor, scheduling.create_live_class(actor, body))


@router.post("/live-classes/overlaps", roles=STAFF)
def list_live_class_overlaps(body: LiveClassOverlapQuery) -> Page[LiveClassRecord]:
    """Count the classes that need the same classroom or teacher, and return the first three."""
    return scheduling.list_overlaps(get_actor(), body)


@router.get("/live-classes/<uuid:id>", roles=ALL_MEMBERS)
def get_live_class(path: IdPath) -> LiveClassResponse:
    actor = get_actor()
    return queries.describe_class(actor, load_live_class(actor, path.id))


@router.patch("/live-classes/<uuid:id>", roles=STAFF)
def update_live_class(path: IdPath, body: LiveClassUpdate) -> LiveClassResponse:
    actor = get_actor()
    return queries.describe_class(actor, scheduling.update_live_class(actor, path.id, body))


@router.delete("/live-classes/<uuid:id>", roles=STAFF)
def cancel_live_class(path: IdPath, query: SeriesScope) -> None:
    scheduling.cancel_live_class(get_actor(), path.id, query)


@router.post("/live-classes/<uuid:id>/start", roles=STAFF)
def start_live_class(path: IdPath) -> LiveClassResponse:
    actor = get_actor()
    return queries.describe_class(actor, lifecycle.start_live_class(actor, path.id))


@router.post("/live-classes/<uuid:id>/end", roles=STAFF)
def end_live_class(path: IdPath) -> LiveClassResponse:
    actor = get_actor()
    return queries.describe_class(actor, lifecycle.end_live_class(actor, path.id))


@router.get("/live-classes/<uuid:id>/attendance", roles=STAFF)
def list_attendance(path: IdPath, query: AttendanceQuery) -> Page[AttendanceResponse]:
    return attendance.list_attendance(get_actor(), path.id, query)
