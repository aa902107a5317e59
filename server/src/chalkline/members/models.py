from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    exists,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.core.access import Role
from chalkline.core.database import Base, InstituteRecord


class MemberStatus(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"


class BatchMember(Base):
    __tablename__ = "batch_members"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id"), primary_key=True, index=True)


class ClassroomTeacher(Base):
    __tablename__ = "classroom_teachers"

    classroom_id: Mapped[UUID] = mapped_column(
        ForeignKey("classrooms.id", ondelete="CASCADE"), primary_key=True
    )
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True, index=True)


class Member(InstituteRecord):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("email", "institute_id", name="uq_members_email"),
        UniqueConstraint("phone", "institute_id", name="uq_members_phone"),
        CheckConstraint("email IS NOT NULL OR phone IS NOT NULL", name="has_contact"),
        Index("ix_members_name", "institute_id", text("lower(name)"), "id"),
        Index("ix_members_role", "institute_id", "role", "id", postgresql_include=["status"]),
        Index(
            "ix_members_not_active_student",
            "id",
            postgresql_where="role <> 'student' OR status <> 'active'",
        ),
        Index(
            "ix_members_search",
            "name",
            "email",
            "phone",
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(["name", "email", "phone"], "gin_trgm_ops"),
        ),
    )

    # Sessions refer to the member by this value, so replacing it ends all of them.
    auth_user_id: Mapped[UUID] = mapped_column(default=uuid4, unique=True)
    role: Mapped[Role]
    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)

    batch_links: Mapped[list[BatchMember]] = relationship(cascade="all, delete-orphan")

    @property
    def batch_ids(self) -> list[UUID]:
        return [link.batch_id for link in self.batch_links]


IS_ACTIVE_STUDENT = (Member.role == Role.STUDENT) & (Member.status == MemberStatus.ACTIVE)
# IS_ACTIVE_STUDENT for a BatchMember. Excluding the few other members is cheaper than a join.
LINKS_ACTIVE_STUDENT = ~(
    exists().where(Member.id == BatchMember.member_id, ~IS_ACTIVE_STUDENT).correlate(BatchMember)
)
LOWERCASE_NAME = func.lower(Member.name, type_=Text)
# Within one institute, PostgreSQL reads this order from ix_members_name.
NAME_ORDER = (LOWERCASE_NAME, Member.id)
