"""The rules that make a question answerable."""

from collections.abc import Sequence
from typing import Any

from chalkline.core.errors import InvalidInputError
from chalkline.questions.models import CONTENT_FIELD_NAMES, QuestionType
from chalkline.questions.numbers import DEFAULT_TOLERANCE, parse_number
from chalkline.questions.option_flags import is_summary_option, requires_option_order
from chalkline.questions.schemas import Option, OptionInput, QuestionContentResponse, QuestionCreate

QuestionFields = QuestionCreate | QuestionContentResponse


def validate_numeric_key(question: QuestionFields) -> None:
    for value in question.correct:
        key = parse_number(value, field="correct")
        if question.tolerance is None and 0 < abs(key) <= DEFAULT_TOLERANCE:
            raise InvalidInputError(
                "tolerance_required",
                f"The default tolerance would accept 0: key={key}, default={DEFAULT_TOLERANCE}",
                field="tolerance",
            )


def validate_options(question: QuestionFields) -> None:
    options: Sequence[OptionInput | Option] = question.options
    option_ids = {option.id for option in options}
    if len(option_ids) != len(options):
        raise InvalidInputError("duplicate_option", "Option ids must be unique", field="options")
    if len(option_ids) < 2:
        raise InvalidInputError(
            "too_few_options", f"options needs 2 items: count={len(option_ids)}", field="options"
        )
    for index, option in enumerate(options):
        if not (option.text or option.image_url or question.image_url):
            raise InvalidInputError(
                "empty_option",
                f"An option needs text or an image: index={index}",
                field=f"options.{index}.text",
            )
    if unknown_ids := set(question.correct) - option_ids:
        raise InvalidInputError(
            "unknown_option", f"correct holds unknown ids: {sorted(unknown_ids)}", field="correct"
        )
    if question.type is QuestionType.SINGLE and len(set(question.correct)) > 1:
        raise InvalidInputError(
            "too_many_correct", "correct must hold one id when type=single", field="correct"
        )


def serialize_option(option: OptionInput | Option) -> dict[str, Any]:
    keeps_position = option.keeps_position
    if keeps_position is None:
        keeps_position = is_summary_option(option.text)
    return {
        "id": option.id,
        "text": option.text,
        "imageUrl": option.image_url,
        "keepsPosition": keeps_position,
    }


def validate_question(question: QuestionFields) -> None:
    if not (question.text or question.image_url):
        raise InvalidInputError("empty_question", "text or imageUrl is required", field="text")
    if not question.correct:
        raise InvalidInputError("no_correct_answer", "correct must not be empty", field="correct")
    if question.type is QuestionType.NUMERIC:
        validate_numeric_key(question)
    else:
        validate_options(question)


def build_question_content(question: QuestionFields) -> dict[str, Any]:
    """Validate `question` and return the values of its QuestionContent columns."""
    validate_question(question)
    content = {name: getattr(question, name) for name in CONTENT_FIELD_NAMES}
    content["correct"] = list(dict.fromkeys(question.correct))
    if question.type is QuestionType.NUMERIC:
        return content | {"options": [], "keeps_option_order": False}

    if question.keeps_option_order is None:
        content["keeps_option_order"] = requires_option_order(
            [option.text for option in question.options], has_image=bool(question.image_url)
        )
    return content | {"options": list(map(serialize_option, question.options)), "tolerance": None}
