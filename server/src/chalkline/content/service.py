"""Creates, edits and deletes content."""

from uuid import UUID

from chalkline.content import storage, uploads
from chalkline.content.loaders import load_content
from chalkline.content.models import Content, ContentKind, ContentStatus
from chalkline.content.schemas import ContentCreate, ContentUpdate, UploadRestart
from chalkline.core.access import Actor
from chalkline.core.database import db, delete_unused_record, load_record
from chalkline.core.errors import InvalidInputError
from chalkline.institutes.models import Batch, Subject
from chalkline.members.scope import authorize_batches


def create_content(actor: Actor, body: ContentCreate) -> Content:
    content = Content(
        institute_id=actor.institute_id,
        created_by=actor.member_id,
        batch=load_batch(actor, body.batch_id, body.classroom_id),
        subject=load_record(Subject, actor, body.subject_id),
        kind=body.kind,
        title=body.title,
    )
    if body.kind is ContentKind.TEXT:
        set_body(content, body.body)
        content.status = ContentStatus.READY
    else:
        uploads.start_upload(content, body.file_name, body.size_bytes)
    db.session.add(content)
    db.session.commit()
    return content


def update_content(actor: Actor, content_id: UUID, body: ContentUpdate) -> Content:
    content = load_content(actor, content_id, for_update=True)
    content.batch = load_batch(actor, body.batch_id or content.batch_id, body.classroom_id)
    if body.subject_id:
        content.subject = load_record(Subject, actor, body.subject_id)
    if body.title:
        content.title = body.title
    if body.body:
        set_body(content, body.body)
    db.session.commit()
    return content


def delete_content(actor: Actor, content_id: UUID) -> None:
    content = load_content(actor, content_id, for_update=True)
    storage.delete_files_after_commit(content.storage_key)
    delete_unused_record(content)


def restart_upload(actor: Actor, content_id: UUID, body: UploadRestart) -> Content:
    """The replacement has a new id, so a phone that still sends the old file cannot mix it in."""
    content = load_content(actor, content_id, for_update=True)
    uploads.validate_unfinished(content)
    replacement = ContentCreate(
        batch_id=content.batch_id,
        subject_id=content.subject_id,
        kind=content.kind,
        title=content.title,
        file_name=body.file_name,
        size_bytes=body.size_bytes,
    )
    storage.delete_files_after_commit(content.storage_key)
    db.session.delete(content)
    return create_content(actor, replacement)


def load_batch(actor: Actor, batch_id: UUID, classroom_id: UUID | None) -> Batch:
    authorize_batches(actor, [batch_id])
    batch = load_record(Batch, actor, batch_id)
    if classroom_id and classroom_id != batch.classroom_id:
        raise InvalidInputError(
            "batch_not_in_classroom",
            f"Batch belongs to another classroom: batchId={batch_id}, classroomId={classroom_id}",
            field="batchId",
        )
    return batch


def set_body(content: Content, text: str | None) -> None:
    if content.kind is not ContentKind.TEXT:
        raise InvalidInputError(
            "validation_failed", f"Only text has a body: kind={content.kind}", field="body"
        )
    if text is None:
        raise InvalidInputError("body_required", "body is required: kind=text", field="body")
    content.body = text
    content.size_bytes = len(text.encode())
