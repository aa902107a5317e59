import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta

import pytest

from chalkline.messaging import queues
from chalkline.messaging.sms_gateway import HttpSmsSender
from tests.support.app import outbox, settings
from tests.support.client import read_json, run_concurrently
from tests.support.exams import complete_attempt, format_time, publish_exam
from tests.support.mail import LOOPBACK, create_smtp_sender, open_unresponsive_listener, read_body
from tests.support.notifications import list_notifications, run_sender

PHONE = "+919000000001"


def get_counts(teacher, exam):
    summary = read_json(teacher.get(f"/exams/{exam['id']}/alerts/summary"))
    return {status: summary[f"{status}Count"] for status in ("queued", "sent", "failed")}


def exhaust_retries(clock):
    for _ in range(1 + queues.MAX_RETRY_COUNT):
        run_sender()
        clock.shift(queues.RETRY_DELAY)


@pytest.fixture
def due_exam(exam, clock):
    clock.shift(timedelta(minutes=60))
    return exam


@pytest.fixture
def closed_port():
    """A port that refuses connections, and that no other process can take."""
    with socket.socket() as reservation:
        reservation.bind((LOOPBACK, 0))
        yield reservation.getsockname()[1]


@contextmanager
def run_blocked_sender(override_services):
    """Keep a worker waiting for an SMTP greeting until the block ends."""
    with open_unresponsive_listener() as listener, ThreadPoolExecutor() as executor:
        port = listener.getsockname()[1]
        override_services(email_sender=create_smtp_sender(port, smtp_timeout_seconds=30))
        worker = executor.submit(run_sender)
        listener.settimeout(30)
        with listener.accept()[0]:
            yield worker
        worker.result()


def test_two_workers_send_one_message(due_exam, mailbox):
    run_concurrently(run_sender, run_sender)
    assert len(mailbox.messages) == 1


def test_run_sends_every_batch(institute, mailbox, monkeypatch):
    monkeypatch.setattr(queues, "MESSAGES_PER_CONNECTION", 2)
    emails = [institute.create_student().member["email"] for _ in range(7)]
    publish_exam(institute)
    run_sender()
    assert sorted(mailbox.recipients) == sorted(emails)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_uses_the_institute_time_zone(due_exam, mailbox, subtype):
    run_sender()
    assert "Tue 15 Jan, 12:00 PM (Kolkata time)" in read_body(mailbox.messages[0], subtype)


def test_sms_names_the_exam_its_time_and_the_institute(institute):
    institute.create_student(email=None, phone=PHONE)
    publish_exam(institute, opensAt=format_time(hours=1))
    run_sender()
    assert [message.body for message in outbox.list_messages(PHONE)] == [
        "Upcoming test: Mock 1. It opens on Tue 15 Jan, 11:00 AM (Kolkata time)."
        " - Northfield Academy"
    ]


def test_newline_in_a_title_stays_in_the_subject(institute, student, mailbox):
    publish_exam(institute, title="Mock\r\nBcc: other@example.com")
    run_sender()
    assert mailbox.messages[0]["Subject"] == "Test open now: Mock Bcc: other@example.com"


def test_html_in_a_title_is_escaped(institute, student, mailbox):
    publish_exam(institute, title="<b>Mock</b>")
    run_sender()
    html = read_body(mailbox.messages[0], "html")
    assert ("<b>" in html, "&lt;b&gt;Mock" in html) == (False, True)


def test_alert_survives_an_outage(due_exam, mailbox, closed_port, override_services, clock):
    override_services(email_sender=create_smtp_sender(closed_port))
    run_sender()
    override_services(email_sender=create_smtp_sender(mailbox.port))
    clock.shift(queues.RETRY_DELAY)
    run_sender()
    assert len(mailbox.messages) == 1


def test_failed_alert_becomes_a_notification(student, due_exam, mailbox, clock):
    mailbox.refused_recipients.add(student.member["email"])
    exhaust_retries(clock)
    [notification] = list_notifications(student)
    assert (notification["kind"], notification["targetId"]) == ("exam_alert", due_exam["id"])


def test_teacher_sees_sent_and_failed_counts(institute, teacher, student, mailbox, clock):
    mailbox.refused_recipients.add(institute.create_student().member["email"])
    exam = publish_exam(institute)
    exhaust_retries(clock)
    assert get_counts(teacher, exam) == {"queued": 0, "sent": 1, "failed": 1}


def test_two_failed_channels_give_one_notification(
    institute, closed_port, override_services, clock
):
    override_services(
        email_sender=create_smtp_sender(closed_port),
        sms_sender=HttpSmsSender(f"http://{LOOPBACK}:{closed_port}", settings),
    )
    student = institute.create_student(phone=PHONE)
    publish_exam(institute)
    exhaust_retries(clock)
    assert len(list_notifications(student)) == 1


def test_outage_postpones_the_batches_that_were_not_tried(
    institute, closed_port, override_services, monkeypatch, caplog
):
    monkeypatch.setattr(queues, "MESSAGES_PER_CONNECTION", 1)
    override_services(email_sender=create_smtp_sender(closed_port))
    for _ in range(queues.CONNECTION_COUNT + 2):
        institute.create_student()
    publish_exam(institute)
    run_sender()
    assert caplog.text.count("ConnectionRefusedError") == queues.CONNECTION_COUNT


def test_phone_only_student_is_notified_without_a_gateway(institute, override_services):
    override_services(sms_sender=None)
    student = institute.create_student(email=None, phone=PHONE)
    publish_exam(institute)
    run_sender()
    assert [item["title"] for item in list_notifications(student)] == ["Test open now: Mock 1"]


def test_blocked_smtp_delays_no_exam(teacher, student, due_exam, override_services):
    with run_blocked_sender(override_services) as worker:
        read_json(teacher.patch(f"/exams/{due_exam['id']}", opensAt=format_time()))
        complete_attempt(student, due_exam, ["A"])
        assert not worker.done()


def test_blocked_smtp_occupies_only_one_worker(due_exam, override_services):
    with run_blocked_sender(override_services) as worker:
        run_sender()
        assert not worker.done()


def test_blocked_smtp_loses_no_alert(teacher, due_exam, override_services):
    with run_blocked_sender(override_services):
        pass
    assert get_counts(teacher, due_exam) == {"queued": 1, "sent": 0, "failed": 0}
