"""Columns and filters that several reports have."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, Text, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from chalkline.institutes.models import Batch, Institute
from chalkline.members.models import BatchMember, Member
from chalkline.reports.definition import (
    Column,
    Expression,
    FixedFilter,
    RecordFilter,
    define_aggregate,
)

NAME_COLUMN = Column("name", "Student", Member.name)
CONTACT_COLUMNS = (
    Column("phone", "Phone", Member.phone, is_default=False),
    Column("email", "Email", Member.email, is_default=False),
)


def select_batch_names(institute: Institute) -> Select[UUID, str]:
    return select(Batch.id, Batch.name).filter_by(institute_id=institute.id).order_by(Batch.name)


def define_batch_column(
    institute: Institute, member_id: Expression, *, is_default: bool = True
) -> Column:
    names = func.string_agg(Batch.name, aggregate_order_by(literal(", "), Batch.name), type_=Text)
    statement = (
        select(names).join_from(BatchMember, Batch).where(Batch.institute_id == institute.id)
    )
    lookup = define_aggregate(statement, BatchMember.member_id, member_id)
    return Column("batch", "Batch", lookup, is_default=is_default)


def define_period_filter(label: str, day: Expression, today: date) -> FixedFilter:
    this_month = today.replace(day=1)
    last_month = (this_month - timedelta(days=1)).replace(day=1)
    next_month = (this_month + timedelta(days=31)).replace(day=1)
    this_year = today.replace(month=1, day=1)
    choices = {
        "this_month": ("This month", (day >= this_month) & (day < next_month)),
        "last_month": ("Last month", (day >= last_month) & (day < this_month)),
        "this_year": ("This year", day.between(this_year, today.replace(month=12, day=31))),
        "earlier": ("Before this year", day < this_year),
    }
    return FixedFilter("period", label, choices)


def define_batch_filter(institute: Institute, member_id: Expression) -> RecordFilter:
    member_ids = select(BatchMember.member_id).correlate(None)
    return RecordFilter(
        "batch",
        "Batch",
        select_batch_names(institute),
        lambda batch_id: member_id.in_(member_ids.filter_by(batch_id=batch_id)),
    )
