from flask import Response

from chalkline.core.access import MANAGEMENT, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.reports import engine, service
from chalkline.reports.schemas import (
    ReportChart,
    ReportPageQuery,
    ReportPath,
    ReportQuery,
    ReportResponse,
    ReportRow,
    ReportScope,
    ReportSettings,
)
from chalkline.tables.writing import create_csv_response

router = Router("reports")


@router.get("/reports", roles=MANAGEMENT)
def list_reports() -> Page[ReportResponse]:
    return service.list_reports(get_actor())


@router.put("/reports/<key>/settings", roles=MANAGEMENT)
def save_report_settings(path: ReportPath, body: ReportSettings) -> None:
    service.save_settings(get_actor(), path.key, body)


@router.get("/reports/<key>/rows", roles=MANAGEMENT)
def list_report_rows(path: ReportPath, query: ReportPageQuery) -> Page[ReportRow]:
    return engine.list_rows(service.load_report(get_actor(), path.key), query)


@router.get("/reports/<key>/chart", roles=MANAGEMENT)
def get_report_chart(path: ReportPath, query: ReportScope) -> ReportChart:
    return engine.build_chart(service.load_report(get_actor(), path.key), query)


@router.get("/reports/<key>/export", roles=MANAGEMENT)
def export_report(path: ReportPath, query: ReportQuery) -> Response:
    rows = engine.export_rows(service.load_report(get_actor(), path.key), query)
    return create_csv_response(f"{path.key}.csv", rows)
