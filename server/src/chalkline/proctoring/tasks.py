from chalkline.core.tasks import TaskQueue, schedule_task
from chalkline.proctoring import monitor_updates, retention


@schedule_task(interval_seconds=1)
def send_monitor_updates() -> None:
    monitor_updates.send_monitor_updates()


@schedule_task(interval_seconds=3600, queue=TaskQueue.FILES)
def delete_expired_images() -> None:
    retention.delete_expired_images()
