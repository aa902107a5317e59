from collections.abc import Iterable
from io import BytesIO
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import Select, select

from chalkline.config import get_settings
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import InvalidInputError, NotFoundError
from chalkline.core.threads import run_in_thread
from chalkline.images.encoding import PRIVATE_IMAGE_FORMAT, EncodedImage, decode_image, encode_image
from chalkline.images.models import Image


def get_image_path(image_id: UUID) -> Path:
    return get_settings().media_directory / "images" / image_id.hex[:2] / image_id.hex


def parse_image_id(image_url: str) -> UUID:
    return UUID(image_url.removeprefix("/images/"))


def store_image(
    encoded: EncodedImage, *, institute_id: UUID, uploaded_by: UUID, is_private: bool = False
) -> Image:
    """Write the file and add its row to the session. The caller commits."""
    image = Image(
        id=uuid4(),
        institute_id=institute_id,
        uploaded_by=uploaded_by,
        is_private=is_private,
        width=encoded.width,
        height=encoded.height,
    )
    path = get_image_path(image.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(encoded.data)
    db.session.add(image)
    return image


def upload_image(actor: Actor, stream: IO[bytes]) -> Image:
    is_private = actor.role is Role.STUDENT
    image_format = PRIVATE_IMAGE_FORMAT if is_private else "WEBP"
    # Pillow asks for a file descriptor, which would move an in-memory upload to disk.
    content = BytesIO(stream.read())
    image = store_image(
        run_in_thread(lambda: encode_image(decode_image(content), image_format)),
        institute_id=actor.institute_id,
        uploaded_by=actor.member_id,
        is_private=is_private,
    )
    db.session.commit()
    return image


def select_readable_image_ids(actor: Actor) -> Select[UUID]:
    return select(Image.id).where(Image.institute_id == actor.institute_id, ~Image.is_private)


def load_image_path(actor: Actor, image_id: UUID) -> Path:
    if db.session.scalar(select_readable_image_ids(actor).where(Image.id == image_id)) is None:
        raise NotFoundError("Image", image_id)
    return get_image_path(image_id)


def authorize_image_urls(actor: Actor, image_urls: Iterable[str | None], *, field: str) -> None:
    """Refuse any URL that is not an uploaded image which the actor can read."""
    image_ids = {parse_image_id(url) for url in image_urls if url}
    if not image_ids:
        return
    statement = select_readable_image_ids(actor).where(Image.id.in_(image_ids))
    if unknown_ids := image_ids - set(db.session.scalars(statement)):
        raise InvalidInputError(
            "unknown_image", f"{field} is not an uploaded image: id={min(unknown_ids)}", field=field
        )
