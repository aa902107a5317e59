"""Attempts and proctor events of the open proctored exam, for its live monitor."""

from dataclasses import replace
from datetime import timedelta

import time_machine
from PIL import Image, ImageDraw
from sqlalchemy import select

from chalkline.attempts.answers import save_answers
from chalkline.attempts.schemas import AnswerInput, AttemptCreate, AttemptResponse, SubmitRequest
from chalkline.attempts.service import submit_attempt
from chalkline.attempts.starting import start_attempt
from chalkline.auth.service import create_session
from chalkline.auth.tokens import decode_token
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.exams.models import Exam, ExamStatus
from chalkline.exams.service import build_status_condition
from chalkline.images.encoding import PRIVATE_IMAGE_FORMAT, encode_image
from chalkline.images.service import store_image
from chalkline.members.models import Member
from chalkline.proctoring.models import ProctorEventType
from chalkline.proctoring.presence import record_connection
from chalkline.proctoring.schemas import ProctorEventInput
from chalkline.proctoring.service import record_event
from chalkline.questions.models import Question
from dev.demo.exams import choose_values
from dev.demo.people import DemoInstitute

EVENT_TYPES_BY_STUDENT_INDEX = {
    0: [ProctorEventType.APP_BACKGROUND] * 3,
    1: [ProctorEventType.MULTIPLE_FACES],
    2: [ProctorEventType.OFFLINE],
}
ATTEMPT_COUNT = 17
UNSUBMITTED_ATTEMPT_COUNT = 14


def store_portrait(student: Actor, face_count: int = 1) -> str:
    picture = Image.new("RGB", (300, 360), "#C7D2FE")
    canvas = ImageDraw.Draw(picture)
    for index in range(face_count):
        x = 300 * (index + 0.5) / face_count
        canvas.ellipse([(x - 55, 80), (x + 55, 210)], "#2D3672")
        canvas.ellipse([(x - 110, 225), (x + 110, 480)], "#2D3672")
    return store_image(
        encode_image(picture, PRIVATE_IMAGE_FORMAT),
        institute_id=student.institute_id,
        uploaded_by=student.member_id,
        is_private=True,
    ).url


def sign_in_student(student: Actor) -> Actor:
    email = str(db.session.get_one(Member, student.member_id).email)
    token = create_session(email, student.member_id).token
    return replace(student, session_id=decode_token(token).session_id)


def answer_questions(student: Actor, attempt: AttemptResponse, question_count: int) -> None:
    answers = [
        AnswerInput(
            question_id=question.id,
            values=choose_values(db.session.get_one(Question, question.id), ability=0.7),
            sequence=1,
        )
        for question in attempt.questions[:question_count]
    ]
    save_answers(student, attempt.id, answers, get_current_time())


def seed_running_exam(demo: DemoInstitute) -> None:
    exam = db.session.scalars(
        select(Exam).where(Exam.proctored, build_status_condition(ExamStatus.OPEN))
    ).one()
    students = demo.students_by_batch_id[demo.batches[0].id][:ATTEMPT_COUNT]
    for index, student in enumerate(map(sign_in_student, students)):
        started_at = max(exam.opens_at, get_current_time() - timedelta(minutes=4 + index % 9))
        with time_machine.travel(started_at.timestamp()):
            body = AttemptCreate(exam_id=exam.id, selfie_url=store_portrait(student))
            attempt = start_attempt(student, body)
        answer_questions(student, attempt, question_count=6 + index * 7 % 19)

        event_types = EVENT_TYPES_BY_STUDENT_INDEX.get(index, [])
        for event_type in event_types:
            event = ProctorEventInput(type=event_type, at=get_current_time(), sequence=2)
            if event_type is ProctorEventType.MULTIPLE_FACES:
                event.image_url = store_portrait(student, face_count=2)
            record_event(student, attempt.id, event)
        if ProctorEventType.OFFLINE not in event_types:
            record_connection(student, socket_id="demo")
        if index >= UNSUBMITTED_ATTEMPT_COUNT:
            submit_attempt(student, attempt.id, SubmitRequest())
