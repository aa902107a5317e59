from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import Record


class SignInCode(Record):
    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index(
            "ix_sign_in_codes_unknown_contact",
            "created_at",
            postgresql_where=text("is_sent_to_unknown_contact"),
        ),
    )

    contact: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    is_used: Mapped[bool] = mapped_column(default=False)
    client_address: Mapped[str]
    is_sent_to_unknown_contact: Mapped[bool]


class AuthSession(Record):
    """One sign-in of one member. Signing out deletes the row."""

    __tablename__ = "auth_sessions"

    auth_user_id: Mapped[UUID] = mapped_column(index=True)
    # The verified contact, which determines the memberships that the session can switch to.
    contact: Mapped[str]
