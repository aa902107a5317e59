import pytest

from chalkline.question_imports.pdf.pipeline import parse_pdf
from dev.demo.paper_builder import PaperBuilder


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
