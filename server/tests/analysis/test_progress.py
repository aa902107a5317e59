from datetime import timedelta

from tests.support.client import read_json
from tests.support.exams import complete_attempt, create_question, publish_exam


def get_accuracy(student):
    return read_json(student.get("/progress/accuracy"))


def complete_practice(institute, student, letters_by_topic):
    answers = [(topic, letter) for topic, letters in letters_by_topic.items() for letter in letters]
    questions = [create_question(institute, topic=topic) for topic, _ in answers]
    exam = publish_exam(institute, questions, kind="practice")
    complete_attempt(student, exam, *([] if letter == "-" else [letter] for _, letter in answers))


def test_trend_lists_first_attempts_oldest_first(institute, student, clock):
    first_exam = publish_exam(institute, maxAttempts=2)
    complete_attempt(student, first_exam, ["B"])
    complete_attempt(student, first_exam, [])
    clock.shift(timedelta(minutes=5))
    complete_attempt(student, publish_exam(institute), ["A"])
    points = read_json(student.get("/progress/scores"))["points"]
    assert [(point["score"], point["maxScore"]) for point in points] == [(-1, 4), (4, 4)]


def test_subject_accuracy_ignores_blanks(institute, student):
    complete_practice(institute, student, {"Optics": "AB-", "Waves": "AA"})
    assert [subject["accuracy"] for subject in get_accuracy(student)["subjects"]] == [0.75]


def test_weakest_topics_need_two_answers_and_a_mistake(institute, student):
    complete_practice(
        institute, student, {"Heat": "AB", "Optics": "BB", "Sound": "AA", "Waves": "B"}
    )
    topics = get_accuracy(student)["weakestTopics"]
    assert [topic["topic"] for topic in topics] == ["Optics", "Heat"]


def test_accuracy_excludes_unreleased_exams(student, exam):
    complete_attempt(student, exam, ["A"])
    assert get_accuracy(student) == {"subjects": [], "weakestTopics": []}
