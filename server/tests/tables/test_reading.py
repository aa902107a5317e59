from io import BytesIO

import pytest
from openpyxl import Workbook

from chalkline.core.errors import InvalidInputError
from chalkline.tables.reading import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    MAX_UNCOMPRESSED_BYTES,
    read_tables,
)
from tests.support.tables import build_ods, build_xlsx, build_zip, save_workbook


def read_rows(data):
    return {row.number: row.cells for row in read_tables(BytesIO(data))[0].rows}


def read_error_code(data):
    with pytest.raises(InvalidInputError) as raised:
        read_tables(BytesIO(data))
    return raised.value.code


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_csv_delimiter_is_detected_below_a_title(delimiter):
    text = "Students, 2030; all\nName|Phone\nAsha|1".replace("|", delimiter)
    assert read_rows(text.encode())[3] == ["Asha", "1"]


def test_commas_in_cells_do_not_hide_a_semicolon_delimiter():
    assert read_rows(b"Name;Town\nRao, Asha;Pune, MH\nDas, Dev;Goa, GA")[2][0] == "Rao, Asha"


def test_csv_row_numbers_count_empty_rows_but_not_line_breaks_in_cells():
    assert read_rows(b'a,"b\r\nc"\r\n\r\n,\r\nd,e') == {1: ["a", "b\nc"], 4: ["d", "e"]}


def test_delimiter_hint_is_not_a_row():
    assert read_rows(b"sep=;\na;b") == {1: ["a", "b"]}


def test_xlsx_row_numbers_count_leading_empty_rows():
    assert read_rows(build_xlsx(List=[[], [], [None, " Asha "]])) == {3: ["", "Asha"]}


def test_xlsx_numbers_are_read_as_plain_text():
    data = build_xlsx(List=[[919000000001, 0.1 + 0.2, 0, 1e-7]])
    assert read_rows(data)[1] == ["919000000001", "0.3", "0", "0.0000001"]


def test_xlsx_formula_errors_are_read_as_shown():
    assert read_rows(build_xlsx(List=[["a", "#DIV/0!", "#N/A"]]))[1] == ["a", "#DIV/0!", "#N/A"]


def test_row_with_only_formula_errors_is_skipped():
    assert read_rows(b"a,b\n#N/A,#REF!") == {1: ["a", "b"]}


def test_every_worksheet_with_content_is_read():
    data = build_xlsx(First=[["a"]], Empty=[], Last=[["b"]])
    assert [table.name for table in read_tables(BytesIO(data))] == ["First", "Last"]


def test_ods_is_read():
    assert read_rows(build_ods([["Asha", 42]])) == {1: ["Asha", "42"]}


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        pytest.param(b" \n,,\n", "table_empty", id="blank"),
        pytest.param("José".encode("cp1252"), "table_not_utf8", id="cp1252"),
        pytest.param("Asha".encode("utf-16-le"), "table_not_utf8", id="utf16"),
        pytest.param(b'a,b\n"c,d\ne,f', "table_malformed_csv", id="unclosed_quote"),
        pytest.param(b"%PDF-1.7", "table_unreadable", id="pdf"),
        pytest.param(build_xlsx(List=[["a"]])[:300], "table_unreadable", id="truncated"),
        pytest.param(build_zip({"word/document.xml": ""}), "table_unreadable", id="docx"),
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), "table_too_large", id="bytes"),
        pytest.param(b"a\n" * (MAX_ROW_COUNT + 1), "table_too_large", id="rows"),
    ],
)
def test_unreadable_file_names_its_cause(data, expected_code):
    assert read_error_code(data) == expected_code


def test_password_protected_workbook_is_refused():
    data = build_ods([["Asha"]], "<manifest:encryption-data></manifest:encryption-data>")
    assert read_error_code(data) == "table_password_protected"


def test_zip_bomb_is_refused():
    data = build_zip({"xl/sharedStrings.xml": bytes(MAX_UNCOMPRESSED_BYTES + 1)})
    assert read_error_code(data) == "table_too_large"


@pytest.mark.parametrize("address", ["BZ1048576", "XFD1048576"])
def test_worksheet_with_a_distant_cell_is_refused(address):
    workbook = Workbook()
    workbook.active["A1"] = workbook.active[address] = "a"
    assert read_error_code(save_workbook(workbook)) == "table_too_large"
