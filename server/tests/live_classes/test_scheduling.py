from datetime import timedelta

import pytest

from tests.support.client import read_error, read_json
from tests.support.live_classes import (
    ClassClient,
    build_class_fields,
    get_time_after,
    list_classes,
    list_events,
)


def list_values(member, field, view="upcoming", **query):
    return [item[field] for item in list_classes(member, view=view, **query)]


def count_overlaps(institute, **fields):
    body = build_class_fields(institute, **fields)
    return read_json(institute.teacher.post("/live-classes/overlaps", **body))["totalCount"]


@pytest.fixture
def second_week_path(institute, teacher):
    ClassClient(institute, weekCount=3)
    return f"/live-classes/{list_values(teacher, 'id')[1]}"


def test_student_sees_a_scheduled_class(institute, student):
    ClassClient(institute, subjectId=institute.subject_id)
    [item] = list_classes(student)
    assert (item["status"], item["subjectName"], item["teacherName"]) == (
        "scheduled",
        "Physics",
        "Vikram",
    )


def test_scheduling_tells_the_classrooms_students(institute, student):
    socket = student.connect_socket()
    live_class = ClassClient(institute)
    assert list_events(socket, "class:changed") == [{"liveClassId": live_class.id}]


def test_management_schedules_for_the_classrooms_teacher(institute, manager, teacher):
    response = manager.post("/live-classes", **build_class_fields(institute))
    assert read_json(response)["teacherId"] == teacher.id


@pytest.mark.parametrize("hours", [-1, 0, 13])
def test_invalid_duration_is_rejected(institute, teacher, hours):
    body = build_class_fields(institute, endsAt=get_time_after(hours=hours))
    assert read_error(teacher.post("/live-classes", **body)) == (422, "invalid_class_duration")


def test_teacher_cannot_schedule_in_another_classroom(institute, teacher):
    body = build_class_fields(institute, classroomId=institute.create_classroom("Room 2"))
    assert read_error(teacher.post("/live-classes", **body)) == (404, "not_found")


def test_subject_of_another_institute_is_not_found(teacher, scheduled_class, other_institute):
    response = teacher.patch(scheduled_class.path, subjectId=other_institute.subject_id)
    assert read_error(response) == (404, "not_found")


def test_class_of_another_institute_is_not_found(scheduled_class, other_institute):
    assert read_error(other_institute.manager.get(scheduled_class.path)) == (404, "not_found")


def test_weekly_repeat_keeps_the_local_time_across_daylight_saving(institute, manager, teacher):
    read_json(manager.patch(institute.path, timezone="Europe/London"))
    ClassClient(institute, startsAt="2030-03-26T16:00Z", endsAt="2030-03-26T17:00Z", weekCount=2)
    assert list_values(teacher, "startsAt") == ["2030-03-26T16:00:00Z", "2030-04-02T15:00:00Z"]


def test_edit_changes_one_week_by_default(teacher, second_week_path):
    read_json(teacher.patch(second_week_path, title="Torque"))
    assert list_values(teacher, "title") == ["Rotational motion", "Torque", "Rotational motion"]


def test_edit_moves_the_following_weeks(teacher, second_week_path):
    times = {"startsAt": "2030-01-23T06:00Z", "endsAt": "2030-01-23T06:45Z"}
    read_json(teacher.patch(second_week_path, **times, includesFollowing=True))
    assert list_values(teacher, "endsAt") == [
        "2030-01-15T05:30:00Z",
        "2030-01-23T06:45:00Z",
        "2030-01-30T06:45:00Z",
    ]


@pytest.mark.parametrize(("query", "expected_count"), [("", 2), ("?includesFollowing=true", 1)])
def test_cancel_removes_the_chosen_weeks(teacher, second_week_path, query, expected_count):
    teacher.delete(second_week_path + query)
    assert len(list_classes(teacher)) == expected_count


def test_started_class_cannot_be_cancelled(teacher, live_class):
    assert read_error(teacher.delete(live_class.path)) == (409, "class_already_started")


def test_overlap_is_found_in_a_later_week(institute):
    ClassClient(
        institute, startsAt=get_time_after(weeks=2), endsAt=get_time_after(weeks=2, hours=1)
    )
    assert count_overlaps(institute, weekCount=3) == 1


def test_overlap_is_found_for_the_same_teacher_in_another_classroom(institute, scheduled_class):
    classroom_id = institute.create_classroom("Room 2", teacherIds=[institute.teacher.id])
    assert count_overlaps(institute, classroomId=classroom_id) == 1


def test_consecutive_classes_do_not_overlap(institute, scheduled_class):
    times = {"startsAt": get_time_after(hours=1), "endsAt": get_time_after(hours=2)}
    assert count_overlaps(institute, **times) == 0


def test_edited_class_does_not_overlap_itself(institute, scheduled_class):
    assert count_overlaps(institute, liveClassId=scheduled_class.id) == 0


def test_upcoming_pages_start_with_the_live_class(institute, teacher, scheduled_class):
    live_class = ClassClient(institute, startsAt=get_time_after(minutes=30)).start_class()
    first_page = read_json(teacher.get("/live-classes", view="upcoming", limit=1))
    assert first_page["items"][0]["id"] == live_class.id
    assert list_values(teacher, "id", cursor=first_page["nextCursor"]) == [scheduled_class.id]


def test_class_that_never_started_becomes_past(teacher, scheduled_class, clock):
    clock.shift(timedelta(hours=1))
    assert list_values(teacher, "id", view="past") == [scheduled_class.id]


def test_today_follows_the_institutes_time_zone(institute, teacher):
    for day in (15, 16):
        times = {"startsAt": f"2030-01-{day}T00:30+05:30", "endsAt": f"2030-01-{day}T01:30+05:30"}
        ClassClient(institute, title=f"Day {day}", **times)
    assert list_values(teacher, "title", view="today") == ["Day 15"]
