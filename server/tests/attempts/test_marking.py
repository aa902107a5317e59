from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chalkline.attempts.marking import mark_answer
from chalkline.exams.schemas import ExamQuestionContent
from chalkline.questions.models import QuestionType
from tests.support.exams import complete_attempt, create_question, publish_exam


def calculate_score(question_type, correct, values, marks=4, partial=False, tolerance=None):
    question = ExamQuestionContent.model_construct(
        type=QuestionType(question_type),
        correct=list(correct),
        marks=Decimal(marks),
        negative=Decimal(1),
        partial=partial,
        tolerance=tolerance,
    )
    return mark_answer(question, list(values)).score


@pytest.mark.parametrize(("values", "expected"), [("A", 4), ("B", -1), ("", 0)])
def test_single_choice(values, expected):
    assert calculate_score("single", "A", values) == expected


@pytest.mark.parametrize(("values", "expected"), [("AB", 2), ("ABC", 3), ("ABD", -1), ("", 0)])
def test_multi_choice_with_partial_marking(values, expected):
    assert calculate_score("multi", "ABC", values, marks=3, partial=True) == expected


@pytest.mark.parametrize(("values", "expected"), [("AB", 3), ("A", -1), ("", 0)])
def test_multi_choice_without_partial_marking(values, expected):
    assert calculate_score("multi", "AB", values, marks=3) == expected


@pytest.mark.parametrize(("value", "expected"), [("1.01", 4), (".99", 4), ("1.", 4), ("1.011", -1)])
def test_numeric_with_the_default_tolerance(value, expected):
    assert calculate_score("numeric", ["1.00"], [value]) == expected


def test_zero_tolerance_requires_the_exact_number():
    assert calculate_score("numeric", ["1"], ["1.001"], tolerance=Decimal(0)) == -1


option_sets = st.sets(st.sampled_from("ABCDEF"), min_size=1)


@given(option_sets, option_sets, st.booleans())
def test_only_the_exact_key_earns_full_marks(correct, values, partial):
    assert (calculate_score("multi", correct, values, partial=partial) == 4) == (values == correct)


@given(option_sets, option_sets, st.booleans())
def test_any_wrong_option_gives_the_negative_mark(correct, values, partial):
    assert calculate_score("multi", correct, values | {"Z"}, partial=partial) == -1


@given(option_sets)
def test_partial_marks_of_the_correct_options_sum_to_full_marks(correct):
    scores = [calculate_score("multi", correct, option, partial=True) for option in correct]
    assert sum(scores) == Fraction(4)


@given(st.decimals(-(10**9), 10**9, places=2), st.sampled_from(["-0.01", "0.01"]))
def test_tolerance_boundary_is_accepted_for_any_key(key, offset):
    assert calculate_score("numeric", [str(key)], [str(key + Decimal(offset))]) == 4


def test_total_is_rounded_after_summing(institute, student):
    fields = {"type": "multi", "correct": ["A", "B", "C"], "marks": 1, "partial": True}
    exam = publish_exam(institute, [create_question(institute, **fields) for _ in range(3)])
    assert complete_attempt(student, exam, ["A"], ["A"], ["A"]).get_result()["score"] == 1
