from flask import Response

from chalkline.analysis import exports, progress, ranks, regrades, service
from chalkline.analysis.schemas import (
    AccuracyBreakdown,
    AnalysisQuery,
    ExamAnalysis,
    RankedAttempt,
    RankQuery,
    RegradeEffect,
    RegradeQuery,
    RegradeRequest,
    RegradeResponse,
    ScoreTrend,
)
from chalkline.core.access import STAFF, STUDENTS, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.tables.writing import create_csv_response

router = Router("analysis")


@router.get("/exams/<uuid:id>/analysis", roles=STAFF)
def get_exam_analysis(path: IdPath, query: AnalysisQuery) -> ExamAnalysis:
    return service.analyze_exam(get_actor(), path.id, query)


@router.get("/exams/<uuid:id>/analysis/export", roles=STAFF)
def export_exam_analysis(path: IdPath, query: AnalysisQuery) -> Response:
    """Return each question's figures as CSV."""
    rows = exports.export_questions(get_actor(), path.id, query)
    return create_csv_response("questions.csv", rows)


@router.get("/exams/<uuid:id>/ranks", roles=STAFF)
def list_ranks(path: IdPath, query: RankQuery) -> Page[RankedAttempt]:
    """List the graded first attempts by batch, then by rank."""
    return ranks.list_ranks(get_actor(), path.id, query)


@router.get("/exams/<uuid:id>/ranks/export", roles=STAFF)
def export_ranks(path: IdPath, query: AnalysisQuery) -> Response:
    """Return the rank list as CSV, followed by the absent students."""
    return create_csv_response("ranks.csv", exports.export_ranks(get_actor(), path.id, query))


@router.get("/exams/<uuid:id>/regrades", roles=STAFF)
def list_regrades(path: IdPath, query: RegradeQuery) -> Page[RegradeResponse]:
    return regrades.list_regrades(get_actor(), path.id, query)


@router.post("/exams/<uuid:id>/regrades/preview", roles=STAFF)
def preview_regrade(path: IdPath, body: RegradeRequest) -> RegradeEffect:
    """Return what the regrade would change. Nothing is stored."""
    return regrades.preview_regrade(get_actor(), path.id, body)


@router.post("/exams/<uuid:id>/regrades", roles=STAFF)
def regrade_question(path: IdPath, body: RegradeRequest) -> RegradeEffect:
    """Change how one question is marked, in every attempt. Repeating it changes nothing."""
    return regrades.regrade_question(get_actor(), path.id, body)


@router.get("/progress/scores", roles=STUDENTS)
def get_score_trend() -> ScoreTrend:
    return progress.get_score_trend(get_actor())


@router.get("/progress/accuracy", roles=STUDENTS)
def get_accuracy_breakdown() -> AccuracyBreakdown:
    return progress.get_accuracy_breakdown(get_actor())
