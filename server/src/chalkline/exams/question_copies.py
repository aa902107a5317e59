"""Copies bank questions into an exam and applies its marking scheme."""

from decimal import Decimal
from uuid import uuid4

from sqlalchemy import delete, select

from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.exams.models import MAX_SCORE_SUM, Exam, ExamQuestion
from chalkline.exams.schemas import PaperSettings
from chalkline.questions.models import CONTENT_FIELD_NAMES, Question, QuestionContent

# The exam fields that determine the copies.
COPY_FIELD_NAMES = frozenset(
    {"question_ids", "marks_override", "negative_override", "partial_override"}
)


def copy_questions(
    actor: Actor, settings: Exam | PaperSettings, exam: Exam | None
) -> list[ExamQuestion]:
    """Return unsaved copies. A question deleted from the bank keeps its copy from `exam`."""
    stored_copies = select(ExamQuestion).filter_by(exam_id=exam.id if exam else None)
    bank_questions = select(Question).where(
        Question.id.in_(settings.question_ids), Question.institute_id == actor.institute_id
    )
    sources_by_id: dict[object, QuestionContent] = {
        **{copy.question_id: copy for copy in db.session.scalars(stored_copies)},
        **{question.id: question for question in db.session.scalars(bank_questions)},
    }
    scheme = {
        "marks": settings.marks_override,
        "negative": settings.negative_override,
        "partial": settings.partial_override,
    }
    overrides = {name: value for name, value in scheme.items() if value is not None}

    copies = []
    for position, question_id in enumerate(settings.question_ids):
        if question_id not in sources_by_id:
            raise NotFoundError("Question", question_id)
        content = {name: getattr(sources_by_id[question_id], name) for name in CONTENT_FIELD_NAMES}
        copies.append(
            ExamQuestion(question_id=question_id, position=position, **content | overrides)
        )
    return copies


def replace_copies(exam: Exam, copies: list[ExamQuestion]) -> None:
    db.session.execute(delete(ExamQuestion).filter_by(exam_id=exam.id))
    for copy in copies:
        copy.exam_id = exam.id
    db.session.add_all(copies)
    record_paper_change(exam)


def record_paper_change(exam: Exam) -> None:
    """Call this after every change to the ExamQuestion rows of `exam`."""
    exam.paper_version = uuid4()
    max_score = db.session.scalar(select(MAX_SCORE_SUM).where(ExamQuestion.exam_id == exam.id))
    exam.max_score = max_score or Decimal(0)
