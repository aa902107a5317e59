import pytest

from tests.support.app import app
from tests.support.client import read_error, read_json, run_concurrently


def test_create_member_normalizes_contacts(institute):
    member = institute.create_student(email=" Asha@Example.COM", phone="090000 00001").member
    assert (member["email"], member["phone"]) == ("asha@example.com", "+919000000001")


def test_create_member_requires_a_contact(manager):
    assert read_error(manager.post("/members", name="Asha", email="")) == (422, "contact_required")


def test_create_member_refuses_a_duplicate_phone(institute, manager):
    institute.create_student(phone="9000000001")
    response = manager.post("/members", name="Dev", phone="+91 90000 00001")
    assert read_error(response) == (409, "duplicate_phone")


def test_update_member_refuses_a_duplicate_email(manager, teacher, student):
    response = manager.patch(f"/members/{student.id}", email=teacher.member["email"])
    assert read_error(response) == (409, "duplicate_email")


def test_update_member_replaces_batches(institute, manager, student):
    batch_id = institute.create_batch("Batch B")
    manager.patch(f"/members/{student.id}", batchIds=[batch_id])
    assert read_json(manager.get(f"/members/{student.id}"))["batchIds"] == [batch_id]


def test_update_member_refuses_a_batch_of_another_institute(manager, student, other_institute):
    response = manager.patch(f"/members/{student.id}", batchIds=[other_institute.batch_id])
    assert response.status_code == 404


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"role": "teacher"}])
def test_last_active_manager_cannot_be_removed(manager, changes):
    assert read_error(manager.patch(f"/members/{manager.id}", **changes)) == (409, "last_manager")


def test_two_managers_cannot_both_resign_concurrently(institute, manager):
    second = institute.create_member(role="management")
    responses = run_concurrently(
        lambda: manager.patch(f"/members/{manager.id}", role="teacher"),
        lambda: second.patch(f"/members/{second.id}", role="teacher"),
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_list_members_pages_in_name_order(institute, manager):
    for name in ["dev", "Asha", "Chirag"]:
        institute.create_student(name=name)
    first = read_json(manager.get("/members", role="student", limit=2))
    second = read_json(manager.get("/members", role="student", cursor=first["nextCursor"]))
    assert [item["name"] for item in first["items"] + second["items"]] == ["Asha", "Chirag", "dev"]


def test_member_search_treats_wildcards_as_text(manager):
    assert read_json(manager.get("/members", search="%"))["totalCount"] == 0


def run_create_institute(timezone):
    options = f"--name Hill --timezone {timezone} --currency inr --country IN"
    manager_options = "--manager-name Meera --manager-contact 9000000009"
    return app.test_cli_runner().invoke(args=f"create-institute {options} {manager_options}")


def test_create_institute_command_enrols_the_manager():
    assert "Meera can sign in with +919000000009" in run_create_institute("Asia/Kolkata").output


def test_create_institute_command_names_an_invalid_timezone():
    assert "timezone='Mars/Olympus'" in run_create_institute("Mars/Olympus").output
