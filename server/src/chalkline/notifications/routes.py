from chalkline.core.access import ALL_MEMBERS, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.notifications import service
from chalkline.notifications.schemas import NotificationQuery, NotificationResponse

router = Router("notifications")


@router.get("/notifications", roles=ALL_MEMBERS)
def list_notifications(query: NotificationQuery) -> Page[NotificationResponse]:
    """Return the member's inbox, newest first."""
    return service.list_notifications(get_actor(), query)


@router.post("/notifications/read", roles=ALL_MEMBERS)
def mark_all_notifications_read() -> None:
    service.mark_all_notifications_read(get_actor())


@router.post("/notifications/<uuid:id>/read", roles=ALL_MEMBERS)
def mark_notification_read(path: IdPath) -> None:
    service.mark_notification_read(get_actor(), path.id)
