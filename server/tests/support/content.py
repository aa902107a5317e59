from io import BytesIO

from PIL import Image
from sqlalchemy import select

from chalkline.content.models import CHUNK_SIZE_BYTES, Content
from chalkline.content.storage import get_file_path
from dev.demo.media import encode_video
from tests.support.app import fetch_rows, run_in_app
from tests.support.client import read_json

VIDEO = encode_video([Image.new("RGB", (64, 48), "navy")], seconds_per_slide=100)


def post_content(institute, **fields):
    defaults = {
        "classroomId": institute.classroom_id,
        "batchId": institute.batch_id,
        "subjectId": institute.subject_id,
        "kind": "video",
        "title": "Torque",
        "fileName": "torque.mp4",
    }
    return institute.teacher.post("/content", **defaults | fields)


def create_text_content(institute, **fields):
    return read_json(post_content(institute, **{"kind": "text", "body": "Notes"} | fields))


class UploadClient:
    """Starts an upload of `data` as the institute's teacher."""

    def __init__(self, institute, data=VIDEO, **fields):
        self.teacher = institute.teacher
        self.data = data
        self.id = read_json(post_content(institute, **{"sizeBytes": len(data)} | fields))["id"]
        self.path = f"/content/{self.id}"

    def send_chunk(self, index, data=None):
        data = data or self.data[index * CHUNK_SIZE_BYTES : (index + 1) * CHUNK_SIZE_BYTES]
        return self.teacher.send_request(
            "PUT", f"{self.path}/chunks/{index}", data={"chunk": (BytesIO(data), "chunk")}
        )

    def send_chunks(self, *indexes):
        for index in indexes:
            read_json(self.send_chunk(index))

    def complete_upload(self):
        return read_json(self.teacher.post(f"{self.path}/complete"))

    def fetch_content(self):
        return read_json(self.teacher.get(self.path))

    def get_file_path(self):
        [(storage_key,)] = fetch_rows(select(Content.storage_key).filter_by(id=self.id))
        return run_in_app(get_file_path, storage_key)


def upload_content(institute, data=VIDEO, **fields):
    """Upload and complete a file of one chunk."""
    upload = UploadClient(institute, data, **fields)
    upload.send_chunks(0)
    upload.complete_upload()
    return upload
