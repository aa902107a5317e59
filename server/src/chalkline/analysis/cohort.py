"""The students that an analysis covers: an exam's batches, limited to those the actor may see."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, select

from chalkline.analysis.schemas import AnalysisBatch, AnalysisQuery
from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.exams.models import Exam
from chalkline.exams.service import load_exam
from chalkline.institutes.models import Batch
from chalkline.members.models import IS_ACTIVE_STUDENT, BatchMember, Member
from chalkline.members.scope import select_visible_batch_ids


@dataclass(frozen=True)
class Cohort:
    exam: Exam
    visible_batches: list[AnalysisBatch]
    batch_ids: list[UUID]

    @property
    def is_first_attempt(self) -> ColumnElement[bool]:
        return and_(
            Attempt.exam_id == self.exam.id,
            Attempt.batch_id.in_(self.batch_ids),
            Attempt.number == 1,
        )

    def select_absent_students(self) -> Select[str, str, str | None, str | None]:
        """Select the batch name, name, email and phone of each student who has no attempt."""
        return (
            select(func.min(Batch.name), Member.name, Member.email, Member.phone)
            .join_from(Member, BatchMember)
            .join(Batch)
            .where(
                BatchMember.batch_id.in_(self.batch_ids),
                IS_ACTIVE_STUDENT,
                Member.created_at < self.exam.closes_at,
                ~exists().where(Attempt.exam_id == self.exam.id, Attempt.member_id == Member.id),
            )
            .group_by(Member.id)
        )


def load_cohort(actor: Actor, exam_id: UUID, query: AnalysisQuery) -> Cohort:
    exam = load_exam(actor, exam_id)
    rows = db.session.execute(
        select(Batch.id, Batch.name)
        .where(Batch.id.in_(exam.batch_ids), Batch.id.in_(select_visible_batch_ids(actor)))
        .order_by(Batch.name)
    )
    batches = [AnalysisBatch.model_validate(row) for row in rows]
    batch_ids = [batch.id for batch in batches if query.batch_id in (None, batch.id)]
    if not batch_ids:
        raise NotFoundError("Batch", query.batch_id)
    return Cohort(exam, batches, batch_ids)
