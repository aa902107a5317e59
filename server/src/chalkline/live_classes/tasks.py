from chalkline.core.tasks import schedule_task
from chalkline.live_classes import connections, lifecycle, summaries


@schedule_task(interval_seconds=5)
def supervise_running_classes() -> None:
    lifecycle.supervise_running_classes()
    connections.close_revoked_connections()


@schedule_task(interval_seconds=15)
def send_keepalives() -> None:
    connections.send_keepalives()


@schedule_task(interval_seconds=600)
def expire_recent_classes() -> None:
    summaries.expire_recent_classes()
