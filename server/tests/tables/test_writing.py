from decimal import Decimal

import pytest

from chalkline.tables.writing import write_csv


def write_row(*cells):
    return write_csv([cells]).decode("utf-8-sig").removesuffix("\r\n")


@pytest.mark.parametrize("text", ["=1+1", "+91", "-2+3", "@SUM(A1)", "\t=1", " =1"])
def test_text_that_starts_like_a_formula_is_escaped(text):
    assert write_row(text) == f'"\'{text}"'


def test_negative_numbers_stay_numbers():
    assert write_row(-1, Decimal("-2.50")) == "-1,-2.50"


def test_text_with_a_semicolon_is_quoted():
    assert write_row("a;=1+1") == '"a;=1+1"'


def test_file_starts_with_a_byte_order_mark():
    assert write_csv([["आशा"]]).startswith(b"\xef\xbb\xbf")
