import pytest

from chalkline.core.database import db
from tests.support.app import app, run_in_app
from tests.support.client import anonymous, read_error, read_json
from tests.support.content import VIDEO, UploadClient, post_content, upload_content


@pytest.fixture
def file_url(institute):
    return f"{upload_content(institute).path}/file"


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [("10-19", slice(10, 20)), ("100-", slice(100, None)), ("-5", slice(-5, None))],
)
def test_range_returns_that_part_of_the_file(student, file_url, byte_range, expected_slice):
    response = student.send_request("GET", file_url, {"Range": f"bytes={byte_range}"})
    assert (response.status_code, response.data) == (206, VIDEO[expected_slice])


def test_range_past_the_end_is_refused(student, file_url):
    response = student.send_request("GET", file_url, {"Range": f"bytes={len(VIDEO)}-"})
    assert response.status_code == 416


def test_stream_holds_no_database_connection(student, file_url):
    headers = {"Authorization": f"Bearer {student.token}"}
    with app.test_client().get(file_url, headers=headers, buffered=False):
        assert run_in_app(lambda: db.engine.pool.checkedout()) == 0


def test_token_in_the_url_is_not_accepted(student, file_url):
    assert anonymous.get(file_url, token=student.token).status_code == 401


def test_deactivated_student_cannot_read_the_file(manager, student, file_url):
    read_json(manager.patch(f"/members/{student.id}", status="inactive"))
    assert read_error(student.get(file_url)) == (401, "member_inactive")


def test_student_of_another_batch_cannot_read_the_file(institute, file_url):
    student = institute.create_student(batchIds=[institute.create_batch("Batch B")])
    assert student.get(file_url).status_code == 404


def test_teacher_of_another_classroom_cannot_read_the_file(institute, file_url):
    assert institute.create_member(role="teacher").get(file_url).status_code == 404


def test_another_institute_cannot_read_the_file(other_institute, file_url):
    assert other_institute.manager.get(file_url).status_code == 404


def test_unverified_file_is_not_served(institute, teacher):
    upload = UploadClient(institute)
    upload.send_chunks(0)
    assert teacher.get(f"{upload.path}/file").status_code == 404


def test_student_does_not_see_unfinished_uploads(institute, student):
    UploadClient(institute)
    assert read_json(student.get("/content"))["items"] == []


def test_student_cannot_delete_content(institute, student):
    assert student.delete(upload_content(institute).path).status_code == 403


def test_teacher_cannot_add_content_to_another_classroom(institute):
    classroom_id = institute.create_classroom("Room 2")
    batch_id = institute.create_batch("Batch B", classroomId=classroom_id)
    response = post_content(institute, classroomId=classroom_id, batchId=batch_id, sizeBytes=1)
    assert response.status_code == 404
