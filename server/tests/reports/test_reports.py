import csv
from datetime import UTC, datetime
from io import StringIO

import pytest

from chalkline.reports.service import DEFINITIONS_BY_KEY
from tests.support.client import read_error, read_json
from tests.support.exams import complete_attempt, create_question, publish_exam
from tests.support.institutes import InstituteFixture
from tests.support.invoices import create_invoice, record_cash


@pytest.fixture
def students(institute, manager, exam):
    """Asha and Bela score 4 of 4, Chirag scores −1, and Dev is absent. Only Dev has no invoice."""
    students = [institute.create_student(name=name) for name in ("Asha", "Bela", "Chirag", "Dev")]
    for student, answer, amount in zip(students, "AAB", ("4000", "10000", "500"), strict=False):
        complete_attempt(student, exam, [answer])
        record_cash(manager, create_invoice(manager, student), amount)
    return students


def get_report(manager, key):
    return next(item for item in read_json(manager.get("/reports"))["items"] if item["key"] == key)


def list_cells(manager, key, column, **query):
    """Return one column of a report, fetched in pages of two rows."""
    page = read_json(manager.get(f"/reports/{key}/rows", columns=column, limit=2, **query))
    cells = [row["cells"][column] for row in page["items"]]
    if page["nextCursor"]:
        cells += list_cells(manager, key, column, **query | {"cursor": page["nextCursor"]})
    return cells


def export_rows(manager, key, **query):
    text = manager.get(f"/reports/{key}/export", **query).data.decode("utf-8-sig")
    return list(csv.reader(StringIO(text)))


def get_bars(manager, key, **query):
    bars = read_json(manager.get(f"/reports/{key}/chart", **query))["bars"]
    return {bar["label"]: bar["value"] for bar in bars}


def test_summary_and_reports_agree_on_the_balance(manager, students):
    asha = students[0]
    assert read_json(asha.get("/invoices/summary"))["balance"] == "6000.00"
    assert list_cells(manager, "fees", "balance", memberId=asha.id) == ["6000.00"]
    assert list_cells(manager, "students", "balance", search="asha") == ["6000.00"]


def test_money_sorts_by_value(manager, students):
    names = list_cells(manager, "students", "name", sort="balance", descending="true")
    assert names[:2] == ["Chirag", "Asha"]


def test_absent_student_has_no_average(manager, students):
    assert list_cells(manager, "students", "meanPercent") == ["100.0", "100.0", "-25.0", None]


def test_negative_average_sorts_after_no_average(manager, students):
    cells = list_cells(manager, "students", "meanPercent", sort="meanPercent")
    assert cells == [None, "-25.0", "100.0", "100.0"]


def test_batch_cell_lists_names_in_order(institute, manager):
    institute.create_student(batchIds=[institute.create_batch(name) for name in "ZXY"])
    assert list_cells(manager, "students", "batch") == ["X, Y, Z"]
    assert export_rows(manager, "students", columns="batch")[1][1] == "X, Y, Z"


def test_students_sort_by_their_first_batch(institute, manager):
    for names in ("c", "ZB", "", "a"):
        institute.create_student(batchIds=[institute.create_batch(name) for name in names])
    assert list_cells(manager, "students", "batch", sort="batch") == [None, "a", "B, Z", "c"]


def test_dropped_question_lowers_the_maximum_score(institute, manager, student):
    questions = [create_question(institute) for _ in range(2)]
    exam = publish_exam(institute, questions)
    complete_attempt(student, exam)
    manager.post(f"/exams/{exam['id']}/regrades", questionId=questions[0]["id"], action="drop")
    assert list_cells(manager, "results", "maxScore") == ["4.00"]


@pytest.mark.parametrize(
    ("utc_minute", "period"), [(29, "period:last_month"), (30, "period:this_month")]
)
def test_month_starts_at_local_midnight(clock, utc_minute, period):
    clock.move_to(datetime(2030, 1, 31, 18, utc_minute, tzinfo=UTC))
    institute = InstituteFixture()
    complete_attempt(institute.create_student(name="Asha"), publish_exam(institute))
    clock.shift(60)
    assert list_cells(institute.manager, "results", "name", filters=period) == ["Asha"]


def test_equal_scores_share_a_rank(manager, students):
    assert list_cells(manager, "results", "rank") == ["1", "1", "3"]


def test_filter_does_not_change_the_rank(manager, students):
    rows = export_rows(manager, "results", columns="rank", filters="score:0-20")
    assert rows == [["Student", "Rank in batch"], ["Chirag", "3"]]


def test_filters_combine(institute, manager, students):
    filters = [f"batch:{institute.batch_id}", "fees:unpaid"]
    assert list_cells(manager, "students", "name", filters=filters) == ["Asha", "Chirag"]


def test_chart_follows_the_filters(manager, students):
    assert get_bars(manager, "fees", filters="status:unpaid") == {
        "Collected": "4500.00",
        "Not yet due": "15500.00",
        "Overdue": "0",
    }


def test_student_chart_counts_students_without_a_batch(institute, manager, student):
    institute.create_student(batchIds=[])
    assert get_bars(manager, "students") == {"Batch A": "1", "No batch": "1"}


@pytest.mark.parametrize("key", DEFINITIONS_BY_KEY)
def test_pages_match_the_export_for_every_sort_column(manager, students, key):
    for column in (item["key"] for item in get_report(manager, key)["columns"]):
        _, *exported = export_rows(manager, key, columns=column, sort=column)
        assert list_cells(manager, key, column, sort=column) == [
            row[-1] or None for row in exported
        ], column


@pytest.mark.parametrize("key", DEFINITIONS_BY_KEY)
def test_every_offered_filter_is_accepted(manager, students, key):
    filters = get_report(manager, key)["filters"]
    selections = [item["choices"][-1]["value"] for item in filters if item["choices"]]
    for route in ("rows", "chart", "export"):
        assert manager.get(f"/reports/{key}/{route}", filters=selections).status_code == 200


@pytest.mark.parametrize("key", DEFINITIONS_BY_KEY)
def test_report_holds_nothing_of_another_institute(other_institute, students, key):
    assert list_cells(other_institute.manager, key, "name") == []


def test_exported_name_that_starts_like_a_formula_stays_text(institute, manager):
    institute.create_student(name="=1+1")
    assert export_rows(manager, "students", columns="name")[1] == ["'=1+1"]


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ({"sort": "secret"}, "unknown_column"),
        ({"columns": "secret"}, "unknown_column"),
        ({"filters": "batch:1"}, "unknown_filter"),
        ({"filters": "secret"}, "unknown_filter"),
    ],
)
def test_unknown_setting_is_refused(manager, query, expected_code):
    assert read_error(manager.get("/reports/fees/rows", **query)) == (422, expected_code)


def test_settings_are_remembered(manager):
    settings = {
        "columns": ["name", "phone"],
        "filters": ["status:overdue"],
        "sort": "balance",
        "descending": True,
    }
    manager.put("/reports/fees/settings", **settings)
    assert get_report(manager, "fees")["settings"] == settings


def test_remembered_filter_of_a_deleted_batch_is_dropped(institute, manager):
    settings = get_report(manager, "fees")["settings"]
    manager.put("/reports/fees/settings", **settings | {"filters": [f"batch:{institute.batch_id}"]})
    manager.delete(f"{institute.path}/batches/{institute.batch_id}")
    assert get_report(manager, "fees")["settings"]["filters"] == []


def test_teacher_cannot_export_a_report(teacher):
    assert teacher.get("/reports/fees/export").status_code == 403
