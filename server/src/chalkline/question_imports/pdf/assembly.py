"""Builds each question from its block, and plans the crops that go with it."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field

from chalkline.question_imports.parsing.answers import KeyEntry
from chalkline.question_imports.parsing.results import (
    Answer,
    DraftWarning,
    ParsedOption,
    ParsedQuestion,
)
from chalkline.question_imports.pdf import figures
from chalkline.question_imports.pdf.blocks import (
    MAX_HEADING_WORD_COUNT,
    SECTION_HEADING_PATTERN,
    QuestionBlock,
)
from chalkline.question_imports.pdf.geometry import Area, Line, Word
from chalkline.question_imports.pdf.graphics import GraphicIndex
from chalkline.question_imports.pdf.markers import is_option_label
from chalkline.question_imports.pdf.options import OptionBlock, distribute_words, find_options
from chalkline.question_imports.pdf.passages import find_passage
from chalkline.question_imports.pdf.printed_answers import apply_entry, read_solution
from chalkline.question_imports.pdf.text import is_text_trusted, join_lines

MULTIPLE_PATTERN = re.compile(
    r"one or more (than one )?(of|correct|options?|choices?|answers?|is|are)\b"
    r"|(more than one|multiple) (correct|options?|answers?)",
    re.IGNORECASE,
)
MULTIPLE_STEM_PATTERN = re.compile(r"\bis ?[(/] ?are\b|select all that apply", re.IGNORECASE)
NEW_SECTION_PATTERN = re.compile(r"\b(section|part|only one|single)\b", re.IGNORECASE)
TICKS = "✓✔✅☑"


@dataclass
class CropPlan:
    printed: list[Area]
    # Painted white in every crop: the question's number and its solution.
    masks: list[Area]
    figure: list[Area]
    option_figures: list[list[Area]] = field(default_factory=list)
    removes_color: bool = False


def list_words(lines: Sequence[Line]) -> list[Word]:
    return [word for line in lines for word in line.words]


def list_areas(lines: Sequence[Line]) -> list[Area]:
    return [Area(line.region, line.box) for line in lines]


def find_marked_options(
    options: Sequence[OptionBlock], is_marked: Callable[[list[Word]], bool]
) -> tuple[int, ...]:
    """Return the indexes of the options that stand out. If all are marked, none does."""
    if not all(option.lines for option in options):
        return ()
    indexes = [index for index, item in enumerate(options) if is_marked(list_words(item.lines))]
    return tuple(indexes) if len(indexes) < len(options) else ()


def apply_marked_answer(
    question: ParsedQuestion, options: Sequence[OptionBlock], plan: CropPlan
) -> None:
    """Read an answer that is shown only by a tick, a colour or bold type."""
    ticked = find_marked_options(options, lambda words: words[-1].text[-1] in TICKS)
    colored = find_marked_options(options, lambda words: all(word.is_colored for word in words))
    bold = find_marked_options(options, lambda words: all(word.is_bold for word in words))
    for option in question.options:
        option.text = option.text.rstrip(TICKS + " ") if ticked else option.text
    plan.removes_color = bool(colored)
    if ticked or bold:
        question.warnings.append(DraftWarning.ANSWER_VISIBLE)
    if question.answer is None and (indexes := ticked or colored or bold):
        question.answer = Answer(indexes)
        if not ticked:
            question.warnings.append(DraftWarning.ANSWER_UNCERTAIN)


def has_stray_labels(stem: Sequence[Line], options: Sequence[OptionBlock]) -> bool:
    """True if the stem holds options that were missed, or those of a question that was missed."""
    if not options:
        return sum(is_option_label(line.words[0].text) for line in stem) > 1
    return [item.label for item in find_options(stem)] == [item.label for item in options]


def build_question(
    block: QuestionBlock, passage_lines: Sequence[Line], graphic_index: GraphicIndex
) -> tuple[ParsedQuestion, CropPlan]:
    passage_graphics = graphic_index.find_areas(list_words(passage_lines))
    passage = figures.separate_figures(passage_lines, passage_graphics)
    options = find_options(block.body)
    graphics = graphic_index.find_areas([block.number_word, *list_words(block.body)])
    body = figures.separate_figures(block.body, graphics, {item.label_word for item in options})
    stem = distribute_words(body.lines, options)
    stem_figures = figures.merge_areas(passage.figures) + figures.assign_figures(
        body.figures, options
    )

    question = ParsedQuestion(
        number=block.number,
        text=f"{join_lines(passage.lines)}\n\n{join_lines(stem)}".strip(),
        options=[ParsedOption(join_lines(option.lines), option.label) for option in options],
        page_number=block.number_area.region.page_index + 1,
        headings=[
            line.text for line in block.preamble if len(line.words) <= MAX_HEADING_WORD_COUNT
        ],
    )
    plan = CropPlan(
        printed=[*list_areas(passage_lines), *passage_graphics, *list_areas(block.body), *graphics],
        masks=[block.number_area, *list_areas(block.solution)],
        figure=stem_figures,
        option_figures=[option.figures for option in options],
    )
    is_trusted = (
        all(map(is_text_trusted, [passage.lines, stem, *(option.lines for option in options)]))
        and not (passage.has_inline_graphics or body.has_inline_graphics)
        and not any(
            figures.interrupts_text(item, passage.lines + body.lines) for item in stem_figures
        )
        and all(bool(option.lines) != bool(option.figures) for option in options)
    )
    if not is_trusted:
        question.warnings.append(DraftWarning.TEXT_UNCERTAIN)
    if has_stray_labels(stem, options) or not all(option.label for option in options):
        question.warnings.append(DraftWarning.OPTIONS_UNCERTAIN)
    apply_entry(question, KeyEntry(block.number, *read_solution(block.solution)))
    if question.answer and not options and "option" in block.solution[0].text.lower():
        question.warnings.append(DraftWarning.ANSWER_UNCERTAIN)
    apply_marked_answer(question, options, plan)
    return question, plan


def get_section_instructions(preamble: Sequence[Line]) -> str:
    """Start at the last section heading, because a cover page describes every section."""
    starts = [
        index for index, line in enumerate(preamble) if SECTION_HEADING_PATTERN.match(line.text)
    ]
    return " ".join(line.text for line in preamble[max(starts, default=0) :])


def build_questions(
    blocks: Sequence[QuestionBlock], graphic_index: GraphicIndex
) -> Iterator[tuple[ParsedQuestion, CropPlan]]:
    passage = None
    is_multiple_section = False
    for block in blocks:
        if passage and block.preamble and not passage.has_stated_range:
            passage = None
        passage = find_passage(block.preamble, block.number) or passage
        if passage and block.number not in passage.numbers:
            passage = None

        instructions = get_section_instructions(block.preamble)
        if MULTIPLE_PATTERN.search(instructions):
            is_multiple_section = True
        elif NEW_SECTION_PATTERN.search(instructions):
            is_multiple_section = False

        question, plan = build_question(block, passage.lines if passage else [], graphic_index)
        question.allows_multiple = is_multiple_section or bool(
            MULTIPLE_STEM_PATTERN.search(question.text)
        )
        yield question, plan
