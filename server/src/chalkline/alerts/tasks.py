from chalkline.alerts import scheduling
from chalkline.alerts.delivery import EmailAlertQueue, SmsAlertQueue, send_push_alerts
from chalkline.core.tasks import TaskQueue, schedule_task
from chalkline.messaging.queues import drain_queues
from chalkline.notifications.emails import NotificationEmailQueue


@schedule_task(interval_seconds=5, queue=TaskQueue.MESSAGES)
def send_due_messages() -> None:
    send_push_alerts()
    drain_queues([EmailAlertQueue(), SmsAlertQueue(), NotificationEmailQueue()])


# Enrolment sends no signal, so these two tasks poll for new and former students.
@schedule_task(interval_seconds=15, queue=TaskQueue.MESSAGES)
def synchronize_imminent_alerts() -> None:
    scheduling.synchronize_imminent_exams()


@schedule_task(interval_seconds=120, queue=TaskQueue.MESSAGES)
def synchronize_all_alerts() -> None:
    scheduling.cancel_expired_alerts()
    scheduling.synchronize_exams()
