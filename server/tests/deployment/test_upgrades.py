"""Data stored at a released revision is still complete after the later migrations."""

import flask_migrate
import pytest
from sqlalchemy import inspect, text

from chalkline.core.database import Base, db
from tests.support.app import run_in_app
from tests.support.client import read_json
from tests.support.exams import complete_attempt, create_question, publish_exam
from tests.support.question_imports import ImportClient

FIRST_RELEASED_REVISION = "0010"
# Before revision 0014, only a draft's JSON held the id of its bank question.
COPY_QUESTION_IDS_INTO_DRAFTS = """
    UPDATE question_drafts AS draft
    SET data = CAST(data AS jsonb) || jsonb_build_object('questionId', question_ids[draft.id + 1])
    FROM question_imports WHERE question_imports.id = import_id
"""


def rebuild_database_from(revision):
    """Move the current rows into the schema of `revision`, and migrate from there."""
    rows_by_table = {
        table.name: db.session.scalar(text(f"SELECT CAST(json_agg(t) AS text) FROM {table.name} t"))
        for table in Base.metadata.sorted_tables
    }
    db.session.execute(text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))
    db.session.commit()
    # Prepared statements refer to the dropped types.
    for engine in db.engines.values():
        engine.dispose()

    flask_migrate.upgrade(revision=revision)
    for name, rows in rows_by_table.items():
        if rows and inspect(db.engine).has_table(name):
            records = f"json_populate_recordset(CAST(NULL AS {name}), CAST(:rows AS json))"
            db.session.execute(text(f"INSERT INTO {name} SELECT * FROM {records}"), {"rows": rows})
    db.session.commit()
    flask_migrate.upgrade()


@pytest.fixture
def upgraded_attempt(institute, student):
    exam = publish_exam(institute, [create_question(institute, text="Define Torque.")])
    attempt = complete_attempt(student, exam, ["A"])
    run_in_app(lambda: rebuild_database_from(FIRST_RELEASED_REVISION))
    return attempt


@pytest.fixture
def upgraded_import(institute):
    """Only the second of its two drafts was added before the upgrade."""
    client = ImportClient(institute, b"Question,Answer\nOne?,\nTwo?,2")
    client.accept_drafts()

    def upgrade_from_released_format():
        db.session.execute(text(COPY_QUESTION_IDS_INTO_DRAFTS))
        rebuild_database_from(FIRST_RELEASED_REVISION)

    run_in_app(upgrade_from_released_format)
    return client


def test_upgrade_keeps_the_question_of_an_added_draft(upgraded_import):
    assert [question["text"] for question in upgraded_import.list_added_questions()] == ["Two?"]


def test_accept_after_an_upgrade_adds_only_the_remaining_draft(upgraded_import):
    upgraded_import.paste_key("1-1")
    assert read_json(upgraded_import.accept_drafts())["addedCount"] == 1


def test_upgrade_keeps_the_result(upgraded_attempt):
    assert upgraded_attempt.get_result()["score"] == 4


@pytest.mark.usefixtures("upgraded_attempt")
def test_upgrade_makes_stored_questions_searchable(teacher):
    assert read_json(teacher.get("/questions", search="torque"))["totalCount"] == 1


@pytest.mark.usefixtures("upgraded_attempt")
def test_upgrade_fills_the_maximum_score_of_stored_exams(manager):
    [row] = read_json(manager.get("/reports/results/rows", columns="maxScore"))["items"]
    assert float(row["cells"]["maxScore"]) == 4
