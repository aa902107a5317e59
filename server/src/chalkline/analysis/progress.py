"""A student's progress over their most recent graded first attempts."""

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import Select, and_, func, select

from chalkline.analysis.schemas import (
    AccuracyBreakdown,
    ScoreTrend,
    SubjectAccuracy,
    TopicAccuracy,
    TrendPoint,
)
from chalkline.attempts.marking import ANSWERED_OUTCOMES, Outcome, mark_answer
from chalkline.attempts.models import Answer, Attempt
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.exams.models import Exam, ExamQuestion
from chalkline.institutes.models import Subject
from chalkline.results.release import SHOWS_SOLUTIONS

RECENT_EXAM_COUNT = 20
WEAKEST_TOPIC_COUNT = 5
MIN_TOPIC_ANSWER_COUNT = 2


def select_recent_attempts(actor: Actor) -> Select[UUID]:
    return (
        select(Attempt.id.label("attempt_id"))
        .join(Exam)
        .where(Attempt.member_id == actor.member_id, Attempt.number == 1)
        .where(Attempt.score.is_not(None))
        .order_by(Attempt.started_at.desc(), Attempt.id)
        .limit(RECENT_EXAM_COUNT)
    )


def get_score_trend(actor: Actor) -> ScoreTrend:
    rows = db.session.execute(
        select_recent_attempts(actor).add_columns(
            Exam.title.label("exam_title"), Attempt.started_at, Attempt.score, Exam.max_score
        )
    ).all()
    # An exam whose questions were all dropped has no percentage.
    return ScoreTrend(
        points=[TrendPoint.model_validate(row) for row in reversed(rows) if row.max_score]
    )


def count_outcomes_by_topic(actor: Actor) -> dict[tuple[str, str], Counter[Outcome]]:
    """Return the outcomes of the answered questions, by subject name and topic."""
    # Accuracy in a small topic would reveal a key, so unreleased exams are excluded.
    attempts = (
        select_recent_attempts(actor).add_columns(Attempt.exam_id).where(SHOWS_SOLUTIONS).subquery()
    )
    rows = db.session.execute(
        select(Subject.name, ExamQuestion.topic, Answer.values)
        .add_columns(ExamQuestion.type, ExamQuestion.correct, ExamQuestion.tolerance)
        .add_columns(ExamQuestion.marks, ExamQuestion.negative)
        .add_columns(ExamQuestion.partial, ExamQuestion.adjustment)
        .join_from(attempts, Answer, Answer.attempt_id == attempts.c.attempt_id)
        .join(
            ExamQuestion,
            and_(
                ExamQuestion.exam_id == attempts.c.exam_id,
                ExamQuestion.question_id == Answer.question_id,
            ),
        )
        .join(Subject, Subject.id == ExamQuestion.subject_id)
        .where(func.cardinality(Answer.values) > 0)
    )
    outcomes_by_topic: dict[tuple[str, str], Counter[Outcome]] = defaultdict(Counter)
    for row in rows:
        outcome = mark_answer(row, row.values).outcome
        if outcome in ANSWERED_OUTCOMES:
            outcomes_by_topic[row.name, row.topic][outcome] += 1
    return outcomes_by_topic


def summarize_outcomes(subject_name: str, outcomes: Counter[Outcome]) -> SubjectAccuracy:
    return SubjectAccuracy(
        subject_name=subject_name,
        correct_count=outcomes[Outcome.CORRECT],
        answered_count=outcomes.total(),
        accuracy=outcomes[Outcome.CORRECT] / outcomes.total(),
    )


def get_accuracy_breakdown(actor: Actor) -> AccuracyBreakdown:
    outcomes_by_subject: dict[str, Counter[Outcome]] = defaultdict(Counter)
    weak_topics = []
    for (subject_name, topic), outcomes in sorted(count_outcomes_by_topic(actor).items()):
        outcomes_by_subject[subject_name] += outcomes
        summary = summarize_outcomes(subject_name, outcomes)
        if topic and summary.answered_count >= MIN_TOPIC_ANSWER_COUNT and summary.accuracy < 1:
            weak_topics.append(TopicAccuracy(**dict(summary), topic=topic))
    weak_topics.sort(key=lambda topic: (topic.accuracy, -topic.answered_count))
    return AccuracyBreakdown(
        subjects=[summarize_outcomes(*item) for item in outcomes_by_subject.items()],
        weakest_topics=weak_topics[:WEAKEST_TOPIC_COUNT],
    )
