import pytest

from dev.demo.paper_builder import PaperBuilder
from dev.demo.question_imports import build_demo_paper
from tests.support.client import read_error, read_json
from tests.support.question_imports import ImportClient


def build_two_subject_paper():
    builder = PaperBuilder()
    for subject in ("Physics", "PART II: CHEMISTRY"):
        builder.add_heading(subject)
        for number in (1, 2):
            builder.add_question(
                f"{number}. Which is fact {number} of {subject}?", ["w", "x", "y", "z"]
            )
    return builder.build_pdf()


def test_drafts_without_an_answer_are_marked_and_unselected(sheet):
    assert sheet.list_values("warnings") == [[], ["no_answer"], ["no_answer"]]
    assert sheet.list_values("isSelected") == [True, False, False]


def test_draft_without_an_answer_cannot_be_selected(sheet):
    sheet.update_drafts(1, isSelected=True)
    assert sheet.list_values("isSelected")[1] is False


def test_pasted_key_answers_and_selects_the_drafts(sheet):
    sheet.paste_key("1-B 2-AC 3-9.8")
    assert sheet.list_answers() == [["Joule"], ["Force", "Velocity"], ["9.8"]]
    assert sheet.list_values("isSelected") == [True, True, True]


def test_key_entries_that_fit_no_draft_are_reported(sheet):
    assert read_json(sheet.paste_key("2-D 3-A 9-B"))["unusedEntries"] == ["2-D", "3-A", "9-B"]


def test_text_without_entries_is_no_key(sheet):
    assert read_error(sheet.paste_key("see overleaf")) == (422, "invalid_answer_key")


@pytest.mark.parametrize("key", ["1-A 2-B 1-C 2-D", "1-A 2-B 3-C 4-D"])
def test_key_follows_numbering_that_restarts(institute, key):
    client = ImportClient(institute, build_two_subject_paper())
    client.paste_key(key)
    assert client.list_answers() == [["w"], ["x"], ["y"], ["z"]]


def test_key_for_one_of_two_sections_is_marked(institute):
    client = ImportClient(institute, build_two_subject_paper())
    client.paste_key("1-A 2-B")
    assert client.list_values("warnings")[0] == ["answer_uncertain"]


def test_heading_sets_the_subject_of_its_section(institute):
    chemistry_id = institute.create_subject("Chemistry")
    client = ImportClient(institute, build_two_subject_paper())
    assert client.list_values("subjectId") == [institute.subject_id] * 2 + [chemistry_id] * 2


@pytest.mark.parametrize(
    ("header", "cell", "expected_warning"),
    [
        ("Subject", "Latin", "unknown_subject"),
        ("Marks", "many", "marks_unreadable"),
        ("Image", "figure.png", "image_missing"),
        ("Topic", "x" * 201, "invalid"),
    ],
)
def test_unusable_cell_is_marked(institute, header, cell, expected_warning):
    client = ImportClient(institute, f"Question,Answer,{header}\nValue of g?,9.8,{cell}".encode())
    assert client.list_values("warnings") == [[expected_warning]]


def test_changes_apply_to_each_listed_draft(sheet):
    sheet.update_drafts(0, 2, marks="2.5")
    assert sheet.list_values("marks") == [2.5, 4, 2.5]


def test_another_institutes_subject_is_refused(sheet, other_institute):
    assert sheet.update_drafts(0, subjectId=other_institute.subject_id).status_code == 404


def test_invalid_edit_is_refused(sheet):
    assert read_error(sheet.update_drafts(0, text="")) == (422, "empty_question")
    assert sheet.list_values("text")[0] == "Unit of force?"


def test_preview_keeps_text_that_looks_like_json(institute):
    client = ImportClient(institute, b'Question,Answer\n"Is ""}],\\ valid?",1')
    assert client.list_values("text") == ['Is "}],\\ valid?']


def test_reworded_spacing_and_option_order_still_count_as_a_duplicate(institute, sheet):
    sheet.accept_drafts()
    data = b"Question,A,B,C,Answer\nunit of  FORCE,Joule,Newton,None of these,B"
    assert ImportClient(institute, data).list_values("warnings") == [["duplicate"]]


def test_second_import_of_a_paper_is_all_duplicates(institute, paper):
    paper.paste_key("2-A")
    paper.accept_drafts()
    warnings = ImportClient(institute, build_demo_paper()).list_values("warnings")
    assert ["duplicate" in item for item in warnings] == [True] * 5


def test_untrusted_text_is_marked_when_it_replaces_the_crop(paper):
    paper.update_drafts(1, isPrinted=False)
    assert "text_uncertain" in paper.list_values("warnings")[1]


def test_gap_in_the_numbering_is_reported(institute):
    builder = PaperBuilder()
    for number in (1, 2, 4):
        builder.add_question(f"{number}. Which is right?", ["w", "x", "y", "z"])
    assert ImportClient(institute, builder.build_pdf()).fetch_import()["missingNumbers"] == [3]


def test_recognized_text_is_split_into_stem_and_options(teacher):
    text = "Q7. Which is the unit\nof force?\n(a) Joule\t(c) Watt\n(b) Newton\t(d) Both (a) and (b)"
    assert read_json(teacher.post("/questions/recognized-text", text=text)) == {
        "text": "Which is the unit of force?",
        "optionTexts": ["Joule", "Newton", "Watt", "Both (a) and (b)"],
    }
