"""Saves answers. This is the most frequent operation, so it is one SQL statement."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Executable, RowMapping, bindparam, select, text

from chalkline.attempts.binding import transfer_attempt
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
# The attempt accepts the answers whose sequence is below `sequence_limit`.
SAVE_ANSWERS = text("""
    WITH attempt AS (
        SELECT status, deadline, readmit_count, background_count,
            session_id <> :session_id AND submitted_at IS NULL AS is_bound_elsewhere,
            CASE
                WHEN deadline < :earliest_deadline OR session_id <> :session_id THEN 0
                WHEN status = 'in_progress' THEN 9223372036854775807
                WHEN status = 'locked' THEN lock_sequence
                ELSE 0
            END AS sequence_limit
        FROM attempts
        WHERE id = :attempt_id AND member_id = (
            SELECT members.id FROM auth_sessions JOIN members USING (auth_user_id)
            WHERE auth_sessions.id = :session_id AND role = 'student' AND members.status = 'active'
        )
        FOR SHARE
    ), saved AS (
        INSERT INTO answers (
            attempt_id, question_id, answer_values, sequence,
            time_spent_ms, marked_for_review, saved_at
        )
        SELECT DISTINCT ON (question_id) CAST(:attempt_id AS uuid), answer.*, :arrival_time
        FROM attempt, json_to_recordset(CAST(:answers AS json)) AS answer (
            question_id uuid, "values" text[], sequence bigint,
            time_spent_ms integer, marked_for_review boolean
        )
        WHERE sequence < sequence_limit
        ORDER BY question_id, sequence DESC
        ON CONFLICT (attempt_id, question_id) DO UPDATE
        SET answer_values = excluded.answer_values,
            sequence = excluded.sequence,
            time_spent_ms = greatest(answers.time_spent_ms, excluded.time_spent_ms),
            marked_for_review = excluded.marked_for_review,
            saved_at = excluded.saved_at
        WHERE excluded.sequence > answers.sequence
    )
    SELECT * FROM attempt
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

SELECT_PAPER_KEY = (
    select(Exam.id, Exam.paper_version)
    .join(Attempt)
    .where(Attempt.id == bindparam("attempt_id"), Attempt.member_id == bindparam("member_id"))
)


@lru_cache(maxsize=20_000)
def load_paper_key(attempt_id: UUID, member_id: UUID) -> tuple[UUID, UUID]:
    """Check that the member owns the attempt, and return the arguments of load_paper.

    The result can be cached: an attempt's owner, questions and options never change.
    """
    rows = execute_autocommit(SELECT_PAPER_KEY, {"attempt_id": attempt_id, "member_id": member_id})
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


def execute_in_transaction(
    statement: Executable, parameters: dict[str, Any]
) -> Sequence[RowMapping]:
    return db.session.execute(statement, parameters).mappings().all()


def save_answers(
    caller: Actor | TokenClaims,
    attempt_id: UUID,
    answers: Sequence[AnswerInput],
    arrival_time: datetime,
    *,
    autocommit: bool = True,
) -> SaveResult:
    """Save `answers`. Each replaces a stored answer only if its sequence is higher."""
    paper = load_paper(*load_paper_key(attempt_id, caller.member_id))
    for answer in answers:
        answer.values = sorted(set(answer.values))
        validate_answer(paper, answer)

    execute = execute_autocommit if autocommit else execute_in_transaction
    rows = execute(
        SAVE_ANSWERS,
        {
            "attempt_id": attempt_id,
            "session_id": caller.session_id,
            "arrival_time": arrival_time,
            "earliest_deadline": arrival_time - GRACE_PERIOD,
            "answers": to_json(answers, by_alias=False).decode(),
        },
    )
    if not rows:
        raise NotFoundError("Attempt", attempt_id)
    state = dict(rows[0])
    if state["is_bound_elsewhere"]:
        transfer_attempt(caller.session_id, attempt_id)
        db.session.commit()
        return save_answers(caller, attempt_id, answers, arrival_time)
    ignored_answers = [answer for answer in answers if answer.sequence >= state["sequence_limit"]]
    return SaveResult(
        **state,
        id=attempt_id,
        server_time=get_current_time(),
        rejected_sequences=find_unstored_sequences(attempt_id, ignored_answers),
    )


def find_unstored_sequences(attempt_id: UUID, answers: Sequence[AnswerInput]) -> list[int]:
    """An answer that was stored earlier, but whose acknowledgement was lost, is not rejected."""
    if not answers:
        return []
    statement = select(Answer.question_id, Answer.sequence).filter_by(attempt_id=attempt_id)
    stored_sequences = dict(db.session.execute(statement).all())
    return [
        answer.sequence
        for answer in answers
        if answer.sequence > stored_sequences.get(answer.question_id, -1)
    ]


def save_time_spent(attempt: Attempt, time_spent_ms: Mapping[UUID, int]) -> None:
    questions_by_id = load_paper(attempt.exam_id, attempt.exam.paper_version).questions_by_id
    times = {key: time_ms for key, time_ms in time_spent_ms.items() if key in questions_by_id}
    if times:
        db.session.execute(
            SAVE_TIME_SPENT, {"attempt_id": attempt.id, "time_spent_ms": to_json(times).decode()}
        )
