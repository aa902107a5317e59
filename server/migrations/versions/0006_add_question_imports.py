"""Add question imports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("questions", sa.Column("printed_text", sa.Text(), nullable=True))
    op.add_column("questions", sa.Column("fingerprint", sa.Text(), nullable=True))
    op.create_index("ix_questions_fingerprint", "questions", ["fingerprint"])
    op.create_table(
        "question_imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("institute_id", sa.Uuid(), sa.ForeignKey("institutes.id"), nullable=False),
        sa.Column("created_by", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "source", postgresql.ENUM(name="questionsource", create_type=False), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("parsing", "ready", "failed", name="questionimportstatus"),
            nullable=False,
        ),
        sa.Column("progress", sa.Float(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("draft_count", sa.Integer(), nullable=False),
        sa.Column("added_count", sa.Integer(), nullable=False),
        sa.Column("scanned_page_numbers", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_question_imports_created_by", "question_imports", ["created_by"])
    op.create_table(
        "question_drafts",
        sa.Column(
            "import_id",
            sa.Uuid(),
            sa.ForeignKey("question_imports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("data", sa.JSON(), nullable=False),
    )
