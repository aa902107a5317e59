"""Create members, questions and exams"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_auth_user_id"), "auth_sessions", ["auth_user_id"], unique=False
    )
    op.create_table(
        "institutes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_institutes")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("is_sent_to_unknown_contact", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_contact"), "sign_in_codes", ["contact"], unique=False)
    op.create_index(
        "ix_sign_in_codes_unknown_contact",
        "sign_in_codes",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_sent_to_unknown_contact"),
    )
    op.create_table(
        "classrooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_classrooms_institute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classrooms")),
    )
    op.create_index(
        "uq_classrooms_name",
        "classrooms",
        ["institute_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("student", "teacher", "management", name="role"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("status", sa.Enum("active", "inactive", name="memberstatus"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "email IS NOT NULL OR phone IS NOT NULL", name=op.f("ck_members_has_contact")
        ),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_members_institute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("auth_user_id", name=op.f("uq_members_auth_user_id")),
        sa.UniqueConstraint("email", "institute_id", name="uq_members_email"),
        sa.UniqueConstraint("phone", "institute_id", name="uq_members_phone"),
    )
    op.create_index(
        "ix_members_name",
        "members",
        ["institute_id", sa.literal_column("lower(name)"), "id"],
        unique=False,
    )
    op.create_table(
        "subjects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_subjects_institute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subjects")),
    )
    op.create_index(
        "uq_subjects_name",
        "subjects",
        ["institute_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("classroom_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("term_starts_on", sa.Date(), nullable=True),
        sa.Column("term_ends_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("term_ends_on >= term_starts_on", name=op.f("ck_batches_term_order")),
        sa.ForeignKeyConstraint(
            ["classroom_id"], ["classrooms.id"], name=op.f("fk_batches_classroom_id")
        ),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_batches_institute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
    )
    op.create_index(op.f("ix_batches_classroom_id"), "batches", ["classroom_id"], unique=False)
    op.create_index(
        "uq_batches_name",
        "batches",
        ["institute_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "classroom_teachers",
        sa.Column("classroom_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["classroom_id"],
            ["classrooms.id"],
            name=op.f("fk_classroom_teachers_classroom_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["members.id"], name=op.f("fk_classroom_teachers_teacher_id")
        ),
        sa.PrimaryKeyConstraint("classroom_id", "teacher_id", name=op.f("pk_classroom_teachers")),
    )
    op.create_index(
        op.f("ix_classroom_teachers_teacher_id"), "classroom_teachers", ["teacher_id"], unique=False
    )
    op.create_table(
        "exams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("exam", "practice", name="examkind"), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("question_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("shuffle_questions", sa.Boolean(), nullable=False),
        sa.Column("shuffle_options", sa.Boolean(), nullable=False),
        sa.Column("proctored", sa.Boolean(), nullable=False),
        sa.Column("max_attempts", sa.Integer(), nullable=False),
        sa.Column("alert_lead_min", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("marks_override", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column("negative_override", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column("partial_override", sa.Boolean(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_attempts", sa.Boolean(), nullable=False),
        sa.Column("paper_version", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("closes_at > opens_at", name=op.f("ck_exams_window_order")),
        sa.CheckConstraint(
            "duration_min > 0 AND max_attempts > 0", name=op.f("ck_exams_positive_limits")
        ),
        sa.CheckConstraint(
            "published_at IS NULL OR cardinality(question_ids) > 0",
            name=op.f("ck_exams_published_has_questions"),
        ),
        sa.ForeignKeyConstraint(["created_by"], ["members.id"], name=op.f("fk_exams_created_by")),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_exams_institute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exams")),
    )
    op.create_index("ix_exams_opens_at", "exams", ["institute_id", "opens_at", "id"], unique=False)
    op.create_index(
        "ix_exams_unreleased",
        "exams",
        ["closes_at"],
        unique=False,
        postgresql_where="published_at IS NOT NULL AND released_at IS NULL",
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_images_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["members.id"], name=op.f("fk_images_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("manual", "bulk", "pdf", "image", name="questionsource"),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column(
            "type", sa.Enum("single", "multi", "numeric", name="questiontype"), nullable=False
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("keeps_option_order", sa.Boolean(), nullable=False),
        sa.Column("correct", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tolerance", sa.Numeric(), nullable=True),
        sa.Column("marks", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("negative", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("partial", sa.Boolean(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "cardinality(correct) > 0", name=op.f("ck_questions_has_correct_answer")
        ),
        sa.CheckConstraint("marks > 0 AND negative >= 0", name=op.f("ck_questions_marks_sign")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_questions_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_questions_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["subjects.id"], name=op.f("fk_questions_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(
        "ix_questions_recency", "questions", ["institute_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_questions_topic", "questions", ["subject_id", "topic", "institute_id"], unique=False
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("seed", sa.BigInteger(), nullable=False),
        sa.Column("question_order", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("in_progress", "locked", "submitted", "graded", name="attemptstatus"),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("readmit_count", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_abandoned", sa.Boolean(), nullable=False),
        sa.Column("score", sa.Numeric(precision=18, scale=10), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'graded') = (score IS NOT NULL)", name=op.f("ck_attempts_graded_has_score")
        ),
        sa.ForeignKeyConstraint(["batch_id"], ["batches.id"], name=op.f("fk_attempts_batch_id")),
        sa.ForeignKeyConstraint(["exam_id"], ["exams.id"], name=op.f("fk_attempts_exam_id")),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_attempts_institute_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_attempts_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
        sa.UniqueConstraint(
            "member_id", "exam_id", "number", name=op.f("uq_attempts_member_id_exam_id_number")
        ),
    )
    op.create_index(
        "ix_attempts_due",
        "attempts",
        ["deadline"],
        unique=False,
        postgresql_where="status = 'in_progress'",
    )
    op.create_index(
        "ix_attempts_ranking", "attempts", ["exam_id", "batch_id", "number", "score"], unique=False
    )
    op.create_index(
        "uq_attempts_unfinished",
        "attempts",
        ["exam_id", "member_id"],
        unique=True,
        postgresql_where="submitted_at IS NULL",
    )
    op.create_table(
        "batch_members",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["batches.id"], name=op.f("fk_batch_members_batch_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_batch_members_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "batch_id", name=op.f("pk_batch_members")),
    )
    op.create_index(op.f("ix_batch_members_batch_id"), "batch_members", ["batch_id"], unique=False)
    op.create_table(
        "exam_batches",
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["batches.id"], name=op.f("fk_exam_batches_batch_id")
        ),
        sa.ForeignKeyConstraint(
            ["exam_id"], ["exams.id"], name=op.f("fk_exam_batches_exam_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("exam_id", "batch_id", name=op.f("pk_exam_batches")),
    )
    op.create_index(op.f("ix_exam_batches_batch_id"), "exam_batches", ["batch_id"], unique=False)
    op.create_table(
        "exam_questions",
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("mean_time_ms", sa.Integer(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column(
            "type", sa.Enum("single", "multi", "numeric", name="questiontype"), nullable=False
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("keeps_option_order", sa.Boolean(), nullable=False),
        sa.Column("correct", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tolerance", sa.Numeric(), nullable=True),
        sa.Column("marks", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("negative", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("partial", sa.Boolean(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_id"], ["exams.id"], name=op.f("fk_exam_questions_exam_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["subjects.id"], name=op.f("fk_exam_questions_subject_id")
        ),
        sa.PrimaryKeyConstraint("exam_id", "question_id", name=op.f("pk_exam_questions")),
    )
    op.create_index(
        op.f("ix_exam_questions_question_id"), "exam_questions", ["question_id"], unique=False
    )
    op.create_table(
        "answers",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("answer_values", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("time_spent_ms", sa.Integer(), nullable=False),
        sa.Column("marked_for_review", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_answers_attempt_id")
        ),
        sa.PrimaryKeyConstraint("attempt_id", "question_id", name=op.f("pk_answers")),
    )
