from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Numeric, Uuid, func, literal, select, update

from chalkline.analysis.models import Regrade
from chalkline.analysis.regrade_plan import RegradePlan, RescoredAttempt, plan_regrade
from chalkline.analysis.schemas import (
    RegradeAction,
    RegradeEffect,
    RegradeQuery,
    RegradeRequest,
    RegradeResponse,
)
from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.pagination import Page, fetch_page
from chalkline.exams.models import Exam, ExamQuestion
from chalkline.exams.question_copies import record_paper_change
from chalkline.exams.service import load_exam
from chalkline.notifications.models import NotificationKind
from chalkline.notifications.service import notify_members

# These name neither the question nor its key, because the exam may not be released yet.
MESSAGES_BY_ACTION = {
    RegradeAction.CORRECT_KEY: "The answer key of one question was corrected.",
    RegradeAction.FULL_MARKS: "Everyone was given full marks for one question.",
    RegradeAction.DROP: "One question was dropped and no longer counts.",
}


def preview_regrade(actor: Actor, exam_id: UUID, body: RegradeRequest) -> RegradeEffect:
    return plan_regrade(load_exam(actor, exam_id), body).effect


def regrade_question(actor: Actor, exam_id: UUID, body: RegradeRequest) -> RegradeEffect:
    # Grading holds the exam FOR SHARE. So a submit either commits before this lock is granted and
    # is rescored here, or waits for the commit and then reads the new paper_version.
    exam = load_exam(actor, exam_id, for_update=True)
    plan = plan_regrade(exam, body)
    if plan.effect.changes_marking:
        changed = [attempt for attempt in plan.attempts if attempt.score != attempt.previous_score]
        save_marking(actor, exam, body.question_id, plan)
        save_scores(changed)
        has_new_maximum = plan.effect.max_score != plan.effect.previous_max_score
        notify_members(
            {attempt.member_id for attempt in (plan.attempts if has_new_maximum else changed)},
            NotificationKind.RESULT_CHANGED,
            f"Your result changed: {exam.title}",
            MESSAGES_BY_ACTION[body.action],
            exam.id,
        )
    db.session.commit()
    return plan.effect


def save_marking(actor: Actor, exam: Exam, question_id: UUID, plan: RegradePlan) -> None:
    marking = plan.revised.model_dump(include={"correct", "tolerance", "adjustment"})
    db.session.execute(
        update(ExamQuestion).filter_by(exam_id=exam.id, question_id=question_id).values(marking)
    )
    record_paper_change(exam)
    db.session.add(
        Regrade(
            institute_id=actor.institute_id,
            exam_id=exam.id,
            question_id=question_id,
            created_by=actor.member_id,
            previous_correct=plan.previous.correct,
            previous_tolerance=plan.previous.tolerance,
            previous_adjustment=plan.previous.adjustment,
            changed_score_count=plan.effect.changed_score_count,
            **marking,
        )
    )


def save_scores(attempts: Sequence[RescoredAttempt]) -> None:
    ids = literal([attempt.id for attempt in attempts], ARRAY(Uuid))
    scores = literal([attempt.score for attempt in attempts], ARRAY(Numeric))
    rows = func.unnest(ids, scores).table_valued("id", "score").render_derived()
    db.session.execute(
        update(Attempt).where(Attempt.id == rows.c.id).values(score=rows.c.score),
        execution_options={"synchronize_session": False},
    )


def list_regrades(actor: Actor, exam_id: UUID, query: RegradeQuery) -> Page[RegradeResponse]:
    statement = select(Regrade).filter_by(exam_id=load_exam(actor, exam_id).id)
    if query.question_id:
        statement = statement.filter_by(question_id=query.question_id)
    return fetch_page(
        statement,
        query,
        order_by=[Regrade.created_at, Regrade.id],
        descending=True,
        serialize=RegradeResponse.model_validate,
    )
