from datetime import timedelta

from tests.support.client import read_json
from tests.support.exams import (
    complete_attempt,
    create_exam,
    create_question,
    format_time,
    publish_exam,
)


def list_nonempty_tabs(student):
    tabs = ["upcoming", "available", "completed"]
    return [tab for tab in tabs if read_json(student.get("/exams/assigned", tab=tab))["items"]]


def test_draft_is_not_listed(institute, student):
    create_exam(institute)
    assert list_nonempty_tabs(student) == []


def test_scheduled_exam_is_upcoming(institute, student):
    publish_exam(institute, opensAt=format_time(hours=1))
    assert list_nonempty_tabs(student) == ["upcoming"]


def test_exam_in_progress_is_available(student, attempt):
    assert list_nonempty_tabs(student) == ["available"]


def test_exam_with_no_attempts_left_is_completed(student, exam):
    complete_attempt(student, exam)
    assert list_nonempty_tabs(student) == ["completed"]


def test_completed_exam_with_attempts_left_stays_available(institute, student):
    complete_attempt(student, publish_exam(institute, maxAttempts=2))
    assert list_nonempty_tabs(student) == ["available", "completed"]


def test_missed_exam_is_completed(student, exam, clock):
    clock.shift(timedelta(hours=3))
    assert list_nonempty_tabs(student) == ["completed"]


def test_exam_that_closed_before_enrolment_is_not_missed(institute, exam, clock):
    clock.shift(timedelta(hours=4))
    assert list_nonempty_tabs(institute.create_student()) == []


def test_result_stays_listed_after_the_student_leaves_the_batch(manager, student, exam):
    complete_attempt(student, exam)
    manager.patch(f"/members/{student.id}", batchIds=[])
    assert list_nonempty_tabs(student) == ["completed"]


def test_marking_summary_is_null_where_questions_differ(institute, student):
    exam = publish_exam(institute, [create_question(institute, marks=marks) for marks in (2, 4)])
    assigned = read_json(student.get(f"/exams/assigned/{exam['id']}"))
    assert (assigned["marks"], assigned["negative"]) == (None, 1)
