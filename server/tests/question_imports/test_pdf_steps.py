"""Tests single steps of the PDF pipeline on words at given positions."""

import pytest

from chalkline.question_imports.pdf.blocks import split_blocks
from chalkline.question_imports.pdf.boilerplate import remove_boilerplate
from chalkline.question_imports.pdf.chapters import split_chapters
from chalkline.question_imports.pdf.columns import split_columns
from chalkline.question_imports.pdf.crops import merge_strips
from chalkline.question_imports.pdf.figures import separate_figures
from chalkline.question_imports.pdf.fonts import decode_text
from chalkline.question_imports.pdf.geometry import Area, Box, Region, Word, join_words
from chalkline.question_imports.pdf.key_tables import is_key_row
from chalkline.question_imports.pdf.lines import build_lines
from chalkline.question_imports.pdf.numbering import find_question_starts
from chalkline.question_imports.pdf.options import find_options
from chalkline.question_imports.pdf.passages import find_passage
from chalkline.question_imports.pdf.scripts import attach_scripts
from chalkline.question_imports.pdf.text import is_text_trusted

OPTION_ROW = "(a) w (b) x (c) y (d) z"


def create_words(text, left, baseline, size=10):
    words = []
    for part in text.split():
        right = left + 0.5 * size * len(part)
        words.append(
            Word(
                part, Box(left, baseline - 0.8 * size, right, baseline + 0.2 * size), baseline, size
            )
        )
        left = right + 0.3 * size
    return words


def create_page(*placements, page_index=0):
    words = [word for placement in placements for word in create_words(*placement)]
    return Region(page_index, Box(0, 0, 600, 800), attach_scripts(words))


def create_lines(*texts):
    return build_lines(
        create_page(*((text, 40, 200 + 14 * index) for index, text in enumerate(texts)))
    )


def test_script_before_its_base_is_attached():
    [line] = build_lines(create_page(("of", 27, 200), ("14", 40, 196, 7), ("C", 47, 200)))
    assert line.text == "of ¹⁴C"


def test_script_of_a_script_is_untrusted():
    page = create_page(("e", 40, 200), ("x", 45, 196, 7), ("2", 48.5, 193, 5))
    assert not is_text_trusted(build_lines(page))


def test_fraction_joins_the_line_of_its_label():
    assert len(build_lines(create_page(("1", 70, 193), ("(a)", 40, 200), ("2", 70, 207)))) == 1


def test_marks_in_the_margin_are_dropped():
    [line] = build_lines(create_page(("The sum is", 40, 200), ("[2]", 560, 200)))
    assert line.text == "The sum is"


def test_legacy_font_text_is_untrusted():
    assert not is_text_trusted(create_lines("{ZåZ{b{IV _| go H$m¡Z-gm ghr h¡"))


def test_footer_is_removed_but_a_repeated_option_is_kept():
    pages = [
        create_page(("(d) None", 40, 740), (f"Mock test {index}", 40, 780), page_index=index)
        for index in range(3)
    ]
    assert [join_words(page.words) for page in remove_boilerplate(pages)] == ["(d) None"] * 3


def test_grid_of_options_is_not_two_columns():
    page = create_page(
        ("1. Which?", 40, 200),
        ("(a) w", 40, 214),
        ("(b) x", 320, 214),
        ("(c) y", 40, 228),
        ("(d) z", 320, 228),
    )
    assert split_columns([page]) == [page]


def test_bilingual_numbering_may_repeat():
    numbers = [1, 2, 1, 2, 3, 3]
    lines = create_lines(
        *(text for number in numbers for text in (f"{number}. Which?", OPTION_ROW))
    )
    assert [item.number for item in find_question_starts(lines)] == numbers


def test_range_heading_is_not_a_question():
    lines = create_lines("Q.1 – Q.5 Carry ONE mark Each", "Q.1 Which?", OPTION_ROW)
    assert [item.line_index for item in find_question_starts(lines)] == [1]


def test_options_are_the_labels_after_a_matching_list():
    lines = create_lines("(A) Iron", "(B) Zinc", "(C) Lead", "(1) A-i", "(2) A-ii", "(3) A-iii")
    assert [option.label for option in find_options(lines)] == ["(1)", "(2)", "(3)"]


def test_prompt_before_the_options_is_not_an_answer():
    [block] = split_blocks(
        create_lines("1. Match the lists.", "The correct option is:", OPTION_ROW)
    )
    assert block.solution == []


def test_answer_key_title_on_the_cover_starts_no_key():
    [chapter] = split_chapters(create_lines("Mock test", "Answer Key", "1. Which?", OPTION_ROW))
    assert chapter.answer_lines == []


@pytest.mark.parametrize(
    ("text", "expected"), [("1. A 2. B 3. C 4. D", False), ("1. A 2. B 3. C 4. D 5. A", True)]
)
def test_key_row_needs_more_entries_than_a_row_of_options(text, expected):
    assert is_key_row(text) is expected


@pytest.mark.parametrize(
    "text",
    [
        "Paragraph for Questions 5 to 7",
        "Directions (5-7): Study the table.",
        "Read this (Q. Nos. 5, 6 and 7)",
    ],
)
def test_passage_range_spellings(text):
    assert find_passage(create_lines(text), 5).numbers == range(5, 8)


def test_drawn_blank_becomes_text():
    page = create_page(("It has", 40, 200), ("sides.", 120, 200))
    content = separate_figures(build_lines(page), [Area(page, Box(72, 201, 116, 202))])
    assert content.lines[0].text == "It has ______ sides."


def test_label_of_a_figure_leaves_the_text():
    page = create_page(("Find the angle.", 40, 200), ("P", 205, 250))
    content = separate_figures(build_lines(page), [Area(page, Box(100, 220, 200, 280))])
    assert [line.text for line in content.lines] == ["Find the angle."]


def test_crop_omits_tall_blank_space():
    page = create_page()
    areas = [Area(page, Box(40, top, 200, top + 10)) for top in (100, 114, 400)]
    assert [strip.box.height for strip in merge_strips(areas)] == [24, 10]


def test_symbol_font_codes_become_unicode():
    assert decode_text("\uf06d\uf03d\uf057\uf0b4\uf0bb\uf0ce\uf0de", "SymbolMT") == (
        "μ=Ω×≈∈⇒",
        True,
    )


def test_private_use_character_of_another_font_is_untrusted():
    assert decode_text("\uf06d", "Custom")[1] is False
