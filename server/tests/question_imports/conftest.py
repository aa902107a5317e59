import pytest

from chalkline.question_imports.pdf.pipeline import parse_pdf
from dev.demo.paper_builder import PaperBuilder
from dev.demo.question_imports import build_demo_paper
from tests.support.question_imports import ImportClient

SHEET = b"""Question,A,B,C,Answer
Unit of force?,Newton,Joule,None of these,A
Which are vectors?,Force,Mass,Velocity,
Value of g?,,,,
"""


@pytest.fixture
def sheet(institute):
    return ImportClient(institute, SHEET)


@pytest.fixture
def paper(institute):
    return ImportClient(institute, build_demo_paper())


@pytest.fixture
def builder():
    return PaperBuilder()


@pytest.fixture
def parse_paper(tmp_path):
    """Parses a PaperBuilder's paper in this process. Its crops are written to tmp_path."""

    def parse_builder(paper_builder):
        path = tmp_path / "paper.pdf"
        path.write_bytes(paper_builder.build_pdf())
        return parse_pdf(path, tmp_path, lambda _ratio: None).questions

    return parse_builder
