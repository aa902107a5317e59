"""One row for each student."""

from sqlalchemy import BigInteger, Double, cast, func, select

from chalkline.attempts.models import Attempt
from chalkline.core.access import Role
from chalkline.core.database import db
from chalkline.institutes.models import Batch, Institute
from chalkline.institutes.service import get_local_date
from chalkline.invoices.models import Invoice
from chalkline.invoices.queries import build_overdue_condition
from chalkline.members.models import BatchMember, Member, MemberStatus
from chalkline.reports.definition import (
    Bars,
    Chart,
    Column,
    Expression,
    FixedFilter,
    Lookup,
    Report,
    Statement,
    convert_to_local_date,
    define_aggregate,
)
from chalkline.reports.definitions import shared
from chalkline.reports.definitions.results import MAX_SCORE, select_ranked_attempts
from chalkline.reports.schemas import ReportValueType

STATUS_FILTER = FixedFilter(
    "status",
    "Status",
    {
        "active": ("Active", Member.status == MemberStatus.ACTIVE),
        "inactive": ("Deactivated", Member.status == MemberStatus.INACTIVE),
    },
)


def count_students_by_batch(rows: Statement) -> Bars:
    counts = (
        rows.outerjoin(BatchMember)
        .with_only_columns(BatchMember.batch_id, func.count().label("student_count"))
        .group_by(BatchMember.batch_id)
        .subquery()
    )
    statement = (
        select(func.coalesce(Batch.name, "No batch"), counts.c.student_count)
        .outerjoin_from(counts, Batch, Batch.id == counts.c.batch_id)
        .order_by(counts.c.student_count.desc(), Batch.name)
    )
    return db.session.execute(statement).all()


def define_fees_filter(institute: Institute) -> FixedFilter:
    invoices = select(Invoice.id).where(Invoice.member_id == Member.id)
    has_balance = invoices.where(~Invoice.is_closed).exists()
    is_overdue = invoices.where(build_overdue_condition(get_local_date(institute))).exists()
    choices = {
        "overdue": ("Fees overdue", is_overdue),
        "unpaid": ("Fees to pay", has_balance),
        "paid": ("Nothing to pay", ~has_balance),
    }
    return FixedFilter("fees", "Fees", choices)


def define_result_aggregate(
    institute: Institute, aggregate: Expression, default: int | None = None
) -> Lookup:
    statement = select_ranked_attempts(institute).with_only_columns(aggregate)
    return define_aggregate(statement, Attempt.member_id, Member.id, default)


def define_mean_column(institute: Institute) -> Column:
    mean_percent = func.round(func.avg(Attempt.score * 100 / MAX_SCORE), 1)
    # Averaging floats is much faster than NUMERIC. Whole numbers have the same sum in any order.
    billionths = func.round(cast(Attempt.score, Double) * 1e9 / cast(MAX_SCORE, Double))
    return Column(
        "meanPercent",
        "Average score",
        define_result_aggregate(institute, mean_percent),
        ReportValueType.PERCENT,
        sort_value=define_result_aggregate(institute, cast(func.avg(billionths), BigInteger)),
    )


def define_report(institute: Institute) -> Report:
    balances = select(func.sum(Invoice.balance)).where(
        Invoice.institute_id == institute.id, ~Invoice.is_closed
    )
    balance = define_aggregate(balances, Invoice.member_id, Member.id, default=0)
    exam_count = define_result_aggregate(institute, func.count(), default=0)
    enrolled_on = convert_to_local_date(Member.created_at, institute)
    return Report(
        institute_id=institute.id,
        title="Students",
        row_noun="student",
        empty_message="Students appear here once they are enrolled.",
        rows=select()
        .select_from(Member)
        .where(Member.institute_id == institute.id, Member.role == Role.STUDENT),
        row_id=Member.id,
        columns=[
            shared.NAME_COLUMN,
            shared.define_batch_column(institute, Member.id),
            define_mean_column(institute),
            Column("balance", "Fee balance", balance, ReportValueType.MONEY),
            Column(
                "examCount", "Tests taken", exam_count, ReportValueType.NUMBER, is_default=False
            ),
            Column("status", "Status", STATUS_FILTER.build_label(), is_default=False),
            Column("enrolledOn", "Enrolled", enrolled_on, ReportValueType.DATE, is_default=False),
            *shared.CONTACT_COLUMNS,
        ],
        filters=[
            shared.define_batch_filter(institute, Member.id),
            define_fees_filter(institute),
            STATUS_FILTER,
        ],
        chart=Chart("Students by batch", ReportValueType.NUMBER, count_students_by_batch),
    )
