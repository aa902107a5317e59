import statistics
from decimal import Decimal
from random import Random

import pytest

from chalkline.analysis.statistics import build_histogram
from tests.support.analysis import (
    complete_attempts,
    get_analysis,
    publish_questions,
    regrade_question,
)
from tests.support.client import read_json
from tests.support.exams import AttemptClient, complete_attempt, create_question, publish_exam

MARKS_BY_LETTER = {"A": 4, "B": -1, "C": -1, "-": 0}


def analyze_sheets(institute, *answer_sheets):
    exam = publish_questions(institute, len(answer_sheets[0]))
    complete_attempts(institute, exam, *answer_sheets)
    return get_analysis(institute.teacher, exam)


def list_statistics(analysis, name):
    return [question[name] for question in analysis["questions"]]


def test_statistics_match_those_calculated_from_the_full_mark_matrix(institute):
    generator = Random(3)
    # A short sheet leaves its last questions without answer rows.
    sheets = ["".join(generator.choices("AAABC-", k=length)) for length in [5] * 9 + [3, 2, 0]]
    rows = [[MARKS_BY_LETTER[letter] for letter in sheet.ljust(5, "-")] for sheet in sheets]
    totals, columns = list(map(sum, rows)), list(zip(*rows, strict=True))
    variance_ratio = sum(map(statistics.variance, columns)) / statistics.variance(totals)
    expected_discriminations = [
        statistics.correlation(column, [sum(row) - row[index] for row in rows])
        for index, column in enumerate(columns)
    ]

    analysis = analyze_sheets(institute, *sheets)

    assert analysis["mean"] == pytest.approx(statistics.mean(totals), abs=0.005)
    assert analysis["median"] == statistics.median(totals)
    assert analysis["alpha"] == pytest.approx(5 / 4 * (1 - variance_ratio))
    assert list_statistics(analysis, "discrimination") == pytest.approx(expected_discriminations)
    assert list_statistics(analysis, "facility") == pytest.approx(
        [statistics.mean(column) / 4 for column in columns]
    )


def test_alpha_is_not_clamped(institute):
    # Each question has the variance 25/3, and so do the totals 3, 3 and 8.
    assert analyze_sheets(institute, "AB", "BA", "AA")["alpha"] == -2


def test_one_student_has_a_facility_but_no_variance(institute):
    analysis = analyze_sheets(institute, "AB")
    assert (analysis["mean"], analysis["median"], analysis["alpha"]) == (3, 3, None)
    assert list_statistics(analysis, "facility") == [1, -0.25]
    assert list_statistics(analysis, "discrimination") == [None, None]


def test_equal_scores_have_no_alpha(institute):
    analysis = analyze_sheets(institute, "ABA", "BAA")
    assert analysis["alpha"] is None
    assert list_statistics(analysis, "discrimination") == [-1, -1, None]


def test_exam_without_attempts_has_no_statistics(teacher, exam):
    analysis = get_analysis(teacher, exam)
    assert [analysis["mean"], analysis["alpha"], *list_statistics(analysis, "facility")] == [
        None
    ] * 3


def test_rounded_thirds_do_not_produce_a_discrimination(institute, teacher):
    question = create_question(institute, type="multi", correct=list("ABC"), partial=True)
    exam = publish_exam(institute, [question])
    for values in ("A", "AB", "ABC"):
        complete_attempt(institute.create_student(), exam, list(values))
    assert list_statistics(get_analysis(teacher, exam), "discrimination") == [None]


def test_dropped_question_is_excluded_from_alpha(institute, teacher):
    exam = publish_questions(institute, 3)
    complete_attempts(institute, exam, "AAB", "BBA", "CAA")
    regrade_question(teacher, exam, "drop")
    assert get_analysis(teacher, exam)["alpha"] == -2


def test_unfinished_and_absent_students_count_only_in_attendance(institute, teacher, exam):
    complete_attempts(institute, exam, "A", "-")
    AttemptClient(institute.create_student(), exam).save_answer(["B"])
    institute.create_student()
    analysis = get_analysis(teacher, exam)
    assert analysis["attendance"] == {"submittedCount": 2, "unfinishedCount": 1, "absentCount": 1}
    assert (analysis["mean"], list_statistics(analysis, "facility")) == (2, [0.5])


def test_later_attempts_are_excluded(institute, teacher, student):
    exam = publish_exam(institute, maxAttempts=2)
    complete_attempt(student, exam, ["B"])
    complete_attempt(student, exam, ["A"])
    assert get_analysis(teacher, exam)["mean"] == -1


def test_teacher_cannot_rank_a_batch_of_another_classroom(institute, teacher, manager, exam):
    batch_id = institute.create_batch_in_other_classroom()
    read_json(manager.patch(f"/exams/{exam['id']}", batchIds=[institute.batch_id, batch_id]))
    assert teacher.get(f"/exams/{exam['id']}/ranks", batchId=batch_id).status_code == 404


def test_teacher_analyzes_only_their_own_batches(institute, teacher, manager):
    batch_id = institute.create_batch_in_other_classroom()
    exam = publish_exam(institute)
    manager.patch(f"/exams/{exam['id']}", batchIds=[institute.batch_id, batch_id])
    complete_attempts(institute, exam, "A")
    complete_attempt(institute.create_student(batchIds=[batch_id]), exam, ["B"])
    assert [get_analysis(member, exam)["mean"] for member in (teacher, manager)] == [4, 1.5]


def test_each_option_and_blanks_are_counted(institute):
    [question] = analyze_sheets(institute, "A", "C", "C", "-", "")["questions"]
    assert [count["studentCount"] for count in question["valueCounts"]] == [1, 0, 2, 0]
    assert question["blankCount"] == 2


def test_equal_numbers_are_counted_together(institute, teacher):
    exam = publish_exam(institute, [create_question(institute, type="numeric", correct=["1"])])
    for value in ("2.5", "2.50", "2.5"):
        complete_attempt(institute.create_student(), exam, [value])
    [counts] = list_statistics(get_analysis(teacher, exam), "valueCounts")
    assert counts == [{"value": "2.5", "studentCount": 3}]


def test_mean_time_covers_the_students_who_opened_the_question(institute, teacher, exam):
    for time_spent_ms in (10_000, 20_000):
        attempt = AttemptClient(institute.create_student(), exam)
        attempt.save_answer(["A"], timeSpentMs=time_spent_ms)
        attempt.submit_answers()
    complete_attempts(institute, exam, "")
    assert list_statistics(get_analysis(teacher, exam), "meanTimeMs") == [15_000]


def test_wrong_answer_of_the_top_scorers_is_the_suspected_key(institute):
    analysis = analyze_sheets(institute, "CAAA", "CAAA", "ABBA", "ABBB", "BBAB")
    assert list_statistics(analysis, "suspectedKey") == [["C"], None, None, None]


def test_equal_scores_have_no_top_group(institute):
    assert list_statistics(analyze_sheets(institute, "C", "C", "C"), "suspectedKey") == [None]


@pytest.mark.parametrize(
    ("score", "expected_percent"), [("-0.25", None), ("0", 0), ("3.99", 0), ("4", 10), ("40", 90)]
)
def test_histogram_bin_boundaries(score, expected_percent):
    bins = build_histogram([Decimal(score)], Decimal(40))
    assert [item.from_percent for item in bins if item.student_count] == [expected_percent]
