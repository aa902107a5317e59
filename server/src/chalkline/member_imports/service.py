from operator import attrgetter
from typing import Any
from uuid import uuid4

from sqlalchemy import Text, any_, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from chalkline.core.access import Actor, Role
from chalkline.core.database import Base, acquire_advisory_lock, db, translate_violations
from chalkline.core.errors import ConflictError, InvalidInputError
from chalkline.institutes.models import Batch
from chalkline.institutes.service import load_institute
from chalkline.member_imports.layout import (
    Layout,
    count_required_fields,
    describe_source_columns,
    detect_layout,
    normalize_batch_name,
)
from chalkline.member_imports.rows import RowParser, reject_duplicates
from chalkline.member_imports.schemas import (
    StudentImportForm,
    StudentImportResult,
    StudentImportRow,
)
from chalkline.members.models import BatchMember, Member
from chalkline.members.scope import authorize_batches
from chalkline.tables.reading import create_file_error, read_tables

MAX_STUDENT_COUNT = 5000
SAMPLE_ROW_COUNT = 5
TEMPLATE_HEADERS = ("Name", "Email", "Phone", "Batch")


def import_students(actor: Actor, form: StudentImportForm) -> StudentImportResult:
    """Enrol the valid rows of one worksheet in one transaction, and report the others."""
    authorize_batches(actor, [form.batch_id] if form.batch_id else [])
    batches = db.session.scalars(select(Batch).filter_by(institute_id=actor.institute_id))
    batch_ids_by_name = {normalize_batch_name(batch.name): batch.id for batch in batches}

    tables = read_tables(form.file.stream)
    layouts = [detect_layout(table, batch_ids_by_name) for table in tables]
    sheet_index = choose_sheet_index(layouts, form.sheet_index)
    layout = layouts[sheet_index]
    validate_row_count(len(layout.rows))
    columns = form.columns or layout.columns
    has_required_columns = columns.has_name and columns.has_contact
    if not has_required_columns and not form.dry_run:
        raise create_file_error(
            "student_columns_missing", "file needs a name column and an email or phone column"
        )

    parser = RowParser(columns, load_institute(actor).country, batch_ids_by_name, form.batch_id)
    students, parse_errors = parser.parse_rows(layout.rows)
    # A second import of the same file waits here, and then finds its rows enrolled.
    acquire_advisory_lock(f"student_import:{actor.institute_id}")
    students, duplicate_errors = reject_duplicates(
        students, find_enrolled_contacts(actor, students)
    )
    if students and not form.dry_run:
        insert_students(actor, students)
    db.session.commit()

    return StudentImportResult(
        imported_count=len(students),
        errors=sorted(parse_errors + duplicate_errors, key=attrgetter("row_number")),
        sample_rows=students[:SAMPLE_ROW_COUNT],
        sheet_names=[table.name for table in tables],
        sheet_index=sheet_index,
        source_columns=describe_source_columns(layout),
        columns=columns,
        has_required_columns=has_required_columns,
    )


def choose_sheet_index(layouts: list[Layout], requested_index: int | None) -> int:
    if requested_index is None:
        scores = [(bool(layout.rows), count_required_fields(layout.columns)) for layout in layouts]
        return scores.index(max(scores))
    if requested_index >= len(layouts):
        raise InvalidInputError(
            "validation_failed",
            f"sheetIndex is out of range: sheetIndex={requested_index}, sheet_count={len(layouts)}",
            field="sheetIndex",
        )
    return requested_index


def validate_row_count(row_count: int) -> None:
    if row_count > MAX_STUDENT_COUNT:
        raise create_file_error(
            "too_many_students",
            f"file has too many rows: row_count={row_count}, max_row_count={MAX_STUDENT_COUNT}",
        )


def find_enrolled_contacts(actor: Actor, students: list[StudentImportRow]) -> set[str]:
    enrolled_contacts: set[str] = set()
    for column in (Member.email, Member.phone):
        contacts = literal([getattr(student, column.key) for student in students], ARRAY(Text))
        statement = select(column).where(
            Member.institute_id == actor.institute_id, column == any_(contacts)
        )
        enrolled_contacts.update(filter(None, db.session.scalars(statement)))
    return enrolled_contacts


def insert_rows(model: type[Base], rows: list[dict[str, Any]]) -> None:
    """Insert `rows` as one array per column, which costs a fraction of one statement per row."""
    names = list(rows[0])
    arrays = [
        func.unnest(literal([row[name] for row in rows], ARRAY(getattr(model, name).type)))
        for name in names
    ]
    db.session.execute(insert(model).from_select(names, select(*arrays)))


def insert_students(actor: Actor, students: list[StudentImportRow]) -> None:
    students_by_id = {uuid4(): student for student in students}
    members = [
        {
            "id": member_id,
            "auth_user_id": uuid4(),
            "institute_id": actor.institute_id,
            "role": Role.STUDENT,
            "name": student.name,
            "email": student.email,
            "phone": student.phone,
        }
        for member_id, student in students_by_id.items()
    ]
    links = [
        {"member_id": member_id, "batch_id": batch_id}
        for member_id, student in students_by_id.items()
        for batch_id in student.batch_ids
    ]
    conflict = ConflictError(
        "student_import_conflict", "A contact in file was enrolled during the import; retry"
    )
    with translate_violations({"uq_members_email": conflict, "uq_members_phone": conflict}):
        insert_rows(Member, members)
    if links:
        insert_rows(BatchMember, links)
