"""Demo exams: past ones with results, and open, upcoming and draft ones."""

from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

import time_machine
from sqlalchemy import insert, update

from chalkline.attempts.grading import grade_attempts
from chalkline.attempts.models import Answer
from chalkline.attempts.starting import build_attempt
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.exams.models import Exam, ExamKind, ExamQuestion
from chalkline.exams.schemas import ExamCreate
from chalkline.exams.service import create_exam, publish_exam
from chalkline.questions.models import Question, QuestionType
from chalkline.results.release import release_exam_if_due
from dev.demo.people import DemoInstitute, get_local_time

# The probability that the demo student answers correctly, in each past exam.
DEMO_STUDENT_ABILITIES = (0.5, 0.6, 0.55, 0.68, 0.66, 0.88)

# The latest past exam has a wrong key for this question, which students then dispute.
MISKEYED_QUESTION_PREFIX = "A car starts from rest"

generator = Random(7)


def create_demo_exam(
    demo: DemoInstitute, title: str, questions: list[Question], opens_at: datetime, **fields: Any
) -> Exam:
    defaults = {
        "title": title,
        "batch_ids": [batch.id for batch in demo.batches[:2]],
        "question_ids": [question.id for question in questions],
        "opens_at": opens_at,
        "closes_at": opens_at + timedelta(hours=3),
        "duration_min": 60,
        "shuffle_questions": True,
        "shuffle_options": True,
    }
    return create_exam(demo.teacher, ExamCreate.model_validate(defaults | fields))


def choose_values(question: Question, ability: float) -> list[str]:
    if generator.random() < ability:
        return question.correct
    if generator.random() < 0.3:
        return []
    if question.type is QuestionType.NUMERIC:
        return [str(generator.randint(1, 99))]
    return [generator.choice(question.options)["id"]]


def simulate_attempts(
    demo: DemoInstitute, exam: Exam, questions: list[Question], demo_student_ability: float
) -> None:
    attempts = [
        build_attempt(exam, student.member_id, batch_id, number=1)
        for batch_id in exam.batch_ids
        for student in demo.students_by_batch_id[batch_id]
    ]
    exam.has_attempts = True
    db.session.add_all(attempts)
    db.session.flush()
    answers = []
    for index, attempt in enumerate(attempts):
        is_demo_student = attempt.member_id == demo.student.member_id
        ability = demo_student_ability if is_demo_student else Random(index).uniform(0.3, 0.9)
        answers += [
            {
                "attempt_id": attempt.id,
                "question_id": question.id,
                "values": choose_values(question, ability),
                "sequence": sequence,
                "time_spent_ms": generator.randint(30_000, 170_000),
                "marked_for_review": False,
            }
            for sequence, question in enumerate(questions, start=1)
        ]
    db.session.execute(insert(Answer), answers)
    with time_machine.travel(timedelta(minutes=55)):
        grade_attempts(exam, attempts, is_abandoned=False)
    db.session.commit()


def sample_mock_questions(bank: dict[str, list[Question]]) -> list[Question]:
    return [question for subject in bank.values() for question in generator.sample(subject, 10)]


def store_wrong_key(exam: Exam, question: Question) -> None:
    db.session.execute(
        update(ExamQuestion)
        .filter_by(exam_id=exam.id, question_id=question.id)
        .values(correct=[question.options[-1]["id"]])
    )
    exam.paper_version = uuid4()


def seed_past_exams(demo: DemoInstitute, bank: dict[str, list[Question]]) -> None:
    [miskeyed] = [
        item for item in bank["Physics"] if item.text.startswith(MISKEYED_QUESTION_PREFIX)
    ]
    for index, ability in enumerate(DEMO_STUDENT_ABILITIES):
        opens_at = get_local_time(7 * index - 41, 10)
        questions = sample_mock_questions(bank)
        is_latest = index == len(DEMO_STUDENT_ABILITIES) - 1
        if is_latest and miskeyed not in questions:
            subject_ids = [question.subject_id for question in questions]
            questions[subject_ids.index(miskeyed.subject_id)] = miskeyed
        with time_machine.travel(opens_at.timestamp() + 60) as clock:
            exam = create_demo_exam(demo, f"JEE Main Mock {index + 1}", questions, opens_at)
            publish_exam(demo.teacher, exam.id)
            if is_latest:
                store_wrong_key(exam, miskeyed)
            simulate_attempts(demo, exam, questions, ability)
            clock.move_to(exam.closes_at.timestamp() + 1)
            release_exam_if_due(exam)


def seed_exams(demo: DemoInstitute, bank: dict[str, list[Question]]) -> None:
    seed_past_exams(demo, bank)
    this_morning = get_local_time(0, 9)
    opened_at = this_morning if this_morning < get_current_time() else get_local_time(-1, 9)
    practice = {"kind": ExamKind.PRACTICE, "duration_min": 30, "max_attempts": 3}
    exams = [
        create_demo_exam(
            demo,
            "JEE Main Mock 7",
            [question for subject in bank.values() for question in subject[:10]],
            opened_at,
            closes_at=get_local_time(6, 13),
            proctored=True,
        ),
        create_demo_exam(
            demo,
            "Chemistry drill",
            bank["Chemistry"],
            opened_at,
            closes_at=get_local_time(20, 21),
            **practice,
        ),
        create_demo_exam(
            demo,
            "Calculus warm-up",
            bank["Maths"][:5],
            opened_at,
            closes_at=get_local_time(90, 21),
            **practice,
        ),
        create_demo_exam(demo, "Physics unit test", bank["Physics"], get_local_time(4, 16)),
        create_demo_exam(
            demo,
            "JEE Main Mock 8",
            sample_mock_questions(bank),
            get_local_time(8, 10),
            proctored=True,
        ),
        create_demo_exam(
            demo,
            "JEE Main Mock 9",
            sample_mock_questions(bank),
            get_local_time(15, 10),
            proctored=True,
        ),
    ]
    for exam in exams:
        publish_exam(demo.teacher, exam.id)
    create_demo_exam(demo, "Maths revision test", bank["Maths"], get_local_time(19, 10))
