"""What a teacher sees of one attempt, and the teacher's verdict on the student's identity."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.attempts.loaders import load_attempt, lock_attempt
from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.exams.schemas import ExamSummary
from chalkline.images.service import get_image_path
from chalkline.members.models import Member
from chalkline.proctoring.models import (
    IdentityReview,
    IdentityVerdict,
    ProctorEvent,
    ProctorEventType,
    Readmission,
    ReferencePhoto,
)
from chalkline.proctoring.monitor import load_attempt_row
from chalkline.proctoring.schemas import ProctorEventResponse, ProctorReport, ReadmissionResponse


def find_selfie_id(attempt: Attempt) -> UUID | None:
    selfies = select(ProctorEvent.image_id).filter_by(
        attempt_id=attempt.id, type=ProctorEventType.SELFIE
    )
    return db.session.scalar(selfies.order_by(ProctorEvent.at).limit(1))


def find_reference_photo_id(attempt: Attempt) -> UUID | None:
    return db.session.scalar(select(ReferencePhoto.image_id).filter_by(member_id=attempt.member_id))


def build_image_url(attempt: Attempt, image_id: UUID | None) -> str | None:
    return f"/attempts/{attempt.id}/proctor-images/{image_id}" if image_id else None


def get_report(actor: Actor, attempt_id: UUID) -> ProctorReport:
    attempt = load_attempt(actor, attempt_id)
    events = select(ProctorEvent).filter_by(attempt_id=attempt.id).order_by(ProctorEvent.at)
    readmissions = (
        select(
            Readmission.id,
            Readmission.created_at.label("at"),
            Readmission.extra_minutes,
            Member.name.label("teacher_name"),
        )
        .join(Member, Member.id == Readmission.readmitted_by)
        .where(Readmission.attempt_id == attempt.id)
        .order_by(Readmission.created_at)
    )
    return ProctorReport(
        exam=ExamSummary.model_validate(attempt.exam),
        is_released=attempt.exam.released_at is not None,
        question_count=len(attempt.order),
        student=load_attempt_row(attempt),
        selfie_url=build_image_url(attempt, find_selfie_id(attempt)),
        reference_photo_url=build_image_url(attempt, find_reference_photo_id(attempt)),
        events=[
            ProctorEventResponse(
                id=event.id,
                type=event.type,
                at=event.at,
                image_url=build_image_url(attempt, event.image_id),
            )
            for event in db.session.scalars(events)
        ],
        readmissions=list(
            map(ReadmissionResponse.model_validate, db.session.execute(readmissions))
        ),
    )


def load_image_path(actor: Actor, attempt_id: UUID, image_id: UUID) -> Path:
    attempt = load_attempt(actor, attempt_id)
    event_id = db.session.scalar(
        select(ProctorEvent.id).filter_by(attempt_id=attempt.id, image_id=image_id)
    )
    if event_id is None and image_id != find_reference_photo_id(attempt):
        raise NotFoundError("Image", image_id)
    return get_image_path(image_id)


def review_identity(actor: Actor, attempt_id: UUID, verdict: IdentityVerdict) -> ProctorReport:
    attempt = lock_attempt(actor, attempt_id)
    selfie_id = find_selfie_id(attempt)
    if selfie_id is None:
        raise NotFoundError("Selfie of attempt", attempt_id)

    db.session.merge(
        IdentityReview(attempt_id=attempt.id, verdict=verdict, reviewed_by=actor.member_id)
    )
    photo = {"member_id": attempt.member_id, "image_id": selfie_id}
    if verdict is IdentityVerdict.CONFIRMED:
        db.session.execute(insert(ReferencePhoto).values(photo).on_conflict_do_nothing())
    else:
        db.session.execute(delete(ReferencePhoto).filter_by(**photo))
    attempt.updated_at = get_current_time()
    db.session.commit()
    return get_report(actor, attempt_id)
