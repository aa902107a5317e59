"""Columns and filters that several reports have."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Select, Text, func, select
from sqlalchemy.orm import InstrumentedAttribute

from chalkline.institutes.models import Batch, Institute
from chalkline.institutes.service import get_day_start, get_local_date
from chalkline.members.models import BatchMember, Member
from chalkline.reports.definition import (
    Column,
    Expression,
    FixedFilter,
    Lookup,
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


def define_first_batch_index(institute: Institute, member_id: Expression) -> Lookup:
    """Look up the alphabetical index of a student's first batch."""
    index = func.row_number().over(order_by=[func.lower(Batch.name), Batch.id]).label("name_index")
    batches = select(Batch.id, index).filter_by(institute_id=institute.id).subquery()
    statement = select(func.min(batches.c.name_index)).join_from(BatchMember, batches)
    return define_aggregate(statement, BatchMember.member_id, member_id)


def define_batch_column(
    institute: Institute, member_id: Expression, *, is_default: bool = True
) -> Column:
    # An ORDER BY inside string_agg would start a separate sort for each student.
    links = (
        select(BatchMember.member_id, Batch.name)
        .join(Batch)
        .where(Batch.institute_id == institute.id)
        .order_by(BatchMember.member_id, func.lower(Batch.name))
        .subquery()
    )
    names = select(func.string_agg(links.c.name, ", ", type_=Text))
    lookup = define_aggregate(names, links.c.member_id, member_id)
    sort_value = define_first_batch_index(institute, member_id)
    return Column("batch", "Batch", lookup, is_default=is_default, sort_value=sort_value)


def define_period_filter(
    label: str, column: InstrumentedAttribute[Any], institute: Institute
) -> FixedFilter:
    """Filter a date or a timestamp `column` by the institute's calendar."""

    def is_before(day: date) -> ColumnElement[bool]:
        # Converting the bound, not the column, lets PostgreSQL use the column's statistics.
        is_timestamp = isinstance(column.type, DateTime)
        return column < (get_day_start(institute, day) if is_timestamp else day)

    today = get_local_date(institute)
    this_month = today.replace(day=1)
    last_month = (this_month - timedelta(days=1)).replace(day=1)
    next_month = (this_month + timedelta(days=31)).replace(day=1)
    this_year = today.replace(month=1, day=1)
    next_year = this_year.replace(year=today.year + 1)
    choices = {
        "this_month": ("This month", ~is_before(this_month) & is_before(next_month)),
        "last_month": ("Last month", ~is_before(last_month) & is_before(this_month)),
        "this_year": ("This year", ~is_before(this_year) & is_before(next_year)),
        "earlier": ("Before this year", is_before(this_year)),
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
