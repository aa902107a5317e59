from datetime import timedelta

import pytest

from tests.support.client import read_json
from tests.support.content import create_text_content
from tests.support.doubts import list_doubts, list_groups
from tests.support.exams import AttemptClient, complete_attempt


@pytest.fixture
def answered_scenario(scenario):
    scenario.create_asking_student()
    read_json(scenario.post_answer())
    return scenario


def get_statuses(scenario, student):
    """Return the status codes of reading the question's answers and of raising a doubt on it."""
    return scenario.get_answers(student).status_code, scenario.post_doubt(student).status_code


def test_question_is_hidden_without_an_attempt(answered_scenario, student):
    assert get_statuses(answered_scenario, student) == (404, 404)


def test_question_is_hidden_during_an_attempt(answered_scenario, student):
    AttemptClient(student, answered_scenario.exam)
    assert get_statuses(answered_scenario, student) == (404, 404)


def test_question_is_hidden_until_the_students_own_exam_is_released(
    answered_scenario, student, clock
):
    attempt = complete_attempt(student, answered_scenario.publish_exam(kind="exam"), ["B"])
    assert get_statuses(answered_scenario, student) == (404, 404)
    clock.shift(timedelta(hours=4))
    attempt.get_result()
    assert get_statuses(answered_scenario, student) == (200, 201)


def test_answer_about_another_wording_is_hidden(scenario, teacher):
    student = scenario.create_graded_student()
    teacher.patch(f"/questions/{scenario.question_id}", text="And the shortest?", correct=["D"])
    scenario.exam = scenario.publish_exam()
    scenario.create_asking_student()
    read_json(scenario.post_answer(text="Violet."))
    assert read_json(scenario.get_answers(student))["items"] == []


def test_reopened_attempt_hides_its_doubts(scenario, teacher):
    student = scenario.create_asking_student()
    [doubt] = list_doubts(student)
    scenario.post_answer()
    read_json(teacher.post(f"/attempts/{doubt['attemptId']}/readmit", extraMinutes=5))
    assert (list_doubts(student), get_statuses(scenario, student)) == ([], (404, 404))


def test_doubt_cannot_name_an_unreleased_attempt(scenario):
    student = scenario.create_graded_student()
    attempt = complete_attempt(student, scenario.publish_exam(kind="exam"), ["B"])
    assert scenario.post_doubt(student, attemptId=attempt.id).status_code == 404


def test_student_sees_only_their_own_doubts(scenario):
    scenario.create_asking_student()
    student = scenario.create_asking_student()
    assert [doubt["memberId"] for doubt in list_doubts(student)] == [student.id]


def test_content_of_another_batch_is_not_found(institute, student):
    content = create_text_content(institute, batchId=institute.create_batch("Batch B"))
    assert student.post("/doubts", contentId=content["id"], text="Why?").status_code == 404


def test_teacher_sees_and_answers_only_their_own_batches(institute, scenario, teacher, manager):
    batch_id = institute.create_batch_in_other_classroom()
    manager.patch(f"/exams/{scenario.exam['id']}", batchIds=[institute.batch_id, batch_id])
    scenario.create_asking_student()
    other_student = scenario.create_asking_student(batchIds=[batch_id])
    assert list_groups(teacher)[0]["doubtCount"] == 1
    read_json(scenario.post_answer())
    assert list_doubts(other_student)[0]["status"] == "open"
