import pytest

from chalkline.proctoring.monitor_updates import send_monitor_updates
from tests.support.app import run_in_app
from tests.support.client import read_json
from tests.support.exams import AttemptClient, complete_attempt, publish_exam
from tests.support.proctoring import ProctoredAttemptClient


def list_rows(client, exam):
    return read_json(client.get(f"/exams/{exam['id']}/monitor"))["items"]


@pytest.fixture
def receive_updates(teacher, exam, attempt, clock):
    clock.shift(10)
    socket = teacher.connect_socket()
    socket.emit("monitor:join", {"examId": exam["id"]})

    def poll_updates():
        run_in_app(send_monitor_updates)
        return [event["args"][0] for event in socket.get_received()]

    return poll_updates


def test_monitor_lists_students_who_have_not_started(institute, teacher, exam, attempt):
    institute.create_student(name="Dev")
    assert [row["status"] for row in list_rows(teacher, exam)] == ["in_progress", "not_started"]


def test_monitor_shows_only_the_latest_attempt(institute, teacher, student):
    exam = publish_exam(institute, maxAttempts=2)
    complete_attempt(student, exam)
    second = AttemptClient(student, exam)
    assert [row["attemptId"] for row in list_rows(teacher, exam)] == [second.id]


def test_monitor_hides_students_of_other_classrooms(institute, manager, teacher, exam):
    batch_id = institute.create_batch("Batch B", classroomId=institute.create_classroom("Room 2"))
    manager.patch(f"/exams/{exam['id']}", batchIds=[institute.batch_id, batch_id])
    ProctoredAttemptClient(institute.create_student(batchIds=[batch_id]), exam)
    assert [len(list_rows(client, exam)) for client in (teacher, manager)] == [0, 1]


def test_progress_excludes_cleared_answers(teacher, exam, attempt):
    attempt.save_answer(["A"])
    attempt.save_answer([], question_index=1)
    assert list_rows(teacher, exam)[0]["answeredCount"] == 1


def test_student_is_offline_after_the_socket_closes(teacher, student, exam):
    student.connect_socket().disconnect()
    assert list_rows(teacher, exam)[0]["isOnline"] is False


def test_student_stays_online_when_a_replaced_socket_closes(teacher, student, exam):
    old_socket = student.connect_socket()
    student.connect_socket()
    old_socket.disconnect()
    assert list_rows(teacher, exam)[0]["isOnline"] is True


def test_summary_counts_locked_attempts(teacher, exam, attempt):
    attempt.trigger_lock()
    summary = read_json(teacher.get(f"/exams/{exam['id']}/monitor/summary"))
    assert summary == {"writingCount": 0, "lockedCount": 1}


def test_no_update_is_sent_when_nothing_changed(receive_updates):
    assert receive_updates() == []


def test_update_carries_a_lock(attempt, receive_updates):
    attempt.trigger_lock()
    [update] = receive_updates()
    assert [row["status"] for row in update["rows"]] == ["locked"]


def test_update_carries_only_the_count_for_a_saved_answer(attempt, receive_updates):
    attempt.save_answer(["A"])
    [update] = receive_updates()
    assert (update["rows"], update["answeredCounts"]) == ([], {attempt.id: 1})


def test_deactivated_teacher_gets_no_updates(manager, teacher, attempt, receive_updates):
    manager.patch(f"/members/{teacher.id}", status="inactive")
    attempt.trigger_lock()
    assert receive_updates() == []


def test_student_cannot_join_the_monitor(student, exam):
    reply = student.connect_socket().emit("monitor:join", {"examId": exam["id"]}, callback=True)
    assert reply["status"] == 403


def test_pages_merge_assigned_and_former_students(institute, manager, exam):
    _, bela, _ = [institute.create_student(name=name) for name in ("Asha", "Bela", "Chirag")]
    ProctoredAttemptClient(bela, exam)
    read_json(manager.patch(f"/members/{bela.id}", batchIds=[]))
    path = f"/exams/{exam['id']}/monitor"
    cursor = read_json(manager.get(path, limit=1))["nextCursor"]
    page = read_json(manager.get(path, cursor=cursor))
    assert ([row["name"] for row in page["items"]], page["totalCount"]) == (["Bela", "Chirag"], 3)
