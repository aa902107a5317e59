import errno
from datetime import timedelta
from hashlib import sha256
from io import BytesIO
from random import Random
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image

from chalkline.content import tasks
from chalkline.content.models import CHUNK_SIZE_BYTES
from dev.demo.media import encode_tones
from tests.support.app import run_in_app
from tests.support.client import read_error, read_json, run_concurrently
from tests.support.content import VIDEO, UploadClient, post_content, upload_content
from tests.support.images import build_image_file

# An MP4 "free" box of size 0 extends to the end of the file.
THREE_CHUNK_VIDEO = VIDEO + b"\0\0\0\0free" + Random(1).randbytes(2 * CHUNK_SIZE_BYTES)
AUDIO = encode_tones([440], duration_seconds=2)
IMAGE = build_image_file(image_format="PNG")[0].read()
HTML = b"<!doctype html><script>alert(1)</script>"
DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def upload(institute):
    return UploadClient(institute, THREE_CHUNK_VIDEO)


def get_outcome(content):
    return content["status"], content["failureCode"]


@pytest.mark.parametrize("indexes", [(0, 1, 1, 2), (2, 0, 1)])
def test_stored_file_equals_the_source(upload, student, indexes):
    upload.send_chunks(*indexes)
    stored = student.get(upload.complete_upload()["url"]).data
    assert sha256(stored).digest() == sha256(THREE_CHUNK_VIDEO).digest()


def test_concurrent_chunks_are_all_recorded(upload):
    run_concurrently(*(lambda index=index: upload.send_chunks(index) for index in range(3)))
    assert get_outcome(upload.complete_upload()) == ("ready", None)


def test_next_chunk_index_is_the_first_gap(upload):
    upload.send_chunks(0, 2)
    assert upload.fetch_content()["nextChunkIndex"] == 1


def test_size_of_two_gibibytes_is_stored_exactly(institute):
    assert read_json(post_content(institute, sizeBytes=2**31))["sizeBytes"] == 2**31


@pytest.mark.parametrize(
    ("kind", "size_bytes"), [("video", 2**31 + 1), ("audio", 2**70), ("image", 2**26)]
)
def test_oversized_file_is_refused_at_creation(institute, kind, size_bytes):
    response = post_content(institute, kind=kind, sizeBytes=size_bytes)
    assert read_error(response) == (422, "content_too_large")


@pytest.mark.parametrize("index", [0, 3, 2**70])
def test_chunk_of_the_wrong_size_or_index_is_refused(upload, index):
    assert read_error(upload.send_chunk(index, b"short")) == (422, "invalid_chunk")


