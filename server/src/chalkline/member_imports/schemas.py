from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.core.schemas import RequestModel, ResponseModel, UploadedFile

ColumnIndex = Annotated[int, Field(ge=0, le=20_000)]


class StudentColumns(RequestModel):
    """The zero-based column of each field. First and last name apply where `name` is blank."""

    name: ColumnIndex | None = None
    first_name: ColumnIndex | None = None
    last_name: ColumnIndex | None = None
    email: ColumnIndex | None = None
    phone: ColumnIndex | None = None
    batch: ColumnIndex | None = None

    @property
    def has_name(self) -> bool:
        return (self.name, self.first_name, self.last_name) != (None, None, None)

    @property
    def has_contact(self) -> bool:
        return (self.email, self.phone) != (None, None)


class StudentImportForm(RequestModel):
    file: UploadedFile
    batch_id: UUID | None = Field(default=None, description="For rows that name no batch.")
    dry_run: bool = False
    sheet_index: int | None = Field(default=None, ge=0, description="Detected when omitted.")
    columns: StudentColumns | None = Field(default=None, description="Detected when omitted.")


class StudentImportRow(ResponseModel):
    row_number: int
    name: str
    email: str | None
    phone: str | None
    batch_ids: list[UUID]


class StudentImportError(ResponseModel):
    row_number: int
    code: str
    message: str
    name: str
    value: str = Field(description="The text of the cell that caused the error.")
    duplicate_of_row_number: int | None


class StudentImportSourceColumn(ResponseModel):
    header: str
    example: str


class StudentImportResult(ResponseModel):
    imported_count: int = Field(description="In a dry run, the number that would be imported.")
    errors: list[StudentImportError]
    sample_rows: list[StudentImportRow]
    sheet_names: list[str]
    sheet_index: int
    source_columns: list[StudentImportSourceColumn]
    columns: StudentColumns
    has_required_columns: bool
