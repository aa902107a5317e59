"""Fills an empty database with one demo institute."""

from dev.demo.content import seed_content
from dev.demo.exams import seed_exams
from dev.demo.people import seed_people
from dev.demo.questions import seed_questions


def seed_demo_data() -> None:
    demo = seed_people()
    seed_exams(demo, seed_questions(demo))
    seed_content(demo)
