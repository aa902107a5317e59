from datetime import timedelta

from chalkline.live_classes.tasks import expire_recent_classes
from tests.support.app import run_in_app
from tests.support.client import read_json
from tests.support.live_classes import ClassClient


def hold_class(institute, *students):
    live_class = ClassClient(institute).start_class()
    for student in students:
        live_class.join_class(student)
    live_class.end_class()


def list_cells(manager, **query):
    rows = read_json(manager.get("/reports/attendance/rows", **query))["items"]
    return [row["cells"] for row in rows]


def test_report_counts_attended_and_missed_classes(institute, manager, student):
    hold_class(institute, student)
    hold_class(institute, student)
    hold_class(institute)
    [cells] = list_cells(manager)
    assert (cells["attendedCount"], cells["missedCount"], cells["recentPercent"]) == (
        "2",
        "1",
        "66.7",
    )


def test_running_class_is_not_counted_as_missed(institute, manager, student, live_class):
    hold_class(institute, student)
    assert list_cells(manager)[0]["missedCount"] == "0"


def test_exactly_75_percent_is_not_low(institute, manager, student):
    kabir = institute.create_student(name="Kabir")
    for students in ([student, kabir], [student, kabir], [student], []):
        hold_class(institute, *students)
    assert [cells["name"] for cells in list_cells(manager, filters="recent:0-75")] == ["Kabir"]


def test_class_leaves_the_recent_figure_after_30_days(institute, manager, student, clock):
    hold_class(institute)
    clock.shift(timedelta(days=20))
    hold_class(institute, student)
    clock.shift(timedelta(days=11))
    run_in_app(expire_recent_classes)
    [cells] = list_cells(manager)
    assert (cells["recentPercent"], cells["overallPercent"]) == ("100.0", "50.0")


def test_chart_counts_students_by_band(institute, manager, student):
    institute.create_student(name="Kabir")
    hold_class(institute, student)
    bars = read_json(manager.get("/reports/attendance/chart"))["bars"]
    assert [bar["value"] for bar in bars] == ["1", "0", "1"]


def test_report_omits_deactivated_students(institute, manager, student):
    hold_class(institute)
    read_json(manager.patch(f"/members/{student.id}", status="inactive"))
    assert list_cells(manager) == []


def test_report_omits_other_institutes(institute, student, other_institute):
    hold_class(institute, student)
    assert list_cells(other_institute.manager) == []
