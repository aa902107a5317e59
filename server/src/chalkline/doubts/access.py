"""Which doubts and answers an actor may read."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select, tuple_

from chalkline.attempts.models import Attempt
from chalkline.content.loaders import select_visible_content
from chalkline.content.models import Content
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.doubts.models import Doubt, DoubtAnswer
from chalkline.exams.models import Exam, ExamQuestion
from chalkline.members.scope import select_visible_batch_ids
from chalkline.results.release import SHOWS_SOLUTIONS

# Joins a doubt and its attempt to the copy of the question that the student answered.
IS_DOUBTED_COPY = and_(
    ExamQuestion.exam_id == Attempt.exam_id, ExamQuestion.question_id == Doubt.question_id
)
# Copies of one bank question differ in these columns if it was edited between two exams.
WORDING_COLUMNS = (
    ExamQuestion.text,
    ExamQuestion.options,
    func.coalesce(ExamQuestion.image_url, ""),
)


def select_releasing_attempts(actor: Actor, question_id: UUID) -> Select[Attempt]:
    """Select the student's attempts whose results show the question and its key."""
    return (
        select(Attempt)
        .join_from(Attempt, Exam)
        .join(ExamQuestion)
        .where(Attempt.member_id == actor.member_id, Attempt.score.is_not(None))
        .where(ExamQuestion.question_id == question_id, SHOWS_SOLUTIONS)
        .correlate(None)
    )


def build_doubt_condition(actor: Actor) -> ColumnElement[bool]:
    if actor.role is Role.MANAGEMENT:
        return Doubt.institute_id == actor.institute_id
    if actor.role is Role.TEACHER:
        return Doubt.batch_id.in_(select_visible_batch_ids(actor))
    # A readmit can reopen a practice attempt, which hides its solutions again.
    is_reopened = (
        exists().where(Attempt.id == Doubt.attempt_id, Attempt.score.is_(None)).correlate(Doubt)
    )
    return and_(Doubt.member_id == actor.member_id, ~is_reopened)


def build_target_condition(actor: Actor, target_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a student may raise a doubt on the target."""
    return or_(
        select_releasing_attempts(actor, target_id).exists(),
        select_visible_content(actor).where(Content.id == target_id).exists(),
    )


def select_readable_answers(actor: Actor, target_id: UUID) -> Select[DoubtAnswer]:
    """Select the answers to the actor's doubts and, for a student, to other students' doubts."""
    answers = select(DoubtAnswer).filter_by(institute_id=actor.institute_id, target_id=target_id)
    answered_doubts = select(Doubt.id).where(Doubt.answer_id == DoubtAnswer.id)
    answers_visible_doubt = answered_doubts.where(build_doubt_condition(actor)).exists()
    if actor.role is not Role.STUDENT:
        return answers.where(answers_visible_doubt)

    # An answer about another wording of the question could reveal the key of a later exam.
    released_wordings = select_releasing_attempts(actor, target_id).with_only_columns(
        *WORDING_COLUMNS
    )
    covers_unreleased_wording = (
        answered_doubts.join(Attempt, Attempt.id == Doubt.attempt_id)
        .join(ExamQuestion, IS_DOUBTED_COPY)
        .where(tuple_(*WORDING_COLUMNS).not_in(released_wordings))
        .exists()
    )
    is_shared = and_(build_target_condition(actor, target_id), ~covers_unreleased_wording)
    return answers.where(or_(answers_visible_doubt, is_shared))


def authorize_target(actor: Actor, target_id: UUID) -> None:
    conditions: list[ColumnElement[bool]] = [
        exists().where(Doubt.target_id == target_id, build_doubt_condition(actor))
    ]
    if actor.role is Role.STUDENT:
        conditions.append(build_target_condition(actor, target_id))
    if not db.session.scalar(select(or_(*conditions))):
        raise NotFoundError("Doubt target", target_id)
