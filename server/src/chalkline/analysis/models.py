from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.core.database import InstituteRecord
from chalkline.exams.models import Adjustment
from chalkline.members.models import Member


class Regrade(InstituteRecord):
    """An append-only record of one change to the marking of an exam's question."""

    __tablename__ = "regrades"

    exam_id: Mapped[UUID] = mapped_column(ForeignKey("exams.id"), index=True)
    question_id: Mapped[UUID]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    previous_correct: Mapped[list[str]] = mapped_column(ARRAY(Text))
    previous_tolerance: Mapped[Decimal | None]
    previous_adjustment: Mapped[Adjustment | None]
    correct: Mapped[list[str]] = mapped_column(ARRAY(Text))
    tolerance: Mapped[Decimal | None]
    adjustment: Mapped[Adjustment | None]
    changed_score_count: Mapped[int]

    author: Mapped[Member] = relationship(lazy="joined", innerjoin=True)

    @property
    def author_name(self) -> str:
        return self.author.name
