"""Sends stored messages in batches, with retries."""

import logging
import time
from abc import ABC, abstractmethod
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from datetime import timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, Update, case, func, literal, select, update

from chalkline.core.clock import get_current_time
from chalkline.core.database import AUTOCOMMIT_BIND, db
from chalkline.messaging.models import DeliveryStatus, QueuedMessage
from chalkline.messaging.senders import DeliveryOutcome, OutageError

logger = logging.getLogger(__name__)

CONNECTION_COUNT = 3
MESSAGES_PER_CONNECTION = 40
MAX_RETRY_COUNT = 3
RETRY_DELAY = timedelta(minutes=1)
# Bounds how long a worker takes to shut down. The next run continues with the remaining rows.
MAX_RUN_SECONDS = 60
TRY_SENDER_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtextextended("message_sender", 0)))

MessageT = TypeVar("MessageT")


class MessageQueue(ABC, Generic[MessageT]):
    """The rows of `model` that one outside service delivers.

    No row lock is held while the service is called, so a slow one blocks no other transaction.
    """

    model: type[QueuedMessage]

    @abstractmethod
    def select_deliverable(self) -> Select[*tuple[Any, ...]]:
        """Select the arguments of compose_message for the rows whose recipient is still valid."""

    @abstractmethod
    def compose_message(self, *args: Any, **kwargs: Any) -> MessageT: ...

    @abstractmethod
    def send_batch(self, messages: Sequence[MessageT]) -> list[DeliveryOutcome]: ...

    def handle_failed(self, row_ids: Sequence[UUID]) -> None:
        """Called inside the transaction that marks `row_ids` failed."""
        logger.error("Messages failed: queue=%s, count=%d", type(self).__name__, len(row_ids))

    def select_due(self) -> Select[*tuple[Any, ...]]:
        return self.select_deliverable().where(
            self.model.status == DeliveryStatus.QUEUED, self.model.due_at <= get_current_time()
        )

    def send_next_rows(self) -> int:
        """Send the rows that have been due the longest, and return their count."""
        rows = db.session.execute(
            self.select_due()
            .add_columns(self.model.id)
            .order_by(self.model.due_at)
            .limit(CONNECTION_COUNT * MESSAGES_PER_CONNECTION)
            .with_for_update(of=self.model, skip_locked=True)
            .execution_options(populate_existing=True)
        )
        messages_by_id = {row_id: self.compose_message(*columns) for *columns, row_id in rows}
        db.session.commit()
        if messages_by_id:
            outcomes = self.send_concurrently(list(messages_by_id.values()))
            self.record_outcomes(dict(zip(messages_by_id, outcomes, strict=True)))
        return len(messages_by_id)

    def send_concurrently(self, messages: Sequence[MessageT]) -> list[DeliveryOutcome]:
        batches = [
            messages[offset : offset + MESSAGES_PER_CONNECTION]
            for offset in range(0, len(messages), MESSAGES_PER_CONNECTION)
        ]
        with ThreadPoolExecutor(CONNECTION_COUNT) as executor:
            # The copied context gives each thread Flask's current_app.
            futures = [
                executor.submit(copy_context().run, self.send_batch, batch) for batch in batches
            ]
        return [outcome for future in futures for outcome in future.result()]

    def record_outcomes(self, outcomes_by_id: dict[UUID, DeliveryOutcome]) -> None:
        model = self.model
        errors_by_id = {row_id: error for row_id, error in outcomes_by_id.items() if error}
        sent_ids = select(model.id).where(model.id.in_(outcomes_by_id.keys() - errors_by_id.keys()))
        db.session.execute(self.build_update(sent_ids).values(status=DeliveryStatus.SENT))

        for error in set(errors_by_id.values()):
            logger.warning("Message not delivered: queue=%s, error=%s", type(self).__name__, error)
        if all(isinstance(outcome, OutageError) for outcome in outcomes_by_id.values()):
            # Every due row would fail too, each batch after a timeout of its own.
            self.record_failures(self.select_due().with_only_columns(model.id))
        elif errors_by_id:
            self.record_failures(select(model.id).where(model.id.in_(list(errors_by_id))))
        db.session.commit()

    def record_failures(self, row_ids: Select[UUID]) -> None:
        model = self.model
        failed_status = literal(DeliveryStatus.FAILED, model.status.type)
        rows = db.session.execute(
            self.build_update(row_ids)
            .values(
                status=case(
                    (model.failure_count >= MAX_RETRY_COUNT, failed_status), else_=model.status
                ),
                failure_count=model.failure_count + 1,
                due_at=get_current_time() + RETRY_DELAY,
            )
            .returning(model.id, model.status)
        )
        if failed_ids := [row_id for row_id, status in rows if status is DeliveryStatus.FAILED]:
            self.handle_failed(failed_ids)

    def build_update(self, row_ids: Select[UUID]) -> Update:
        # A locked row is being cancelled or requeued, and waiting for it could deadlock.
        unlocked_ids = row_ids.with_for_update(of=self.model, skip_locked=True).correlate(None)
        return (
            update(self.model)
            .where(self.model.id.in_(unlocked_ids))
            .execution_options(synchronize_session=False)
        )


def drain_queues(queues: Sequence[MessageQueue[Any]]) -> None:
    """Send the due rows of `queues` in rotation, or return at once if another worker is sending.

    With one sender at a time no row is sent twice, and a service that hangs occupies only one
    worker process.
    """
    lock_engine = db.engines[AUTOCOMMIT_BIND].execution_options(isolation_level="READ COMMITTED")
    with lock_engine.begin() as lock_connection:
        if not lock_connection.scalar(TRY_SENDER_LOCK):
            return
        deadline = time.monotonic() + MAX_RUN_SECONDS
        while time.monotonic() < deadline:
            if sum(queue.send_next_rows() for queue in queues) == 0:
                return
