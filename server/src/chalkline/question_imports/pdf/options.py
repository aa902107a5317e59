"""Divides a question's words between its stem and its options."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from chalkline.question_imports.parsing.labels import Position, Token, find_option_labels
from chalkline.question_imports.pdf.geometry import Area, Line, Word

MIN_LABEL_GAP_EMS = 0.7


@dataclass(eq=False)
class OptionBlock:
    label: str
    label_word: Word
    label_line: Line
    is_inline: bool
    lines: list[Line] = field(default_factory=list)
    figures: list[Area] = field(default_factory=list)


def get_position(line: Line, word_index: int) -> Position:
    if word_index == 0:
        return Position.LINE_START
    word, previous = line.words[word_index], line.words[word_index - 1]
    has_gap = word.box.left - previous.box.right > MIN_LABEL_GAP_EMS * word.size
    return Position.AFTER_GAP if has_gap else Position.INLINE


def find_options(lines: Sequence[Line]) -> list[OptionBlock]:
    """Return a block for each option label in `lines`, in option order and still without text."""
    locations = [(line, index) for line in lines for index in range(len(line.words))]
    tokens = [Token(line.words[index].text, get_position(line, index)) for line, index in locations]
    options: list[OptionBlock] = []
    for label in find_option_labels(tokens):
        line, index = locations[label.token_index]
        if label.option_index > len(options):
            # An empty block keeps the indexes of the options after a missing label.
            options.append(OptionBlock("", replace(options[-1].label_word), line, is_inline=False))
        is_inline = label.position is Position.INLINE
        options.append(OptionBlock(label.text, line.words[index], line, is_inline))
    for index, option in enumerate(options):
        # A label in a grid has no gap before it when the cell to its left is full.
        left = option.label_word.box.left
        option.is_inline &= all(
            abs(left - item.label_word.box.left) > 1 for item in options[:index]
        )
    if options and options[0].label == "A" and not are_aligned(options):
        # Scattered bare letters are the labels of a diagram.
        return []
    return options


def are_aligned(options: Sequence[OptionBlock]) -> bool:
    first, second = options[:2]
    has_same_left = abs(first.label_word.box.center_x - second.label_word.box.center_x) < 3
    return first.label_line.indent < 80 and (has_same_left or first.label_line is second.label_line)


def find_continued_option(word: Word, line: Line, started: Sequence[OptionBlock]) -> OptionBlock:
    """Return the option above `word`. `started` is in reading order."""
    latest = started[-1]
    if latest.is_inline or latest.label_line.region is not line.region:
        return latest
    return next(
        (option for option in reversed(started) if option.label_word.box.left <= word.box.left + 2),
        latest,
    )


def distribute_words(lines: Sequence[Line], options: Sequence[OptionBlock]) -> list[Line]:
    """Fill the `lines` of each option, and return the lines of the stem."""
    options_by_word = {option.label_word: option for option in options}
    started: list[OptionBlock] = []
    stem: list[Line] = []
    for line in lines:
        words_by_owner: dict[OptionBlock | None, list[Word]] = {}
        current = None
        for word in line.words:
            if word in options_by_word:
                current = options_by_word[word]
                started.append(current)
                word = replace(word, text=word.text.removeprefix(current.label))
            owner = current or (find_continued_option(word, line, started) if started else None)
            if word.text:
                words_by_owner.setdefault(owner, []).append(word)
        for owner, words in words_by_owner.items():
            (owner.lines if owner else stem).append(Line(line.region, words))
    return stem
