from functools import cached_property
from uuid import UUID, uuid4

from chalkline.auth.service import create_session
from chalkline.institutes.schemas import InstituteCreate
from chalkline.members.service import create_institute_with_manager
from tests.support.app import run_in_app
from tests.support.client import ApiClient, read_json


def generate_email():
    return f"{uuid4().hex[:12]}@example.com"


def sign_in_member(member_id, contact):
    session = run_in_app(create_session, contact, UUID(str(member_id)))
    return ApiClient(session.token, session.member.model_dump(mode="json"))


class InstituteFixture:
    """An institute with a manager. Its other default records are created on first use."""

    def __init__(self, name="Northfield Academy"):
        details = InstituteCreate(name=name, timezone="Asia/Kolkata", currency="INR", country="IN")
        manager = run_in_app(create_institute_with_manager, details, "Meera", generate_email())
        self.id = str(manager.institute_id)
        self.path = f"/institutes/{self.id}"
        self.manager = sign_in_member(manager.id, manager.email)

    @cached_property
    def teacher(self):
        return self.create_member(role="teacher", name="Vikram")

    @cached_property
    def subject_id(self):
        return self.create_subject("Physics")

    @cached_property
    def classroom_id(self):
        return self.create_classroom("Room 1", teacherIds=[self.teacher.id])

    @cached_property
    def batch_id(self):
        return self.create_batch("Batch A")

    def create_subject(self, name):
        return read_json(self.manager.post(f"{self.path}/subjects", name=name))["id"]

    def create_classroom(self, name, **fields):
        return read_json(self.manager.post(f"{self.path}/classrooms", name=name, **fields))["id"]

    def create_batch(self, name, **fields):
        fields = {"classroomId": self.classroom_id} | fields
        return read_json(self.manager.post(f"{self.path}/batches", name=name, **fields))["id"]

    def create_batch_in_other_classroom(self):
        """Create a batch that `teacher` does not teach."""
        return self.create_batch("Batch B", classroomId=self.create_classroom("Room 2"))

    def create_member(self, **fields):
        """Enrol a member and return a client that is signed in as that member."""
        fields = {"name": "Asha", "email": generate_email()} | fields
        member = read_json(self.manager.post("/members", **fields))
        return sign_in_member(member["id"], member["email"] or member["phone"])

    def create_student(self, **fields):
        return self.create_member(**{"role": "student", "batchIds": [self.batch_id]} | fields)
