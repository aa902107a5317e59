"""Reads the answer that is printed with a question or at the start of its solution."""

import re
from collections.abc import Sequence

from chalkline.question_imports.parsing import answers
from chalkline.question_imports.parsing.answers import KeyEntry, group_indexes, parse_answer
from chalkline.question_imports.parsing.results import Answer, DraftWarning, ParsedQuestion
from chalkline.question_imports.pdf.geometry import Line, join_words
from chalkline.question_imports.pdf.markers import ANSWER_PATTERN, SOLUTION_PATTERN
from chalkline.question_imports.pdf.options import find_options
from chalkline.question_imports.pdf.text import is_text_trusted, join_lines, remove_prefix

LEADING_ANSWER_PATTERN = re.compile(
    rf"(?:options?\s*)?({answers.BRACKETED_LIST}|[a-h1-8]\)|[a-h][.:](?=\s)"
    rf"|(?:{answers.LETTERS}|{answers.DIGITS}|{answers.NUMBER_OR_RANGE})(?=[\s.\]]*$))",
    re.IGNORECASE,
)
NUMBER_WITH_UNIT_PATTERN = re.compile(rf"({answers.NUMBER}) ?[A-Za-zΩµμ°%][A-Za-z/ ⁻¹²³]{{0,9}}\.?")
# Text after a label that changes its meaning, as in "(a) is wrong" and "(a) or (b)".
QUALIFIER_PATTERN = re.compile(
    r"(is|are) (not|wrong|incorrect|false)|(or|OR|and|&)\s|[,/*→]|\W*[P-Tp-t]\b[,)]|\W*(?i:bonus)"
)


def split_leading_answer(text: str) -> tuple[str, str]:
    match = LEADING_ANSWER_PATTERN.match(text)
    return (match[1], text[match.end() :].strip()) if match else ("", text)


def remove_marker(lines: Sequence[Line]) -> list[Line]:
    text = lines[0].text if lines else ""
    match = ANSWER_PATTERN.match(text) or SOLUTION_PATTERN.match(text)
    return remove_prefix(lines, match.end()) if match else list(lines)


def read_statement(line: Line) -> str:
    """Accents and limits from the line below may have joined a line that holds only labels."""
    text = join_words(word for word in line.words if not word.is_stacked)
    return text if re.fullmatch(r"[A-D\s,()]+", text) else line.text


def starts_enumeration(lines: Sequence[Line]) -> bool:
    """True for a solution that discusses "(a)", then "(b)", instead of stating the answer."""
    options = find_options(lines)
    return bool(options) and options[0].label_word is lines[0].words[0]


def read_solution(lines: Sequence[Line]) -> tuple[str, str]:
    """Return the text that states the answer, and the explanation if its text can be trusted."""
    marker_index = next(
        (index for index, line in enumerate(lines) if ANSWER_PATTERN.match(line.text)), None
    )
    before, after = remove_marker(lines[: marker_index or 0]), remove_marker(lines[marker_index:])
    statement = read_statement(after[0]) if after else ""
    value, remainder = split_leading_answer(statement)
    if marker_index is not None:
        explanation = [*before, *remove_marker(after[1:])]
    elif value and not (remainder and starts_enumeration(after)):
        explanation = remove_marker(remove_prefix(after, len(statement) - len(remainder)))
    else:
        statement, explanation = "", after
    if after and after[0].words[0].is_stacked and statement[:1].isdigit():
        # The digits are part of a fraction.
        statement = ""
    return statement, join_lines(explanation).lstrip(": ") if is_text_trusted(explanation) else ""


def find_option_by_text(text: str, question: ParsedQuestion) -> Answer | None:
    def normalize_text(value: str) -> str:
        return "".join(value.split()).rstrip(".")

    indexes = [
        index
        for index, option in enumerate(question.options)
        if text and normalize_text(option.text) == normalize_text(text)
    ]
    return Answer(tuple(indexes)) if len(indexes) == 1 else None


def interpret_statement(statement: str, question: ParsedQuestion) -> tuple[Answer | None, bool]:
    """Return the answer that `statement` gives to `question`, and whether that is certain."""
    value, remainder = split_leading_answer(statement)
    is_qualified = "*" in value or bool(QUALIFIER_PATTERN.match(remainder))
    if not question.options:
        match = NUMBER_WITH_UNIT_PATTERN.fullmatch(statement)
        return parse_answer(match[1] if match else value, 0), not is_qualified

    if not value and re.match("[A-H] ", statement) and not find_option_by_text(statement, question):
        # A bare letter may be a word, so the option's text must confirm it.
        answer = parse_answer(statement[0], len(question.options))
        return answer, answer == find_option_by_text(statement[2:], question)
    by_label = parse_answer(value, len(question.options))
    by_text = find_option_by_text(remainder if value and remainder else statement, question)
    if by_label is None:
        return by_text, True
    has_digit_labels = bool(re.search(r"\d", question.options[0].label))
    if bool(re.search(r"\d", value)) != has_digit_labels:
        return by_text or by_label, False
    return by_label, not is_qualified and by_text in (None, by_label)


def apply_entry(question: ParsedQuestion, entry: KeyEntry, *, is_certain: bool = True) -> None:
    """Record an answer. One that contradicts an earlier answer only adds a warning."""
    question.explanation = question.explanation or entry.explanation
    answer, is_unambiguous = interpret_statement(entry.value, question)
    if answer is None:
        return
    question.answer = question.answer or answer
    if not (is_certain and is_unambiguous and question.answer == answer):
        question.warnings.append(DraftWarning.ANSWER_UNCERTAIN)


def apply_key(questions: Sequence[ParsedQuestion], entries: Sequence[KeyEntry]) -> None:
    """Give the nth question with a number the nth entry with that number."""
    entry_indexes_by_number = group_indexes([entry.number for entry in entries])
    for number, indexes in group_indexes([question.number for question in questions]).items():
        entry_indexes = entry_indexes_by_number.get(number, [])
        for occurrence, entry_index in enumerate(entry_indexes):
            apply_entry(
                questions[indexes[occurrence % len(indexes)]],
                entries[entry_index],
                is_certain=len(entry_indexes) % len(indexes) == 0,
            )
