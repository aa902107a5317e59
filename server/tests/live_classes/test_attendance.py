from datetime import UTC, datetime, timedelta

import pytest

from tests.support.client import read_error, read_json
from tests.support.live_classes import list_classes, list_events, run_supervisor


@pytest.fixture
def move_to_minute(clock):
    start = datetime.now(UTC)
    return lambda minute: clock.move_to(start + timedelta(minutes=minute))


def test_join_creates_a_row_with_joined_at(student, live_class):
    live_class.join_class(student)
    [row] = live_class.list_attendance()
    assert (row["memberId"], row["joinedAt"], row["leftAt"]) == (
        student.id,
        "2030-01-15T04:30:00Z",
        None,
    )


def test_teacher_has_no_row(teacher, live_class):
    live_class.join_class(teacher)
    assert live_class.list_attendance() == []


def test_minutes_are_the_union_of_intervals(student, live_class, move_to_minute):
    first_socket = live_class.join_class(student)
    move_to_minute(18)
    second_socket = live_class.join_class(student)
    move_to_minute(20)
    live_class.send_leave(first_socket)
    move_to_minute(30)
    live_class.send_leave(second_socket)
    move_to_minute(40)
    live_class.send_join(first_socket)
    move_to_minute(60)
    live_class.send_leave(first_socket)
    assert [row["minutes"] for row in live_class.list_attendance()] == [50]


def test_lost_connection_counts_until_the_last_heartbeat(student, live_class, move_to_minute):
    socket = live_class.join_class(student)
    move_to_minute(20)
    live_class.send_join(socket)
    move_to_minute(60)
    live_class.end_class()
    assert live_class.list_attendance()[0]["minutes"] == 20


def test_heartbeat_updates_the_minutes_during_the_class(student, live_class, move_to_minute):
    socket = live_class.join_class(student)
    move_to_minute(7)
    live_class.send_join(socket)
    assert live_class.list_attendance()[0]["minutes"] == 7


def test_disconnection_sets_left_at(student, live_class, clock):
    socket = live_class.join_class(student)
    clock.shift(10)
    socket.disconnect()
    assert live_class.list_attendance()[0]["leftAt"] == "2030-01-15T04:30:10Z"


def test_missed_heartbeats_set_left_at(student, live_class, clock):
    live_class.join_class(student)
    clock.shift(46)
    run_supervisor()
    assert live_class.list_attendance()[0]["leftAt"] == "2030-01-15T04:30:15Z"


def test_student_stays_present_when_an_older_socket_closes(student, live_class):
    old_socket = live_class.join_class(student)
    live_class.join_class(student)
    old_socket.disconnect()
    assert live_class.list_attendance()[0]["leftAt"] is None


def test_teacher_is_told_when_a_student_joins(teacher, student, live_class):
    socket = live_class.join_class(teacher)
    live_class.join_class(student)
    assert list_events(socket, "class:room")[-1]["studentCount"] == 1


def test_absentees_are_those_enrolled_at_the_start(institute, manager, student, live_class):
    live_class.end_class()
    institute.create_student(name="Enrolled later")
    read_json(manager.patch(f"/members/{student.id}", batchIds=[]))
    assert [row["memberId"] for row in live_class.list_attendance(status="absent")] == [student.id]


def test_student_enrolled_during_the_class_can_join(institute, live_class):
    live_class.join_class(institute.create_student(name="Kabir"))
    assert [row["name"] for row in live_class.list_attendance()] == ["Kabir"]


def test_student_in_two_batches_is_on_the_roster_once(institute, scheduled_class):
    institute.create_student(batchIds=[institute.batch_id, institute.create_batch("Batch B")])
    assert scheduled_class.start_class().end_class()["rosterCount"] == 1


def test_student_sees_their_own_attendance(student, live_class, move_to_minute):
    socket = live_class.join_class(student)
    move_to_minute(45)
    live_class.send_leave(socket)
    live_class.end_class()
    assert list_classes(student, view="past")[0]["ownAttendance"]["minutes"] == 45


def test_student_cannot_list_attendance(student, live_class):
    assert read_error(student.get(f"{live_class.path}/attendance")) == (403, "forbidden")
