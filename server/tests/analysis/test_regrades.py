from concurrent.futures import ThreadPoolExecutor
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chalkline.analysis import regrades
from chalkline.attempts.marking import Mark, Outcome, add_to_score, sum_marks
from tests.support.analysis import (
    complete_attempts,
    list_result_values,
    post_regrade,
    publish_questions,
    regrade_question,
)
from tests.support.app import list_blocked_connections, wait_until
from tests.support.client import read_error, read_json
from tests.support.exams import complete_attempt, create_question, publish_exam
from tests.support.notifications import count_notifications

marks = st.builds(
    lambda hundredths, option_count: Mark(
        Outcome.PARTIAL, Fraction(hundredths, 100 * option_count)
    ),
    st.integers(-100_000, 100_000),
    st.integers(1, 10),
)


@pytest.fixture
def exam(institute):
    return publish_exam(institute, [create_question(institute, correct=["B"])])


def correct_key(teacher, exam, **fields):
    return regrade_question(teacher, exam, "correct_key", **{"correct": ["C"]} | fields)


def list_regrades(teacher, exam):
    return read_json(teacher.get(f"/exams/{exam['id']}/regrades"))["items"]


def list_notification_counts(attempts):
    return [count_notifications(attempt.student, "result_changed") for attempt in attempts]


def test_corrected_key_updates_scores_and_ranks(institute, teacher, exam):
    attempts = complete_attempts(institute, exam, "B", "C")
    correct_key(teacher, exam)
    assert list_result_values(attempts, "score") == [-1, 4]
    assert list_result_values(attempts, "rank") == [2, 1]


def test_repeating_a_regrade_changes_nothing(institute, teacher, exam):
    attempts = complete_attempts(institute, exam, "B", "C")
    correct_key(teacher, exam)
    assert correct_key(teacher, exam)["changedScoreCount"] == 0
    assert list_result_values(attempts, "score") == [-1, 4]
    assert (len(list_regrades(teacher, exam)), list_notification_counts(attempts)) == (1, [1, 1])


def test_full_marks_go_to_correct_wrong_blank_and_unopened(institute, teacher, exam):
    attempts = complete_attempts(institute, exam, "B", "C", "-", "")
    regrade_question(teacher, exam, "full_marks")
    assert list_result_values(attempts, "score") == [4, 4, 4, 4]


def test_full_marks_go_to_a_later_submit_without_an_answer(teacher, exam, attempt):
    regrade_question(teacher, exam, "full_marks")
    attempt.submit_answers()
    assert attempt.get_result()["score"] == 4


def test_drop_lowers_the_maximum_everywhere(institute, teacher, manager):
    exam = publish_questions(institute, 2)
    [attempt] = complete_attempts(institute, exam, "BA")
    regrade_question(teacher, exam, "drop")
    result = attempt.get_result()
    assigned = read_json(attempt.student.get(f"/exams/assigned/{exam['id']}"))
    [row] = read_json(manager.get("/reports/results/rows"))["items"]
    assert (result["score"], result["maxScore"], result["subjects"][0]["maxScore"]) == (4, 4, 4)
    assert (assigned["maxScore"], float(row["cells"]["percent"])) == (4, 100)


def test_adjusted_question_is_excluded_from_accuracy(institute, teacher):
    exam = publish_questions(institute, 3)
    [attempt] = complete_attempts(institute, exam, "BAB")
    regrade_question(teacher, exam, "full_marks")
    assert attempt.get_result()["accuracy"] == 0.5


def test_setting_the_key_restores_a_dropped_question(institute, teacher, exam):
    attempts = complete_attempts(institute, exam, "B", "C")
    regrade_question(teacher, exam, "drop")
    correct_key(teacher, exam, correct=["B"])
    assert list_result_values(attempts, "score") == [4, -1]


