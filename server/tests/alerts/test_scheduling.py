from datetime import timedelta

from chalkline.alerts.tasks import synchronize_all_alerts, synchronize_imminent_alerts
from tests.support.app import outbox, run_in_app
from tests.support.client import read_error, read_json
from tests.support.exams import create_exam, format_time, publish_exam
from tests.support.notifications import run_sender


def list_alerts(member, exam, **query):
    return read_json(member.get(f"/exams/{exam['id']}/alerts", **query))["items"]


def send_after(clock, **offset):
    clock.shift(timedelta(**offset))
    run_sender()


def update_exam(teacher, exam, **fields):
    read_json(teacher.patch(f"/exams/{exam['id']}", **fields))


def test_acceptance_7_nothing_is_sent_61_minutes_before(exam, mailbox, clock):
    send_after(clock, minutes=59)
    assert mailbox.recipients == []


def test_acceptance_7_one_email_is_sent_60_minutes_before(student, exam, mailbox, clock):
    send_after(clock, minutes=60)
    assert mailbox.recipients == [student.member["email"]]


def test_sent_alert_is_not_repeated(exam, mailbox, clock):
    send_after(clock, minutes=60)
    run_in_app(synchronize_all_alerts)
    send_after(clock, minutes=5)
    assert len(mailbox.messages) == 1


def test_publishing_queues_an_alert_at_the_lead_time(teacher, student, exam):
    [alert] = list_alerts(teacher, exam)
    expected = {
        "memberId": student.id,
        "channel": "email",
        "sendAt": "2030-01-15T05:30:00Z",
        "status": "queued",
    }
    assert expected.items() <= alert.items()


def test_draft_queues_nothing(institute, teacher, student):
    draft = create_exam(institute)
    run_in_app(synchronize_all_alerts)
    assert list_alerts(teacher, draft) == []


def test_publishing_inside_the_lead_time_sends_now(institute, student, mailbox):
    publish_exam(institute, opensAt=format_time(minutes=20))
    run_sender()
    assert mailbox.recipients == [student.member["email"]]


def test_student_in_two_batches_gets_one_alert_per_channel(institute):
    batch_ids = [institute.batch_id, institute.create_batch("Batch B")]
    institute.create_student(batchIds=batch_ids, phone="+919000000001")
    publish_exam(institute, batchIds=batch_ids)
    run_sender()
    assert sorted(message.channel for message in outbox.list_messages()) == ["email", "sms"]


def test_student_enrolled_after_publishing_is_alerted(institute, exam, mailbox, clock):
    new_student = institute.create_student()
    clock.shift(timedelta(minutes=59))
    run_in_app(synchronize_imminent_alerts)
    send_after(clock, minutes=1)
    assert new_student.member["email"] in mailbox.recipients


def test_student_enrolled_after_opening_is_alerted(institute, exam, mailbox, clock):
    send_after(clock, hours=3)
    new_student = institute.create_student()
    run_in_app(synchronize_all_alerts)
    run_sender()
    assert mailbox.recipients[1:] == [new_student.member["email"]]


def test_deactivated_student_is_not_alerted(manager, student, exam, mailbox, clock):
    read_json(manager.patch(f"/members/{student.id}", status="inactive"))
    send_after(clock, minutes=60)
    assert mailbox.recipients == []


def test_student_who_left_the_batch_is_no_longer_listed(manager, student, exam):
    read_json(manager.patch(f"/members/{student.id}", batchIds=[]))
    run_in_app(synchronize_all_alerts)
    assert list_alerts(manager, exam) == []


def test_rescheduling_requeues_the_alert(teacher, exam):
    update_exam(teacher, exam, opensAt=format_time(hours=4))
    assert [alert["sendAt"] for alert in list_alerts(teacher, exam)] == ["2030-01-15T07:30:00Z"]


def test_rescheduling_after_the_send_alerts_again(teacher, exam, mailbox, clock):
    send_after(clock, minutes=60)
    update_exam(teacher, exam, opensAt=format_time(hours=3))
    send_after(clock, hours=2)
    assert len(mailbox.messages) == 2


def test_other_edits_do_not_alert_again(teacher, exam, mailbox, clock):
    send_after(clock, minutes=60)
    update_exam(teacher, exam, title="Mock 2", alertLeadMin=30)
    send_after(clock, minutes=30)
    assert len(mailbox.messages) == 1


def test_new_lead_time_moves_a_queued_alert(teacher, exam, mailbox, clock):
    update_exam(teacher, exam, alertLeadMin=90)
    send_after(clock, minutes=30)
    assert len(mailbox.messages) == 1


def test_withdrawing_cancels_the_alerts(teacher, exam, mailbox, clock):
    read_json(teacher.post(f"/exams/{exam['id']}/withdraw"))
    send_after(clock, minutes=60)
    assert (mailbox.recipients, list_alerts(teacher, exam)) == ([], [])


def test_alert_of_a_closed_exam_is_cancelled(teacher, exam, mailbox, clock):
    send_after(clock, hours=9)
    run_in_app(synchronize_all_alerts)
    assert (mailbox.recipients, list_alerts(teacher, exam)) == ([], [])


def test_students_of_a_removed_batch_receive_the_change_event(institute, teacher, student, exam):
    socket = student.connect_socket()
    update_exam(teacher, exam, batchIds=[institute.create_batch("Batch B")])
    assert [event["name"] for event in socket.get_received()] == ["exam:changed"]


def test_teacher_sees_only_the_alerts_of_their_batches(institute, manager, teacher, student, exam):
    other_batch_id = institute.create_batch_in_other_classroom()
    institute.create_student(batchIds=[other_batch_id])
    update_exam(manager, exam, batchIds=[institute.batch_id, other_batch_id])
    assert [alert["memberId"] for alert in list_alerts(teacher, exam)] == [student.id]


def test_other_institute_cannot_list_alerts(other_institute, exam):
    response = other_institute.manager.get(f"/exams/{exam['id']}/alerts")
    assert read_error(response) == (404, "not_found")


def test_student_cannot_list_alerts(student, exam):
    assert student.get(f"/exams/{exam['id']}/alerts").status_code == 403
