from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import InstituteRecord, Record


class Institute(Record):
    __tablename__ = "institutes"

    name: Mapped[str]
    timezone: Mapped[str]
    currency: Mapped[str]
    country: Mapped[str]
    contact_email: Mapped[str | None]
    contact_phone: Mapped[str | None]
    address: Mapped[str] = mapped_column(default="")
    upi_id: Mapped[str | None]
    bank_details: Mapped[str] = mapped_column(default="", server_default="")


class Subject(InstituteRecord):
    __tablename__ = "subjects"
    __table_args__ = (Index("uq_subjects_name", "institute_id", text("lower(name)"), unique=True),)

    name: Mapped[str]


class Classroom(InstituteRecord):
    __tablename__ = "classrooms"
    __table_args__ = (
        Index("uq_classrooms_name", "institute_id", text("lower(name)"), unique=True),
    )

    name: Mapped[str]


class Batch(InstituteRecord):
    __tablename__ = "batches"
    __table_args__ = (
        Index("uq_batches_name", "institute_id", text("lower(name)"), unique=True),
        CheckConstraint("term_ends_on >= term_starts_on", name="term_order"),
    )

    name: Mapped[str]
    classroom_id: Mapped[UUID] = mapped_column(ForeignKey("classrooms.id"), index=True)
    term: Mapped[str] = mapped_column(default="")
    term_starts_on: Mapped[date | None]
    term_ends_on: Mapped[date | None]
