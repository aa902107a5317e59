import pytest
from PIL import Image

from dev.demo.paper_builder import PaperBuilder
from dev.demo.question_imports import add_fraction_options

OPTIONS = ["iron", "zinc", "lead", "tin"]
RED_PICTURE = Image.new("RGB", (80, 40), "red")


@pytest.fixture
def has_red_ink(tmp_path):
    def find_red_pixel(file):
        picture = Image.open(tmp_path / file.name).convert("RGB")
        return any(red - green > 100 for _, (red, green, _) in picture.getcolors(2**24))

    return find_red_pixel


def test_raster_figure_goes_with_its_question(builder, parse_paper, has_red_ink):
    builder.add_question("1. Which metal?", OPTIONS)
    builder.add_row("2. Which metal is shown?")
    builder.add_picture(RED_PICTURE)
    builder.add_options(OPTIONS)
    first, second = parse_paper(builder)
    assert first.figure is None
    assert has_red_ink(second.figure)


def test_figure_on_the_next_page_stays_with_its_question(builder, parse_paper, has_red_ink):
    builder.add_row("1. Which metal is shown?")
    builder.start_column()
    builder.add_picture(RED_PICTURE)
    builder.add_options(OPTIONS)
    assert has_red_ink(parse_paper(builder)[0].figure)


def test_vector_figures_go_with_their_options(builder, parse_paper, has_red_ink):
    builder.add_row("1. Which circle is red?")
    builder.reserve_height(60)
    for index, label in enumerate("abcd"):
        x = builder.x + 14 + 110 * index
        builder.canvas.drawString(x, builder.y + 25, f"({label})")
        builder.canvas.setStrokeColor("red" if label == "c" else "black")
        builder.canvas.circle(x + 45, builder.y + 28, 20)
    [question] = parse_paper(builder)
    assert [has_red_ink(option.figure) for option in question.options] == [
        False,
        False,
        True,
        False,
    ]


def test_repeated_logo_is_not_a_figure(builder, parse_paper):
    for number in (1, 2, 3):
        builder.canvas.circle(500, 800, 20)
        builder.add_question(f"{number}. Which metal?", OPTIONS)
        builder.start_column()
    assert [question.figure for question in parse_paper(builder)] == [None] * 3


def test_fractions_make_the_text_untrusted(builder, parse_paper):
    builder.add_row("1. What is the height?")
    add_fraction_options(builder, ["u", "3u", "5u", "7u"])
    assert parse_paper(builder)[0].warnings == ["text_uncertain"]


@pytest.mark.parametrize(
    ("last_option", "last_line"),
    [
        ("tin", "<font color='red'>Answer: (b)</font>"),
        ("tin <font color='red'>Ans: (b)</font>", ""),
        ("<font color='red'>tin</font>", ""),
    ],
)
def test_crop_does_not_show_the_answer(builder, parse_paper, has_red_ink, last_option, last_line):
    builder.add_question(
        "1. Which metal " + "of these " * 12 + "is it?", [*OPTIONS[:3], last_option]
    )
    builder.add_row(last_line)
    [question] = parse_paper(builder)
    assert question.answer is not None
    assert not has_red_ink(question.printed_image)


def test_crop_joins_both_parts_of_a_split_question(parse_paper, has_red_ink):
    builder = PaperBuilder(header="Northfield Academy")
    builder.add_row("1. Which metal?")
    builder.start_column()
    builder.add_options([f"<font color='red'>{option}</font>" for option in OPTIONS])
    assert has_red_ink(parse_paper(builder)[0].printed_image)
