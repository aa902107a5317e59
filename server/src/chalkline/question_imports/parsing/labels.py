"""Finds option labels, such as "(a)", "A.", "[A]" and "(1)", in a sequence of words."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum
from typing import NamedTuple

LABEL_PATTERN = re.compile(r"[(\[]?([a-hA-H1-8])(?:[)\]]\.?|[.:]$)|([A-E])$")
CONNECTIVE_PATTERN = re.compile(r"and|n?or|both|n?either|only|options?|&|\(?\w\),", re.IGNORECASE)


class Position(IntEnum):
    INLINE = 0
    AFTER_GAP = 1
    LINE_START = 2


class Token(NamedTuple):
    text: str
    position: Position


@dataclass(frozen=True)
class Label:
    text: str
    token_index: int
    option_index: int
    position: Position


def get_option_index(character: str) -> int:
    return int(character) - 1 if character.isdigit() else ord(character.lower()) - ord("a")


def group_labels_by_style(tokens: Sequence[Token]) -> dict[str, list[Label]]:
    """A style is named by its first label, so "(c)" has the style "(a)"."""
    labels_by_style = defaultdict(list)
    for index, (text, position) in enumerate(tokens):
        match = LABEL_PATTERN.match(text)
        # "[A] = 0.1" is a concentration.
        next_text = tokens[index + 1].text if index + 1 < len(tokens) else ""
        is_variable = (text + next_text)[2:4] == "]="
        if not match or is_variable:
            continue
        if position is Position.INLINE and (
            match[2] or CONNECTIVE_PATTERN.fullmatch(tokens[index - 1].text)
        ):
            continue
        character = match[1] or match[2]
        option_index = get_option_index(character)
        style = match[0].replace(character, chr(ord(character) - option_index)).replace(").", ")")
        labels_by_style[style].append(Label(match[0], index, option_index, position))
    return labels_by_style


def find_successor(previous: Label, candidates: Sequence[Label]) -> Label | None:
    matches = [
        label
        for label in candidates
        if label.option_index == previous.option_index + 1
        and (label.position or label.token_index > previous.token_index)
    ]
    # The second or third label may be misprinted, or drawn as a picture.
    if not matches and previous.position and previous.option_index < 2:
        next_index = previous.option_index + 2
        matches = [item for item in candidates if item.option_index == next_index and item.position]
    return max(matches, key=lambda match: match.position, default=None)


def collect_sequence(first: Label, later_labels: Sequence[Label]) -> list[Label]:
    """Return `first` and its successors. A grid may print them in any order."""
    candidates = []
    for label in later_labels:
        if label.option_index == 0 and label.position >= first.position:
            break
        candidates.append(label)

    sequence = [first]
    while successor := find_successor(sequence[-1], candidates):
        # After four aligned labels, a fifth one inside a sentence is part of the text.
        is_complete = len(sequence) >= 4 and all(item.position for item in sequence)
        if is_complete and not successor.position:
            break
        sequence.append(successor)
    return sequence


def find_option_labels(tokens: Sequence[Token]) -> list[Label]:
    """Return the labels of the options in option order, or [] if there are none.

    A stem may hold labelled lists of its own, so the last complete sequence wins.
    """
    sequences = []
    for style, labels in group_labels_by_style(tokens).items():
        for index, label in enumerate(labels):
            if label.option_index == 0:
                sequence = collect_sequence(label, labels[index + 1 :])
                is_weak = style == "A" or label.position is Position.INLINE
                has_gap = sequence[-1].option_index >= len(sequence)
                if len(sequence) >= (4 if is_weak else 3 if has_gap else 2):
                    sequences.append(sequence)
    return max(
        sequences,
        key=lambda sequence: (
            len(sequence) >= 3,
            sequence[0].text != "A",
            sequence[0].position,
            sequence[0].token_index,
        ),
        default=[],
    )
