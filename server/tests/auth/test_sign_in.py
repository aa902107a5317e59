import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from chalkline.auth.codes import MAX_UNKNOWN_SENDS_PER_ADDRESS, issue_code
from chalkline.auth.models import SignInCode
from tests.support.app import fetch_rows, outbox, run_in_app, wait_until
from tests.support.client import ApiClient, anonymous, read_error, read_json, run_concurrently

EMAIL = "asha@example.com"


@pytest.fixture(autouse=True)
def student(institute):
    return institute.create_student(email=EMAIL, phone="9000000001")


def request_code(contact=EMAIL, recipient=None):
    recipient = recipient or contact
    message_count = len(outbox.list_messages(recipient))
    read_json(anonymous.post("/auth/code", contact=contact))
    wait_until(lambda: len(outbox.list_messages(recipient)) > message_count)
    return re.search(r"\b\d{6}\b", outbox.list_messages(recipient)[0].body)[0]


def verify_code(code, contact=EMAIL):
    return anonymous.post("/auth/verify", contact=contact, code=code)


def enter_wrong_code(correct_code, failure_count):
    for _ in range(failure_count):
        verify_code(f"{(int(correct_code) + 1) % 1_000_000:06d}")


@pytest.mark.parametrize(
    ("contact", "recipient"), [(" Asha@Example.com ", EMAIL), ("90000 00001", "+919000000001")]
)
def test_code_signs_in_the_member_with_the_normalized_contact(student, contact, recipient):
    token = read_json(verify_code(request_code(contact, recipient), contact))["token"]
    assert read_json(ApiClient(token).get("/auth/session"))["member"]["id"] == student.id


def test_unknown_contact_gets_no_member_and_no_token():
    session = read_json(verify_code(request_code("new@example.com"), "new@example.com"))
    assert (session["member"], session["token"]) == (None, None)


def test_code_response_is_identical_for_known_and_unknown_contacts():
    known = anonymous.post("/auth/code", contact=EMAIL)
    unknown = anonymous.post("/auth/code", contact="new@example.com")
    wait_until(lambda: len(outbox.list_messages()) == 2)
    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_code_is_stored_hashed():
    code = request_code()
    [(code_hash,)] = fetch_rows(select(SignInCode.code_hash))
    assert code not in code_hash


def test_code_is_accepted_once_when_verified_concurrently():
    code = request_code()
    responses = run_concurrently(*[lambda: verify_code(code)] * 4)
    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(600, 200), (601, 401)])
def test_code_expires_after_ten_minutes(clock, age_seconds, expected_status):
    code = request_code()
    clock.shift(age_seconds)
    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = request_code()
    enter_wrong_code(code, failure_count)
    assert verify_code(code).status_code == expected_status


def test_resend_leaves_the_first_code_valid(clock):
    first_code = request_code()
    clock.shift(30)
    request_code()
    assert verify_code(first_code).status_code == 200


def test_resent_code_shares_the_five_attempts(clock):
    enter_wrong_code(request_code(), 3)
    clock.shift(30)
    second_code = request_code()
    enter_wrong_code(second_code, 2)
    assert read_error(verify_code(second_code)) == (401, "invalid_code")


def test_resend_within_thirty_seconds_is_refused(clock):
    request_code()
    clock.shift(29)
    assert read_error(anonymous.post("/auth/code", contact=EMAIL)) == (429, "resend_too_soon")


def test_sixth_code_in_an_hour_is_refused(clock):
    for _ in range(5):
        request_code()
        clock.shift(timedelta(minutes=1))
    assert read_error(anonymous.post("/auth/code", contact=EMAIL)) == (429, "too_many_codes")


def test_codes_for_unknown_contacts_are_limited_per_address():
    codes = [
        run_in_app(issue_code, f"{index}@example.com", "127.0.0.1", is_enrolled=False)
        for index in range(15)
    ]
    assert sum(code is not None for code in codes) == MAX_UNKNOWN_SENDS_PER_ADDRESS


def test_500_enrolled_contacts_behind_one_address_all_get_codes(manager):
    emails = [f"student{index}@example.com" for index in range(500)]
    for email in emails:
        manager.post("/members", name="Student", email=email)
        anonymous.post("/auth/code", contact=email)
    assert wait_until(lambda: all(outbox.list_messages(email) for email in emails))


def test_phone_sign_in_is_refused_without_an_sms_gateway(override_services):
    override_services(sms_sender=None)
    response = anonymous.post("/auth/code", contact="9000000001")
    assert read_error(response) == (422, "sms_unavailable")


@pytest.mark.parametrize(
    ("contact", "expected_code"), [("asha@", "invalid_email"), ("12345", "invalid_phone")]
)
def test_malformed_contact_is_refused(contact, expected_code):
    assert read_error(anonymous.post("/auth/code", contact=contact)) == (422, expected_code)


def test_contact_enrolled_twice_gets_both_memberships(other_institute):
    other_institute.create_student(email=EMAIL)
    memberships = read_json(verify_code(request_code()))["memberships"]
    institute_names = {membership["instituteName"] for membership in memberships}
    assert institute_names == {"Northfield Academy", "Southfield College"}
