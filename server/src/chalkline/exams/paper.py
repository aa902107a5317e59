"""An exam's questions as an immutable value, which each process caches."""

import secrets
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property, lru_cache
from uuid import UUID

from sqlalchemy import select

from chalkline.core.database import db
from chalkline.exams.models import ExamQuestion
from chalkline.exams.schemas import ExamQuestionContent, StaffQuestion, StudentQuestion
from chalkline.exams.shuffle import shuffle_items
from chalkline.institutes.models import Subject


@dataclass(frozen=True)
class PaperQuestion:
    index: int
    content: ExamQuestionContent
    student_view: StudentQuestion

    @property
    def staff_view(self) -> StaffQuestion:
        return StaffQuestion(
            **dict(self.student_view),
            number=self.index + 1,
            correct=self.content.correct,
            tolerance=self.content.tolerance,
            adjustment=self.content.adjustment,
        )

    def shuffle_options(self, seed: int) -> StudentQuestion:
        options = self.content.options
        if self.content.keeps_option_order or not options:
            return self.student_view
        fixed_indexes = [index for index, option in enumerate(options) if option.keeps_position]
        shuffled = shuffle_items(self.student_view.options, seed + self.index, fixed_indexes)
        return self.student_view.model_copy(update={"options": shuffled})


@dataclass(frozen=True)
class Paper:
    # In exam order.
    questions_by_id: dict[UUID, PaperQuestion]

    @cached_property
    def max_score(self) -> Decimal:
        return sum((item.content.max_score for item in self.questions_by_id.values()), Decimal(0))

    def create_order(self, seed: int, *, shuffle_questions: bool) -> list[UUID]:
        question_ids = list(self.questions_by_id)
        return shuffle_items(question_ids, seed) if shuffle_questions else question_ids

    def arrange_questions(
        self, order: Iterable[UUID], seed: int, *, shuffle_options: bool
    ) -> list[StudentQuestion]:
        questions = (self.questions_by_id[question_id] for question_id in order)
        if shuffle_options:
            return [question.shuffle_options(seed) for question in questions]
        return [question.student_view for question in questions]


def generate_seed() -> int:
    return secrets.randbits(48)


def build_paper(copies: Sequence[ExamQuestion]) -> Paper:
    subject_ids = {copy.subject_id for copy in copies}
    subjects = select(Subject.id, Subject.name).where(Subject.id.in_(subject_ids))
    subject_names = dict(db.session.execute(subjects).all())
    questions_by_id = {}
    for copy in copies:
        content = ExamQuestionContent.model_validate(copy)
        student_view = StudentQuestion(
            id=copy.question_id, subject_name=subject_names[copy.subject_id], **content.model_dump()
        )
        questions_by_id[copy.question_id] = PaperQuestion(copy.position, content, student_view)
    return Paper(questions_by_id)


@lru_cache(maxsize=128)
def load_paper(exam_id: UUID, paper_version: UUID) -> Paper:
    """Load a published exam's paper. `paper_version` is used only as part of the cache key."""
    statement = select(ExamQuestion).filter_by(exam_id=exam_id).order_by(ExamQuestion.position)
    return build_paper(db.session.scalars(statement).all())
