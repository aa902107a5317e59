from tests.support.client import read_json
from tests.support.exams import complete_attempt, create_question, publish_exam


class DoubtScenario:
    """A practice test of one question, which is released to each student who submits it."""

    def __init__(self, institute):
        self.institute = institute
        self.question = create_question(institute)
        self.question_id = self.question["id"]
        self.exam = self.publish_exam()

    def publish_exam(self, **fields):
        return publish_exam(self.institute, [self.question], **{"kind": "practice"} | fields)

    def create_graded_student(self, values=("B",), **fields):
        student = self.institute.create_student(**fields)
        complete_attempt(student, self.exam, list(values))
        return student

    def post_doubt(self, student, **fields):
        return student.post("/doubts", **{"questionId": self.question_id, "text": "Why?"} | fields)

    def create_asking_student(self, **fields):
        student = self.create_graded_student(**fields)
        read_json(self.post_doubt(student))
        return student

    def post_answer(self, **fields):
        body = {"questionId": self.question_id, "text": "Red is 700 nm."} | fields
        return self.institute.teacher.post("/doubts/answers", **body)

    def get_answers(self, member):
        return member.get("/doubts/answers", targetId=self.question_id)


def list_doubts(member, **query):
    return read_json(member.get("/doubts", **query))["items"]


def list_groups(member, **query):
    return read_json(member.get("/doubts/groups", **query))["items"]
