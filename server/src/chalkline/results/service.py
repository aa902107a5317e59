from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select

from chalkline.attempts.marking import ANSWERED_OUTCOMES, Mark, Outcome, mark_answer, sum_marks
from chalkline.attempts.models import Attempt
from chalkline.attempts.schemas import SubmitRequest
from chalkline.attempts.service import (
    load_answers,
    load_current_attempt,
    serialize_state,
    submit_attempt,
)
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import ConflictError
from chalkline.exams.models import ExamQuestion
from chalkline.exams.paper import Paper, PaperQuestion, load_paper
from chalkline.exams.schemas import ExamSummary
from chalkline.members.models import Member
from chalkline.results.release import release_exam_if_due
from chalkline.results.schemas import (
    AttemptResult,
    BatchStanding,
    ResultQuestion,
    SubjectScore,
    SubmitResult,
)

SELECT_BATCH_STANDING = select(
    (func.count().filter(Attempt.score > bindparam("score")) + 1).label("rank"),
    func.count(Attempt.score).label("ranked_count"),
    func.avg(Attempt.score).label("batch_mean"),
    func.max(Attempt.score).label("top_score"),
).where(
    Attempt.exam_id == bindparam("exam_id"),
    Attempt.batch_id == bindparam("batch_id"),
    Attempt.number == 1,
    Attempt.score.is_not(None),
)


class MarkedQuestion(NamedTuple):
    question: PaperQuestion
    values: list[str]
    time_spent_ms: int
    mark: Mark


def submit_for_result(actor: Actor, attempt_id: UUID, body: SubmitRequest) -> SubmitResult:
    attempt, rejected_sequences = submit_attempt(actor, attempt_id, body)
    return SubmitResult(
        **dict(serialize_state(attempt)),
        rejected_sequences=rejected_sequences,
        result=None if attempt.score is None else build_result(actor, attempt),
    )


def get_result(actor: Actor, attempt_id: UUID) -> AttemptResult:
    return build_result(actor, load_current_attempt(actor, attempt_id))


def build_result(actor: Actor, attempt: Attempt) -> AttemptResult:
    if attempt.score is None:
        raise ConflictError("attempt_not_graded", f"Attempt has no result: status={attempt.status}")
    exam = attempt.exam
    release_status = release_exam_if_due(exam)
    is_staff = actor.role is not Role.STUDENT
    shows_solutions = exam.shows_solutions or is_staff

    paper = load_paper(exam.id, exam.paper_version)
    marked = mark_questions(attempt, paper)
    marks = [item.mark for item in marked.values()]
    answered_count = sum(mark.outcome in ANSWERED_OUTCOMES for mark in marks)
    correct_count = sum(mark.outcome is Outcome.CORRECT for mark in marks)
    return AttemptResult(
        **dict(get_batch_standing(attempt)),
        attempt_id=attempt.id,
        attempt_number=attempt.number,
        student_name=db.session.get_one(Member, attempt.member_id).name if is_staff else None,
        exam=ExamSummary.model_validate(exam),
        started_at=attempt.started_at,
        score=attempt.score,
        max_score=paper.max_score,
        negative_marks=-sum_marks(mark for mark in marks if mark.outcome is Outcome.WRONG),
        accuracy=correct_count / answered_count if answered_count else None,
        question_count=len(marks),
        answered_count=answered_count,
        time_spent_ms=sum(item.time_spent_ms for item in marked.values()),
        subjects=sum_scores_by_subject(list(marked.values())),
        is_rank_final=exam.released_at is not None,
        solutions_at=None if shows_solutions else release_status.expected_at,
        questions=serialize_questions(attempt, paper, marked) if shows_solutions else [],
    )


def mark_questions(attempt: Attempt, paper: Paper) -> dict[UUID, MarkedQuestion]:
    answers_by_question_id = {answer.question_id: answer for answer in load_answers(attempt)}
    marked = {}
    for question_id, question in paper.questions_by_id.items():
        answer = answers_by_question_id.get(question_id)
        values, time_spent_ms = (answer.values, answer.time_spent_ms) if answer else ([], 0)
        mark = mark_answer(question.content, values)
        marked[question_id] = MarkedQuestion(question, values, time_spent_ms, mark)
    return marked


def get_batch_standing(attempt: Attempt) -> BatchStanding:
    first_attempt = attempt
    if attempt.number > 1:
        first_attempt = db.session.scalars(
            select(Attempt).filter_by(
                exam_id=attempt.exam_id, member_id=attempt.member_id, number=1
            )
        ).one()
    parameters = {
        "exam_id": first_attempt.exam_id,
        "batch_id": first_attempt.batch_id,
        "score": first_attempt.score,
    }
    standing = db.session.connection().execute(SELECT_BATCH_STANDING, parameters).one()
    return BatchStanding.model_validate(standing)


def sum_scores_by_subject(marked: Sequence[MarkedQuestion]) -> list[SubjectScore]:
    items_by_subject_id = defaultdict(list)
    for item in marked:
        items_by_subject_id[item.question.content.subject_id].append(item)
    return [
        SubjectScore(
            subject_id=subject_id,
            name=items[0].question.student_view.subject_name,
            score=sum_marks(item.mark for item in items),
            max_score=sum(item.question.content.max_score for item in items),
        )
        for subject_id, items in items_by_subject_id.items()
    ]


def serialize_questions(
    attempt: Attempt, paper: Paper, marked: dict[UUID, MarkedQuestion]
) -> list[ResultQuestion]:
    """Return the questions and options in the order that the student saw."""
    mean_times = select(ExamQuestion.question_id, ExamQuestion.mean_time_ms).filter_by(
        exam_id=attempt.exam_id
    )
    mean_times_by_question_id = dict(db.session.execute(mean_times).all())
    views = paper.arrange_questions(
        attempt.order, attempt.seed, shuffle_options=attempt.exam.shuffle_options
    )
    questions = []
    for view in views:
        item = marked[view.id]
        questions.append(
            ResultQuestion(
                **dict(view),
                values=item.values,
                correct=item.question.content.correct,
                explanation=item.question.content.explanation,
                outcome=item.mark.outcome,
                score=sum_marks([item.mark]),
                time_spent_ms=item.time_spent_ms,
                mean_time_ms=mean_times_by_question_id[view.id],
            )
        )
    return questions
