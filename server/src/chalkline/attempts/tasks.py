from chalkline.attempts import grading
from chalkline.core.tasks import schedule_task


@schedule_task(interval_seconds=5)
def close_expired_attempts() -> None:
    grading.close_expired_attempts()
