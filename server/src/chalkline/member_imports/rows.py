"""Turns the rows of a student list into students and row errors."""

import re
import time
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from chalkline.core.contacts import normalize_email, normalize_phone
from chalkline.core.errors import InvalidInputError
from chalkline.member_imports.layout import normalize_batch_name
from chalkline.member_imports.schemas import StudentColumns, StudentImportError, StudentImportRow
from chalkline.tables.reading import FORMULA_ERROR_PATTERN, TableRow

MAX_VALUE_LENGTH = 200
# Longer than any valid contact. It bounds the time that validating one cell can take.
MAX_PARSED_CONTACT_LENGTH = 300
YIELD_INTERVAL_ROW_COUNT = 100
BLANK_PLACEHOLDERS = frozenset({"-", "--", "–", "—", "na", "n/a", "n.a.", "nil", "none", "null"})
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
# Other systems write ="0900…" or '0900… to keep a number as text, and 900….0 when they do not.
TEXT_MARKER_PATTERN = re.compile(r"""^'|^="|"$""")
ZERO_FRACTION_PATTERN = re.compile(r"(?<=\d{7})[.,]0+$")


@dataclass(frozen=True)
class RowParser:
    columns: StudentColumns
    country: str
    batch_ids_by_name: Mapping[str, UUID]
    default_batch_id: UUID | None

    def parse_rows(
        self, rows: list[TableRow]
    ) -> tuple[list[StudentImportRow], list[StudentImportError]]:
        students, errors = [], []
        for index, row in enumerate(rows):
            if index % YIELD_INTERVAL_ROW_COUNT == 0:
                # Lets the gevent worker serve other requests during this CPU-bound loop.
                time.sleep(0.001)
            try:
                students.append(self.parse_row(row))
            except InvalidInputError as error:
                errors.append(self.describe_error(row, error))
        return students, errors

    def parse_row(self, row: TableRow) -> StudentImportRow:
        name = self.read_name(row)
        if not name or FORMULA_ERROR_PATTERN.search(name):
            raise InvalidInputError("name_required", "name is required")
        if len(name) > MAX_VALUE_LENGTH:
            raise InvalidInputError("name_too_long", f"name is too long: length={len(name)}")
        email = read_contact(row, self.columns.email)
        phone = ZERO_FRACTION_PATTERN.sub("", read_contact(row, self.columns.phone))
        if not email and not phone:
            raise InvalidInputError("contact_required", "email or phone is required")
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(phone):
            raise InvalidInputError(
                "phone_shortened",
                f"The spreadsheet shortened the number to scientific notation: phone={phone}",
                field="phone",
            )
        return StudentImportRow(
            row_number=row.number,
            name=name,
            email=normalize_email(email) if email else None,
            phone=normalize_phone(phone, self.country) if phone else None,
            batch_ids=self.read_batch_ids(row),
        )

    def read_name(self, row: TableRow) -> str:
        columns = self.columns
        joined_name = f"{row.get_cell(columns.first_name)} {row.get_cell(columns.last_name)}"
        return " ".join((row.get_cell(columns.name) or joined_name).split())

    def read_batch_ids(self, row: TableRow) -> list[UUID]:
        text = normalize_batch_name(row.get_cell(self.columns.batch))
        if text in self.batch_ids_by_name:
            return [self.batch_ids_by_name[text]]
        if not text or text in BLANK_PLACEHOLDERS:
            return [self.default_batch_id] if self.default_batch_id else []
        names = dict.fromkeys(name.strip() for name in re.split("[,;]", text))
        if any(name not in self.batch_ids_by_name for name in names):
            raise InvalidInputError(
                "unknown_batch", "batch is not the name of an existing batch", field="batch"
            )
        return [self.batch_ids_by_name[name] for name in names]

    def describe_error(self, row: TableRow, error: InvalidInputError) -> StudentImportError:
        column_index = getattr(self.columns, error.field) if error.field else None
        return StudentImportError(
            row_number=row.number,
            code=error.code,
            message=error.message,
            name=self.read_name(row)[:MAX_VALUE_LENGTH],
            value=row.get_cell(column_index)[:MAX_VALUE_LENGTH],
            duplicate_of_row_number=None,
        )


def read_contact(row: TableRow, column_index: int | None) -> str:
    text = TEXT_MARKER_PATTERN.sub("", row.get_cell(column_index)[:MAX_PARSED_CONTACT_LENGTH])
    is_blank = text.casefold() in BLANK_PLACEHOLDERS or FORMULA_ERROR_PATTERN.fullmatch(text)
    return "" if is_blank else text


def reject_duplicates(
    students: list[StudentImportRow], enrolled_contacts: Collection[str]
) -> tuple[list[StudentImportRow], list[StudentImportError]]:
    """Keep the first row with each contact, unless a member of the institute already has it."""
    row_numbers_by_contact: dict[str, int | None] = dict.fromkeys(enrolled_contacts)
    accepted, errors = [], []
    for student in students:
        contacts = [contact for contact in (student.email, student.phone) if contact]
        duplicate = next((item for item in contacts if item in row_numbers_by_contact), None)
        if duplicate:
            errors.append(describe_duplicate(student, duplicate, row_numbers_by_contact[duplicate]))
        else:
            row_numbers_by_contact.update(dict.fromkeys(contacts, student.row_number))
            accepted.append(student)
    return accepted, errors


def describe_duplicate(
    student: StudentImportRow, contact: str, first_row_number: int | None
) -> StudentImportError:
    field = "email" if contact == student.email else "phone"
    cause = f"duplicates row {first_row_number}" if first_row_number else "is already enrolled"
    return StudentImportError(
        row_number=student.row_number,
        code=f"duplicate_{field}",
        message=f"{field} {cause}: {field}={contact}",
        name=student.name,
        value=contact,
        duplicate_of_row_number=first_row_number,
    )
