from chalkline.content import metadata, uploads
from chalkline.core.tasks import TaskQueue, schedule_task


@schedule_task(interval_seconds=3, queue=TaskQueue.FILES)
def extract_due_metadata() -> None:
    metadata.extract_due_metadata()


@schedule_task(interval_seconds=600, queue=TaskQueue.FILES)
def expire_uploads() -> None:
    uploads.expire_uploads()
