from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from PIL import Image

from chalkline.question_imports import jobs, service
from chalkline.question_imports.pdf import sandbox
from dev.demo.paper_builder import PaperBuilder
from dev.demo.question_imports import build_demo_paper
from tests.support.app import app, run_in_app
from tests.support.client import read_error
from tests.support.question_imports import ImportClient

SHEET = b"Question,A,B,Answer\nUnit of force?,Newton,Joule,A\n"


def build_scan():
    paper = PaperBuilder()
    paper.add_picture(Image.new("RGB", (50, 60), "gray"), width=480)
    return paper.build_pdf()


def build_prose(page_count=1, password=None):
    paper = PaperBuilder(password=password)
    for _ in range(page_count - 1):
        paper.start_column()
    paper.add_row("The institute is closed on Monday.")
    return paper.build_pdf()


@pytest.mark.parametrize(
    ("build_file", "expected_code"),
    [
        (lambda: build_prose(password="secret"), "pdf_password_protected"),
        (lambda: build_demo_paper()[:300], "pdf_damaged"),
        (lambda: b"", "pdf_damaged"),
        (lambda: build_prose(page_count=301), "pdf_too_many_pages"),
        (build_scan, "pdf_without_text"),
        (build_prose, "pdf_without_questions"),
    ],
)
def test_unreadable_pdf_fails_with_its_cause(institute, build_file, expected_code):
    result = ImportClient(institute, build_file(), "paper.pdf").fetch_import()
    assert (result["status"], result["errorCode"]) == ("failed", expected_code)


def test_oversized_file_is_refused(institute, monkeypatch):
    monkeypatch.setattr(service, "MAX_FILE_BYTES", 10)
    response = institute.teacher.post_form(
        "/questions/imports", file=(BytesIO(SHEET), "a.csv"), subjectId=institute.subject_id
    )
    assert read_error(response) == (413, "payload_too_large")


def test_parser_stops_at_its_memory_limit(institute, monkeypatch):
    monkeypatch.setattr(sandbox, "MAX_MEMORY_BYTES", 1_000_000)
    assert ImportClient(institute, build_demo_paper()).fetch_import()["status"] == "failed"


def test_parser_stops_at_its_time_limit(institute, monkeypatch):
    monkeypatch.setattr(sandbox, "TIMEOUT_SECONDS", 1)
    paper = PaperBuilder()
    paper.canvas.addLiteral("10 10 m 90 70 l S\n" * 400_000)
    assert (
        ImportClient(institute, paper.build_pdf()).fetch_import()["errorCode"] == "pdf_too_complex"
    )


def test_upload_without_the_broker_is_parsed_at_the_next_poll(institute, monkeypatch):
    monkeypatch.setattr(app.extensions["celery"], "send_task", Mock(side_effect=OperationalError))
    assert ImportClient(institute, SHEET).fetch_import()["status"] == "ready"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(1, "parsing"), (4, "ready")])
def test_claim_of_a_dead_worker_expires(institute, clock, elapsed_minutes, expected_status):
    client = ImportClient(institute, SHEET, runs_worker=False)
    run_in_app(jobs.claim_import)
    clock.shift(timedelta(minutes=elapsed_minutes))
    run_in_app(jobs.parse_pending_imports)
    assert client.fetch_import()["status"] == expected_status


def test_import_times_out_when_no_worker_runs(institute, clock):
    client = ImportClient(institute, SHEET, runs_worker=False)
    clock.shift(timedelta(minutes=9))
    assert client.fetch_import()["errorCode"] == "import_timed_out"


def test_expiry_deletes_only_the_images_that_no_question_uses(institute, teacher, monkeypatch):
    client = ImportClient(institute, build_demo_paper())
    client.paste_key("2-A")
    client.accept_drafts()
    unused_url, used_url, *_ = client.list_values("printedImageUrl")
    monkeypatch.setattr(jobs, "RETENTION_PERIOD", timedelta(seconds=-1))
    run_in_app(jobs.delete_expired_imports)
    statuses = [teacher.get(path).status_code for path in (client.path, unused_url, used_url)]
    assert statuses == [404, 404, 200]


def test_import_is_private_to_its_teacher_and_management(institute, other_institute, student):
    path = ImportClient(institute, SHEET).path
    members = [
        institute.manager,
        institute.create_member(role="teacher"),
        other_institute.manager,
        student,
    ]
    assert [member.get(path).status_code for member in members] == [200, 404, 404, 403]


def test_template_imports_without_warnings(institute, teacher):
    client = ImportClient(institute, teacher.get("/questions/imports/template").data)
    assert client.list_answers() == [["Newton"], ["Velocity", "Force"], ["2500"]]
    assert client.list_values("warnings") == [[], [], []]
