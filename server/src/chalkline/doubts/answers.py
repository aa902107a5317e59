from sqlalchemy import update

from chalkline.core.access import Actor
from chalkline.core.database import acquire_advisory_lock, db
from chalkline.core.errors import ConflictError
from chalkline.core.pagination import Page, fetch_page
from chalkline.core.realtime import ServerEvent, get_member_room
from chalkline.doubts.access import authorize_target, build_doubt_condition, select_readable_answers
from chalkline.doubts.models import RECORDING_URL_PREFIX, Doubt, DoubtAnswer
from chalkline.doubts.recordings import load_own_recording
from chalkline.doubts.schemas import (
    DoubtAnswerCreate,
    DoubtAnsweredEvent,
    DoubtAnswerQuery,
    DoubtAnswerResponse,
    TargetResponse,
)
from chalkline.doubts.service import IS_OPEN
from chalkline.images.service import authorize_image_urls
from chalkline.notifications.models import NotificationKind
from chalkline.notifications.service import notify_members

DOUBT_ANSWERED = ServerEvent("doubt:answered", DoubtAnsweredEvent)


def list_answers(actor: Actor, query: DoubtAnswerQuery) -> Page[DoubtAnswerResponse]:
    authorize_target(actor, query.target_id)
    return fetch_page(
        select_readable_answers(actor, query.target_id),
        query,
        order_by=[DoubtAnswer.created_at, DoubtAnswer.id],
        descending=True,
        serialize=DoubtAnswerResponse.model_validate,
    )


def build_answer(actor: Actor, body: DoubtAnswerCreate) -> DoubtAnswer:
    answer = DoubtAnswer(
        institute_id=actor.institute_id,
        question_id=body.question_id,
        content_id=body.content_id,
        text=body.text,
        answered_by=actor.member_id,
    )
    if body.media_url and body.media_url.startswith(RECORDING_URL_PREFIX):
        answer.recording = load_own_recording(actor, body.media_url)
    else:
        authorize_image_urls(actor, [body.media_url], field="mediaUrl")
        answer.image_url = body.media_url
    return answer


def answer_group(actor: Actor, body: DoubtAnswerCreate) -> DoubtAnswer:
    """Answer every open doubt on the target that the actor can see, and notify each student."""
    target_id = body.get_target_id()
    authorize_target(actor, target_id)
    # Two concurrent updates of the same doubts could otherwise deadlock.
    acquire_advisory_lock(f"answer_group:{target_id}")
    answer = build_answer(actor, body)
    db.session.add(answer)
    db.session.flush()
    member_ids = set(
        db.session.scalars(
            update(Doubt)
            .where(Doubt.target_id == target_id, IS_OPEN, build_doubt_condition(actor))
            .values(answer_id=answer.id)
            .returning(Doubt.member_id)
        )
    )
    if not member_ids:
        db.session.rollback()
        raise ConflictError("no_open_doubts", f"Target has no open doubts: id={target_id}")

    title = f"{answer.author_name} answered your doubt"
    notify_members(
        member_ids, NotificationKind.DOUBT_ANSWERED, title, answer.text, target_id, send_email=True
    )
    event = DoubtAnsweredEvent(**dict(TargetResponse.model_validate(answer)), answer_id=answer.id)
    DOUBT_ANSWERED.emit_after_commit(event, list(map(get_member_room, member_ids)))
    db.session.commit()
    return answer
