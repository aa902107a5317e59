import pytest

from tests.support.client import read_error, read_json
from tests.support.exams import build_options, build_question, create_question
from tests.support.images import upload_image


def list_texts(client, **filters):
    return [item["text"] for item in read_json(client.get("/questions", **filters))["items"]]


def test_bank_is_shared_by_the_staff_of_an_institute(institute):
    create_question(institute, text="Shared")
    assert list_texts(institute.create_member(role="teacher")) == ["Shared"]


def test_bank_is_hidden_from_another_institute(institute, other_institute):
    create_question(institute)
    assert list_texts(other_institute.manager) == []


def test_list_filters_by_subject(institute, teacher):
    subject_id = institute.create_subject("Maths")
    create_question(institute)
    create_question(institute, text="Integrate x", subjectId=subject_id)
    assert list_texts(teacher, subjectId=subject_id) == ["Integrate x"]


@pytest.mark.parametrize("filters", [{"topic": "Waves"}, {"search": "SOUND"}])
def test_list_filters_by_topic_or_text(institute, teacher, filters):
    create_question(institute)
    create_question(institute, text="Speed of sound", topic="Waves")
    assert list_texts(teacher, **filters) == ["Speed of sound"]


def test_search_follows_an_edit(institute, teacher):
    question = create_question(institute, text="Speed of sound")
    teacher.patch(f"/questions/{question['id']}", text="Speed of light")
    assert list_texts(teacher, search="sound") == []
    assert list_texts(teacher, search="light") == ["Speed of light"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_matches_like_metacharacters_literally(institute, teacher, search):
    create_question(institute, text="Speed of sound")
    create_question(institute, text=r"5% of \(v_0\)")
    assert list_texts(teacher, search=search) == [r"5% of \(v_0\)"]


def test_topics_are_listed_with_counts(institute, teacher):
    for topic in ["Waves", "Optics", "Waves"]:
        create_question(institute, topic=topic)
    assert read_json(teacher.get("/questions/topics"))["items"] == [
        {"name": "Optics", "questionCount": 1},
        {"name": "Waves", "questionCount": 2},
    ]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"correct": []}, "no_correct_answer"),
        ({"correct": ["Z"]}, "unknown_option"),
        ({"correct": ["A", "B"]}, "too_many_correct"),
        ({"text": " "}, "empty_question"),
        ({"options": build_options("Red")}, "too_few_options"),
        ({"options": build_options("Red", "")}, "empty_option"),
        ({"options": build_options("Red") * 2}, "duplicate_option"),
        ({"type": "numeric", "correct": ["1,000"]}, "invalid_number"),
        ({"type": "numeric", "correct": ["0.005"]}, "tolerance_required"),
        ({"imageUrl": "https://example.com/figure.png"}, "validation_failed"),
        ({"marks": 0}, "validation_failed"),
    ],
)
def test_invalid_question_is_refused(institute, teacher, fields, expected_code):
    response = teacher.post("/questions", **build_question(institute, **fields))
    assert read_error(response) == (422, expected_code)


def test_image_of_another_institute_is_refused(institute, teacher, other_institute):
    body = build_question(institute, imageUrl=upload_image(other_institute.manager))
    assert read_error(teacher.post("/questions", **body)) == (422, "unknown_image")


def test_update_changes_only_the_fields_sent(institute, teacher):
    question = create_question(institute)
    updated = read_json(teacher.patch(f"/questions/{question['id']}", correct=["B"]))
    assert updated == question | {"correct": ["B"]}


def test_update_validates_the_merged_question(institute, teacher):
    question = create_question(institute, correct=["D"])
    response = teacher.patch(f"/questions/{question['id']}", options=build_options("Yes", "No"))
    assert read_error(response) == (422, "unknown_option")


def test_delete_removes_the_question(institute, teacher):
    teacher.delete(f"/questions/{create_question(institute)['id']}")
    assert list_texts(teacher) == []


def test_teacher_can_override_a_detected_order_flag(institute):
    options = build_options("Red", "Blue", "Both A and B")
    question = create_question(institute, options=options, keepsOptionOrder=False)
    assert question["keepsOptionOrder"] is False
