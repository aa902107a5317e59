from datetime import datetime
from uuid import UUID

from chalkline.alerts.models import AlertChannel
from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import ResponseModel
from chalkline.messaging.models import DeliveryStatus


class AlertQuery(PageQuery):
    status: DeliveryStatus | None = None


class AlertResponse(ResponseModel):
    id: UUID
    exam_id: UUID
    member_id: UUID
    member_name: str
    channel: AlertChannel
    send_at: datetime
    status: DeliveryStatus


class AlertSummary(ResponseModel):
    send_at: datetime
    queued_count: int
    sent_count: int
    failed_count: int
