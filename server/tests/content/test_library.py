from datetime import timedelta

import pytest

from chalkline.content import tasks
from tests.support.app import run_in_app
from tests.support.client import read_error, read_json
from tests.support.content import create_text_content, post_content, upload_content


@pytest.fixture
def video(institute):
    upload = upload_content(institute)
    run_in_app(tasks.extract_due_metadata)
    return upload


def list_titles(client, **query):
    return [item["title"] for item in read_json(client.get("/content", **query))["items"]]


def test_student_reads_edited_text(institute, teacher, student):
    content = create_text_content(institute)
    read_json(teacher.patch(f"/content/{content['id']}", body="बल <b>"))
    assert read_json(student.get(f"/content/{content['id']}"))["body"] == "बल <b>"


def test_text_needs_a_body(institute):
    assert read_error(post_content(institute, kind="text")) == (422, "body_required")


def test_batch_must_be_in_the_classroom(institute):
    response = post_content(institute, classroomId=institute.create_classroom("Lab"), sizeBytes=1)
    assert read_error(response) == (422, "batch_not_in_classroom")


def test_content_moved_to_another_batch_is_hidden(institute, teacher, student, video):
    read_json(teacher.patch(video.path, batchId=institute.create_batch("Batch B")))
    assert list_titles(student) == []


@pytest.mark.parametrize("name", ["classroomId", "batchId", "subjectId"])
def test_list_is_filtered(institute, teacher, video, name):
    classroom_id = institute.create_classroom("Lab", teacherIds=[teacher.id])
    content = create_text_content(
        institute,
        title="Limits",
        classroomId=classroom_id,
        batchId=institute.create_batch("Batch B", classroomId=classroom_id),
        subjectId=institute.create_subject("Maths"),
    )
    assert list_titles(teacher, **{name: content[name]}) == ["Limits"]


def test_search_treats_wildcards_as_text(institute, student, video):
    create_text_content(institute, title="100% yield")
    assert list_titles(student, search="%") == ["100% yield"]


def test_opening_clears_the_new_marker_for_that_student_only(institute, student, video):
    student.put(f"{video.path}/view", positionSeconds=0)
    assert list_titles(student, progress="new") == []
    assert list_titles(institute.create_student(), progress="new") == ["Torque"]


def test_content_is_not_new_after_two_weeks(student, video, clock):
    clock.shift(timedelta(days=14))
    assert read_json(student.get(video.path))["isNew"] is False


@pytest.mark.parametrize(("position_seconds", "expected"), [(0, []), (40, ["Torque"]), (99, [])])
def test_unfinished_lists_partly_played_content(student, video, position_seconds, expected):
    student.put(f"{video.path}/view", positionSeconds=position_seconds)
    assert list_titles(student, progress="unfinished") == expected


def test_older_view_does_not_replace_a_newer_one(student, video):
    student.put(f"{video.path}/view", positionSeconds=40)
    student.put(f"{video.path}/view", positionSeconds=10, viewedAt="2030-01-14T00:00:00Z")
    assert read_json(student.get(video.path))["view"]["positionSeconds"] == 40
