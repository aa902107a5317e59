"""Decides what each column of a worksheet holds, from its header or else from its cells."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from statistics import mean

from chalkline.question_imports.parsing.answers import parse_numeric_answer
from chalkline.question_imports.sheets.conventions import list_readings
from chalkline.question_imports.sheets.options import read_options
from chalkline.tables.reading import TableRow

MAX_HEADER_ROW_INDEX = 15
SAMPLE_ROW_COUNT = 50
MAX_INFERRED_COLUMN_COUNT = 16

# Matched against the lower-cased letters and digits of a header. Earlier patterns win.
HEADER_PATTERNS = {
    "text": (
        r"(question|ques|que|q)(text|statement|title|body|stem|content|en|english)",
        r"questions?|ques|que|stem|prompt|problem|mcqs?|प्रश्न",
        r"title|text|statement|questionname|q",
    ),
    "answer": (
        r"(correct|right)(ans|answer|opt|option|choice|response)?s?(no|number|index|letter|key|text)?",
        r"(ans|answers?)(key|no|number|index|option|letter|text)?|key|(सही)?उत्तर",
        r"solution",
    ),
    "options": (r"(answer|all)?(options|choices|alternatives)|answers",),
    "explanation": (r"(answer)?explanations?|solution|(general)?feedback|rationale|reason|hint",),
    "subject": (r"subject(name)?|विषय",),
    "topic": (r"topic(name)?", r"chapter(name)?|category|lesson"),
    "marks": (r"(max|positive|default|total)?(marks?|score|points?)",),
    "negative": (r"(negative|neg|minus)(marks?|marking|score|points?)?|penalty|lostifwrong",),
    "tolerance": (r"tolerance|(allowed)?margin",),
    "type": (r"(question|q)?type",),
    "image": (r"(question)?(image|img|picture|figure|media)(url|link|path)?",),
}
OPTION_HEADER_PATTERN = re.compile(
    r"(option|opt|op|choice|answer|answeroption|ans|alternative|विकल्प)"
    r"(?P<label>[a-j]|\d|10|i{2,3}|iv|v)(text)?|[a-j1-9]"
)
DISTRACTOR_HEADER_PATTERN = re.compile(r"(wrong|incorrect|distractor)(answer|option|choice)?\w")


@dataclass
class ColumnLayout:
    indexes_by_role: dict[str, int]
    option_indexes: list[int] = field(default_factory=list)
    # Wrong options only: the answer column holds the remaining option.
    distractor_indexes: list[int] = field(default_factory=list)
    may_be_zero_based: bool = False

    def get_cell(self, row: TableRow, role: str) -> str:
        return row.get_cell(self.indexes_by_role.get(role))


def normalize_header(cell: str) -> str:
    # A remark in brackets, as in "Answer (A-D)", is dropped; a label, as in "Option (A)", is kept.
    return re.sub(r"\([^()]{2,}\)|[^a-z0-9\u0900-\u097f]", "", cell.lower())


def list_option_indexes(names: Mapping[int, str]) -> list[int]:
    """Return the option columns in label order, because an answer such as "B" names a label."""
    labels_by_index = {
        index: match["label"] or name
        for index, name in names.items()
        if (match := OPTION_HEADER_PATTERN.fullmatch(name))
    }
    indexes, labels = list(labels_by_index), set(labels_by_index.values())
    # Repeated or mixed labels define no order.
    if len(labels) < len(indexes):
        return indexes
    if all(map(str.isdigit, labels)):
        indexes.sort(key=lambda index: int(labels_by_index[index]))
    elif all(map(str.isalpha, labels)):
        indexes.sort(key=lambda index: labels_by_index[index])
    return indexes


def parse_header(row: TableRow) -> ColumnLayout | None:
    names = dict(enumerate(map(normalize_header, row.cells)))
    layout = ColumnLayout(
        {},
        list_option_indexes(names),
        [index for index, name in names.items() if DISTRACTOR_HEADER_PATTERN.fullmatch(name)],
        may_be_zero_based=any(name.endswith("index") for name in names.values()),
    )
    roles = layout.indexes_by_role
    for role, patterns in HEADER_PATTERNS.items():
        indexes = [
            index
            for pattern in patterns
            for index, name in names.items()
            if index not in roles.values() and re.fullmatch(pattern, name)
        ]
        if indexes:
            roles[role] = indexes[0]
    if "options" in roles and not layout.option_indexes:
        # A merged "Options" header covers the unnamed columns that follow it.
        start = roles["options"]
        end = next((index for index in names if index > start and names[index]), len(names))
        layout.option_indexes = list(range(start, end))
    return layout if "text" in roles and (len(roles) > 1 or layout.option_indexes) else None


def score_layout(rows: Sequence[TableRow], layout: ColumnLayout) -> float:
    """Return the share of `rows` whose answer cell is a valid answer under `layout`."""

    def has_answer(row: TableRow) -> bool:
        value = layout.get_cell(row, "answer")
        options = read_options([row.get_cell(index) for index in layout.option_indexes])
        if not options:
            return parse_numeric_answer(value) is not None
        return len(options) > 1 and bool(list_readings(value, options))

    return mean(map(has_answer, rows))


def infer_layout(rows: Sequence[TableRow]) -> ColumnLayout | None:
    """Assume that the question is followed by its options, and then by the answer."""
    width = min(max(len(row.cells) for row in rows), MAX_INFERRED_COLUMN_COUNT)
    columns = [[row.get_cell(index) for row in rows] for index in range(width)]
    lengths = [mean(map(len, set(column))) * len(set(column)) for column in columns]
    text_index = next(index for index in range(width) if lengths[index] >= 0.5 * max(lengths))
    layouts = [
        ColumnLayout({"text": text_index, "answer": index}, list(range(text_index + 1, index)))
        for index in range(text_index + 1, width)
    ]

    def rank_layout(layout: ColumnLayout) -> tuple[bool, int]:
        # Numeric options and marks can pass for answers, so letters and four options are preferred.
        answers = columns[layout.indexes_by_role["answer"]]
        has_letters = any(answer[:1].isalpha() for answer in answers)
        return has_letters, -abs(len(layout.option_indexes) - 4)

    if valid_layouts := [layout for layout in layouts if score_layout(rows, layout) >= 0.6]:
        return max(valid_layouts, key=rank_layout)
    option_indexes = [index for index in range(text_index + 1, width) if any(columns[index])]
    has_questions = any(re.search(r"\?|__|:$", text) for text in columns[text_index])
    return ColumnLayout({"text": text_index}, option_indexes) if has_questions else None


def find_layout(rows: Sequence[TableRow]) -> tuple[ColumnLayout | None, Sequence[TableRow]]:
    """Return the layout, or None if the worksheet holds no questions, and the data rows."""
    for index, header in enumerate(rows[:MAX_HEADER_ROW_INDEX]):
        if layout := parse_header(header):
            return layout, [row for row in rows[index + 1 :] if row.cells != header.cells]
    # A row with one cell is a title.
    data_rows = [row for row in rows if sum(map(bool, row.cells)) > 1]
    layout = infer_layout(data_rows[:SAMPLE_ROW_COUNT]) if data_rows else None
    # Without a question column, the first option column would be read as the questions.
    first_text = layout.get_cell(data_rows[0], "text") if layout else ""
    is_option_column = OPTION_HEADER_PATTERN.fullmatch(re.sub(r"[\W_]", "", first_text.lower()))
    return None if is_option_column else layout, data_rows
