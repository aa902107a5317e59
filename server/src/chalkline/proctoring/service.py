"""Records proctor events, and locks an attempt whose student keeps leaving the app."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.attempts.binding import claim_attempt
from chalkline.attempts.loaders import lock_attempt
from chalkline.attempts.models import Answer, Attempt, AttemptStatus
from chalkline.attempts.schemas import AttemptState
from chalkline.attempts.service import serialize_state
from chalkline.attempts.signals import attempt_started
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import InvalidInputError
from chalkline.core.realtime import ServerEvent, get_member_room
from chalkline.images.models import Image
from chalkline.images.service import parse_image_id
from chalkline.proctoring.models import ProctorEvent, ProctorEventType, Readmission
from chalkline.proctoring.schemas import AttemptReference, ProctorEventInput

MAX_BACKGROUND_COUNT = 3
MAX_SELFIE_AGE = timedelta(minutes=30)

ATTEMPT_LOCKED = ServerEvent("attempt:locked", AttemptReference)

INSERT_EVENT = insert(ProctorEvent).on_conflict_do_nothing().returning(ProctorEvent.id)
SELECT_OWN_IMAGE = select(Image.id, Image.created_at).filter_by(
    id=bindparam("id"), uploaded_by=bindparam("member_id")
)


def load_own_image(actor: Actor, image_url: str, *, field: str) -> Row[UUID, datetime]:
    parameters = {"id": parse_image_id(image_url), "member_id": actor.member_id}
    image = db.session.connection().execute(SELECT_OWN_IMAGE, parameters).first()
    if image is None:
        raise InvalidInputError(
            "unknown_image", f"{field} is not the caller's upload: url={image_url}", field=field
        )
    return image


@attempt_started.connect
def record_selfie(attempt: Attempt, *, actor: Actor, selfie_url: str | None) -> None:
    if not attempt.exam.proctored:
        return
    selfie = load_own_image(actor, selfie_url, field="selfieUrl") if selfie_url else None
    if selfie is None or selfie.created_at < get_current_time() - MAX_SELFIE_AGE:
        raise InvalidInputError(
            "selfie_required",
            f"A proctored exam needs a recent selfieUrl: max_age={MAX_SELFIE_AGE}",
            field="selfieUrl",
        )
    row = {
        "attempt_id": attempt.id,
        "id": uuid4(),
        "type": ProctorEventType.SELFIE,
        "at": attempt.started_at,
        "image_id": selfie.id,
    }
    db.session.connection().execute(INSERT_EVENT, row)


def record_event(actor: Actor, attempt_id: UUID, event: ProctorEventInput) -> AttemptState:
    attempt = lock_attempt(actor, attempt_id)
    claim_attempt(actor, attempt)
    image = load_own_image(actor, event.image_url, field="imageUrl") if event.image_url else None
    event.at = min(max(event.at, attempt.started_at), get_current_time())

    row = {"attempt_id": attempt.id, "id": event.id, "type": event.type, "at": event.at}
    row["image_id"] = image.id if image else None
    is_new = db.session.connection().scalar(INSERT_EVENT, row)
    if is_new:
        attempt.updated_at = get_current_time()
        if event.type is ProctorEventType.APP_BACKGROUND:
            count_background_event(attempt, event)
    db.session.commit()
    return serialize_state(attempt)


def count_background_event(attempt: Attempt, event: ProctorEventInput) -> None:
    is_running = attempt.status is AttemptStatus.IN_PROGRESS and event.at < attempt.deadline
    if not (attempt.exam.proctored and is_running):
        return
    attempt.background_count += 1
    if attempt.background_count < MAX_BACKGROUND_COUNT:
        return

    # A phone that locked itself offline reports an earlier time. It is trusted only back to the
    # last moment at which the server saw the attempt running.
    last_save_at = select(func.max(Answer.saved_at)).where(Answer.attempt_id == attempt.id)
    last_readmit_at = select(func.max(Readmission.created_at)).filter_by(attempt_id=attempt.id)
    known_times = [event.at, db.session.scalar(last_save_at), db.session.scalar(last_readmit_at)]
    attempt.locked_at = max(filter(None, known_times))
    attempt.lock_sequence = event.sequence
    attempt.status = AttemptStatus.LOCKED
    attempt.transferable_since = None
    ATTEMPT_LOCKED.emit_after_commit(
        AttemptReference(attempt_id=attempt.id), [get_member_room(attempt.member_id)]
    )
