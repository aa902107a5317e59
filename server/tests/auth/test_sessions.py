from datetime import timedelta

from tests.support.client import ApiClient, anonymous, read_error, read_json


def test_sign_out_ends_the_session(student):
    student.delete("/auth/session")
    assert read_error(student.get("/auth/session")) == (401, "session_ended")


def test_deactivation_ends_the_session(manager, student):
    manager.patch(f"/members/{student.id}", status="inactive")
    assert read_error(student.get("/auth/session")) == (401, "member_inactive")


def test_reactivation_does_not_restore_the_session(manager, student):
    manager.patch(f"/members/{student.id}", status="inactive")
    manager.patch(f"/members/{student.id}", status="active")
    assert read_error(student.get("/auth/session")) == (401, "session_ended")


def test_changed_contact_ends_the_session(manager, student):
    manager.patch(f"/members/{student.id}", email="changed@example.com")
    assert read_error(student.get("/auth/session")) == (401, "session_ended")


def test_changed_name_keeps_the_session(manager, student):
    manager.patch(f"/members/{student.id}", name="Asha R", email=student.member["email"].upper())
    assert read_json(student.get("/auth/session"))["member"]["name"] == "Asha R"


def test_renewed_token_outlives_the_original(student, clock):
    clock.shift(timedelta(days=59))
    renewed = ApiClient(read_json(student.get("/auth/session"))["token"])
    clock.shift(timedelta(days=2))
    assert [client.get("/auth/session").status_code for client in (student, renewed)] == [401, 200]


def test_switch_returns_a_session_of_the_other_membership(student, other_institute):
    other = other_institute.create_student(email=student.member["email"])
    session = read_json(student.post("/auth/switch", memberId=other.id))
    assert session["institute"]["id"] == other_institute.id


def test_switch_refuses_a_membership_of_an_unverified_contact(institute, other_institute):
    student = institute.create_student(phone="9000000001")
    other = other_institute.create_student(phone="9000000001")
    assert student.post("/auth/switch", memberId=other.id).status_code == 404


def test_socket_refuses_a_connection_without_a_token():
    assert not anonymous.connect_socket().is_connected()


def test_socket_event_is_refused_after_deactivation(manager, student, attempt):
    socket = student.connect_socket()
    manager.patch(f"/members/{student.id}", status="inactive")
    answer = attempt.build_answer(["A"], attemptId=attempt.id)
    assert socket.emit("answer:save", answer, callback=True)["error"]["code"] == "member_inactive"
