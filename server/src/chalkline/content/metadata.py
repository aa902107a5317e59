"""Extracts the duration and thumbnail of completed uploads."""

import logging
from datetime import timedelta

from sqlalchemy import select

from chalkline.content.media import MEDIA_ERRORS, MediaMetadata, read_metadata
from chalkline.content.models import Content
from chalkline.content.storage import get_file_path, get_thumbnail_path
from chalkline.core.clock import get_current_time
from chalkline.core.database import db

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=10)


def claim_due_content() -> Content | None:
    """Postpone the next due item first, so a file that crashes the worker blocks no other."""
    now = get_current_time()
    statement = select(Content).where(Content.metadata_due_at <= now).limit(1)
    content = db.session.scalar(statement.with_for_update(skip_locked=True, key_share=True))
    if content:
        content.metadata_due_at = now + RETRY_DELAY
    db.session.commit()
    return content


def extract_metadata(content: Content) -> None:
    try:
        metadata = read_metadata(get_file_path(content.storage_key), content.kind)
    except MEDIA_ERRORS as error:
        logger.warning("Metadata is unreadable: content_id=%s, error=%s", content.id, error)
        metadata = MediaMetadata()

    # The lock keeps a concurrent deletion from leaving the thumbnail on disk.
    if db.session.scalar(select(Content.id).filter_by(id=content.id).with_for_update()):
        if metadata.thumbnail:
            get_thumbnail_path(content.storage_key).write_bytes(metadata.thumbnail)
        content.has_thumbnail = metadata.thumbnail is not None
        content.duration_seconds = metadata.duration_seconds
        content.metadata_due_at = None
    db.session.commit()


def extract_due_metadata() -> None:
    while content := claim_due_content():
        extract_metadata(content)
