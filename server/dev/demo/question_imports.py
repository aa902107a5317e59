"""The demo paper. `python -m dev.demo.question_imports` writes it to standard output."""

import sys
from io import BytesIO

from werkzeug.datastructures import FileStorage

from chalkline.question_imports.jobs import parse_pending_imports
from chalkline.question_imports.schemas import QuestionImportUpload
from chalkline.question_imports.service import create_import
from dev.demo.figures import draw_projectile_figure
from dev.demo.paper_builder import PaperBuilder
from dev.demo.people import DemoInstitute


def add_fraction_options(paper: PaperBuilder, numerators: list[str]) -> None:
    paper.reserve_height(30)
    paper.canvas.setFont("Times-Roman", 11)
    paper.canvas.setLineWidth(0.5)
    for index, (label, numerator) in enumerate(zip("abcd", numerators, strict=True)):
        x, y = paper.x + 14 + 58 * index, paper.y + 12
        paper.canvas.drawString(x, y, f"({label})")
        paper.canvas.drawCentredString(x + 28, y + 7, numerator)
        paper.canvas.line(x + 18, y + 3, x + 38, y + 3)
        paper.canvas.drawCentredString(x + 28, y - 7, "2g")


def build_demo_paper() -> bytes:
    """A two-column paper whose key has no answer for question 2."""
    paper = PaperBuilder(column_count=2)
    paper.add_heading("Mock Test 8: Physics")
    paper.add_question(
        "1. Light travels at 3 × 10<super>8</super> m/s. How far does it go in 2 µs?",
        ["60 m", "600 m", "6 km", "60 km"],
    )
    paper.add_row("2. A ball is thrown at 45° with speed u. At the top, the radius of its path is")
    paper.add_picture(draw_projectile_figure())
    add_fraction_options(paper, ["u²", "3u²", "5u²", "7u²"])
    paper.add_question(
        "3. A 2 kg block accelerates at 3 m s<super>-2</super>. The net force on it is",
        ["1.5 N", "5 N", "6 N", "9 N"],
    )
    paper.start_column()
    paper.add_question(
        "4. Which of these are conserved in an elastic collision?",
        ["Momentum", "Velocity", "Kinetic energy", "Speed"],
    )
    paper.add_question("5. A stone falls from rest for 1 s. Find its speed in m/s.")
    paper.add_heading("Answer Key")
    paper.add_row("1. (b)", "3. (c)", "4. (a, c)", "5. 9.8")
    return paper.build_pdf()


def seed_question_import(demo: DemoInstitute) -> None:
    file = FileStorage(BytesIO(build_demo_paper()), "mock-8-physics.pdf")
    create_import(
        demo.teacher, QuestionImportUpload(file=file, subject_id=demo.subject_ids["Physics"])
    )
    parse_pending_imports()


if __name__ == "__main__":
    sys.stdout.buffer.write(build_demo_paper())
