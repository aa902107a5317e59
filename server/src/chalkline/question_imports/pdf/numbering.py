"""Finds the lines at which questions start, among all the lines that begin with a number."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise
from statistics import mean

from chalkline.question_imports.pdf import markers
from chalkline.question_imports.pdf.geometry import Line, split_at_gaps
from chalkline.question_imports.pdf.options import find_options

Patterns = Sequence[re.Pattern[str]]

USUAL_PATTERNS = (markers.PREFIXED_NUMBER_PATTERN, markers.PUNCTUATED_NUMBER_PATTERN)
NUMBERING_STYLES: Sequence[Patterns] = (
    [markers.PREFIXED_NUMBER_PATTERN],
    USUAL_PATTERNS,
    [markers.BARE_NUMBER_PATTERN],
    [markers.BRACKETED_NUMBER_PATTERN],
)
INSTRUCTION_PATTERN = re.compile(
    r"\b(candidates?|answer sheet|booklet|omr|invigilator|questions?|marks?|marking|sections?|pen"
    r"|calculators?|rough work|duration|roll n\w+|exam\w*|test|allowed|permitted|answers)\b",
    re.IGNORECASE,
)
QUESTION_CUE_PATTERN = re.compile(
    r"\?|__|\.{4}|…|\b(find|calculate|determine|evaluate|compute|solve|how|what|value of)\b"
    r"|\b(is|are|be|to)\W*$",
    re.IGNORECASE,
)
INDENT_TOLERANCE = 9
MAX_INDENT = 60


@dataclass(eq=False)
class NumberedItem:
    """A line that begins with a number, and the lines up to the next such line."""

    line_index: int
    match: re.Match[str]
    lines: list[Line]
    style: str

    @property
    def number(self) -> int:
        return int(self.match["number"])

    @cached_property
    def text(self) -> str:
        return " ".join(line.text for line in self.lines)[self.match.end() :].strip()

    @cached_property
    def option_count(self) -> int:
        first, *others = self.lines
        return len(find_options([Line(first.region, first.words[1:]), *others]))

    @property
    def has_options(self) -> bool:
        return self.option_count > 0

    @cached_property
    def is_complete(self) -> bool:
        return self.has_options or any(
            markers.ANSWER_PATTERN.match(line.text) or markers.SOLUTION_PATTERN.match(line.text)
            for line in self.lines
        )

    def is_aligned_with(self, other: "NumberedItem") -> bool:
        line, other_line = self.lines[0], other.lines[0]
        offset = min(abs(line.indent - other_line.indent), abs(line.box.left - other_line.box.left))
        return self.style == other.style and offset < INDENT_TOLERANCE


def get_style(match: re.Match[str]) -> str:
    return "Q" if "Q" in match[0] else re.sub(r"[\d\s*]", "", match[0])


def is_unpunctuated_successor(line: Line, number: int, previous: NumberedItem) -> bool:
    """True for a number that continues a sequence although its full stop was left out."""
    previous_line = previous.lines[0]
    return (
        number == previous.number + 1
        and previous.style == "."
        and abs(line.indent - previous_line.indent) < 3
        and len(split_at_gaps(line.words[:2], 0.6)) == 2
    )


def list_numbered_items(lines: Sequence[Line], patterns: Patterns) -> list[NumberedItem]:
    max_indent = MAX_INDENT if patterns[0] in USUAL_PATTERNS else INDENT_TOLERANCE
    items: list[NumberedItem] = []
    for index, line in enumerate(lines):
        match = next(filter(None, (pattern.match(line.text) for pattern in patterns)), None)
        bare = markers.BARE_NUMBER_PATTERN.match(line.text)
        if match and line.indent < max_indent:
            items.append(NumberedItem(index, match, [line], get_style(match)))
        elif bare and items and is_unpunctuated_successor(line, int(bare["number"]), items[-1]):
            items.append(NumberedItem(index, bare, [line], items[-1].style))
        elif items:
            items[-1].lines.append(line)
    return items


def collect_run(items: Sequence[NumberedItem], start: int) -> list[NumberedItem]:
    """Return consecutively numbered items from `start`, up to the first complete one."""
    run = [items[start]]
    for item in items[start + 1 :]:
        last = run[-1]
        if last.is_complete or item.number != last.number + 1 or not item.is_aligned_with(last):
            break
        run.append(item)
    return run


def count_nested_items(
    run: Sequence[NumberedItem], question: NumberedItem, following: NumberedItem | None
) -> int:
    """Count the items of `run`, which starts at 1, that are a list inside `question`."""
    if len(run) == 1 and run[0].is_complete and question.is_complete:
        return 0
    next_number = question.number + 1
    if following and following.number == next_number and following.style == question.style:
        return len(run)
    if not run[0].is_aligned_with(question):
        return len(run) if not question.is_complete or not run[-1].has_options else 0
    if question.is_complete or len(run) == 1:
        return 0
    if following is None:
        return len(run) if len(run) <= 5 else 0
    # In "4. Stem  1. 2. 3. 4.  5. Stem  1. 2.", item 5 is the next question.
    return len(run) - 1 if run[-1].number == next_number and following.number == 1 else 0


def calculate_instruction_share(items: Sequence[NumberedItem]) -> float:
    return mean(bool(INSTRUCTION_PATTERN.search(item.text[:300])) for item in items)


def remove_instructions(items: Sequence[NumberedItem]) -> list[NumberedItem]:
    """Remove sequences of instructions that passed for questions because of their sub-items."""
    starts = [index for index, item in enumerate(items) if index == 0 or item.number == 1]
    sequences = [items[start:end] for start, end in pairwise([*starts, len(items)])]
    return [
        item
        for sequence in sequences
        if len(sequence) < 3
        or mean(item.option_count > 2 for item in sequence) > 0.25
        or calculate_instruction_share(sequence) < 0.6
        for item in sequence
    ]


def are_questions(run: Sequence[NumberedItem]) -> bool:
    """Tell questions without options from numbered instructions."""
    if run[0].style == "Q" or run[-1].is_complete:
        return True
    question_share = mean(bool(QUESTION_CUE_PATTERN.search(item.text)) for item in run)
    return question_share > max(calculate_instruction_share(run), 0.3)


def continues_numbering(
    item: NumberedItem, question: NumberedItem, following: NumberedItem | None
) -> bool:
    step = item.number - question.number
    if not item.is_aligned_with(question):
        is_repeated = following is not None and following.number == item.number
        return step == 1 and not is_repeated and (item.style == question.style or item.has_options)
    if step == 0 and question.is_complete:
        # A solution may repeat the number of its question.
        return item.is_complete
    # Bilingual papers repeat numbers, and extracts skip them.
    starts_sequence = following is not None and following.number == item.number + 1
    return 0 <= step <= 2 or item.is_complete or starts_sequence


def select_questions(items: Sequence[NumberedItem]) -> list[NumberedItem]:
    def get_item(index: int) -> NumberedItem | None:
        return items[index] if index < len(items) else None

    questions: list[NumberedItem] = []
    index = 0
    while item := get_item(index):
        if questions and item.number != 1:
            if continues_numbering(item, questions[-1], get_item(index + 1)) or (
                item.has_options and questions[-1].is_complete
            ):
                questions.append(item)
            index += 1
            continue
        run = collect_run(items, index)
        following = get_item(index + len(run))
        nested_count = count_nested_items(run, questions[-1], following) if questions else 0
        # A first question that holds a list is followed by that list's item 1.
        if not nested_count and (are_questions(run) or opens_list(items, index)):
            questions += run
        index += nested_count or len(run)
    return remove_instructions(questions)


def opens_list(items: Sequence[NumberedItem], index: int) -> bool:
    """True if the item at `index` is followed by a list from 1, and then by its own successor."""
    if index + 1 == len(items) or items[index + 1].number != 1:
        return False
    run_length = len(collect_run(items, index + 1))
    successors = items[index + 1 + run_length :][:1]
    return run_length > 1 and all(item.number == items[index].number + 1 for item in successors)


def score_numbering(questions: Sequence[NumberedItem]) -> float:
    return sum(item.is_complete for item in questions[:1]) + sum(
        1 if item.is_complete else 0.3
        for previous, item in pairwise(questions)
        if item.number == previous.number + 1
    )


def find_question_starts(lines: Sequence[Line]) -> list[NumberedItem]:
    """Try each numbering style, and keep the one that yields the most plausible sequence."""
    candidates = [select_questions(list_numbered_items(lines, style)) for style in NUMBERING_STYLES]
    # "(1)" usually labels options, so it numbers questions only if nothing else does.
    usual_candidates = list(filter(None, candidates[:-1]))
    return max(usual_candidates, key=score_numbering, default=candidates[-1])
