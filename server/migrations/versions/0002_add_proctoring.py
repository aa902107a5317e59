"""Add proctoring"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "presences",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_presences_member_id")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_presences_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_presences")),
    )
    op.create_index(op.f("ix_presences_changed_at"), "presences", ["changed_at"], unique=False)
    op.create_index(op.f("ix_presences_member_id"), "presences", ["member_id"], unique=False)
    op.create_table(
        "monitor_subscriptions",
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_update_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_id"],
            ["exams.id"],
            name=op.f("fk_monitor_subscriptions_exam_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_monitor_subscriptions_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("exam_id", "session_id", name=op.f("pk_monitor_subscriptions")),
    )
    op.create_table(
        "reference_photos",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_reference_photos_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_reference_photos_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_reference_photos")),
    )
    op.create_index(
        op.f("ix_reference_photos_image_id"), "reference_photos", ["image_id"], unique=False
    )
    op.create_table(
        "identity_reviews",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column(
            "verdict", sa.Enum("confirmed", "flagged", name="identityverdict"), nullable=False
        ),
        sa.Column("reviewed_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_identity_reviews_attempt_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by"], ["members.id"], name=op.f("fk_identity_reviews_reviewed_by")
        ),
        sa.PrimaryKeyConstraint("attempt_id", name=op.f("pk_identity_reviews")),
    )
    op.create_table(
        "proctor_events",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "selfie",
                "app_background",
                "face_missing",
                "multiple_faces",
                "rooted_device",
                "offline",
                name="proctoreventtype",
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_proctor_events_attempt_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["images.id"],
            name=op.f("fk_proctor_events_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("attempt_id", "id", name=op.f("pk_proctor_events")),
    )
    op.create_index(
        op.f("ix_proctor_events_image_id"), "proctor_events", ["image_id"], unique=False
    )
    op.create_table(
        "readmissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("readmitted_by", sa.Uuid(), nullable=False),
        sa.Column("extra_minutes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_readmissions_attempt_id")
        ),
        sa.ForeignKeyConstraint(
            ["readmitted_by"], ["members.id"], name=op.f("fk_readmissions_readmitted_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_readmissions")),
    )
    op.create_index(
        op.f("ix_readmissions_attempt_id"), "readmissions", ["attempt_id"], unique=False
    )
    op.add_column("answers", sa.Column("saved_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(op.f("ix_answers_saved_at"), "answers", ["saved_at"], unique=False)
    op.add_column(
        "attempts",
        sa.Column(
            "updated_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.alter_column("attempts", "updated_at", server_default=None)
    op.add_column("attempts", sa.Column("session_id", sa.Uuid(), nullable=True))
    op.add_column(
        "attempts", sa.Column("transferable_since", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "attempts", sa.Column("background_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.alter_column("attempts", "background_count", server_default=None)
    op.add_column("attempts", sa.Column("locked_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("attempts", sa.Column("lock_sequence", sa.BigInteger(), nullable=True))
