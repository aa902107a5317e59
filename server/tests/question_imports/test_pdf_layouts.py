import pytest

from dev.demo.paper_builder import PaperBuilder

OPTIONS = ["iron", "zinc", "lead", "tin"]


def list_texts(items):
    return [item.text for item in items]


@pytest.mark.parametrize("column_count", [1, 2, 3])
def test_questions_flow_across_columns_and_pages(parse_paper, column_count):
    builder = PaperBuilder(column_count=column_count, header="Northfield Academy Mock Test")
    stems = [f"Which metal in sample {number} melts first when heated?" for number in range(1, 71)]
    for number, stem in enumerate(stems, start=1):
        builder.add_question(f"{number}. {stem}", OPTIONS)
    questions = parse_paper(builder)
    assert list_texts(questions) == stems
    assert [list_texts(question.options) for question in questions] == [OPTIONS] * 70


@pytest.mark.parametrize("style", ["{}.", "{})", "Q{}.", "Q.{}", "Question {}:", "0{}", "({})"])
def test_number_styles(builder, parse_paper, style):
    for number in (1, 2, 3, 1, 2):
        builder.add_question(f"{style.format(number)} Which metal?", OPTIONS)
    assert list_texts(parse_paper(builder)) == ["Which metal?"] * 5


@pytest.mark.parametrize("row_length", [1, 2, 4])
@pytest.mark.parametrize(
    "labels",
    ["(a) (b) (c) (d)", "A. B. C. D.", "[A] [B] [C] [D]", "(1) (2) (3) (4)", "1. 2. 3. 4."],
)
def test_option_styles(builder, parse_paper, labels, row_length):
    for number in range(1, 8):
        builder.add_row(f"{number}. Which metal?")
        builder.add_options(OPTIONS, labels, row_length)
    assert [list_texts(question.options) for question in parse_paper(builder)] == [OPTIONS] * 7


def test_wrapped_options_in_a_grid_keep_their_own_words(builder, parse_paper):
    options = [f"{metal} " * 20 + "only" for metal in OPTIONS]
    builder.add_question("1. Which metal?", options)
    assert list_texts(parse_paper(builder)[0].options) == options


def test_numbered_instructions_are_not_questions(builder, parse_paper):
    builder.add_lines("1. All questions are compulsory.", "2. Calculators are not allowed.")
    builder.add_question("1. Which metal?", OPTIONS)
    builder.add_question("2. Find the value of g.")
    assert list_texts(parse_paper(builder)) == ["Which metal?", "Find the value of g."]


@pytest.mark.parametrize("indent", [0, 14])
def test_numbered_statements_stay_in_their_question(builder, parse_paper, indent):
    for number in range(1, 5):
        builder.add_row(f"{number}. Consider these statements:")
        builder.add_lines("1. Iron rusts.", "2. Zinc melts.", indent=indent)
        builder.add_options(["1 only", "2 only", "Both", "Neither"])
    expected = "Consider these statements:\n1. Iron rusts.\n2. Zinc melts."
    assert list_texts(parse_paper(builder)) == [expected] * 4


def test_rotated_watermark_is_not_text(builder, parse_paper):
    builder.add_question("1. Which metal?", OPTIONS)
    builder.canvas.rotate(30)
    builder.canvas.drawString(430, 590, "SAMPLE COPY")
    [question] = parse_paper(builder)
    assert (question.text, list_texts(question.options)) == ("Which metal?", OPTIONS)


def test_passage_goes_with_each_of_its_questions(builder, parse_paper):
    builder.add_question("1. Which metal?", OPTIONS)
    builder.add_lines("Directions (Q. 2-3): Read the passage.", "Brass is an alloy.")
    for number in (2, 3, 4):
        builder.add_question(f"{number}. Which metal?", OPTIONS)
    assert ["Brass" in item.text for item in parse_paper(builder)] == [False, True, True, False]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("3×10<super>8</super> m s<super>-1</super>", "3×10⁸ m s⁻¹"),
        ("H<sub>2</sub>SO<sub>4</sub>", "H₂SO₄"),
        ("v<sub>max</sub>", r"v\(_{max}\)"),
    ],
)
def test_scripts_survive(builder, parse_paper, markup, expected):
    builder.add_question(f"1. What is {markup} here?", OPTIONS)
    [question] = parse_paper(builder)
    assert (question.text, question.warnings) == (f"What is {expected} here?", [])


def test_section_instructions_set_the_question_type(builder, parse_paper):
    for number, rule in enumerate(
        ["One or more options are correct", "Only one is correct"], start=1
    ):
        builder.add_heading(f"SECTION {number}")
        builder.add_row(rule)
        builder.add_question(f"{number}. Which metal?", OPTIONS)
    assert [question.allows_multiple for question in parse_paper(builder)] == [True, False]


def test_rare_option_count_is_marked(builder, parse_paper):
    for number in range(1, 7):
        builder.add_question(f"{number}. Which metal?", OPTIONS[: 3 if number == 6 else 4])
    assert parse_paper(builder)[5].warnings == ["options_uncertain"]


def test_missing_label_does_not_shift_the_key(builder, parse_paper):
    builder.add_lines("1. Which metal?", "(a) iron", "(b) zinc", "lead", "(d) tin", "Answer: (d)")
    [question] = parse_paper(builder)
    assert question.options[question.answer.option_indexes[0]].text == "tin"
    assert "options_uncertain" in question.warnings


def test_number_without_its_full_stop_continues_the_sequence(builder, parse_paper):
    for number in ("1.", "2&nbsp;&nbsp;&nbsp;", "3."):
        builder.add_question(f"{number} Which metal?", OPTIONS)
    assert list_texts(parse_paper(builder)) == ["Which metal?"] * 3


def test_instructions_with_sub_items_are_not_questions(builder, parse_paper):
    builder.add_lines("1. The test has two sections:", "(a) Physics", "(b) Chemistry")
    builder.add_lines("2. Use a blue pen.", "3. Calculators are not allowed.")
    builder.add_question("1. Which metal?", OPTIONS)
    assert list_texts(parse_paper(builder)) == ["Which metal?"]
