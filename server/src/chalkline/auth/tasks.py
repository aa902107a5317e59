from chalkline.auth import codes
from chalkline.core.tasks import schedule_task


@schedule_task(interval_seconds=600)
def delete_expired_codes() -> None:
    codes.delete_expired_codes()
