"""Demo doubts on the latest released exam and on a lecture, some of them answered."""

from datetime import timedelta
from io import BytesIO
from typing import Any
from uuid import UUID

import time_machine
from sqlalchemy import select

from chalkline.attempts.models import Answer, Attempt
from chalkline.content.loaders import select_visible_content
from chalkline.content.models import Content, ContentKind
from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.doubts.answers import answer_group
from chalkline.doubts.recordings import upload_recording
from chalkline.doubts.schemas import DoubtAnswerCreate, DoubtCreate
from chalkline.doubts.service import create_doubt
from chalkline.exams.models import Exam
from chalkline.questions.models import Question
from dev.demo.exams import MISKEYED_QUESTION_PREFIX
from dev.demo.media import draw_slide, encode_video
from dev.demo.people import DemoInstitute

KEY_DISPUTES = (
    "s = ½at² gives 25 m, and so does the solution. Why is the key 50 m?",
    "I think the key leaves out the ½.",
    "The average speed is 5 m/s for 5 s, so it should be 25 m.",
    "I lost a mark for 25 m. Please check this one.",
    "Is 50 m right? The v–t graph is a triangle, not a rectangle.",
)
METHOD_DOUBTS = (
    "Is there a quicker way to do this? It took me three minutes.",
    "I don’t follow the second step of the solution.",
    "How do I know which formula to start from?",
)
LECTURE_DOUBTS = (
    "Why can we take torques about any point that we like?",
    "Does the pivot have to be on the body?",
)


def create_doubts(students: list[Actor], texts: tuple[str, ...], **fields: Any) -> None:
    for index, (student, text) in enumerate(zip(students, texts, strict=False)):
        with time_machine.travel(timedelta(hours=-3 - 2 * index)):
            create_doubt(student, DoubtCreate(text=text, **fields))


def list_students_with_bank_key(exam: Exam, question: Question) -> list[UUID]:
    statement = (
        select(Attempt.member_id)
        .join(Answer)
        .where(Attempt.exam_id == exam.id, Answer.question_id == question.id)
        .where(Answer.values == question.correct)
    )
    return list(db.session.scalars(statement))


def seed_question_doubts(demo: DemoInstitute, classmates: list[Actor]) -> None:
    released_exams = select(Exam).where(Exam.released_at.is_not(None))
    exam = db.session.scalars(released_exams.order_by(Exam.opens_at.desc()).limit(1)).one()
    miskeyed = db.session.scalars(
        select(Question).where(Question.text.startswith(MISKEYED_QUESTION_PREFIX))
    ).one()
    answered_id, open_id, *_ = [item for item in exam.question_ids[::9] if item != miskeyed.id]

    create_doubts([demo.student, classmates[0]], METHOD_DOUBTS, question_id=answered_id)
    text = "Write down what is given and what is asked first. Only one relation links the two."
    answer_group(demo.teacher, DoubtAnswerCreate(question_id=answered_id, text=text))
    create_doubts(classmates[5:], METHOD_DOUBTS, question_id=open_id)

    disputing_ids = list_students_with_bank_key(exam, miskeyed)
    students = [demo.student, *(item for item in classmates if item.member_id in disputing_ids)]
    create_doubts(students, KEY_DISPUTES, question_id=miskeyed.id, disputes_key=True)


def seed_content_doubts(demo: DemoInstitute, classmates: list[Actor]) -> None:
    content = db.session.scalars(
        select_visible_content(demo.student).where(Content.title == "Torque and equilibrium")
    ).one()
    create_doubts([demo.student, classmates[1]], LECTURE_DOUBTS, content_id=content.id)
    slide = draw_slide("Physics", ["Any pivot works", "when the net force is zero"], "#1A2151")
    video = BytesIO(encode_video([slide], seconds_per_slide=20))
    answer = DoubtAnswerCreate(
        content_id=content.id,
        text="When the net force is zero, the net torque is the same about every point. "
        "Pick the one that removes an unknown force.",
        media_url=upload_recording(demo.teacher, ContentKind.VIDEO, video).url,
    )
    answer_group(demo.teacher, answer)
    follow_up = DoubtCreate(content_id=content.id, text="Is that still true if the rod is falling?")
    create_doubt(classmates[2], follow_up)


def seed_doubts(demo: DemoInstitute) -> None:
    students = demo.students_by_batch_id[demo.batches[0].id]
    classmates = [student for student in students if student != demo.student]
    seed_content_doubts(demo, classmates)
    seed_question_doubts(demo, classmates)
