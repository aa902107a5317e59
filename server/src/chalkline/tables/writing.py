"""Writes CSV files in which users' text cannot become a spreadsheet formula."""

import csv
from collections.abc import Iterable
from io import BytesIO, StringIO

from flask import Response, send_file

FORMULA_PREFIXES = ("=", "+", "-", "@")


def escape_formula(value: object) -> object:
    """Prefix an apostrophe to text that starts like a formula. Numbers stay numbers."""
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def write_csv(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    # Quoting all text stops a spreadsheet that splits on semicolons from starting a cell in it.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(escape_formula, row) for row in rows)
    # Excel needs the byte-order mark to read UTF-8.
    return output.getvalue().encode("utf-8-sig")


def create_csv_response(file_name: str, rows: Iterable[Iterable[object]]) -> Response:
    return send_file(
        BytesIO(write_csv(rows)), mimetype="text/csv", as_attachment=True, download_name=file_name
    )
