from datetime import timedelta

import pytest

from tests.support.client import read_error, run_concurrently
from tests.support.exams import (
    AttemptClient,
    complete_attempt,
    create_question,
    format_time,
    publish_exam,
)


def test_questions_are_withheld_between_submission_and_release(student, exam):
    assert complete_attempt(student, exam).get_state()["questions"] == []


def test_starting_again_resumes_the_unfinished_attempt(student, exam, attempt):
    assert AttemptClient(student, exam).id == attempt.id


def test_concurrent_starts_create_one_attempt(institute, student):
    exam = publish_exam(institute, maxAttempts=5)
    assert len(set(run_concurrently(*[lambda: AttemptClient(student, exam).id] * 4))) == 1


def test_deadline_is_the_duration_after_the_start(attempt):
    assert attempt.get_remaining_time() == timedelta(minutes=60)


def test_deadline_is_capped_by_the_closing_time(institute, student, clock):
    exam = publish_exam(institute, closesAt=format_time(hours=1))
    clock.shift(timedelta(minutes=40))
    assert AttemptClient(student, exam).get_remaining_time() == timedelta(minutes=20)


def test_later_closing_time_extends_a_capped_attempt(institute, teacher, student):
    exam = publish_exam(institute, closesAt=format_time(minutes=20))
    attempt = AttemptClient(student, exam)
    teacher.patch(f"/exams/{exam['id']}", closesAt=format_time(hours=5))
    assert attempt.get_remaining_time() == timedelta(minutes=60)


def test_changed_deadline_is_announced_to_the_student(teacher, student, exam, attempt):
    socket = student.connect_socket()
    teacher.patch(f"/exams/{exam['id']}", closesAt=format_time(minutes=5))
    assert "exam:deadline-changed" in [event["name"] for event in socket.get_received()]


@pytest.mark.parametrize(("hours", "expected_code"), [(0, "exam_not_open"), (3, "exam_closed")])
def test_start_outside_the_window_is_refused(institute, student, clock, hours, expected_code):
    exam = publish_exam(institute, opensAt=format_time(hours=1))
    clock.shift(timedelta(hours=hours))
    assert read_error(student.post("/attempts", examId=exam["id"])) == (409, expected_code)


def test_attempts_are_capped(institute, student):
    exam = publish_exam(institute, maxAttempts=2)
    complete_attempt(student, exam)
    complete_attempt(student, exam)
    assert read_error(student.post("/attempts", examId=exam["id"])) == (409, "no_attempts_left")


def test_student_of_another_batch_cannot_start(institute, exam):
    student = institute.create_student(batchIds=[institute.create_batch("Batch B")])
    assert student.post("/attempts", examId=exam["id"]).status_code == 404


@pytest.mark.parametrize(
    "path",
    ["/attempts/{attempt_id}", "/attempts/{attempt_id}/result", "/exams/assigned/{exam_id}"],
)
def test_key_is_unreadable_before_release(institute, student, path):
    question = create_question(institute, type="numeric", correct=["731.25"], explanation="Secret")
    exam = publish_exam(institute, [question])
    attempt = complete_attempt(student, exam, ["1"])
    response = student.get(path.format(attempt_id=attempt.id, exam_id=exam["id"]))
    assert response.status_code == 200
    assert not any(secret in response.text for secret in ("731.25", "Secret", '"correct"'))
