import csv

from tests.support.analysis import complete_attempts, publish_questions
from tests.support.client import read_json
from tests.support.exams import AttemptClient, complete_attempt, publish_exam


def list_ranks(teacher, exam, **query):
    page = read_json(teacher.get(f"/exams/{exam['id']}/ranks", **query))
    return [item["rank"] for item in page["items"]]


def read_csv(response):
    return list(csv.DictReader(response.data.decode("utf-8-sig").splitlines()))


def test_equal_scores_share_a_rank(institute, teacher):
    exam = publish_questions(institute, 2)
    complete_attempts(institute, exam, "AB", "AA", "BB", "BA")
    AttemptClient(institute.create_student(), exam)
    assert list_ranks(teacher, exam) == [1, 2, 2, 4]


def test_next_page_continues_inside_a_tie(institute, teacher, exam):
    complete_attempts(institute, exam, "A", "-", "-", "B")
    cursor = read_json(teacher.get(f"/exams/{exam['id']}/ranks", limit=2))["nextCursor"]
    assert list_ranks(teacher, exam, cursor=cursor) == [2, 4]


def test_each_batch_is_ranked_separately(institute, teacher):
    batch_id = institute.create_batch("Batch B")
    exam = publish_exam(institute, batchIds=[institute.batch_id, batch_id])
    complete_attempts(institute, exam, "A", "-")
    complete_attempt(institute.create_student(batchIds=[batch_id]), exam, ["B"])
    assert list_ranks(teacher, exam) == [1, 2, 1]


def test_search_keeps_the_rank(institute, teacher, exam):
    complete_attempts(institute, exam, "A")
    complete_attempt(institute.create_student(name="Kabir"), exam, ["B"])
    assert list_ranks(teacher, exam, search="kab") == [2]


def test_rank_export_lists_every_student(institute, teacher, exam, attempt):
    complete_attempts(institute, exam, "B")
    institute.create_student()
    rows = read_csv(teacher.get(f"/exams/{exam['id']}/ranks/export"))
    assert [(row["Status"], row["Rank"], row["Marks"]) for row in rows] == [
        ("Submitted", "1", "-1.0"),
        ("Not submitted", "", ""),
        ("Not started", "", ""),
    ]


def test_question_export_has_the_key_and_option_counts(institute, teacher, exam):
    complete_attempts(institute, exam, "A", "C")
    [row] = read_csv(teacher.get(f"/exams/{exam['id']}/analysis/export"))
    assert (row["Key"], row["Facility"], row["Picked C"]) == ("A", "0.375", "1")
