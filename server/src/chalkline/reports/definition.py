"""The parts from which a report is defined. engine.py runs any such definition."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, SQLColumnExpression, case, cast, func

from chalkline.core.database import db
from chalkline.institutes.models import Institute
from chalkline.reports.schemas import ReportValueType

Expression: TypeAlias = SQLColumnExpression[Any]
Statement: TypeAlias = Select[*tuple[Any, ...]]
Bars: TypeAlias = Iterable[tuple[str, Decimal | int | None]]


@dataclass(frozen=True)
class Lookup:
    """A value from another table, in two equivalent forms.

    A page evaluates `correlated` for its own rows only. Sorting and exporting need the value for
    every row, so they join `bulk`, which selects `key` and `value`, on `row_key`.
    """

    correlated: Expression
    bulk: Statement
    row_key: Expression
    default: int | None = None


def define_aggregate(
    statement: Select[Any], group_key: Expression, row_key: Expression, default: int | None = None
) -> Lookup:
    """Look up the one aggregate of `statement`, over its rows where `group_key` is `row_key`."""
    value = statement.selected_columns[0].label("value")
    return Lookup(
        correlated=statement.where(group_key == row_key).scalar_subquery(),
        bulk=statement.with_only_columns(group_key.label("key"), value).group_by(group_key),
        row_key=row_key,
        default=default,
    )


@dataclass(frozen=True)
class Column:
    key: str
    label: str
    value: Expression | Lookup
    type: ReportValueType = ReportValueType.TEXT
    is_default: bool = True
    # A number to sort by instead of `value`, if it is cheaper to compute for every row.
    sort_value: Lookup | None = None


@dataclass(frozen=True)
class FixedFilter:
    """A filter whose choices are fixed. `choices` maps each value to its label and condition."""

    key: str
    label: str
    choices: Mapping[str, tuple[str, ColumnElement[bool]]]

    def list_choices(self) -> list[tuple[str, str]]:
        return [(value, label) for value, (label, _) in self.choices.items()]

    def build_condition(self, value: str) -> ColumnElement[bool]:
        return self.choices[value][1]

    def build_label(self, default: str | None = None) -> Expression:
        """Return the label of the first choice that a row matches, for use as a column."""
        labels = [(condition, label) for label, condition in self.choices.values()]
        return case(*labels, else_=default)


@dataclass(frozen=True)
class RecordFilter:
    """A filter whose choices are the ids and names that `records` selects."""

    key: str
    label: str
    records: Select[UUID, str]
    match_record: Callable[[UUID], ColumnElement[bool]]

    def list_choices(self) -> list[tuple[str, str]]:
        return [(str(record_id), name) for record_id, name in db.session.execute(self.records)]

    def build_condition(self, value: str) -> ColumnElement[bool]:
        return self.match_record(UUID(value))


@dataclass(frozen=True)
class Chart:
    title: str
    type: ReportValueType
    # Receives the report's rows after filtering.
    fetch_bars: Callable[[Statement], Bars]


def define_totals_chart(
    title: str, value_type: ReportValueType, aggregates_by_label: Mapping[str, Expression]
) -> Chart:
    """Define a chart with one bar for each aggregate over the report's rows."""

    def fetch_bars(rows: Statement) -> Bars:
        totals = db.session.execute(rows.with_only_columns(*aggregates_by_label.values())).one()
        return zip(aggregates_by_label, totals, strict=True)

    return Chart(title, value_type, fetch_bars)


@dataclass(frozen=True)
class Report:
    institute_id: UUID
    title: str
    # The singular noun for one row, such as "invoice".
    row_noun: str
    empty_message: str
    # The FROM and WHERE clauses, limited to one institute. It must include the student's Member.
    rows: Statement
    row_id: Expression
    # The first column is always shown, and is the default sort.
    columns: Sequence[Column]
    filters: Sequence[FixedFilter | RecordFilter]
    chart: Chart


def convert_to_local_date(timestamp: Expression, institute: Institute) -> Expression:
    return cast(func.timezone(institute.timezone, timestamp), Date)
