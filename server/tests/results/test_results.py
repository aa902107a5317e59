from tests.support.client import read_error
from tests.support.exams import AttemptClient, complete_attempt, create_question, publish_exam


def publish_hundred_mark_exam(institute, **fields):
    questions = [create_question(institute, marks=10) for _ in range(10)]
    return publish_exam(institute, questions, **fields)


def complete_with_score(student, exam, score):
    return complete_attempt(student, exam, *[["A"]] * (score // 10))


def test_equal_scores_share_a_rank(institute):
    exam = publish_hundred_mark_exam(institute)
    attempts = [
        complete_with_score(institute.create_student(), exam, score) for score in (90, 80, 80, 70)
    ]
    assert [attempt.get_result()["rank"] for attempt in attempts] == [1, 2, 2, 4]


def test_batch_mean_excludes_unfinished_and_absent_students(institute):
    exam = publish_hundred_mark_exam(institute)
    institute.create_student()
    AttemptClient(institute.create_student(), exam)
    complete_with_score(institute.create_student(), exam, 80)
    attempt = complete_with_score(institute.create_student(), exam, 60)
    assert attempt.get_result()["batchMean"] == 70


def test_rank_uses_the_first_attempt(institute, student):
    exam = publish_hundred_mark_exam(institute, maxAttempts=2)
    complete_with_score(institute.create_student(), exam, 50)
    complete_with_score(student, exam, 10)
    assert complete_with_score(student, exam, 100).get_result()["rank"] == 2


def test_rank_uses_the_batch_stored_on_the_attempt(institute, manager, student):
    other_batch_id = institute.create_batch("Batch B")
    exam = publish_hundred_mark_exam(institute, batchIds=[institute.batch_id, other_batch_id])
    complete_with_score(institute.create_student(batchIds=[other_batch_id]), exam, 90)
    attempt = complete_with_score(student, exam, 10)
    manager.patch(f"/members/{student.id}", batchIds=[other_batch_id])
    assert attempt.get_result()["rank"] == 1


def test_accuracy_is_fully_correct_over_answered(institute, student):
    fields = {"type": "multi", "correct": ["A", "B"], "partial": True}
    exam = publish_exam(institute, [create_question(institute, **fields) for _ in range(3)])
    assert complete_attempt(student, exam, ["A", "B"], ["A"], []).get_result()["accuracy"] == 0.5


def test_accuracy_is_null_when_nothing_is_answered(student, exam):
    assert complete_attempt(student, exam).get_result()["accuracy"] is None


def test_scores_are_summed_by_subject(institute, student):
    maths_question = create_question(institute, subjectId=institute.create_subject("Maths"))
    exam = publish_exam(
        institute, [create_question(institute), maths_question, create_question(institute)]
    )
    subjects = complete_attempt(student, exam, ["A"], ["B"], ["B"]).get_result()["subjects"]
    assert [(item["name"], item["score"], item["maxScore"]) for item in subjects] == [
        ("Physics", 3, 8),
        ("Maths", -1, 4),
    ]


def test_unfinished_attempt_has_no_result(student, attempt):
    assert read_error(student.get(f"{attempt.path}/result")) == (409, "attempt_not_graded")


def test_result_is_hidden_from_another_student(institute, attempt):
    attempt.submit_answers()
    assert institute.create_student().get(f"{attempt.path}/result").status_code == 404
