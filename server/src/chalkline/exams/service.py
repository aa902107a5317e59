from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, and_, func, select, update
from sqlalchemy.orm import selectinload, undefer

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import apply_changes, db
from chalkline.core.errors import ConflictError, InvalidInputError, NotFoundError
from chalkline.core.pagination import Page, fetch_page
from chalkline.exams.models import Exam, ExamBatch, ExamStatus
from chalkline.exams.paper import build_paper, generate_seed, load_paper
from chalkline.exams.question_copies import COPY_FIELD_NAMES, copy_questions, replace_copies
from chalkline.exams.schemas import (
    ExamCreate,
    ExamQuery,
    ExamResponse,
    ExamUpdate,
    PreviewRequest,
    PreviewResponse,
)
from chalkline.exams.signals import exam_changed
from chalkline.members.scope import authorize_batches, select_visible_batch_ids
from chalkline.questions.models import Question
from chalkline.questions.signals import question_deleted

EDITABLE_AFTER_FIRST_ATTEMPT = frozenset({"title", "closes_at", "max_attempts", "alert_lead_min"})


def select_visible_exams(actor: Actor) -> Select[Exam]:
    """Select the exams of a staff member's batches, drafts included."""
    return select(Exam).where(
        Exam.institute_id == actor.institute_id,
        Exam.batch_links.any(ExamBatch.batch_id.in_(select_visible_batch_ids(actor))),
    )


def load_exam(actor: Actor, exam_id: UUID, *, for_update: bool = False) -> Exam:
    statement = select_visible_exams(actor).where(Exam.id == exam_id)
    if for_update:
        statement = statement.with_for_update(of=Exam, key_share=True)
    exam = db.session.scalar(statement.execution_options(populate_existing=for_update))
    if exam is None:
        raise NotFoundError("Exam", exam_id)
    return exam


def build_status_condition(status: ExamStatus) -> ColumnElement[bool]:
    now = get_current_time()
    is_published = Exam.published_at.is_not(None)
    return {
        ExamStatus.DRAFT: ~is_published,
        ExamStatus.SCHEDULED: and_(is_published, Exam.opens_at > now),
        ExamStatus.OPEN: and_(is_published, Exam.opens_at <= now, Exam.closes_at > now),
        ExamStatus.CLOSED: and_(is_published, Exam.closes_at <= now),
    }[status]


def list_exams(actor: Actor, query: ExamQuery) -> Page[ExamResponse]:
    statement = select_visible_exams(actor).options(
        selectinload(Exam.batch_links), undefer(Exam.question_ids)
    )
    if query.status:
        statement = statement.where(build_status_condition(query.status))
    if query.batch_id:
        statement = statement.where(Exam.batch_links.any(batch_id=query.batch_id))
    if query.search:
        statement = statement.where(Exam.title.icontains(query.search, autoescape=True))
    return fetch_page(
        statement,
        query,
        order_by=[Exam.opens_at, Exam.id],
        descending=query.status is not ExamStatus.SCHEDULED,
        serialize=ExamResponse.model_validate,
    )


def create_exam(actor: Actor, body: ExamCreate) -> Exam:
    exam = Exam(
        institute_id=actor.institute_id,
        created_by=actor.member_id,
        **body.model_dump(by_alias=False, exclude={"batch_ids"}),
    )
    validate_window(exam)
    assign_batches(actor, exam, body.batch_ids)
    refresh_copies(actor, exam)
    db.session.add(exam)
    db.session.commit()
    return exam


def update_exam(actor: Actor, exam_id: UUID, body: ExamUpdate) -> Exam:
    exam = load_exam(actor, exam_id, for_update=True)
    changes = {
        name: value
        for name, value in body.get_changes(exclude=("batch_ids",)).items()
        if value != getattr(exam, name)
    }
    validate_changes(exam, changes)
    if "batch_ids" in body.model_fields_set:
        assign_batches(actor, exam, body.batch_ids)
    apply_changes(exam, changes)
    validate_window(exam)
    if "closes_at" in changes:
        # An exam that nobody took revealed no key, so rescheduling it undoes its release.
        exam.released_at = None
    if changes.keys() & COPY_FIELD_NAMES:
        refresh_copies(actor, exam)
    if exam.published_at:
        exam_changed.send(exam)
    db.session.commit()
    return exam


