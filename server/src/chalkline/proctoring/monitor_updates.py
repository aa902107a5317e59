"""Sends each open monitor the rows that changed. It polls, so that a save never waits for Redis."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from chalkline.attempts.assignments import select_answered_count
from chalkline.attempts.loaders import build_visibility_condition
from chalkline.attempts.models import Answer, Attempt
from chalkline.auth.tokens import find_actor
from chalkline.core.access import STAFF, Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.realtime import ServerEvent, get_session_room
from chalkline.exams.schemas import ExamReference
from chalkline.exams.service import load_exam
from chalkline.proctoring.models import MonitorSubscription, Presence
from chalkline.proctoring.monitor import load_rows
from chalkline.proctoring.schemas import MonitorUpdate

SUBSCRIPTION_LIFETIME = timedelta(seconds=75)
# A row is stamped before its transaction commits, so consecutive polls overlap by this much.
COMMIT_MARGIN = timedelta(milliseconds=750)

MONITOR_UPDATE = ServerEvent("monitor:update", MonitorUpdate)


def subscribe_to_monitor(actor: Actor, exam_id: UUID) -> ExamReference:
    load_exam(actor, exam_id)
    now = get_current_time()
    key = {"exam_id": exam_id, "session_id": actor.session_id}
    expiry = {"expires_at": now + SUBSCRIPTION_LIFETIME}
    db.session.execute(
        insert(MonitorSubscription)
        .values(**key, **expiry, last_update_at=now)
        .on_conflict_do_update(index_elements=list(key), set_=expiry)
    )
    db.session.commit()
    return ExamReference(exam_id=exam_id)


def build_update(actor: Actor, exam_id: UUID, since: datetime) -> MonitorUpdate:
    is_monitored = (Attempt.exam_id == exam_id, build_visibility_condition(actor))
    reconnected_ids = select(Presence.member_id).where(Presence.changed_at >= since)
    changed_member_ids = db.session.scalars(
        select(Attempt.member_id).where(
            *is_monitored, (Attempt.updated_at >= since) | Attempt.member_id.in_(reconnected_ids)
        )
    ).all()
    answered_counts = select(Attempt.id, select_answered_count()).where(
        *is_monitored, Attempt.id.in_(select(Answer.attempt_id).where(Answer.saved_at >= since))
    )
    return MonitorUpdate(
        exam_id=exam_id,
        rows=load_rows(actor, exam_id, changed_member_ids) if changed_member_ids else [],
        answered_counts=dict(db.session.execute(answered_counts).all()),
    )


def send_monitor_updates() -> None:
    subscriptions = select(MonitorSubscription).with_for_update(skip_locked=True)
    for subscription in db.session.scalars(subscriptions).all():
        now = get_current_time()
        actor = find_actor(subscription.session_id)
        if actor is None or actor.role not in STAFF or subscription.expires_at < now:
            db.session.delete(subscription)
            continue
        update = build_update(
            actor, subscription.exam_id, subscription.last_update_at - COMMIT_MARGIN
        )
        subscription.last_update_at = now
        if update.rows or update.answered_counts:
            MONITOR_UPDATE.emit_after_commit(update, [get_session_room(actor.session_id)])
    db.session.commit()
