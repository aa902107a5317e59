"""The rules of one draft: what it becomes in the bank, and what still needs review."""

from collections.abc import Collection, Mapping
from decimal import Decimal
from typing import Any

from pydantic import ValidationError

from chalkline.core.errors import InvalidInputError
from chalkline.question_imports.parsing.results import Answer, DraftWarning, ParsedQuestion
from chalkline.question_imports.schemas import QuestionDraft
from chalkline.questions.fingerprint import calculate_fingerprint
from chalkline.questions.models import QuestionType
from chalkline.questions.option_flags import requires_option_order
from chalkline.questions.schemas import Option, QuestionCreate
from chalkline.questions.validation import (
    build_question_content,
    serialize_option,
    validate_question,
)

# A warning is resolved once the teacher has set the field that it is about.
RESOLVED_WARNINGS_BY_FIELD = {
    "correct": DraftWarning.ANSWER_UNCERTAIN,
    "options": DraftWarning.OPTIONS_UNCERTAIN,
    "image_url": DraftWarning.IMAGE_MISSING,
    "subject_id": DraftWarning.UNKNOWN_SUBJECT,
    "marks": DraftWarning.MARKS_UNREADABLE,
}


def get_fingerprint(question: QuestionDraft | ParsedQuestion) -> str | None:
    return calculate_fingerprint(question.text, (option.text for option in question.options))


def convert_to_question(draft: QuestionDraft) -> QuestionCreate:
    fields = vars(draft) | {"options": [vars(option) for option in draft.options]}
    if draft.is_printed:
        first_label = "1" if draft.has_digit_labels else "A"
        options = [
            {"id": option.id, "text": f"Option {chr(ord(first_label) + index)}"}
            for index, option in enumerate(draft.options)
        ]
        fields |= {"text": "", "options": options, "keeps_option_order": True}
    try:
        return QuestionCreate.model_validate(fields)
    except ValidationError as error:
        details = error.errors()[0]
        raise InvalidInputError(details["type"], f"{details['loc']}: {details['msg']}") from error


def build_content(draft: QuestionDraft) -> dict[str, Any]:
    """Return the columns of the bank question of a draft in which refresh_draft found no error."""
    return build_question_content(convert_to_question(draft) if draft.is_printed else draft)


def find_error(draft: QuestionDraft) -> InvalidInputError | None:
    try:
        validate_question(convert_to_question(draft))
    except InvalidInputError as error:
        return error
    return None


def refresh_draft(draft: QuestionDraft) -> None:
    """Derive `image_url`, `error_code` and `warnings` from the draft's other fields."""
    draft.image_url = draft.printed_image_url if draft.is_printed else draft.figure_url
    error = find_error(draft)
    draft.error_code = error.code if error else None

    irrelevant = DraftWarning.TEXT_UNCERTAIN if draft.is_printed else DraftWarning.ANSWER_VISIBLE
    warnings = set(draft.parser_warnings) - {irrelevant}
    if error:
        has_no_answer = error.code == "no_correct_answer"
        warnings.add(DraftWarning.NO_ANSWER if has_no_answer else DraftWarning.INVALID)
    # Resolving the last warning selects the draft. An error deselects it.
    became_ready = bool(draft.warnings) and not warnings
    draft.is_selected = not error and (draft.is_selected or became_ready)
    draft.warnings = (
        [warning for warning in DraftWarning if warning in warnings] if warnings else []
    )


def remove_warnings(draft: QuestionDraft, warnings: Collection[DraftWarning | None]) -> None:
    draft.parser_warnings = [item for item in draft.parser_warnings if item not in warnings]


def set_answer(draft: QuestionDraft, answer: Answer) -> None:
    if answer.number is not None:
        draft.correct = [answer.number]
        draft.tolerance = Decimal(answer.tolerance) if answer.tolerance else draft.tolerance
        return
    draft.correct = [draft.options[index].id for index in answer.option_indexes]
    if len(draft.correct) > 1:
        draft.type = QuestionType.MULTI


def change_draft(draft: QuestionDraft, changes: Mapping[str, Any]) -> None:
    for name, value in changes.items():
        if name == "options":
            value = [Option.model_validate(serialize_option(option)) for option in value]
        setattr(draft, name, value)
    draft.is_printed = draft.is_printed and draft.printed_image_url is not None
    if draft.type is QuestionType.NUMERIC:
        draft.options = []
    if "image_url" in changes and not draft.is_printed:
        draft.figure_url = draft.image_url
    if (
        changes.keys() & {"options", "keeps_option_order"}
        and changes.get("keeps_option_order") is None
    ):
        draft.keeps_option_order = requires_option_order(
            [option.text for option in draft.options], has_image=bool(draft.figure_url)
        )
    remove_warnings(draft, [RESOLVED_WARNINGS_BY_FIELD.get(name) for name in changes])
    if "text" in changes and not draft.is_printed:
        remove_warnings(draft, [DraftWarning.TEXT_UNCERTAIN])
    refresh_draft(draft)
