"""What the parsers return. The PDF child process imports this, so it uses no framework."""

from dataclasses import dataclass, field
from enum import StrEnum

MAX_QUESTION_COUNT = 5000


class DraftWarning(StrEnum):
    """Reasons to review a draft, most severe first."""

    NO_ANSWER = "no_answer"
    INVALID = "invalid"
    ANSWER_UNCERTAIN = "answer_uncertain"
    OPTIONS_UNCERTAIN = "options_uncertain"
    DUPLICATE = "duplicate"
    TEXT_UNCERTAIN = "text_uncertain"
    ANSWER_VISIBLE = "answer_visible"
    IMAGE_MISSING = "image_missing"
    UNKNOWN_SUBJECT = "unknown_subject"
    MARKS_UNREADABLE = "marks_unreadable"


@dataclass(frozen=True)
class Answer:
    """Either `option_indexes`, or the `number` of a numeric question."""

    option_indexes: tuple[int, ...] = ()
    number: str | None = None
    tolerance: str | None = None


@dataclass(frozen=True)
class ImageFile:
    name: str
    width: int
    height: int


@dataclass
class ParsedOption:
    text: str
    label: str = ""
    figure: ImageFile | None = None


@dataclass
class ParsedQuestion:
    number: int
    text: str
    options: list[ParsedOption]
    answer: Answer | None = None
    allows_multiple: bool = False
    explanation: str = ""
    warnings: list[DraftWarning] = field(default_factory=list)

    # From a spreadsheet.
    sheet_name: str = ""
    row_number: int | None = None
    subject_name: str = ""
    topic: str = ""
    marks: str = ""
    negative: str = ""

    # From a PDF.
    page_number: int | None = None
    figure: ImageFile | None = None
    printed_image: ImageFile | None = None

    # The headings between the previous question and this one. They may name a subject.
    headings: list[str] = field(default_factory=list)


@dataclass
class ParsedFile:
    questions: list[ParsedQuestion]
    scanned_page_numbers: list[int] = field(default_factory=list)
