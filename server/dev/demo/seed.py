"""Fills an empty database with one demo institute."""

from dev.demo.content import seed_content
from dev.demo.doubts import seed_doubts
from dev.demo.exams import seed_exams
from dev.demo.fees import seed_fees
from dev.demo.live_classes import seed_live_classes
from dev.demo.notifications import seed_delivery_history
from dev.demo.people import seed_people
from dev.demo.proctoring import seed_running_exam
from dev.demo.question_imports import seed_question_import
from dev.demo.questions import seed_questions


def seed_demo_data() -> None:
    demo = seed_people()
    seed_exams(demo, seed_questions(demo))
    seed_running_exam(demo)
    seed_delivery_history()
    seed_fees(demo)
    seed_content(demo)
    seed_doubts(demo)
    seed_question_import(demo)
    seed_live_classes(demo)
