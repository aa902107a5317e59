"""One row for each active student who was on the roster of a class that has ended."""

from sqlalchemy import ColumnElement, Numeric, cast, func, select
from sqlalchemy.orm import aliased

from chalkline.institutes.models import Institute
from chalkline.live_classes.models import AttendanceSummary
from chalkline.members.models import Member, MemberStatus
from chalkline.reports.definition import (
    Column,
    FixedFilter,
    Report,
    convert_to_local_date,
    define_totals_chart,
)
from chalkline.reports.definitions import shared
from chalkline.reports.schemas import ReportValueType


def build_below_condition(percent: int) -> ColumnElement[bool]:
    summary = AttendanceSummary
    return summary.recent_attended_count * 100 < summary.recent_class_count * percent


RECENT_FILTER = FixedFilter(
    "recent",
    "Last 30 days",
    {
        "90-100": (
            "90% and above",
            ~build_below_condition(90) & (AttendanceSummary.recent_class_count > 0),
        ),
        "75-90": ("75–89%", build_below_condition(90) & ~build_below_condition(75)),
        "0-75": ("Below 75%", build_below_condition(75)),
    },
)


def define_report(institute: Institute) -> Report:
    summary = AttendanceSummary
    is_inactive = (
        select(aliased(Member))
        .filter_by(id=summary.member_id, status=MemberStatus.INACTIVE)
        .exists()
    )
    overall_percent = func.round(
        cast(summary.attended_count, Numeric) * 100 / summary.class_count, 1
    )
    missed_count = summary.class_count - summary.attended_count
    last_date = convert_to_local_date(summary.last_joined_at, institute)
    counts_by_band = {
        label: func.count().filter(condition) for label, condition in RECENT_FILTER.choices.values()
    }
    return Report(
        institute_id=institute.id,
        title="Attendance",
        row_noun="student",
        empty_message="Attendance appears here after the first live class ends.",
        # PostgreSQL drops an outer join from the queries that use none of its columns.
        rows=select()
        .outerjoin_from(summary, Member)
        .where(summary.institute_id == institute.id, ~is_inactive),
        row_id=summary.member_id,
        columns=[
            shared.NAME_COLUMN,
            shared.define_batch_column(institute, summary.member_id),
            Column(
                "recentPercent", "Last 30 days", summary.recent_percent, ReportValueType.PERCENT
            ),
            Column("overallPercent", "Overall", overall_percent, ReportValueType.PERCENT),
            Column("attendedCount", "Attended", summary.attended_count, ReportValueType.NUMBER),
            Column("missedCount", "Missed", missed_count, ReportValueType.NUMBER),
            Column("minutes", "Minutes", summary.minutes, ReportValueType.NUMBER, is_default=False),
            Column("lastDate", "Last attended", last_date, ReportValueType.DATE, is_default=False),
            *shared.CONTACT_COLUMNS,
        ],
        filters=[shared.define_batch_filter(institute, summary.member_id), RECENT_FILTER],
        chart=define_totals_chart(
            "Attendance in the last 30 days", ReportValueType.NUMBER, counts_by_band
        ),
    )
