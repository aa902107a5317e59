import pytest

from chalkline.question_imports.parsing.answers import parse_answer, parse_key
from chalkline.question_imports.parsing.results import Answer, ParsedOption, ParsedQuestion
from chalkline.question_imports.pdf.printed_answers import interpret_statement


@pytest.mark.parametrize(
    "text",
    [
        "1-B 2-AC 3-9.8",
        "1. (b) 2. (a, c) 3. (9.8)",
        "Q1: b, Q2: a,c, Q3: 9.8",
        "1 B 2 A C 3 9.8",
        "1) 2; 2) 1,3 3) 9.8",
        "1B 2(a)(c) 3=9.8",
        "1 - B,2 - A & C,3 - 9.8",
    ],
)
def test_key_spellings_give_the_same_answers(text):
    entries, other_words = parse_key(text)
    answers = {
        entry.number: parse_answer(entry.value, 4 if entry.number < 3 else 0) for entry in entries
    }
    assert (answers, other_words) == (
        {1: Answer((1,)), 2: Answer((0, 2)), 3: Answer(number="9.8")},
        [],
    )


@pytest.mark.parametrize(
    ("text", "expected"), [("3-2", "2"), ("3 - 2", "2"), ("3--2", "-2"), ("3. -2", "-2")]
)
def test_hyphen_is_a_separator_before_it_is_a_sign(text, expected):
    assert parse_key(text)[0][0].value == expected


def test_range_becomes_a_midpoint_and_a_tolerance():
    assert parse_answer("9.7 to 9.9", 0) == Answer(number="9.8", tolerance="0.1")


@pytest.mark.parametrize(
    ("value", "option_count"), [("E", 4), ("bad", 4), ("1.2", 4), ("1,000", 0)]
)
def test_value_that_fits_no_answer_is_refused(value, option_count):
    assert parse_answer(value, option_count) is None


@pytest.mark.parametrize(
    ("statement", "expected_index", "expected_certainty"),
    [
        ("(b)", 1, True),
        ("b) A lens", 1, True),
        ("A lens", 1, True),
        ("a) A lens", 0, False),
        ("(a) or (b)", 0, False),
        ("2", 2, False),
    ],
)
def test_printed_answer_is_checked_against_the_options(
    statement, expected_index, expected_certainty
):
    options = [ParsedOption(text, "(a)") for text in ("A prism", "A lens", "2")]
    result = interpret_statement(statement, ParsedQuestion(1, "", options))
    assert result == (Answer((expected_index,)), expected_certainty)


@pytest.mark.parametrize("statement", ["3 × 10⁸", "1/2", "2 x = 4"])
def test_expression_is_not_cut_to_its_first_number(statement):
    assert interpret_statement(statement, ParsedQuestion(1, "", []))[0] is None