def publish_exam(actor: Actor, exam_id: UUID) -> Exam:
    exam = load_exam(actor, exam_id, for_update=True)
    if exam.published_at:
        return exam
    if not exam.question_ids:
        raise InvalidInputError("no_questions", "questionIds is empty", field="questionIds")
    if exam.closes_at <= get_current_time():
        raise InvalidInputError(
            "window_ended", f"closesAt is in the past: closesAt={exam.closes_at}", field="closesAt"
        )
    exam.published_at = get_current_time()
    refresh_copies(actor, exam)
    exam_changed.send(exam)
    db.session.commit()
    return exam


def withdraw_exam(actor: Actor, exam_id: UUID) -> Exam:
    exam = load_unattempted_exam(actor, exam_id)
    exam.published_at = None
    exam.released_at = None
    exam_changed.send(exam)
    db.session.commit()
    return exam


def delete_exam(actor: Actor, exam_id: UUID) -> None:
    db.session.delete(load_unattempted_exam(actor, exam_id))
    db.session.commit()


def preview_exam(actor: Actor, body: PreviewRequest) -> PreviewResponse:
    exam = load_exam(actor, body.exam_id) if body.exam_id else None
    if (
        exam
        and exam.published_at
        and all(getattr(exam, name) == getattr(body, name) for name in COPY_FIELD_NAMES)
    ):
        paper = load_paper(exam.id, exam.paper_version)
    else:
        paper = build_paper(copy_questions(actor, body, exam))
    seed = generate_seed()
    order = paper.create_order(seed, shuffle_questions=body.shuffle_questions)
    questions = paper.arrange_questions(order, seed, shuffle_options=body.shuffle_options)
    return PreviewResponse(questions=questions, max_score=paper.max_score)


def load_unattempted_exam(actor: Actor, exam_id: UUID) -> Exam:
    exam = load_exam(actor, exam_id, for_update=True)
    if exam.has_attempts:
        raise ConflictError("exam_has_attempts", f"Exam has attempts: id={exam_id}")
    return exam


def refresh_copies(actor: Actor, exam: Exam) -> None:
    """Check that the exam's questions exist and, if it is published, store new copies."""
    copies = copy_questions(actor, exam, exam)
    if exam.published_at:
        replace_copies(exam, copies)


def assign_batches(actor: Actor, exam: Exam, batch_ids: list[UUID]) -> None:
    links_by_batch_id = {link.batch_id: link for link in exam.batch_links}
    # A teacher can neither add nor remove another teacher's batch.
    authorize_batches(actor, links_by_batch_id.keys() ^ set(batch_ids))
    exam.batch_links = [
        links_by_batch_id.get(batch_id) or ExamBatch(batch_id=batch_id) for batch_id in batch_ids
    ]


def validate_window(exam: Exam) -> None:
    if exam.closes_at <= exam.opens_at:
        raise InvalidInputError(
            "invalid_window",
            f"closesAt must be after opensAt: opensAt={exam.opens_at}, closesAt={exam.closes_at}",
            field="closesAt",
        )


def validate_changes(exam: Exam, changes: dict[str, Any]) -> None:
    if not exam.has_attempts:
        return
    if fixed_names := changes.keys() - EDITABLE_AFTER_FIRST_ATTEMPT:
        field = to_camel(min(fixed_names))
        raise ConflictError(
            "exam_has_attempts", f"{field} is fixed after the first attempt", field=field
        )
    if exam.released_at and "closes_at" in changes:
        raise ConflictError("exam_released", "closesAt is fixed after release", field="closesAt")


@question_deleted.connect
def remove_question_from_drafts(question: Question) -> None:
    db.session.execute(
        update(Exam)
        .where(
            Exam.institute_id == question.institute_id,
            Exam.published_at.is_(None),
            Exam.question_ids.contains([question.id]),
        )
        .values(question_ids=func.array_remove(Exam.question_ids, question.id))
    )
