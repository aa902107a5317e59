"""One row for each student's first graded attempt at an exam: the attempt that is ranked."""

from decimal import Decimal

from sqlalchemy import func, select

from chalkline.analysis.ranks import CORRELATED_RANK, WINDOW_RANK
from chalkline.attempts.models import Attempt
from chalkline.exams.models import Exam, ExamKind
from chalkline.institutes.models import Batch, Institute
from chalkline.members.models import Member
from chalkline.reports.definition import (
    Column,
    FixedFilter,
    Lookup,
    RecordFilter,
    Report,
    Statement,
    convert_to_local_date,
    define_totals_chart,
)
from chalkline.reports.definitions import shared
from chalkline.reports.schemas import ReportValueType

KIND_FILTER = FixedFilter(
    "kind",
    "Kind",
    {
        "exam": ("Exams", Exam.kind == ExamKind.EXAM),
        "practice": ("Practice tests", Exam.kind == ExamKind.PRACTICE),
    },
)

# An exam whose questions were all dropped has no percentage.
MAX_SCORE = func.nullif(Exam.max_score, 0, type_=Exam.max_score.type)


def select_ranked_attempts(institute: Institute) -> Statement:
    # PostgreSQL drops an outer join from the queries that use none of its columns.
    return (
        select()
        .outerjoin_from(Attempt, Exam)
        .where(
            Attempt.institute_id == institute.id, Attempt.number == 1, Attempt.score.is_not(None)
        )
    )


def define_rank(attempts: Statement) -> Lookup:
    return Lookup(
        correlated=CORRELATED_RANK,
        bulk=attempts.with_only_columns(Attempt.id.label("key"), WINDOW_RANK.label("value")),
        row_key=Attempt.id,
    )


def define_score_filter() -> FixedFilter:
    # Comparing marks avoids a division for each row, which is slow for NUMERIC and rounds.
    is_below = {
        percent: Attempt.score < MAX_SCORE * (Decimal(percent) / 100)
        for percent in (20, 40, 60, 80)
    }
    return FixedFilter(
        "score",
        "Score",
        {
            "80-100": ("80% and above", ~is_below[80]),
            "60-80": ("60–79%", ~is_below[60] & is_below[80]),
            "40-60": ("40–59%", ~is_below[40] & is_below[60]),
            "20-40": ("20–39%", is_below[40] & ~is_below[20]),
            "0-20": ("Below 20%", is_below[20]),
        },
    )


def define_report(institute: Institute) -> Report:
    attempts = select_ranked_attempts(institute)
    percent = func.round(Attempt.score * 100 / MAX_SCORE, 1)
    taken_on = convert_to_local_date(Attempt.started_at, institute)
    score_filter = define_score_filter()
    exams = (
        select(Exam.id, Exam.title)
        .filter_by(institute_id=institute.id, has_attempts=True)
        .order_by(Exam.opens_at.desc())
    )
    batches = shared.select_batch_names(institute)
    counts_by_band = {
        label: func.count().filter(condition) for label, condition in score_filter.choices.values()
    }
    return Report(
        institute_id=institute.id,
        title="Results",
        row_noun="result",
        empty_message="Results appear here once students submit a test.",
        rows=attempts.outerjoin(Member, Member.id == Attempt.member_id).outerjoin(
            Batch, Batch.id == Attempt.batch_id
        ),
        row_id=Attempt.id,
        columns=[
            shared.NAME_COLUMN,
            Column("exam", "Test", Exam.title),
            Column("batch", "Batch", Batch.name),
            Column("takenOn", "Date", taken_on, ReportValueType.DATE),
            Column("score", "Marks", func.round(Attempt.score, 2), ReportValueType.NUMBER),
            Column("maxScore", "Out of", MAX_SCORE, ReportValueType.NUMBER, is_default=False),
            Column("percent", "Score", percent, ReportValueType.PERCENT),
            Column("rank", "Rank in batch", define_rank(attempts), ReportValueType.NUMBER),
            *shared.CONTACT_COLUMNS,
        ],
        filters=[
            RecordFilter("exam", "Test", exams, lambda exam_id: Attempt.exam_id == exam_id),
            RecordFilter("batch", "Batch", batches, lambda batch_id: Attempt.batch_id == batch_id),
            score_filter,
            KIND_FILTER,
            shared.define_period_filter("Date", Attempt.started_at, institute),
        ],
        chart=define_totals_chart("Results by score", ReportValueType.NUMBER, counts_by_band),
    )
