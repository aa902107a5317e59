from datetime import timedelta

import pytest

from tests.support.client import read_error, read_json
from tests.support.exams import create_exam, create_question, format_time, publish_exam


def list_planned(member, starts_on="2030-01-01", ends_on="2030-01-31", **query):
    response = member.get("/exams/planner", startsOn=starts_on, endsOn=ends_on, **query)
    return read_json(response)["items"]


def build_window(start_hours, end_hours):
    return {"opensAt": format_time(hours=start_hours), "closesAt": format_time(hours=end_hours)}


def count_overlaps(member, batch_id, **fields):
    return read_json(member.post("/exams/overlaps", batchIds=[batch_id], **fields))["totalCount"]


def get_duplicate_values(member, exam):
    return read_json(member.get(f"/exams/{exam['id']}/duplicate"))


@pytest.mark.parametrize(
    ("starts_on", "ends_on", "expected_count"),
    [("2030-02-01", "2030-02-28", 0), ("2030-03-01", "2030-03-31", 1)],
)
def test_months_follow_the_institute_time_zone(institute, starts_on, ends_on, expected_count):
    create_exam(institute, opensAt="2030-03-01T00:30+05:30", closesAt="2030-03-01T02:00+05:30")
    assert len(list_planned(institute.teacher, starts_on, ends_on)) == expected_count


def test_planner_lists_every_status_by_opening_time(institute, teacher, clock):
    create_exam(institute, **build_window(7, 8))
    for start_hours in (5, 3, 1):
        publish_exam(institute, **build_window(start_hours, start_hours + 1))
    clock.shift(timedelta(hours=3))
    statuses = [exam["status"] for exam in list_planned(teacher)]
    assert statuses == ["closed", "open", "scheduled", "draft"]


def test_planner_filters_by_batch(institute, teacher, exam):
    create_exam(institute, batchIds=[institute.create_batch("Batch B")])
    assert [item["id"] for item in list_planned(teacher, batchId=institute.batch_id)] == [
        exam["id"]
    ]


def test_planner_hides_other_classrooms(institute, exam):
    assert list_planned(institute.create_member(role="teacher")) == []


def test_out_of_range_day_is_refused(teacher):
    response = teacher.get("/exams/planner", startsOn="0001-01-01", endsOn="2030-01-01")
    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("start_hours", "kind", "expected"),
    [(2, "exam", True), (3, "exam", False), (2, "practice", False)],
    ids=["overlapping", "consecutive", "practice"],
)
def test_planner_flags_overlaps(institute, teacher, exam, start_hours, kind, expected):
    create_exam(institute, kind=kind, **build_window(start_hours, 5))
    assert [item["hasOverlap"] for item in list_planned(teacher)] == [expected, expected]


def test_exams_of_different_batches_do_not_overlap(institute, teacher, exam):
    create_exam(institute, batchIds=[institute.create_batch("Batch B")])
    assert [item["hasOverlap"] for item in list_planned(teacher)] == [False, False]


def test_proposed_window_finds_an_overlap(institute, teacher, exam):
    assert count_overlaps(teacher, institute.batch_id, **build_window(2, 5)) == 1


def test_edited_exam_does_not_overlap_itself(institute, teacher, exam):
    assert count_overlaps(teacher, institute.batch_id, examId=exam["id"], **build_window(2, 5)) == 0


def test_overlaps_hide_another_institute(institute, other_institute, exam):
    assert count_overlaps(other_institute.manager, institute.batch_id, **build_window(2, 5)) == 0


@pytest.mark.parametrize(
    ("elapsed_days", "expected"), [(0, "2030-01-22T04:30:00Z"), (10, "2030-01-29T04:30:00Z")]
)
def test_duplicate_opens_on_the_next_such_weekday(teacher, exam, clock, elapsed_days, expected):
    clock.shift(timedelta(days=elapsed_days))
    assert get_duplicate_values(teacher, exam)["opensAt"] == expected


def test_duplicate_omits_deleted_questions(institute, teacher):
    kept, deleted = create_question(institute), create_question(institute)
    exam = publish_exam(institute, [kept, deleted])
    teacher.delete(f"/questions/{deleted['id']}")
    assert get_duplicate_values(teacher, exam)["questionIds"] == [kept["id"]]