def test_last_chunk_of_two_gibibytes_ends_the_file(institute):
    upload = UploadClient(institute, sizeBytes=2**31)
    chunk_bytes = upload.fetch_content()["chunkSizeBytes"]
    read_json(upload.send_chunk(2**31 // chunk_bytes - 1, bytes(chunk_bytes)))
    assert upload.get_file_path().stat().st_size == 2**31


def test_chunk_over_the_body_limit_is_refused(upload):
    assert read_error(upload.send_chunk(0, bytes(3 * CHUNK_SIZE_BYTES))) == (
        413,
        "payload_too_large",
    )


def test_ready_file_cannot_be_overwritten(institute):
    response = upload_content(institute).send_chunk(0, bytes(len(VIDEO)))
    assert read_error(response) == (409, "upload_complete")


def test_complete_is_idempotent(institute):
    assert get_outcome(upload_content(institute).complete_upload()) == ("ready", None)


def test_missing_chunk_fails_the_upload(upload):
    upload.send_chunks(0, 2)
    assert get_outcome(upload.complete_upload()) == ("failed", "missing_chunk")


def test_retry_needs_only_the_missing_chunk(upload):
    upload.send_chunks(0, 2)
    upload.complete_upload()
    upload.send_chunks(1)
    assert get_outcome(upload.complete_upload()) == ("ready", None)


def test_file_truncated_on_disk_fails_the_upload(upload):
    upload.send_chunks(0, 1, 2)
    upload.get_file_path().write_bytes(VIDEO)
    assert get_outcome(upload.complete_upload()) == ("failed", "missing_chunk")


@pytest.mark.parametrize("target", ["os.fsync", "werkzeug.formparser.SpooledTemporaryFile"])
def test_full_disk_fails_the_upload(upload, target):
    with patch(target, side_effect=DISK_FULL_ERROR):
        assert read_error(upload.send_chunk(0)) == (507, "storage_full")
    assert get_outcome(upload.fetch_content()) == ("failed", "storage_full")


def test_retry_after_a_full_disk_keeps_earlier_chunks(upload):
    upload.send_chunks(0)
    with patch("os.fsync", side_effect=DISK_FULL_ERROR):
        upload.send_chunk(1)
    upload.send_chunks(1, 2)
    assert get_outcome(upload.complete_upload()) == ("ready", None)


@pytest.mark.parametrize(
    ("kind", "data"),
    [
        pytest.param("video", HTML, id="html-as-video"),
        pytest.param("audio", HTML, id="html-as-audio"),
        pytest.param("image", HTML, id="html-as-image"),
        pytest.param("video", AUDIO, id="audio-as-video"),
        pytest.param("video", IMAGE, id="image-as-video"),
        pytest.param("audio", VIDEO, id="silent-video-as-audio"),
        pytest.param("video", VIDEO[:500], id="truncated-video"),
    ],
)
def test_wrong_format_fails_the_upload(institute, kind, data):
    content = upload_content(institute, data, kind=kind).fetch_content()
    assert get_outcome(content) == ("failed", "invalid_media")


@pytest.mark.parametrize(
    ("kind", "data", "expected_type"),
    [("video", VIDEO, "video/mp4"), ("audio", AUDIO, "audio/mpeg"), ("image", IMAGE, "image/png")],
    ids=["video", "audio", "image"],
)
def test_media_type_ignores_the_file_name(institute, student, kind, data, expected_type):
    upload = upload_content(institute, data, kind=kind, fileName="../page.html")
    assert student.get(f"{upload.path}/file").mimetype == expected_type


def test_picture_is_served_without_its_location(institute, student):
    exif = Image.Exif()
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    upload = upload_content(institute, build_image_file(exif=exif)[0].read(), kind="image")
    assert dict(Image.open(BytesIO(student.get(f"{upload.path}/file").data)).getexif()) == {}


def test_restart_keeps_the_details_for_another_file(upload, teacher):
    content = read_json(teacher.post(f"{upload.path}/restart", sizeBytes=10))
    assert (content["title"], content["sizeBytes"], content["uploadedBytes"]) == ("Torque", 10, 0)


def test_restart_refuses_chunks_of_the_old_file(upload, teacher):
    read_json(teacher.post(f"{upload.path}/restart", sizeBytes=len(THREE_CHUNK_VIDEO)))
    assert read_error(upload.send_chunk(1)) == (404, "not_found")


def test_refused_restart_keeps_the_upload(upload, teacher):
    upload.send_chunks(0, 1, 2)
    teacher.post(f"{upload.path}/restart", sizeBytes=2**32)
    assert get_outcome(upload.complete_upload()) == ("ready", None)


def test_abandoned_upload_expires(upload, clock):
    upload.send_chunks(0)
    file_path = upload.get_file_path()
    clock.shift(timedelta(days=7))
    run_in_app(tasks.expire_uploads)
    assert get_outcome(upload.fetch_content()) == ("failed", "upload_expired")
    assert not file_path.exists()


def test_each_chunk_postpones_expiry(upload, clock):
    clock.shift(timedelta(days=6))
    upload.send_chunks(0)
    clock.shift(timedelta(days=6))
    run_in_app(tasks.expire_uploads)
    assert get_outcome(upload.fetch_content()) == ("uploading", None)


def test_ready_content_never_expires(institute, clock):
    upload = upload_content(institute)
    clock.shift(timedelta(days=30))
    run_in_app(tasks.expire_uploads)
    assert upload.get_file_path().exists()


def test_task_reads_the_duration(institute):
    upload = upload_content(institute)
    run_in_app(tasks.extract_due_metadata)
    assert upload.fetch_content()["durationSeconds"] == 100


@pytest.mark.parametrize(("kind", "data"), [("video", VIDEO), ("image", IMAGE)], ids=["mp4", "png"])
def test_task_makes_a_thumbnail(institute, student, kind, data):
    upload = upload_content(institute, data, kind=kind)
    run_in_app(tasks.extract_due_metadata)
    assert student.get(upload.fetch_content()["thumbnailUrl"]).data[8:12] == b"WEBP"


def test_deleting_content_deletes_its_files(institute, teacher):
    upload = upload_content(institute)
    run_in_app(tasks.extract_due_metadata)
    file_path = upload.get_file_path()
    teacher.delete(upload.path)
    assert list(file_path.parent.glob(f"{file_path.name}*")) == []
