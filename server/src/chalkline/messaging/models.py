from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.clock import get_current_time
from chalkline.core.database import Record


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class QueuedMessage(Record):
    """The columns of a table that a MessageQueue sends from."""

    __abstract__ = True

    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.QUEUED)
    # The time of the first send, and then of each retry.
    due_at: Mapped[datetime] = mapped_column(default=get_current_time)
    failure_count: Mapped[int] = mapped_column(default=0)
