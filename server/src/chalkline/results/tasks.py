from chalkline.core.tasks import schedule_task
from chalkline.results import release


@schedule_task(interval_seconds=10)
def release_due_exams() -> None:
    release.release_due_exams()
