"""The audio and video files of answers."""

import errno
from datetime import timedelta
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from chalkline.content import storage
from chalkline.content.media import detect_format
from chalkline.content.models import ContentKind
from chalkline.content.uploads import StorageFullError
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db, load_record
from chalkline.core.errors import InvalidInputError, NotFoundError
from chalkline.core.limits import MEBIBYTE
from chalkline.core.threads import run_in_thread
from chalkline.doubts.access import select_readable_answers
from chalkline.doubts.models import RECORDING_URL_PREFIX, DoubtAnswer, DoubtRecording

MAX_RECORDING_BYTES = 100 * MEBIBYTE
UNUSED_RECORDING_LIFETIME = timedelta(days=1)


def upload_recording(actor: Actor, kind: ContentKind, stream: IO[bytes]) -> DoubtRecording:
    recording_id = uuid4()
    path = storage.get_file_path(recording_id)
    try:
        run_in_thread(storage.write_chunk, path, 0, stream)
        media_format = run_in_thread(detect_format, path, kind)
        if media_format is None:
            raise InvalidInputError(
                "invalid_media", f"file has no accepted format: kind={kind}", field="file"
            )
    except (OSError, InvalidInputError):
        storage.delete_files(recording_id)
        raise
    recording = DoubtRecording(
        id=recording_id,
        institute_id=actor.institute_id,
        uploaded_by=actor.member_id,
        mime_type=media_format.mime_type,
    )
    db.session.add(recording)
    db.session.commit()
    return recording


def translate_disk_error(error: OSError) -> Exception:
    if error.errno in (errno.ENOSPC, errno.EDQUOT):
        return StorageFullError("storage_full", "No disk space for the recording")
    return error


def load_own_recording(actor: Actor, url: str) -> DoubtRecording:
    """Load the actor's upload, locked so that delete_unused_recordings skips it."""
    recording_id = UUID(url.removeprefix(RECORDING_URL_PREFIX))
    statement = select(DoubtRecording).filter_by(id=recording_id, uploaded_by=actor.member_id)
    recording = db.session.scalar(statement.with_for_update(read=True))
    if recording is None:
        raise InvalidInputError(
            "unknown_recording",
            f"mediaUrl is not an upload of the caller: id={recording_id}",
            field="mediaUrl",
        )
    return recording


def load_recording(actor: Actor, recording_id: UUID) -> DoubtRecording:
    """Load a recording that the actor uploaded, or whose answer the actor may read."""
    recording = load_record(DoubtRecording, actor, recording_id)
    if recording.uploaded_by == actor.member_id:
        return recording
    has_recording = DoubtAnswer.recording_id == recording_id
    for target_id in db.session.scalars(select(DoubtAnswer.target_id).where(has_recording)).all():
        if db.session.scalar(select_readable_answers(actor, target_id).where(has_recording)):
            return recording
    raise NotFoundError("DoubtRecording", recording_id)


def delete_unused_recordings() -> None:
    """Delete recordings that were never sent, or whose content item has been deleted."""
    statement = select(DoubtRecording).where(
        DoubtRecording.created_at < get_current_time() - UNUSED_RECORDING_LIFETIME,
        ~exists().where(DoubtAnswer.recording_id == DoubtRecording.id),
    )
    for recording in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        db.session.delete(recording)
        storage.delete_files_after_commit(recording.id)
    db.session.commit()
