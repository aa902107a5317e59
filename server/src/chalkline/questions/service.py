import re
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, text

from chalkline.core.access import Actor
from chalkline.core.database import apply_changes, db, load_record
from chalkline.core.errors import InvalidInputError
from chalkline.core.pagination import MIN_INDEX_SCAN_ROW_COUNT, Page, count_rows, fetch_page
from chalkline.images.service import authorize_image_urls
from chalkline.institutes.models import Subject
from chalkline.questions.fingerprint import calculate_fingerprint
from chalkline.questions.models import Question, QuestionSearchEntry
from chalkline.questions.option_flags import is_summary_option, requires_option_order
from chalkline.questions.schemas import (
    MAX_SELECTION_SIZE,
    OptionFlags,
    OptionFlagsRequest,
    QuestionCreate,
    QuestionFilter,
    QuestionIds,
    QuestionQuery,
    QuestionResponse,
    QuestionUpdate,
    TopicQuery,
    TopicResponse,
)
from chalkline.questions.signals import question_deleted
from chalkline.questions.validation import build_question_content

LIKE_METACHARACTER_PATTERN = re.compile(r"[\\%_]")


def build_conditions(actor: Actor, filters: QuestionFilter) -> list[ColumnElement[bool]]:
    entry = QuestionSearchEntry
    conditions = [entry.institute_id == actor.institute_id]
    if filters.subject_id:
        conditions.append(entry.subject_id == filters.subject_id)
    if filters.topic:
        conditions.append(entry.topic == filters.topic)
    if filters.type:
        conditions.append(entry.type == filters.type)
    if filters.search:
        escaped_search = LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", filters.search)
        # str.lower() differs from PostgreSQL's lower() on some letters, such as a final Σ.
        conditions.append(entry.text.contains(func.lower(escaped_search)))
    return conditions


def count_questions(actor: Actor, filters: QuestionFilter) -> int:
    if filters.search:
        # The planner underestimates LIKE on long texts, and would scan a large bank on one core.
        db.session.execute(text("SET LOCAL parallel_setup_cost = 300"))
    return count_rows(select(QuestionSearchEntry).where(*build_conditions(actor, filters)))


def select_questions(actor: Actor, filters: QuestionFilter) -> Select[Question]:
    return select(Question).join(QuestionSearchEntry).where(*build_conditions(actor, filters))


def list_questions(actor: Actor, query: QuestionQuery) -> Page[QuestionResponse]:
    statement = select_questions(actor, query)
    total_count = count_questions(actor, query)
    if total_count >= MIN_INDEX_SCAN_ROW_COUNT:
        # This condition lets PostgreSQL read the page in the order of ix_questions_recency.
        statement = statement.where(Question.institute_id == actor.institute_id)
    return fetch_page(
        statement,
        query,
        order_by=[Question.created_at, Question.id],
        descending=True,
        serialize=QuestionResponse.model_validate,
        total_count=total_count,
    )


def list_question_ids(actor: Actor, filters: QuestionFilter) -> QuestionIds:
    if (match_count := count_questions(actor, filters)) > MAX_SELECTION_SIZE:
        raise InvalidInputError(
            "too_many_questions",
            f"Too many questions match: match_count={match_count}, max_count={MAX_SELECTION_SIZE}",
        )
    statement = (
        select_questions(actor, filters)
        .with_only_columns(Question.id)
        .order_by(Question.created_at, Question.id)
    )
    return QuestionIds(ids=db.session.scalars(statement).all())


def list_topics(actor: Actor, query: TopicQuery) -> Page[TopicResponse]:
    statement = select(Question.topic, func.count()).where(
        Question.institute_id == actor.institute_id, Question.topic != ""
    )
    if query.subject_id:
        statement = statement.where(Question.subject_id == query.subject_id)
    return fetch_page(
        statement.group_by(Question.topic),
        query,
        order_by=[Question.topic],
        serialize=lambda name, count: TopicResponse(name=name, question_count=count),
    )


def load_question(actor: Actor, question_id: UUID) -> Question:
    return load_record(Question, actor, question_id)


def create_question(actor: Actor, body: QuestionCreate) -> Question:
    question = Question(
        institute_id=actor.institute_id, created_by=actor.member_id, source=body.source
    )
    return save_question(actor, question, body)


def update_question(actor: Actor, question_id: UUID, body: QuestionUpdate) -> Question:
    question = load_record(Question, actor, question_id, for_update=True)
    stored = QuestionCreate.model_validate(question, from_attributes=True)
    if "options" in body.model_fields_set and not stored.keeps_option_order:
        stored.keeps_option_order = None
    return save_question(actor, question, stored.model_copy(update=body.get_changes()))


def save_question(actor: Actor, question: Question, body: QuestionCreate) -> Question:
    load_record(Subject, actor, body.subject_id)
    image_urls = [body.image_url, *(option.image_url for option in body.options)]
    authorize_image_urls(actor, image_urls, field="imageUrl")
    apply_changes(question, build_question_content(body))
    if question.text or not question.printed_text:
        option_texts = (option["text"] for option in question.options)
        question.fingerprint = calculate_fingerprint(question.text, option_texts)
    db.session.add(question)
    db.session.commit()
    return question


def delete_question(actor: Actor, question_id: UUID) -> None:
    question = load_question(actor, question_id)
    question_deleted.send(question)
    db.session.delete(question)
    db.session.commit()


def detect_option_flags(body: OptionFlagsRequest) -> OptionFlags:
    return OptionFlags(
        keeps_option_order=requires_option_order(body.option_texts, has_image=body.has_image),
        keeps_position=[is_summary_option(text) for text in body.option_texts],
    )
