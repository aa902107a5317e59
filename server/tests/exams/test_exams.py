from datetime import timedelta

import pytest

from tests.support.client import read_error, read_json
from tests.support.exams import (
    AttemptClient,
    build_exam,
    complete_attempt,
    create_exam,
    create_question,
    format_time,
    publish_exam,
)


def test_exam_must_close_after_it_opens(institute, teacher):
    response = teacher.post("/exams", **build_exam(institute, closesAt=format_time()))
    assert read_error(response) == (422, "invalid_window")


def test_exam_needs_a_question(institute, teacher):
    assert teacher.post("/exams", **build_exam(institute, questionIds=[])).status_code == 422


def test_exam_refuses_a_question_of_another_institute(institute, teacher, other_institute):
    body = build_exam(institute, [create_question(other_institute)])
    assert teacher.post("/exams", **body).status_code == 404


def test_exam_refuses_a_batch_of_another_teacher(institute):
    other_teacher = institute.create_member(role="teacher")
    assert other_teacher.post("/exams", **build_exam(institute)).status_code == 404


def test_exam_is_hidden_from_a_teacher_of_other_classrooms(institute, exam):
    assert institute.create_member(role="teacher").get(f"/exams/{exam['id']}").status_code == 404


@pytest.mark.parametrize(("hours", "expected"), [(0, "scheduled"), (1, "open"), (3, "closed")])
def test_status_follows_the_clock(institute, teacher, clock, hours, expected):
    publish_exam(institute, opensAt=format_time(hours=1))
    clock.shift(timedelta(hours=hours))
    exams = read_json(teacher.get("/exams", status=expected))["items"]
    assert [exam["status"] for exam in exams] == [expected]


def test_publish_refuses_a_window_that_has_ended(institute, teacher, clock):
    exam = create_exam(institute)
    clock.shift(timedelta(hours=3))
    assert read_error(teacher.post(f"/exams/{exam['id']}/publish")) == (422, "window_ended")


def test_editing_a_bank_question_leaves_the_published_copy(teacher, student, exam):
    teacher.patch(f"/questions/{exam['questionIds'][0]}", correct=["B"], marks=10)
    assert complete_attempt(student, exam, ["A"]).get_result()["score"] == 4


def test_deleting_a_bank_question_leaves_the_published_copy(teacher, student, exam):
    teacher.delete(f"/questions/{exam['questionIds'][0]}")
    assert complete_attempt(student, exam, ["A"]).get_result()["score"] == 4


def test_deleting_a_bank_question_removes_it_from_drafts(institute, teacher):
    draft = create_exam(institute)
    teacher.delete(f"/questions/{draft['questionIds'][0]}")
    assert read_json(teacher.get(f"/exams/{draft['id']}"))["questionIds"] == []


def test_marking_scheme_overrides_the_question(institute, student):
    exam = publish_exam(institute, marksOverride=2, negativeOverride=0)
    [question] = AttemptClient(student, exam).started["questions"]
    assert (question["marks"], question["negative"]) == (2, 0)


def test_published_questions_can_change_before_the_first_attempt(institute, teacher, student, exam):
    question_ids = [create_question(institute)["id"], *exam["questionIds"]]
    read_json(teacher.patch(f"/exams/{exam['id']}", questionIds=question_ids))
    questions = AttemptClient(student, exam).started["questions"]
    assert [question["id"] for question in questions] == question_ids


@pytest.mark.parametrize("field", ["questionIds", "durationMin", "opensAt", "kind"])
def test_field_is_fixed_after_the_first_attempt(institute, teacher, exam, attempt, field):
    changed = build_exam(institute, durationMin=5, opensAt=format_time(hours=1), kind="practice")
    response = teacher.patch(f"/exams/{exam['id']}", **{field: changed[field]})
    assert read_error(response) == (409, "exam_has_attempts")


def test_unchanged_fields_may_be_resent_after_the_first_attempt(teacher, exam, attempt):
    response = teacher.patch(f"/exams/{exam['id']}", **exam | {"title": "Renamed"})
    assert read_json(response)["title"] == "Renamed"


def test_withdrawn_exam_cannot_be_started(teacher, student, exam):
    teacher.post(f"/exams/{exam['id']}/withdraw")
    assert student.post("/attempts", examId=exam["id"]).status_code == 404


def test_attempted_exam_cannot_be_deleted(teacher, exam, attempt):
    assert read_error(teacher.delete(f"/exams/{exam['id']}")) == (409, "exam_has_attempts")


def test_preview_equals_the_paper_that_a_student_receives(teacher, exam, attempt):
    preview = read_json(teacher.post("/exams/preview", questionIds=exam["questionIds"]))
    assert preview["questions"] == attempt.started["questions"]
