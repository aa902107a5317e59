"""The printed markers that give a paper its structure."""

import re

from chalkline.question_imports.parsing.labels import LABEL_PATTERN

PREFIXED_NUMBER_PATTERN = re.compile(
    r"\*?\s?Q(?:ue(?:s(?:tion)?)?|UESTION)?[\s.:-]{0,3}(?:No[\s.:]{0,3})?(?P<number>[0-9]{1,4})"
    # A range, such as "Q.1 – Q.5", is a heading.
    r"(?![0-9])(?!\s?(?:[-–—]|to|and|&)\s?Q[\s.]*\d|(?:[-–]| to | and )\d)(?:\s?[.):])?"
)
PUNCTUATED_NUMBER_PATTERN = re.compile(r"\*?\s?(?P<number>[0-9]{1,4})\s?(?:\.(?![\d.])|\))")
BRACKETED_NUMBER_PATTERN = re.compile(r"[(\[](?P<number>[0-9]{1,3})[)\]]")
BARE_NUMBER_PATTERN = re.compile(r"\*?(?P<number>[0-9]{1,3})(?=\s|$)")

# An answer marker needs punctuation or a value after it: "Answer the following" is not one.
MARKER_END = r"(?:\s?[.:=–-]+(?!\d)\s*|\s?[.:=]\s*|\s*$|\s*(?=[(\[])|\s+(?=[A-D\d][\s,A-D\d.]*$))"
ANSWER_PATTERN = re.compile(
    r"(?:Sol\w*[.:]?\s*)?[(\[]?(?=[A-Z])"
    r"(?i:(?:the\s)?(?:correct|right)\s(?:answer|option|choice)s?(?:\sis)?|ans(?:wer)?|key)"
    + MARKER_END
)
SOLUTION_PATTERN = re.compile(r"(?=[A-Z])(?i:sol(?:n|ution)?|exp(?:lanation)?|hint)" + MARKER_END)
BULLET_PATTERN = re.compile("[•◦○●▪□☐◯o\uf0b7\uf0a7]")


def match_question_number(text: str) -> re.Match[str] | None:
    return PREFIXED_NUMBER_PATTERN.match(text) or PUNCTUATED_NUMBER_PATTERN.match(text)


def is_option_label(text: str) -> bool:
    return len(text) > 1 and bool(LABEL_PATTERN.fullmatch(text))


def starts_with_marker(text: str) -> bool:
    return bool(
        match_question_number(text)
        or is_option_label(text.partition(" ")[0])
        or ANSWER_PATTERN.match(text)
        or SOLUTION_PATTERN.match(text)
    )
