"""Splits plain text, from a photo or a spreadsheet cell, into a stem and options."""

import re

from chalkline.question_imports.parsing.labels import Position, Token, find_option_labels

WORD_PATTERN = re.compile(r"(?P<space>[\s|;]*)(?P<word>[^\s|;]+)")
QUESTION_NUMBER_PATTERN = re.compile(r"\A\s*(Q(ue\w*)?[.\s]*\d{1,3}[.):]?|\d{1,3}[.)])\s+")


def get_position(match: re.Match[str]) -> Position:
    if match.start() == 0 or "\n" in match["space"]:
        return Position.LINE_START
    return Position.INLINE if match["space"] == " " else Position.AFTER_GAP


def split_options(text: str) -> tuple[str, list[str]]:
    """Return the text before the first option label, and each option without its label."""
    words = list(WORD_PATTERN.finditer(text.rstrip(" \t\r\n|;")))
    labels = find_option_labels([Token(word["word"], get_position(word)) for word in words])
    starts = [words[label.token_index].start("word") for label in labels]
    options = [""] * (labels[-1].option_index + 1 if labels else 0)
    for label, start in zip(labels, starts, strict=True):
        end = min((offset for offset in starts if offset > start), default=len(text))
        option_words = text[start + len(label.text) : end].split()
        options[label.option_index] = " ".join(option_words).rstrip(" ,;|")
    return text[: min(starts, default=len(text))].strip(), options


def split_recognized_text(text: str) -> tuple[str, list[str]]:
    stem, options = split_options(QUESTION_NUMBER_PATTERN.sub("", text))
    # A line break before a lower-case word is only where the printed line wrapped.
    return re.sub(r" ?\n(?=[a-z]+\b(?![.)] ))", " ", stem), options
