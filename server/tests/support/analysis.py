from tests.support.client import read_json
from tests.support.exams import complete_attempt, create_question, publish_exam


def publish_questions(institute, question_count, **fields):
    """Publish an exam of +4/−1 questions with the key A."""
    return publish_exam(
        institute, [create_question(institute) for _ in range(question_count)], **fields
    )


def complete_attempts(institute, exam, *answer_sheets):
    """Submit each sheet as a new student. "AB-" answers A and B, and leaves the third blank."""
    return [
        complete_attempt(
            institute.create_student(),
            exam,
            *([] if letter == "-" else [letter] for letter in sheet),
        )
        for sheet in answer_sheets
    ]


def get_analysis(member, exam, **query):
    return read_json(member.get(f"/exams/{exam['id']}/analysis", **query))


def post_regrade(member, exam, action, *, route="regrades", **fields):
    body = {"questionId": exam["questionIds"][0], "action": action} | fields
    return member.post(f"/exams/{exam['id']}/{route}", **body)


def regrade_question(member, exam, action, **fields):
    return read_json(post_regrade(member, exam, action, **fields))


def list_result_values(attempts, field):
    return [attempt.get_result()[field] for attempt in attempts]
