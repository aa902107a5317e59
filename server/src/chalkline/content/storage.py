"""Content files on disk. Disk access runs on native threads, so it never blocks the event loop."""

import os
import shutil
import sys
from pathlib import Path
from typing import IO, cast
from uuid import UUID

from flask import Response, request
from werkzeug.utils import send_file
from werkzeug.wsgi import FileWrapper

from chalkline.config import get_settings
from chalkline.core.database import run_after_commit
from chalkline.core.limits import MEBIBYTE
from chalkline.core.threads import run_in_thread

STREAM_BLOCK_BYTES = 256 * 1024
# Freeing a block this large raises glibc's trim threshold, so request buffers are then reused.
# With 1 MiB blocks, page faults nearly double the CPU time of an upload.
WRITE_BLOCK_BYTES = 4 * MEBIBYTE


def get_file_path(storage_key: UUID) -> Path:
    return get_settings().media_directory / "content" / storage_key.hex[:2] / storage_key.hex


def get_thumbnail_path(storage_key: UUID) -> Path:
    return get_file_path(storage_key).with_suffix(".webp")


def write_chunk(path: Path, offset: int, stream: IO[bytes]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()
    with path.open("r+b") as file:
        file.seek(offset)
        shutil.copyfileobj(stream, file, WRITE_BLOCK_BYTES)
        file.flush()
        # An acknowledged chunk is never sent again, so it must survive a power failure.
        os.fsync(file.fileno())
        if sys.platform == "linux":
            # A large upload would otherwise evict the lectures being streamed from the page cache.
            os.posix_fadvise(file.fileno(), 0, 0, os.POSIX_FADV_DONTNEED)


def delete_files(storage_key: UUID) -> None:
    file_path = get_file_path(storage_key)
    run_in_thread(lambda: file_path.unlink(missing_ok=True))
    get_thumbnail_path(storage_key).unlink(missing_ok=True)


def delete_files_after_commit(storage_key: UUID) -> None:
    run_after_commit(lambda: delete_files(storage_key))


class ThreadedFileWrapper(FileWrapper):
    """Replaces gunicorn's wrapper, which cannot seek: it reads every byte before a range."""

    def __init__(self, file: IO[bytes], _buffer_size: int) -> None:
        super().__init__(file, STREAM_BLOCK_BYTES)

    def __next__(self) -> bytes:
        block = run_in_thread(lambda: self.file.read(self.buffer_size))
        if not block:
            raise StopIteration
        return block


def stream_file(path: Path, mime_type: str | None) -> Response:
    """Honours Range. The body is read after the request has released its database connection."""
    environ = request.environ | {"wsgi.file_wrapper": ThreadedFileWrapper}
    return cast(Response, send_file(path, environ, mime_type, response_class=Response))
