from datetime import datetime
from uuid import UUID

from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import ResponseModel
from chalkline.notifications.models import NotificationKind


class NotificationQuery(PageQuery):
    is_read: bool | None = None


class NotificationResponse(ResponseModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    target_id: UUID
    is_read: bool
    created_at: datetime
