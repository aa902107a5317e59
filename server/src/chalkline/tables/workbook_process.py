"""Converts the workbook at the path in its first argument to JSON on standard output.

Calamine allocates a worksheet's whole bounding box and aborts when that fails, so a tiny file
with one distant cell could end a web worker. This module therefore runs as a child process with a
memory limit. It imports nothing from the application, to start quickly.
"""

import json
import sys
from collections.abc import Sequence
from decimal import Decimal
from enum import IntEnum

from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

MAX_MEMORY_BYTES = 256 * 1024 * 1024
MAX_OUTPUT_BYTES = 32 * 1024 * 1024


class ExitCode(IntEnum):
    SUCCESS = 0
    UNREADABLE = 1
    PASSWORD_PROTECTED = 3
    TOO_LARGE = 4


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Spreadsheets keep 15 significant digits. The "f" format writes no exponent.
        return format(Decimal(f"{value:.15g}"), "f")
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, CellError):
        return value.value
    return str(value)


def read_worksheets(path: str) -> dict[str, list[tuple[int, list[str]]]]:
    """Return the numbered, non-empty rows of each visible worksheet, by worksheet name."""
    workbook = CalamineWorkbook.from_path(path)
    rows_by_name = {}
    for metadata in workbook.sheets_metadata:
        if metadata.typ == SheetTypeEnum.WorkSheet and metadata.visible == SheetVisibleEnum.Visible:
            worksheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            rows: Sequence[Sequence[object]] = worksheet.to_python(
                skip_empty_area=False, preserve_errors=True
            )
            rows_by_name[metadata.name] = [
                (number, [format_cell(value) for value in values])
                for number, values in enumerate(rows, start=1)
                if values.count("") < len(values)
            ]
    return rows_by_name


def convert_workbook(path: str) -> ExitCode:
    # Only Linux enforces RLIMIT_AS.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    try:
        output = json.dumps(read_worksheets(path))
    except PasswordError:
        return ExitCode.PASSWORD_PROTECTED
    except CalamineError as error:
        # Calamine has no exception class for its own cell limit.
        return ExitCode.TOO_LARGE if "limit exceeded" in str(error) else ExitCode.UNREADABLE
    except MemoryError:
        return ExitCode.TOO_LARGE
    if len(output) > MAX_OUTPUT_BYTES:
        return ExitCode.TOO_LARGE
    sys.stdout.write(output)
    return ExitCode.SUCCESS


if __name__ == "__main__":
    sys.exit(convert_workbook(sys.argv[1]))
