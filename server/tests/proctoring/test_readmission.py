from datetime import timedelta

import pytest

from chalkline.attempts.grading import close_expired_attempts
from tests.support.app import run_in_app
from tests.support.client import read_error, read_json, run_concurrently
from tests.support.exams import format_time
from tests.support.institutes import sign_in_member


@pytest.fixture
def readmit(teacher, attempt):
    return lambda **body: teacher.post(f"{attempt.path}/readmit", **body)


@pytest.fixture
def second_phone(student):
    return sign_in_member(student.id, student.member["email"])


@pytest.mark.parametrize("wait_minutes", [10, 150])
def test_readmit_restores_the_time_left_at_the_lock(attempt, readmit, clock, wait_minutes):
    clock.shift(timedelta(minutes=35))
    attempt.trigger_lock()
    clock.shift(timedelta(minutes=wait_minutes))
    run_in_app(close_expired_attempts)
    readmit()
    assert attempt.get_remaining_time() == timedelta(minutes=25)


def test_offline_lock_stops_the_clock_when_it_happened(attempt, readmit, clock):
    clock.shift(timedelta(minutes=40))
    attempt.trigger_lock(at=format_time(minutes=-5))
    readmit()
    assert attempt.get_remaining_time() == timedelta(minutes=25)


def test_lock_cannot_be_dated_before_the_last_saved_answer(attempt, readmit, clock):
    clock.shift(timedelta(minutes=40))
    attempt.save_answer(["A"])
    attempt.trigger_lock(at=format_time(minutes=-39))
    readmit()
    assert attempt.get_remaining_time() == timedelta(minutes=20)


@pytest.mark.parametrize("extra_minutes", [0, 5])
def test_two_taps_readmit_once(attempt, readmit, extra_minutes):
    attempt.trigger_lock()
    run_concurrently(*[lambda: readmit(extraMinutes=extra_minutes)] * 2)
    assert attempt.get_state()["readmitCount"] == 1


def test_readmit_restarts_the_background_count(attempt, readmit):
    attempt.trigger_lock()
    readmit()
    assert read_json(attempt.send_event())["backgroundCount"] == 1


def test_readmit_is_announced_to_the_student(student, attempt, readmit):
    attempt.trigger_lock()
    socket = student.connect_socket()
    readmit()
    assert [event["name"] for event in socket.get_received()] == ["attempt:readmitted"]


def test_readmit_records_the_teacher(teacher, attempt, readmit):
    readmit(extraMinutes=5)
    [entry] = read_json(teacher.get(f"{attempt.path}/proctor-report"))["readmissions"]
    assert (entry["teacherName"], entry["extraMinutes"]) == ("Vikram", 5)


def test_extra_minutes_extend_a_running_attempt(attempt, readmit):
    readmit(extraMinutes=15)
    assert attempt.get_remaining_time() == timedelta(minutes=75)


def test_extra_minutes_reopen_a_submitted_attempt_with_its_answers(attempt, readmit):
    attempt.submit_answers(["A"])
    readmit(extraMinutes=10)
    attempt.save_answer(["A"], question_index=1)
    attempt.submit_answers()
    assert attempt.get_result()["score"] == 8


def test_reopening_needs_extra_minutes(attempt, readmit):
    attempt.submit_answers()
    assert read_error(readmit()) == (422, "extra_minutes_required")


def test_locked_attempt_delays_release(teacher, exam, attempt, clock):
    attempt.trigger_lock()
    clock.shift(timedelta(hours=3, minutes=14))
    assert read_json(teacher.get(f"/exams/{exam['id']}/release"))["releasedAt"] is None


def test_readmit_after_release_grades_the_saved_answers(teacher, exam, attempt, readmit, clock):
    attempt.save_answer(["A"])
    attempt.trigger_lock()
    clock.shift(timedelta(hours=3))
    teacher.post(f"/exams/{exam['id']}/release")
    readmit(extraMinutes=30)
    assert attempt.get_result()["score"] == 4


def test_second_phone_cannot_open_the_attempt(exam, attempt, second_phone):
    response = second_phone.post("/attempts", examId=exam["id"])
    assert read_error(response) == (409, "attempt_on_other_device")


def test_second_phone_cannot_save(student, attempt, second_phone):
    second_phone.put(f"{attempt.path}/answers", answers=[attempt.build_answer(["A"])])
    assert attempt.get_values() is None


def test_second_phone_cannot_submit(attempt, second_phone):
    assert read_error(second_phone.post(f"{attempt.path}/submit")) == (
        409,
        "attempt_on_other_device",
    )


def test_readmit_moves_the_attempt_to_the_second_phone(student, attempt, second_phone, readmit):
    readmit()
    assert [phone.get(attempt.path).status_code for phone in (second_phone, student)] == [200, 409]


def test_second_phone_can_send_its_queue_after_a_readmit(attempt, second_phone, readmit):
    readmit()
    attempt.student = second_phone
    attempt.save_answer(["A"])
    assert attempt.get_values() == ["A"]


def test_second_phone_is_refused_once_the_first_continues(attempt, second_phone, readmit, clock):
    readmit()
    clock.shift(5)
    attempt.save_answer(["A"])
    assert second_phone.get(attempt.path).status_code == 409
