from io import BytesIO
from pathlib import Path

import pytest

from chalkline.core.errors import InvalidInputError
from chalkline.question_imports.parsing.results import DraftWarning
from chalkline.question_imports.sheets.parser import parse_spreadsheet
from tests.support.tables import build_ods, build_xlsx

XLS_PATH = Path(__file__).with_name("questions.xls")


def parse_text(text):
    return parse_spreadsheet(BytesIO(text.encode())).questions


def list_correct_texts(question):
    return [question.options[index].text for index in question.answer.option_indexes]


@pytest.mark.parametrize(
    "text",
    [
        "Question,Option A,Option B,Option C,Answer\nUnit of force?,Joule,Newton,Watt,B",
        "Class 9 quiz\n\nS.No;QUESTION TEXT;a;b;c;Correct\n1;Unit of force?;Joule;Newton;Watt;(b)",
        "question,option1,option2,option3,correct_option\nUnit of force?,Joule,Newton,Watt,option2",
        "Question,Choice 1,Choice 2,Choice 3,Key\nUnit of force?,Joule,Newton,Watt,2",
        "Answer (A-C),Question,A,B,C\nB) Newton,Unit of force?,Joule,Newton,Watt",
        "Question,Options,Answer\nUnit of force?,Joule | Newton | Watt,newton",
        "Question,Options,Answer\nUnit of force?,a) Joule b) Newton c) Watt,b",
        'title,options,answer\nUnit of force?,"[""Joule"", ""Newton"", ""Watt""]",Newton',
        'Question,Answer\n"Unit of force?\nA. Joule\nB. Newton\nC. Watt",B',
        "Question,Correct answer,Wrong 1,Wrong 2\nUnit of force?,Newton,Watt,Joule",
        "Question,Options,,,Answer\nUnit of force?,Joule,Newton,Watt,B",
        "1,Unit of force?,A. Joule,B. Newton,C. Watt,B,1",
    ],
)
def test_layouts_give_the_same_question(text):
    [question] = parse_text(text)
    assert question.text == "Unit of force?"
    assert [option.text for option in question.options] == ["Joule", "Newton", "Watt"]
    assert (list_correct_texts(question), question.warnings) == (["Newton"], [])


@pytest.mark.parametrize("answer", ["AC", '"A, C"', "a and c", "1|3", "Force; Velocity"])
def test_several_answers_are_read(answer):
    [question] = parse_text(f"Question,A,B,C,Answer\nVectors?,Force,Mass,Velocity,{answer}")
    assert list_correct_texts(question) == ["Force", "Velocity"]


@pytest.mark.parametrize(
    ("other_row", "expected"), [("7,8,9,6,9", "2"), ("7,8,9,6,4", "3"), ("7,8,9,6,0", "4")]
)
def test_other_rows_decide_what_a_number_means(other_row, expected):
    first, _ = parse_text(f"Question,A,B,C,D,Answer\nFirst?,2,3,4,5,2\nSecond?,{other_row}")
    assert (list_correct_texts(first), first.warnings) == ([expected], [])


def test_number_that_the_column_does_not_settle_is_marked():
    [question] = parse_text("Question,A,B,C,Answer\n1 + 1?,2,3,4,2")
    assert question.warnings == ["answer_uncertain"]


def test_column_may_mix_conventions():
    rows = "".join(f"Unit?,Joule,Newton,{answer}\n" for answer in ("B", "Newton", "option2"))
    assert (
        list(map(list_correct_texts, parse_text("Question,A,B,Answer\n" + rows)))
        == [["Newton"]] * 3
    )


def test_empty_option_does_not_shift_the_key():
    [question] = parse_text("Question,A,B,C,D,Answer\nUnit?,Joule,,Newton,Watt,C")
    assert list_correct_texts(question) == ["Newton"]


def test_true_or_false_row_gets_both_options():
    [question] = parse_text("Question,Answer\nLight is a wave.,TRUE")
    assert (len(question.options), list_correct_texts(question)) == (2, ["True"])


