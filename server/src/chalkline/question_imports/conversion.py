"""Converts parsed questions into drafts of an institute: subjects, images and duplicates."""

import re
from collections.abc import Callable, Iterator, Sequence
from decimal import Decimal
from functools import lru_cache
from secrets import token_hex
from uuid import UUID

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from chalkline.core.database import db
from chalkline.institutes.models import Subject
from chalkline.question_imports.drafts import get_fingerprint, refresh_draft, set_answer
from chalkline.question_imports.models import QuestionImport
from chalkline.question_imports.parsing.results import DraftWarning, ImageFile, ParsedQuestion
from chalkline.question_imports.schemas import QuestionDraft
from chalkline.questions.models import Question, QuestionType
from chalkline.questions.option_flags import is_summary_option, requires_option_order

DEFAULT_MARKS = "4"
MARKS_PATTERN = re.compile(r"[-−+]?([0-9]{0,3}[.,]?[0-9]{1,15})(\s*marks?)?", re.IGNORECASE)
HEADING_PREFIX_PATTERN = re.compile(
    r"^((part|section)\W*(\d+|[ivx]+|[a-z])\b|subject)\W*", re.IGNORECASE
)

ImageStore = Callable[[ImageFile | None], str | None]


@lru_cache
def normalize_subject_name(name: str) -> str:
    return re.sub(r"^math(ematic)?s$", "math", re.sub(r"[\s.:_-]", "", name.casefold()))


def match_subjects(
    question_import: QuestionImport, questions: Sequence[ParsedQuestion]
) -> Iterator[UUID | None]:
    """Yield each question's subject, or None if it names one that the institute lacks."""
    subjects = select(Subject).where(Subject.institute_id == question_import.institute_id)
    ids_by_name = {
        normalize_subject_name(item.name): item.id for item in db.session.scalars(subjects)
    }
    section_subject_id = question_import.subject_id
    for question in questions:
        for heading in question.headings:
            name = normalize_subject_name(HEADING_PREFIX_PATTERN.sub("", heading))
            section_subject_id = ids_by_name.get(name, section_subject_id)
        if question.subject_name:
            yield ids_by_name.get(normalize_subject_name(question.subject_name))
        else:
            yield ids_by_name.get(normalize_subject_name(question.sheet_name), section_subject_id)


@lru_cache
def parse_marks(cell: str) -> Decimal | None:
    """The sign is dropped, because sheets write a penalty as either 1 or -1."""
    match = MARKS_PATTERN.fullmatch(cell)
    return round(Decimal(match[1].replace(",", ".")), 2) if match else None


def create_draft(
    index: int, question: ParsedQuestion, subject_id: UUID, store_image: ImageStore
) -> QuestionDraft:
    marks, negative = (
        parse_marks(question.marks or DEFAULT_MARKS),
        parse_marks(question.negative or "0"),
    )
    # Random ids keep the original order of the options, and so the key, from students.
    random_digits = token_hex(4 * len(question.options))
    draft = QuestionDraft(
        id=index,
        number=question.number,
        page_number=question.page_number,
        sheet_name=question.sheet_name,
        row_number=question.row_number,
        subject_id=subject_id,
        topic=question.topic,
        type=get_question_type(question),
        text=question.text,
        image_url=None,
        figure_url=store_image(question.figure),
        printed_image_url=store_image(question.printed_image),
        is_printed=bool(question.printed_image)
        and DraftWarning.TEXT_UNCERTAIN in question.warnings,
        has_digit_labels=bool(question.options) and "1" in question.options[0].label,
        options=[
            {
                "id": random_digits[8 * option_index :][:8],
                "text": option.text,
                "image_url": store_image(option.figure),
                "keeps_position": is_summary_option(option.text),
            }
            for option_index, option in enumerate(question.options)
        ],
        keeps_option_order=requires_option_order(
            [option.text for option in question.options], has_image=bool(question.figure)
        ),
        correct=[],
        tolerance=None,
        marks=marks or DEFAULT_MARKS,
        negative=negative or 0,
        partial=True,
        explanation=question.explanation,
        parser_warnings=question.warnings,
        warnings=[],
    )
    if not marks or negative is None:
        draft.parser_warnings.append(DraftWarning.MARKS_UNREADABLE)
    if question.answer:
        set_answer(draft, question.answer)
    return draft


def get_question_type(question: ParsedQuestion) -> QuestionType:
    if not question.options:
        return QuestionType.NUMERIC
    return QuestionType.MULTI if question.allows_multiple else QuestionType.SINGLE


def find_duplicate_indexes(institute_id: UUID, questions: Sequence[ParsedQuestion]) -> set[int]:
    """Return the index of each question that repeats a bank question or an earlier question."""
    fingerprints = list(map(get_fingerprint, questions))
    seen = set(
        db.session.scalars(
            select(Question.fingerprint).where(
                Question.institute_id == institute_id,
                Question.fingerprint == any_(literal(fingerprints, ARRAY(Text))),
            )
        )
    )
    duplicate_indexes = set()
    for index, fingerprint in enumerate(fingerprints):
        if fingerprint and fingerprint in seen:
            duplicate_indexes.add(index)
        seen.add(fingerprint)
    return duplicate_indexes


def create_drafts(
    question_import: QuestionImport, questions: Sequence[ParsedQuestion], store_image: ImageStore
) -> Iterator[QuestionDraft]:
    """The queries run now, and the drafts are built lazily, so a pipeline can consume them."""
    subject_ids = list(match_subjects(question_import, questions))
    duplicate_indexes = find_duplicate_indexes(question_import.institute_id, questions)

    def create_checked_draft(index: int) -> QuestionDraft:
        subject_id = subject_ids[index] or question_import.subject_id
        draft = create_draft(index, questions[index], subject_id, store_image)
        if subject_ids[index] is None:
            draft.parser_warnings.append(DraftWarning.UNKNOWN_SUBJECT)
        if index in duplicate_indexes:
            draft.parser_warnings.append(DraftWarning.DUPLICATE)
        refresh_draft(draft)
        draft.is_selected = not draft.warnings
        return draft

    return map(create_checked_draft, range(len(questions)))
