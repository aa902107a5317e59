from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import InstituteRecord


class Image(InstituteRecord):
    __tablename__ = "images"

    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # A student's upload is a proctor image. Only the proctoring routes serve it, and it expires.
    is_private: Mapped[bool]
    width: Mapped[int]
    height: Mapped[int]

    @property
    def url(self) -> str:
        return f"/images/{self.id}"