def test_every_worksheet_with_questions_is_read():
    data = build_xlsx(
        Notes=[["Fill in one sheet for each subject"]],
        Physics=[["Question", "Answer"], ["Value of g?", 9.8]],
        Maths=[["Answer", "Question"], [4, "2 + 2?"]],
    )
    questions = parse_spreadsheet(BytesIO(data)).questions
    assert [(item.sheet_name, item.answer.number) for item in questions] == [
        ("Physics", "9.8"),
        ("Maths", "4"),
    ]


def test_5000_rows_are_accepted():
    assert len(parse_text("Question,Answer\n" + "Value?,1\n" * 5000)) == 5000


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param(
            "Question,Answer\n" + "Value?,1\n" * 5001, "too_many_question_rows", id="long"
        ),
        ("Name,Phone\nAsha,9000000001\nRavi,9000000002", "sheet_without_questions"),
    ],
)
def test_unusable_sheet_is_refused(text, expected_code):
    with pytest.raises(InvalidInputError) as error:
        parse_text(text)
    assert error.value.code == expected_code


def test_ods_sheet_is_read():
    data = build_ods([["Question", "A", "B", "Answer"], ["Unit of force?", "Joule", "Newton", 2]])
    [question] = parse_spreadsheet(BytesIO(data)).questions
    assert (question.text, list_correct_texts(question)) == ("Unit of force?", ["Newton"])


def test_xls_sheet_is_read():
    [question] = parse_spreadsheet(BytesIO(XLS_PATH.read_bytes())).questions
    assert (question.text, list_correct_texts(question)) == ("Unit of force?", ["Newton"])


@pytest.mark.parametrize("option_headers", ["C,A,B", "Option 3,Option 1,Option 2"])
def test_option_columns_are_read_in_label_order(option_headers):
    [question] = parse_text(f"Question,{option_headers},Answer\nUnit of force?,Watt,Joule,Newton,B")
    assert [option.text for option in question.options] == ["Joule", "Newton", "Watt"]


def test_sheet_with_options_but_no_question_column_is_refused():
    with pytest.raises(InvalidInputError, match="no question column"):
        parse_text("Option A,Option B,Option C,Option D,Answer\nJoule,Newton,Watt,Pascal,B")


def test_answer_with_decimal_comma_is_read_with_a_warning():
    [question] = parse_text("Question;Answer\nValue of g?;9,81")
    assert (question.answer.number, question.warnings) == ("9.81", [DraftWarning.ANSWER_UNCERTAIN])


def test_answer_with_comma_before_three_digits_is_not_read():
    [question] = parse_text("Question;Answer\nMetres in 2.5 km?;2,500")
    assert question.answer is None


def test_tolerance_with_decimal_comma_is_read():
    [question] = parse_text("Question;Answer;Tolerance\nValue of g?;10;0,25")
    assert (question.answer.tolerance, question.warnings) == ("0.25", [])


@pytest.mark.parametrize(
    "row", [["#REF!", "x", "2x", "-x", "A"], ["Half of 2x?", "x", "2x", "#NAME?", "A"]]
)
def test_formula_error_is_marked(row):
    data = build_xlsx(Algebra=[["Question", "A", "B", "C", "Answer"], row])
    [question] = parse_spreadsheet(BytesIO(data)).questions
    assert question.warnings == [DraftWarning.TEXT_UNCERTAIN]


def test_no_break_spaces_become_spaces():
    [question] = parse_text("Question,Answer\nValue\xa0of\xa0g?,10")
    assert question.text == "Value of g?"


@pytest.mark.parametrize("row", ["Total,,,,4", ",,Total marks:,,4", "GRAND TOTAL: 10 questions"])
def test_trailing_total_row_is_skipped(row):
    questions = parse_text(f"Question,A,B,Answer,Marks\nUnit of force?,Joule,Newton,B,4\n{row}")
    assert [question.text for question in questions] == ["Unit of force?"]


def test_last_question_that_starts_with_total_is_kept():
    [question] = parse_text("Question,Answer\nTotal of 2 and 3,5")
    assert question.text == "Total of 2 and 3"
