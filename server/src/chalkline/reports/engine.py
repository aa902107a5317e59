"""Filters, sorts, pages, charts and exports a Report."""

from collections.abc import Iterator, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Numeric, Text, func

from chalkline.core.database import db
from chalkline.core.errors import InvalidInputError
from chalkline.core.pagination import MIN_INDEX_SCAN_ROW_COUNT, Page, count_rows, fetch_page
from chalkline.members.models import LOWERCASE_NAME, Member
from chalkline.reports.definition import Column, Expression, Lookup, Report, Statement
from chalkline.reports.schemas import (
    ReportBar,
    ReportChart,
    ReportPageQuery,
    ReportQuery,
    ReportRow,
    ReportScope,
    ReportValueType,
)

EXPORT_CHUNK_ROW_COUNT = 2000
# Keyset pagination cannot compare NULL, so a missing number sorts as this one.
LOWEST_NUMBER = -(10**18)


def find_column(report: Report, key: str, field: str) -> Column:
    for column in report.columns:
        if column.key == key:
            return column
    raise InvalidInputError("unknown_column", f"{field} names no column: key={key!r}", field=field)


def choose_columns(report: Report, keys: Sequence[str]) -> list[Column]:
    """Return the first column and those in `keys`, or the default columns if `keys` is empty."""
    chosen_keys = {find_column(report, key, "columns").key for key in keys}
    first_column, *other_columns = report.columns
    return [first_column] + [
        column
        for column in other_columns
        if (column.key in chosen_keys if keys else column.is_default)
    ]


def filter_rows(report: Report, scope: ReportScope) -> Statement:
    rows = report.rows
    filters_by_key = {report_filter.key: report_filter for report_filter in report.filters}
    for selection in scope.filters:
        key, _, value = selection.partition(":")
        try:
            rows = rows.where(filters_by_key[key].build_condition(value))
        except (KeyError, ValueError) as error:
            raise InvalidInputError(
                "unknown_filter", f"filters has an unknown item: {selection!r}", field="filters"
            ) from error
    if scope.search:
        rows = rows.where(Member.name.icontains(scope.search, autoescape=True))
    if scope.member_id:
        rows = rows.where(Member.id == scope.member_id)
    return rows


def apply_default(value: Expression, lookup: Lookup) -> Expression:
    return value if lookup.default is None else func.coalesce(value, lookup.default)


def get_page_value(column: Column) -> Expression:
    value = column.value
    return apply_default(value.correlated, value) if isinstance(value, Lookup) else value


def join_value(rows: Statement, value: Expression | Lookup) -> tuple[Statement, Expression]:
    """Return `rows` with the join that computes `value` for every row, and its expression."""
    if not isinstance(value, Lookup):
        return rows, value
    bulk = value.bulk.subquery()
    return rows.outerjoin(bulk, bulk.c.key == value.row_key), apply_default(bulk.c.value, value)


def find_sort_column(report: Report, query: ReportQuery) -> Column:
    return find_column(report, query.sort, "sort") if query.sort else report.columns[0]


def join_sort_key(rows: Statement, column: Column) -> tuple[Statement, Expression]:
    rows, value = join_value(rows, column.sort_value or column.value)
    if column.type is ReportValueType.DATE:
        return rows, func.coalesce(value, date.min, type_=Date)
    if column.sort_value or column.type is not ReportValueType.TEXT:
        return rows, func.coalesce(value, LOWEST_NUMBER, type_=Numeric)
    if value is Member.name:
        return rows, LOWERCASE_NAME
    return rows, func.lower(func.coalesce(value, ""), type_=Text)


def list_rows(report: Report, query: ReportPageQuery) -> Page[ReportRow]:
    """Find the ids of the page's rows first, so that cells are computed for those rows only."""
    columns = choose_columns(report, query.columns)
    matching_rows = filter_rows(report, query)
    total_count = count_rows(matching_rows.with_only_columns(report.row_id))
    rows, sort_key = join_sort_key(matching_rows, find_sort_column(report, query))
    if sort_key is LOWERCASE_NAME and total_count >= MIN_INDEX_SCAN_ROW_COUNT:
        # This condition lets PostgreSQL read the page in the order of ix_members_name.
        rows = rows.where(Member.institute_id == report.institute_id)
    page: Page[UUID] = fetch_page(
        rows.with_only_columns(report.row_id),
        query,
        order_by=[sort_key, report.row_id],
        serialize=lambda row_id: row_id,
        descending=query.descending,
        total_count=total_count,
    )
    statement = report.rows.with_only_columns(
        report.row_id, Member.id, *map(get_page_value, columns)
    ).where(report.row_id.in_(page.items))
    rows_by_id = {
        row_id: ReportRow(id=row_id, member_id=member_id, cells=format_cells(columns, values))
        for row_id, member_id, *values in db.session.execute(statement)
    }
    return page.replace_items([rows_by_id[key] for key in page.items if key in rows_by_id])


def format_cells(columns: list[Column], values: Sequence[Any]) -> dict[str, str | None]:
    return {
        column.key: None if value is None else str(value)
        for column, value in zip(columns, values, strict=True)
    }


def export_rows(report: Report, query: ReportQuery) -> Iterator[Sequence[object]]:
    """Yield the header, and then every matching row."""
    columns = choose_columns(report, query.columns)
    rows, sort_key = join_sort_key(filter_rows(report, query), find_sort_column(report, query))
    values = []
    for column in columns:
        rows, value = join_value(rows, column.value)
        values.append(value)
    order = [key.desc() if query.descending else key for key in (sort_key, report.row_id)]
    statement = rows.with_only_columns(*values).order_by(*order)
    yield [column.label for column in columns]
    yield from db.session.execute(statement.execution_options(yield_per=EXPORT_CHUNK_ROW_COUNT))


def build_chart(report: Report, scope: ReportScope) -> ReportChart:
    chart = report.chart
    bars = [
        ReportBar(label=label, value=str(value or 0))
        for label, value in chart.fetch_bars(filter_rows(report, scope))
    ]
    return ReportChart(title=chart.title, type=chart.type, bars=bars)
