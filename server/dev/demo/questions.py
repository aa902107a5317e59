"""Loads the demo question bank from question_bank/<subject>.toml."""

import tomllib
from pathlib import Path
from typing import Any

from chalkline.images.encoding import encode_image
from chalkline.images.service import store_image
from chalkline.questions.models import Question, QuestionType
from chalkline.questions.schemas import QuestionCreate
from chalkline.questions.service import create_question
from dev.demo.figures import draw_projectile_figure
from dev.demo.people import DemoInstitute

BANK_DIRECTORY = Path(__file__).parent / "question_bank"


def describe_answer(entry: dict[str, Any]) -> dict[str, Any]:
    """`key` holds the letters of the correct options, or a number when there are no options."""
    if "options" not in entry:
        return {"type": QuestionType.NUMERIC, "correct": [entry["key"]]}
    is_multi = len(entry["key"]) > 1
    return {
        "type": QuestionType.MULTI if is_multi else QuestionType.SINGLE,
        "options": [
            {"id": letter, "text": text}
            for letter, text in zip("ABCD", entry["options"], strict=True)
        ],
        "correct": list(entry["key"]),
        "partial": is_multi,
    }


def seed_questions(demo: DemoInstitute) -> dict[str, list[Question]]:
    figure = store_image(
        encode_image(draw_projectile_figure()),
        institute_id=demo.teacher.institute_id,
        uploaded_by=demo.teacher.member_id,
    )
    questions_by_subject: dict[str, list[Question]] = {}
    for subject_name, subject_id in demo.subject_ids.items():
        bank = tomllib.loads((BANK_DIRECTORY / f"{subject_name.lower()}.toml").read_text("utf-8"))
        questions_by_subject[subject_name] = [
            create_question(
                demo.teacher,
                QuestionCreate(
                    **entry | describe_answer(entry),
                    subject_id=subject_id,
                    image_url=figure.url if entry.get("has_figure") else None,
                    marks=4,
                    negative=1,
                ),
            )
            for entry in bank["question"]
        ]
    return questions_by_subject
