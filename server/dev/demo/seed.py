"""Fills an empty database with one demo institute."""

from dev.demo.exams import seed_exams
from dev.demo.people import seed_people
from dev.demo.proctoring import seed_running_exam
from dev.demo.question_imports import seed_question_import
from dev.demo.questions import seed_questions


def seed_demo_data() -> None:
    demo = seed_people()
    seed_exams(demo, seed_questions(demo))
    seed_running_exam(demo)
    seed_question_import(demo)
