from chalkline.core.tasks import TaskQueue, schedule_task
from chalkline.doubts import recordings


@schedule_task(interval_seconds=3600, queue=TaskQueue.FILES)
def delete_unused_recordings() -> None:
    recordings.delete_unused_recordings()
