from datetime import timedelta

import pytest

from chalkline.attempts.grading import close_expired_attempts
from chalkline.results.release import release_due_exams
from tests.support.app import run_in_app
from tests.support.client import read_error, read_json
from tests.support.exams import AttemptClient, complete_attempt, publish_exam


def has_solutions(attempt):
    return bool(attempt.get_result()["questions"])


@pytest.fixture
def submitted_attempt(student, exam):
    return complete_attempt(student, exam, ["A"])


@pytest.fixture
def exam_with_abandoned_attempt(institute, exam, submitted_attempt, clock):
    AttemptClient(institute.create_student(), exam)
    clock.shift(timedelta(hours=3))
    run_in_app(close_expired_attempts)
    return exam


def test_practice_shows_solutions_at_submission(institute, student):
    attempt = complete_attempt(student, publish_exam(institute, kind="practice"), ["B"])
    [question] = attempt.get_result()["questions"]
    assert (question["values"], question["correct"], question["score"]) == (["B"], ["A"], -1)


def test_exam_result_says_when_solutions_open(exam, submitted_attempt):
    result = submitted_attempt.get_result()
    assert (result["questions"], result["solutionsAt"]) == ([], exam["closesAt"])


def test_exam_is_released_when_it_closes(submitted_attempt, clock):
    clock.shift(timedelta(hours=3))
    assert has_solutions(submitted_attempt)


def test_release_waits_for_an_attempt_in_its_grace_period(
    institute, exam, submitted_attempt, clock
):
    clock.shift(timedelta(hours=2, minutes=30))
    AttemptClient(institute.create_student(), exam)
    clock.shift(timedelta(minutes=30, seconds=10))
    assert not has_solutions(submitted_attempt)


@pytest.mark.usefixtures("exam_with_abandoned_attempt")
@pytest.mark.parametrize(("minutes", "expected"), [(14, False), (15, True)])
def test_abandoned_attempt_delays_release(submitted_attempt, clock, minutes, expected):
    clock.shift(timedelta(minutes=minutes))
    assert has_solutions(submitted_attempt) is expected


def test_teacher_can_skip_the_delay(teacher, submitted_attempt, exam_with_abandoned_attempt):
    teacher.post(f"/exams/{exam_with_abandoned_attempt['id']}/release")
    assert has_solutions(submitted_attempt)


def test_teacher_cannot_release_an_open_exam(teacher, exam):
    assert read_error(teacher.post(f"/exams/{exam['id']}/release")) == (409, "exam_in_progress")


def test_job_releases_a_closed_exam(teacher, exam, submitted_attempt, clock):
    clock.shift(timedelta(hours=3))
    run_in_app(release_due_exams)
    assert read_json(teacher.get(f"/exams/{exam['id']}"))["releasedAt"] == exam["closesAt"]


def test_release_stores_the_mean_time_per_question(institute, exam, clock):
    for time_spent_ms in (1000, 3000):
        attempt = AttemptClient(institute.create_student(), exam)
        attempt.save_answer(["A"], timeSpentMs=time_spent_ms)
        attempt.submit_answers()
    clock.shift(timedelta(hours=3))
    assert attempt.get_result()["questions"][0]["meanTimeMs"] == 2000
