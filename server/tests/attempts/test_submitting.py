from datetime import timedelta

import pytest

from chalkline.attempts.timing import calculate_submit_delay_ms
from tests.support.client import read_json
from tests.support.exams import AttemptClient


def submit_automatically(attempt):
    deadline = attempt.started["deadline"]
    return read_json(attempt.student.post(f"{attempt.path}/submit", expiredDeadline=deadline))


def test_submit_returns_the_result(attempt):
    assert read_json(attempt.submit_answers(["A"]))["result"] == attempt.get_result()


def test_automatic_submit_grades_the_attempt(attempt, clock):
    clock.shift(timedelta(minutes=60))
    assert submit_automatically(attempt)["status"] == "graded"


def test_automatic_submit_leaves_an_extended_attempt_in_progress(teacher, attempt, clock):
    read_json(teacher.post(f"{attempt.path}/readmit", extraMinutes=5))
    clock.shift(timedelta(minutes=60))
    response = submit_automatically(attempt)
    assert (response["status"], response["result"]) == ("in_progress", None)


@pytest.mark.parametrize(
    ("student_count", "expected_ms"), [(60, 300), (5000, 25_000), (50_000, 25_000)]
)
def test_longest_submit_delay_grows_with_student_count_up_to_a_limit(student_count, expected_ms):
    delays_ms = [calculate_submit_delay_ms(seed, student_count) for seed in range(30_000)]
    assert max(delays_ms) == expected_ms


def test_submit_delay_is_scaled_by_the_assigned_students(institute, student, exam, monkeypatch):
    institute.create_student()
    monkeypatch.setattr("chalkline.attempts.starting.generate_seed", lambda: 21)
    delay_ms = AttemptClient(student, exam).started["submitDelayMs"]
    assert delay_ms == calculate_submit_delay_ms(seed=21, student_count=2)
