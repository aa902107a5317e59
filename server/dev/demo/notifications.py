"""Gives the demo exams' alerts and notifications the state that past delivery would have left."""

from datetime import timedelta

from sqlalchemy import update

from chalkline.alerts.models import Alert
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.messaging.models import DeliveryStatus
from chalkline.notifications.models import Notification


def seed_delivery_history() -> None:
    now = get_current_time()
    db.session.execute(update(Alert).where(Alert.due_at <= now).values(status=DeliveryStatus.SENT))
    db.session.execute(
        update(Notification)
        .where(Notification.created_at < now - timedelta(days=7))
        .values(is_read=True)
    )
    db.session.commit()
