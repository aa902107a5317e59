"""Finds the header row of a student list, and the column of each field."""

import re
from collections.abc import Collection
from dataclasses import dataclass

from chalkline.member_imports.schemas import StudentColumns, StudentImportSourceColumn
from chalkline.tables.reading import Table, TableRow

HEADER_SEARCH_ROW_COUNT = 30
EXAMPLE_SEARCH_ROW_COUNT = 50
MAX_COLUMN_COUNT = 200
MAX_HEADER_LENGTH = 100

# Words that do not change which field a header names.
FILLER_PATTERN = re.compile(
    r"\((?!first\)|last\)).*?\)|(of (the )?)?(student|candidate|learner|pupil)(['’]s|s\b)?|[\W_]"
)
# Such a column holds somebody else's details, so only the manager may choose it.
OTHER_PERSON_PATTERN = re.compile("father|mother|parent|guardian|emergency|teacher|tutor|mentor")
CONTACT_VALUE_PATTERN = re.compile(r"[^@\s]+@[^@\s]+|\+?(\d[ -]?){9,}")

# Patterns for normalised headers, best match first.
HEADER_PATTERNS_BY_FIELD = {
    "name": ["(full)?name|नाम", "displayname|nameinfull|nameasper.*"],
    "first_name": ["(first|given|fore|f)names?|(name)?first"],
    "last_name": ["(last|family|sur|l)name|(name)?last"],
    "email": ["(e|g)?mail(id|address)?|ईमेल", ".*email(id|address)?1?"],
    "phone": [
        "(mob(ile)?|cell)(phone)?(no|num|number)?|मोबाइल",
        "(ph|phone|tel|telephone)(no|num|number)?",
        "contact(no|num|number)?",
        ".*(mobile|phone|whatsapp|sms)(no|num|number)?1?",
    ],
    "batch": ["batch(es|name)?"],
}
# These name a batch in some systems and something else in others, so their values decide.
POSSIBLE_BATCH_PATTERN = re.compile("(class|section|group|cohort|course|div(ision)?)(name)?1?")


@dataclass(frozen=True)
class Layout:
    headers: list[str]
    rows: list[TableRow]
    columns: StudentColumns


def normalize_batch_name(name: str) -> str:
    return " ".join(name.casefold().split())


def normalize_header(header: str) -> str:
    text = header[:MAX_HEADER_LENGTH].casefold()
    if OTHER_PERSON_PATTERN.search(text):
        return ""
    if text in ("student", "candidate", "learner", "pupil"):
        return "name"
    # Vowel signs of Indic scripts match \W, so those headers are compared as they are.
    return FILLER_PATTERN.sub("", text) if re.search("[a-z]", text) else text


def find_column(headers: list[str], patterns: list[str]) -> int | None:
    for pattern in patterns:
        for index, header in enumerate(headers):
            if re.fullmatch(pattern, header):
                return index
    return None


def match_columns(cells: list[str]) -> StudentColumns:
    headers = [normalize_header(cell) for cell in cells[:MAX_COLUMN_COUNT]]
    columns = StudentColumns.model_validate(
        {
            field: find_column(headers, patterns)
            for field, patterns in HEADER_PATTERNS_BY_FIELD.items()
        }
    )
    # In "Name, Surname", the first column holds only the first name.
    has_only_last_name = columns.last_name is not None and columns.first_name is None
    if has_only_last_name and columns.name is not None and headers[columns.name] == "name":
        columns.first_name, columns.name = columns.name, None
    return columns


def count_required_fields(columns: StudentColumns) -> int:
    return columns.has_name + columns.has_contact


def find_header_row(table: Table) -> TableRow | None:
    """Return the row that names the most fields, or None if the list starts without a header."""
    leading_rows = table.rows[:HEADER_SEARCH_ROW_COUNT]
    best_row = max(leading_rows, key=lambda row: count_required_fields(match_columns(row.cells)))
    if count_required_fields(match_columns(best_row.cells)) and not has_contact_value(best_row):
        return best_row
    # The headers are unknown. A title fills one cell, so the table starts at the first wider row.
    first_row = next((row for row in leading_rows if sum(map(bool, row.cells)) > 1), None)
    return None if first_row is None or has_contact_value(first_row) else first_row


def has_contact_value(row: TableRow) -> bool:
    return any(CONTACT_VALUE_PATTERN.fullmatch(cell) for cell in row.cells[:MAX_COLUMN_COUNT])


def find_batch_column(layout: Layout, batch_names: Collection[str]) -> int | None:
    for index, header in enumerate(layout.headers):
        if POSSIBLE_BATCH_PATTERN.fullmatch(normalize_header(header)) and any(
            normalize_batch_name(row.get_cell(index)) in batch_names for row in layout.rows
        ):
            return index
    return None


def detect_layout(table: Table, batch_names: Collection[str]) -> Layout:
    """`batch_names` are the institute's batch names, normalised."""
    header = find_header_row(table)
    if header is None:
        return Layout([], table.rows, StudentColumns())
    # A printed register repeats its header on every page.
    rows = [row for row in table.rows if row.number > header.number and row.cells != header.cells]
    layout = Layout(header.cells[:MAX_COLUMN_COUNT], rows, match_columns(header.cells))
    if layout.columns.batch is None:
        layout.columns.batch = find_batch_column(layout, batch_names)
    return layout


def describe_source_columns(layout: Layout) -> list[StudentImportSourceColumn]:
    header = TableRow(0, layout.headers)
    rows = layout.rows[:EXAMPLE_SEARCH_ROW_COUNT]
    column_count = min(max(len(row.cells) for row in [header, *rows]), MAX_COLUMN_COUNT)
    columns = []
    for index in range(column_count):
        example = next(filter(None, (row.get_cell(index) for row in rows)), "")
        columns.append(
            StudentImportSourceColumn(
                header=header.get_cell(index)[:MAX_HEADER_LENGTH],
                example=example[:MAX_HEADER_LENGTH],
            )
        )
    return columns
