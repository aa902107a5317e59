from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import InstituteRecord


class Image(InstituteRecord):
    __tablename__ = "images"

    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # GET /images/<id> serves a private image only to its uploader.
    is_private: Mapped[bool]
    width: Mapped[int]
    height: Mapped[int]

    @property
    def url(self) -> str:
        return f"/images/{self.id}"
