"""Store each exam's maximum score and each question's search text, and index the reports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0011"
down_revision = "0010"

INSERT_SEARCH_ENTRIES = r"""
    INSERT INTO question_search_entries (question_id, institute_id, subject_id, topic, type, text)
    SELECT id, institute_id, subject_id, topic, type,
        lower(concat_ws(E'\n', text, printed_text, topic))
"""


def add_max_score() -> None:
    op.add_column(
        "exams", sa.Column("max_score", sa.Numeric(10, 2), server_default="0", nullable=False)
    )
    op.execute(
        """
        UPDATE exams SET max_score = (
            SELECT coalesce(sum(marks), 0) FROM exam_questions
            WHERE exam_id = exams.id AND adjustment IS DISTINCT FROM 'dropped'
        )
        """
    )


def create_search_entries() -> None:
    op.create_table(
        "question_search_entries",
        sa.Column(
            "question_id",
            sa.Uuid,
            sa.ForeignKey("questions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("institute_id", sa.Uuid, nullable=False, index=True),
        sa.Column("subject_id", sa.Uuid, nullable=False),
        sa.Column("topic", sa.Text, nullable=False),
        sa.Column("type", ENUM(name="questiontype", create_type=False), nullable=False),
        sa.Column("text", sa.Text, nullable=False),
    )
    op.execute(
        f"""
        CREATE FUNCTION save_question_search_entries() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            {INSERT_SEARCH_ENTRIES} FROM changed_questions
            ON CONFLICT (question_id) DO UPDATE SET
                subject_id = excluded.subject_id,
                topic = excluded.topic,
                type = excluded.type,
                text = excluded.text;
            RETURN NULL;
        END
        $$
        """
    )
    for event in ("insert", "update"):
        op.execute(
            f"""
            CREATE TRIGGER save_search_entries_on_{event} AFTER {event} ON questions
            REFERENCING NEW TABLE AS changed_questions
            FOR EACH STATEMENT EXECUTE FUNCTION save_question_search_entries()
            """
        )
    op.execute(f"{INSERT_SEARCH_ENTRIES} FROM questions")
    op.create_index(
        "ix_question_search_entries_text",
        "question_search_entries",
        ["text"],
        postgresql_using="gin",
        postgresql_ops={"text": "gin_trgm_ops"},
    )
    op.drop_index("ix_questions_search")


def create_indexes() -> None:
    op.create_index(
        "ix_attempts_results",
        "attempts",
        ["institute_id", "exam_id", "batch_id", sa.text("score DESC NULLS LAST")],
        postgresql_include=["id", "member_id", "started_at"],
        postgresql_where="number = 1 AND score IS NOT NULL",
    )
    op.create_index(
        "ix_members_role", "members", ["institute_id", "role", "id"], postgresql_include=["status"]
    )
    op.create_index(
        "ix_members_not_active_student",
        "members",
        ["id"],
        postgresql_where="role <> 'student' OR status <> 'active'",
    )


def upgrade() -> None:
    add_max_score()
    create_search_entries()
    create_indexes()
