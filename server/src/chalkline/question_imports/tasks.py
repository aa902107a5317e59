import logging

from flask import current_app
from kombu.exceptions import OperationalError

from chalkline.core.tasks import TaskQueue, schedule_task
from chalkline.question_imports import jobs

logger = logging.getLogger(__name__)


@schedule_task(interval_seconds=10, queue=TaskQueue.FILES)
def parse_pending_imports() -> None:
    jobs.parse_pending_imports()


@schedule_task(interval_seconds=3600, queue=TaskQueue.FILES)
def delete_expired_imports() -> None:
    jobs.delete_expired_imports()


def request_parsing() -> None:
    """Start parsing now instead of at the next poll."""
    try:
        current_app.extensions["celery"].send_task(
            f"{__name__}.{parse_pending_imports.__name__}", queue=TaskQueue.FILES.value, retry=False
        )
    except OperationalError:
        logger.warning("The broker is unreachable, so the import waits for the next poll")
