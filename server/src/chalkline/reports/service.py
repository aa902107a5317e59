"""The list of reports, and each manager's remembered settings."""

from collections.abc import Callable

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page
from chalkline.institutes.models import Institute
from chalkline.institutes.schemas import LabelledValue
from chalkline.institutes.service import load_institute
from chalkline.reports.definition import Report
from chalkline.reports.definitions import attendance, fees, results, students
from chalkline.reports.engine import choose_columns
from chalkline.reports.models import ReportPreference
from chalkline.reports.schemas import (
    ReportColumnResponse,
    ReportFilterResponse,
    ReportResponse,
    ReportSettings,
)

# The app shows the reports in this order.
DEFINITIONS_BY_KEY: dict[str, Callable[[Institute], Report]] = {
    "students": students.define_report,
    "fees": fees.define_report,
    "results": results.define_report,
    "attendance": attendance.define_report,
}
EMPTY_SETTINGS = ReportSettings(columns=[], filters=[], sort="", descending=False)


def load_report(actor: Actor, key: str) -> Report:
    if key not in DEFINITIONS_BY_KEY:
        raise NotFoundError("Report", key)
    return DEFINITIONS_BY_KEY[key](load_institute(actor))


def list_reports(actor: Actor) -> Page[ReportResponse]:
    institute = load_institute(actor)
    preferences = db.session.scalars(select(ReportPreference).filter_by(member_id=actor.member_id))
    settings_by_key = {
        preference.report_key: ReportSettings.model_validate(preference.settings)
        for preference in preferences
    }
    reports = [
        describe_report(key, define_report(institute), settings_by_key.get(key, EMPTY_SETTINGS))
        for key, define_report in DEFINITIONS_BY_KEY.items()
    ]
    return Page(items=reports, next_cursor=None, total_count=len(reports))


def describe_filters(report: Report) -> list[ReportFilterResponse]:
    return [
        ReportFilterResponse(
            key=report_filter.key,
            label=report_filter.label,
            choices=[
                LabelledValue(value=f"{report_filter.key}:{value}", label=label)
                for value, label in report_filter.list_choices()
            ],
        )
        for report_filter in report.filters
    ]


def describe_report(key: str, report: Report, saved: ReportSettings) -> ReportResponse:
    """Describe `report`, without the saved settings that name something that no longer exists."""
    filters = describe_filters(report)
    selections = {choice.value for report_filter in filters for choice in report_filter.choices}
    column_keys = [column.key for column in report.columns]
    columns = choose_columns(report, [item for item in saved.columns if item in column_keys])
    return ReportResponse(
        key=key,
        title=report.title,
        row_noun=report.row_noun,
        empty_message=report.empty_message,
        columns=[ReportColumnResponse.model_validate(column) for column in report.columns],
        filters=filters,
        settings=ReportSettings(
            columns=[column.key for column in columns],
            filters=[selection for selection in saved.filters if selection in selections],
            sort=saved.sort if saved.sort in column_keys else column_keys[0],
            descending=saved.descending,
        ),
    )


def save_settings(actor: Actor, key: str, settings: ReportSettings) -> None:
    load_report(actor, key)
    values = {"settings": settings.model_dump()}
    db.session.execute(
        insert(ReportPreference)
        .values(member_id=actor.member_id, report_key=key, **values)
        .on_conflict_do_update(constraint="pk_report_preferences", set_=values)
    )
    db.session.commit()
