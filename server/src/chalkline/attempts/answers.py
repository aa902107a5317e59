"""Saves answers. This is the most frequent operation, so it is one SQL statement."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import RowMapping, select, text

from chalkline.attempts.models import Answer, Attempt
from chalkline.attempts.schemas import AnswerInput, SaveResult
from chalkline.attempts.timing import GRACE_PERIOD
from chalkline.auth.tokens import TokenClaims
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db, execute_autocommit
from chalkline.core.errors import InvalidInputError, NotFoundError
from chalkline.exams.models import Exam
from chalkline.exams.paper import Paper, load_paper
from chalkline.questions.models import QuestionType
from chalkline.questions.numbers import parse_number

# FOR SHARE blocks grading until this upsert commits, and rereads the status if grading came first.
SAVE_ANSWERS = text("""
    WITH attempt AS (
        SELECT id, status, deadline, readmit_count
        FROM attempts
        WHERE id = :attempt_id AND member_id = (
            SELECT members.id FROM auth_sessions JOIN members USING (auth_user_id)
            WHERE auth_sessions.id = :session_id AND role = 'student' AND members.status = 'active'
        )
        FOR SHARE
    ), incoming AS (
        SELECT answer.*,
               attempt.status = 'in_progress' AND attempt.deadline >= :earliest_deadline
                   AS is_accepted
        FROM attempt, json_to_recordset(CAST(:answers AS json)) AS answer (
            question_id uuid, "values" text[], sequence bigint,
            time_spent_ms integer, marked_for_review boolean
        )
    ), saved AS (
        INSERT INTO answers
            (attempt_id, question_id, answer_values, sequence, time_spent_ms, marked_for_review)
        SELECT :attempt_id, question_id, "values", sequence, time_spent_ms, marked_for_review
        FROM incoming WHERE is_accepted ORDER BY question_id
        ON CONFLICT (attempt_id, question_id) DO UPDATE
        SET answer_values = excluded.answer_values,
            sequence = excluded.sequence,
            time_spent_ms = greatest(answers.time_spent_ms, excluded.time_spent_ms),
            marked_for_review = excluded.marked_for_review
        WHERE excluded.sequence > answers.sequence
    )
    SELECT attempt.*, EXISTS (SELECT FROM incoming WHERE NOT is_accepted) AS has_rejections
    FROM attempt
""")

# A row created here has sequence -1, so any answer replaces it.
SAVE_TIME_SPENT = text("""
    INSERT INTO answers
        (attempt_id, question_id, answer_values, sequence, time_spent_ms, marked_for_review)
    SELECT :attempt_id, CAST(key AS uuid), '{}', -1, CAST(value AS integer), false
    FROM json_each_text(CAST(:time_spent_ms AS json))
    ON CONFLICT (attempt_id, question_id) DO UPDATE
    SET time_spent_ms = excluded.time_spent_ms
    WHERE excluded.time_spent_ms > answers.time_spent_ms
""")


@lru_cache(maxsize=20_000)
def load_paper_key(attempt_id: UUID, member_id: UUID) -> tuple[UUID, UUID]:
    """Check that the member owns the attempt, and return the arguments of load_paper.

    The result can be cached: an attempt's owner, questions and options never change.
    """
    rows = execute_autocommit(
        select(Exam.id, Exam.paper_version)
        .join(Attempt)
        .where(Attempt.id == attempt_id, Attempt.member_id == member_id)
    )
    if not rows:
        raise NotFoundError("Attempt", attempt_id)
    return rows[0]["id"], rows[0]["paper_version"]


def validate_answer(paper: Paper, answer: AnswerInput) -> None:
    if answer.question_id not in paper.questions_by_id:
        raise InvalidInputError(
            "unknown_question",
            f"questionId is not in this exam: questionId={answer.question_id}",
            field="questionId",
        )
    question = paper.questions_by_id[answer.question_id].content
    if question.type is not QuestionType.MULTI and len(answer.values) > 1:
        raise InvalidInputError(
            "too_many_values", f"values takes one item when type={question.type}", field="values"
        )
    if question.type is QuestionType.NUMERIC:
        for value in answer.values:
            parse_number(value, field="values")
    elif unknown_ids := set(answer.values) - {option.id for option in question.options}:
        raise InvalidInputError(
            "unknown_option", f"values holds unknown ids: {sorted(unknown_ids)}", field="values"
        )


def build_save_parameters(
    caller: Actor | TokenClaims,
    attempt_id: UUID,
    answers: Sequence[AnswerInput],
    arrival_time: datetime,
) -> dict[str, Any]:
    paper = load_paper(*load_paper_key(attempt_id, caller.member_id))
    # ON CONFLICT cannot update a row twice, so only each question's latest answer is kept.
    latest_answers: dict[UUID, AnswerInput] = {}
    for answer in sorted(answers, key=lambda answer: answer.sequence):
        answer.values = sorted(set(answer.values))
        validate_answer(paper, answer)
        latest_answers[answer.question_id] = answer
    return {
        "attempt_id": attempt_id,
        "session_id": caller.session_id,
        "earliest_deadline": arrival_time - GRACE_PERIOD,
        "answers": to_json(list(latest_answers.values()), by_alias=False).decode(),
    }


def get_saved_row(rows: Sequence[RowMapping], attempt_id: UUID) -> RowMapping:
    """SAVE_ANSWERS returns no row when the session has ended."""
    if not rows:
        raise NotFoundError("Attempt", attempt_id)
    return rows[0]


def find_rejected_sequences(saved: RowMapping, answers: Sequence[AnswerInput]) -> list[int]:
    """An answer that was stored earlier, but whose acknowledgement was lost, is not rejected."""
    if not saved["has_rejections"]:
        return []
    statement = select(Answer.question_id, Answer.sequence).filter_by(attempt_id=saved["id"])
    stored_sequences = dict(db.session.execute(statement).all())
    return [
        answer.sequence
        for answer in answers
        if answer.sequence > stored_sequences.get(answer.question_id, -1)
    ]


def save_answers(
    caller: Actor | TokenClaims, attempt_id: UUID, answers: Sequence[AnswerInput]
) -> SaveResult:
    """Save and commit `answers`. Each replaces a stored answer only if its sequence is higher."""
    parameters = build_save_parameters(caller, attempt_id, answers, get_current_time())
    saved = get_saved_row(execute_autocommit(SAVE_ANSWERS, parameters), attempt_id)
    return SaveResult(
        **saved,
        server_time=get_current_time(),
        rejected_sequences=find_rejected_sequences(saved, answers),
    )


def save_answers_in_transaction(
    actor: Actor, attempt_id: UUID, answers: Sequence[AnswerInput], arrival_time: datetime
) -> list[int]:
    """Save `answers` without committing, and return the rejected sequences."""
    if not answers:
        return []
    parameters = build_save_parameters(actor, attempt_id, answers, arrival_time)
    saved = get_saved_row(db.session.execute(SAVE_ANSWERS, parameters).mappings().all(), attempt_id)
    return find_rejected_sequences(saved, answers)


def save_time_spent(attempt: Attempt, time_spent_ms: Mapping[UUID, int]) -> None:
    questions_by_id = load_paper(attempt.exam_id, attempt.exam.paper_version).questions_by_id
    times = {key: time_ms for key, time_ms in time_spent_ms.items() if key in questions_by_id}
    if times:
        db.session.execute(
            SAVE_TIME_SPENT, {"attempt_id": attempt.id, "time_spent_ms": to_json(times).decode()}
        )
