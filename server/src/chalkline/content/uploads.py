"""Receives a file in chunks, which may arrive in any order and more than once."""

import os
from datetime import timedelta
from http import HTTPStatus
from io import BytesIO
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import select

from chalkline.content import storage
from chalkline.content.loaders import load_content
from chalkline.content.media import MediaFormat, detect_format, remove_location
from chalkline.content.models import (
    CHUNK_SIZE_BYTES,
    LARGE_CHUNK_SIZE_BYTES,
    LARGE_FILE_BYTES,
    MAX_FILE_BYTES,
    MAX_IMAGE_BYTES,
    Content,
    ContentKind,
    ContentStatus,
    UploadFailureCode,
)
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import ApiError, ConflictError, InvalidInputError, NotFoundError
from chalkline.core.threads import run_in_thread

UPLOAD_LIFETIME = timedelta(days=7)


class StorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE


def start_upload(content: Content, file_name: str | None, size_bytes: int | None) -> None:
    if size_bytes is None:
        raise InvalidInputError(
            "file_required", f"sizeBytes is required: kind={content.kind}", field="sizeBytes"
        )
    max_bytes = MAX_IMAGE_BYTES if content.kind is ContentKind.IMAGE else MAX_FILE_BYTES
    if size_bytes > max_bytes:
        raise InvalidInputError(
            "content_too_large",
            f"sizeBytes must be at most {max_bytes}: kind={content.kind}",
            field="sizeBytes",
        )
    content.file_name = file_name
    content.size_bytes = size_bytes
    is_large = size_bytes >= LARGE_FILE_BYTES
    content.chunk_size_bytes = LARGE_CHUNK_SIZE_BYTES if is_large else CHUNK_SIZE_BYTES
    mark_uploading(content)


def save_chunk(actor: Actor, content_id: UUID, index: int, stream: IO[bytes]) -> Content:
    content = load_content(actor, content_id)
    validate_chunk(content, index, stream.seek(0, os.SEEK_END))
    if index in content.chunk_indexes:
        return content
    # Ending the transaction returns the connection to the pool during the write.
    db.session.commit()

    stream.seek(0)
    path = storage.get_file_path(content.storage_key)
    offset = index * content.chunk_size_bytes
    run_in_thread(storage.write_chunk, path, offset, stream)

    lock_upload(content)
    if content.status is not ContentStatus.READY:
        content.chunk_indexes = sorted({*content.chunk_indexes, index})
        mark_uploading(content)
    db.session.commit()
    return content


def complete_upload(actor: Actor, content_id: UUID) -> Content:
    """Verify the file. The returned item is ready, or failed with a `failure_code`."""
    content = load_content(actor, content_id, for_update=True)
    if content.next_chunk_index is not None:
        mark_failed(content, content.failure_code or UploadFailureCode.MISSING_CHUNK)
    # Ending the transaction returns the connection to the pool while the file is read.
    db.session.commit()
    if content.status is ContentStatus.READY or content.next_chunk_index is not None:
        return content

    path, kind = storage.get_file_path(content.storage_key), content.kind
    has_expected_size = path.exists() and path.stat().st_size == content.size_bytes
    media_format = run_in_thread(detect_format, path, kind)
    is_picture = media_format is not None and kind is ContentKind.IMAGE
    replacement = run_in_thread(remove_location, path) if is_picture else None

    lock_upload(content)
    if content.expires_at is None:
        # A concurrent request has completed the upload.
        return content
    if not has_expected_size:
        discard_upload(content, UploadFailureCode.MISSING_CHUNK)
    elif media_format is None:
        discard_upload(content, UploadFailureCode.INVALID_MEDIA)
    elif replacement:
        replace_file(content, replacement)
        mark_ready(content, MediaFormat("image/webp", "webp"))
    else:
        mark_ready(content, media_format)
    db.session.commit()
    return content


def record_full_disk(actor: Actor, content_id: UUID) -> None:
    """Fail the upload but keep its chunks, so that a retry continues from them."""
    content = load_content(actor, content_id, for_update=True)
    if content.status is not ContentStatus.READY:
        mark_failed(content, UploadFailureCode.STORAGE_FULL)
    db.session.commit()


def expire_uploads() -> None:
    statement = select(Content).where(Content.expires_at <= get_current_time())
    for content in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        discard_upload(content, UploadFailureCode.UPLOAD_EXPIRED)
    db.session.commit()


def validate_unfinished(content: Content) -> None:
    if content.status is ContentStatus.READY:
        raise ConflictError("upload_complete", f"Content is already ready: id={content.id}")


def validate_chunk(content: Content, index: int, size_bytes: int) -> None:
    validate_unfinished(content)
    if index >= content.chunk_count:
        raise InvalidInputError(
            "invalid_chunk", f"index must be below {content.chunk_count}", field="index"
        )
    remaining_bytes = content.size_bytes - index * content.chunk_size_bytes
    expected_bytes = min(content.chunk_size_bytes, remaining_bytes)
    if size_bytes != expected_bytes:
        raise InvalidInputError(
            "invalid_chunk",
            f"chunk must have {expected_bytes} bytes: index={index}, size_bytes={size_bytes}",
            field="chunk",
        )


def lock_upload(content: Content) -> None:
    """Lock and refresh `content` after file access, during which it may have been discarded."""
    statement = select(Content).filter_by(id=content.id, storage_key=content.storage_key)
    statement = statement.with_for_update(key_share=True)
    if db.session.scalar(statement.execution_options(populate_existing=True)) is None:
        storage.delete_files(content.storage_key)
        raise NotFoundError("Upload", content.id)


def replace_file(content: Content, data: bytes) -> None:
    storage.delete_files_after_commit(content.storage_key)
    content.storage_key = uuid4()
    content.size_bytes = len(data)
    storage.write_chunk(storage.get_file_path(content.storage_key), 0, BytesIO(data))


def mark_uploading(content: Content) -> None:
    content.status = ContentStatus.UPLOADING
    content.failure_code = None
    content.expires_at = get_current_time() + UPLOAD_LIFETIME


def mark_failed(content: Content, failure_code: UploadFailureCode) -> None:
    content.status = ContentStatus.FAILED
    content.failure_code = failure_code


def mark_ready(content: Content, media_format: MediaFormat) -> None:
    content.status = ContentStatus.READY
    content.failure_code = None
    content.expires_at = None
    content.chunk_indexes = []
    content.mime_type, content.file_extension = media_format
    content.published_at = content.metadata_due_at = get_current_time()


def discard_upload(content: Content, failure_code: UploadFailureCode) -> None:
    mark_failed(content, failure_code)
    storage.delete_files_after_commit(content.storage_key)
    # With a new key, a chunk that is being written now cannot count towards the retry.
    content.storage_key = uuid4()
    content.chunk_indexes = []
    content.expires_at = None
