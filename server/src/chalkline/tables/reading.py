"""Reads an uploaded CSV, XLSX, XLS or ODS file as rows of text."""

import csv
import json
import re
import signal
import subprocess
import sys
from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from zipfile import BadZipFile, ZipFile

from chalkline.core.errors import InvalidInputError
from chalkline.core.limits import MEBIBYTE
from chalkline.tables import workbook_process
from chalkline.tables.workbook_process import ExitCode

MAX_FILE_BYTES = 10 * MEBIBYTE
# The body limit of a route that receives a table. It leaves room for the other form fields.
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + MEBIBYTE
MAX_UNCOMPRESSED_BYTES = 100 * MEBIBYTE
MAX_ROW_COUNT = 50_000
WORKBOOK_TIMEOUT_SECONDS = 20

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# A password-protected XLSX file is a compound file with a stream of this name.
ENCRYPTED_XLSX_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
PDF_SIGNATURE = b"%PDF-"
DELIMITERS = ",;\t"
DELIMITER_SAMPLE_LENGTH = 64 * 1024
# Excel reads this first line as the delimiter, and does not show it as a row.
DELIMITER_HINT = re.compile(r"\Asep=.\r?\n")
# The value of a failed formula, such as #N/A, #NAME? or #DIV/0!.
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|[A-Z/0]{3,12}[!?])")


@dataclass(frozen=True, slots=True)
class TableRow:
    # As a spreadsheet shows it: the first row is 1, and empty rows count.
    number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        """Return the text at `index`, or "" if `index` is None or beyond the row's end."""
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    # The worksheet's name, or "" for a CSV file.
    name: str
    rows: list[TableRow]


def create_file_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, field="file")


def read_tables(stream: IO[bytes]) -> list[Table]:
    """Return every visible worksheet that has content, with cells trimmed and no empty rows.

    The format is taken from the content, not the file name. There is at least one table.
    """
    data = stream.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise create_file_error("table_too_large", f"file is too large: max_bytes={MAX_FILE_BYTES}")
    is_workbook = data.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE))
    tables = read_workbook(data) if is_workbook else [read_csv(data)]
    if not any(table.rows for table in tables):
        raise create_file_error("table_empty", "file has no rows")
    return [table for table in tables if table.rows]


def normalize_cell(cell: str) -> str:
    # Text pasted from a web page has no-break spaces, which prevent wrapping and search matches.
    return cell.replace("\x00", "").replace("\xa0", " ").strip()


def has_content(cells: list[str]) -> bool:
    # Formulas that were filled down past the data leave rows with only errors.
    return bool(FORMULA_ERROR_PATTERN.sub("", "".join(cells)).strip())


def build_table(name: str, numbered_rows: Iterable[tuple[int, list[str]]]) -> Table:
    rows = (
        TableRow(number, list(map(normalize_cell, cells)))
        for number, cells in numbered_rows
        if has_content(cells)
    )
    table = Table(name, list(islice(rows, MAX_ROW_COUNT + 1)))
    if len(table.rows) > MAX_ROW_COUNT:
        raise create_file_error(
            "table_too_large", f"file has too many rows: max_row_count={MAX_ROW_COUNT}"
        )
    return table


def parse_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without strict, an unclosed quote would silently turn the remaining rows into one cell.
    return csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Return how many rows `delimiter` splits into the same number of cells, and that number."""
    row_counts_by_width: Counter[int] = Counter()
    # The sample can end inside a quoted cell.
    with suppress(csv.Error):
        for cells in parse_csv(sample, delimiter):
            row_counts_by_width[len(cells)] += 1
    scores = [(count, width) for width, count in row_counts_by_width.items() if width > 1]
    return max(scores, default=(0, 0))


def read_csv(data: bytes) -> Table:
    if data.startswith(PDF_SIGNATURE):
        raise create_file_error("table_unreadable", "file is a PDF, not CSV, XLSX, XLS or ODS")
    try:
        text = DELIMITER_HINT.sub("", data.decode("utf-8-sig"))
    except UnicodeDecodeError as error:
        raise create_file_error(
            "table_not_utf8", f"file is neither a workbook nor UTF-8 text: offset={error.start}"
        ) from error
    if "\x00" in text:
        raise create_file_error("table_not_utf8", "file has NUL bytes, so it is not UTF-8 text")
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    try:
        return build_table("", enumerate(parse_csv(text, delimiter), start=1))
    except csv.Error as error:
        raise create_file_error(
            "table_malformed_csv", f"file has an unmatched quotation mark: {error}"
        ) from error


def inspect_workbook(data: bytes) -> str:
    """Refuse a damaged archive or a zip bomb, and return the file extension of the format."""
    if data.startswith(COMPOUND_FILE_SIGNATURE):
        return ".xlsx" if ENCRYPTED_XLSX_STREAM_NAME in data else ".xls"
    try:
        with ZipFile(BytesIO(data)) as archive:
            is_open_document = "content.xml" in archive.namelist()
            uncompressed_bytes = sum(entry.file_size for entry in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise create_file_error("table_unreadable", f"file is damaged: {error}") from error
    if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
        raise create_file_error(
            "table_too_large", f"file expands too far: uncompressed_bytes={uncompressed_bytes}"
        )
    return ".ods" if is_open_document else ".xlsx"


def run_workbook_process(data: bytes) -> subprocess.CompletedProcess[bytes]:
    with TemporaryDirectory() as directory:
        # Calamine reports password protection only when a file extension names the format.
        path = Path(directory, f"workbook{inspect_workbook(data)}")
        path.write_bytes(data)
        return subprocess.run(
            [sys.executable, "-P", workbook_process.__file__, path],
            capture_output=True,
            timeout=WORKBOOK_TIMEOUT_SECONDS,
        )


def read_workbook(data: bytes) -> list[Table]:
    try:
        process = run_workbook_process(data)
    except subprocess.TimeoutExpired as error:
        raise create_file_error(
            "table_too_large", f"file took too long to read: timeout_seconds={error.timeout}"
        ) from error
    if process.returncode == ExitCode.PASSWORD_PROTECTED:
        raise create_file_error("table_password_protected", "file is password-protected")
    if process.returncode in (ExitCode.TOO_LARGE, -signal.SIGABRT):
        raise create_file_error("table_too_large", "file has a worksheet with too many cells")
    if process.returncode != ExitCode.SUCCESS:
        raise create_file_error("table_unreadable", "file is damaged, or is not XLSX, XLS or ODS")
    return [build_table(name, rows) for name, rows in json.loads(process.stdout).items()]
