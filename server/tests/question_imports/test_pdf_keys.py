import pytest

OPTIONS = ["iron", "zinc", "lead", "tin"]
EXPECTED_KEY = [(1,), (0, 2), "9.8"]


def add_questions(builder, solutions=("", "", "")):
    for number, solution in enumerate(solutions, start=1):
        builder.add_question(f"{number}. What is it?", OPTIONS if number < 3 else [])
        builder.add_lines(*solution.splitlines())


def list_answers(questions):
    return [
        item.answer and (item.answer.number or item.answer.option_indexes) for item in questions
    ]


@pytest.mark.parametrize(
    "solutions",
    [
        ("Answer: b) zinc", "Answer: a, c", "Answer: 9.8 m/s"),
        ("Ans. (B)", "Ans. (A), (C)", "Ans. (9.8)"),
        ("Sol. B\nZinc is brittle.", "Sol. AC", "Solution: By the formula.\nCorrect answer: 9.8"),
    ],
)
def test_inline_answers(builder, parse_paper, solutions):
    add_questions(builder, solutions)
    assert list_answers(parse_paper(builder)) == EXPECTED_KEY


@pytest.mark.parametrize(
    "rows",
    [
        [("1. (b)", "2. (a, c)", "3. (9.8)")],
        [("Que.", "1", "2", "3"), ("Ans.", "B", "A,C", "9.8")],
        [("Q. No.", "Answer"), ("1", "B"), ("2", "AC"), ("3", "9.8")],
        [("1. B", "3. 9.8"), ("2. AC", "")],
        [
            ("1. (b) Zinc is brittle.",),
            ("2. (a, c) Both are dense.",),
            ("3. (9.8) By the formula.",),
        ],
    ],
)
def test_key_after_the_questions(builder, parse_paper, rows):
    add_questions(builder)
    builder.add_heading("Answers and Solutions")
    for row in rows:
        builder.add_row(*row)
    assert list_answers(parse_paper(builder)) == EXPECTED_KEY


def test_solution_becomes_the_explanation(builder, parse_paper):
    add_questions(builder, ["Answer: (b)\nExplanation: Zinc is brittle."])
    assert parse_paper(builder)[0].explanation == "Zinc is brittle."


def test_solution_that_contradicts_the_key_is_marked(builder, parse_paper):
    add_questions(builder)
    builder.add_heading("Answer Key")
    builder.add_row("1. (b)", "2. (a)", "3. (9.8)")
    builder.add_heading("Solutions")
    builder.add_lines("1. (c) Lead is soft.", "2. (a) Iron rusts.")
    assert [item.warnings for item in parse_paper(builder)] == [["answer_uncertain"], [], []]


def test_each_chapter_uses_its_own_key(builder, parse_paper):
    for letter in "ad":
        builder.add_heading("Chapter 1")
        add_questions(builder, ["", ""])
        builder.add_heading("Answers")
        builder.add_row(f"1. ({letter})", "2. (b)")
    assert list_answers(parse_paper(builder)) == [(0,), (1,), (3,), (1,)]


def test_solution_without_an_answer_gives_no_key(builder, parse_paper):
    add_questions(builder, ["Sol. A metal conducts.", "Sol. 2 moles react.", "Sol. 2 mg"])
    assert list_answers(parse_paper(builder)) == [None] * 3


def test_bold_option_is_an_uncertain_answer_that_the_crop_shows(builder, parse_paper):
    builder.add_question("1. Which metal?", ["iron", "<b>zinc</b>", "lead", "tin"])
    [question] = parse_paper(builder)
    assert question.answer.option_indexes == (1,)
    assert set(question.warnings) == {"answer_uncertain", "answer_visible"}


def test_digit_answer_to_a_stem_that_asks_for_no_number_is_marked(builder, parse_paper):
    builder.add_lines("1. Assertion: Iron rusts. Reason: It reacts with oxygen.", "Answer (2)")
    assert parse_paper(builder)[0].warnings == ["answer_uncertain"]
