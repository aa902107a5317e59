from uuid import uuid4

from tests.support.client import read_json
from tests.support.exams import AttemptClient, format_time
from tests.support.images import upload_image


class ProctoredAttemptClient(AttemptClient):
    def __init__(self, student, exam):
        super().__init__(student, exam, selfieUrl=upload_image(student))

    def send_event(self, event_type="app_background", **fields):
        event = {"id": str(uuid4()), "type": event_type, "at": format_time(), "sequence": 10}
        return self.student.post(f"{self.path}/proctor-events", **event | fields)

    def trigger_lock(self, **fields):
        for _ in range(3):
            read_json(self.send_event(**fields))
