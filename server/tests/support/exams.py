from datetime import datetime, timedelta

from chalkline.core.clock import get_current_time
from tests.support.client import read_json


def format_time(**offset):
    """Return the current time plus a timedelta of `offset`, in ISO 8601."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def build_options(*texts):
    return [{"id": "ABCDEF"[index], "text": text} for index, text in enumerate(texts)]


def build_question(institute, **fields):
    """Return the body of a single-choice question with the key A, worth +4/−1."""
    return {
        "subjectId": institute.subject_id,
        "topic": "Optics",
        "type": "single",
        "text": "Which colour has the longest wavelength?",
        "options": build_options("Red", "Green", "Blue", "Violet"),
        "correct": ["A"],
        "marks": 4,
        "negative": 1,
    } | fields


def create_question(institute, **fields):
    return read_json(institute.teacher.post("/questions", **build_question(institute, **fields)))


def build_exam(institute, questions=None, **fields):
    """Return the body of a 60-minute exam that is open for the next three hours."""
    return {
        "title": "Mock 1",
        "batchIds": [institute.batch_id],
        "questionIds": [question["id"] for question in questions or [create_question(institute)]],
        "opensAt": format_time(),
        "closesAt": format_time(hours=3),
        "durationMin": 60,
    } | fields


def create_exam(institute, questions=None, **fields):
    return read_json(institute.teacher.post("/exams", **build_exam(institute, questions, **fields)))


def publish_exam(institute, questions=None, **fields):
    exam = create_exam(institute, questions, **fields)
    return read_json(institute.teacher.post(f"/exams/{exam['id']}/publish"))


class AttemptClient:
    """One student's attempt. A question is addressed by its index in the exam."""

    def __init__(self, student, exam, **fields):
        self.student = student
        self.question_ids = exam["questionIds"]
        self.started = read_json(student.post("/attempts", examId=exam["id"], **fields))
        self.id = self.started["id"]
        self.path = f"/attempts/{self.id}"

    def build_answer(self, values, question_index=0, sequence=1, **fields):
        question_id = self.question_ids[question_index]
        return {"questionId": question_id, "values": values, "sequence": sequence} | fields

    def save_answer(self, values, **fields):
        answer = self.build_answer(values, **fields)
        return self.student.put(f"{self.path}/answers", answers=[answer])

    def submit_answers(self, *values_by_index):
        answers = [
            self.build_answer(values, index, sequence=1000 + index)
            for index, values in enumerate(values_by_index)
        ]
        return self.student.post(f"{self.path}/submit", answers=answers)

    def get_state(self):
        return read_json(self.student.get(self.path))

    def get_remaining_time(self):
        return datetime.fromisoformat(self.get_state()["deadline"]) - get_current_time()

    def get_values(self, question_index=0):
        return self.get_state()["answers"].get(self.question_ids[question_index])

    def get_result(self):
        return read_json(self.student.get(f"{self.path}/result"))


def complete_attempt(student, exam, *values_by_index):
    attempt = AttemptClient(student, exam)
    read_json(attempt.submit_answers(*values_by_index))
    return attempt
