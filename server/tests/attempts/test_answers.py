from datetime import timedelta

import pytest

from chalkline.attempts.grading import close_expired_attempts
from tests.support.app import run_in_app
from tests.support.client import read_error, read_json, run_concurrently
from tests.support.exams import AttemptClient, create_question, publish_exam


def test_socket_save_is_stored_when_acknowledged(student, attempt):
    answer = attempt.build_answer(["B"], attemptId=attempt.id)
    acknowledgement = student.connect_socket().emit("answer:save", answer, callback=True)
    assert (acknowledgement["ok"], attempt.get_values()) == (True, ["B"])


def test_save_ignores_a_stale_sequence(attempt):
    attempt.save_answer(["C"], sequence=2)
    attempt.save_answer(["A"], sequence=1)
    assert attempt.get_values() == ["C"]


def test_batch_keeps_the_highest_sequence_of_a_question(student, attempt):
    answers = [attempt.build_answer(["C"], sequence=2), attempt.build_answer(["A"], sequence=1)]
    student.put(f"{attempt.path}/answers", answers=answers)
    assert attempt.get_values() == ["C"]


def test_resumed_attempt_reports_the_answer_details(attempt):
    details = {"sequence": 7, "timeSpentMs": 1500, "markedForReview": True}
    attempt.save_answer(["A"], **details)
    assert list(attempt.get_state()["answerDetails"].values()) == [details]


def test_cleared_answer_scores_zero(attempt):
    attempt.save_answer(["B"])
    attempt.submit_answers([])
    assert attempt.get_result()["score"] == 0


@pytest.mark.parametrize(("late_seconds", "expected"), [(30, ["A"]), (31, None)])
def test_answer_counts_until_the_grace_period_ends(attempt, clock, late_seconds, expected):
    clock.shift(timedelta(minutes=60, seconds=late_seconds))
    attempt.save_answer(["A"])
    assert attempt.get_values() == expected


def test_late_answer_is_reported_as_rejected(attempt, clock):
    clock.shift(timedelta(minutes=61))
    assert read_json(attempt.save_answer(["A"], sequence=3))["rejectedSequences"] == [3]


def test_late_retry_of_a_stored_answer_is_not_reported_as_rejected(attempt, clock):
    attempt.save_answer(["A"])
    clock.shift(timedelta(minutes=61))
    assert read_json(attempt.save_answer(["A"]))["rejectedSequences"] == []


def test_late_submit_ignores_the_answers_that_it_carries(attempt, clock):
    clock.shift(timedelta(minutes=61))
    attempt.submit_answers(["A"])
    assert attempt.get_result()["score"] == 0


@pytest.mark.parametrize(
    ("values", "expected_code"), [(["Z"], "unknown_option"), (["A", "B"], "too_many_values")]
)
def test_invalid_choice_is_refused(attempt, values, expected_code):
    assert read_error(attempt.save_answer(values)) == (422, expected_code)


@pytest.mark.parametrize("value", ["1,000", "NaN", "1e999999", "-", "१२"])
def test_invalid_number_is_refused(institute, student, value):
    exam = publish_exam(institute, [create_question(institute, type="numeric", correct=["1"])])
    assert read_error(AttemptClient(student, exam).save_answer([value])) == (422, "invalid_number")


def test_question_outside_the_exam_is_refused(institute, attempt):
    response = attempt.save_answer(["A"], questionId=create_question(institute)["id"])
    assert read_error(response) == (422, "unknown_question")


def test_another_student_cannot_save_to_the_attempt(institute, attempt):
    attempt.save_answer(["A"])
    attempt.student = institute.create_student()
    assert attempt.save_answer(["B"], sequence=2).status_code == 404


def test_repeated_submit_leaves_the_score_unchanged(attempt):
    attempt.save_answer(["B"])
    attempt.submit_answers()
    attempt.submit_answers(["A"])
    assert attempt.get_result()["score"] == -1


def test_submit_records_time_on_an_unanswered_question(student, attempt):
    student.post(f"{attempt.path}/submit", timeSpentMs={attempt.question_ids[0]: 9000})
    assert attempt.get_result()["timeSpentMs"] == 9000


@pytest.mark.parametrize(("late_seconds", "expected"), [(30, "in_progress"), (31, "graded")])
def test_job_closes_an_abandoned_attempt(student, exam, attempt, clock, late_seconds, expected):
    clock.shift(timedelta(minutes=60, seconds=late_seconds))
    run_in_app(close_expired_attempts)
    assigned = read_json(student.get(f"/exams/assigned/{exam['id']}"))
    assert assigned["attempts"][0]["status"] == expected


def test_reading_an_expired_attempt_grades_its_saved_answers(attempt, clock):
    attempt.save_answer(["A"])
    clock.shift(timedelta(minutes=61))
    assert attempt.get_result()["score"] == 4


def race_save_with_submit(attempt):
    run_concurrently(
        lambda: [
            attempt.save_answer([value], sequence=sequence) for sequence, value in enumerate("ABAB")
        ],
        attempt.submit_answers,
    )
    return tuple(attempt.get_values() or []), attempt.get_result()["score"]


def test_grade_matches_the_stored_answer_when_saves_race_the_submit(institute, student):
    exam = publish_exam(institute, maxAttempts=60)
    outcomes = {race_save_with_submit(AttemptClient(student, exam)) for _ in range(60)}
    assert outcomes <= {((), 0), (("A",), 4), (("B",), -1)}
