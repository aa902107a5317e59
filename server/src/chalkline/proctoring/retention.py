"""Deletes old proctor images."""

from datetime import timedelta

from sqlalchemy import delete, exists, select

from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.images.models import Image
from chalkline.images.service import get_image_path
from chalkline.proctoring.models import ReferencePhoto

RETENTION_PERIOD = timedelta(days=90)
DELETION_BATCH_SIZE = 1000


def delete_expired_images() -> None:
    """Every private image is a student's camera image, whether or not an event refers to it."""
    expired_ids = (
        select(Image.id)
        .where(
            Image.is_private,
            Image.created_at < get_current_time() - RETENTION_PERIOD,
            ~exists().where(ReferencePhoto.image_id == Image.id),
        )
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while image_ids := db.session.scalars(expired_ids).all():
        # Files go first: after a crash the remaining rows are found again, and a file would not be.
        for image_id in image_ids:
            get_image_path(image_id).unlink(missing_ok=True)
        db.session.execute(delete(Image).where(Image.id.in_(image_ids)))
        db.session.commit()
