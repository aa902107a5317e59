from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import Base


class ReportPreference(Base):
    """The ReportSettings that one manager last chose for one report."""

    __tablename__ = "report_preferences"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    report_key: Mapped[str] = mapped_column(primary_key=True)
    settings: Mapped[dict[str, Any]] = mapped_column(JSONB)
