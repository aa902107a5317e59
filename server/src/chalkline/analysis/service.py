import statistics
from fractions import Fraction
from uuid import UUID

from sqlalchemy import func, select

from chalkline.analysis.answer_groups import (
    AnswerGroup,
    calculate_mean_time_ms,
    count_values,
    find_suspected_key,
    load_answer_groups,
    merge_groups_by_mark,
)
from chalkline.analysis.cohort import load_cohort
from chalkline.analysis.schemas import AnalysisQuery, ExamAnalysis, ExamAttendance, QuestionAnalysis
from chalkline.analysis.statistics import (
    MarkMoments,
    build_histogram,
    calculate_alpha,
    calculate_discrimination,
    calculate_moments,
    calculate_score_variance,
)
from chalkline.attempts.marking import Outcome
from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.exams.models import Adjustment
from chalkline.exams.paper import PaperQuestion, load_paper
from chalkline.exams.schemas import ExamSummary


def analyze_exam(actor: Actor, exam_id: UUID, query: AnalysisQuery) -> ExamAnalysis:
    # One snapshot keeps the scores, answers and keys consistent during submits and regrades.
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})

    cohort = load_cohort(actor, exam_id, query)
    paper = load_paper(cohort.exam.id, cohort.exam.paper_version)
    first_scores = db.session.scalars(select(Attempt.score).where(cohort.is_first_attempt)).all()
    scores = [score for score in first_scores if score is not None]
    score_variance = calculate_score_variance(scores)
    groups_by_question_id = load_answer_groups(cohort, paper, scores)

    questions, mark_variances = [], []
    for question_id, question in paper.questions_by_id.items():
        groups = groups_by_question_id[question_id]
        moments = calculate_moments(merge_groups_by_mark(groups))
        questions.append(analyze_question(question, groups, moments, score_variance))
        if question.content.adjustment is not Adjustment.DROPPED:
            mark_variances.append(moments.variance)

    absent_count = select(func.count()).select_from(cohort.select_absent_students().subquery())
    return ExamAnalysis(
        exam=ExamSummary.model_validate(cohort.exam),
        batches=cohort.visible_batches,
        attendance=ExamAttendance(
            submitted_count=len(scores),
            unfinished_count=len(first_scores) - len(scores),
            absent_count=db.session.scalars(absent_count).one(),
        ),
        max_score=paper.max_score,
        mean=statistics.mean(scores) if scores else None,
        median=statistics.median(scores) if scores else None,
        top_score=max(scores, default=None),
        alpha=calculate_alpha(mark_variances, score_variance),
        histogram=build_histogram(scores, paper.max_score),
        questions=questions,
    )


def analyze_question(
    question: PaperQuestion,
    groups: list[AnswerGroup],
    moments: MarkMoments,
    score_variance: Fraction,
) -> QuestionAnalysis:
    max_score = Fraction(question.content.max_score)
    has_students = any(group.student_count for group in groups)
    return QuestionAnalysis(
        question=question.staff_view,
        value_counts=count_values(question.content, groups),
        correct_count=sum(
            group.student_count for group in groups if group.mark.outcome is Outcome.CORRECT
        ),
        blank_count=sum(group.student_count for group in groups if not group.values),
        mean_time_ms=calculate_mean_time_ms(groups),
        facility=float(moments.mean / max_score) if has_students and max_score else None,
        discrimination=calculate_discrimination(moments, score_variance),
        suspected_key=find_suspected_key(groups),
    )
