from chalkline.question_imports import storage
from tests.support.client import read_error, read_json, run_concurrently
from tests.support.question_imports import ImportClient


def test_accept_adds_the_selected_drafts_in_order(sheet):
    sheet.paste_key("2-AC 3-9.8")
    sheet.update_drafts(1, isSelected=False)
    sheet.accept_drafts()
    assert [item["text"] for item in sheet.list_added_questions()] == [
        "Unit of force?",
        "Value of g?",
    ]


def test_accept_adds_the_drafts_of_every_batch(institute, monkeypatch):
    monkeypatch.setattr(storage, "BATCH_SIZE", 2)
    client = ImportClient(institute, b"Question,Answer\nOne?,1\nTwo?,2\nThree?,3")
    client.accept_drafts()
    assert [item["text"] for item in client.list_added_questions()] == ["One?", "Two?", "Three?"]


def test_deleted_subject_in_a_later_batch_adds_no_question(institute, manager, monkeypatch):
    monkeypatch.setattr(storage, "BATCH_SIZE", 2)
    client = ImportClient(institute, b"Question,Answer\nOne?,1\nTwo?,2\nThree?,3")
    subjects_path = f"{institute.path}/subjects"
    subject_id = read_json(manager.post(subjects_path, name="Astronomy"))["id"]
    client.update_drafts(2, subjectId=subject_id)
    manager.delete(f"{subjects_path}/{subject_id}")
    assert read_error(client.accept_drafts()) == (422, "subject_deleted")
    assert read_json(manager.get("/questions"))["totalCount"] == 0


def test_only_added_drafts_have_a_question_id(sheet):
    sheet.accept_drafts()
    [question] = sheet.list_added_questions()
    assert sheet.list_values("questionId") == [question["id"], None, None]


def test_second_accept_keeps_the_questions_of_the_first(sheet):
    sheet.accept_drafts()
    sheet.paste_key("3-9.8")
    sheet.accept_drafts()
    texts = [question["text"] for question in sheet.list_added_questions()]
    assert texts == ["Unit of force?", "Value of g?"]


def test_added_draft_is_not_edited(sheet):
    sheet.accept_drafts()
    sheet.update_drafts(0, 1, topic="Mechanics")
    assert sheet.list_values("topic") == ["", "Mechanics", ""]


def test_accepted_question_keeps_its_line_breaks(institute):
    client = ImportClient(institute, b'Question,Answer\n"Given x = 2.\nFind x.",2')
    client.accept_drafts()
    assert [item["text"] for item in client.list_added_questions()] == ["Given x = 2.\nFind x."]


def test_accepted_question_has_its_shuffle_flags(sheet):
    sheet.accept_drafts()
    [question] = sheet.list_added_questions()
    assert [option["keepsPosition"] for option in question["options"]] == [False, False, True]


def test_concurrent_accepts_add_nothing_twice(sheet, teacher):
    run_concurrently(sheet.accept_drafts, sheet.accept_drafts)
    assert read_json(teacher.get("/questions"))["totalCount"] == 1


def test_printed_draft_is_added_as_its_crop_with_a_fixed_option_order(paper):
    paper.paste_key("2-A")
    paper.accept_drafts()
    question = paper.list_added_questions()[1]
    crop_url = paper.list_values("printedImageUrl")[1]
    assert (question["text"], question["imageUrl"], question["keepsOptionOrder"]) == (
        "",
        crop_url,
        True,
    )


def test_printed_question_is_found_by_its_text(paper, teacher):
    paper.paste_key("2-A")
    paper.accept_drafts()
    assert read_json(teacher.get("/questions", search="ball is thrown"))["totalCount"] == 1
