import pytest

from tests.support.app import outbox
from tests.support.client import read_error, read_json, run_concurrently
from tests.support.content import create_text_content
from tests.support.doubts import DoubtScenario, list_doubts, list_groups
from tests.support.notifications import count_notifications, run_sender


def test_one_answer_marks_every_open_doubt_answered(scenario, teacher):
    for _ in range(3):
        scenario.create_asking_student()
    answer = read_json(scenario.post_answer())
    doubts = list_doubts(teacher)
    assert [(doubt["status"], doubt["answer"]) for doubt in doubts] == [("answered", answer)] * 3


@pytest.fixture
def student_with_two_answered_doubts(scenario):
    student = scenario.create_asking_student()
    scenario.post_doubt(student)
    scenario.post_answer()
    return student


def test_student_with_two_doubts_is_notified_once(student_with_two_answered_doubts):
    assert count_notifications(student_with_two_answered_doubts, "doubt_answered") == 1


def test_student_with_two_doubts_is_emailed_once(student_with_two_answered_doubts):
    run_sender()
    emails = outbox.list_messages(student_with_two_answered_doubts.member["email"])
    assert sum("Red is 700 nm." in email.body for email in emails) == 1


def test_answer_is_emitted_only_to_the_students_who_asked(scenario):
    students = [scenario.create_asking_student(), scenario.create_graded_student()]
    sockets = [student.connect_socket() for student in students]
    scenario.post_answer()
    event_names = [[event["name"] for event in socket.get_received()] for socket in sockets]
    assert [names.count("doubt:answered") for names in event_names] == [1, 0]


def test_concurrent_answers_store_one(scenario):
    student = scenario.create_asking_student()
    responses = run_concurrently(scenario.post_answer, scenario.post_answer)
    assert sorted(response.status_code for response in responses) == [201, 409]
    assert read_json(scenario.get_answers(student))["totalCount"] == 1


def test_groups_are_paged_largest_first(institute, scenario, teacher):
    DoubtScenario(institute).create_asking_student()
    scenario.create_asking_student()
    scenario.create_asking_student()
    page = read_json(teacher.get("/doubts/groups", limit=1))
    groups = page["items"] + list_groups(teacher, cursor=page["nextCursor"])
    assert [group["doubtCount"] for group in groups] == [2, 1]


def test_group_counts_key_disputes(scenario, teacher):
    scenario.post_doubt(scenario.create_asking_student(), disputesKey=True)
    assert list_groups(teacher)[0]["keyDisputeCount"] == 1


def test_doubt_shows_what_the_student_picked(scenario, teacher):
    scenario.create_asking_student(values=["C"], name="Kabir")
    [doubt] = list_doubts(teacher, targetId=scenario.question_id)
    assert (doubt["studentName"], doubt["values"]) == ("Kabir", ["C"])


def test_question_in_two_exams_is_one_group_with_both_copies(scenario, teacher):
    scenario.create_asking_student()
    scenario.exam = scenario.publish_exam(title="Mock 2")
    scenario.create_asking_student()
    scenario.create_asking_student()
    [group] = list_groups(teacher)
    copies = read_json(teacher.get(f"/doubts/groups/{group['targetId']}"))["copies"]
    assert [copy["examTitle"] for copy in copies] == ["Mock 2", "Mock 1"]


def test_group_outlives_the_bank_question(scenario, teacher):
    scenario.create_asking_student()
    teacher.delete(f"/questions/{scenario.question_id}")
    assert list_groups(teacher)[0]["questionText"] == scenario.question["text"]


def test_later_student_sees_the_answer(scenario):
    scenario.create_asking_student()
    answer = read_json(scenario.post_answer())
    scenario.exam = scenario.publish_exam()
    student = scenario.create_graded_student()
    assert read_json(scenario.get_answers(student))["items"] == [answer]


def test_later_student_can_ask_about_an_answered_question(scenario):
    scenario.create_asking_student()
    read_json(scenario.post_answer())
    scenario.exam = scenario.publish_exam()
    assert read_json(scenario.post_doubt(scenario.create_graded_student()))["status"] == "open"


def test_summary_counts_doubts_and_open_groups(scenario, teacher):
    student = scenario.create_asking_student()
    scenario.post_answer()
    scenario.post_doubt(student)
    scenario.create_asking_student()
    assert read_json(teacher.get("/doubts/summary")) == {
        "openCount": 2,
        "answeredCount": 1,
        "openQuestionCount": 1,
        "openContentCount": 0,
    }


@pytest.fixture
def answered_content_id(institute, teacher, student):
    content_id = create_text_content(institute)["id"]
    read_json(student.post("/doubts", contentId=content_id, text="Why?"))
    read_json(teacher.post("/doubts/answers", contentId=content_id, text="Because."))
    return content_id


def test_content_answer_is_shared_with_the_batch(institute, answered_content_id):
    response = institute.create_student().get("/doubts/answers", targetId=answered_content_id)
    assert [answer["text"] for answer in read_json(response)["items"]] == ["Because."]


def test_deleting_content_deletes_its_doubts(teacher, student, answered_content_id):
    assert teacher.delete(f"/content/{answered_content_id}").status_code == 204
    assert list_doubts(student) == []


def test_doubt_needs_exactly_one_target(scenario, student):
    responses = [
        scenario.post_doubt(student, questionId=None),
        scenario.post_doubt(student, contentId=scenario.question_id),
    ]
    assert list(map(read_error, responses)) == [(422, "invalid_target")] * 2
