"""The Celery application. Schedules are database rows that periodic tasks poll."""

from collections.abc import Callable
from enum import StrEnum
from typing import Any

from celery import Celery, Task, shared_task
from celery.signals import worker_init
from flask import Flask
from kombu import Queue

from chalkline.config import Settings
from chalkline.core.garbage_collection import configure_garbage_collector


class TaskQueue(StrEnum):
    """Separate queues keep slow SMTP servers and large files from delaying grading."""

    DEFAULT = "default"
    MESSAGES = "messages"
    FILES = "files"


BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def schedule_task(
    *, interval_seconds: float, queue: TaskQueue = TaskQueue.DEFAULT
) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Run the decorated function on a Celery worker every `interval_seconds`."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        name = f"{function.__module__}.{function.__name__}"
        shared_task(name=name)(function)
        BEAT_SCHEDULE[name] = {
            "task": name,
            "schedule": interval_seconds,
            # A missed run expires because the next run polls the same rows.
            "options": {"queue": queue.value, "expires": max(interval_seconds, 5)},
        }
        return function

    return register_task


worker_init.connect(configure_garbage_collector)


def configure_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_timeout": 5,
            "socket_connect_timeout": 2,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_default_queue=TaskQueue.DEFAULT.value,
        task_queues=[Queue(queue.value, routing_key=queue.value) for queue in TaskQueue],
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        beat_schedule=BEAT_SCHEDULE,
        beat_scheduler="celery.beat:Scheduler",
    )
    celery.set_default()
    app.extensions["celery"] = celery
