"""The rows of the analysis's CSV files."""

from collections.abc import Iterator
from string import ascii_uppercase
from uuid import UUID

from sqlalchemy import select

from chalkline.analysis.cohort import load_cohort
from chalkline.analysis.ranks import WINDOW_RANK
from chalkline.analysis.schemas import AnalysisQuery
from chalkline.analysis.service import analyze_exam
from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.schemas import round_marks
from chalkline.exams.models import Adjustment, ExamStatus
from chalkline.exams.schemas import StaffQuestion
from chalkline.institutes.models import Batch
from chalkline.members.models import Member

ADJUSTMENT_LABELS = {Adjustment.FULL_MARKS: "Full marks", Adjustment.DROPPED: "Dropped"}


def export_ranks(actor: Actor, exam_id: UUID, query: AnalysisQuery) -> Iterator[list[object]]:
    cohort = load_cohort(actor, exam_id, query)
    max_score = cohort.exam.max_score
    attempts = db.session.execute(
        select(WINDOW_RANK, Attempt.score, Batch.name, Member.name, Member.email, Member.phone)
        .join_from(Attempt, Member)
        .join(Batch, Batch.id == Attempt.batch_id)
        .where(cohort.is_first_attempt)
        .order_by(Batch.name, WINDOW_RANK, Member.name)
    )
    yield ["Batch", "Student", "Email", "Phone", "Status", "Rank", "Marks", "Out of", "Percent"]
    empty_cells = [None] * 4
    for rank, score, *student in attempts:
        if score is None:
            yield [*student, "Not submitted", *empty_cells]
        else:
            percent = round_marks(score * 100 / max_score) if max_score else None
            yield [*student, "Submitted", rank, round_marks(score), round_marks(max_score), percent]
    absent_label = "Absent" if cohort.exam.status is ExamStatus.CLOSED else "Not started"
    for row in db.session.execute(cohort.select_absent_students().order_by(Member.name)):
        yield [*row, absent_label, *empty_cells]


def format_key(question: StaffQuestion) -> str:
    if question.adjustment:
        return ADJUSTMENT_LABELS[question.adjustment]
    letters = {option.id: ascii_uppercase[index] for index, option in enumerate(question.options)}
    return ", ".join(sorted(letters.get(value, value) for value in question.correct))


def round_statistic(value: float | None) -> float | None:
    return None if value is None else round(value, 3)


def export_questions(actor: Actor, exam_id: UUID, query: AnalysisQuery) -> Iterator[list[object]]:
    items = analyze_exam(actor, exam_id, query).questions
    option_count = max((len(item.question.options) for item in items), default=0)
    yield [
        *["Number", "Subject", "Question", "Key", "Correct", "Blank", "Mean seconds"],
        *["Facility", "Discrimination"],
        *(f"Picked {letter}" for letter in ascii_uppercase[:option_count]),
    ]
    for item in items:
        question = item.question
        counts = [count.student_count for count in item.value_counts] if question.options else []
        yield [
            question.number,
            question.subject_name,
            question.text,
            format_key(question),
            None if question.adjustment else item.correct_count,
            item.blank_count,
            None if item.mean_time_ms is None else round(item.mean_time_ms / 1000),
            round_statistic(item.facility),
            round_statistic(item.discrimination),
            *counts,
            *[None] * (option_count - len(counts)),
        ]
