from io import BytesIO

from chalkline.question_imports.jobs import parse_pending_imports
from tests.support.app import run_in_app
from tests.support.client import read_json


class ImportClient:
    """Uploads a file as the institute's teacher, and calls the routes of that import."""

    def __init__(self, institute, data, name="questions.csv", *, runs_worker=True):
        self.teacher = institute.teacher
        response = self.teacher.post_form(
            "/questions/imports", file=(BytesIO(data), name), subjectId=institute.subject_id
        )
        self.path = f"/questions/imports/{read_json(response)['id']}"
        if runs_worker:
            run_in_app(parse_pending_imports)

    def fetch_import(self):
        return read_json(self.teacher.get(self.path))

    def list_values(self, field):
        return [draft[field] for draft in self.fetch_import()["drafts"]]

    def update_drafts(self, *draft_ids, **changes):
        return self.teacher.patch(f"{self.path}/drafts", draftIds=draft_ids, **changes)

    def paste_key(self, text):
        return self.teacher.post(f"{self.path}/answer-key", text=text)

    def accept_drafts(self):
        return self.teacher.post(f"{self.path}/accept")

    def list_answers(self):
        """Return each draft's correct option texts, or its number."""
        return [
            [item["text"] for item in draft["options"] if item["id"] in draft["correct"]]
            or draft["correct"]
            for draft in self.fetch_import()["drafts"]
        ]

    def list_added_questions(self):
        ids = self.fetch_import()["questionIds"]
        return [read_json(self.teacher.get(f"/questions/{question_id}")) for question_id in ids]
