import errno
from io import BufferedReader, BytesIO, RawIOBase
from typing import cast

from flask import Response, request, send_file

from chalkline.content import library, service, storage, uploads
from chalkline.content.loaders import load_content
from chalkline.content.models import LARGE_CHUNK_SIZE_BYTES, ContentKind, ContentStatus
from chalkline.content.schemas import (
    ChunkPath,
    ChunkUpload,
    ContentCreate,
    ContentQuery,
    ContentResponse,
    ContentSummary,
    ContentUpdate,
    ContentViewUpdate,
    UploadRestart,
    UploadState,
)
from chalkline.core.access import ALL_MEMBERS, STAFF, get_actor
from chalkline.core.error_responses import create_error_response
from chalkline.core.errors import NotFoundError
from chalkline.core.limits import MEBIBYTE
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath

router = Router("content")


@router.get("/content", roles=ALL_MEMBERS)
def list_content(query: ContentQuery) -> Page[ContentSummary]:
    return library.list_content(get_actor(), query)


@router.post("/content", roles=STAFF, status=201)
def create_content(body: ContentCreate) -> ContentResponse:
    """Create text, or start the upload of a file."""
    content = service.create_content(get_actor(), body)
    return library.describe_content(get_actor(), content.id)


@router.get("/content/<uuid:id>", roles=ALL_MEMBERS)
def get_content(path: IdPath) -> ContentResponse:
    return library.describe_content(get_actor(), path.id)


@router.patch("/content/<uuid:id>", roles=STAFF)
def update_content(path: IdPath, body: ContentUpdate) -> ContentResponse:
    service.update_content(get_actor(), path.id, body)
    return library.describe_content(get_actor(), path.id)


@router.delete("/content/<uuid:id>", roles=STAFF)
def delete_content(path: IdPath) -> None:
    service.delete_content(get_actor(), path.id)


@router.put(
    "/content/<uuid:id>/chunks/<int:index>",
    roles=STAFF,
    max_body_bytes=LARGE_CHUNK_SIZE_BYTES + MEBIBYTE,
)
def upload_chunk(path: ChunkPath, form: ChunkUpload) -> UploadState:
    content = uploads.save_chunk(get_actor(), path.id, path.index, form.chunk.stream)
    return UploadState.model_validate(content)


@router.blueprint.before_request
def buffer_chunk_body() -> None:
    """gunicorn reads 1 MiB ahead, and would copy it again for each of Werkzeug's 64 KiB reads."""
    if request.endpoint == "content.upload_chunk":
        request.stream = BufferedReader(cast(RawIOBase, request.stream), MEBIBYTE)


@router.blueprint.errorhandler(OSError)
def handle_disk_error(error: OSError) -> Response:
    """Werkzeug spools a chunk to disk before upload_chunk runs, so the view cannot catch this."""
    if error.errno not in (errno.ENOSPC, errno.EDQUOT) or not request.view_args:
        return create_error_response(error)
    content_id = request.view_args["id"]
    uploads.record_full_disk(get_actor(), content_id)
    return create_error_response(
        uploads.StorageFullError("storage_full", f"No disk space for the chunk: id={content_id}")
    )


@router.post("/content/<uuid:id>/complete", roles=STAFF)
def complete_upload(path: IdPath) -> ContentResponse:
    """Verify the file. The item becomes ready, or failed with a failureCode."""
    uploads.complete_upload(get_actor(), path.id)
    return library.describe_content(get_actor(), path.id)


@router.post("/content/<uuid:id>/restart", roles=STAFF, status=201)
def restart_upload(path: IdPath, body: UploadRestart) -> ContentResponse:
    """Replace an unfinished upload with an empty one, which has a new id."""
    content = service.restart_upload(get_actor(), path.id, body)
    return library.describe_content(get_actor(), content.id)


@router.get("/content/<uuid:id>/file", roles=ALL_MEMBERS)
def get_content_file(path: IdPath) -> Response:
    """Return the file, or with a Range header part of it."""
    content = load_content(get_actor(), path.id)
    if content.status is not ContentStatus.READY:
        raise NotFoundError("Content file", path.id)
    if content.kind is ContentKind.TEXT and content.body:
        return send_file(BytesIO(content.body.encode()), mimetype="text/plain")
    return storage.stream_file(storage.get_file_path(content.storage_key), content.mime_type)


@router.get("/content/<uuid:id>/thumbnail", roles=ALL_MEMBERS)
def get_content_thumbnail(path: IdPath) -> Response:
    content = load_content(get_actor(), path.id)
    if not content.has_thumbnail:
        raise NotFoundError("Content thumbnail", path.id)
    return storage.stream_file(storage.get_thumbnail_path(content.storage_key), "image/webp")


@router.put("/content/<uuid:id>/view", roles=ALL_MEMBERS)
def save_content_view(path: IdPath, body: ContentViewUpdate) -> None:
    """Record that the caller opened the item, and where playback stopped."""
    library.save_view(get_actor(), path.id, body)