def test_numeric_tolerance_can_be_corrected(institute, teacher, student):
    exam = publish_exam(institute, [create_question(institute, type="numeric", correct=["9.8"])])
    attempt = complete_attempt(student, exam, ["10"])
    correct_key(teacher, exam, correct=["9.8"], tolerance="0.2")
    assert attempt.get_result()["score"] == 4


def test_preview_counts_the_changes(institute, teacher, exam):
    complete_attempts(institute, exam, "B", "C", "C", "-")
    effect = correct_key(teacher, exam, route="regrades/preview")
    assert (effect["raisedScoreCount"], effect["loweredScoreCount"]) == (2, 1)
    assert effect["changedRankCount"] == 4


def test_preview_stores_nothing(institute, teacher, exam):
    attempts = complete_attempts(institute, exam, "B", "C", "C", "-")
    correct_key(teacher, exam, route="regrades/preview")
    assert list_result_values(attempts, "score") == [4, -1, -1, 0]


def test_only_students_whose_score_changed_are_notified(institute, teacher, exam):
    attempts = complete_attempts(institute, exam, "B", "C", "A")
    correct_key(teacher, exam)
    assert list_notification_counts(attempts) == [1, 1, 0]


def test_drop_notifies_a_student_whose_maximum_alone_changed(institute, teacher, exam):
    attempts = complete_attempts(institute, exam, "-")
    regrade_question(teacher, exam, "drop")
    assert list_notification_counts(attempts) == [1]


def test_regrade_records_who_changed_what(institute, teacher, exam):
    complete_attempts(institute, exam, "B")
    correct_key(teacher, exam)
    [record] = list_regrades(teacher, exam)
    assert (record["authorName"], record["previousCorrect"], record["correct"]) == (
        "Vikram",
        ["B"],
        ["C"],
    )


@pytest.mark.parametrize(
    ("bank_changes", "expected"),
    [({}, True), ({"correct": ["C"]}, False), ({"text": "New"}, False)],
)
def test_bank_correction_is_offered_for_the_same_question(
    teacher, exam, attempt, bank_changes, expected
):
    read_json(teacher.patch(f"/questions/{exam['questionIds'][0]}", **bank_changes))
    assert correct_key(teacher, exam)["canCorrectBank"] is expected


@pytest.mark.parametrize(
    ("correct", "expected_code"),
    [([], "no_correct_answer"), (["Z"], "unknown_option"), (["A", "B"], "too_many_correct")],
)
def test_invalid_key_is_refused(teacher, exam, attempt, correct, expected_code):
    response = post_regrade(teacher, exam, "correct_key", correct=correct)
    assert read_error(response) == (422, expected_code)


def test_exam_without_attempts_cannot_be_regraded(teacher, exam):
    assert read_error(post_regrade(teacher, exam, "drop")) == (409, "exam_not_attempted")


def test_failed_regrade_stores_nothing(institute, teacher, exam, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("Injected failure")

    [attempt] = complete_attempts(institute, exam, "B")
    monkeypatch.setattr(regrades, "notify_members", raise_error)
    post_regrade(teacher, exam, "drop")
    result = attempt.get_result()
    assert (result["score"], result["maxScore"], list_regrades(teacher, exam)) == (4, 4, [])


def test_submit_during_a_regrade_is_marked_with_the_new_key(teacher, exam, attempt, monkeypatch):
    with ThreadPoolExecutor() as executor:

        def submit_before_commit(*_arguments):
            executor.submit(attempt.submit_answers, ["C"])
            wait_until(list_blocked_connections)

        monkeypatch.setattr(regrades, "notify_members", submit_before_commit)
        correct_key(teacher, exam)
    assert attempt.get_result()["score"] == 4


@given(st.lists(marks, max_size=20), marks, marks)
def test_add_to_score_equals_summing_all_marks_again(other_marks, old_mark, new_mark):
    score = add_to_score(sum_marks([*other_marks, old_mark]), new_mark.score - old_mark.score)
    assert score == sum_marks([*other_marks, new_mark])
