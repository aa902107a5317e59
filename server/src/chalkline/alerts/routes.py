from chalkline.alerts import service
from chalkline.alerts.schemas import AlertQuery, AlertResponse, AlertSummary
from chalkline.core.access import STAFF, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath

router = Router("alerts")


@router.get("/exams/<uuid:id>/alerts", roles=STAFF)
def list_alerts(path: IdPath, query: AlertQuery) -> Page[AlertResponse]:
    return service.list_alerts(get_actor(), path.id, query)


@router.get("/exams/<uuid:id>/alerts/summary", roles=STAFF)
def summarize_alerts(path: IdPath) -> AlertSummary:
    return service.summarize_alerts(get_actor(), path.id)
