"""Edits drafts. The import's row lock serializes each edit with the others and accept_drafts."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from chalkline.core.access import Actor
from chalkline.core.database import db, load_record
from chalkline.core.errors import InvalidInputError
from chalkline.images.service import authorize_image_urls
from chalkline.institutes.models import Subject
from chalkline.question_imports import drafts as draft_rules
from chalkline.question_imports import storage
from chalkline.question_imports.parsing.answers import group_indexes, parse_answer, parse_key
from chalkline.question_imports.parsing.results import DraftWarning
from chalkline.question_imports.schemas import (
    AnswerKeyResult,
    ChangedDrafts,
    QuestionDraft,
    QuestionDraftUpdate,
)
from chalkline.question_imports.service import load_import


def update_drafts(actor: Actor, import_id: UUID, body: QuestionDraftUpdate) -> ChangedDrafts:
    question_import = load_import(actor, import_id, for_update=True)
    changes = body.get_changes(exclude=("draft_ids",))
    if "subject_id" in changes:
        load_record(Subject, actor, body.subject_id)
    image_urls = [body.image_url, *(option.image_url for option in body.options or [])]
    authorize_image_urls(actor, image_urls, field="imageUrl")

    drafts = [
        item
        for item in storage.load_drafts(question_import, body.draft_ids)
        if not item.question_id
    ]
    for draft in drafts:
        draft_rules.change_draft(draft, changes)
        # An edit of the wording must be valid, although its answer may still come from a key.
        error = draft_rules.find_error(draft) if "text" in changes else None
        if error and DraftWarning.INVALID in draft.warnings:
            raise error
    storage.save_drafts(import_id, drafts)
    db.session.commit()
    return ChangedDrafts(drafts=drafts)


def group_drafts_by_number(
    drafts: Sequence[QuestionDraft], max_key_number: int
) -> dict[int, list[QuestionDraft]]:
    """A key may number straight through a paper whose sections restart their numbering."""
    numbers = [draft.number for draft in drafts]
    if max(numbers, default=0) < max_key_number <= len(drafts):
        numbers = list(range(1, len(drafts) + 1))
    return {
        number: [drafts[index] for index in indexes]
        for number, indexes in group_indexes(numbers).items()
    }


def apply_answer_key(actor: Actor, import_id: UUID, text: str) -> AnswerKeyResult:
    question_import = load_import(actor, import_id, for_update=True)
    entries, unused_entries = parse_key(" ".join(text.split()))
    if not entries:
        raise InvalidInputError("invalid_answer_key", "text has no entry such as 1-B", field="text")
    entry_counts = Counter(entry.number for entry in entries)
    all_drafts = list(storage.load_drafts(question_import))
    drafts_by_number = group_drafts_by_number(all_drafts, max(entry_counts))
    # A key for one of several sections does not say which, so it goes to the first unanswered one.
    ambiguous_numbers = {
        number for number, drafts in drafts_by_number.items() if len(drafts) != entry_counts[number]
    }
    for number in ambiguous_numbers:
        drafts_by_number[number].sort(key=lambda draft: bool(draft.correct))

    changed = []
    for number, value, _ in entries:
        draft = drafts_by_number[number].pop(0) if drafts_by_number.get(number) else None
        answer = parse_answer(value, len(draft.options)) if draft else None
        if draft is None or answer is None or draft.question_id:
            unused_entries.append(f"{number}-{value}")
            continue
        draft_rules.set_answer(draft, answer)
        draft_rules.remove_warnings(draft, [DraftWarning.ANSWER_UNCERTAIN])
        if number in ambiguous_numbers:
            draft.parser_warnings.append(DraftWarning.ANSWER_UNCERTAIN)
            draft.is_selected = False
        draft_rules.refresh_draft(draft)
        changed.append(draft)
    storage.save_drafts(import_id, changed)
    db.session.commit()
    return AnswerKeyResult(drafts=changed, unused_entries=unused_entries)
