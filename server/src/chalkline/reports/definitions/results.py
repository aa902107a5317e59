"""One row for each student's first graded attempt at an exam: the attempt that is ranked."""

from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from chalkline.attempts.models import Attempt
from chalkline.exams.models import MAX_SCORE_SUM, Exam, ExamKind, ExamQuestion
from chalkline.institutes.models import Batch, Institute
from chalkline.institutes.service import get_local_date
from chalkline.members.models import Member
from chalkline.reports.definition import (
    Column,
    Expression,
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


def select_ranked_attempts(institute: Institute) -> tuple[Statement, Expression]:
    """Return the institute's graded first attempts, and the maximum score of each one's exam."""
    max_scores = (
        select(ExamQuestion.exam_id, func.nullif(MAX_SCORE_SUM, 0).label("total"))
        .join(Exam)
        .where(Exam.institute_id == institute.id)
        .group_by(ExamQuestion.exam_id)
        .cte()
        # Otherwise a correlated subquery would compute the totals again for each row.
        .prefix_with("MATERIALIZED")
    )
    attempts = (
        select()
        .join_from(Attempt, max_scores, max_scores.c.exam_id == Attempt.exam_id)
        .where(Attempt.number == 1, Attempt.score.is_not(None))
    )
    return attempts, max_scores.c.total


def define_rank(attempts: Statement) -> Lookup:
    peer = aliased(Attempt)
    rank = select(func.count() + 1).where(
        peer.exam_id == Attempt.exam_id,
        peer.batch_id == Attempt.batch_id,
        peer.number == 1,
        peer.score > Attempt.score,
    )
    ranks = func.rank().over(
        partition_by=(Attempt.exam_id, Attempt.batch_id), order_by=Attempt.score.desc()
    )
    return Lookup(
        correlated=rank.scalar_subquery(),
        bulk=attempts.with_only_columns(Attempt.id.label("key"), ranks.label("value")),
        row_key=Attempt.id,
    )


def define_score_filter(max_score: Expression) -> FixedFilter:
    # Comparing marks avoids a division for each row, which is slow for NUMERIC and rounds.
    is_below = {
        percent: Attempt.score < max_score * (Decimal(percent) / 100)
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
    attempts, max_score = select_ranked_attempts(institute)
    percent = func.round(Attempt.score * 100 / max_score, 1)
    taken_on = convert_to_local_date(Attempt.started_at, institute)
    score_filter = define_score_filter(max_score)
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
        # PostgreSQL drops an outer join from the queries that use none of its columns.
        rows=attempts.outerjoin(Member, Member.id == Attempt.member_id)
        .outerjoin(Exam, Exam.id == Attempt.exam_id)
        .outerjoin(Batch, Batch.id == Attempt.batch_id),
        row_id=Attempt.id,
        columns=[
            shared.NAME_COLUMN,
            Column("exam", "Test", Exam.title),
            Column("batch", "Batch", Batch.name),
            Column("takenOn", "Date", taken_on, ReportValueType.DATE),
            Column("score", "Marks", func.round(Attempt.score, 2), ReportValueType.NUMBER),
            Column("maxScore", "Out of", max_score, ReportValueType.NUMBER, is_default=False),
            Column("percent", "Score", percent, ReportValueType.PERCENT),
            Column("rank", "Rank in batch", define_rank(attempts), ReportValueType.NUMBER),
            *shared.CONTACT_COLUMNS,
        ],
        filters=[
            RecordFilter("exam", "Test", exams, lambda exam_id: Attempt.exam_id == exam_id),
            RecordFilter("batch", "Batch", batches, lambda batch_id: Attempt.batch_id == batch_id),
            score_filter,
            KIND_FILTER,
            shared.define_period_filter("Date", taken_on, get_local_date(institute)),
        ],
        chart=define_totals_chart("Results by score", ReportValueType.NUMBER, counts_by_band),
    )
