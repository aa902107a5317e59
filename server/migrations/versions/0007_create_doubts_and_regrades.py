"""Create doubts and regrades"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "doubt_recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_doubt_recordings_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["members.id"], name=op.f("fk_doubt_recordings_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doubt_recordings")),
    )
    op.create_table(
        "regrades",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("previous_correct", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("previous_tolerance", sa.Numeric(), nullable=True),
        sa.Column(
            "previous_adjustment",
            sa.Enum("full_marks", "dropped", name="adjustment"),
            nullable=True,
        ),
        sa.Column("correct", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tolerance", sa.Numeric(), nullable=True),
        sa.Column("adjustment", sa.Enum("full_marks", "dropped", name="adjustment"), nullable=True),
        sa.Column("changed_score_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_regrades_created_by")
        ),
        sa.ForeignKeyConstraint(["exam_id"], ["exams.id"], name=op.f("fk_regrades_exam_id")),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_regrades_institute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regrades")),
    )
    op.create_index(op.f("ix_regrades_exam_id"), "regrades", ["exam_id"], unique=False)
    op.create_table(
        "doubt_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.Column("answered_by", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("content_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_id",
            sa.Uuid(),
            sa.Computed("COALESCE(question_id, content_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(image_url, recording_id) <= 1",
            name=op.f("ck_doubt_answers_one_attachment"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(question_id, content_id) = 1", name=op.f("ck_doubt_answers_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["answered_by"], ["members.id"], name=op.f("fk_doubt_answers_answered_by")
        ),
        sa.ForeignKeyConstraint(
            ["content_id"],
            ["content.id"],
            name=op.f("fk_doubt_answers_content_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_doubt_answers_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["recording_id"], ["doubt_recordings.id"], name=op.f("fk_doubt_answers_recording_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doubt_answers")),
    )
    op.create_index(
        op.f("ix_doubt_answers_content_id"), "doubt_answers", ["content_id"], unique=False
    )
    op.create_index(
        op.f("ix_doubt_answers_recording_id"), "doubt_answers", ["recording_id"], unique=False
    )
    op.create_index("ix_doubt_answers_target", "doubt_answers", ["target_id"], unique=False)
    op.create_table(
        "doubts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("disputes_key", sa.Boolean(), nullable=False),
        sa.Column("answer_id", sa.Uuid(), nullable=True),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("content_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_id",
            sa.Uuid(),
            sa.Computed("COALESCE(question_id, content_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(question_id IS NULL) = (attempt_id IS NULL)",
            name=op.f("ck_doubts_question_has_attempt"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(question_id, content_id) = 1", name=op.f("ck_doubts_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["answer_id"],
            ["doubt_answers.id"],
            name=op.f("fk_doubts_answer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["attempt_id"], ["attempts.id"], name=op.f("fk_doubts_attempt_id")),
        sa.ForeignKeyConstraint(["batch_id"], ["batches.id"], name=op.f("fk_doubts_batch_id")),
        sa.ForeignKeyConstraint(
            ["content_id"], ["content.id"], name=op.f("fk_doubts_content_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_doubts_institute_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_doubts_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doubts")),
    )
    op.create_index(op.f("ix_doubts_answer_id"), "doubts", ["answer_id"], unique=False)
    op.create_index("ix_doubts_batch", "doubts", ["batch_id", "answer_id"], unique=False)
    op.create_index(op.f("ix_doubts_content_id"), "doubts", ["content_id"], unique=False)
    op.create_index(op.f("ix_doubts_member_id"), "doubts", ["member_id"], unique=False)
    op.create_index("ix_doubts_target", "doubts", ["target_id", "created_at"], unique=False)
    op.add_column(
        "exam_questions",
        sa.Column("adjustment", sa.Enum("full_marks", "dropped", name="adjustment"), nullable=True),
    )
