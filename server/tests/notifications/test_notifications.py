from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from chalkline.core.database import db
from chalkline.notifications.models import NotificationKind
from chalkline.notifications.service import MAX_BODY_LENGTH, notify_members
from chalkline.results.release import release_due_exams
from tests.support.app import app, outbox, run_in_app
from tests.support.client import read_error, read_json
from tests.support.exams import complete_attempt, publish_exam
from tests.support.notifications import list_notifications, run_sender


def create_notification(*members, title="Answered", body="Use F = ma.", commit=True, **options):
    with app.app_context():
        member_ids = [UUID(member.id) for member in members]
        notify_members(member_ids, NotificationKind.DOUBT_ANSWERED, title, body, uuid4(), **options)
        if commit:
            db.session.commit()


def count_unread(member):
    return read_json(member.get("/notifications", isRead="false"))["totalCount"]


def test_inbox_lists_the_newest_first(student, clock):
    create_notification(student, title="First")
    clock.shift(timedelta(seconds=1))
    create_notification(student, title="Second")
    assert [item["title"] for item in list_notifications(student)] == ["Second", "First"]


def test_repeated_member_is_notified_once(student):
    create_notification(student, student)
    assert count_unread(student) == 1


def test_no_recipients_notifies_nobody(student):
    socket = student.connect_socket()
    create_notification(send_email=True)
    assert (socket.get_received(), count_unread(student)) == ([], 0)


def test_socket_event_carries_the_notification(student):
    socket = student.connect_socket()
    create_notification(student)
    [event] = socket.get_received()
    assert (event["name"], event["args"]) == ("notification:created", list_notifications(student))


def test_rolled_back_notification_is_not_emitted(student):
    socket = student.connect_socket()
    create_notification(student, commit=False)
    assert socket.get_received() == []


def test_reading_affects_only_the_reader(institute, student):
    other_student = institute.create_student()
    create_notification(student, other_student)
    student.post(f"/notifications/{list_notifications(student)[0]['id']}/read")
    assert (count_unread(student), count_unread(other_student)) == (0, 1)


def test_mark_all_read_affects_only_the_reader(teacher, student):
    create_notification(student, teacher)
    create_notification(student)
    student.post("/notifications/read")
    assert (count_unread(student), count_unread(teacher)) == (0, 1)


def test_another_members_notification_is_not_found(teacher, student):
    create_notification(student)
    response = teacher.post(f"/notifications/{list_notifications(student)[0]['id']}/read")
    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(("send_email", "expected_count"), [(True, 1), (False, 0)])
def test_email_is_sent_once_on_request(student, send_email, expected_count):
    create_notification(student, send_email=send_email)
    run_sender()
    run_sender()
    assert len(outbox.list_messages(student.member["email"])) == expected_count


def test_long_body_is_truncated_in_the_inbox(student):
    create_notification(student, body="x" * 1000)
    assert len(list_notifications(student)[0]["body"]) == MAX_BODY_LENGTH


def test_email_has_the_whole_body(student):
    create_notification(student, body="x" * 1000, send_email=True)
    run_sender()
    assert "x" * 1000 in outbox.list_messages()[0].body


def test_deactivated_member_gets_no_email(manager, student):
    create_notification(student, send_email=True)
    read_json(manager.patch(f"/members/{student.id}", status="inactive"))
    run_sender()
    assert outbox.list_messages() == []


@pytest.mark.parametrize(("kind", "expected"), [("exam", ["result_released"]), ("practice", [])])
def test_release_notifies_the_takers_of_an_exam(institute, student, clock, kind, expected):
    complete_attempt(student, publish_exam(institute, kind=kind), ["A"])
    clock.shift(timedelta(hours=3))
    run_in_app(release_due_exams)
    assert [item["kind"] for item in list_notifications(student)] == expected


def test_release_does_not_notify_an_absent_student(student, exam, clock):
    clock.shift(timedelta(hours=3))
    run_in_app(release_due_exams)
    assert list_notifications(student) == []
