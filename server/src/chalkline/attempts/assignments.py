"""The exams assigned to a student, with that student's attempts."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    and_,
    case,
    exists,
    func,
    or_,
    select,
    union,
)

from chalkline.attempts.models import Answer, Attempt
from chalkline.attempts.schemas import (
    AssignedExam,
    AssignedExamQuery,
    AssignmentTab,
    AttemptSummary,
)
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page, fetch_page
from chalkline.exams.models import MAX_SCORE_SUM, Exam, ExamBatch, ExamQuestion, ExamStatus
from chalkline.exams.schemas import ExamSummary
from chalkline.exams.service import build_status_condition
from chalkline.members.models import Member
from chalkline.members.scope import select_visible_batch_ids
from chalkline.questions.models import QuestionType


def select_assigned_exams(actor: Actor) -> Select[Exam]:
    """Select the published exams of the student's batches, and any that the student has taken."""
    exam_ids = union(
        select(ExamBatch.exam_id).where(ExamBatch.batch_id.in_(select_visible_batch_ids(actor))),
        select(Attempt.exam_id).where(Attempt.member_id == actor.member_id),
    )
    return select(Exam).where(Exam.id.in_(exam_ids), Exam.published_at.is_not(None))


def build_tab_condition(actor: Actor, tab: AssignmentTab) -> ColumnElement[bool]:
    is_own_attempt = and_(Attempt.exam_id == Exam.id, Attempt.member_id == actor.member_id)
    attempt_count = select(func.count()).where(is_own_attempt).scalar_subquery()
    match tab:
        case AssignmentTab.UPCOMING:
            return build_status_condition(ExamStatus.SCHEDULED)
        case AssignmentTab.AVAILABLE:
            return or_(
                exists().where(is_own_attempt, Attempt.submitted_at.is_(None)),
                and_(build_status_condition(ExamStatus.OPEN), attempt_count < Exam.max_attempts),
            )
        case AssignmentTab.COMPLETED:
            enrolled_at = select(Member.created_at).filter_by(id=actor.member_id).scalar_subquery()
            is_missed = and_(
                build_status_condition(ExamStatus.CLOSED),
                attempt_count == 0,
                Exam.closes_at > enrolled_at,
            )
            return or_(exists().where(is_own_attempt, Attempt.submitted_at.is_not(None)), is_missed)


def list_assigned_exams(actor: Actor, query: AssignedExamQuery) -> Page[AssignedExam]:
    page = fetch_page(
        select_assigned_exams(actor).where(build_tab_condition(actor, query.tab)),
        query,
        order_by=[
            Exam.closes_at if query.tab is AssignmentTab.AVAILABLE else Exam.opens_at,
            Exam.id,
        ],
        descending=query.tab is AssignmentTab.COMPLETED,
        serialize=ExamSummary.model_validate,
    )
    return page.replace_items(describe_exams(actor, page.items))


def get_assigned_exam(actor: Actor, exam_id: UUID) -> AssignedExam:
    exam = db.session.scalar(select_assigned_exams(actor).where(Exam.id == exam_id))
    if exam is None:
        raise NotFoundError("Exam", exam_id)
    return describe_exams(actor, [ExamSummary.model_validate(exam)])[0]


def select_answered_count() -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Answer.attempt_id == Attempt.id, func.cardinality(Answer.values) > 0)
        .scalar_subquery()
    )


def load_attempt_summaries(actor: Actor, exam_ids: list[UUID]) -> dict[UUID, list[AttemptSummary]]:
    rows = db.session.execute(
        select(
            Attempt.exam_id,
            Attempt.id,
            Attempt.number,
            Attempt.status,
            Attempt.deadline,
            Attempt.submitted_at,
            Attempt.score,
            select_answered_count().label("answered_count"),
        )
        .where(Attempt.member_id == actor.member_id, Attempt.exam_id.in_(exam_ids))
        .order_by(Attempt.number.desc())
    )
    summaries_by_exam_id = defaultdict(list)
    for row in rows:
        summaries_by_exam_id[row.exam_id].append(AttemptSummary.model_validate(row))
    return summaries_by_exam_id


def describe_exams(actor: Actor, exams: Sequence[ExamSummary]) -> list[AssignedExam]:
    exam_ids = [exam.id for exam in exams]
    marks, negative = ExamQuestion.marks, ExamQuestion.negative
    is_partial = and_(ExamQuestion.partial, ExamQuestion.type == QuestionType.MULTI)
    paper_rows = db.session.execute(
        select(
            ExamQuestion.exam_id,
            func.count().label("question_count"),
            MAX_SCORE_SUM.label("max_score"),
            case((func.min(marks) == func.max(marks), func.min(marks))).label("marks"),
            case((func.min(negative) == func.max(negative), func.min(negative))).label("negative"),
            func.bool_or(is_partial).label("has_partial_marking"),
        )
        .where(ExamQuestion.exam_id.in_(exam_ids))
        .group_by(ExamQuestion.exam_id)
    ).mappings()
    papers_by_exam_id = {row["exam_id"]: row for row in paper_rows}
    attempts_by_exam_id = load_attempt_summaries(actor, exam_ids)
    return [
        AssignedExam(
            **dict(exam),
            **papers_by_exam_id[exam.id],
            attempts=attempts_by_exam_id[exam.id],
            attempts_left=max(0, exam.max_attempts - len(attempts_by_exam_id[exam.id])),
        )
        for exam in exams
    ]
