from datetime import timedelta

from chalkline.live_classes.media_server import MediaServerUnavailableError
from tests.support.client import read_error, run_concurrently
from tests.support.live_classes import list_events, run_supervisor
from tests.support.notifications import list_notifications


def test_two_starts_at_once_send_one_notification(student, scheduled_class):
    run_concurrently(scheduled_class.start_class, scheduled_class.start_class)
    assert [item["kind"] for item in list_notifications(student)] == ["class_starting"]


def test_start_without_a_media_server_names_the_cause(teacher, scheduled_class, override_services):
    override_services(media_server=None)
    response = teacher.post(f"{scheduled_class.path}/start")
    assert read_error(response) == (409, "media_server_not_configured")


def test_join_before_the_start_is_refused(student, scheduled_class):
    assert scheduled_class.get_join_error(student) == (409, "class_not_started")


def test_join_after_the_end_is_refused(student, live_class):
    live_class.end_class()
    assert live_class.get_join_error(student) == (409, "class_ended")


def test_ended_class_cannot_start_again(teacher, live_class):
    live_class.end_class()
    assert read_error(teacher.post(f"{live_class.path}/start")) == (409, "class_ended")


def test_student_cannot_end_the_class(student, live_class):
    assert read_error(student.post(f"{live_class.path}/end")) == (403, "forbidden")


def test_end_reaches_students_and_staff(student, manager, live_class):
    sockets = [live_class.join_class(member) for member in (student, manager)]
    live_class.end_class()
    assert [len(list_events(socket, "class:changed")) for socket in sockets] == [1, 1]


def test_end_closes_the_media_connections(live_class, host_feed_id, media_server):
    live_class.end_class()
    run_supervisor()
    media_server.close_connection.assert_called_once_with(host_feed_id)


def test_class_ends_while_the_media_server_is_down(live_class, media_server):
    media_server.destroy_room.side_effect = MediaServerUnavailableError("down")
    assert live_class.end_class()["status"] == "ended"


def test_students_are_told_when_the_teacher_disconnects(teacher, student, live_class):
    socket = live_class.join_class(student)
    live_class.join_class(teacher).disconnect()
    assert [room["isHostPresent"] for room in list_events(socket, "class:room")] == [True, False]


def test_class_ends_ten_minutes_after_the_teacher_left(teacher, live_class, clock):
    clock.shift(timedelta(minutes=5))
    live_class.join_class(teacher).disconnect()
    clock.shift(timedelta(minutes=9, seconds=59))
    run_supervisor()
    assert live_class.get_status() == "live"
    clock.shift(1)
    run_supervisor()
    assert live_class.get_status() == "ended"


def test_class_ends_if_the_teacher_never_joins(live_class, clock):
    clock.shift(timedelta(minutes=10))
    run_supervisor()
    assert live_class.get_status() == "ended"


def test_class_runs_past_its_end_time_while_the_teacher_is_present(teacher, live_class, clock):
    socket = live_class.join_class(teacher)
    clock.shift(timedelta(hours=2))
    live_class.send_join(socket)
    run_supervisor()
    assert live_class.get_status() == "live"
